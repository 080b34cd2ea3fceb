import { type Catalogue } from '../../catalogue';

export const alerts: Catalogue['alerts'] = {
  offer: 'Nechte se upozornit na nový úkol nebo dotaz.',
  allow: 'Povolit',
  denied: 'Upozornění pro Baton jsou vypnutá. Tento seznam se plní dál.',
  openSettings: 'Otevřít nastavení',
  planReminder: 'Připomínka denního plánu',
  planReminderTime: 'Čas připomínky',
  planReminderHint: 'Připomínka se v telefonu zobrazí, i když je Baton zavřený.',
  channel: 'Úkoly a termíny',
};
