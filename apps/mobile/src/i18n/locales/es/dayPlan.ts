import { type Catalogue } from '../../catalogue';

export const dayPlan: Catalogue['dayPlan'] = {
  title: 'Plan del día',
  drafting: 'Ordenando tu trabajo',
  needsConnection: 'Planificar requiere conexión',
  failed: 'No se pudo crear el plan',
  empty: 'Nada que planificar',
  emptyHint: 'No tienes tareas abiertas.',
  confirm: 'Confirmar',
  regenerate: 'Regenerar',
  planAgain: 'Replanificar',
  confirmed:
    'Plan confirmado. Las tareas se quedan en su grupo, y las de «Empezar ahora» siguen este orden.',
  summary: '%{date} · %{duration} en total',
  progress: 'Hechas: %{done} de %{total}',
  moveUp: 'Subir «%{title}»',
  moveDown: 'Bajar «%{title}»',
  dayIsFull: 'Aquí se completa el día',
  guessed: 'aprox. %{duration}',
  reasons: {
    overdue: 'Vencida',
    due_today: 'Vence hoy',
    deadline_needs_today: 'Debe empezar hoy para cumplir el plazo',
    urgent: 'Urgente',
    in_progress: 'Ya empezada',
    high_priority: 'Prioridad alta',
    due_later: 'Vence más adelante',
    no_deadline: 'Sin plazo',
  },
  sameOrder: 'Los plazos y las prioridades no permiten otro orden.',
};
