import { type Catalogue } from '../../catalogue';

export const capture: Catalogue['capture'] = {
  label: 'Nuova attività',
  placeholder: 'Chi fa cosa, entro quando?',
  dictate: 'Detta',
  stopDictation: 'Ferma la dettatura',
  listening: 'In ascolto…',
  dictationDenied:
    'Consenti il microfono nelle impostazioni per dettare, oppure scrivi l’attività.',
  dictationFailed: 'Dettatura non riuscita. Riprova o scrivi l’attività.',
  tooLong: 'Una frase può avere fino a %{max} caratteri.',
  titleMissing: 'Dai un titolo all’attività.',
  chip: '%{field}: %{value}',
  choose: 'scegli',
  chooseHint: 'Più persone corrispondono. Scegli chi deve occuparsene.',
  noRepeat: 'Non si ripete',
  create: 'Crea',
  created: 'Attività creata',
  createdFor: 'Assegnata a %{name}',
  discarded: 'Bozza scartata',
  savedUnparsed: 'Salvata come l’hai scritta',
  parsedLater: 'I dettagli richiedono una connessione. Arriveranno quando torni online.',
  savedUnsent: 'Salvata, ma non ancora inviata',
  paused: 'Nuove attività in pausa',
  linesLeft: 'Righe rimanenti: %{lines}',
};
