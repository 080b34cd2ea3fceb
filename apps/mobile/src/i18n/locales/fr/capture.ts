import { type Catalogue } from '../../catalogue';

export const capture: Catalogue['capture'] = {
  label: 'Nouvelle tâche',
  placeholder: 'Qui fait quoi, pour quand ?',
  dictate: 'Dicter',
  stopDictation: 'Arrêter la dictée',
  listening: 'Écoute en cours…',
  dictationDenied: 'Autorisez le micro dans les réglages pour dicter, ou saisissez la tâche.',
  dictationFailed: 'La dictée a échoué. Réessayez, ou saisissez la tâche.',
  tooLong: 'Une phrase peut compter jusqu’à %{max} caractères.',
  titleMissing: 'Donnez un titre à la tâche.',
  chip: '%{field} : %{value}',
  choose: 'choisir',
  chooseHint: 'Plusieurs collègues correspondent. Choisissez qui s’en charge.',
  noRepeat: 'Ne se répète pas',
  create: 'Créer',
  created: 'Tâche créée',
  createdFor: 'Confiée à %{name}',
  discarded: 'Brouillon abandonné',
  savedUnparsed: 'Enregistrée telle quelle',
  parsedLater: 'Les détails nécessitent une connexion. Ils suivront à votre retour en ligne.',
};
