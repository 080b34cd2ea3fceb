import { type Catalogue } from '../../catalogue';

export const attachments: Catalogue['attachments'] = {
  title: 'Załączniki',
  add: 'Dodaj plik',
  uploading: 'Przesyłanie: %{name}',
  sizes: { bytes: '%{size} B', kilobytes: '%{size} kB', megabytes: '%{size} MB' },
  remove: 'Usuń %{name}',
  removeTitle: 'Usunąć „%{name}”?',
  uploadFailed: 'Nie załączono pliku',
  openFailed: 'Nie udało się otworzyć pliku',
  opening: 'Otwieranie, %{percent}%',
};
