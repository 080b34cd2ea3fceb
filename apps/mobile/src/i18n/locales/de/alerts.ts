import { type Catalogue } from '../../catalogue';

export const alerts: Catalogue['alerts'] = {
  offer: 'Erhalten Sie eine Mitteilung bei neuen Aufgaben oder Fragen.',
  allow: 'Erlauben',
  denied: 'Mitteilungen für Baton sind aus. Diese Liste füllt sich weiter.',
  openSettings: 'Einstellungen öffnen',
  planReminder: 'Erinnerung an den Tagesplan',
  planReminderTime: 'Uhrzeit',
  planReminderHint: 'Die Erinnerung erscheint auf Ihrem Telefon, auch wenn Baton geschlossen ist.',
  channel: 'Aufgaben und Fristen',
};
