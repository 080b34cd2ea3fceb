import { expect, test } from 'vitest';

import { splitLinks } from './splitLinks';

test.each([
  ['See https://example.com/a?b=1&c=2#d.', ['https://example.com/a?b=1&c=2#d']],
  ['(http://example.com/a), HTTPS://example.org!', ['http://example.com/a', 'HTTPS://example.org']],
  ['(https://example.com/Baton_(štafeta))', ['https://example.com/Baton_(štafeta)']],
  ['„https://example.com“\n<https://example.org>', ['https://example.com', 'https://example.org']],
  ['https://example.com/\u202Efdp.exe', ['https://example.com/']],
  ['javascript:alert(1) file:///a baton://join/x www.example.com https:// <b>', []],
])('the links in %j', (text, links) => {
  const parts = splitLinks(text);
  expect(parts.filter(({ isLink }) => isLink).map((part) => part.text)).toEqual(links);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
