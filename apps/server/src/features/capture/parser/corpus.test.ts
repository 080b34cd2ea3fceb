import { LANGUAGES } from '@baton/domain';
import { expect, test } from 'vitest';

import { CORPUS, summaryOf } from './testing/corpus';

const wordsOf = (text: string) =>
  ` ${text
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu)
    ?.join(' ')} `;

test.each(LANGUAGES)('every labelled sentence in %s gives its draft', (code) => {
  const sentences = CORPUS.filter(({ language }) => language === code);
  for (const { text, language, interface: shown, keeps, drops = [], ...labels } of sentences) {
    const { title, ...fields } = summaryOf(text, shown ?? language);
    const isInTitle = (word: string) => wordsOf(title).includes(wordsOf(word));
    // Estimates are not labelled.
    expect.soft({ ...fields, minutes: undefined }, text).toEqual(labels);
    expect.soft([...keeps, ...drops].filter(isInTitle), text).toEqual(keeps);
  }
});
