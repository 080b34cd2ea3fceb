import { type Catalogue } from '../../catalogue';

export const attachments: Catalogue['attachments'] = {
  title: 'Prílohy',
  add: 'Pridať súbor',
  uploading: 'Nahráva sa %{name}',
  sizes: { bytes: '%{size} B', kilobytes: '%{size} kB', megabytes: '%{size} MB' },
  remove: 'Odobrať %{name}',
  removeTitle: 'Odobrať „%{name}“?',
  uploadFailed: 'Súbor nebol priložený',
  openFailed: 'Súbor sa nedá otvoriť',
  opening: 'Otváranie, %{percent} %',
};
