import { type Catalogue } from '../../catalogue';

export const alerts: Catalogue['alerts'] = {
  offer: 'Otrzymuj powiadomienia o nowych zadaniach i pytaniach.',
  allow: 'Zezwól',
  denied: 'Powiadomienia Baton są wyłączone. Nadal pojawiają się w aplikacji.',
  openSettings: 'Otwórz ustawienia',
  planReminderTime: 'Godzina przypomnienia',
  planReminderHint: 'Przypomnienie pojawi się na telefonie także po zamknięciu aplikacji.',
  channel: 'Zadania i terminy',
};
