import { type Catalogue } from '../../catalogue';

export const sync: Catalogue['sync'] = {
  offline: 'Hors ligne. Les modifications sont enregistrées sur cet appareil.',
  offlineWithUnsent: {
    one: 'Hors ligne. %{count} modification non envoyée.',
    many: 'Hors ligne. %{count} modifications non envoyées.',
    other: 'Hors ligne. %{count} modifications non envoyées.',
  },
  unsent: {
    one: '%{count} modification non envoyée.',
    many: '%{count} modifications non envoyées.',
    other: '%{count} modifications non envoyées.',
  },
  refused: {
    one: '%{count} modification a été refusée.',
    many: '%{count} modifications ont été refusées.',
    other: '%{count} modifications ont été refusées.',
  },
  updatedElsewhere:
    '« %{title} » a été modifiée ailleurs. Votre modification a été enregistrée par-dessus.',
  replacedTitle: 'Texte remplacé',
  replacedHint:
    'Ce texte a été écrit ailleurs avant que votre modification ne le remplace. Recopiez dans la tâche ce qui reste utile.',
  review: 'Voir',
  title: 'Non envoyé',
  allSent: 'Tout est envoyé',
  waiting: 'En attente du serveur.',
  blocked: 'En attente de la modification ci-dessus.',
  sentAfterPurchase:
    'L’envoi se fera tout seul dès que l’entreprise sera abonnée. Rien n’est perdu.',
  discardTitle: 'Abandonner cette modification ?',
  discardMessage: 'Son texte et les modifications qui en dépendent seront perdus définitivement.',
  newTask: 'Nouvelle tâche',
  taskChange: 'Modification de tâche',
  taskDeletion: 'Suppression de tâche',
  reminder: 'Relance',
  question: 'Question',
  answer: 'Réponse',
  comment: 'Commentaire',
  timer: 'Chrono',
  attachment: 'Retrait de pièce jointe',
  project: 'Projet',
  team: 'Modification de l’équipe',
  notifications: 'Notifications lues',
  profile: 'Vos réglages',
  removed: 'Vous n’êtes plus membre de l’entreprise %{company}.',
  removedUnnamed: 'Vous n’êtes plus membre de l’une de vos entreprises.',
  leftBehind:
    'Ceci n’a pas été envoyé et reste sur cet appareil jusqu’à ce que vous l’abandonniez.',
  copyText: 'Copier le texte',
  discardTextTitle: 'Abandonner ce texte définitivement ?',
};
