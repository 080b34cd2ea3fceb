import { type Catalogue } from '../../catalogue';

export const dayPlan: Catalogue['dayPlan'] = {
  title: 'Plano do dia',
  drafting: 'A ordenar o seu trabalho',
  needsConnection: 'Planear requer ligação',
  failed: 'Não foi possível criar o plano',
  empty: 'Nada para planear',
  emptyHint: 'Não tem tarefas abertas.',
  confirm: 'Confirmar',
  regenerate: 'Gerar de novo',
  planAgain: 'Planear de novo',
  confirmed:
    'Plano confirmado. As tarefas ficam no seu grupo, e as de «Começar já» seguem esta ordem.',
  summary: '%{date} · %{duration} no total',
  progress: 'Concluídas: %{done} de %{total}',
  moveUp: 'Subir «%{title}»',
  moveDown: 'Descer «%{title}»',
  dayIsFull: 'O dia fica cheio aqui',
  guessed: 'cerca de %{duration}',
  reasons: {
    overdue: 'Atrasada',
    due_today: 'Para hoje',
    deadline_needs_today: 'Tem de começar hoje para cumprir o prazo',
    urgent: 'Urgente',
    in_progress: 'Já iniciada',
    high_priority: 'Prioridade alta',
    due_later: 'Para mais tarde',
    no_deadline: 'Sem prazo',
  },
  sameOrder: 'Os prazos e as prioridades não permitem outra ordem.',
};
