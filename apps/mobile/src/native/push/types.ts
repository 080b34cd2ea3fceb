import { type Notification, type TimeOfDay } from '@baton/domain';

export type PushPermission = 'granted' | 'denied' | 'undetermined';
export type Unsubscribe = () => void;

/** How notifications reach a device. A push vendor's adapter would implement this. */
export interface PushService {
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string>;
  onReceive(listener: (notification: Notification) => void): Unsubscribe;
}

export interface Alert {
  id: string;
  title: string;
  body?: string;
  /** The route that a tap opens. */
  path: string;
  timeSensitive?: boolean;
}

export interface AlertSchedule {
  daily?: Alert & { time: TimeOfDay };
  timed: (Alert & { at: number })[];
}

/** Alerts that the system fires by itself, also while the app is closed. */
export interface AlertScheduler {
  replace(schedule: AlertSchedule, now: number): Promise<void>;
  /** Also takes away those already shown. */
  clear(): Promise<void>;
}

/** The system's notification centre. */
export interface SystemAlerts {
  readPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Absent where the app cannot open the system's settings. */
  openSettings?: () => void;
  nameChannels(names: { usual: string; timeSensitive: string }): Promise<void>;
  show(alert: Alert): Promise<void>;
  /** Absent in a browser. */
  scheduler?: AlertScheduler;
  onOpen(listener: (path: string) => void): Unsubscribe;
}
