import { type Priority } from '@baton/domain';

import { anyOf, NEVER, type Phrase } from './phrases';
import { type Match, type Scanner, widen } from './scanner';
import { type Vocabulary } from './vocabulary';

/** Offices borrow these from English in every language. */
const BORROWED: Record<Exclude<Priority, 'normal'>, Phrase> = {
  low: 'low[ -]prio(rity)?|prio(rity)?:? low',
  urgent: String.raw`urgent|asap|a\.s\.a\.p\.?`,
  high: 'high[ -]prio(rity)?|prio(rity)?:? high',
};

/** Takes the cues with their leads. Each means `level`, or low when it is negated. */
function takeCues(
  scanner: Scanner,
  { priority }: Vocabulary,
  level: Priority,
  cues: Match[],
): Priority[] {
  const lead = `((${priority.lead}) ?){0,3}`;
  return cues.map((cue) => {
    const negation = scanner.behind(
      cue.start,
      `${lead}(${priority.negation})( (${priority.lead})){0,3}`,
    );
    const describesNoun =
      scanner.behind(cue.start, priority.article ?? NEVER) && !scanner.precedesPause(cue);
    if (describesNoun) scanner.keep(cue);
    else scanner.take(widen(cue, negation ?? scanner.behind(cue.start, lead)));
    return negation ? 'low' : level;
  });
}

/** "Important but not urgent" is high: a cue beats the denial of another. */
function strongest(levels: Priority[]): Priority | undefined {
  return (['urgent', 'high', 'low'] as const).find((level) => levels.includes(level));
}

/** "Important" counts only at the edge of a clause, and so not in "file the important letters". */
export function takePriority(scanner: Scanner, words: Vocabulary): Priority | undefined {
  const { priority } = words;
  const cued = (['low', 'urgent', 'high'] as const).flatMap((level) =>
    takeCues(scanner, words, level, scanner.find(anyOf([priority[level], BORROWED[level]]))),
  );
  const adjectives = scanner
    .find(priority.highAdjective)
    .filter(
      (cue) =>
        scanner.isAtEdge(cue) || scanner.behind(cue.start, `${priority.lead}|${priority.negation}`),
    );
  return strongest([...cued, ...takeCues(scanner, words, 'high', adjectives)]);
}
