import { type Catalogue } from '../../catalogue';

export const projects: Catalogue['projects'] = {
  heading: 'Projecten',
  create: 'Nieuw project',
  edit: 'Project bewerken',
  name: 'Projectnaam',
  openTasks: { one: '%{count} open taak', other: '%{count} open taken' },
  archived: 'Gearchiveerd',
  archivedNotice: 'Dit project is gearchiveerd. De open taken blijven in Vandaag.',
  archive: 'Project archiveren',
  restore: 'Project herstellen',
  missing: 'Dit project bestaat niet meer',
  allOpen: 'Alle open',
  empty: 'Geen taken',
  emptyHint:
    'Kies een andere status of noem “%{name}” in een zin om er een taak aan toe te voegen.',
  general: 'Algemeen',
  showOlder: 'Oudere taken tonen',
  noOlder: 'Er zijn geen oudere taken.',
  noneRecent: 'Geen in de laatste 30 dagen',
};
