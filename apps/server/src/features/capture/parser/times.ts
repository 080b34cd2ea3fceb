import { type TimeOfDay } from '@baton/domain';

import { numberOf, numberPhrase } from './amounts';
import { type Vocabulary } from './language';
import { endsInPhrase, type Groups, type Scanner, TAKEN } from './scanner';

/** Nobody at work who says "at three" means the night. */
const EARLIEST_SPOKEN_HOUR = 7;

function timeOf(
  { hour = '', minute, half, am, pm }: Groups,
  words: Vocabulary,
): TimeOfDay | undefined {
  const stated = numberOf(hour, words);
  if (stated > 23) return undefined;
  const isSpoken = !minute && !am && stated > 0 && stated < EARLIEST_SPOKEN_HOUR;
  const shift = (pm ?? isSpoken) && stated < 12 ? 12 : am && stated === 12 ? -12 : 0;
  const hours = (stated + shift + (half ? 23 : 0)) % 24;
  return `${String(hours).padStart(2, '0')}:${half ? '30' : (minute ?? '00')}`;
}

export function takeTime(scanner: Scanner, words: Vocabulary): TimeOfDay | undefined {
  const { at, oClock, morning, afternoon, noon, halfTo = '(?!)' } = words.time;
  const lead = `(?<lead>(?:${at}|${words.date.lead}) )?`;
  const hour = `(?<half>(?:${halfTo}) )?(?<hour>${numberPhrase(words)})`;
  const minute = '(?:(?<mark>[:.h])(?<minute>[0-5]\\d))?';
  const suffix = `(?<unit> ?(?:${oClock}))?(?: ?(?:(?<am>${morning})|(?<pm>${afternoon})))?`;
  const endsClause = `(?=(?<last> ?(?:$|[,;${TAKEN}]))?)`;
  const clock = scanner.take(lead + hour + minute + suffix + endsClause, (groups, before) => {
    const { lead = '', mark, half, unit, am, pm } = groups;
    if (!lead && endsInPhrase(before, words.date.notAfter)) return undefined;
    // A bare number is a time only between "at" and the end of a clause.
    const isTime =
      mark === ':' ||
      mark === 'h' ||
      (am ?? pm ?? half) ||
      (lead && unit) ||
      (endsInPhrase(lead, at) && (mark ?? groups.last));
    return isTime ? timeOf(groups, words) : undefined;
  });
  return clock ?? scanner.take(`${lead}(?:${noon})`, () => '12:00');
}
