import { durationPhrase, minutesOf } from '../durations';
import { hasPhrase, isPhrase } from '../phrases';
import { type Scanner } from '../scanner';
import { type Vocabulary } from '../vocabulary';
import { DAY_MINUTES, isInSpokenClock } from './clock';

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
    if (!(lead || tail) || isClock || isInSpokenClock(scanner, match, words)) continue;
    scanner.take(match);
    return minutes;
  }
  return undefined;
}
