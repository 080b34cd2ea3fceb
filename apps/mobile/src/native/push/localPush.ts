import { systemAlerts } from './systemAlerts';
import { type PushService } from './types';

/** Local push: notifications come over the app's own socket, so only while the app is open. */
export function createLocalPush(
  deviceId: string,
  onSocketNotification: PushService['onReceive'],
): PushService {
  return {
    requestPermission: systemAlerts.requestPermission,
    getToken: async () => `local:${deviceId}`,
    onReceive: onSocketNotification,
  };
}
