import { type Catalogue } from '../../catalogue';

export const shell: Catalogue['shell'] = {
  today: 'Dziś',
  timeline: 'Oś czasu',
  projects: 'Projekty',
  notifications: 'Powiadomienia',
  loadingCompany: 'Wczytywanie firmy',
  firstLoadOffline: 'Baton wymaga połączenia',
  firstLoadOfflineHint:
    'Tej firmy nie ma jeszcze na urządzeniu. Otworzy się po połączeniu z serwerem.',
};
