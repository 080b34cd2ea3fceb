import { type Catalogue } from '../../catalogue';

export const longTimer: Catalogue['longTimer'] = {
  title: 'Loopt deze timer nog?',
  message:
    'De timer van ‘%{title}’ loopt sinds %{when}. Laat hem lopen of geef aan wanneer het werk stopte.',
  keep: 'Laten lopen',
  outOfRange: 'Het einde moet tussen de start en nu liggen.',
  end: 'Einde van het werk',
};
