import { type Catalogue } from '../../catalogue';

export const shell: Catalogue['shell'] = {
  today: 'Vandaag',
  timeline: 'Tijdlijn',
  projects: 'Projecten',
  notifications: 'Meldingen',
  loadingCompany: 'Je bedrijf wordt geladen',
  firstLoadOffline: 'Baton heeft verbinding nodig',
  firstLoadOfflineHint:
    'Dit bedrijf staat nog niet op dit apparaat. Het opent zodra de server bereikbaar is.',
};
