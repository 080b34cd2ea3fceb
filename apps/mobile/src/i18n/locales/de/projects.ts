import { type Catalogue } from '../../catalogue';

export const projects: Catalogue['projects'] = {
  heading: 'Projekte',
  create: 'Neues Projekt',
  edit: 'Projekt bearbeiten',
  name: 'Projektname',
  openTasks: { one: '%{count} offene Aufgabe', other: '%{count} offene Aufgaben' },
  archived: 'Archiviert',
  archivedNotice: 'Dieses Projekt ist archiviert. Offene Aufgaben bleiben in „Heute“.',
  archive: 'Projekt archivieren',
  restore: 'Projekt wiederherstellen',
  missing: 'Dieses Projekt existiert nicht mehr',
  allOpen: 'Alle offenen',
  empty: 'Keine Aufgaben',
  emptyHint:
    'Wählen Sie einen anderen Status oder nennen Sie „%{name}“ in einem Satz, um eine Aufgabe hinzuzufügen.',
  general: 'Allgemein',
  showOlder: 'Ältere Aufgaben anzeigen',
  noOlder: 'Es gibt keine älteren Aufgaben.',
  noneRecent: 'Keine in den letzten 30 Tagen',
};
