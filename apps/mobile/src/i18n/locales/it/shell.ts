import { type Catalogue } from '../../catalogue';

export const shell: Catalogue['shell'] = {
  today: 'Oggi',
  timeline: 'Timeline',
  projects: 'Progetti',
  notifications: 'Notifiche',
  loadingCompany: 'Caricamento dell’azienda',
  firstLoadOffline: 'Baton richiede una connessione',
  firstLoadOfflineHint:
    'Questa azienda non è ancora sul dispositivo. Si aprirà quando il server sarà raggiungibile.',
};
