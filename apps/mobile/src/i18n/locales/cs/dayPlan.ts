import { type Catalogue } from '../../catalogue';

export const dayPlan: Catalogue['dayPlan'] = {
  title: 'Plán dne',
  drafting: 'Řadíme vaši práci',
  needsConnection: 'Plánování vyžaduje připojení',
  failed: 'Plán se nepodařilo sestavit',
  empty: 'Není co plánovat',
  emptyHint: 'Nemáte žádné vlastní otevřené úkoly.',
  confirm: 'Potvrdit',
  regenerate: 'Sestavit znovu',
  planAgain: 'Přeplánovat',
  confirmed:
    'Plán potvrzen. Úkoly zůstávají ve svých sekcích a ty v sekci Začít hned se řídí tímto pořadím.',
  summary: '%{date} · celkem %{duration}',
  progress: 'Hotovo: %{done}/%{total}',
  moveUp: 'Posunout „%{title}“ nahoru',
  moveDown: 'Posunout „%{title}“ dolů',
  dayIsFull: 'Tady je den plný',
  guessed: 'asi %{duration}',
  reasons: {
    overdue: 'Po termínu',
    due_today: 'Termín dnes',
    deadline_needs_today: 'Kvůli termínu je nutné začít dnes',
    urgent: 'Urgentní',
    in_progress: 'Už rozpracováno',
    high_priority: 'Vysoká priorita',
    due_later: 'Pozdější termín',
    no_deadline: 'Bez termínu',
  },
  sameOrder: 'Termíny a priority jiné pořadí neumožňují.',
};
