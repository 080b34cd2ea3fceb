import { expect, test } from 'vitest';

import { listOf, sentencesIn } from './lists';

const LIST = ['Buy milk', 'Call Eva tomorrow', 'Petr to book the room'];

test.each<[string, string[]]>([
  [LIST.join('\n'), LIST],
  [`${LIST.join('\r\n\r\n')}\r\n`, LIST],
  ['- [ ] Buy milk\n  * [x] Call Eva tomorrow\n•Petr to book the room\n-', LIST],
  ['1. Buy milk\n2. Call Eva tomorrow\n3) Petr to book\n   the room', LIST],
  ['buy milk and bread\ncall eva', ['buy milk and bread', 'call eva']],
  ['15. 3. poslat fakturu\n1. května zavřít', ['15. 3. poslat fakturu', '1. května zavřít']],
  ['-5 °C in the cold room', ['-5 °C in the cold room']],
  [' \n', []],
])('%j is read a line at a time', (text, sentences) => {
  expect(sentencesIn(text)).toEqual(sentences);
  expect(sentencesIn(listOf(sentences))).toEqual(sentences);
});

test.each([
  'Petr to send the supplier contract\nby Friday, urgent',
  'Send the contract to\nEva',
  'Petr to send the signed supplier contract and both of its annexes before\nFriday, urgent',
  '> Petr to send the supplier\n> contract by Friday',
])('%j is one wrapped sentence', (text) => {
  expect(sentencesIn(text)).toEqual([text.replaceAll('> ', '').replace('\n', ' ')]);
});
