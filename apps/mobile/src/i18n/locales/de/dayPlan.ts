import { type Catalogue } from '../../catalogue';

export const dayPlan: Catalogue['dayPlan'] = {
  title: 'Tagesplan',
  drafting: 'Ihre Arbeit wird sortiert',
  needsConnection: 'Die Planung braucht eine Verbindung',
  failed: 'Der Plan ließ sich nicht erstellen',
  empty: 'Nichts zu planen',
  emptyHint: 'Sie haben keine eigenen offenen Aufgaben.',
  confirm: 'Bestätigen',
  regenerate: 'Neu erstellen',
  planAgain: 'Neu planen',
  confirmed:
    'Plan bestätigt. Die Aufgaben bleiben in ihren Gruppen, und die in „Jetzt starten“ folgen dieser Reihenfolge.',
  summary: '%{date} · insgesamt %{duration}',
  progress: '%{done} von %{total} erledigt',
  moveUp: '„%{title}“ nach oben',
  moveDown: '„%{title}“ nach unten',
  dayIsFull: 'Hier ist der Tag voll',
  guessed: 'ca. %{duration}',
  reasons: {
    overdue: 'Überfällig',
    due_today: 'Heute fällig',
    deadline_needs_today: 'Muss heute beginnen, um die Frist zu halten',
    urgent: 'Dringend',
    in_progress: 'Bereits begonnen',
    high_priority: 'Hohe Priorität',
    due_later: 'Später fällig',
    no_deadline: 'Keine Frist',
  },
  sameOrder: 'Fristen und Prioritäten lassen keine andere Reihenfolge zu.',
};
