import { anyOf, keysOf, once, type Phrase } from '../phrases';
import { type Scanner } from '../scanner';
import { type Vocabulary } from '../vocabulary';
import { datePieces } from './dayRule';

/** Schedules that a task cannot hold: "every other week", "first Monday of each month". */
const unsupportedSeries = once((words: Vocabulary): Phrase => {
  const { date, amount, recurrence, person } = words;
  const { weekday, count } = datePieces(words);
  const { day, week, month } = amount.units;
  return anyOf([
    `(${recurrence.every}) (${date.whichOne}|${count}) (${week}|${month}|(${day})(?!( \\S+){1,2} (${month})))`,
    `(${date.whichOne}) ${weekday}(( \\S+){1,2} (${month}))?`,
    `${weekday}(, ${weekday})* (${person.and}) ((${date.on}) )?${weekday}`,
  ]);
});

/** "From Monday to Wednesday", "9:00–11:30". */
const ranges = once((words: Vocabulary): Phrase => {
  const { date, time } = words;
  const { weekday, month, of, partOfDay } = datePieces(words);
  const clock = `\\d\\d?[:h]\\d\\d( ?(${time.oClock}|${partOfDay}))?`;
  const number = `\\d[\\d.:/h]*(${date.ordinalMark})?( \\d\\d?\\.)?( ?(${of}${month}|${time.oClock}|${partOfDay}))?`;
  const point = `(${weekday}|${keysOf(date.nearDays)}|(${month} )?${number})`;
  return anyOf([
    ...date.ranges.map(([from, to]) => `(${from}) ${point} (${to}) ${point}`),
    `${clock} ?[–-] ?${clock}`,
    `\\d\\d?\\.? ?– ?${number}`,
  ]);
});

export function leaveLookAlikes(scanner: Scanner, { date }: Vocabulary): void {
  for (const match of scanner.find(date.lookAlikes)) scanner.leaveUnread(match);
}

/** Answers whether there was one. */
export function leaveUnsupportedSeries(scanner: Scanner, words: Vocabulary): boolean {
  const matches = scanner.find(unsupportedSeries(words));
  for (const match of matches) scanner.leaveUnread(match);
  return matches.length > 0;
}

/** A range is no deadline, but the day beside a range of hours is: "9:00–11:30 tomorrow". */
export function leaveRanges(scanner: Scanner, words: Vocabulary): void {
  for (const match of scanner.find(ranges(words))) scanner.keep(match);
}
