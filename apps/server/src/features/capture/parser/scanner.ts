import { foldText } from '@baton/domain';

import { type Phrase } from './language';

/** Stands in for the characters of a phrase that has been understood. */
export const TAKEN = '\uE000';

export type Groups = Partial<Record<string, string>>;

/** Folds letter by letter, so that a position means the same in both texts. */
export function foldInPlace(text: string): string {
  return text.replace(/[^ -@[-~]/g, (letter) => foldText(letter)[0] ?? letter).replace(/\s/g, ' ');
}

// Only vocabularies supply the sources, so the cache is bounded.
const compiled = new Map<string, RegExp>();

export function pattern(source: string, flags = ''): RegExp {
  const key = flags + '/' + source;
  const expression = compiled.get(key) ?? new RegExp(source, flags);
  compiled.set(key, expression);
  return expression;
}

/** Matches the phrase, but never a part of a word, an address or a longer number. */
export function wholeWords(phrase: Phrase): RegExp {
  return pattern(`(?<![\\w'’/@-]|\\w\\.|\\d:)(?:${phrase})(?![\\w'’/@]|[-.]\\w|[:,]\\d)`, 'g');
}

export function anyOf(phrases: Phrase[]): Phrase {
  return `(?:${phrases.join('|')})`;
}

export function isPhrase(text: string, phrase: Phrase): boolean {
  return pattern(`^(?:${phrase})$`).test(text);
}

export function endsInPhrase(text: string, phrase: Phrase): boolean {
  return pattern(`(?:^|\\W)(?:${phrase}) $`).test(text);
}

/** The position of the phrase that fits, counted from one; zero when none does. */
export function placeIn(phrases: Phrase[], text: string): number {
  return phrases.findIndex((phrase) => isPhrase(text, phrase)) + 1;
}

/** A sentence from which understood phrases are taken, until only the title is left. */
export class Scanner {
  folded: string;

  constructor(readonly text: string) {
    this.folded = foldInPlace(text);
  }

  remove(start: number, end: number): void {
    this.folded = this.folded.slice(0, start) + TAKEN.repeat(end - start) + this.folded.slice(end);
  }

  /** Takes the first match to which `read` gives a meaning. */
  take<Value>(
    phrase: Phrase,
    read: (groups: Groups, before: string) => Value | undefined,
  ): Value | undefined {
    for (const match of this.folded.matchAll(wholeWords(phrase))) {
      const value = read(match.groups ?? {}, this.folded.slice(0, match.index));
      if (value === undefined) continue;
      this.remove(match.index, match.index + match[0].length);
      return value;
    }
    return undefined;
  }

  /** Takes the phrase of the first entry that occurs, and answers with its key. */
  takeKey<Key extends string>(keys: readonly Key[], phrases: Record<Key, Phrase>): Key | undefined {
    return keys.find((key) => this.take(phrases[key], () => true));
  }

  /** The typed text, with `TAKEN` in place of what was understood. */
  remainder(): string {
    return this.text.replace(/[^]/g, (letter, at: number) =>
      this.folded[at] === TAKEN ? TAKEN : letter,
    );
  }
}
