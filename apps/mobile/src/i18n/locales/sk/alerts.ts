import { type Catalogue } from '../../catalogue';

export const alerts: Catalogue['alerts'] = {
  offer: 'Nechajte sa upozorniť na novú úlohu alebo otázku.',
  allow: 'Povoliť',
  denied: 'Upozornenia pre Baton sú vypnuté. V aplikácii sa zobrazujú ďalej.',
  openSettings: 'Otvoriť nastavenia',
  planReminderTime: 'Čas pripomienky',
  planReminderHint: 'Pripomienka sa v telefóne zobrazí, aj keď je Baton zatvorený.',
  channel: 'Úlohy a termíny',
};
