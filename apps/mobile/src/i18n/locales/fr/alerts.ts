import { type Catalogue } from '../../catalogue';

export const alerts: Catalogue['alerts'] = {
  offer: 'Recevez une alerte quand une tâche ou une question vous arrive.',
  allow: 'Autoriser',
  denied:
    'Les alertes de Baton sont désactivées. Les notifications restent visibles dans l’application.',
  openSettings: 'Ouvrir les réglages',
  planReminderTime: 'Heure du rappel',
  planReminderHint: 'Le rappel s’affiche sur votre téléphone, même si Baton est fermé.',
  channel: 'Tâches et échéances',
};
