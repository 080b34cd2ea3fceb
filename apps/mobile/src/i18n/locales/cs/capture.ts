import { type Catalogue } from '../../catalogue';

export const capture: Catalogue['capture'] = {
  label: 'Nový úkol',
  placeholder: 'Kdo má co udělat a do kdy?',
  dictate: 'Diktovat',
  stopDictation: 'Ukončit diktování',
  listening: 'Poslouchám…',
  dictationDenied: 'Povolte v nastavení mikrofon, nebo úkol napište.',
  dictationFailed: 'Diktování se nezdařilo. Zkuste to znovu, nebo úkol napište.',
  tooLong: 'Věta může mít nejvýše %{max} znaků.',
  titleMissing: 'Zadejte název úkolu.',
  chip: '%{field}: %{value}',
  choose: 'vybrat',
  chooseHint: 'Odpovídá více kolegů. Vyberte, kdo to má udělat.',
  noRepeat: 'Neopakuje se',
  create: 'Vytvořit',
  created: 'Úkol vytvořen',
  createdFor: 'Předáno: %{name}',
  discarded: 'Koncept zahozen',
  savedUnparsed: 'Uloženo, jak jste napsali',
  parsedLater: 'Doplnění údajů vyžaduje připojení. Proběhne, až budete online.',
};
