import { type Member } from '@baton/domain';

import { mayOccurIn, partsOfName, rootOf, stemsOf, type Word, wordsIn } from '../names';
import { framed, isPhrase, NEVER } from '../phrases';
import { type Scanner, type Span, widen } from '../scanner';
import { type Declension, type Vocabulary } from '../vocabulary';

export type Colleague = Pick<Member, 'userId' | 'displayName' | 'nickname'>;

/** A name in the sentence, with the members whom it fits equally well. */
export interface Mention extends Span {
  userIds: string[];
  isExact: boolean;
  kind: NameKind;
}

type NameKind = 'full' | 'first' | 'surname' | 'initial';

interface Name {
  userId: string;
  kind: NameKind;
  parts: string[];
}

/** Above any inflected fit, which is lower the later its rule is listed. */
const EXACT = 100;

const endingIn = framed((ending) => `^(?<root>.*?)${ending}$`);

function namesOf({ userId, displayName, nickname }: Colleague): Name[] {
  const full = partsOfName(displayName);
  const [first = '', surname = ''] = [full[0], full.at(-1)];
  const names: Name[] = [{ userId, kind: 'first', parts: [first] }];
  if (nickname) names.push({ userId, kind: 'first', parts: partsOfName(nickname) });
  if (full.length > 1) {
    names.push(
      { userId, kind: 'full', parts: [first, surname] },
      { userId, kind: 'full', parts: [surname, first] },
      { userId, kind: 'surname', parts: [surname] },
      { userId, kind: 'initial', parts: [first, surname.charAt(0)] },
    );
  }
  if (full.length > 2) {
    names.push(
      { userId, kind: 'full', parts: full },
      { userId, kind: 'full', parts: full.slice(0, 2) },
      { userId, kind: 'surname', parts: full.slice(1) },
    );
  }
  return names;
}

/** A keyboard without umlauts writes Jürgen as Juergen. */
function withUmlautsSpelledOut(members: Colleague[]): Colleague[] {
  const respelled = members
    .filter(({ displayName }) => /[äöü]/i.test(displayName))
    .map((member) => ({ ...member, displayName: member.displayName.replace(/[äöü]/gi, '$&e') }));
  return [...members, ...respelled];
}

function fitOfWord(word: string, part: string, declension: Declension): number {
  if (word === part) return EXACT;
  const stems = stemsOf(part, word);
  if (stems.length === 0) return 0;
  const rule = declension.findIndex(([ending, replacements]) =>
    stems.some((stem) => {
      const root = endingIn(ending).exec(stem)?.groups?.root;
      return root && word.startsWith(root) && isPhrase(word.slice(root.length), replacements);
    }),
  );
  return rule < 0 ? 0 : EXACT - 1 - rule;
}

/** "Petře" calls Petr, but after "give" it means Petra, so the context orders the cases. */
function declensionAt(scanner: Scanner, word: Word, { person }: Vocabulary): Declension {
  if (!person.cases) return [];
  const { vocative, object } = person.cases;
  const isObject =
    /[ěę]/.test(scanner.text.charAt(word.end - 1)) ||
    scanner.behind(word.start, `${person.asks}|${person.assigns}|${person.takesOver}`) ||
    scanner.ahead(word.end, person.isGiven ?? NEVER);
  return isObject ? [...object, ...vocative] : [...vocative, ...object];
}

/** "Eva K" or "eva k.", and not a one-letter word. */
function isInitial(scanner: Scanner, letter: Word | undefined): boolean {
  return /^(\p{Lu}(?!['’])|.\.)/u.test(scanner.text.slice(letter?.start, (letter?.end ?? 0) + 1));
}

function mentionAt(
  scanner: Scanner,
  words: Vocabulary,
  following: [Word, ...Word[]],
  names: Name[],
): Mention | undefined {
  const [word] = following;
  const alike = names.filter(({ parts }) => parts[0] && word.text.startsWith(rootOf(parts[0])));
  if (alike.length === 0) return undefined;
  const declension = declensionAt(scanner, word, words);
  const fitting = alike.flatMap((name) => {
    if (name.kind === 'initial' && !isInitial(scanner, following[1])) return [];
    const fits = name.parts.map((part, at) =>
      fitOfWord(following[at]?.text ?? '', part, declension),
    );
    return fits.includes(0) ? [] : [{ ...name, fit: fits.reduce((sum, fit) => sum + fit) }];
  });
  const [best] = fitting.sort((a, b) => b.fit - a.fit);
  if (!best) return undefined;
  const span = widen(word, undefined, following[best.parts.length - 1]);
  const hasDot = best.kind === 'initial' && scanner.folded[span.end] === '.';
  return {
    start: span.start,
    end: span.end + Number(hasDot),
    userIds: [
      ...new Set(fitting.filter(({ fit }) => fit === best.fit).map(({ userId }) => userId)),
    ],
    isExact: best.fit === EXACT * best.parts.length,
    kind: best.kind,
  };
}

/** Every member's name in the sentence. More words beat fewer, and an exact form an inflected one. */
export function mentionsIn(scanner: Scanner, words: Vocabulary, members: Colleague[]): Mention[] {
  const sentence = wordsIn(scanner.folded);
  const names = withUmlautsSpelledOut(members)
    .filter(({ displayName, nickname }) =>
      [displayName, nickname].some((name) => name && mayOccurIn(scanner.folded, name)),
    )
    .flatMap(namesOf);
  const mentions: Mention[] = [];
  sentence.forEach((word, at) => {
    if (word.start < (mentions.at(-1)?.end ?? 0)) return;
    const mention = mentionAt(scanner, words, [word, ...sentence.slice(at + 1)], names);
    if (mention) mentions.push(mention);
  });
  return mentions;
}
