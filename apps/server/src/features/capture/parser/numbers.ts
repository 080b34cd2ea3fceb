import { anyOf, NEVER, once, type Phrase, placeIn } from './phrases';
import { type Scanner, type Span } from './scanner';
import { type Vocabulary } from './vocabulary';

const SYMBOLS: Phrase = String.raw`[%€$£"°]|x|[ckm]?m[23²³]?|kg|g|l|ml|[kmg]b|kw|eur|usd|czk|pln`;

/** The higher numbers come first, so that "twenty one" is not read as twenty. */
export function anyNumber(words: Phrase[]): Phrase {
  return anyOf(words.toReversed());
}

/** The value of digits, or of one of the words, which count from one. */
export function numberOf(text: string, words: Phrase[]): number {
  return /^\d/.test(text) ? Number(text.replace(',', '.')) : placeIn(words, text);
}

export const measurePhrase = once(({ amount }: Vocabulary): Phrase =>
  anyOf([SYMBOLS, amount.measures, ...Object.values(amount.units)]),
);

/** "20 percent", "3 days". */
export function isMeasured(scanner: Scanner, { end }: Span, words: Vocabulary): boolean {
  return scanner.ahead(end, measurePhrase(words)) !== undefined;
}

/** "3 suppliers". Only a guess from the next word's ending. */
export function seemsCounted(scanner: Scanner, { end }: Span, words: Vocabulary): boolean {
  const { amount, functionWords } = words;
  return scanner.ahead(end, `(?!(${functionWords}) )(${amount.plural ?? NEVER})`) !== undefined;
}

/** "Version 3.4.", "invoice no. 11/03/2027". */
export function isLabelled(scanner: Scanner, { start }: Span, { amount }: Vocabulary): boolean {
  const label = `((${amount.labels})\\.?:?( [a-z]{1,2}\\.)?|n[ro]\\.|nr|n\\.?°|[#§])`;
  return scanner.behind(start, label) !== undefined;
}
