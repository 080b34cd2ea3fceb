import { type Catalogue } from '../../catalogue';

export const capture: Catalogue['capture'] = {
  label: 'Nieuwe taak',
  placeholder: 'Wie doet wat, en wanneer?',
  dictate: 'Dicteren',
  stopDictation: 'Dicteren stoppen',
  listening: 'Luisteren…',
  dictationDenied: 'Sta de microfoon toe in de instellingen of typ de taak.',
  dictationFailed: 'Dicteren is mislukt. Probeer het opnieuw of typ de taak.',
  tooLong: 'Een zin mag maximaal %{max} tekens hebben.',
  titleMissing: 'Geef de taak een titel.',
  chip: '%{field}: %{value}',
  choose: 'kiezen',
  chooseHint: 'Er passen meerdere collega’s. Kies wie het doet.',
  noRepeat: 'Herhaalt niet',
  create: 'Aanmaken',
  created: 'Taak aangemaakt',
  createdFor: 'Toegewezen aan %{name}',
  discarded: 'Concept verwijderd',
  savedUnparsed: 'Opgeslagen zoals getypt',
  parsedLater: 'De details worden ingevuld zodra je weer verbinding hebt.',
};
