import { type Catalogue } from '../../catalogue';

export const capture: Catalogue['capture'] = {
  label: 'Nová úloha',
  placeholder: 'Kto má čo urobiť a dokedy?',
  dictate: 'Diktovať',
  stopDictation: 'Ukončiť diktovanie',
  listening: 'Počúvam…',
  dictationDenied: 'Povoľte v nastaveniach mikrofón alebo úlohu napíšte.',
  dictationFailed: 'Diktovanie zlyhalo. Skúste to znova alebo úlohu napíšte.',
  tooLong: 'Veta môže mať najviac %{max} znakov.',
  titleMissing: 'Zadajte názov úlohy.',
  chip: '%{field}: %{value}',
  choose: 'vybrať',
  chooseHint: 'Zodpovedá viac kolegov. Vyberte, kto to má urobiť.',
  noRepeat: 'Neopakuje sa',
  create: 'Vytvoriť',
  created: 'Úloha vytvorená',
  createdFor: 'Odovzdané: %{name}',
  discarded: 'Koncept zahodený',
  savedUnparsed: 'Uložené, ako ste napísali',
  parsedLater: 'Doplnenie údajov vyžaduje pripojenie. Prebehne, keď budete online.',
};
