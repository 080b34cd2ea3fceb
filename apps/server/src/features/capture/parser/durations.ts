import { LIMITS } from '@baton/domain';

import { anyNumber, numberOf } from './numbers';
import { keysOf, once, type Phrase, valueIn } from './phrases';
import { type Groups, type Match, type Scanner, widen } from './scanner';
import { type Vocabulary } from './vocabulary';

/** "Half an hour", "1.5 h", "1h30", "two hours 15 minutes", "45 min". */
export const durationPhrase = once(({ amount, person }: Vocabulary): Phrase => {
  const { minute, hour } = amount.units;
  const count = `(?<count>\\d\\d?[.,]\\d\\d?|\\d{1,3}|${anyNumber(amount.numbers)})`;
  const extra = `(?<extra>(?<=h)[0-5]\\d|( (${person.and}))? \\d\\d?(?= ?(${minute})\\b))( ?(${minute}))?`;
  return `((?<named>${keysOf(amount.durations)})|${count}[ ']?((?<hours>${hour})(${extra})?|${minute}))`;
});

export function minutesOf({ named, count, hours, extra }: Groups, { amount }: Vocabulary): number {
  if (named) return valueIn(amount.durations, named) ?? 0;
  const minutes = numberOf(count ?? '', amount.numbers) * (hours ? 60 : 1);
  return Math.round(minutes) + Number(extra?.replace(/\D/g, '') ?? 0);
}

function durationsIn(scanner: Scanner, words: Vocabulary): (Match & { minutes: number })[] {
  return scanner
    .find(durationPhrase(words))
    .map((match) => ({ ...match, minutes: minutesOf(match.groups, words) }))
    .filter(({ minutes }) => minutes > 0 && minutes <= LIMITS.estimateMinutes);
}

/** "Takes about 2 hours". It is read before the time of day, which may look the same. */
export function takeIntroducedEstimate(scanner: Scanner, words: Vocabulary): number | undefined {
  const { amount, date, time } = words;
  for (const duration of durationsIn(scanner, words)) {
    const lead = scanner.behind(duration.start, `((${amount.estimateLead}|~):? ?){1,4}`);
    if (!lead || scanner.behind(lead.start, `${date.within}|${time.at}`)) continue;
    const tail = scanner.opensClause(lead)
      ? scanner.ahead(duration.end, amount.spentOn)
      : undefined;
    scanner.take(widen(duration, lead, tail));
    return duration.minutes;
  }
  return undefined;
}

/** "For half an hour", or a duration at either end of a clause. It is read after the time of day. */
export function takeBareEstimate(scanner: Scanner, words: Vocabulary): number | undefined {
  const { amount, functionWords } = words;
  for (const duration of durationsIn(scanner, words)) {
    const lead = scanner.behind(duration.start, amount.lasting);
    const opens = scanner.opensClause(widen(duration, lead));
    const tail = scanner.ahead(duration.end, opens ? amount.spentOn : amount.estimateLead);
    const span = widen(duration, lead, tail);
    const ends = scanner.precedesPause(span) && !scanner.behind(span.start, functionWords);
    if (!lead && !opens && !ends) continue;
    scanner.take(span);
    return duration.minutes;
  }
  return undefined;
}
