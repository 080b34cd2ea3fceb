import { type Catalogue } from '../../catalogue';

export const alerts: Catalogue['alerts'] = {
  offer: 'Krijg een melding bij nieuw werk of een vraag.',
  allow: 'Toestaan',
  denied: 'Meldingen voor Baton staan uit. Je ziet ze nog wel in de app.',
  openSettings: 'Instellingen openen',
  planReminderTime: 'Tijdstip',
  planReminderHint: 'De herinnering verschijnt op je telefoon, ook als Baton gesloten is.',
  channel: 'Taken en deadlines',
};
