import { type Catalogue } from '../../catalogue';

export const attachments: Catalogue['attachments'] = {
  title: 'Adjuntos',
  add: 'Añadir archivo',
  uploading: 'Subiendo %{name}',
  sizes: { bytes: '%{size} B', kilobytes: '%{size} kB', megabytes: '%{size} MB' },
  remove: 'Quitar %{name}',
  removeTitle: '¿Quitar «%{name}»?',
  uploadFailed: 'No se adjuntó el archivo',
  openFailed: 'No se pudo abrir el archivo',
  opening: 'Abriendo, %{percent} %',
};
