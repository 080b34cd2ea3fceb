import { type Catalogue } from '../../catalogue';

export const longTimer: Catalogue['longTimer'] = {
  title: 'Běží stopky ještě?',
  message: 'Stopky u úkolu „%{title}“ běží od %{when}. Nechte je běžet, nebo zadejte konec práce.',
  keep: 'Nechat běžet',
  outOfRange: 'Konec musí být mezi začátkem a současností.',
  end: 'Konec práce',
};
