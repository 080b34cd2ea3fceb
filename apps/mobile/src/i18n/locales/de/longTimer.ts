import { type Catalogue } from '../../catalogue';

export const longTimer: Catalogue['longTimer'] = {
  title: 'Läuft dieser Timer noch?',
  message:
    'Der Timer für „%{title}“ läuft seit %{when}. Weiterlaufen lassen oder das Arbeitsende angeben.',
  keep: 'Weiterlaufen lassen',
  outOfRange: 'Das Ende muss zwischen dem Start und jetzt liegen.',
  end: 'Ende der Arbeit',
};
