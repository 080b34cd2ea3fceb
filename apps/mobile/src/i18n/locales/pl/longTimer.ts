import { type Catalogue } from '../../catalogue';

export const longTimer: Catalogue['longTimer'] = {
  title: 'Czy stoper ma nadal działać?',
  message:
    'Stoper zadania „%{title}” działa od %{when}. Zostaw go włączonego lub podaj koniec pracy.',
  keep: 'Zostaw włączony',
  outOfRange: 'Koniec musi przypadać między początkiem a chwilą obecną.',
  end: 'Koniec pracy',
};
