import { type Catalogue } from '../../catalogue';

export const search: Catalogue['search'] = {
  field: 'Hledat úkoly',
  prompt: 'Najděte jakýkoli úkol',
  promptHint: 'Zadejte slova z názvu či poznámek, jméno kolegy nebo projekt.',
  empty: 'Žádné úkoly nenalezeny',
  emptyHint: 'Zkuste méně slov. Úkoly uzavřené před více než 30 dny se nemusí zobrazit.',
  clear: 'Vymazat hledání',
  more: 'Zobrazuje se jen prvních %{count}. Hledání zúžíte dalším slovem.',
};
