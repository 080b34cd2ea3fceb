import { LANGUAGES } from '@baton/domain';
import * as plurals from 'make-plural';
import { describe, expect, it } from 'vitest';

import { CATALOGUES } from './locales';

function flatten(texts: object, prefix = ''): [string, Record<string, string>][] {
  return Object.entries(texts).flatMap(([key, value]) => {
    if (typeof value === 'string') return [[prefix + key, { text: value }]];
    return 'one' in value && 'other' in value
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`);
  });
}

const placeholdersOf = (text: string) => [...new Set(text.match(/%\{\w+\}/g))].sort();
const english = new Map(flatten(await CATALOGUES.en()));

describe.each(LANGUAGES)('the %s catalogue', async (language) => {
  const translated = flatten(await CATALOGUES[language]());

  it('has exactly the English keys', () => {
    expect(translated.map(([key]) => key).sort()).toEqual([...english.keys()].sort());
  });

  it('keeps every placeholder', () => {
    for (const [key, forms] of translated) {
      const source = english.get(key)!;
      const wanted = placeholdersOf(source.text ?? source.other);
      expect(placeholdersOf(forms.text ?? forms.other), key).toEqual(wanted);
      expect(wanted, key).toEqual(
        expect.arrayContaining(placeholdersOf(Object.values(forms).join())),
      );
    }
  });

  it('has a plural form for every whole number', () => {
    const needed = [0, 1, 2, 5, 22, 1_000_000].map((count) => plurals[language](count));
    for (const [key, forms] of translated.filter(([, { text }]) => text === undefined)) {
      expect(Object.keys(forms), key).toEqual(expect.arrayContaining(needed));
    }
  });
});
