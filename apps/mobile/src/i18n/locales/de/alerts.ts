import { type Catalogue } from '../../catalogue';

export const alerts: Catalogue['alerts'] = {
  offer: 'Erhalten Sie eine Mitteilung bei neuen Aufgaben oder Fragen.',
  allow: 'Erlauben',
  denied: 'Mitteilungen für Baton sind aus. In der App erscheinen sie weiterhin.',
  openSettings: 'Einstellungen öffnen',
  planReminderTime: 'Uhrzeit',
  planReminderHint: 'Die Erinnerung erscheint auf Ihrem Telefon, auch wenn Baton geschlossen ist.',
  channel: 'Aufgaben und Fristen',
};
