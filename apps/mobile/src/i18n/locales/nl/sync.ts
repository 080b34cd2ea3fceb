import { type Catalogue } from '../../catalogue';

export const sync: Catalogue['sync'] = {
  offline: 'Offline. Wijzigingen worden op dit apparaat bewaard.',
  offlineWithUnsent: {
    one: 'Offline. %{count} wijziging nog niet verstuurd.',
    other: 'Offline. %{count} wijzigingen nog niet verstuurd.',
  },
  unsent: {
    one: '%{count} wijziging nog niet verstuurd.',
    other: '%{count} wijzigingen nog niet verstuurd.',
  },
  refused: {
    one: '%{count} wijziging is geweigerd.',
    other: '%{count} wijzigingen zijn geweigerd.',
  },
  updatedElsewhere: '“%{title}” is elders bijgewerkt. Je wijziging is daarna toegepast.',
  replacedTitle: 'Vervangen tekst',
  replacedHint:
    'Dit is elders geschreven voordat jouw wijziging het verving. Kopieer wat nog nodig is terug naar de taak.',
  review: 'Bekijken',
  title: 'Niet verstuurd',
  allSent: 'Alles is verstuurd',
  waiting: 'Wacht op de server.',
  blocked: 'Wacht op de wijziging hierboven.',
  sentAfterPurchase:
    'Blijft bewaard en wordt vanzelf verstuurd zodra het bedrijf een abonnement heeft.',
  discardTitle: 'Deze wijziging weggooien?',
  discardMessage: 'De tekst en alle wijzigingen die ervan afhangen, gaan definitief verloren.',
  newTask: 'Nieuwe taak',
  taskChange: 'Taakwijziging',
  taskDeletion: 'Taak verwijderen',
  reminder: 'Herinnering',
  question: 'Vraag',
  answer: 'Antwoord',
  comment: 'Reactie',
  timer: 'Timer',
  attachment: 'Bijlage verwijderen',
  project: 'Project',
  team: 'Teamwijziging',
  notifications: 'Gelezen meldingen',
  profile: 'Je instellingen',
  removed: 'Je bent geen lid meer van het bedrijf %{company}.',
  removedUnnamed: 'Je bent geen lid meer van een van je bedrijven.',
  leftBehind: 'Dit is niet verstuurd. Het blijft op dit apparaat tot je het weggooit.',
  copyText: 'Tekst kopiëren',
  discardTextTitle: 'Deze tekst voorgoed weggooien?',
};
