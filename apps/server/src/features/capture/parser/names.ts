import { LRUCache } from 'lru-cache';

import { foldInPlace, type Span } from './scanner';

export interface Word extends Span {
  text: string;
}

const WORD = /[\p{L}\p{N}]+/gu;
const SHORTEST_INFLECTED = 3;

export function wordsIn(folded: string): Word[] {
  return [...folded.matchAll(WORD)].map(({ 0: text, index }) => ({
    text,
    start: index,
    end: index + text.length,
  }));
}

// Folding every name in a large company would cost more than reading the sentence.
const foldedNames = new LRUCache<string, string[]>({
  max: 20_000,
  memoMethod: (name) => foldInPlace(name.normalize('NFC')).match(WORD) ?? [],
});

export function partsOfName(name: string): string[] {
  return foldedNames.memo(name);
}

/** The start of a name, which no ending changes. */
export function rootOf(part: string): string {
  return part.slice(0, Math.max(2, part.length - 2));
}

/** A quick test that spares most names of a large company a closer look. */
export function mayOccurIn(folded: string, name: string): boolean {
  return partsOfName(name).some((part) => folded.includes(rootOf(part)));
}

/** The name as endings attach to it: whole, and without the "e" that they push out (Pavlovi). */
export function stemsOf(part: string, word: string): string[] {
  if (part.length < SHORTEST_INFLECTED || !word.startsWith(rootOf(part))) return [];
  return [part, part.replace(/(?<=.[^aeiou])e(?=[klcr]$)/, '')];
}
