import { type Day, plusDays } from '@baton/domain';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';

import { numberOf } from '../numbers';
import { anyOf, keysOf, once, TAKEN, valueIn } from '../phrases';
import { type Groups } from '../scanner';
import { type Landmark, type Vocabulary } from '../vocabulary';
import { comingWeekday, LANDMARKS, moved, nextMonday } from './calendar';
import { datePieces, type DayRule, type Occurrence, weekdayNumber } from './dayRule';

const STEPS = {
  workingDay: addBusinessDays,
  day: addDays,
  week: addWeeks,
  month: addMonths,
  year: addYears,
};
const STEP_UNITS = Object.keys(STEPS) as (keyof typeof STEPS)[];

function later(from: Day, groups: Groups, { amount }: Vocabulary): Day {
  const count = groups.count ? numberOf(groups.count, amount.numbers) : 1;
  const step = STEPS[STEP_UNITS.find((unit) => groups[unit]) ?? 'day'];
  return moved(from, (date) => step(date, count));
}

/** The day that the groups `near` or `weekday` name, else today. */
function namedDay({ today, groups: { near, weekday } }: Occurrence, words: Vocabulary): Day {
  if (weekday) return comingWeekday(today, weekdayNumber(weekday, words));
  return plusDays(today, valueIn(words.date.nearDays, near ?? '') ?? 0);
}

/** Where weekdays are written in lower case, "Domingo Herrera" and "Quinta das Oliveiras" are names. */
function isProperName(found: Occurrence, { date }: Vocabulary): boolean {
  const { scanner, lead } = found;
  if (date.capitalisesWeekdays || !scanner.isCapitalised(found.start)) return false;
  if (scanner.opensClause(found) || lead === 'by') return false;
  const next = scanner.ahead(found.end, '(d[aeo]s? )?(?<name>[a-z]+)');
  const hasSurname = next && scanner.isCapitalised(next.end - (next.groups.name?.length ?? 0));
  return hasSurname || (lead === 'none' && !scanner.behind(found.start, TAKEN));
}

/** "By Sat", "sat 10am" and "Sat at 10", but not "we sat at 3 desks". */
function isShortWeekday(found: Occurrence, { time }: Vocabulary): boolean {
  const { scanner, lead } = found;
  if (lead === 'by' || lead === 'on') return true;
  const isSetApart = scanner.opensClause(found) || scanner.isCapitalised(found.start);
  return Boolean(
    scanner.ahead(found.end, `\\d\\d?([:hu]\\d\\d| ?(${time.oClock}|[ap]m))`) ??
    (isSetApart && scanner.ahead(found.end, `(${time.at}) \\d\\S*`)),
  );
}

/** Days counted from today. A phrase comes before any shorter one that it holds. */
export const relativeRules = once((words: Vocabulary): DayRule[] => {
  const { date, amount } = words;
  const { count, month, of, partOfDay, ...pieces } = datePieces(words);
  const weekday = `(?<weekday>${pieces.weekday})`;
  const anyWeekday = `(?<weekday>${pieces.anyWeekday})`;
  const near = `(?<near>${keysOf(date.nearDays)})`;
  const link = `,? ${of}((${date.on}|${date.by}) ){0,2}`;
  const unit = anyOf(STEP_UNITS.map((name) => `(?<${name}>${amount.units[name]})`));
  // "For the month of March" and "in week 12" count nothing.
  const period = `((?<count>${count})[ '])${date.omitsOne ? '?' : ''}${unit}(?! (${month}|\\d+(?![\\d:])))`;

  const named: DayRule['read'] = (found) => namedDay(found, words);
  const inNextWeek: DayRule['read'] = (found) =>
    namedDay({ ...found, today: nextMonday(found.today) }, words);
  const counted: DayRule['read'] = (found) => later(namedDay(found, words), found.groups, words);
  const landmarks = Object.keys(LANDMARKS) as Landmark[];

  return [
    { phrase: `(${date.landmarks.nextWeek})${link}${anyWeekday}`, read: inNextWeek },
    {
      phrase: `${anyWeekday}( ${partOfDay})?${link}(${date.landmarks.nextWeek})`,
      read: inNextWeek,
    },
    { phrase: `(${date.thisWeek})${link}${anyWeekday}`, read: named },
    { phrase: `${anyWeekday}${link}(${date.thisWeek})`, read: named },
    {
      phrase: `((${date.within}) )?${period}'? ((${date.after}) (${near}|${weekday})|${date.fromNow})`,
      read: counted,
    },
    {
      phrase: `(${date.within}) ${period}${link}${weekday}`,
      read: (found) => {
        const thatWeek = nextMonday(plusDays(later(found.today, found.groups, words), -7));
        return found.groups.week ? namedDay({ ...found, today: thatWeek }, words) : undefined;
      },
    },
    { phrase: `((${near}|${weekday}) )?(${date.within}) ${period}`, read: counted },
    ...landmarks.map((landmark) => ({
      phrase: date.landmarks[landmark],
      read: ({ today }: Occurrence) => LANDMARKS[landmark](today),
    })),
    { phrase: `(${date.next}) ${anyWeekday}`, read: inNextWeek },
    {
      phrase: `${weekday} (${date.next})`,
      read: (found) => (date.isMonthFirst ? undefined : inNextWeek(found)),
    },
    { phrase: date.thisWeek, read: ({ today }) => LANDMARKS.endOfWeek(today) },
    { phrase: near, read: named, isNear: true },
    { phrase: date.yesterday, read: () => null },
    { phrase: weekday, read: (found) => (isProperName(found, words) ? undefined : named(found)) },
    {
      phrase: `(?<weekday>${anyOf(date.shortWeekdays)})`,
      read: (found) => (isShortWeekday(found, words) ? named(found) : undefined),
    },
  ];
});
