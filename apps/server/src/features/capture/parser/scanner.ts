import { foldText } from '@baton/domain';

import {
  CLAUSE_END,
  CLAUSE_START,
  everyMatch,
  framed,
  PAUSE,
  type Phrase,
  TAKEN,
  UNREAD,
  WORD_END,
  WORD_START,
} from './phrases';

export interface Span {
  start: number;
  end: number;
}

export type Groups = Partial<Record<string, string>>;

export interface Match extends Span {
  text: string;
  groups: Groups;
}

/** No phrase that introduces another is longer than this. */
const LOOK_BACK = 70;
const PLAIN_MARKS: Record<string, string> = {
  '’': "'",
  '´': "'",
  '—': '–',
  '|': '–',
  º: '°',
  ª: 'a',
};

const wholeWords = framed((phrase) => `(?=[^ ])${WORD_START}${phrase}${WORD_END}`, 'g');
const lastWords = framed((phrase) => `(?=[^ ])(?<!\\w(?=\\w))${phrase}( |(?<!\\w))$`, 'g');
const nextWords = framed((phrase) => ` ?${phrase}${WORD_END}`, 'y');
const here = framed((phrase) => phrase, 'y');

/** Folds letter by letter, so that a position means the same in both texts. */
export function foldInPlace(text: string): string {
  return text.replace(/[^ -@a-z]/g, (sign) => PLAIN_MARKS[sign] ?? foldText(sign)[0] ?? sign);
}

/** A sentence from which understood phrases are taken, until only the title is left. */
export class Scanner {
  readonly text: string;
  folded: string;
  /** The folded phrases taken so far. */
  readonly taken: string[] = [];

  constructor(typed: string) {
    this.text = typed.normalize('NFC').replace(everyMatch(`[\\s${TAKEN}${UNREAD}]+`), ' ');
    this.folded = foldInPlace(this.text);
  }

  /** Each occurrence, but never a part of a word, an address or a longer number. */
  find(phrase: Phrase): Match[] {
    // An exec loop, because matchAll would copy the expression on each call.
    const expression = wholeWords(phrase);
    const matches: Match[] = [];
    for (let hit = expression.exec(this.folded); hit; hit = expression.exec(this.folded)) {
      matches.push(toMatch(hit));
    }
    return matches;
  }

  /** The longest such phrase that ends just before the position. */
  behind(position: number, phrase: Phrase): Match | undefined {
    const expression = lastWords(phrase);
    expression.lastIndex = Math.max(0, position - LOOK_BACK);
    const hit = expression.exec(this.folded.slice(0, position));
    return hit ? toMatch(hit) : undefined;
  }

  /** The phrase that starts just after the position. */
  ahead(position: number, phrase: Phrase): Match | undefined {
    const hit = this.matchAt(position, nextWords(phrase));
    return hit ? toMatch(hit) : undefined;
  }

  opensClause({ start }: Span): boolean {
    return this.matchAt(start, here(CLAUSE_START)) !== null;
  }

  endsClause({ end }: Span): boolean {
    return this.matchAt(end, here(CLAUSE_END)) !== null;
  }

  precedesPause({ end }: Span): boolean {
    return this.matchAt(end, here(PAUSE)) !== null;
  }

  /** Whether a phrase with this mark stands right beside the span. */
  touches({ start, end }: Span, mark: typeof TAKEN | typeof UNREAD): boolean {
    return Boolean(
      this.matchAt(start, here(`(?<=${mark},? ?)`)) ?? this.matchAt(end, here(`,? ?${mark}`)),
    );
  }

  /** Whether no ordinary word stands on at least one side of the span. */
  isAtEdge(span: Span): boolean {
    return this.opensClause(span) || this.endsClause(span) || this.touches(span, TAKEN);
  }

  isCapitalised(position: number): boolean {
    return /^\p{Lu}\p{Ll}/u.test(this.text.slice(position, position + 2));
  }

  take(span: Span): void {
    this.taken.push(this.folded.slice(span.start, span.end));
    this.mask(span, TAKEN);
  }

  /** Leaves the span in the title and hides it from later rules, as one meaningless word. */
  keep(span: Span): void {
    this.mask(span, '_');
  }

  /** Like `keep`, for a date: a day or time that belongs with it is no deadline either. */
  leaveUnread(span: Span): void {
    this.mask(span, UNREAD);
  }

  /** The typed text, with `TAKEN` in place of what was understood. */
  remainder(): string {
    return this.text.replace(/[^]/g, (sign, at: number) =>
      this.folded[at] === TAKEN ? TAKEN : sign,
    );
  }

  private matchAt(position: number, expression: RegExp): RegExpExecArray | null {
    expression.lastIndex = position;
    return expression.exec(this.folded);
  }

  private mask({ start, end }: Span, mark: string): void {
    this.folded = this.folded.slice(0, start) + mark.repeat(end - start) + this.folded.slice(end);
  }
}

function toMatch({ 0: text, index, groups = {} }: RegExpExecArray): Match {
  return { text, groups, start: index, end: index + text.length };
}

/** The span with the phrases that were found before and after it. */
export function widen(span: Span, before?: Span, after?: Span): Span {
  return { start: (before ?? span).start, end: (after ?? span).end };
}
