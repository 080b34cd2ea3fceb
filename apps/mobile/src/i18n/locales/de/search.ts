import { type Catalogue } from '../../catalogue';

export const search: Catalogue['search'] = {
  field: 'Aufgaben suchen',
  prompt: 'Jede Aufgabe finden',
  promptHint: 'Suchen Sie nach Titel, Notizen, Person oder Projekt.',
  empty: 'Keine Aufgaben gefunden',
  emptyHint: 'Versuchen Sie weniger Wörter. Vor über 30 Tagen geschlossene Aufgaben können fehlen.',
  clear: 'Suche leeren',
  more: 'Nur die ersten %{count} werden gezeigt. Ein weiteres Wort grenzt die Suche ein.',
};
