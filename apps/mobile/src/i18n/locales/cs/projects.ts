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
  general: 'Obecné',
  showOlder: 'Zobrazit starší úkoly',
  noOlder: 'Žádné starší úkoly nejsou.',
  noneRecent: 'Za posledních 30 dní žádné',
};
