import { type Catalogue } from '../../catalogue';

export const attachments: Catalogue['attachments'] = {
  title: 'Pièces jointes',
  add: 'Ajouter un fichier',
  uploading: 'Envoi de %{name}',
  sizes: { bytes: '%{size} o', kilobytes: '%{size} ko', megabytes: '%{size} Mo' },
  remove: 'Retirer %{name}',
  removeTitle: 'Retirer « %{name} » ?',
  uploadFailed: 'Le fichier n’a pas été joint',
  openFailed: 'Impossible d’ouvrir le fichier',
  opening: 'Ouverture, %{percent} %',
};
