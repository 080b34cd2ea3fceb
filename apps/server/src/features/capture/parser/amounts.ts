import { LIMITS } from '@baton/domain';

import { type Phrase, type Vocabulary } from './language';
import { anyOf, placeIn, type Scanner } from './scanner';

export function numberPhrase({ numbers }: Vocabulary): Phrase {
  return anyOf(['\\d{1,3}', ...numbers]);
}

export function numberOf(text: string, { numbers }: Vocabulary): number {
  return /^\d/.test(text) ? Number(text.replace(',', '.')) : placeIn(numbers, text);
}

/** A duration counts when it is introduced ("takes 2 hours") or set apart by punctuation. */
export function takeEstimate(scanner: Scanner, words: Vocabulary): number | undefined {
  const { minute, hour } = words.units;
  const amount = `(?<amount>\\d{1,2}[.,]\\d|${numberPhrase(words)})`;
  const length = `${amount} ?(?:(?<hours>${hour})(?: (?<extra>\\d\\d?) ?(?:${minute}))?|${minute})`;
  return scanner.take(
    `(?<lead>(?:(?:${words.estimateLead}):? ){1,3}|~)?${length}`,
    ({ lead, amount = '', hours, extra }, before) => {
      if (!lead && !/(?:[,;–-] |\()$/.test(before)) return undefined;
      const minutes = Math.round(numberOf(amount, words) * (hours ? 60 : 1)) + Number(extra ?? 0);
      return minutes <= LIMITS.estimateMinutes ? minutes : undefined;
    },
  );
}
