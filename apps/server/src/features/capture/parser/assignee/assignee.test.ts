import { type Language } from '@baton/domain';
import { describe, expect, test } from 'vitest';

import { summaryOf } from '../testing/corpus';

describe('a colleague who is reported on is not the assignee', () => {
  test.each<[Language, string]>([
    ['en', 'Jana dropped the scanner, order another'],
    ['en', 'Jana has already counted the pallets, book the lorry'],
    ['en', 'Jana will be in Brno, book a hotel'],
    ['de', 'Jana hat den Schlüssel verlegt, neuen bestellen'],
    ['de', 'Jana ist beim Kunden, Post annehmen'],
    ['nl', 'Jana heeft de sleutel verloren, nieuwe bestellen'],
    ['cs', 'Jana včera rozbila skener, objednat nový'],
    ['cs', 'pavel nasel chybu opravit cenik'],
    ['sk', 'Pavel zabudol kľúče, objednať nové'],
    ['sk', 'Jana je na školení, prevziať poštu'],
    ['pl', 'Łukasz uszkodził skaner, zamówić nowy'],
    ['fr', 'Jana a cassé le scanner, en commander un autre'],
    ['fr', 'Jana est en formation, prendre le courrier'],
    ['it', 'Jana ha rotto lo scanner, ordinarne uno nuovo'],
    ['es', 'Jana rompió el escáner, pedir otro'],
    ['es', 'Jana ha perdido la llave, pedir otra'],
    ['pt', 'A Jana partiu o leitor, encomendar outro'],
  ])('%s: %s', (language, text) => {
    const { title, who } = summaryOf(text, language);
    expect(who).toBeUndefined();
    expect(title.toLowerCase()).toBe(text.toLowerCase());
  });
});

describe('a request that looks like a report still hands the task over', () => {
  test.each<[Language, string]>([
    ['en', 'Pavel dropped the scanner, Jana to order another'],
    ['en', 'Jana shred the old contracts'],
    ['en', 'Jana has to count the pallets'],
    ['en', 'Jana is in charge of the stocktake'],
    ['en', 'It would be great if Jana counted the pallets'],
    ['de', 'Jana hat die Paletten zu zählen'],
    ['de', 'Jana ist für die Inventur zuständig'],
    ['nl', 'Jana is verantwoordelijk voor de telling'],
    ['cs', 'Potřebuju, aby Jana objednala toner, dochází'],
    ['cs', 'Jana zavolá do banky'],
    ['cs', 'Jana udělá inventuru'],
    ['cs', 'Jana email dodavateli'],
    ['cs', 'Jana čísla za únor'],
    ['sk', 'Jana protokol z porady'],
    ['pl', 'Jana krzesła zamówić'],
    ['cs', 'Jana dostala za úkol objednat toner'],
    ['sk', 'Bolo by dobré, keby Jana objednala toner'],
    ['pl', 'Chcę, żeby Jana zamówiła toner'],
    ['pl', 'Jana wysyła faktury'],
    ['fr', 'Jana est chargée de commander le toner'],
    ['it', 'Jana ha il compito di ordinare il toner'],
    ['es', 'Jana ha de pedir el tóner'],
    ['es', 'Jana presupuesto de la feria'],
    ['pt', 'A Jana ficou de encomendar o toner'],
  ])('%s: %s', (language, text) => {
    expect(summaryOf(text, language).who).toBe('jana');
  });
});

describe('everyday ways to hand a task over', () => {
  test.each<[Language, string, string]>([
    ['en', 'Give the painting job to Jana', 'The painting job'],
    ['en', 'The post gets sorted by Jana', 'The post gets sorted'],
    ['de', 'Die Inventur ist was für Jana', 'Die Inventur'],
    ['de', 'Den Drucker muss sich Jana ansehen', 'Den Drucker ansehen'],
    ['de', 'Wäre gut, wenn Jana die Post holt', 'Die Post holt'],
    ['nl', 'De telling is iets voor Jana', 'De telling'],
    ['nl', 'Geef de telling maar aan Jana', 'De telling'],
    ['nl', 'Folder maken, dat pakt Jana op', 'Folder maken'],
    ['nl', 'Zou fijn zijn als Jana de post haalt', 'De post haalt'],
    ['cs', 'Tohle dej Janě: inventura skladu', 'Inventura skladu'],
    ['sk', 'Toto daj Jane: inventúra skladu', 'Inventúra skladu'],
    ['pl', 'Toner się kończy, więc Jana niech zamówi nowy', 'Toner się kończy, więc zamówi nowy'],
    ['it', 'Inventario in carico a Jana', 'Inventario'],
    ['pt', 'As faturas ficam com a Jana', 'As faturas'],
    ['pt', 'Passa pra Jana a contagem do estoque', 'A contagem do estoque'],
  ])('%s: %s', (language, text, title) => {
    expect(summaryOf(text, language)).toEqual({ title, who: 'jana' });
  });
});

test.each<[Language, string]>([
  ['en', 'Give the keys to Jana'],
  ['nl', 'Geef de sleutels aan Jana'],
  ['nl', 'Iets voor Jana kopen'],
])('handing over a thing gives no task in %s: %s', (language, text) => {
  expect(summaryOf(text, language)).toEqual({ title: text });
});
