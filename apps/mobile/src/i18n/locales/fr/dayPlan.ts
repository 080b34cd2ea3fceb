import { type Catalogue } from '../../catalogue';

export const dayPlan: Catalogue['dayPlan'] = {
  title: 'Plan du jour',
  drafting: 'Classement de vos tâches',
  needsConnection: 'La planification nécessite une connexion',
  failed: 'Impossible de créer le plan',
  empty: 'Rien à planifier',
  emptyHint: 'Vous n’avez aucune tâche ouverte.',
  confirm: 'Confirmer',
  regenerate: 'Régénérer',
  planAgain: 'Replanifier',
  confirmed:
    'Plan confirmé. Les tâches restent dans leur groupe, et celles de « À faire » suivent cet ordre.',
  summary: '%{date} · %{duration} au total',
  progress: 'Terminées : %{done} sur %{total}',
  moveUp: 'Monter « %{title} »',
  moveDown: 'Descendre « %{title} »',
  dayIsFull: 'La journée est pleine ici',
  guessed: 'environ %{duration}',
  reasons: {
    overdue: 'En retard',
    due_today: 'Pour aujourd’hui',
    deadline_needs_today: 'À commencer aujourd’hui pour tenir l’échéance',
    urgent: 'Urgent',
    in_progress: 'Déjà commencée',
    high_priority: 'Priorité haute',
    due_later: 'Pour plus tard',
    no_deadline: 'Sans échéance',
  },
  sameOrder: 'Les échéances et les priorités ne permettent pas d’autre ordre.',
};
