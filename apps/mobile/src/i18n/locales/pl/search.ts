import { type Catalogue } from '../../catalogue';

export const search: Catalogue['search'] = {
  field: 'Szukaj zadań',
  prompt: 'Znajdź dowolne zadanie',
  promptHint: 'Wpisz słowa z tytułu lub notatek, imię osoby albo projekt.',
  empty: 'Nie znaleziono zadań',
  emptyHint: 'Wpisz mniej słów. Zadania zamknięte ponad 30 dni temu mogą być niewidoczne.',
  clear: 'Wyczyść wyszukiwanie',
  more: 'Widać tylko pierwsze %{count} wyników. Dodaj słowo, aby zawęzić wyszukiwanie.',
};
