import { type Day, isWorkingDay, nextWorkingDay, type RecurrenceRule } from '@baton/domain';

import { isMeasured } from '../numbers';
import { anyOf, isPhrase, NEVER, once, type Phrase, placeIn } from '../phrases';
import { type Match, type Scanner, widen } from '../scanner';
import { type Vocabulary } from '../vocabulary';
import { comingDayOfMonth, comingWeekday, LANDMARKS } from './calendar';
import { datePieces, dayNumber, HIGHEST_SMALL_NUMBER, weekdayNumber } from './dayRule';

interface Repetition {
  rule: RecurrenceRule;
  /** The first occurrence on or after a day. */
  firstFrom: (day: Day) => Day;
}

interface RepetitionRule {
  phrase: Phrase;
  read: (match: Match, scanner: Scanner) => Repetition | undefined;
}

const sameDay = (day: Day): Day => day;

const NO_REPETITION: Repetition = { rule: 'none', firstFrom: sameDay };

function weeklyOn(weekday: number): Repetition {
  return { rule: 'weekly', firstFrom: (day) => comingWeekday(day, weekday) };
}

/** "Every 15th", but not "every third pallet". */
function monthlyOn(match: Match, scanner: Scanner, words: Vocabulary): Repetition | undefined {
  const { ofMonth, article = '', mark, ordinal } = match.groups;
  const date = dayNumber(match, words);
  const saysDay =
    isPhrase(article.trim(), words.amount.units.day) && !isMeasured(scanner, match, words);
  const isOrdinal =
    (mark ?? ordinal) && (date > HIGHEST_SMALL_NUMBER || scanner.precedesPause(match));
  if (date < 1 || date > 31 || !(ofMonth ?? (saysDay || isOrdinal))) return undefined;
  return { rule: 'monthly', firstFrom: (day) => comingDayOfMonth(day, date) ?? day };
}

const repetitionRules = once((words: Vocabulary): RepetitionRule[] => {
  const { recurrence, date, amount } = words;
  const { every, onWeekdays = [NEVER] } = recurrence;
  const { weekday, dayOfMonth } = datePieces(words);
  const plain = (phrase: Phrase, rule: RecurrenceRule, firstFrom = sameDay): RepetitionRule => ({
    phrase,
    read: () => ({ rule, firstFrom }),
  });
  return [
    plain(recurrence.weekdays, 'weekdays', (day) =>
      isWorkingDay(day) ? day : nextWorkingDay(day),
    ),
    {
      phrase: `(${every}) (?<name>${weekday})`,
      read: ({ groups }) => weeklyOn(weekdayNumber(groups.name ?? '', words)),
    },
    {
      phrase: `((${every}) )?(?<name>${anyOf(onWeekdays)})`,
      read: ({ groups }) => weeklyOn(placeIn(onWeekdays, groups.name ?? '')),
    },
    plain(recurrence.monthEnd, 'monthly', LANDMARKS.endOfMonth),
    {
      phrase: `(${every}) ${dayOfMonth}(?<ofMonth>( (${amount.units.day}))? (${date.ofMonth}|${recurrence.monthly}))?`,
      read: (match, scanner) => monthlyOn(match, scanner, words),
    },
    plain(recurrence.daily, 'daily'),
    plain(recurrence.weekly, 'weekly'),
    plain(recurrence.monthly, 'monthly'),
  ];
});

export function takeRepetition(scanner: Scanner, words: Vocabulary): Repetition {
  const { recurrence, date } = words;
  for (const { phrase, read } of repetitionRules(words)) {
    for (const match of scanner.find(phrase)) {
      const describes =
        scanner.behind(match.start, date.notAfter) ??
        recurrence.adjective?.test(scanner.text.slice(match.start, match.end));
      const repetition = describes ? undefined : read(match, scanner);
      if (!repetition) continue;
      const lead = scanner.behind(match.start, `${date.by}|${date.on}`);
      scanner.take(widen(match, lead, scanner.ahead(match.end, datePieces(words).partOfDay)));
      // "Weekly, every Monday" says it twice.
      const repeats = repetition.rule === 'none' ? [] : scanner.find(recurrence[repetition.rule]);
      for (const repeat of repeats) scanner.take(repeat);
      return repetition;
    }
  }
  return NO_REPETITION;
}
