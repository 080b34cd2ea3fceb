import { type PushPermission, type SystemAlerts } from './types';

const openListeners = new Set<(path: string) => void>();

function currentPermission(): PushPermission {
  // A page cannot make notifications in Safari on iPhone or in Android's browsers.
  if (!('Notification' in window) || navigator.userAgent.includes('Android')) return 'denied';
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
