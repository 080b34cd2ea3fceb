import { type Catalogue } from '../../catalogue';

export const dayPlan: Catalogue['dayPlan'] = {
  title: 'Plán dňa',
  drafting: 'Zoraďujeme vašu prácu',
  needsConnection: 'Plánovanie vyžaduje pripojenie',
  failed: 'Plán sa nepodarilo zostaviť',
  empty: 'Nie je čo plánovať',
  emptyHint: 'Nemáte žiadne vlastné otvorené úlohy.',
  confirm: 'Potvrdiť',
  regenerate: 'Zostaviť znova',
  planAgain: 'Preplánovať',
  confirmed:
    'Plán potvrdený. Úlohy zostávajú vo svojich sekciách a tie v sekcii Začať hneď sa riadia týmto poradím.',
  summary: '%{date} · spolu %{duration}',
  progress: 'Hotovo: %{done}/%{total}',
  moveUp: 'Posunúť „%{title}“ nahor',
  moveDown: 'Posunúť „%{title}“ nadol',
  dayIsFull: 'Tu je deň plný',
  guessed: 'asi %{duration}',
  reasons: {
    overdue: 'Po termíne',
    due_today: 'Termín dnes',
    deadline_needs_today: 'Pre termín treba začať dnes',
    urgent: 'Urgentné',
    in_progress: 'Už rozpracované',
    high_priority: 'Vysoká priorita',
    due_later: 'Neskorší termín',
    no_deadline: 'Bez termínu',
  },
  sameOrder: 'Termíny a priority iné poradie neumožňujú.',
};
