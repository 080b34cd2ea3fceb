import { type Catalogue } from '../../catalogue';

export const search: Catalogue['search'] = {
  field: 'Buscar tareas',
  prompt: 'Encuentra cualquier tarea',
  promptHint: 'Escribe palabras del título o las notas, el nombre de un colega o un proyecto.',
  empty: 'No se encontraron tareas',
  emptyHint:
    'Prueba con menos palabras. Las tareas cerradas hace más de 30 días pueden no aparecer.',
  clear: 'Borrar búsqueda',
  more: 'Solo se muestran los primeros %{count} resultados. Añade una palabra para afinar.',
};
