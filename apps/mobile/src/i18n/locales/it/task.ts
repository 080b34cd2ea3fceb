import { type Catalogue } from '../../catalogue';

export const task: Catalogue['task'] = {
  heading: 'Attività',
  missing: 'Questa attività non esiste più',
  missingHint: 'È stata eliminata o appartiene a un’altra azienda.',
  unavailable: 'Impossibile caricare l’attività',
  readOnly:
    'Solo chi l’ha creata, chi ne è responsabile e gli amministratori possono modificare questa attività.',
  unparsed: 'Da analizzare: i dettagli saranno compilati quando torni online.',
  ambiguous: 'Più persone corrispondono al nome in questa attività.',
  chooseAssignee: 'Scegli',
  titleRequired: 'L’attività deve avere un titolo.',
  notSaved: 'Non ancora salvato',
  addNotes: 'Aggiungi note',
  created: 'Creata da %{name} in data %{date}',
  delete: 'Elimina attività',
  deleteTitle: 'Eliminare questa attività?',
  deleteMessage: '«%{title}» viene eliminata per tutti, con commenti e tempi registrati.',
  deleted: 'Attività eliminata',
  input: {
    heading: 'Pareri',
    asked: '%{from} ha chiesto a %{to}, %{when}',
    answer: 'La tua risposta',
    answered: '%{name} ha risposto',
    sendAnswer: 'Invia risposta',
    withdraw: 'Ritira',
    withdrawTitle: 'Ritirare questa domanda?',
    continue: 'Continua',
  },
  comments: {
    heading: 'Commenti',
    add: 'Aggiungi un commento',
    send: 'Invia commento',
    byline: '%{name} · %{when}',
    earlierUnavailable:
      'I commenti precedenti potrebbero mancare finché il server non è raggiungibile.',
  },
  timer: {
    heading: 'Tempo',
    start: 'Avvia timer',
    stop: 'Ferma timer',
    running: 'In corso',
    stopsOther: 'L’avvio ferma il tuo timer su «%{title}».',
    total: 'Totale',
  },
};
