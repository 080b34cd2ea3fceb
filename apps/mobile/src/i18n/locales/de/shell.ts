import { type Catalogue } from '../../catalogue';

export const shell: Catalogue['shell'] = {
  today: 'Heute',
  timeline: 'Zeitplan',
  projects: 'Projekte',
  notifications: 'Mitteilungen',
  loadingCompany: 'Ihre Firma wird geladen',
  firstLoadOffline: 'Baton braucht eine Verbindung',
  firstLoadOfflineHint:
    'Diese Firma ist noch nicht auf dem Gerät. Sie öffnet sich, sobald der Server erreichbar ist.',
};
