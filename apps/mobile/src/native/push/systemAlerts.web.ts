import { type PushPermission, type SystemAlerts } from './types';

const openListeners = new Set<(path: string) => void>();

function currentPermission(): PushPermission {
  // Safari on iPhone has no notifications outside an installed web app.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const systemAlerts: SystemAlerts = {
  readPermission: async () => currentPermission(),
  requestPermission: () => Notification.requestPermission().then(currentPermission),
  nameChannels: async () => undefined,
  async show({ id, title, body, path }) {
    if (currentPermission() !== 'granted') return;
    new Notification(title, { body, tag: id }).addEventListener('click', () => {
      window.focus();
      for (const listener of openListeners) listener(path);
    });
  },
  onOpen(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
};
