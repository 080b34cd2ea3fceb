import { CLAUSE_START, everyMatch, isPhrase, NEVER, type Phrase, TAKEN } from './phrases';
import { type Scanner } from './scanner';
import { type Vocabulary } from './vocabulary';

const EDGE = `[ ,;:.!?¿¡–${TAKEN}-]`;
const FIRST_AFTER_TAKEN = `(?<=^${EDGE}*${TAKEN}[ ,]*[a-z']+)`;

function takeAll(scanner: Scanner, phrase: Phrase): void {
  for (const match of scanner.find(phrase)) scanner.take(match);
}

/** Takes "please" and "don't forget to" from the start of each clause. */
export function takeOpeners(scanner: Scanner, { title, person }: Vocabulary): void {
  // "Not urgent, but Eva should…"
  takeAll(scanner, `(${title.conjunction})${FIRST_AFTER_TAKEN}`);
  // In "řekni Evě, ať" the word that could open a sentence belongs to the request.
  const opener = `(?!(?<=\\w, )(${person.link}) )(${title.opener}|${title.courtesy})`;
  takeAll(scanner, `${CLAUSE_START}${opener}([ ${TAKEN}]+${opener}){0,3}`);
}

/** "1. Buy milk". Before a small letter or a German noun it is an ordinal: "2. Lieferung". */
export function takeNumbering(scanner: Scanner, { person }: Vocabulary): void {
  const number = scanner.ahead(0, '\\d\\d?\\.(?= )');
  if (number && scanner.isCapitalised(number.end + 1) && !person.capitalisesNouns) {
    scanner.take(number);
  }
}

/** Once "vraag Eva om" is gone, "de cursus te regelen" reads "de cursus regelen". */
export function takeInfinitiveMark(scanner: Scanner, { title }: Vocabulary): void {
  takeAll(scanner, title.infinitiveMark ?? NEVER);
}

/** Takes the small words that only made sense beside something that has been taken. */
function takeLeftovers(scanner: Scanner, words: Vocabulary): void {
  const { title, person } = words;
  takeAll(scanner, title.courtesy);
  takeAll(scanner, `(${person.link})${FIRST_AFTER_TAKEN}`);
  takeOpeners(scanner, words);
  takeAll(scanner, `(${title.conjunction})(?= ${TAKEN}${EDGE}*$)`);
}

/** Where a phrase was cut out, the first punctuation mark around it stays. */
function closeGap(gap: string): string {
  const mark = /[,;:.!?]|[–-]/.exec(gap)?.[0] ?? '';
  return /[–-]/.test(mark) ? ` ${mark} ` : `${mark} `;
}

/** What is left of the sentence, or nothing when all of it was understood. */
export function titleOf(scanner: Scanner, words: Vocabulary): string | undefined {
  takeLeftovers(scanner, words);
  // "Can you call the bank?" is no question once its opening is gone.
  if (isPhrase(scanner.folded, `¿?${TAKEN}.*\\?`)) {
    scanner.take({ start: scanner.folded.length - 1, end: scanner.folded.length });
  }
  const pieces = scanner
    .remainder()
    .replace(everyMatch(`\\([ ,${TAKEN}]*${TAKEN}[ ,]*\\)`), TAKEN)
    .replace(everyMatch(`${EDGE}+`), (gap, at: number, whole: string) => {
      if (!gap.includes(TAKEN)) return gap;
      const isOuter = at === 0 || at + gap.length === whole.length;
      return isOuter || whole[at - 1] === '(' || whole[at + gap.length] === ')'
        ? ''
        : closeGap(gap);
    });
  if (!/[\p{L}\p{N}]/u.test(pieces)) return undefined;
  // "s.r.o." keeps its full stop, and "iPhone" its spelling.
  return pieces
    .trim()
    .replace(/(?<=\p{L}{4})\.$/u, '')
    .replace(/^\p{Ll}(?!\p{Lu}|\S*[@/.]\w)/u, (letter) => letter.toUpperCase());
}
