import {
  anyOf,
  CLAUSE_START,
  hasPhrase,
  isPhrase,
  NEVER,
  type Phrase,
  TAKEN,
  UNREAD,
} from '../phrases';
import { foldInPlace, type Scanner, type Span, widen } from '../scanner';
import { takeInfinitiveMark } from '../title';
import { type Vocabulary } from '../vocabulary';
import { type Mention } from './mentions';

/** Understood phrases may stand between a name and the words that belong to it. */
const GAP: Phrase = `[ ${TAKEN}]*`;

/** One way to hand a task over. It answers with the words that do so, the name among them. */
type Reading = (scanner: Scanner, name: Mention, words: Vocabulary) => Span | undefined;

function cueAfter(scanner: Scanner, name: Span, { person }: Vocabulary): Span | undefined {
  const { must, link, isGiven = NEVER } = person;
  return scanner.ahead(
    name.end,
    `[,:]?${GAP}(${isGiven}|${must}|${link})( (${must}|${link})){0,2}`,
  );
}

function isTalkedAbout(scanner: Scanner, name: Span, { person }: Vocabulary): boolean {
  return scanner.ahead(name.end, `${GAP}(${person.mentionBefore})`) !== undefined;
}

/** "Eva lost the key". A name that is called, as in "Evo", is not being reported on. */
function isReportedOn(scanner: Scanner, name: Mention, { person }: Vocabulary): boolean {
  const verb = name.isExact && scanner.ahead(name.end, `[ ${TAKEN}${UNREAD}]*(${person.reported})`);
  if (!verb) return false;
  // The typed text, because "I need you to" has been taken by now.
  return !hasPhrase(foldInPlace(scanner.text.slice(0, name.start)), person.wish ?? NEVER);
}

/** "With Eva", "call Eva", "Eva is ill". */
function isOnlyMentioned(scanner: Scanner, name: Mention, words: Vocabulary): boolean {
  const isObject = scanner.behind(name.start, `${words.functionWords}|${words.person.objectAfter}`);
  return (
    Boolean(isObject) || isTalkedAbout(scanner, name, words) || isReportedOn(scanner, name, words)
  );
}

function isOrdinaryWord(scanner: Scanner, name: Mention, { person }: Vocabulary): boolean {
  return scanner.ahead(name.start, person.ordinaryWords ?? NEVER)?.end === name.end;
}

/** "@eva", "-> Eva". */
export const marked: Reading = (scanner, name, words) => {
  const mark = scanner.behind(name.start, '@|[-=]+>|→');
  return mark && widen(name, mark, cueAfter(scanner, name, words));
};

/** "Ask Eva to", "for Eva:", "assigned to Eva". */
const requested: Reading = (scanner, name, words) => {
  const { asks, link, assigns, takesOver } = words.person;
  const ask = scanner.behind(name.start, `(${asks})${GAP}`);
  const isAsked = ask && scanner.ahead(name.end, `,?${GAP}(${link})|:`);
  const request = isAsked
    ? ask
    : scanner.behind(name.start, `(${CLAUSE_START}(${assigns})|${takesOver}):?${GAP}`);
  if (!request || (!isAsked && isTalkedAbout(scanner, name, words))) return undefined;
  if (isAsked) takeInfinitiveMark(scanner, words);
  return widen(name, request, cueAfter(scanner, name, words));
};

/** "Assign the order to Eva". */
const enclosed: Reading = (scanner, name, { person }) => {
  if (!scanner.precedesPause(name) && !scanner.ahead(name.end, person.must)) return undefined;
  for (const [lead, closing] of person.frames) {
    const [verb] = scanner.find(`${CLAUSE_START}(${lead})`);
    const link = scanner.behind(name.start, closing);
    // A name in the dative needs no word before it.
    const isDeclined = !name.isExact && isPhrase('', closing);
    if (!verb || verb.end > name.start || !(link ?? isDeclined)) continue;
    scanner.take(verb);
    return widen(name, link);
  }
  return undefined;
};

/** "Evě zadej", "an Eva delegieren". */
const given: Reading = (scanner, name, words) => {
  const { isGiven = NEVER, frames } = words.person;
  if (!scanner.ahead(name.end, `${GAP}(${isGiven})`)) return undefined;
  const link = scanner.behind(name.start, anyOf(frames.map(([, closing]) => closing)));
  if (!link && isOnlyMentioned(scanner, name, words)) return undefined;
  return widen(name, link, cueAfter(scanner, name, words));
};

/** "Eva should", wherever a clause could start. */
const obliged: Reading = (scanner, name, words) => {
  const hasCue = name.isExact && scanner.ahead(name.end, `${GAP}(${words.person.must})`);
  if (!hasCue || isOnlyMentioned(scanner, name, words)) return undefined;
  return widen(name, undefined, cueAfter(scanner, name, words));
};

/** "Eva: …", "…, Eva". */
const setApart: Reading = (scanner, name, words) =>
  scanner.opensClause(name) && scanner.endsClause(name)
    ? widen(name, undefined, cueAfter(scanner, name, words))
    : undefined;

/** "Eva sends …", "Eva to send …". */
export const opening: Reading = (scanner, name, words) => {
  if (!scanner.opensClause(name) || isTalkedAbout(scanner, name, words)) return undefined;
  if (isReportedOn(scanner, name, words)) return undefined;
  const cue = cueAfter(scanner, name, words);
  return cue || !isOrdinaryWord(scanner, name, words) ? widen(name, undefined, cue) : undefined;
};

/** Dictated after the task: "order new toner eva", but not "call eva". */
function isAppended(scanner: Scanner, name: Span): boolean {
  const followsTask =
    scanner.behind(name.start, `\\w+ \\S+${GAP}`) &&
    !scanner.behind(name.start, `${CLAUSE_START}\\w+${GAP}`);
  return Boolean(followsTask && (scanner.behind(name.start, TAKEN) ?? scanner.endsClause(name)));
}

/** The subject in mid-sentence: in its basic case, after its verb, or added at the end. */
const unmarkedSubject: Reading = (scanner, name, words) => {
  const { invertedVerb = NEVER, cases } = words.person;
  const isPlainName =
    name.isExact &&
    (name.kind !== 'surname' || scanner.isCapitalised(name.start)) &&
    !isOrdinaryWord(scanner, name, words);
  if (!isPlainName || isOnlyMentioned(scanner, name, words)) return undefined;
  const isSubject =
    cases ?? scanner.behind(name.start, `(${invertedVerb})${GAP}`) ?? isAppended(scanner, name);
  return isSubject ? widen(name, undefined, cueAfter(scanner, name, words)) : undefined;
};

/** The surest sign comes first, so that "Eva is ill, Petr should cover" goes to Petr. */
export const READINGS = [
  marked,
  setApart,
  requested,
  enclosed,
  given,
  obliged,
  opening,
  unmarkedSubject,
];
