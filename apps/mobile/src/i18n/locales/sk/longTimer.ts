import { type Catalogue } from '../../catalogue';

export const longTimer: Catalogue['longTimer'] = {
  title: 'Bežia stopky ešte?',
  message:
    'Stopky pri úlohe „%{title}“ bežia od %{when}. Nechajte ich bežať alebo zadajte koniec práce.',
  keep: 'Nechať bežať',
  outOfRange: 'Koniec musí byť medzi začiatkom a súčasnosťou.',
  end: 'Koniec práce',
};
