import { type Day, plusDays, weekdayOf } from '@baton/domain';

import { isLabelled, isMeasured, seemsCounted } from '../numbers';
import { anyOf, NEVER, once, placeIn, TAKEN } from '../phrases';
import { type Vocabulary } from '../vocabulary';
import { calendarDay, comingDayOfMonth, endOfNamedMonth, LANDMARKS } from './calendar';
import { isInSpokenClock } from './clock';
import {
  datePieces,
  dayNumber,
  type DayRule,
  HIGHEST_SMALL_NUMBER,
  type Occurrence,
  weekdayNumber,
} from './dayRule';
import { numericDay } from './numericDates';

function writtenDay(found: Occurrence, words: Vocabulary): Day | null {
  const { month = '', year } = found.groups;
  const monthNumber = placeIn(words.date.months, month);
  return calendarDay(found.today, dayNumber(found, words), monthNumber, year) ?? null;
}

/** "Friday the 13th" is the 13th of this month or the next, if that is a Friday. */
function weekdayWithNumber(found: Occurrence, words: Vocabulary): Day | null | undefined {
  const { scanner, today, groups } = found;
  const saysOtherwise = `${words.amount.labels}|${words.time.oClock}|${datePieces(words).partOfDay}`;
  if (isMeasured(scanner, found, words) || scanner.ahead(found.end, saysOtherwise))
    return undefined;
  const isMarked = groups.article ?? groups.mark?.replace('.', '');
  if (!isMarked && seemsCounted(scanner, found, words)) return undefined;
  const date = dayNumber(found, words);
  const first = comingDayOfMonth(today, date);
  const second = first && comingDayOfMonth(plusDays(first, 1), date);
  const weekday = weekdayNumber(groups.weekday ?? '', words);
  const day = [first, second].find((candidate) => candidate && weekdayOf(candidate) === weekday);
  const endsPhrase = scanner.precedesPause(found) || scanner.ahead(found.end, words.time.at);
  return day ?? (endsPhrase ? null : undefined);
}

/** Dates with a month, the surest form first. */
export const calendarRules = once((words: Vocabulary): DayRule[] => {
  const { date } = words;
  const { anyWeekday, dayOfMonth, month, of } = datePieces(words);
  const abbreviationDot = `(?<=\\b(${anyOf(date.shortWeekdays)}))\\.`;
  const namedWeekday = `(?<weekday>${anyWeekday})(${abbreviationDot})?,? `;
  const weekday = `(${namedWeekday})?`;
  const year = `((,? ${of}|[-/])(?<year>20\\d\\d))?`;
  const article = `(?<article>(${date.article ?? NEVER}) ?)?`;
  const monthFirst: DayRule = {
    phrase: `${weekday}(?<month>${month})\\.? ${dayOfMonth}${year}`,
    read: (found) =>
      found.lead === 'none' && !found.groups.mark && seemsCounted(found.scanner, found, words)
        ? undefined
        : writtenDay(found, words),
  };
  return [
    {
      phrase: `(?<year>20\\d\\d)[-/](?<month>\\d\\d)[-/](?<day>\\d\\d)`,
      read: (found) => {
        const { day, month, year } = found.groups;
        if (found.lead === 'none' && isLabelled(found.scanner, found, words)) return undefined;
        return calendarDay(found.today, Number(day), Number(month), year) ?? null;
      },
    },
    {
      phrase: `${weekday}${dayOfMonth}[ /-]?${of}(?<month>${month})${year}`,
      read: (found) => writtenDay(found, words),
    },
    ...(date.isMonthFirst ? [monthFirst] : []),
    {
      phrase:
        `${weekday}${article}(?<first>\\d\\d?)(?<separator>[./-])((?<=\\.) (?=\\d\\d?\\.))?(?<second>\\d\\d?)` +
        `(\\k<separator>((?<=\\.) (?=20\\d\\d))?(?<year>(20)?\\d\\d)|(?<closing>\\.))?`,
      read: (found) => numericDay(found, words),
    },
    {
      phrase: `(${date.endOf}) ?(?<month>${month})`,
      read: ({ today, groups }) => endOfNamedMonth(today, placeIn(date.months, groups.month ?? '')),
    },
    {
      phrase: `${dayOfMonth}( (${words.amount.units.day}))? ((?<next>${of}(${date.landmarks.nextMonth}))|${date.ofMonth})`,
      read: (found) => {
        const from = found.groups.next ? LANDMARKS.nextMonth(found.today) : found.today;
        return comingDayOfMonth(from, dayNumber(found, words)) ?? null;
      },
    },
    {
      phrase: `${namedWeekday}${dayOfMonth}`,
      read: (found) => weekdayWithNumber(found, words),
    },
  ];
});

function isDayOfMonth(found: Occurrence, words: Vocabulary): boolean {
  const { scanner, lead, groups } = found;
  const { article, mark, ordinal } = groups;
  const { amount, time, functionWords } = words;
  if (isMeasured(scanner, found, words) || scanner.ahead(found.end, amount.labels)) return false;
  if (found.isMonthly && scanner.touches(found, TAKEN)) {
    return Boolean(article ?? mark ?? ordinal) || lead !== 'none';
  }
  if (scanner.behind(found.start, time.at)) return false;
  const isHigh = dayNumber(found, words) > HIGHEST_SMALL_NUMBER;
  if (ordinal && lead !== 'by' && !isHigh) return false;
  if (article && words.date.hasCardinalDays) {
    return (lead !== 'none' || scanner.isAtEdge(found)) && !seemsCounted(scanner, found, words);
  }
  if (!(mark ?? ordinal) || lead === 'none' || (lead === 'for' && !article)) return false;
  const endsPhrase = scanner.precedesPause(found) || scanner.ahead(found.end, functionWords);
  return Boolean(endsPhrase) || (isHigh && lead !== 'for');
}

/** "By the 25th". It is tried only when nothing else in the sentence is a day. */
export const dayOfMonthRule = once((words: Vocabulary): DayRule => ({
  phrase: `${datePieces(words).dayOfMonth}( (${words.amount.units.day})(?= ${TAKEN}))?`,
  read: (found) =>
    isDayOfMonth(found, words) && !isInSpokenClock(found.scanner, found, words)
      ? comingDayOfMonth(found.today, dayNumber(found, words))
      : undefined,
}));
