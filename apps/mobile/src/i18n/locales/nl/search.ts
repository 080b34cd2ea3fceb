import { type Catalogue } from '../../catalogue';

export const search: Catalogue['search'] = {
  field: 'Taken zoeken',
  prompt: 'Vind elke taak',
  promptHint: 'Typ woorden uit de titel of notities, de naam van een collega of een project.',
  empty: 'Geen taken gevonden',
  emptyHint:
    'Probeer minder woorden. Taken die meer dan 30 dagen geleden zijn gesloten, ontbreken mogelijk.',
  clear: 'Zoekopdracht wissen',
  more: 'Alleen de eerste %{count} worden getoond. Voeg een woord toe om te verfijnen.',
};
