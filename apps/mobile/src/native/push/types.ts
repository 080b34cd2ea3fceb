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

/** The system's notification centre. */
export interface SystemAlerts {
  readPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Absent where the app cannot open the system's settings. */
  openSettings?: () => void;
  nameChannels(names: { usual: string; timeSensitive: string }): Promise<void>;
  show(alert: Alert): Promise<void>;
  /** Absent where alerts cannot fire while the app is closed. Returns a way to cancel. */
  repeatDaily?: (alert: Alert, time: TimeOfDay) => Unsubscribe;
  onOpen(listener: (path: string) => void): Unsubscribe;
}
