import { type Priority, type RecurrenceRule } from '@baton/domain';

/** The source of a regular expression over whole words, in lower case without diacritics. */
export type Phrase = string;

/** Everything the engine knows about one language. */
export interface Vocabulary {
  code: string;
  /** Frequent words, which tell this language from the others. */
  common: Phrase;
  /** Politeness that opens a sentence and adds nothing to the title. */
  filler: Phrase;
  /** One, two, three and so on. */
  numbers: Phrase[];
  priority: Record<Exclude<Priority, 'normal'>, Phrase>;
  recurrence: Record<Exclude<RecurrenceRule, 'none'>, Phrase> & {
    every: Phrase;
    /** "The 5th of each month", with the number in a group named `day`. */
    monthlyOn: Phrase;
  };
  units: Record<'minute' | 'hour' | 'day' | 'week' | 'month', Phrase>;
  estimateLead: Phrase;
  projectLead: Phrase;
  date: {
    /** Words that introduce a deadline and leave the title with it: "by", "on". */
    lead: Phrase;
    /** Today, tomorrow and the day after. */
    nearDays: [Phrase, Phrase, Phrase];
    /** From Monday. */
    weekdays: Phrase[];
    months: Phrase[];
    /** Days of the month in words, from the first. */
    ordinals?: Phrase[];
    /** Stands before or after a weekday. */
    next: Phrase;
    nextWeek: Phrase;
    endOfWeek: Phrase;
    endOfMonth: Phrase;
    /** "In" of "in three days". */
    within: Phrase;
    /** After these a day or number is a name, not a deadline: "last Friday", "room 3.5.". */
    notAfter: Phrase;
    /** Elsewhere a capital inside the sentence marks a name: Domingo Herrera. */
    capitalisesWeekdays?: boolean;
    isMonthFirst?: boolean;
  };
  time: {
    at: Phrase;
    oClock: Phrase;
    morning: Phrase;
    afternoon: Phrase;
    noon: Phrase;
    /** Half an hour before the hour that follows: "halb drei" is 2:30. */
    halfTo?: Phrase;
    /** Half an hour after the hour before it: "tres y media". */
    halfPast?: Phrase;
  };
  person: {
    /** Hands the task to the name that follows: "ask". */
    before: Phrase;
    /** Hands the task to the name before it: "should". */
    after: Phrase;
    /** Like `before`, but anywhere in the sentence: "assigned to". */
    takesOver: Phrase;
    /** Case endings, added to a name's stem. */
    endings: Phrase;
    /** A name that is also an ordinary word needs `before`, `after` or punctuation. */
    ordinaryWords?: Phrase;
    /** The verb need not follow its subject, so a name in its basic form is one anywhere. */
    hasCases?: boolean;
    /** After an opening date comes the verb, and then its subject. */
    isVerbSecond?: boolean;
  };
}
