import { type Day } from '@baton/domain';

import { isLabelled, isMeasured, seemsCounted } from '../numbers';
import { type Vocabulary } from '../vocabulary';
import { calendarDay } from './calendar';
import { HIGHEST_SMALL_NUMBER, type Occurrence } from './dayRule';

/** Digits alone are as often a fraction, a price or a version, so they need a sign of being a day. */
function looksLikeDate(found: Occurrence, words: Vocabulary): boolean {
  const { scanner, groups } = found;
  const lead =
    found.lead === 'none' && groups.article && words.date.hasCardinalDays ? 'on' : found.lead;
  const { first = '', second = '', separator, closing, year, weekday } = groups;
  if (lead === 'none' && !weekday && isLabelled(scanner, found, words)) return false;
  if (year) return year.length === 4 || lead !== 'none' || separator === '/' || second.length === 2;
  if (isMeasured(scanner, found, words) || found.text === '24/7') return false;
  if (weekday && separator !== '.') return true;
  const isPadded = second.startsWith('0');
  if (separator === '/') {
    const isHigh = Math.max(Number(first), Number(second)) > HIGHEST_SMALL_NUMBER;
    const isPlaced = scanner.isAtEdge(found) || scanner.ahead(found.end, words.time.at);
    return lead !== 'none' || isPadded || (isHigh && Boolean(isPlaced));
  }
  if (separator === '-') return lead !== 'none' && !seemsCounted(scanner, found, words);
  if (words.date.isMonthFirst && lead !== 'by') return false;
  if (closing) return true;
  if (scanner.behind(found.start, words.time.at)) return false;
  return lead === 'by' || (isPadded && (lead !== 'none' || scanner.opensClause(found)));
}

/** "15.3.", "15/3/2027", and in English "3/15". */
export function numericDay(found: Occurrence, words: Vocabulary): Day | null | undefined {
  if (!looksLikeDate(found, words)) return undefined;
  const { first, second, separator, closing, year } = found.groups;
  const dayFirst = calendarDay(found.today, Number(first), Number(second), year);
  const monthFirst = calendarDay(found.today, Number(second), Number(first), year);
  const day = words.date.isMonthFirst && separator !== '.' ? (monthFirst ?? dayFirst) : dayFirst;
  // "By 10.30" is no day, but it may yet be a time.
  return (
    day ??
    (year || separator === '/' || (closing && Number(second) <= HIGHEST_SMALL_NUMBER)
      ? null
      : undefined)
  );
}
