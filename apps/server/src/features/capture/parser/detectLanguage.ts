import { LIMITS, pickLanguage } from '@baton/domain';

import { VOCABULARIES } from './languages';
import { anyOf, framed, keysOf, NEVER, once, type Phrase } from './phrases';
import { Scanner } from './scanner';
import { type Vocabulary } from './vocabulary';

/** In points. A small word or a typical letter is worth one. */
const INTERFACE_HEAD_START = 2.1;
const TELLING_PHRASE = 3;
const PER_LETTER = 0.1;

const FIRST_SENTENCE = /^(?:\S+ ){3,}?\p{L}{3,}[.:!?](?= )/u;

/** The phrases that would fill a field if the sentence were in this language. */
const tellingPhrases = once(
  ({ date, time, amount, priority, recurrence, person }: Vocabulary): Phrase => {
    const { daily, weekdays, weekly, monthly, onWeekdays = [] } = recurrence;
    const afterHour = anyOf([time.oClock, time.morning, time.afternoon, time.evening]);
    return anyOf([
      ...[priority.low, priority.urgent, priority.high, priority.highAdjective],
      ...[weekdays, daily, weekly, monthly, ...onWeekdays],
      ...Object.values(date.landmarks),
      keysOf(date.nearDays),
      // Related languages share their weekdays, so the word before one counts by itself.
      `(${recurrence.every}|${date.next})(?= ${anyOf(date.weekdays)})`,
      ...date.weekdays,
      `\\d\\d?(${date.ordinalMark})? ${anyOf(date.months)}`,
      `(${date.within}) (\\w+ )?${anyOf(Object.values(amount.units))}`,
      person.self,
      time.noon,
      `(${anyOf(date.ordinals.slice(0, 31))} ((${date.of ?? NEVER}) )?)?(?=\\w{5})${anyOf(date.months)}`,
      `(${time.at}) ${anyOf([...(time.hours ?? []), keysOf(time.beforeHour ?? {})])}`,
      `(${time.at}) \\d\\d?([:h]\\d\\d( ?(${afterHour}))?| ?(${afterHour}))`,
    ]);
  },
);

// A capitalised word may be a foreign name.
const inLowerCaseWords = framed((letters) => `(?<!\\p{L})\\p{Ll}*${letters}`, 'gu');

const tellingWords = once(({ functionWords, person }: Vocabulary): Phrase =>
  anyOf([person.asks, person.must, functionWords]),
);

function scoreOf(scanner: Scanner, words: Vocabulary): number {
  const { typicalWords, typicalLetters = NEVER } = words;
  const phrases = scanner.find(tellingPhrases(words));
  const smallWords = scanner.find(tellingWords(words));
  const letters = [...phrases, ...smallWords].reduce((sum, { text }) => sum + text.length, 0);
  const spelled = scanner.text.match(inLowerCaseWords(typicalLetters)) ?? [];
  const hints = smallWords.length + spelled.length + scanner.find(typicalWords).length;
  return phrases.length * TELLING_PHRASE + letters * PER_LETTER + hints;
}

/** What follows the first sentence of a long text was mostly pasted, and may be in any language. */
function ownWordsOf(scanner: Scanner): Scanner {
  const first = scanner.text.length > LIMITS.title && FIRST_SENTENCE.exec(scanner.text);
  return first ? new Scanner(first[0]) : scanner;
}

/** The language that explains most of the sentence. The interface's has a head start. */
export function detectLanguage(scanner: Scanner, interfaceLanguage: string): Vocabulary {
  const preferred = pickLanguage(interfaceLanguage);
  const ownWords = ownWordsOf(scanner);
  return VOCABULARIES.map((words) => ({
    words,
    score: scoreOf(ownWords, words) + (words.code === preferred ? INTERFACE_HEAD_START : 0),
  })).reduce((best, next) => (next.score > best.score ? next : best)).words;
}
