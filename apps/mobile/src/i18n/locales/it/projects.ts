import { type Catalogue } from '../../catalogue';

export const projects: Catalogue['projects'] = {
  heading: 'Progetti',
  create: 'Nuovo progetto',
  edit: 'Modifica progetto',
  name: 'Nome del progetto',
  openTasks: {
    one: '%{count} attività aperta',
    many: '%{count} attività aperte',
    other: '%{count} attività aperte',
  },
  archived: 'Archiviati',
  archivedNotice: 'Questo progetto è archiviato. Le sue attività aperte restano in Oggi.',
  archive: 'Archivia progetto',
  restore: 'Ripristina progetto',
  missing: 'Questo progetto non esiste più',
  allOpen: 'Tutte le aperte',
  empty: 'Nessuna attività',
  emptyHint: 'Scegli un altro stato o cita «%{name}» in una frase per aggiungervi un’attività.',
  general: 'Generale',
  showOlder: 'Mostra le attività meno recenti',
  noOlder: 'Non ci sono attività meno recenti.',
  noneRecent: 'Nessuna negli ultimi 30 giorni',
};
