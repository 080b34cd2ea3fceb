import { type Catalogue } from '../../catalogue';

export const search: Catalogue['search'] = {
  field: 'Hľadať úlohy',
  prompt: 'Nájdite akúkoľvek úlohu',
  promptHint: 'Zadajte slová z názvu či poznámok, meno kolegu alebo projekt.',
  empty: 'Nenašli sa žiadne úlohy',
  emptyHint: 'Skúste menej slov. Úlohy uzavreté pred viac ako 30 dňami sa nemusia zobraziť.',
  clear: 'Vymazať hľadanie',
  more: 'Zobrazuje sa len prvých %{count}. Hľadanie zúžite ďalším slovom.',
};
