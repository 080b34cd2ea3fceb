import { type TimeOfDay } from '@baton/domain';

import { numberOf, numberPhrase } from './amounts';
import { type Vocabulary } from './language';
import { endsInPhrase, type Groups, isPhrase, type Scanner, TAKEN } from './scanner';

/** Nobody at work who says "at three" means the night. */
const EARLIEST_SPOKEN_HOUR = 7;

function timeOf(
  { hour = '', minute, half, past, am, pm }: Groups,
  words: Vocabulary,
): TimeOfDay | undefined {
  const stated = numberOf(hour, words);
  if (stated > 23) return undefined;
  const isSpoken = !minute && !am && stated > 0 && stated < EARLIEST_SPOKEN_HOUR;
  const shift = (pm ?? isSpoken) && stated < 12 ? 12 : am && stated === 12 ? -12 : 0;
  const hours = (stated + shift + (half ? 23 : 0)) % 24;
  return `${String(hours).padStart(2, '0')}:${(half ?? past) ? '30' : (minute ?? '00')}`;
}

/** "In two hours", as minutes from now. */
export function takeDelay(scanner: Scanner, words: Vocabulary): number | undefined {
  const { minute, hour } = words.units;
  const phrase = `(?<lead>${words.date.within}) (?<count>${numberPhrase(words)}) (?:(?<hours>${hour})|${minute})`;
  return scanner.take(phrase, ({ lead = '', count = '', hours }) => {
    // Where one word means both "in" and "at", hours are the clock's.
    if (hours && isPhrase(lead, words.time.at)) return undefined;
    return numberOf(count, words) * (hours ? 60 : 1);
  });
}

export function takeTime(scanner: Scanner, words: Vocabulary): TimeOfDay | undefined {
  const { at, oClock, morning, afternoon, noon, halfTo = '(?!)', halfPast = '(?!)' } = words.time;
  const lead = `(?<lead>(?:${at}|${words.date.lead}) )?`;
  const hour = `(?<half>(?:${halfTo}) )?(?<hour>${numberPhrase(words)})`;
  const minute = '(?:(?<mark>[:.h])(?<minute>[0-5]\\d))?';
  const suffix = `(?<unit> ?(?:${oClock}))?(?<past> (?:${halfPast}))?(?: ?(?:(?<am>${morning})|(?<pm>${afternoon})))?`;
  const endsClause = `(?=(?<last> ?(?:$|[,;${TAKEN}]))|)`;
  const clock = scanner.take(lead + hour + minute + suffix + endsClause, (groups, before) => {
    const { lead = '', mark, half, unit, am, pm } = groups;
    if (!lead && endsInPhrase(before, words.date.notAfter)) return undefined;
    // A bare number is a time only after "at", and then next to a day or at the end of a clause.
    const isTime =
      mark === ':' ||
      mark === 'h' ||
      (am ?? pm ?? half) ||
      (lead && unit) ||
      (endsInPhrase(lead, at) &&
        ((mark ?? groups.past ?? groups.last) !== undefined || before.endsWith(`${TAKEN} `)));
    return isTime ? timeOf(groups, words) : undefined;
  });
  return clock ?? scanner.take(`${lead}(?:${noon})`, () => '12:00');
}
