import { type Catalogue } from '../../catalogue';

export const projects: Catalogue['projects'] = {
  heading: 'Projets',
  create: 'Nouveau projet',
  edit: 'Modifier le projet',
  name: 'Nom du projet',
  openTasks: {
    one: '%{count} tâche ouverte',
    many: '%{count} tâches ouvertes',
    other: '%{count} tâches ouvertes',
  },
  archived: 'Archivé',
  archivedNotice: 'Ce projet est archivé. Ses tâches ouvertes restent dans Aujourd’hui.',
  archive: 'Archiver le projet',
  restore: 'Restaurer le projet',
  missing: 'Ce projet n’existe plus',
  allOpen: 'Toutes les ouvertes',
  empty: 'Aucune tâche ici',
  emptyHint:
    'Choisissez un autre statut, ou citez « %{name} » dans une phrase pour y ajouter une tâche.',
  general: 'Général',
  showOlder: 'Afficher les tâches plus anciennes',
  noOlder: 'Il n’y a pas de tâches plus anciennes.',
  noneRecent: 'Aucune ces 30 derniers jours',
};
