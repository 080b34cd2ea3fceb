import { type Catalogue } from '../../catalogue';

export const alerts: Catalogue['alerts'] = {
  offer: 'Nechte se upozornit na nový úkol nebo dotaz.',
  allow: 'Povolit',
  denied: 'Upozornění pro Baton jsou vypnutá. V aplikaci se zobrazují dál.',
  openSettings: 'Otevřít nastavení',
  planReminderTime: 'Čas připomínky',
  planReminderHint: 'Připomínka se v telefonu zobrazí, i když je Baton zavřený.',
  channel: 'Úkoly a termíny',
};
