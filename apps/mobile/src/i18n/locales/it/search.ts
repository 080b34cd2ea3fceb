import { type Catalogue } from '../../catalogue';

export const search: Catalogue['search'] = {
  field: 'Cerca attività',
  prompt: 'Trova qualsiasi attività',
  promptHint: 'Digita parole del titolo o delle note, il nome di un collega o un progetto.',
  empty: 'Nessuna attività trovata',
  emptyHint:
    'Prova con meno parole. Le attività chiuse da oltre 30 giorni potrebbero non comparire.',
  clear: 'Cancella ricerca',
  more: 'Sono mostrati solo i primi %{count} risultati. Aggiungi una parola per restringere.',
};
