import { type Catalogue } from '../../catalogue';

export const dayPlan: Catalogue['dayPlan'] = {
  title: 'Plan dnia',
  drafting: 'Układanie zadań',
  needsConnection: 'Planowanie wymaga połączenia',
  failed: 'Nie udało się ułożyć planu',
  empty: 'Nie ma czego planować',
  emptyHint: 'Nie masz własnych otwartych zadań.',
  confirm: 'Potwierdź',
  regenerate: 'Ułóż od nowa',
  planAgain: 'Zaplanuj ponownie',
  confirmed:
    'Plan potwierdzony. Zadania zostają w swoich sekcjach, a te w „Zacznij teraz” mają tę kolejność.',
  summary: '%{date} · łącznie %{duration}',
  progress: 'Zrobione: %{done} z %{total}',
  moveUp: 'Przenieś „%{title}” wyżej',
  moveDown: 'Przenieś „%{title}” niżej',
  dayIsFull: 'Tu kończy się dzień pracy',
  guessed: 'ok. %{duration}',
  reasons: {
    overdue: 'Po terminie',
    due_today: 'Termin dziś',
    deadline_needs_today: 'Trzeba zacząć dziś, by zdążyć',
    urgent: 'Pilne',
    in_progress: 'Już rozpoczęte',
    high_priority: 'Wysoki priorytet',
    due_later: 'Późniejszy termin',
    no_deadline: 'Bez terminu',
  },
  sameOrder: 'Terminy i priorytety nie pozwalają na inną kolejność.',
};
