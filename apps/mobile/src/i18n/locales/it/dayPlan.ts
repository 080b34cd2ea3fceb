import { type Catalogue } from '../../catalogue';

export const dayPlan: Catalogue['dayPlan'] = {
  title: 'Piano del giorno',
  drafting: 'Riordino del lavoro',
  needsConnection: 'Per pianificare serve una connessione',
  failed: 'Impossibile creare il piano',
  empty: 'Niente da pianificare',
  emptyHint: 'Non hai attività aperte.',
  confirm: 'Conferma',
  regenerate: 'Rigenera',
  planAgain: 'Ripianifica',
  confirmed:
    'Piano confermato. Le attività restano nel loro gruppo e quelle in «Inizia ora» seguono questo ordine.',
  summary: '%{date} · %{duration} in totale',
  progress: 'Completate: %{done} su %{total}',
  moveUp: 'Sposta su «%{title}»',
  moveDown: 'Sposta giù «%{title}»',
  dayIsFull: 'Qui la giornata è piena',
  guessed: 'circa %{duration}',
  reasons: {
    overdue: 'Scaduta',
    due_today: 'Scade oggi',
    deadline_needs_today: 'Da iniziare oggi per rispettare la scadenza',
    urgent: 'Urgente',
    in_progress: 'Già iniziata',
    high_priority: 'Priorità alta',
    due_later: 'Scade più avanti',
    no_deadline: 'Senza scadenza',
  },
  sameOrder: 'Scadenze e priorità non consentono un altro ordine.',
};
