import { type Catalogue } from '../../catalogue';

export const attachments: Catalogue['attachments'] = {
  title: 'Přílohy',
  add: 'Přidat soubor',
  uploading: 'Nahrává se %{name}',
  sizes: { bytes: '%{size} B', kilobytes: '%{size} kB', megabytes: '%{size} MB' },
  remove: 'Odebrat %{name}',
  removeTitle: 'Odebrat „%{name}“?',
  uploadFailed: 'Soubor nebyl přiložen',
  openFailed: 'Soubor nelze otevřít',
  opening: 'Otevírání, %{percent} %',
};
