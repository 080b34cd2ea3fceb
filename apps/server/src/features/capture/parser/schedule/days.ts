import { type Day, daySchema, type RecurrenceRule } from '@baton/domain';

import { hasPhrase, NEVER, once, UNREAD } from '../phrases';
import { type Match, type Scanner, type Span, widen } from '../scanner';
import { type Vocabulary } from '../vocabulary';
import { calendarRules, dayOfMonthRule } from './calendarRules';
import { type Candidate, chooseDay } from './chooseDay';
import { datePieces, type DayRule, type Lead, leadChain } from './dayRule';
import { relativeRules } from './relativeRules';

interface Search {
  scanner: Scanner;
  words: Vocabulary;
  today: Day;
  recurrence: RecurrenceRule;
}

const surroundings = once((words: Vocabulary) => {
  const { date, time, recurrence } = words;
  // Away from a clock, "PM" is somebody's job.
  const partOfDay = `(?![ap]m\\b)${datePieces(words).partOfDay}`;
  const trailer = `(${date.trailer}|((${date.by}) )?(${date.endOfDay})|${partOfDay})`;
  // "At ten of Friday" is a time on a day, where "minutes of Friday" is no deadline.
  const clock = `(${time.at}) (\\d\\S*|${datePieces(words).count})( (${time.oClock}))?`;
  const ofDay = `(${date.of ?? NEVER})(?<=\\b(${clock}|${time.noon})( ${partOfDay})? \\S+)`;
  const leads = [date.by, date.on, date.for, date.endOfDay, partOfDay, ofDay];
  return {
    lead: leadChain(leads),
    leadOfSeries: leadChain([...leads, recurrence.starting]),
    trailer: `${trailer}( ${trailer})?`,
  };
});

function kindOf(lead: Match | undefined, { date }: Vocabulary): Lead {
  const kinds = ['by', 'for', 'on'] as const;
  return kinds.find((kind) => lead && hasPhrase(lead.text, date[kind])) ?? 'none';
}

/** "Came in on Sunday", "am Sonntag kam", and "lost the key on Sunday, order another". */
function isInReport(scanner: Scanner, span: Span, words: Vocabulary): boolean {
  const { happened, yesterday } = words.date;
  const reach = scanner.ahead(span.end, ', \\w+') ? "( [\\w']+){0,4}" : '';
  const verb = scanner.behind(span.start, `(${happened})${reach}`);
  const hasOwnDay = verb && scanner.behind(verb.start, `${datePieces(words).weekday}|${yesterday}`);
  return Boolean(verb && !hasOwnDay) || scanner.ahead(span.end, happened) !== undefined;
}

function candidateOf(match: Match, rule: DayRule, search: Search): Candidate | undefined {
  const { scanner, words, today, recurrence } = search;
  const around = surroundings(words);
  const before = scanner.behind(
    match.start,
    recurrence === 'none' ? around.lead : around.leadOfSeries,
  );
  const lead = kindOf(before, words);
  const day = rule.read({ ...match, scanner, today, lead, isMonthly: recurrence === 'monthly' });
  if (day === undefined) return undefined;
  const span = widen(match, before, scanner.ahead(match.end, around.trailer));
  const { isNear = false } = rule;
  const mayBeOver = !isNear || day === today;
  const describes =
    scanner.behind(span.start, `${words.date.notAfter}|${UNREAD}`) ??
    (mayBeOver && isInReport(scanner, span, words));
  const isDeadline = lead === 'by' || (!describes && day !== null && day >= today);
  // "In 999 years" lies beyond the calendar that tasks use.
  return {
    ...span,
    lead,
    isNear,
    day: isDeadline && daySchema.safeParse(day).success ? day : null,
  };
}

/** A match that overlaps an earlier candidate is a part of it, and is not read a second time. */
function candidatesOf(rules: DayRule[], search: Search): Candidate[] {
  const candidates: Candidate[] = [];
  for (const rule of rules) {
    for (const match of search.scanner.find(rule.phrase)) {
      if (candidates.some(({ start, end }) => start < match.end && match.start < end)) continue;
      const candidate = candidateOf(match, rule, search);
      if (candidate) candidates.push(candidate);
    }
  }
  return candidates;
}

function takeBest(rules: DayRule[], search: Search): Day | null | undefined {
  const candidates = candidatesOf(rules, search);
  const best = chooseDay(candidates, search.scanner, search.words);
  for (const candidate of candidates) {
    // "Tomorrow, 11 March" says one day twice.
    if (candidate.day && candidate.day === best) search.scanner.take(candidate);
    else search.scanner.leaveUnread(candidate);
  }
  return best;
}

/** The deadline's day, or null when it could be either of two. Other days stay in the title. */
export function takeDay(search: Search): Day | null | undefined {
  const { words, today } = search;
  const endOfDay = { phrase: words.date.endOfDay, read: () => today };
  const day = takeBest([...calendarRules(words), ...relativeRules(words)], search);
  return day === undefined ? takeBest([dayOfMonthRule(words), endOfDay], search) : day;
}
