import { type Catalogue } from '../../catalogue';

export const longTimer: Catalogue['longTimer'] = {
  title: 'Ce chrono tourne-t-il encore ?',
  message:
    'Le chrono de « %{title} » tourne depuis le %{when}. Laissez-le tourner ou indiquez la fin du travail.',
  keep: 'Le laisser tourner',
  outOfRange: 'La fin doit se situer entre le début et maintenant.',
  end: 'Fin du travail',
};
