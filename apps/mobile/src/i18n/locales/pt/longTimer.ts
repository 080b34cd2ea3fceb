import { type Catalogue } from '../../catalogue';

export const longTimer: Catalogue['longTimer'] = {
  title: 'O cronómetro ainda está ativo?',
  message:
    'O cronómetro de «%{title}» começou a %{when}. Mantenha-o ativo ou indique o fim do trabalho.',
  keep: 'Manter ativo',
  outOfRange: 'O fim tem de estar entre o início e agora.',
  end: 'Fim do trabalho',
};
