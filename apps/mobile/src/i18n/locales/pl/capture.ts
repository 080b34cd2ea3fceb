import { type Catalogue } from '../../catalogue';

export const capture: Catalogue['capture'] = {
  label: 'Nowe zadanie',
  placeholder: 'Kto, co i na kiedy?',
  dictate: 'Dyktuj',
  stopDictation: 'Zakończ dyktowanie',
  listening: 'Słucham…',
  dictationDenied: 'Zezwól na mikrofon w ustawieniach lub wpisz zadanie.',
  dictationFailed: 'Dyktowanie się nie udało. Spróbuj ponownie lub wpisz zadanie.',
  tooLong: 'Limit znaków w zdaniu: %{max}.',
  titleMissing: 'Nadaj zadaniu tytuł.',
  chip: '%{field}: %{value}',
  choose: 'wybierz',
  chooseHint: 'Pasuje więcej niż jedna osoba. Wybierz, kto ma to zrobić.',
  noRepeat: 'Bez powtarzania',
  create: 'Utwórz',
  created: 'Utworzono zadanie',
  createdFor: 'Przekazano: %{name}',
  discarded: 'Odrzucono szkic',
  savedUnparsed: 'Zapisano bez zmian',
  parsedLater: 'Uzupełnienie szczegółów wymaga połączenia. Nastąpi po jego odzyskaniu.',
};
