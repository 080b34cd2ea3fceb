import { type Catalogue } from '../../catalogue';

export const shell: Catalogue['shell'] = {
  today: 'Dnes',
  timeline: 'Časová os',
  projects: 'Projekty',
  notifications: 'Oznámenia',
  loadingCompany: 'Načítava sa firma',
  firstLoadOffline: 'Baton potrebuje pripojenie',
  firstLoadOfflineHint:
    'Táto firma zatiaľ v zariadení nie je. Otvorí sa, keď bude server dostupný.',
};
