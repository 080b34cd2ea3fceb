/**
 * The source of a regular expression over folded text: lower case, no diacritics, single spaces.
 * Plain parentheses only group; named groups capture.
 */
export type Phrase = string;

/** Stands in for the characters of a phrase that has been understood and leaves the title. */
export const TAKEN = '\uE000';
/** Stands in for a date that is not the deadline, or that the parser cannot read in full. */
export const UNREAD = '\uE001';

export const NEVER: Phrase = '(?!)';
export const WORD_START: Phrase = String.raw`(?<![\w/@]|\w[-.]|\d[:,](?=\d))`;
export const WORD_END: Phrase = String.raw`((?<=')|(?![\w'/@]|[-.]\w|(?<=\d)[:,]\d))`;
/** Only understood phrases lie between here and the punctuation before, or the start. */
export const CLAUSE_START: Phrase = `(?<=(^|[,;:!?¿¡(–]|[.-] )[ ${TAKEN}]*)`;
export const CLAUSE_END: Phrase = `(?=[ ${TAKEN}]*($|[,;:.!?)(–]|-[ >]))`;
/** A clause ends here, or an understood phrase follows. */
export const PAUSE: Phrase = `(${CLAUSE_END}|(?= ?${TAKEN}))`;

/** Written after a number in many languages. */
export const AM: Phrase = String.raw`a\.m\.?|am`;
export const PM: Phrase = String.raw`p\.m\.?|pm`;

export function anyOf(phrases: Phrase[]): Phrase {
  return `(${phrases.join('|')})`;
}

/** A template in which each line is an alternative. An earlier line wins over a later one. */
export function oneOf(lines: TemplateStringsArray, ...parts: Phrase[]): Phrase {
  const source = String.raw(lines, ...parts.map((part) => `(${part})`));
  return anyOf(source.trim().split(/\s*\n\s*/));
}

/** A template of phrases whose order is their meaning, separated by a comma and a space. */
export function series(items: TemplateStringsArray): Phrase[] {
  return String.raw(items).trim().split(/,\s+/);
}

/** One to nineteen, then each ten with the nine numbers that `join` builds on it. */
export function numerals(
  belowTwenty: Phrase[],
  tens: Phrase[],
  join: (ten: Phrase, unit: Phrase) => Phrase,
): Phrase[] {
  const units = belowTwenty.slice(0, 9);
  const decades = tens.map((ten) => [ten, ...units.map((unit) => join(`(${ten})`, `(${unit})`))]);
  return [...belowTwenty, ...decades.flat()];
}

const ESCAPE_CLASS_OR_GROUP = /\\.|\[(?:\\.|[^\]])*\]|\((?!\?)/g;

function compile(phrase: Phrase, flags: string): RegExp {
  const source = phrase.replace(ESCAPE_CLASS_OR_GROUP, (part) => (part === '(' ? '(?:' : part));
  return new RegExp(source, flags);
}

/** Compiles each phrase once, inside the same frame. */
export function framed(frame: (phrase: Phrase) => Phrase, flags = ''): (phrase: Phrase) => RegExp {
  return once((phrase: Phrase) => compile(frame(`(${phrase})`), flags));
}

export const everyMatch = framed((phrase) => phrase, 'g');
const wholeText = framed((phrase) => `^${phrase}$`);
const amongWords = framed((phrase) => `(?<![a-z])${phrase}((?<=')|(?![a-z]))`);
// An empty alternative makes each lookahead and lookbehind succeed.
const withoutContext = framed((phrase) => `^${phrase.replace(/\(\?<?=/g, '$&|')}$`);

export function isPhrase(text: string, phrase: Phrase): boolean {
  return wholeText(phrase).test(text);
}

export function hasPhrase(text: string, phrase: Phrase): boolean {
  return amongWords(phrase).test(text);
}

/** The position of the phrase that fits, counted from one; zero when none does. */
export function placeIn(phrases: Phrase[], text: string): number {
  return phrases.findIndex((phrase) => withoutContext(phrase).test(text)) + 1;
}

/** The value of the first key that fits. */
export function valueIn(table: Record<Phrase, number>, text: string): number | undefined {
  return Object.entries(table).find(([phrase]) => withoutContext(phrase).test(text))?.[1];
}

export function keysOf(table: Record<Phrase, number>): Phrase {
  return anyOf([...Object.keys(table), NEVER]);
}

/** Builds a value once for each key. Keys come only from vocabularies, so the cache is bounded. */
export function once<Key, Value>(build: (key: Key) => Value): (key: Key) => Value {
  const built = new Map<Key, Value>();
  return (key) => {
    if (!built.has(key)) built.set(key, build(key));
    return built.get(key) as Value;
  };
}
