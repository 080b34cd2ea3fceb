import { LIMITS } from '@baton/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dueOn } from '../../../testing/suite';
import { parseSentence } from './parseSentence';

const NAMES = ['Petr', 'Petra', 'Pavel', 'Jan', 'Mark', 'Eva Malá', 'Eva Horká'];
const workplace = {
  members: NAMES.map((name) => ({ userId: name, displayName: name, nickname: null })),
  projects: [{ id: 'marketing', name: 'Marketing' }],
  creatorId: 'me',
  generalProjectId: 'general',
};

/** Said on Wednesday 6 January at 10:00, with an English interface. */
const parse = (text: string) =>
  parseSentence(
    { text, language: 'en', timeZone: 'Europe/Prague', capturedAt: '2027-01-06T09:00:00.000Z' },
    workplace,
  );

test.each([
  [
    'Petr to send the supplier contract by Friday, urgent',
    {
      title: 'Send the supplier contract',
      assigneeId: 'Petr',
      priority: 'urgent',
      due: dueOn('2027-01-08'),
    },
  ],
  ['Jan may need to call the bank', { assigneeId: 'Jan', due: null }],
  ['Call the bank by 12 Jan', { assigneeId: 'me', due: dueOn('2027-01-12') }],
  ['Report by Monday', { due: dueOn('2027-01-11') }],
  ['Mark the boxes for Petr, not urgent', { assigneeId: 'me', priority: 'low' }],
  ['ask eva to book a room', { assigneeId: null, assigneeCandidates: ['Eva Malá', 'Eva Horká'] }],
  ['Stand-up at 9am', { title: 'Stand-up', due: dueOn('2027-01-07', '09:00') }],
  [
    'Draft the ad next Friday, Marketing, 1.5 h',
    {
      title: 'Draft the ad',
      projectId: 'marketing',
      estimateMinutes: 90,
      due: dueOn('2027-01-15'),
    },
  ],
  ['Read the weekly report on version 3.4', { recurrenceRule: 'none', due: null }],
  [
    'zadej pavlovi at zitra v pul treti odveze auto',
    { title: 'Odveze auto', assigneeId: 'Pavel', due: dueOn('2027-01-07', '14:30') },
  ],
  [
    'Petra každé pondělí zkontroluje zálohy',
    { assigneeId: 'Petra', recurrenceRule: 'weekly', due: dueOn('2027-01-11') },
  ],
  [
    'Petrovi: letáky pro marketing do 3. 2.',
    { assigneeId: 'Petr', projectId: 'marketing', due: dueOn('2027-02-03') },
  ],
  [
    'Pay the rent on the 1st of each month',
    { recurrenceRule: 'monthly', due: dueOn('2027-02-01') },
  ],
  [
    'Petr nech zajtra súrne opraví faktúru',
    { assigneeId: 'Petr', priority: 'urgent', due: dueOn('2027-01-07') },
  ],
  [
    'Pavel soll bis Freitag um 9 Uhr die Kisten zählen',
    { title: 'Die Kisten zählen', assigneeId: 'Pavel', due: dueOn('2027-01-08', '09:00') },
  ],
  ['Ich muss Pavel morgen die Liste geben', { assigneeId: 'me' }],
  ['Relancer la banque mardi prochain à 14h30', { due: dueOn('2027-01-12', '14:30') }],
  [
    'Petra deve pagare il corriere domani alle 11',
    { assigneeId: 'Petra', due: dueOn('2027-01-07', '11:00') },
  ],
  ['Llamar a Domingo Ruiz por la factura', { due: null }],
  ['Niech Petr jutro policzy palety', { assigneeId: 'Petr', due: dueOn('2027-01-07') }],
  ['Pagar a renda amanhã, sem pressa', { priority: 'low', due: dueOn('2027-01-07') }],
  ['Elke vrijdag leegt Petr de bakken', { assigneeId: 'Petr', recurrenceRule: 'weekly' }],
  ['Call back in 2 hours', { title: 'Call back', due: dueOn('2027-01-06', '12:00') }],
  ['Pay the VAT by the 25th', { due: dueOn('2027-01-25') }],
  ['Fix the light on the 3rd floor', { due: null }],
])('%s', (text, expected) => {
  expect(parse(text)).toMatchObject(expected);
});

test('a long title is cut, and the notes keep the sentence', () => {
  const text = 'Count pallets '.repeat(30).trim();
  expect(parse(text).title.length).toBeLessThanOrEqual(LIMITS.title);
  expect(parse(text).notes).toBe(text);
});

test('any text gives a title', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('Petr', 'at 25', '31.2.', 'zítra', ','),
  );
  const texts = fc
    .array(piece)
    .map((pieces) => pieces.join(' ').trim())
    .filter(Boolean);
  fc.assert(
    fc.property(texts, (text) => parse(text).title.length > 0),
    { seed: 7 },
  );
});
