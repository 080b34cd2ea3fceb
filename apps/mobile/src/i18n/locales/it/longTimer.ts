import { type Catalogue } from '../../catalogue';

export const longTimer: Catalogue['longTimer'] = {
  title: 'Il timer è ancora attivo?',
  message:
    'Il timer di «%{title}» è attivo dal %{when}. Lascialo attivo o indica la fine del lavoro.',
  keep: 'Lascia attivo',
  outOfRange: 'La fine deve essere tra l’inizio e adesso.',
  end: 'Fine del lavoro',
};
