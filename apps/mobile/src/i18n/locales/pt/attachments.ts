import { type Catalogue } from '../../catalogue';

export const attachments: Catalogue['attachments'] = {
  title: 'Anexos',
  add: 'Adicionar ficheiro',
  uploading: 'A carregar %{name}',
  sizes: { bytes: '%{size} B', kilobytes: '%{size} kB', megabytes: '%{size} MB' },
  remove: 'Remover %{name}',
  removeTitle: 'Remover «%{name}»?',
  uploadFailed: 'O ficheiro não foi anexado',
  openFailed: 'Não foi possível abrir o ficheiro',
  opening: 'A abrir, %{percent}%',
};
