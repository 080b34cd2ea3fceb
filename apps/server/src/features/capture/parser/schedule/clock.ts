import { type TimeOfDay } from '@baton/domain';

import { anyNumber, measurePhrase, numberOf } from '../numbers';
import { hasPhrase, keysOf, NEVER, once, type Phrase, valueIn } from '../phrases';
import { type Groups, type Scanner, type Span } from '../scanner';
import { type Vocabulary } from '../vocabulary';
import { datePieces } from './dayRule';

const PARTS_OF_DAY = ['evening', 'afternoon', 'morning'] as const;
export const DAY_MINUTES = 24 * 60;
/** Nobody at work who says "at three" means the night. */
export const FIRST_SPOKEN_HOUR = 7;
/** A shift may well start at "5:30". */
const FIRST_WRITTEN_HOUR = 5;

/** Anything that could be a time of day, down to a bare number. */
export const clockPhrase = once((words: Vocabulary): Phrase => {
  const { time, amount, functionWords } = words;
  const { partOfDay } = datePieces(words);
  const { past = NEVER, to = NEVER, plus = NEVER, minus = NEVER, hours = [] } = time;
  const minuteUnit = `( ?(${amount.units.minute}))?`;
  const fewMinutes = `\\d\\d?|${anyNumber(amount.numbers.slice(0, 29))}`;
  const countedNoun = `(?!(${functionWords}|${partOfDay}) )(${amount.plural ?? NEVER})`;

  // "Ten past", "half past".
  const early = `(?<early>${fewMinutes})${minuteUnit} (${past}|(?<to>${to})) `;
  const beforeHour = `(?<beforeHour>${keysOf(time.beforeHour ?? {})}) ?`;
  // "Three", "15:30", "noon".
  const hour = `(?<hour>\\d\\d?|${anyNumber([...amount.numbers.slice(0, 24), ...hours])})`;
  const minute = `(?<mark>[:.hu]| h )(?<minute>[0-5]\\d)`;
  const anotherHour = `(${time.at}) |\\d[\\d:.]* ?(${time.oClock})\\b`;
  const named = `(?<noon>${time.noon})(?! (${anotherHour}))|(?<midnight>${time.midnight})`;
  const unit = `\\.? ?(?<unit>${time.oClock})`;
  // "Y media", "menos diez", "thirty", but not the twenty of "at three twenty boxes".
  const afterHour = ` (?<afterHour>${keysOf(time.afterHour ?? {})})`;
  const sign = `((${plus}|(?<minus>${minus})) )?`;
  const manyMinutes = `[0-5]\\d|${anyNumber(amount.numbers.slice(9))}`;
  const late =
    `(?<!\\d[:.hu]\\d\\d)[ -]${sign}(?<late>${manyMinutes}|(?<=(${plus}|${minus}) )(${fewMinutes}))` +
    `${minuteUnit}(?! (${measurePhrase(words)}|${countedNoun})\\b)`;

  return (
    `(${early})?(${beforeHour})?(${hour}(${minute})?|${named})(${unit})?` +
    `(${afterHour}|${late})?( ?(?<part>${partOfDay}))?`
  );
});

/** The twelve of "ten to twelve" is no day of the month, and its ten minutes are no delay. */
export function isInSpokenClock(scanner: Scanner, span: Span, words: Vocabulary): boolean {
  return scanner
    .find(clockPhrase(words))
    .some(
      ({ start, end, groups }) =>
        (groups.early ?? groups.beforeHour) && start < span.end && span.start < end,
    );
}

/** The hour on a 24-hour clock. The first text in `context` to name a part of the day decides. */
function hourOf(groups: Groups, context: string[], { time, amount }: Vocabulary): number {
  const { hour = '', minute, unit, noon } = groups;
  if (!hour) return noon ? 12 : 24;
  const stated = numberOf(hour, amount.numbers) || numberOf(hour, time.hours ?? []);
  const [part] = context.flatMap((text) =>
    PARTS_OF_DAY.filter((name) => hasPhrase(text, time[name])),
  );
  if (stated > 12 || stated === 0) return stated;
  if (part === 'morning') return stated === 12 && /^a\.?m/.test(groups.part ?? '') ? 0 : stated;
  if (part === 'afternoon') return (stated % 12) + 12;
  if (part === 'evening') return stated < FIRST_WRITTEN_HOUR ? stated : stated + 12;
  const isWritten = (minute !== undefined || unit === 'h') && !time.hasTwelveHours;
  const firstHour = isWritten ? FIRST_WRITTEN_HOUR : FIRST_SPOKEN_HOUR;
  return stated < firstHour && !hour.startsWith('0') ? stated + 12 : stated;
}

/** Midnight is the day's last minute, so that "Friday at midnight" stays on Friday. */
export function timeOf(
  groups: Groups,
  context: string[],
  words: Vocabulary,
): TimeOfDay | undefined {
  const { early, to, beforeHour = '', minute, afterHour = '', late, minus } = groups;
  const { time, amount } = words;
  const total =
    hourOf(groups, context, words) * 60 +
    Number(minute ?? 0) +
    (valueIn(time.beforeHour ?? {}, beforeHour) ?? 0) +
    (valueIn(time.afterHour ?? {}, afterHour) ?? 0) +
    (early ? numberOf(early, amount.numbers) * (to ? -1 : 1) : 0) +
    (late ? numberOf(late, amount.numbers) * (minus ? -1 : 1) : 0);
  if (total < 0 || total > DAY_MINUTES) return undefined;
  const minutes = Math.min(total, DAY_MINUTES - 1);
  const parts = [Math.floor(minutes / 60), minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
