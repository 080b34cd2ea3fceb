import { type Catalogue } from '../../catalogue';

export const subscription: Catalogue['subscription'] = {
  title: 'Abonnement',
  restore: 'Restaurer',
  notifyAdmins: 'Prévenir les administrateurs',
  adminsNotified: 'Vos administrateurs ont été prévenus aujourd’hui.',
  managed: 'Géré par votre administrateur',
  administrators: 'Administrateurs',
  localStore: 'Facturation locale : aucun paiement n’est prélevé.',
  needsConnection: 'L’achat et le changement d’offre nécessitent une connexion.',
  loadFailed: 'Impossible de charger les offres.',
  periodUsed: 'Part de la période écoulée',
  terms: 'Conditions',
  privacy: 'Confidentialité',
  seats: { one: '%{count} place', many: '%{count} places', other: '%{count} places' },
  plan: { monthly: '%{seats}, mensuel', yearly: '%{seats}, annuel' },
  price: { monthly: '%{price} / mois', yearly: '%{price} / an' },
  notice: {
    ending: {
      one: 'Nouvelles tâches et invitations suspendues dans %{count} jour.',
      many: 'Nouvelles tâches et invitations suspendues dans %{count} jours.',
      other: 'Nouvelles tâches et invitations suspendues dans %{count} jours.',
    },
    expired: 'L’abonnement a pris fin. Les nouvelles tâches et invitations sont suspendues.',
    open: 'Voir les offres',
    renewalFailed: 'Le renouvellement a échoué.',
    review: 'Vérifier',
  },
  state: {
    trial: {
      one: 'Essai · encore %{count} jour',
      many: 'Essai · encore %{count} jours',
      other: 'Essai · encore %{count} jours',
    },
    ending: {
      one: 'Actif · encore %{count} jour',
      many: 'Actif · encore %{count} jours',
      other: 'Actif · encore %{count} jours',
    },
    active: 'Actif',
    change_booked: 'Changement prévu',
    pending: 'Achat en attente',
    payment_problem: 'Problème de paiement',
    expired: 'Expiré',
  },
  badge: { ends: 'Fin le %{date}', renews: 'Échéance le %{date}', ended: 'Terminé le %{date}' },
  explain: {
    trial: 'Ensuite, tout reste lisible. Les nouvelles tâches et invitations sont suspendues.',
    ending:
      'Il ne sera pas renouvelé. Ensuite, tout reste lisible, mais les nouvelles tâches et invitations sont suspendues.',
    active: 'Toute l’entreprise est couverte.',
    change_booked: 'Le %{date}, l’offre passe à %{plan}. Personne n’est retiré.',
    pending: 'La boutique attend l’approbation de %{plan}. Rien ne change d’ici là.',
    payment_problem:
      'La boutique n’a pas pu prélever le renouvellement. Tout fonctionne jusqu’au %{date} ; ensuite, les nouvelles tâches et invitations sont suspendues.',
    expired:
      'Tout reste lisible et modifiable. Les nouvelles tâches et invitations sont suspendues.',
  },
  packs: {
    caption: {
      one: 'Une offre pour toute l’entreprise',
      many: 'Une offre pour les %{count} personnes',
      other: 'Une offre pour les %{count} personnes',
    },
    changeCaption: 'Changer d’offre',
    period: 'Période de facturation',
    monthly: 'Mensuel',
    yearly: 'Annuel',
    yearlySaving: {
      one: 'Annuel · %{count} mois offert',
      many: 'Annuel · %{count} mois offerts',
      other: 'Annuel · %{count} mois offerts',
    },
    tooFew: 'Trop peu pour %{count}',
    current: 'Actuelle',
    booked: 'Programmée',
    more: 'Plus de places',
  },
  summary: {
    caption: 'Résumé',
    seatsInUse: 'Places occupées',
    usedOf: '%{used} sur %{limit}',
    invited: 'Invitations : %{count}',
    starts: 'Début',
    renews: 'Renouvellement',
    dueToday: 'À payer aujourd’hui',
    prorated: 'Aujourd’hui, vous ne payez que la différence pour le reste de la période.',
    fromToday: 'Dès aujourd’hui',
    fromDate: 'À partir du %{date}',
    endsTrial:
      'L’offre commence aujourd’hui et met fin à l’essai. Les jours d’essai restants ne sont pas ajoutés.',
    terms:
      'Prochain paiement le %{date} : %{price}. L’offre se renouvelle jusqu’à résiliation, puis reste active jusqu’à la fin de la période payée.',
  },
  current: {
    caption: 'Votre offre',
    buyer: 'Achetée par',
    seatsFull: 'Toutes les places sont prises. Ajoutez-en pour accueillir vos invités.',
    buyerOnly:
      'L’offre dépend du compte boutique « %{name} », seul à pouvoir la modifier ou la résilier.',
    buyerGone:
      'La personne qui a acheté l’offre n’administre plus l’entreprise, mais l’offre se renouvelle toujours sur son compte boutique.',
    bookedTooSmall:
      'L’offre programmée compte moins de places que de membres. Personne n’est retiré, mais personne ne pourra plus vous rejoindre.',
  },
  actions: {
    subscribe: 'S’abonner',
    upgrade: 'Ajouter des places',
    book: 'Changer au renouvellement',
    keep: 'Garder cette offre',
    retryPayment: 'Réessayer le paiement',
    cancel: 'Résilier l’abonnement',
    resume: 'Reprendre l’abonnement',
    takeOver: 'Prendre l’offre en charge',
  },
  cancelSheet: {
    title: 'Résilier l’abonnement ?',
    body: 'Tout fonctionne jusqu’au %{date} ; ensuite, les nouvelles tâches et invitations sont suspendues, et rien n’est supprimé.',
    confirm: 'Désactiver le renouvellement',
  },
  resumeSheet: {
    title: 'Reprendre l’abonnement ?',
    confirm: 'Activer le renouvellement',
  },
  storeSheet: { title: 'Boutique locale', confirm: 'Confirmer' },
  outcome: {
    purchased: 'L’offre est active pour toute l’entreprise.',
    scheduled: 'Le changement est prévu au prochain renouvellement.',
    pending: 'L’achat attend une approbation. Rien n’a encore changé.',
    declined: 'La boutique a refusé le paiement. Rien n’a changé.',
    cancelled: 'Achat annulé. Rien n’a changé.',
    already_owned: 'L’entreprise a déjà cette offre ou un achat en cours. Rien n’a été acheté.',
    restored: 'Votre achat est restauré.',
    nothing_found: 'Aucun achat à restaurer.',
    other_company: 'Votre achat appartient à une autre entreprise, et il y reste.',
    renewal_off:
      'Le renouvellement est désactivé. L’offre reste active jusqu’à la fin de la période payée.',
    renewal_on: 'Le renouvellement est réactivé.',
    no_answer:
      'La boutique n’a pas répondu. Si l’opération a abouti, elle apparaîtra ici et vous ne paierez pas deux fois.',
  },
  history: {
    caption: 'Historique',
    purchase_pending: 'Achat en attente',
    purchased: 'Acheté',
    renewed: 'Renouvelé',
    changed: 'Places ajoutées',
    change_booked: 'Changement prévu',
    renewal_failed: 'Échec du renouvellement',
    recovered: 'Paiement régularisé',
    cancelled: 'Renouvellement désactivé',
    resumed: 'Renouvellement activé',
    refunded: 'Remboursé',
    declined: 'Achat refusé',
    overridden: 'Défini par l’exploitant',
    approved: 'Achat approuvé',
  },
  renewalWarning: {
    own: 'L’abonnement que vous avez acheté pour %{company} continue de se renouveler sur votre compte boutique. Pour ne plus payer, faites-le d’abord résilier. La période payée reste acquise à l’entreprise.',
    other:
      '%{name} paie l’abonnement. Il se renouvelle sur son compte boutique jusqu’à ce qu’un administrateur le résilie ou le prenne en charge. La période payée reste acquise à l’entreprise.',
  },
  export: {
    caption: 'Vos données',
    tasks: 'Exporter les tâches en CSV',
    'time-entries': 'Exporter les temps en CSV',
  },
};
