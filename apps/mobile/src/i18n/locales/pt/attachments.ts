import { type Catalogue } from '../../catalogue';

export const attachments: Catalogue['attachments'] = {
  title: 'Anexos',
  add: 'Adicionar ficheiro',
  uploading: 'A carregar %{name}',
  size: '%{megabytes} MB',
  remove: 'Remover %{name}',
  removeTitle: 'Remover «%{name}»?',
  uploadFailed: 'O ficheiro não foi anexado',
  openFailed: 'Não foi possível abrir o ficheiro',
  opening: 'A abrir, %{percent}%',
};
