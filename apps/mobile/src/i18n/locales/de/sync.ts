import { type Catalogue } from '../../catalogue';

export const sync: Catalogue['sync'] = {
  offline: 'Offline. Änderungen werden auf dem Gerät gespeichert.',
  offlineWithUnsent: {
    one: 'Offline. %{count} Änderung noch nicht gesendet.',
    other: 'Offline. %{count} Änderungen noch nicht gesendet.',
  },
  unsent: {
    one: '%{count} Änderung noch nicht gesendet.',
    other: '%{count} Änderungen noch nicht gesendet.',
  },
  refused: {
    one: '%{count} Änderung wurde abgelehnt.',
    other: '%{count} Änderungen wurden abgelehnt.',
  },
  updatedElsewhere: '„%{title}“ wurde anderswo geändert. Ihre Änderung wurde darüber gespeichert.',
  replacedTitle: 'Ersetzter Text',
  replacedHint:
    'Das wurde anderswo geschrieben, bevor Ihre Änderung es ersetzt hat. Kopieren Sie, was noch gebraucht wird, zurück in die Aufgabe.',
  review: 'Prüfen',
  title: 'Ungesendete Änderungen',
  allSent: 'Alles gesendet',
  waiting: 'Wartet auf den Server.',
  blocked: 'Wartet auf die Änderung darüber.',
  sentAfterPurchase:
    'Bleibt gespeichert und wird von selbst gesendet, sobald die Firma ein Abo hat.',
  discardTitle: 'Diese Änderung verwerfen?',
  discardMessage: 'Ihr Text und alle davon abhängigen Änderungen gehen endgültig verloren.',
  newTask: 'Neue Aufgabe',
  taskChange: 'Aufgabenänderung',
  taskDeletion: 'Aufgabenlöschung',
  reminder: 'Erinnerung',
  question: 'Frage',
  answer: 'Antwort',
  comment: 'Kommentar',
  timer: 'Timer',
  attachment: 'Anhang entfernen',
  project: 'Projekt',
  team: 'Teamänderung',
  notifications: 'Gelesene Mitteilungen',
  profile: 'Ihre Einstellungen',
  removed: 'Sie sind kein Mitglied der Firma %{company} mehr.',
  removedUnnamed: 'Sie sind in einer Ihrer Firmen kein Mitglied mehr.',
  leftBehind: 'Das wurde nicht gesendet. Es bleibt auf diesem Gerät, bis Sie es verwerfen.',
  copyText: 'Text kopieren',
  discardTextTitle: 'Diesen Text endgültig verwerfen?',
};
