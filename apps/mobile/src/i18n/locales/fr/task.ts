import { type Catalogue } from '../../catalogue';

export const task: Catalogue['task'] = {
  heading: 'Tâche',
  missing: 'Cette tâche n’existe plus',
  missingHint: 'Elle a été supprimée ou appartient à une autre entreprise.',
  unavailable: 'Impossible de charger cette tâche',
  readOnly:
    'Seuls son auteur, son responsable et les administrateurs peuvent modifier cette tâche.',
  unparsed: 'Non analysée : les détails seront remplis à votre retour en ligne.',
  ambiguous: 'Plusieurs personnes correspondent au nom cité.',
  chooseAssignee: 'Choisir',
  titleRequired: 'Une tâche doit avoir un titre.',
  notSaved: 'Pas encore enregistré',
  addNotes: 'Ajouter des notes',
  created: 'Créée par %{name} le %{date}',
  delete: 'Supprimer la tâche',
  deleteTitle: 'Supprimer cette tâche ?',
  deleteMessage: '« %{title} » sera supprimée pour tous, avec ses commentaires et ses temps.',
  deleted: 'Tâche supprimée',
  input: {
    heading: 'Avis',
    asked: 'De %{from} à %{to}, %{when}',
    answer: 'Votre réponse',
    answered: '%{name} a répondu',
    sendAnswer: 'Envoyer la réponse',
    withdraw: 'Retirer',
    withdrawTitle: 'Retirer cette question ?',
    continue: 'Continuer',
  },
  comments: {
    heading: 'Commentaires',
    add: 'Ajouter un commentaire',
    send: 'Envoyer le commentaire',
    byline: '%{name} · %{when}',
    earlierUnavailable:
      'D’anciens commentaires peuvent manquer tant que le serveur est injoignable.',
  },
  timer: {
    heading: 'Temps',
    start: 'Lancer le chrono',
    stop: 'Arrêter le chrono',
    running: 'En cours',
    stopsOther: 'Cela arrête votre chrono sur « %{title} ».',
    total: 'Total',
  },
};
