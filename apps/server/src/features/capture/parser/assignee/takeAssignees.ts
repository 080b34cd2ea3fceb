import { CLAUSE_START, isPhrase, TAKEN } from '../phrases';
import { type Scanner, type Span, widen } from '../scanner';
import { takeInfinitiveMark } from '../title';
import { type Vocabulary } from '../vocabulary';
import { type Colleague, type Mention, mentionsIn } from './mentions';
import { marked, opening, READINGS } from './readings';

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

function textBetween(scanner: Scanner, first: Span | undefined, second: Span | undefined): string {
  return first && second ? scanner.folded.slice(first.end, second.start) : '';
}

/** The members named, each with their article. "Eva, Jan and Petr" is one mention that fits all. */
function namesIn(scanner: Scanner, words: Vocabulary, members: Colleague[]): Mention[] {
  const { article, and } = words.person;
  const singles = mentionsIn(scanner, words, members)
    .filter((mention, at, all) => !isSomebodyElse(scanner, mention, all[at + 1], words))
    .map((mention) => ({ ...mention, ...widen(mention, scanner.behind(mention.start, article)) }));
  const conjunction = ` (${and}|[&+]) `;
  const names: Mention[] = [];
  singles.forEach((name, at) => {
    const previous = names.at(-1);
    const listGoesOn = isPhrase(textBetween(scanner, name, singles[at + 1]), `, |${conjunction}`);
    const joint = listGoesOn ? `, |${conjunction}` : conjunction;
    if (previous && isPhrase(textBetween(scanner, previous, name), joint)) {
      previous.end = name.end;
      previous.userIds = [...new Set([...previous.userIds, ...name.userIds])];
    } else {
      names.push(name);
    }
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
  const isNewClause = /[,;:.!?–@>→]| - /.test(textBetween(scanner, previous, name));
  return Boolean(previous && !isNewClause && opening(scanner, previous, words));
}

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
