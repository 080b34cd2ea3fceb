import { type Language, LANGUAGES, LIMITS, taskDraftSchema } from '@baton/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseSentence } from './parseSentence';
import { CORPUS, MOMENT, type Summary, summaryOf, WORKPLACE, WORST_TEXTS } from './testing/corpus';

// Every sentence is said on Wednesday 10 March 2027 at 9:00.

describe('whole drafts', () => {
  test.each<[Language, string, Summary]>([
    [
      'en',
      'Can Petr send the file by EOD Friday?',
      { title: 'Send the file', who: 'petr', due: '2027-03-12' },
    ],
    [
      'en',
      'Draft the ad next Friday, Marketing, 1.5 h',
      { title: 'Draft the ad', project: 'Marketing', due: '2027-03-19', minutes: 90 },
    ],
    [
      'en',
      "It's important to renew the licence by end of March",
      { title: 'Renew the licence', priority: 'high', due: '2027-03-31' },
    ],
    [
      'en',
      'important but not urgent: clean the yard',
      { title: 'Clean the yard', priority: 'high' },
    ],
    ['en', 'Send an urgent letter', { title: 'Send an urgent letter', priority: 'urgent' }],
    [
      'en',
      'Book the room for 15 April by tomorrow',
      { title: 'Book the room for 15 April', due: '2027-03-11' },
    ],
    ['en', 'Workshop tomorrow 9:00-11:30', { title: 'Workshop 9:00-11:30', due: '2027-03-11' }],
    [
      'en',
      'Pay the rent on the 1st of each month',
      { title: 'Pay the rent', due: '2027-04-01', repeats: 'monthly' },
    ],
    [
      'en',
      '@jana read https://example.com/friday/urgent',
      { title: 'Read https://example.com/friday/urgent', who: 'jana' },
    ],
    ['en', '- [ ] Petr to buy milk', { title: 'Buy milk', who: 'petr' }],
    ['en', '1. Petr to buy milk', { title: 'Buy milk', who: 'petr' }],
    [
      'sk',
      'Preveriť náklady mesačne',
      { title: 'Preveriť náklady', due: '2027-03-10', repeats: 'monthly' },
    ],
    [
      'cs',
      'Úkol pro Petru do Marketingu: připravit leták',
      { title: 'Připravit leták', who: 'petra', project: 'Marketing' },
    ],
    [
      'cs',
      'Do pátku musí Pavel odevzdat výkaz',
      { title: 'Odevzdat výkaz', who: 'pavel', due: '2027-03-12' },
    ],
    [
      'sk',
      'Nie je to súrne, ale José by mal upratať sklad',
      { title: 'Upratať sklad', who: 'jose', priority: 'low' },
    ],
    ['fr', 'Will, merci de rendre les clés', { title: 'Rendre les clés', who: 'will' }],
    ['en', 'tomorrow', { title: 'tomorrow', due: '2027-03-11' }],
    [
      'cs',
      'Řekni Honzovi, ať příští týden ve středu umyje auto',
      { title: 'Umyje auto', who: 'jan', due: '2027-03-17' },
    ],
    [
      'cs',
      'Podklady do čtvrtka, zabere to asi hodinu a půl',
      { title: 'Podklady', due: '2027-03-11', minutes: 90 },
    ],
    ['de', 'Inventur im Warehouse prüfen, Allgemein', { title: 'Inventur im Warehouse prüfen' }],
    [
      'fr',
      "Ce n'est pas urgent mais il faut ranger la réserve",
      { title: 'Ranger la réserve', priority: 'low' },
    ],
    [
      'nl',
      'Vraag Petr om de cursus morgen te regelen',
      { title: 'De cursus regelen', who: 'petr', due: '2027-03-11' },
    ],
  ])('%s: %s', (language, text, expected) => {
    expect(summaryOf(text, language)).toEqual(expected);
  });
});

describe('deadlines', () => {
  test.each<[Language, string, string]>([
    ['en', 'Call the bank by 12 Jan', '2028-01-12'],
    ['en', 'Report by Monday', '2027-03-15'],
    ['en', 'Stand-up at 9am', '2027-03-11 09:00'],
    ['en', 'Report at quarter past three', '2027-03-10 15:15'],
    ['en', 'Report by midnight Friday', '2027-03-12 23:59'],
    ['en', 'Report on March twenty first', '2027-03-21'],
    ['en', 'Report a week from tomorrow', '2027-03-18'],
    ['en', "Report in two weeks' time", '2027-03-24'],
    ['en', 'Report in 3 working days', '2027-03-15'],
    ['en', 'Report in an hour', '2027-03-10 10:00'],
    ['en', 'Report due yesterday', '2027-03-09'],
    ['en', 'Report in 2 wks', '2027-03-24'],
    ['pl', 'Inwentaryzacja za 2 tyg.', '2027-03-24'],
    ['cs', 'at 5:45 pm report', '2027-03-10 17:45'],
    ['sk', 'at 5:45 report', '2027-03-10 17:45'],
    ['pl', 'Raport 5:45 pm', '2027-03-10 17:45'],
    ['cs', 'buducu stredu inventura', '2027-03-17'],
    ['fr', 'Livraison ven. 18h', '2027-03-12 18:00'],
    ['de', 'Do um 10 Steuerberatung', '2027-03-11 10:00'],
    ['de', 'morgen om half drie overleg', '2027-03-11 14:30'],
    ['en', 'Report 12 may', '2027-05-12'],
    ['en', 'Report tonight at 8', '2027-03-10 20:00'],
    ['en', 'Report by the 25th', '2027-03-25'],
    ['cs', 'Porada v pátek ve čtvrt na tři', '2027-03-12 14:15'],
    ['cs', 'Výkaz do dvacátého pátého března', '2027-03-25'],
    ['cs', 'Výkaz do 14 hodin', '2027-03-10 14:00'],
    ['cs', 'Výkaz do 48 hodin', '2027-03-12 09:00'],
    ['sk', 'Porada o pol tretej', '2027-03-10 14:30'],
    ['sk', 'Porada o 2 hodiny', '2027-03-10 11:00'],
    ['de', 'Alarm Viertel nach 8 abends', '2027-03-10 20:15'],
    ['de', 'Notar am Mittwoch, den 17.03. um 9.30 Uhr', '2027-03-17 09:30'],
    ['de', 'Bericht bis zum einundzwanzigsten April', '2027-04-21'],
    ['fr', 'Appel à trois heures moins le quart', '2027-03-10 14:45'],
    ['fr', 'Livraison mardi 16 à 9h30', '2027-03-16 09:30'],
    ['it', "Bilancio entro l'8 aprile", '2027-04-08'],
    ['it', 'Riunione alle 10 di domani', '2027-03-11 10:00'],
    ['es', 'Informe antes del veintidós de marzo a las cinco y cuarto', '2027-03-22 17:15'],
    ['pl', 'Spotkanie jutro o wpół do trzeciej', '2027-03-11 14:30'],
    ['pt', 'Almoço amanhã ao meio-dia e meia', '2027-03-11 12:30'],
    ['nl', 'Overleg vrijdagavond om tien voor half negen', '2027-03-12 20:20'],
  ])('%s: %s', (language, text, due) => {
    const summary = summaryOf(text, language);
    expect(summary.due).toBe(due);
    expect(summary.title).toMatch(/^(Call the bank|\S+)$/);
  });
});

describe('a sentence that only seems to name something stays whole', () => {
  test.each<[Language, string]>([
    ['en', 'Fix the light on the 3rd floor'],
    ['en', 'Read the weekly report on version 3.4'],
    ['en', 'Order 3/4 inch pipes'],
    ['en', 'Raise the price by 10'],
    ['en', 'Meet at 10 Downing Street'],
    ['en', 'Pay by 31 February at 10'],
    ['en', 'Move the stand-up from Tuesday to Thursday'],
    ['en', 'Every other Friday water the plants at 9'],
    ['en', 'Send invoices two days before Friday'],
    ['en', 'Open the vault in 999 years'],
    ['en', 'Update the “Friday deals” banner'],
    ['en', 'Archive the important documents in the basement'],
    ['en', 'Table 12 may need two high chairs'],
    ['en', 'Fix the bug reported yesterday'],
    ['en', 'The van broke down yesterday, call the garage'],
    ['en', 'File the minutes from yesterday'],
    ['en', 'Chase the invoice that was due yesterday'],
    ['en', 'Find out why the alarm rang yesterday at 11pm'],
    ['cs', 'Zjistit, kdo volal včera v 15:30'],
    ['nl', 'Uren invullen voor gisteren'],
    ['de', '2. Lieferung prüfen'],
    ['sk', 'Preveriť mesačné náklady'],
    ['sk', 'Skontrolovať denné tržby'],
    ['de', 'Hier aufräumen'],
    ['de', 'Paket hier abgeben'],
    ['de', '3. Stock putzen'],
    ['nl', 'Pakket hier afgeven'],
    ['en', 'Clean where we sat at 3 desks'],
    ['en', 'Mark the boxes for Petr'],
    ['en', 'Mark Thompson is coming'],
    ['en', 'Ask Petr about the invoice'],
    ['en', "Petr can't make it, reschedule the review"],
    ['de', 'Petr kann nicht, Termin verschieben'],
    ['es', 'Jana no puede venir, cambiar la reunión'],
    ['cs', 'Petra se zeptat na fakturu'],
    ['pl', 'Czy Petr dostał fakturę?'],
    ['en', 'Invite Petr, Jana and Pavel'],
    ['cs', 'Odnést krabice do 3. patra'],
    ['cs', 'Poslat report za měsíc březen'],
    ['cs', 'Pozvat Petra na oběd'],
    ['sk', 'Pripraviť piatkovú poradu'],
    ['de', 'Rechnung 12.3. prüfen'],
    ['de', 'Freitagsmeeting vorbereiten'],
    ['de', 'Petr anrufen'],
    ['fr', 'Préparer la réunion de demain'],
    ['fr', "Vérifier la sortie d'urgence au 3e étage"],
    ['it', 'Portare i pacchi al terzo piano'],
    ['es', 'Subir las cajas a la 3ª planta'],
    ['pl', 'Zawieźć paczki na ulicę 3 Maja'],
    ['pt', 'Pedir a segunda via'],
    ['nl', 'De 20 stoelen tellen'],
  ])('%s: %s', (language, text) => {
    expect(summaryOf(text, language)).toEqual({ title: text });
  });
});

describe('assignees', () => {
  test.each<[Language, string, string | undefined]>([
    ['en', 'Jan may need to call the bank', 'jan'],
    ['en', 'Eva K. to sign the lease', 'eva_k'],
    ['en', 'Petr and Jana to count the pallets', 'jana|petr'],
    ['en', 'Petr is off sick, Pavel to cover', 'pavel'],
    ['en', 'Jana should ask Petr to call', 'jana'],
    ['en', 'Remind me to ask Petr to call', undefined],
    ['cs', 'Petře, pošli smlouvu', 'petr'],
    ['cs', 'zadej Petře objednat toner', 'petra'],
    ['cs', 'Janě: zaplatit nájem', 'jana'],
    ['cs', 'Zavolat zítra Petrovi kvůli faktuře', undefined],
    ['de', 'Das Angebot soll Juergen schicken', 'jurgen'],
  ])('%s: %s', (language, text, who) => {
    expect(summaryOf(text, language).who).toBe(who);
  });
});

test.each<[Language, string, string]>([
  ['en', 'Do you think Jürgen could sign the lease?', 'Sign the lease'],
  ['de', 'Meinst du, Jürgen kann den Vertrag prüfen?', 'Den Vertrag prüfen'],
  ['fr', 'Jürgen peut-il signer le contrat ?', 'Signer le contrat'],
  ['it', 'Pensi che Jürgen possa firmare il contratto?', 'Firmare il contratto'],
  ['it', 'Jürgen, riesci a firmare il contratto?', 'Firmare il contratto'],
  ['sk', 'Jürgen, vedel by si podpísať zmluvu?', 'Podpísať zmluvu'],
  ['pl', 'Jürgen, dasz radę podpisać umowę?', 'Podpisać umowę'],
  ['es', '¿Crees que Jürgen puede firmar el contrato?', 'Firmar el contrato'],
  ['pl', 'Czy Jürgen może podpisać umowę?', 'Podpisać umowę'],
  ['pt', 'Será que o Jürgen pode assinar o contrato?', 'Assinar o contrato'],
])('a polite question hands the task over in %s: %s', (language, text, title) => {
  expect(summaryOf(text, language)).toEqual({ title, who: 'jurgen' });
});

test("the words of a project's name mean nothing else", () => {
  const projects = [{ id: 'sale', name: 'Friday Sale', isGeneral: false }];
  const text = 'Print the flyers that Friday Sale needs';
  expect(summaryOf(text, 'en', { ...WORKPLACE, projects })).toEqual({
    title: text,
    project: 'sale',
  });
});

test('a long title is cut, and the notes keep the sentence', () => {
  const text = 'Count pallets '.repeat(30).trim();
  const { title, notes } = parseSentence({ text, language: 'en', ...MOMENT }, WORKPLACE);
  expect(title.length).toBeLessThanOrEqual(LIMITS.title);
  expect(notes).toBe(text);
});

test.each([
  'Lorem ipsum dolor sit amet, consectetur adipiscing elit, sed do eiusmod tempor ut labore et dolore. ',
  'Le fournisseur nous écrit que la livraison de la commande est en retard et que le prix a changé. ',
])('text pasted after the request does not change its language: %s', (pasted) => {
  const { title, who } = summaryOf(`Petr to read this. ${pasted.repeat(4).trim()}`, 'en');
  expect(who).toBe('petr');
  expect(title).toMatch(/^Read this\. L/);
});

test('any text gives a draft that a task can hold', () => {
  const word = fc.constantFrom(...CORPUS.flatMap(({ text }) => text.split(' ')));
  const digits = fc.stringMatching(/^\d{1,4}([./:h-]\d{1,4}){0,2}\.?$/);
  const texts = fc
    .array(fc.oneof({ arbitrary: word, weight: 4 }, digits, fc.string({ unit: 'grapheme' })))
    .map((pieces) => pieces.join(' ').slice(0, LIMITS.sentence).trim())
    .filter(Boolean);
  const storable = taskDraftSchema.pick({
    title: true,
    notes: true,
    due: true,
    estimateMinutes: true,
  });
  fc.assert(
    fc.property(texts, fc.constantFrom(...LANGUAGES), (text, language) => {
      storable.parse(parseSentence({ text, language, ...MOMENT }, WORKPLACE));
    }),
    { seed: 7, numRuns: 600, examples: WORST_TEXTS.map((text) => [text, 'en']) },
  );
});
