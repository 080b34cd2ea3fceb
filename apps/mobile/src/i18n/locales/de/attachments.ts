import { type Catalogue } from '../../catalogue';

export const attachments: Catalogue['attachments'] = {
  title: 'Anhänge',
  add: 'Datei hinzufügen',
  uploading: '%{name} wird hochgeladen',
  sizes: { bytes: '%{size} B', kilobytes: '%{size} kB', megabytes: '%{size} MB' },
  remove: '%{name} entfernen',
  removeTitle: '„%{name}“ entfernen?',
  uploadFailed: 'Die Datei wurde nicht angehängt',
  openFailed: 'Die Datei ließ sich nicht öffnen',
  opening: 'Wird geöffnet, %{percent} %',
};
