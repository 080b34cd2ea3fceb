import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CODE_ALPHABET, CODE_LENGTHS, readCode } from './codes';

test.each([
  'F36GXV89QZBX7YS8JGTWRB1J',
  'f36g-xv89-qzbx-7ys8-jgtw-rblj',
  'Baton recovery: F36G XV89 QZBX 7YS8 JGTW RB1J',
  'my code: f36g xv89 qzbx 7ys8 jgtw rb1j',
  'my code f36g xv89 qzbx 7ys8 jgtw rb1j keep it safe',
  'Here F36G-XV89-QZBX-\n7YS8-JGTW-RB1J. Call 420123456789',
  'Kód „F36GXV89QZBX7YS8JGTWRB1J“, díky',
])('%j holds the recovery code', (pasted) => {
  expect(readCode(pasted)).toEqual({ kind: 'recovery', code: 'F36GXV89QZBX7YS8JGTWRB1J' });
});

test.each(['', 'See you at the registration', 'Code: F36G XV89 QZBX 7YS8 JG1W, cut short'])(
  '%j holds no code',
  (pasted) => expect(readCode(pasted)).toBeNull(),
);

test('the words of a message never become part of a code', () => {
  const codes = fc
    .constantFrom(...Object.values(CODE_LENGTHS))
    .chain((length) => fc.stringMatching(new RegExp(`^[${CODE_ALPHABET}]{${length}}$`)));
  const messages = fc.constantFrom('Code: %', 'My code % keep safe', 'https://a.example/join/%');
  fc.assert(
    fc.property(codes, messages, (code, message) => {
      fc.pre(/[A-Z]/.test(code));
      const inFours = code.replace(/(.{4})(?=.)/g, '$1-');
      expect(readCode(message.replace('%', inFours))?.code).toBe(code);
    }),
    { seed: 3, numRuns: 300 },
  );
});
