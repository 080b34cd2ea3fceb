import { type Catalogue } from '../../catalogue';

export const shell: Catalogue['shell'] = {
  today: 'Dnes',
  timeline: 'Časová osa',
  projects: 'Projekty',
  notifications: 'Oznámení',
  loadingCompany: 'Načítání firmy',
  firstLoadOffline: 'Baton potřebuje připojení',
  firstLoadOfflineHint:
    'Tato firma zatím v zařízení není. Otevře se, jakmile bude server dostupný.',
};
