import { type Catalogue } from '../../catalogue';

export const capture: Catalogue['capture'] = {
  label: 'Nueva tarea',
  placeholder: '¿Quién hace qué y para cuándo?',
  dictate: 'Dictar',
  stopDictation: 'Dejar de dictar',
  listening: 'Escuchando…',
  dictationDenied: 'Permite el micrófono en los ajustes para dictar, o escribe la tarea.',
  dictationFailed: 'El dictado falló. Reinténtalo o escribe la tarea.',
  tooLong: 'Una frase puede tener hasta %{max} caracteres.',
  titleMissing: 'Ponle un título a la tarea.',
  chip: '%{field}: %{value}',
  choose: 'elegir',
  chooseHint: 'Coincide más de una persona. Elige quién debe hacerlo.',
  noRepeat: 'No se repite',
  create: 'Crear',
  created: 'Tarea creada',
  createdFor: 'Asignada a %{name}',
  discarded: 'Borrador descartado',
  savedUnparsed: 'Guardada tal como la escribiste',
  parsedLater: 'Los detalles requieren conexión. Se completarán cuando vuelvas a conectarte.',
};
