import { type Catalogue } from '../../catalogue';

export const attachments: Catalogue['attachments'] = {
  title: 'Allegati',
  add: 'Aggiungi un file',
  uploading: 'Caricamento di %{name}',
  sizes: { bytes: '%{size} B', kilobytes: '%{size} kB', megabytes: '%{size} MB' },
  remove: 'Rimuovi %{name}',
  removeTitle: 'Rimuovere «%{name}»?',
  uploadFailed: 'Il file non è stato allegato',
  openFailed: 'Impossibile aprire il file',
  opening: 'Apertura, %{percent}%',
};
