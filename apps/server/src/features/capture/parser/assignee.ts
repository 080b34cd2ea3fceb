import { type Colleague, type Mention, mentionsIn } from './mentions';
import { CLAUSE_END, CLAUSE_START, isPhrase, NEVER, type Phrase, TAKEN } from './phrases';
import { type Scanner, type Span, widen } from './scanner';
import { takeInfinitiveMark } from './title';
import { type Vocabulary } from './vocabulary';

/** Understood phrases may stand between a name and the words that belong to it. */
const GAP: Phrase = `[ ${TAKEN}]*`;

/** A mention, widened over its article, with the words that make it more than a mention. */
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

/** "With Eva", "call Eva". */
function isObject(scanner: Scanner, name: Span, { person, functionWords }: Vocabulary): boolean {
  return scanner.behind(name.start, `${functionWords}|${person.objectAfter}`) !== undefined;
}

/** "@eva", "-> Eva". */
const marked: Reading = (scanner, name, words) => {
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
  if (!scanner.precedesPause(name)) return undefined;
  for (const [opening, closing] of person.frames) {
    const [verb] = scanner.find(`${CLAUSE_START}(${opening})`);
    const lead = scanner.behind(name.start, closing);
    const isDeclined = !name.isExact && isPhrase('', closing);
    if (!verb || verb.end > name.start || !(lead ?? isDeclined)) continue;
    scanner.take(verb);
    return widen(name, lead);
  }
  return undefined;
};

/** "Eva should", wherever a clause could start. */
const obliged: Reading = (scanner, name, words) => {
  const { must, isGiven = NEVER } = words.person;
  const hasCue = scanner.ahead(name.end, `${GAP}(${name.isExact ? must : NEVER}|${isGiven})`);
  if (!hasCue || isObject(scanner, name, words) || isTalkedAbout(scanner, name, words)) return;
  return widen(name, undefined, cueAfter(scanner, name, words));
};

/** "Eva: …", "…, Eva". */
const setApart: Reading = (scanner, name, words) =>
  scanner.opensClause(name) && scanner.endsClause(name)
    ? widen(name, undefined, cueAfter(scanner, name, words))
    : undefined;

/** "Eva sends …", "Eva to send …". */
const opening: Reading = (scanner, name, words) => {
  if (!scanner.opensClause(name) || isTalkedAbout(scanner, name, words)) return undefined;
  const cue = cueAfter(scanner, name, words);
  return cue || !isOrdinaryWord(scanner, name, words) ? widen(name, undefined, cue) : undefined;
};

/** The subject in mid-sentence: after its verb, in its basic case, or added at the end. */
const unmarkedSubject: Reading = (scanner, name, words) => {
  const { invertedVerb = NEVER, cases } = words.person;
  const isPlainName =
    name.isExact &&
    (name.kind !== 'surname' || scanner.isCapitalised(name.start)) &&
    !isOrdinaryWord(scanner, name, words);
  if (!isPlainName || isObject(scanner, name, words) || isTalkedAbout(scanner, name, words)) return;
  const isAppended =
    scanner.behind(name.start, `\\w+ \\S+${GAP}`) &&
    !scanner.behind(name.start, `${CLAUSE_START}\\w+${GAP}`) &&
    (scanner.behind(name.start, TAKEN) ?? scanner.ahead(name.end, CLAUSE_END));
  const isSubject = cases ?? isAppended ?? false;
  return isSubject || scanner.behind(name.start, `(${invertedVerb})${GAP}`)
    ? widen(name, undefined, cueAfter(scanner, name, words))
    : undefined;
};

function isOrdinaryWord(scanner: Scanner, name: Mention, { person }: Vocabulary): boolean {
  return scanner.ahead(name.start, person.ordinaryWords ?? NEVER)?.end === name.end;
}

/** "Eva's", "Jan-Willem", or a stranger who shares a first name: "Mark Thompson". */
function isSomebodyElse(
  scanner: Scanner,
  { end, kind }: Mention,
  next: Mention | undefined,
  { person }: Vocabulary,
): boolean {
  if (/^['/-]\w/.test(scanner.folded.slice(end, end + 2))) return true;
  const hasSurname =
    /^ [a-z]/.test(scanner.folded.slice(end, end + 2)) && scanner.isCapitalised(end + 1);
  const isFollowedByCue = scanner.ahead(end, `${person.must}|${person.link}`);
  return (
    kind === 'first' &&
    hasSurname &&
    !isFollowedByCue &&
    !person.capitalisesNouns &&
    next?.start !== end + 1
  );
}

/** The members named, each with their article. "Eva and Petr" is one mention that fits both. */
function namesIn(scanner: Scanner, words: Vocabulary, members: Colleague[]): Mention[] {
  const { article, and } = words.person;
  const names: Mention[] = [];
  mentionsIn(scanner, words, members).forEach((mention, at, all) => {
    if (isSomebodyElse(scanner, mention, all[at + 1], words)) return;
    const name = { ...mention, ...widen(mention, scanner.behind(mention.start, article)) };
    const previous = names.at(-1);
    const between = scanner.folded.slice(previous?.end, name.start);
    if (previous && isPhrase(between, `, | (${and}|[&+]) `)) {
      previous.end = name.end;
      previous.userIds = [...new Set([...previous.userIds, ...name.userIds])];
    } else names.push(name);
  });
  return names;
}

/** In "Eva should ask Petr to call", the task is Eva's whatever is asked of Petr. */
function followsSubject(
  scanner: Scanner,
  name: Mention,
  previous: Mention | undefined,
  words: Vocabulary,
): boolean {
  if (!previous || /[,;:.!?–@>→]| - /.test(scanner.folded.slice(previous.end, name.start)))
    return false;
  return opening(scanner, previous, words) !== undefined;
}

/** The surest sign comes first, so that "Eva is ill, Petr should cover" goes to Petr. */
const READINGS = [marked, setApart, requested, enclosed, obliged, opening, unmarkedSubject];

/** The members who fit equally well: none, one, or several to choose from. */
export function takeAssignees(scanner: Scanner, words: Vocabulary, members: Colleague[]): string[] {
  const [self] = scanner.find(`(${CLAUSE_START}|(?<=${TAKEN} ))(${words.person.self})`);
  if (self) {
    scanner.take(self);
    takeInfinitiveMark(scanner, words);
  }
  const names = namesIn(scanner, words, members).filter(
    (name, at, all) => !followsSubject(scanner, name, all[at - 1], words),
  );
  for (const read of self ? [marked] : READINGS) {
    for (const name of names) {
      const span = read(scanner, name, words);
      if (!span) continue;
      scanner.take(span);
      return name.userIds;
    }
  }
  return [];
}
