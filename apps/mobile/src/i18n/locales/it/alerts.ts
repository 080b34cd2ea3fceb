import { type Catalogue } from '../../catalogue';

export const alerts: Catalogue['alerts'] = {
  offer: 'Ricevi un avviso quando ti arriva un lavoro o una domanda.',
  allow: 'Consenti',
  denied: 'Gli avvisi di Baton sono disattivati. Le notifiche compaiono comunque nell’app.',
  openSettings: 'Apri impostazioni',
  planReminderTime: 'Ora del promemoria',
  planReminderHint: 'Il promemoria appare sul telefono anche quando Baton è chiuso.',
  channel: 'Attività e scadenze',
};
