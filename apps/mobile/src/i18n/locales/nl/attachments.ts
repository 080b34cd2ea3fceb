import { type Catalogue } from '../../catalogue';

export const attachments: Catalogue['attachments'] = {
  title: 'Bijlagen',
  add: 'Bestand toevoegen',
  uploading: '%{name} uploaden',
  sizes: { bytes: '%{size} B', kilobytes: '%{size} kB', megabytes: '%{size} MB' },
  remove: '%{name} verwijderen',
  removeTitle: '“%{name}” verwijderen?',
  uploadFailed: 'Het bestand is niet bijgevoegd',
  openFailed: 'Het bestand kon niet worden geopend',
  opening: 'Openen, %{percent}%',
};
