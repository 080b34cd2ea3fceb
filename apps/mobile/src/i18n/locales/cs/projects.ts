import { type Catalogue } from '../../catalogue';

export const projects: Catalogue['projects'] = {
  heading: 'Projekty',
  create: 'Nový projekt',
  edit: 'Upravit projekt',
  name: 'Název projektu',
  openTasks: {
    one: '%{count} otevřený úkol',
    few: '%{count} otevřené úkoly',
    other: '%{count} otevřených úkolů',
  },
  archived: 'Archivováno',
  archivedNotice: 'Projekt je archivován. Jeho otevřené úkoly zůstávají v přehledu Dnes.',
  archive: 'Archivovat projekt',
  restore: 'Obnovit projekt',
  missing: 'Tento projekt už neexistuje',
  allOpen: 'Vše otevřené',
  empty: 'Žádné úkoly',
  emptyHint: 'Zvolte jiný stav, nebo přidejte úkol větou, ve které uvedete „%{name}“.',
  recentlyClosed: 'Úkoly uzavřené před více než 30 dny se nemusí zobrazit.',
  general: 'Obecné',
};
