import { type Language, type Priority, type RecurrenceRule } from '@baton/domain';

import { type Phrase } from './phrases';

/** Everything the engine knows about one language. */
export interface Vocabulary {
  code: Language;
  /** Articles, prepositions, conjunctions and pronouns. */
  functionWords: Phrase;
  /** Frequent words and word endings, which tell this language from the others. */
  typicalWords: Phrase;
  /** Letters that few of the other languages have. This phrase alone keeps its diacritics. */
  typicalLetters?: Phrase;
  title: TitleWords;
  priority: PriorityWords;
  amount: AmountWords;
  recurrence: RecurrenceWords;
  date: DateWords;
  time: TimeWords;
  project: ProjectWords;
  person: PersonWords;
}

interface TitleWords {
  /** Opens a clause and adds nothing to the title: "don't forget to". */
  opener: Phrase;
  /** Adds nothing wherever it stands: "please". */
  courtesy: Phrase;
  /** Must not be left at either end of the title: "but". */
  conjunction: Phrase;
  /** Stands before the verb of a request, and goes with the request: Dutch "te". */
  infinitiveMark?: Phrase;
}

interface PriorityWords extends Record<Exclude<Priority, 'normal'>, Phrase> {
  /** A cue for high that may instead describe a noun: "important". */
  highAdjective: Phrase;
  /** Leaves the title with the cue that follows: "it's", "very". */
  lead: Phrase;
  /** Turns the cue that follows into low. */
  negation: Phrase;
  /** After one of these a cue counts, but the title needs it: "an urgent letter". */
  article?: Phrase;
}

interface AmountWords {
  /** From one to fifty-nine. */
  numbers: Phrase[];
  units: Record<'minute' | 'hour' | 'workingDay' | 'day' | 'week' | 'month' | 'year', Phrase>;
  /** Durations without a number, in minutes: "half an hour". */
  durations: Record<Phrase, number>;
  /** Introduces an estimate: "takes", "about". */
  estimateLead: Phrase;
  /** Introduces an estimate, unless it can be a time of day: "for". */
  lasting: Phrase;
  /** Follows an estimate that opens the sentence: "half an hour on" the forecast. */
  spentOn: Phrase;
  /** A number beside one of these is neither day nor time: "version", "floor", "invoice". */
  labels: Phrase;
  /** Nor is a number before one of these: "percent", "boxes". */
  measures: Phrase;
  /** The shape of a noun that is being counted. */
  plural?: Phrase;
  /** With these verbs "by ten" is a difference: "raise". */
  changes: Phrase;
}

interface RecurrenceWords extends Record<Exclude<RecurrenceRule, 'none'>, Phrase> {
  every: Phrase;
  /** Weekdays in a form that repeats by itself, from Monday: "Mondays". */
  onWeekdays?: Phrase[];
  /** Monthly, on the last day. */
  monthEnd: Phrase;
  /** Introduces the first occurrence: "starting". */
  starting: Phrase;
  /** As typed, where only diacritics tell it from the adverb: "mesačné" costs, but "mesačne". */
  adjective?: RegExp;
}

export type Landmark =
  | 'endOfNextWeek'
  | 'endOfNextMonth'
  | 'endOfWeek'
  | 'endOfMonth'
  | 'endOfQuarter'
  | 'endOfYear'
  | 'nextWeek'
  | 'nextMonth';

interface DateWords {
  /** These three introduce a day. Of several days, "by" beats "on", and "on" beats "for". */
  by: Phrase;
  on: Phrase;
  for: Phrase;
  /** Leaves the title with the day or time before it: "at the latest". */
  trailer: Phrase;
  /** Days counted from today, the longer phrase first. */
  nearDays: Record<Phrase, number>;
  /** Tells what happened, so neither it nor the time beside it is a deadline. */
  yesterday: Phrase;
  /** Today, unless it stands beside another day. */
  endOfDay: Phrase;
  /** From Monday. */
  weekdays: Phrase[];
  /** These count only after "by" or "on", or before a number or a time. */
  shortWeekdays: Phrase[];
  months: Phrase[];
  /** Days of the month in words, from the first. */
  ordinals: Phrase[];
  /** Follows the digits of a day: "th". */
  ordinalMark: Phrase;
  /** Stands before the number of a day: "the". */
  article?: Phrase;
  /** Stands between a day and its month, or a weekday and its week: "of". */
  of?: Phrase;
  /** Follows the number of a day: "of the month". */
  ofMonth: Phrase;
  /** Stands before or after a weekday. */
  next: Phrase;
  thisWeek: Phrase;
  landmarks: Record<Landmark, Phrase>;
  /** Stands before the name of a month. */
  endOf: Phrase;
  /** "In" of "in three days". */
  within: Phrase;
  /** "From" of "three days from tomorrow", and "from now". */
  after: Phrase;
  fromNow: Phrase;
  /** After these a day describes something and is no deadline: "minutes of Friday". */
  notAfter: Phrase;
  /** Verbs that can only tell the past, so the day beside one is over: "came in on Sunday". */
  happened: Phrase;
  /** The day in its clause loses to any other: "don't do it today", "Eva is off today". */
  rulesOut: Phrase;
  /** Picks a weekday or week in a way that the parser does not follow: "last", "other". */
  whichOne: Phrase;
  /** The two words of each way to say "from … to …". */
  ranges: [Phrase, Phrase][];
  /** Holidays, idioms and offsets that hold a date word: "Black Friday", "days before". */
  lookAlikes: Phrase;
  /** "In week" means in one week. */
  omitsOne?: boolean;
  /** Elsewhere a capital inside the sentence marks a name: Domingo Herrera. */
  capitalisesWeekdays?: boolean;
  isMonthFirst?: boolean;
  /** "Le 23" can only be a day, where "the 3rd" can be the third of anything. */
  hasCardinalDays?: boolean;
}

interface TimeWords {
  at: Phrase;
  /** A deadline's lead that many other numbers follow too: "by". */
  by: Phrase;
  oClock: Phrase;
  morning: Phrase;
  afternoon: Phrase;
  evening: Phrase;
  noon: Phrase;
  midnight: Phrase;
  /** Hours as ordinals, from the first, where the clock is read so. */
  hours?: Phrase[];
  /** Minutes added to the hour that follows: "halb drei" is three less thirty. */
  beforeHour?: Record<Phrase, number>;
  /** Minutes added to the hour before: "tres y media". */
  afterHour?: Record<Phrase, number>;
  /** Between minutes and the hour that follows: "ten past three", "ten to three". */
  past?: Phrase;
  to?: Phrase;
  /** Between the hour and the minutes that follow: "tres y diez", "tres menos diez". */
  plus?: Phrase;
  minus?: Phrase;
  /** "5:30" is in the afternoon unless something says otherwise. */
  hasTwelveHours?: boolean;
  /** Nobody writes the clock as "7h" or "7h30", so without "at" these are durations. */
  hasNoClockH?: boolean;
}

interface ProjectWords {
  /** "In the", before the name or the noun. */
  lead: Phrase;
  /** The leads with which the name leaves the title even without the noun: "for Marketing". */
  tag: Phrase;
  /** "Project". */
  noun: Phrase;
  /** What the app calls the General project. */
  general: Phrase;
  /** Case endings, which replace a name's last vowel. */
  endings?: Phrase;
}

/** How a name ends, and the endings that replace that. An earlier entry is the likelier reading. */
export type Declension = [Phrase, Phrase][];

interface PersonWords {
  /** The speaker takes the task, so every name is only a mention: "remind me to". */
  self: Phrase;
  /** Goes with the name that follows: "Mrs", or an article. */
  article: Phrase;
  /** Opens a clause and hands the task to the name that follows: "for". */
  assigns: Phrase;
  /** Does so anywhere in the sentence: "assigned to". */
  takesOver: Phrase;
  /** Pairs that do so around the task: "assign" the order "to" Eva. */
  frames: [Phrase, Phrase][];
  /** Does so if `link` follows the name: "ask Eva to", but not "ask Eva about". */
  asks: Phrase;
  link: Phrase;
  /** Hands the task to the name before it: "should". */
  must: Phrase;
  /** Does the same to a name that is its object: "Petrovi zadej", "an Eva delegieren". */
  isGiven?: Phrase;
  /** Joins two names. */
  and: Phrase;
  /** Verbs after which a name is the object: "call". */
  objectAfter: Phrase;
  /** Before these a name is only talked about: "is ill", "anrufen". */
  mentionBefore: Phrase;
  /** So it is before a past tense or a state, unless that hands the task over: "lost", "is in". */
  reported: Phrase;
  /** After one of these a past tense is a request: "aby Eva poslala". */
  wish?: Phrase;
  /** A name that is also an ordinary word needs a cue or punctuation. */
  ordinaryWords?: Phrase;
  /** Where names decline, one in its basic form is the subject wherever it stands. */
  cases?: { vocative: Declension; object: Declension };
  /** The shape of a verb that stands before its subject when something else opens the clause. */
  invertedVerb?: Phrase;
  /** A capital after a first name need not be a stranger's surname. */
  capitalisesNouns?: boolean;
}
