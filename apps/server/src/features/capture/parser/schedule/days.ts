import { type Day, daySchema, type RecurrenceRule } from '@baton/domain';

import { hasPhrase, NEVER, once, UNREAD } from '../phrases';
import { type Match, type Scanner, type Span, widen } from '../scanner';
import { type Vocabulary } from '../vocabulary';
import { calendarRules, dayOfMonthRule } from './calendarRules';
import { datePieces, type DayRule, type Lead, leadChain } from './dayRule';
import { relativeRules } from './relativeRules';

interface Candidate extends Span {
  /** Null for a date that is no deadline. */
  day: Day | null;
  lead: Lead;
}

interface Search {
  scanner: Scanner;
  words: Vocabulary;
  today: Day;
  recurrence: RecurrenceRule;
}

const RANK: Record<Lead, number> = { by: 2, on: 1, none: 1, for: 0 };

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
  const describes = scanner.behind(span.start, `${words.date.notAfter}|${UNREAD}`);
  const isDeadline = lead === 'by' || (!describes && day !== null && day >= today);
  // "In 999 years" lies beyond the calendar that tasks use.
  return { ...span, lead, day: isDeadline && daySchema.safeParse(day).success ? day : null };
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

function takeBest(rules: DayRule[], search: Search): Day | undefined {
  const candidates = candidatesOf(rules, search);
  const [best] = candidates
    .filter(({ day }) => day)
    .sort((a, b) => RANK[b.lead] - RANK[a.lead] || a.start - b.start);
  for (const candidate of candidates) {
    // "Tomorrow, 11 March" says one day twice.
    if (candidate.day && candidate.day === best?.day) search.scanner.take(candidate);
    else search.scanner.leaveUnread(candidate);
  }
  return best?.day ?? undefined;
}

/** The deadline's day. Other days in the sentence stay in the title. */
export function takeDay(search: Search): Day | undefined {
  const { words, today } = search;
  const endOfDay = { phrase: words.date.endOfDay, read: () => today };
  return (
    takeBest([...calendarRules(words), ...relativeRules(words)], search) ??
    takeBest([dayOfMonthRule(words), endOfDay], search)
  );
}
