import { type Catalogue } from '../../catalogue';

export const projects: Catalogue['projects'] = {
  heading: 'Proyectos',
  create: 'Nuevo proyecto',
  edit: 'Editar proyecto',
  name: 'Nombre del proyecto',
  openTasks: {
    one: '%{count} tarea abierta',
    many: '%{count} tareas abiertas',
    other: '%{count} tareas abiertas',
  },
  archived: 'Archivados',
  archivedNotice: 'Este proyecto está archivado. Sus tareas abiertas siguen en Hoy.',
  archive: 'Archivar proyecto',
  restore: 'Restaurar proyecto',
  missing: 'Este proyecto ya no existe',
  allOpen: 'Todas las abiertas',
  empty: 'No hay tareas',
  emptyHint: 'Elige otro estado o menciona «%{name}» en una frase para añadirle una tarea.',
  general: 'General',
  showOlder: 'Mostrar tareas anteriores',
  noOlder: 'No hay tareas anteriores.',
  noneRecent: 'Ninguna en los últimos 30 días',
};
