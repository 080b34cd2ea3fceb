import { type Catalogue } from '../../catalogue';

export const alerts: Catalogue['alerts'] = {
  offer: 'Nechajte sa upozorniť na novú úlohu alebo otázku.',
  allow: 'Povoliť',
  denied: 'Upozornenia pre Baton sú vypnuté. Tento zoznam sa plní ďalej.',
  openSettings: 'Otvoriť nastavenia',
  planReminder: 'Pripomienka denného plánu',
  planReminderTime: 'Čas pripomienky',
  planReminderHint: 'Pripomienka sa v telefóne zobrazí, aj keď je Baton zatvorený.',
  channel: 'Úlohy a termíny',
};
