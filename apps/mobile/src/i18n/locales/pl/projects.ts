import { type Catalogue } from '../../catalogue';

export const projects: Catalogue['projects'] = {
  heading: 'Projekty',
  create: 'Nowy projekt',
  edit: 'Edytuj projekt',
  name: 'Nazwa projektu',
  openTasks: {
    one: '%{count} otwarte zadanie',
    few: '%{count} otwarte zadania',
    many: '%{count} otwartych zadań',
    other: '%{count} otwartego zadania',
  },
  archived: 'W archiwum',
  archivedNotice: 'Projekt jest w archiwum. Jego otwarte zadania zostają w widoku Dziś.',
  archive: 'Archiwizuj projekt',
  restore: 'Przywróć projekt',
  missing: 'Ten projekt już nie istnieje',
  allOpen: 'Wszystkie otwarte',
  empty: 'Brak zadań',
  emptyHint: 'Wybierz inny status lub użyj nazwy „%{name}” w zdaniu, aby dodać zadanie.',
  general: 'Ogólne',
  showOlder: 'Pokaż starsze zadania',
  noOlder: 'Nie ma starszych zadań.',
  noneRecent: 'Brak w ostatnich 30 dniach',
};
