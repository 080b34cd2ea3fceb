import { type Day } from '@baton/domain';

import { type Scanner, type Span } from '../scanner';
import { type Vocabulary } from '../vocabulary';
import { type Lead } from './dayRule';

export interface Candidate extends Span {
  /** Null for a date that is no deadline. */
  day: Day | null;
  lead: Lead;
  isNear: boolean;
}

const RANK = { by: 4, near: 3, on: 2, none: 2, for: 1, ruledOut: 0 };
const CLAUSE_BREAK = /[,;:!?–]|[.-] /;

/** Each negation or past verb speaks of one day in its clause: the next, or else the last. */
function ruledOutAmong(candidates: Candidate[], scanner: Scanner, { date }: Vocabulary): Span[] {
  const inOrder = candidates.toSorted((a, b) => a.start - b.start);
  return scanner.find(`${date.rulesOut}|${date.happened}`).flatMap((word) => {
    const inClause = inOrder.filter(({ start, end }) => {
      const between = scanner.folded.slice(Math.min(end, word.end), Math.max(start, word.start));
      return !CLAUSE_BREAK.test(between);
    });
    return inClause.find(({ end }) => end > word.start) ?? inClause.at(-1) ?? [];
  });
}

function rankOf({ lead, isNear }: Candidate, isRuledOut: boolean): number {
  // The negation beside "by Friday" may well belong to another word.
  if (isRuledOut) return lead === 'by' ? RANK.on : RANK.ruledOut;
  return isNear && RANK[lead] === RANK.on ? RANK.near : RANK[lead];
}

/** The deadline among the days of a sentence. Null when two are equally likely. */
export function chooseDay(
  candidates: Candidate[],
  scanner: Scanner,
  words: Vocabulary,
): Day | null | undefined {
  const possible = candidates.filter(({ day }) => day);
  if (possible.length < 2) return possible[0]?.day;
  const ruledOut = ruledOutAmong(candidates, scanner, words);
  const ranks = possible.map((candidate) => rankOf(candidate, ruledOut.includes(candidate)));
  const highest = Math.max(...ranks);
  const [best, ...rivals] = possible.filter((_, at) => ranks[at] === highest);
  return rivals.every(({ day }) => day === best?.day) ? best?.day : null;
}
