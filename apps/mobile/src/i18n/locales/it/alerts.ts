import { type Catalogue } from '../../catalogue';

export const alerts: Catalogue['alerts'] = {
  offer: 'Ricevi un avviso quando ti arriva un lavoro o una domanda.',
  allow: 'Consenti',
  denied: 'Gli avvisi di Baton sono disattivati. Questo elenco si aggiorna comunque.',
  openSettings: 'Apri impostazioni',
  planReminder: 'Promemoria del piano giornaliero',
  planReminderTime: 'Ora del promemoria',
  planReminderHint: 'Il promemoria appare sul telefono anche quando Baton è chiuso.',
  channel: 'Attività e scadenze',
};
