// A stand-in for expo-notifications, written from its types. It keeps what a phone would hold.
import { type NotificationRequestInput } from 'expo-notifications';

const dateOf = ({ trigger }: NotificationRequestInput) =>
  trigger && 'date' in trigger ? Number(trigger.date) : 0;

const GRANTED = { status: 'granted', canAskAgain: true };

export const centre = {
  permission: GRANTED,
  pending: new Map<string, NotificationRequestInput>(),
  shown: [] as NotificationRequestInput[],
  mostPending: 0,
  lastTap: null as object | null,
  upcoming: () => [...centre.pending.values()].sort((a, b) => dateOf(a) - dateOf(b)),
  reset() {
    Object.assign(centre, {
      pending: new Map(),
      shown: [],
      mostPending: 0,
      lastTap: null,
      permission: GRANTED,
    });
  },
};

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DAILY: 'daily', DATE: 'date' };

export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  if (request.trigger && 'type' in request.trigger)
    centre.pending.set(request.identifier!, request);
  else centre.shown.push(request);
  centre.mostPending = Math.max(centre.mostPending, centre.pending.size);
  return request.identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...centre.pending.values()];
export const cancelScheduledNotificationAsync = async (id: string) =>
  void centre.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => centre.pending.clear();
export const dismissAllNotificationsAsync = async () => void (centre.shown = []);
export const getPermissionsAsync = async () => ({
  ...centre.permission,
  granted: centre.permission.status === 'granted',
});
export const requestPermissionsAsync = async () => (centre.permission = GRANTED);
export const getLastNotificationResponse = () => centre.lastTap;
export const clearLastNotificationResponse = () => void (centre.lastTap = null);
export const addNotificationResponseReceivedListener = () => ({ remove: () => undefined });
export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async () => null;
