import { type Phrase } from './language';
import { foldInPlace, isPhrase } from './scanner';

export interface Word {
  text: string;
  start: number;
  end: number;
}

const WORD = /[\p{L}\p{N}]+/gu;
const EXACT = 3;
const INFLECTED = 2;

export function wordsIn(folded: string): Word[] {
  return [...folded.matchAll(WORD)].map(({ 0: text, index }) => ({
    text,
    start: index,
    end: index + text.length,
  }));
}

export function partsOfName(name: string | null): string[] {
  return foldInPlace(name?.normalize('NFC') ?? '').match(WORD) ?? [];
}

function fitOfWord(word: string, name: string, endings: Phrase): number {
  if (word === name) return EXACT;
  if (word[0] !== name[0] || name.length < 3) return 0;
  // Endings replace a final vowel (Jana, Janě) or push out the last "e" (Pavel, Pavlovi).
  const stems = [name, name.replace(/[aeoy]$/, ''), name.replace(/e([klc])$/, '$1')];
  const inflects = stems.some(
    (stem) => word.startsWith(stem) && isPhrase(word.slice(stem.length), endings),
  );
  // Each gender has endings of its own: Petrovi is never Petra, and Petro never Petr.
  const foreignEnding = name.endsWith('a') ? /(?:ovi|owi|em|om)$/ : /(?:o|y|ou)$/;
  return inflects && !foreignEnding.test(word) ? INFLECTED : 0;
}

/** How well the words from `at` spell the name: more for more words and exact forms, else zero. */
export function fitOfName(words: Word[], at: number, parts: string[], endings: Phrase): number {
  let total = 0;
  for (const [offset, part] of parts.entries()) {
    const fit = fitOfWord(words[at + offset]?.text ?? '', part, endings);
    if (!fit) return 0;
    total += fit;
  }
  return total;
}

export function isExactFit(fit: number, wordCount: number): boolean {
  return fit === EXACT * wordCount;
}
