import { type Catalogue } from '../../catalogue';

export const dayPlan: Catalogue['dayPlan'] = {
  title: 'Dagplanning',
  drafting: 'Je werk wordt geordend',
  needsConnection: 'Plannen vereist verbinding',
  failed: 'De planning kon niet worden gemaakt',
  empty: 'Niets te plannen',
  emptyHint: 'Je hebt zelf geen open taken.',
  confirm: 'Bevestigen',
  regenerate: 'Opnieuw maken',
  planAgain: 'Opnieuw plannen',
  confirmed:
    'Planning bevestigd. Taken blijven in hun groep, en die in Nu starten volgen deze volgorde.',
  summary: '%{date} · %{duration} in totaal',
  progress: '%{done} van %{total} klaar',
  moveUp: '“%{title}” omhoog',
  moveDown: '“%{title}” omlaag',
  dayIsFull: 'Hier is de dag vol',
  guessed: 'ongeveer %{duration}',
  reasons: {
    overdue: 'Te laat',
    due_today: 'Deadline vandaag',
    deadline_needs_today: 'Vandaag starten om de deadline te halen',
    urgent: 'Urgent',
    in_progress: 'Al gestart',
    high_priority: 'Hoge prioriteit',
    due_later: 'Latere deadline',
    no_deadline: 'Geen deadline',
  },
  sameOrder: 'Deadlines en prioriteiten laten geen andere volgorde toe.',
};
