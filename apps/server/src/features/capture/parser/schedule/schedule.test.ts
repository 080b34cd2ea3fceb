import { type Language } from '@baton/domain';
import { describe, expect, test } from 'vitest';

import { summaryOf } from '../testing/corpus';

// Every sentence is said on Wednesday 10 March 2027 at 9:00.
const TODAY = '2027-03-10';
const TOMORROW = '2027-03-11';
const FRIDAY = '2027-03-12';
const MONDAY = '2027-03-15';

describe('a day that tells the past stays in the title', () => {
  test.each<[Language, string, string, string | undefined]>([
    ['en', 'The parcel that came in on Monday, unpack it on Friday', 'Monday', FRIDAY],
    ['en', 'The client called today, send the quote on Friday', 'today', FRIDAY],
    ['en', 'Jana lost the key on Monday, order another', 'Monday', undefined],
    ['en', 'Unpack the goods that arrived on Tuesday', 'Tuesday', undefined],
    ['de', 'Die Ware, die am Montag kam, am Freitag einräumen', 'Montag', FRIDAY],
    ['nl', 'De post die maandag binnenkwam vandaag sorteren', 'maandag', TODAY],
    ['cs', 'Balík přišel v pondělí, rozbalit v pátek', 'pondělí', FRIDAY],
    ['sk', 'Klient volal v utorok, ozvať sa mu v piatok', 'utorok', FRIDAY],
    ['pl', 'Klient dzwonił we wtorek, oddzwonić w piątek', 'wtorek', FRIDAY],
    ['fr', 'Le colis est arrivé lundi, le déballer vendredi', 'lundi', FRIDAY],
    ['it', 'Il pacco è arrivato lunedì, aprirlo venerdì', 'lunedì', FRIDAY],
    ['es', 'El paquete llegó el lunes, abrirlo el viernes', 'lunes', FRIDAY],
    ['pt', 'A encomenda chegou na terça, conferir na sexta', 'terça', FRIDAY],
  ])('%s: %s', (language, text, kept, due) => {
    const summary = summaryOf(text, language);
    expect(summary.due).toBe(due);
    expect(summary.title).toContain(kept);
  });
});

describe('a negated day loses', () => {
  test.each<[Language, string]>([
    ['en', "Don't ship it today, ship it on Monday"],
    ['en', 'dont ship it today ship it on monday'],
    ['en', 'Pavel is off today, hold the review on Monday'],
    ['de', 'Heute nicht liefern, erst am Montag'],
    ['nl', 'Vandaag niet versturen, doe het maandag'],
    ['cs', 'Dnes to neposílej, pošli to v pondělí'],
    ['sk', 'Neposielaj to dnes, pošli to v pondelok'],
    ['pl', 'Nie wysyłaj tego dzisiaj, wyślij w poniedziałek'],
    ['fr', "Ne l'envoie pas au client aujourd'hui, envoie-le lundi"],
    ['it', 'Non spedirlo oggi, spediscilo lunedì'],
    ['es', 'No lo envíes hoy, envíalo el lunes'],
    ['pt', 'Não envies hoje, envia na segunda-feira'],
  ])('%s: %s', (language, text) => {
    expect(summaryOf(text, language).due).toBe(MONDAY);
  });
});

describe('of two days', () => {
  test.each<[Language, string, string | undefined]>([
    ['en', 'The auditor comes on Monday, tidy the archive tomorrow', TOMORROW],
    ['en', 'The fair opens tomorrow, send the report by Friday', FRIDAY],
    ['en', "Don't wait until Friday, pay it today", TODAY],
    ['en', "Don't forget to call today, he leaves on Friday", TODAY],
    ['en', 'Pay it no later than Friday, the office moves on Monday', FRIDAY],
    ['de', 'Der Prüfer kommt am Montag, morgen das Archiv aufräumen', TOMORROW],
    ['en', 'The auditor comes on Monday, tidy the archive on Friday', undefined],
    ['en', 'The auditor comes on Monday, on Friday tidy the archive at 3pm', undefined],
  ])('%s: %s', (language, text, due) => {
    expect(summaryOf(text, language).due).toBe(due);
  });
});

describe('a lone deadline survives a negation or a participle', () => {
  test.each<[Language, string, string]>([
    ['en', "Chase the clients who didn't pay on Friday", FRIDAY],
    ['en', 'Unpack the goods that arrived tomorrow', TOMORROW],
    ['en', 'The supplier must be called on Friday', FRIDAY],
    ['en', 'The van broke down, call the garage on Friday', FRIDAY],
    ['en', 'the van broke down call the garage today', TODAY],
    ['en', 'Find the lost parcel on Friday, then tell the client', FRIDAY],
    ['cs', 'V pátek došlé faktury zaúčtovat', FRIDAY],
    ['fr', 'Classer les reçus vendredi', FRIDAY],
    ['it', 'Archiviare le ricevute venerdì', FRIDAY],
    ['cs', 'Zařídit, aby balík dorazil v pátek', FRIDAY],
    ['fr', 'Le traiteur arrive vendredi, libérer la salle', FRIDAY],
  ])('%s: %s', (language, text, due) => {
    expect(summaryOf(text, language).due).toBe(due);
  });
});

describe('spoken clocks', () => {
  test.each<[Language, string, string]>([
    ['nl', 'Om tien voor elf de post wegbrengen', `${TODAY} 10:50`],
    ['nl', 'Bellen om vijf voor drie', `${TODAY} 14:55`],
    ['nl', 'Morgen tien over twee bellen', `${TOMORROW} 14:10`],
    ['nl', 'Huur betalen voor de twaalfde', FRIDAY],
    ['de', 'Morgen zwanzig vor vier anrufen', `${TOMORROW} 15:40`],
    ['de', 'Anrufen morgen Mittag 12 Uhr', `${TOMORROW} 12:00`],
    ['es', 'Llamar a las diez para las tres', `${TODAY} 14:50`],
    ['es', 'Llamar mañana a un cuarto para las tres', `${TOMORROW} 14:45`],
    ['es', 'Reservar sala a las diez para las tres candidatas', `${TODAY} 10:00`],
    ['it', 'Chiamare domani a un quarto alle tre', `${TOMORROW} 14:45`],
    ['pt', 'Ligar às dez para o meio-dia', `${TODAY} 11:50`],
    ['pt', 'Ligar às 10 para as 3', `${TODAY} 14:50`],
    ['pl', 'Zadzwonić za dwadzieścia trzecia', `${TODAY} 14:40`],
    ['pl', 'Zadzwonić jutro o 14-tej', `${TOMORROW} 14:00`],
    ['cs', 'Zavolat za deset minut dvanáct', `${TODAY} 11:50`],
    ['cs', 'Uvařit za deset minut dvě kávy', `${TODAY} 09:10`],
    ['sk', 'Zavolať o päť minút dvanásť', `${TODAY} 11:55`],
    ['de', 'Heizung in 3.12 morgen entlüften', TOMORROW],
    ['cs', 'Vymalovat v bytě 2.10 zítra', TOMORROW],
  ])('%s: %s', (language, text, due) => {
    expect(summaryOf(text, language).due).toBe(due);
  });
});

test.each<[Language, string, string]>([
  ['it', 'Backup con cadenza settimanale', 'weekly'],
  ['es', 'Backup con periodicidad mensual', 'monthly'],
  ['pt', 'Backup com frequência diária', 'daily'],
])('a stated frequency repeats the task in %s: %s', (language, text, repeats) => {
  expect(summaryOf(text, language)).toEqual({ title: 'Backup', due: TODAY, repeats });
});

test.each<[Language, string, string]>([
  ['it', 'Rinnovo polizza entro ven. 9 aprile', 'Rinnovo polizza'],
  ['es', 'Renovar la póliza vie. 9 abr.', 'Renovar la póliza'],
  ['pt', 'Renovar a apólice sex. 09/04', 'Renovar a apólice'],
  ['en', 'Renew the policy by Fri., 9 April', 'Renew the policy'],
])(
  'a weekday shortened with a dot belongs to the date after it, in %s',
  (language, text, title) => {
    expect(summaryOf(text, language)).toMatchObject({ due: '2027-04-09', title });
  },
);

test.each<[Language, string, string, number | undefined]>([
  ['en', 'Petr fix the card reader tomorrow, 7h', TOMORROW, 420],
  ['en', 'Count the stock by Friday, 8h', FRIDAY, 480],
  ['en', 'Count the stock Friday 12 hrs', FRIDAY, 720],
  ['en', 'Count the stock tomorrow, 7h30', TOMORROW, 450],
  ['en', 'Count the stock tomorrow for 8h', TOMORROW, 480],
  ['pl', 'Policzyć towar jutro, 8h', TOMORROW, 480],
  ['it', 'Contare la merce domani, 7h30', TOMORROW, 450],
  ['nl', 'Voorraad tellen morgen, 7h30', TOMORROW, 450],
  ['en', 'Count the stock tomorrow at 14h', `${TOMORROW} 14:00`, undefined],
  ['en', 'Count the stock tomorrow 14:00h', `${TOMORROW} 14:00`, undefined],
  ['nl', 'Voorraad tellen morgen 14u30', `${TOMORROW} 14:30`, undefined],
  ['fr', 'Compter le stock demain à 7h', `${TOMORROW} 07:00`, undefined],
  ['fr', 'Compter le stock demain 14h', `${TOMORROW} 14:00`, undefined],
  ['pt', 'Contar o estoque amanhã às 7h', `${TOMORROW} 07:00`, undefined],
])(
  'a bare "h" is a time only where clocks are written so, %s: %s',
  (language, text, due, minutes) => {
    expect(summaryOf(text, language)).toMatchObject({ due, minutes });
  },
);
