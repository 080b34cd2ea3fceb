import { type Catalogue } from '../../catalogue';

export const settings: Catalogue['settings'] = {
  title: 'Einstellungen',
  profile: 'Profil',
  changeName: 'Namen ändern',
  preferences: 'Allgemein',
  language: 'Sprache',
  appearance: 'Darstellung',
  appearances: { system: 'System', light: 'Hell', dark: 'Dunkel' },
  switchCompany: 'Firma wechseln',
  subscription: 'Abo',
  addCompany: 'Firma beitreten oder anlegen',
  leaveCompany: 'Firma verlassen',
  leaveQuestion: '%{company} verlassen?',
  leaveText:
    'Ihr Zugang endet, Ihre offenen Aufgaben gehen an den Admin. Für eine Rückkehr brauchen Sie eine neue Einladung.',
  leave: 'Verlassen',
  notifications: 'Mitteilungen',
  notificationTypes: {
    assigned: 'Mir zugewiesene Aufgaben',
    changed: 'Änderungen an meinen Aufgaben',
    due_soon: 'Anstehende Fristen',
    overdue: 'Überfällige Aufgaben',
    input_requested: 'Fragen an mich',
    input_answered: 'Antworten auf meine Fragen',
    plan_reminder: 'Erinnerung an den Tagesplan',
    reminder: 'Erinnerungen aus dem Team',
    subscription: 'Hinweise zum Abo',
  },
  devices: 'Geräte',
  thisDevice: 'Dieses Gerät',
  unnamedDevice: 'Unbenanntes Gerät',
  lastSeen: 'Zuletzt genutzt: %{date}',
  devicesUnavailable: 'Ihre Geräte ließen sich nicht laden.',
  removeDeviceQuestion: '%{name} entfernen?',
  removeDeviceText: 'Es wird sofort abgemeldet und braucht zur Anmeldung einen neuen Code.',
  removeDevice: '%{name} entfernen',
  addDevice: 'Gerät hinzufügen',
  addDeviceText:
    'Öffnen Sie den Link auf Ihrem anderen Gerät oder geben Sie dort den Code unter „Ich habe einen Code“ ein. Er gilt einmal, zehn Minuten lang. Wer ihn hat, kann sich in Ihrem Namen anmelden.',
  shareLink: 'Link teilen',
  recoveryCode: 'Wiederherstellungscode',
  recoveryMissing:
    'Noch nicht erstellt. Er sichert Ihren Zugang, falls Sie dieses Gerät verlieren.',
  recoveryMade: 'Vorhanden. Zum Ersetzen tippen.',
  recoveryText:
    'Bewahren Sie ihn sicher auf, etwa im Passwortmanager. Er wird nur jetzt angezeigt. Melden Sie sich auf einem neuen Gerät an und geben Sie ihn unter „Ich habe einen Code“ ein.',
  replaceRecoveryQuestion: 'Wiederherstellungscode ersetzen?',
  replaceRecoveryText: 'Der bisherige Code wird ungültig.',
  replaceRecovery: 'Ersetzen',
  copyCode: 'Code kopieren',
  copied: 'Kopiert',
  copyFailed: 'Das hat nicht geklappt. Markieren und kopieren Sie den Text selbst.',
  account: 'Konto',
  signOut: 'Abmelden',
  unsent: {
    one: '%{count} Änderung wurde nicht gesendet. Sie wartet, bis Sie auf diesem Gerät zu diesem Konto zurückkehren.',
    other:
      '%{count} Änderungen wurden nicht gesendet. Sie warten, bis Sie auf diesem Gerät zu diesem Konto zurückkehren.',
  },
  keepAccount: 'Konto behalten',
  forgetAccount: 'Konto vergessen',
  keepText: '„Anmelden“ bringt Sie auf diesem Gerät zu diesem Konto zurück.',
  forgetText:
    'Zur Rückkehr auf diesem Gerät brauchen Sie Ihren Wiederherstellungscode oder einen Gerätelink.',
  getRecoveryCode: 'Erst Wiederherstellungscode holen',
  savedSignOut: 'Gespeichert, abmelden',
  deleteAccount: 'Konto löschen',
  deleteQuestion: 'Ihr Konto löschen?',
  deleteText:
    'Ihre persönlichen Daten und Mitgliedschaften werden endgültig entfernt. Von Ihnen erstellte Aufgaben bleiben unter „Ehemaliges Mitglied“ erhalten. Eine Firma ohne weitere Mitglieder wird ebenfalls gelöscht.',
  lastAdmin:
    'Sie sind der einzige Admin einer Firma. Ernennen Sie zuerst unter „Team“ eine weitere Person.',
  recoveryPrompt:
    'Baton hat kein Passwort. Geht dieses Gerät verloren, führt ein Wiederherstellungscode zurück ins Konto.',
  makeRecoveryCode: 'Code holen',
  declineRecovery: 'Nein, danke',
};
