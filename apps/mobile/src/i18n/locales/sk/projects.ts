import { type Catalogue } from '../../catalogue';

export const projects: Catalogue['projects'] = {
  heading: 'Projekty',
  create: 'Nový projekt',
  edit: 'Upraviť projekt',
  name: 'Názov projektu',
  openTasks: {
    one: '%{count} otvorená úloha',
    few: '%{count} otvorené úlohy',
    other: '%{count} otvorených úloh',
  },
  archived: 'Archivované',
  archivedNotice: 'Projekt je archivovaný. Jeho otvorené úlohy zostávajú v prehľade Dnes.',
  archive: 'Archivovať projekt',
  restore: 'Obnoviť projekt',
  missing: 'Tento projekt už neexistuje',
  allOpen: 'Všetky otvorené',
  empty: 'Žiadne úlohy',
  emptyHint: 'Zvoľte iný stav alebo pridajte úlohu vetou, v ktorej uvediete „%{name}“.',
  general: 'Všeobecné',
  showOlder: 'Zobraziť staršie úlohy',
  noOlder: 'Žiadne staršie úlohy nie sú.',
  noneRecent: 'Za posledných 30 dní žiadne',
};
