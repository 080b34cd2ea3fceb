import { type Catalogue } from '../../catalogue';

export const capture: Catalogue['capture'] = {
  label: 'Neue Aufgabe',
  placeholder: 'Wer macht was bis wann?',
  dictate: 'Diktieren',
  stopDictation: 'Diktat beenden',
  listening: 'Aufnahme läuft…',
  dictationDenied: 'Erlauben Sie das Mikrofon in den Einstellungen oder tippen Sie die Aufgabe.',
  dictationFailed: 'Diktat fehlgeschlagen. Versuchen Sie es erneut oder tippen Sie die Aufgabe.',
  tooLong: 'Ein Satz darf bis zu %{max} Zeichen haben.',
  titleMissing: 'Geben Sie einen Titel ein.',
  chip: '%{field}: %{value}',
  choose: 'wählen',
  chooseHint: 'Mehrere Personen passen. Wählen Sie, wer zuständig ist.',
  noRepeat: 'Keine Wiederholung',
  create: 'Erstellen',
  created: 'Aufgabe erstellt',
  createdFor: 'An %{name} übergeben',
  discarded: 'Entwurf verworfen',
  savedUnparsed: 'Wie eingegeben gespeichert',
  parsedLater: 'Die Details brauchen eine Verbindung und folgen, sobald Sie online sind.',
};
