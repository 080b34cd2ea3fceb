import { type Catalogue } from '../../catalogue';

export const sync: Catalogue['sync'] = {
  offline: 'Offline. Le modifiche sono salvate sul dispositivo.',
  offlineWithUnsent: {
    one: 'Offline. %{count} modifica da inviare.',
    many: 'Offline. %{count} modifiche da inviare.',
    other: 'Offline. %{count} modifiche da inviare.',
  },
  unsent: {
    one: '%{count} modifica da inviare.',
    many: '%{count} modifiche da inviare.',
    other: '%{count} modifiche da inviare.',
  },
  refused: {
    one: '%{count} modifica non accettata.',
    many: '%{count} modifiche non accettate.',
    other: '%{count} modifiche non accettate.',
  },
  updatedElsewhere:
    '«%{title}» è stata aggiornata altrove. La tua modifica è stata applicata sopra.',
  review: 'Controlla',
  title: 'Modifiche non inviate',
  allSent: 'Tutto inviato',
  waiting: 'In attesa del server.',
  blocked: 'In attesa della modifica precedente.',
  discardTitle: 'Scartare questa modifica?',
  discardMessage: 'Il testo e le modifiche che ne dipendono andranno persi per sempre.',
  newTask: 'Nuova attività',
  taskChange: 'Modifica attività',
  taskDeletion: 'Eliminazione attività',
  reminder: 'Promemoria',
  question: 'Domanda',
  answer: 'Risposta',
  comment: 'Commento',
  timer: 'Timer',
  attachment: 'Rimozione allegato',
  project: 'Progetto',
  team: 'Modifica al team',
  notifications: 'Notifiche lette',
  profile: 'Le tue impostazioni',
};
