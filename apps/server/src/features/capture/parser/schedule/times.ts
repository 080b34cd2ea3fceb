import { type TimeOfDay } from '@baton/domain';

import { durationPhrase, minutesOf } from '../durations';
import {
  anyNumber,
  isLabelled,
  isMeasured,
  measurePhrase,
  numberOf,
  seemsCounted,
} from '../numbers';
import {
  anyOf,
  hasPhrase,
  isPhrase,
  keysOf,
  NEVER,
  once,
  PAUSE,
  TAKEN,
  UNREAD,
  valueIn,
} from '../phrases';
import { type Groups, type Match, type Scanner, type Span, widen } from '../scanner';
import { type Vocabulary } from '../vocabulary';
import { datePieces } from './dayRule';

const PARTS_OF_DAY = ['evening', 'afternoon', 'morning'] as const;
const DAY_MINUTES = 24 * 60;
/** Nobody at work who says "at three" means the night. */
const FIRST_SPOKEN_HOUR = 7;
/** A shift may well start at "5:30". */
const FIRST_WRITTEN_HOUR = 5;

const clockPhrases = once((words: Vocabulary) => {
  const { time, date, amount } = words;
  const { partOfDay } = datePieces(words);
  const { past = NEVER, to = NEVER, plus = NEVER, minus = NEVER, hours = [] } = time;
  const minuteUnit = `( ?(${amount.units.minute}))?`;
  const minutes = `\\d\\d?|${anyNumber(amount.numbers.slice(0, 29))}`;
  const hourWords = anyNumber([...amount.numbers.slice(0, 24), ...hours]);
  const counted = `(${measurePhrase(words)}|(?!(${words.functionWords}|${partOfDay}) )(${amount.plural ?? NEVER}))\\b`;
  return {
    clock: [
      `((?<early>${minutes})${minuteUnit} (${past}|(?<to>${to})) )?`,
      `((?<beforeHour>${keysOf(time.beforeHour ?? {})}) ?)?`,
      `((?<hour>\\d\\d?|${hourWords})((?<mark>[:.hu]| h )(?<minute>[0-5]\\d))?|(?<noon>${time.noon})(?! (${time.at}) )|(?<midnight>${time.midnight}))`,
      `(\\.? ?(?<unit>${time.oClock}))?`,
      `( (?<afterHour>${keysOf(time.afterHour ?? {})})`,
      `|(?<!\\d[:.hu]\\d\\d)[ -]((${plus}|(?<minus>${minus})) )?(?<late>[0-5]\\d|(?<=(${plus}|${minus}) )(${minutes})|${anyNumber(amount.numbers.slice(9))})${minuteUnit}(?! ${counted}))?`,
      `( ?(?<part>${partOfDay}))?`,
    ].join(''),
    lead: `((${time.at}|${time.by}|${date.by}|${date.for}|${partOfDay}|${time.noon}):?( |(?<=')|$)){1,3}`,
    trailer: anyOf([date.trailer, time.noon]),
  };
});

/** The hour on a 24-hour clock. */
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
function timeOf(groups: Groups, context: string[], words: Vocabulary): TimeOfDay | undefined {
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

/** A number without "at" is a time only where its form, or the day beside it, says so. */
function isUnintroducedTime(scanner: Scanner, clock: Match, words: Vocabulary): boolean {
  const { hour, mark, unit, part, beforeHour } = clock.groups;
  if (isLabelled(scanner, clock, words) && !unit && !part) return false;
  if (mark === '.' && !unit && !part) return scanner.touches(clock, TAKEN);
  if (mark === ':' || beforeHour || /^[ap]\.?m/.test(part ?? '')) return true;
  if (unit && !isPhrase(unit, words.amount.units.hour)) return true;
  if (part || !hour) return scanner.isAtEdge(clock);
  // "14h" is a time, and "2h" an estimate.
  const isLate = numberOf(hour, words.amount.numbers) >= FIRST_SPOKEN_HOUR;
  const isPlaced = scanner.touches(clock, TAKEN) || (unit?.length === 1 && scanner.isAtEdge(clock));
  return isLate && Boolean(mark ?? (unit && isPlaced));
}

/** After "at" a bare number may still count something: "look at 3 offers", "raise it by 10". */
function isIntroducedTime(scanner: Scanner, clock: Match, lead: Match, words: Vocabulary): boolean {
  const { hour, mark, unit, part, beforeHour, afterHour } = clock.groups;
  const { time, amount } = words;
  const isAt = scanner.behind(clock.start, time.at);
  if (!isAt && !scanner.behind(clock.start, time.by))
    return !hour || isUnintroducedTime(scanner, clock, words);
  if (!hour || (mark && mark !== '.') || (unit ?? part ?? beforeHour ?? afterHour)) return true;
  const isOrdinal = /^\. \p{Ll}/u.test(scanner.text.slice(clock.end, clock.end + 3));
  if (isOrdinal || hasPhrase(scanner.folded, amount.changes)) return false;
  if (mark || scanner.precedesPause(clock)) return true;
  const span = widen(clock, lead);
  const isPlaced = scanner.touches(span, TAKEN) || scanner.opensClause(span);
  if (!isAt) return scanner.touches(span, TAKEN) && !seemsCounted(scanner, clock, words);
  // In words, "at one" and "in the third" too often start another phrase.
  const isAddress = !words.person.capitalisesNouns && scanner.isCapitalised(clock.end + 1);
  return isPlaced || (/^\d/.test(hour) && !isAddress && !seemsCounted(scanner, clock, words));
}

function belongsToAnotherDay(scanner: Scanner, span: Span, { date }: Vocabulary): boolean {
  const isBeside =
    scanner.touches(span, UNREAD) ||
    scanner.ahead(span.end, `(${date.notAfter}) (${UNREAD}+|\\d\\d?${PAUSE})`);
  return Boolean(isBeside) && !scanner.touches(span, TAKEN);
}

export function takeTime(scanner: Scanner, words: Vocabulary): TimeOfDay | undefined {
  const phrases = clockPhrases(words);
  for (const clock of scanner.find(phrases.clock)) {
    if (!clock.groups.part && isMeasured(scanner, clock, words)) continue;
    const lead = scanner.behind(clock.start, phrases.lead);
    const isTime = lead
      ? isIntroducedTime(scanner, clock, lead, words)
      : !scanner.behind(clock.start, words.date.notAfter) &&
        isUnintroducedTime(scanner, clock, words);
    const isPartial = scanner.ahead(clock.end, keysOf(words.time.afterHour ?? {}));
    if (!isTime || isPartial) continue;
    const span = widen(clock, lead, scanner.ahead(clock.end, phrases.trailer));
    if (belongsToAnotherDay(scanner, span, words)) continue;
    const context = [clock.groups.part ?? '', lead?.text ?? '', ...scanner.taken];
    const time = timeOf(clock.groups, context, words);
    if (!time) continue;
    scanner.take(span);
    return time;
  }
  return undefined;
}

/** "In two hours", as minutes from now. */
export function takeDelay(scanner: Scanner, words: Vocabulary): number | undefined {
  const { date, time, amount } = words;
  const phrase = `(?<lead>(${date.within})( (${amount.estimateLead}))? )?${durationPhrase(words)}(?<tail> (${date.fromNow}))?`;
  for (const match of scanner.find(phrase)) {
    const { lead = '', tail, hours = '', count } = match.groups;
    const minutes = minutesOf(match.groups, words);
    // Czech "do 14 hodin" is by two o'clock, but "do 48 hodin" is within two days.
    const isClock =
      count &&
      minutes < DAY_MINUTES &&
      isPhrase(hours, time.oClock) &&
      hasPhrase(lead, `${time.at}|${time.by}`);
    if (!(lead || tail) || isClock) continue;
    scanner.take(match);
    return minutes;
  }
  return undefined;
}
