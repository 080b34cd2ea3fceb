import { dateToDay, type Day, dayToDate, mondayOf, plusDays, weekdayOf } from '@baton/domain';
import { addMonths } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import { numberOf, numberPhrase } from './amounts';
import { type Phrase, type Vocabulary } from './language';
import { anyOf, endsInPhrase, type Groups, placeIn, type Scanner } from './scanner';

const FRIDAY = 5;

/** The coming such weekday, today included. */
export function comingWeekday(today: Day, weekday: number): Day {
  return plusDays(today, (weekday - weekdayOf(today) + 7) % 7);
}

/** The coming such day of a month, today included. */
export function comingDayOfMonth(today: Day, dayOfMonth: number): Day {
  return dayToDate(today).getDate() === dayOfMonth
    ? today
    : comingDayOfMonth(plusDays(today, 1), dayOfMonth);
}

/** Without a year, the next time that the date comes round. */
function calendarDay(today: Day, date: number, month: number, year?: string): Day | undefined {
  const thisYear = dayToDate(today).getFullYear();
  const years = year ? [Number(year.padStart(4, '20'))] : [thisYear, thisYear + 1];
  return years
    .filter((candidate) => isExists(candidate, month - 1, date))
    .map((candidate) => dateToDay(new Date(candidate, month - 1, date, 12)))
    .find((day) => year ?? day >= today);
}

type DayRule = [Phrase, (groups: Groups) => Day | undefined];

function calendarRules({ date, numbers }: Vocabulary, today: Day): DayRule[] {
  const weekday = `(?:${anyOf(date.weekdays)},? (?:(?:${date.lead}) )?)?`;
  // Only the first twenty are single words, so one that follows another is left alone.
  const ordinals = (date.ordinals ?? numbers).map(
    (word) => `(?<!eho |ego | y | e |twenty )(?:${word})`,
  );
  const dayOfMonth = `(?<day>\\d\\d?|${anyOf(ordinals)})(?:\\.|st|nd|rd|th|er)?`;
  const monthName = `(?<month>${anyOf(date.months)})`;
  const year = '(?:,? (?:de )?(?<year>20\\d\\d))?';
  const written = ({ day = '', month = '', year }: Groups): Day | undefined =>
    calendarDay(today, placeIn(ordinals, day) || Number(day), placeIn(date.months, month), year);
  const numeric = ({ day, month, year }: Groups): Day | undefined =>
    calendarDay(today, Number(day), Number(month), year);
  const slashed = (groups: Groups): Day | undefined => {
    // "3/4" alone is as likely a fraction.
    if (!groups.lead && !groups.year) return undefined;
    const swapped = numeric({ ...groups, day: groups.month, month: groups.day });
    return date.isMonthFirst ? (swapped ?? numeric(groups)) : numeric(groups);
  };
  return [
    ['(?<year>20\\d\\d)-(?<month>\\d\\d)-(?<day>\\d\\d)', numeric],
    [
      '(?<day>\\d\\d?)[-.](?<month>\\d\\d?)[-.](?<year>20\\d\\d)',
      date.isMonthFirst ? slashed : numeric,
    ],
    [`${weekday}${dayOfMonth} ?(?:of |de )?${monthName}${year}`, written],
    [
      `${weekday}${monthName} ${dayOfMonth}${year}`,
      (groups) => (date.isMonthFirst ? written(groups) : undefined),
    ],
    [`${weekday}(?<day>\\d\\d?)\\. ?(?<month>\\d\\d?)\\.(?: ?(?<year>20\\d\\d))?`, numeric],
    [`${weekday}(?<day>\\d\\d?)/(?<month>\\d\\d?)(?:/(?<year>(?:20)?\\d\\d))?`, slashed],
    // Only at the end of a clause: "on the 3rd floor" is no date.
    [
      `${weekday}(?<day>[12]?[1-9]|[123]0|31)(?:st|nd|rd|th)(?= ?(?:$|[,;.?!]|at ))`,
      ({ lead, day }) => (lead ? comingDayOfMonth(today, Number(day)) : undefined),
    ],
  ];
}

function relativeRules(words: Vocabulary, today: Day): DayRule[] {
  const { date, units } = words;
  const weekday = `(?<weekday>${anyOf(date.weekdays)})`;
  const nextMonday = plusDays(mondayOf(today), 7);
  const inNextWeek = ({ weekday = '' }: Groups): Day =>
    comingWeekday(nextMonday, placeIn(date.weekdays, weekday));
  const later = ({ count, days, weeks }: Groups): Day => {
    const amount = count ? numberOf(count, words) : 1;
    if (days ?? weeks) return plusDays(today, amount * (weeks ? 7 : 1));
    return dateToDay(addMonths(dayToDate(today), amount));
  };
  return [
    [`(?:${date.next}|(?:${date.nextWeek})(?: (?:${date.lead}))?) ${weekday}`, inNextWeek],
    [`${weekday} (?:(?:(?:${date.lead}) )?(?:${date.nextWeek})|${date.next})`, inNextWeek],
    [
      `(?:${date.within}) (?:(?<count>${numberPhrase(words)}) )?(?:(?<days>${units.day})|(?<weeks>${units.week})|${units.month})`,
      later,
    ],
    [date.endOfWeek, () => comingWeekday(today, FRIDAY)],
    [date.endOfMonth, () => dateToDay(lastDayOfMonth(dayToDate(today)))],
    [date.nextWeek, () => nextMonday],
    [
      `(?<near>${anyOf(date.nearDays)})`,
      ({ near = '' }) => plusDays(today, placeIn(date.nearDays, near) - 1),
    ],
    [weekday, ({ weekday = '' }) => comingWeekday(today, placeIn(date.weekdays, weekday))],
  ];
}

export function takeDay(scanner: Scanner, words: Vocabulary, today: Day): Day | undefined {
  const { date, time } = words;
  const lead = `(?<lead>(?:(?:${date.lead}):? ){1,3})?`;
  const partOfDay = `(?: (?:${time.morning}|${time.afternoon}))?`;
  for (const [phrase, read] of [...calendarRules(words, today), ...relativeRules(words, today)]) {
    const day = scanner.take(`${lead}(?:${phrase})${partOfDay}`, (groups, before) => {
      const typed = scanner.text.charAt(before.length + (groups.lead?.length ?? 0));
      const isName =
        groups.weekday &&
        !date.capitalisesWeekdays &&
        /\w $/.test(before + (groups.lead ?? '')) &&
        /\p{Lu}/u.test(typed);
      return isName || (!groups.lead && endsInPhrase(before, date.notAfter))
        ? undefined
        : read(groups);
    });
    if (day) return day;
  }
  return undefined;
}
