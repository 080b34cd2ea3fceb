import { type TimeOfDay } from '@baton/domain';

import { isLabelled, isMeasured, numberOf, seemsCounted } from '../numbers';
import { anyOf, hasPhrase, isPhrase, keysOf, NEVER, once, PAUSE, TAKEN, UNREAD } from '../phrases';
import { type Match, type Scanner, type Span, widen } from '../scanner';
import { type Vocabulary } from '../vocabulary';
import { clockPhrase, FIRST_SPOKEN_HOUR, timeOf } from './clock';
import { datePieces, leadChain } from './dayRule';

const surroundings = once((words: Vocabulary) => {
  const { time, date } = words;
  const { partOfDay } = datePieces(words);
  return {
    lead: leadChain([time.at, time.by, date.by, date.for, partOfDay, time.noon]),
    trailer: anyOf([date.trailer, time.noon]),
    fraction: keysOf(time.afterHour ?? {}),
  };
});

/** A number without "at" is a time only where its form, or the day beside it, says so. */
function isUnintroducedTime(scanner: Scanner, clock: Match, words: Vocabulary): boolean {
  const { early, hour, mark, unit, part, beforeHour } = clock.groups;
  if (isLabelled(scanner, clock, words) && !unit && !part) return false;
  // "4.02" is a flat or a price sooner than a time.
  if (mark === '.' && !unit && !part)
    return /[05]$/.test(clock.text) && scanner.touches(clock, TAKEN);
  if (mark === ':' || beforeHour || /^[ap]\.?m/.test(part ?? '')) return true;
  if (unit && !isPhrase(unit, words.amount.units.hour)) return true;
  // "Tomorrow ten past two". In digits, "5 po 10" is a quantity and its price.
  if (early && !/^\d/.test(early) && scanner.touches(clock, TAKEN)) return true;
  if (part || !hour) return scanner.isAtEdge(clock);
  if (words.time.hasNoClockH && (unit ?? mark)?.includes('h')) return false;
  // Elsewhere "14h" is a time, and "2h" an estimate.
  const isLate = numberOf(hour, words.amount.numbers) >= FIRST_SPOKEN_HOUR;
  const isPlaced = scanner.touches(clock, TAKEN) || (unit?.length === 1 && scanner.isAtEdge(clock));
  return isLate && Boolean(mark ?? (unit && isPlaced));
}

/** After "at" a bare number may still count something: "look at 3 offers", "raise it by 10". */
function isIntroducedTime(scanner: Scanner, clock: Match, lead: Match, words: Vocabulary): boolean {
  const { hour, mark, unit, part, beforeHour, afterHour } = clock.groups;
  const { time, date, amount, functionWords } = words;
  const isAt = scanner.behind(clock.start, time.at);
  if (!isAt && !scanner.behind(clock.start, time.by)) {
    return !hour || isUnintroducedTime(scanner, clock, words);
  }
  if (!hour || (mark && mark !== '.') || (unit ?? part ?? beforeHour ?? afterHour)) return true;
  const isOrdinal = /^\. \p{Ll}/u.test(scanner.text.slice(clock.end, clock.end + 3));
  if (isOrdinal || hasPhrase(scanner.folded, amount.changes)) return false;
  if (mark || scanner.precedesPause(clock)) return true;
  const span = widen(clock, lead);
  const isPlaced = scanner.touches(span, TAKEN) || scanner.opensClause(span);
  if (!isAt) return scanner.touches(span, TAKEN) && !seemsCounted(scanner, clock, words);
  const isAddress = !words.person.capitalisesNouns && scanner.isCapitalised(clock.end + 1);
  const goesOn = scanner.ahead(clock.end, `(?!(${date.of ?? NEVER}) )(${functionWords})`);
  // In words, "at one" and "in the third" too often start another phrase.
  return (
    isPlaced ||
    Boolean(goesOn) ||
    (/^\d/.test(hour) && !isAddress && !seemsCounted(scanner, clock, words))
  );
}

function belongsToAnotherDay(scanner: Scanner, span: Span, { date }: Vocabulary): boolean {
  const isBeside =
    scanner.touches(span, UNREAD) ||
    scanner.ahead(span.end, `(${date.notAfter}) (${UNREAD}+|\\d\\d?${PAUSE})`);
  return Boolean(isBeside) && !scanner.touches(span, TAKEN);
}

export function takeTime(scanner: Scanner, words: Vocabulary): TimeOfDay | undefined {
  const around = surroundings(words);
  for (const clock of scanner.find(clockPhrase(words))) {
    if (!clock.groups.part && isMeasured(scanner, clock, words)) continue;
    const lead = scanner.behind(clock.start, around.lead);
    const isTime = lead
      ? isIntroducedTime(scanner, clock, lead, words)
      : !scanner.behind(clock.start, words.date.notAfter) &&
        isUnintroducedTime(scanner, clock, words);
    const isPartial = scanner.ahead(clock.end, around.fraction);
    if (!isTime || isPartial) continue;
    const span = widen(clock, lead, scanner.ahead(clock.end, around.trailer));
    if (belongsToAnotherDay(scanner, span, words)) continue;
    const context = [clock.groups.part ?? '', lead?.text ?? '', ...scanner.taken];
    const time = timeOf(clock.groups, context, words);
    if (!time) continue;
    scanner.take(span);
    return time;
  }
  return undefined;
}
