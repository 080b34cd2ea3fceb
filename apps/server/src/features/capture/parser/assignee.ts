import { type Member } from '@baton/domain';

import { type Vocabulary } from './language';
import { fitOfName, isExactFit, partsOfName, type Word, wordsIn } from './names';
import { endsInPhrase, isPhrase, pattern, type Scanner, TAKEN } from './scanner';

export type Colleague = Pick<Member, 'userId' | 'displayName' | 'nickname'>;

interface Mention {
  userIds: string[];
  start: number;
  end: number;
  isExact: boolean;
}

function mentionsIn(words: Word[], members: Colleague[], endings: string): Mention[] {
  const names = members.flatMap(({ userId, displayName, nickname }) => {
    const full = partsOfName(displayName);
    return [full, full.slice(0, 1), full.slice(-1), partsOfName(nickname)].map((parts) => ({
      userId,
      parts,
    }));
  });
  const mentions: Mention[] = [];
  words.forEach(({ start, text }, at) => {
    if (start < (mentions.at(-1)?.end ?? 0)) return;
    const fits = names
      .filter(({ parts }) => parts[0]?.[0] === text[0])
      .map((name) => ({ ...name, fit: fitOfName(words, at, name.parts, endings) }));
    const bestFit = Math.max(1, ...fits.map(({ fit }) => fit));
    const best = fits.filter(({ fit }) => fit === bestFit);
    const length = best[0]?.parts.length;
    if (!length) return;
    const userIds = [...new Set(best.map(({ userId }) => userId))];
    mentions.push({
      userIds,
      start,
      end: words[at + length - 1]?.end ?? start,
      isExact: isExactFit(bestFit, length),
    });
  });
  return mentions;
}

/** The span that hands the task over, or nothing when the person is only mentioned. */
function handOver(
  folded: string,
  mention: Mention,
  { person, filler, common }: Vocabulary,
): [number, number] | undefined {
  const [before, after] = [folded.slice(0, mention.start), folded.slice(mention.end)];
  if (/^['’]/.test(after)) return undefined;
  const clauseStart = `(?:^|[,;:.!–${TAKEN}]|- ) ?(?:(?:${filler}),? ){0,3}`;
  const request = pattern(
    `(?:@|(?:->|→) ?|\\b(?:${person.takesOver}) |(?<=${clauseStart})(?:${person.before}):? )$`,
  ).exec(before);
  const cue = pattern(`^,? (?:${person.after})(?= )`).exec(after);
  const opensClause = pattern(`${clauseStart}$`).test(before);
  const standsAlone = opensClause && pattern(`^ ?(?:$|[,;:.!–-])`).test(after);
  const isOrdinary = isPhrase(
    folded.slice(mention.start, mention.end),
    person.ordinaryWords ?? '(?!)',
  );
  const isSubject = opensClause
    ? !isOrdinary
    : person.hasCases && mention.isExact && !endsInPhrase(before, common);
  const followsVerb =
    person.isVerbSecond && pattern(`^${TAKEN}[ ${TAKEN}]* \\w+(?<!en) $`).test(before);
  const isAddressed = request ?? (standsAlone || isSubject || followsVerb || (cue && opensClause));
  return isAddressed
    ? [request?.index ?? mention.start, mention.end + (cue?.[0].length ?? 0)]
    : undefined;
}

/** The members who fit equally well: none, one, or several to choose from. */
export function takeAssignees(scanner: Scanner, words: Vocabulary, members: Colleague[]): string[] {
  for (const mention of mentionsIn(wordsIn(scanner.folded), members, words.person.endings)) {
    const span = handOver(scanner.folded, mention, words);
    if (!span) continue;
    scanner.remove(...span);
    return mention.userIds;
  }
  return [];
}
