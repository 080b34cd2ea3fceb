import { AM, CLAUSE_START, numerals, oneOf, PAUSE, PM, series } from '../phrases';
import { type Vocabulary } from '../vocabulary';

const joined = (ten: string, unit: string): string => `${ten}[ -]?${unit}`;
const weekdays = series`monday, tuesday, wednesday, thursday, friday, saturday, sunday`;
const weekday = weekdays.join('|');
const endOf = '(the )?(end|close) of( the)?';
const verb = oneOf`
  call|phone|ring|send|e?mail|check|order|book|pay|fix|update|prepare|write|draft|review|buy
  sort|finish|chase|collect|sign|submit|print|clean|upload|renew|count|pick|get|take|make|do
`;
/** "Weekly" repeats a task, but "the weekly report" does not. */
const adverb = (word: string): string => oneOf`
  ${word}(?=${PAUSE}| (at|on|by|for|from|starting|with|to|in|please|${verb}|\w+ (the|all|our))\b)
  on a ${word} basis|(repeat(s|ing)?|recurring):? ${word}
`;
/** In "send Friday report" the day describes the report; in "on Friday report back" it does not. */
const notBeforeItsNoun = String.raw`(?!(?<!^\w+|(by|on|next|this|every) \w+) (meeting|report|shift|newsletter|stand-?up)s?\b)`;
/** In "table 12 may need chairs" it is a verb; in "by 12 May have it ready" it is the month. */
const monthOfMay = oneOf`
  (?<=(by|on|until|before|due|for) \S+ |(\d(st|nd|rd|th)|of) )may
  may(?! (${verb}|need|be|have|not|want|require|also|still|come|arrive|go|run)\b)
`;
const partOfDay = (name: string): string => oneOf`
  ((early|late|first thing) )?(in the|this) ${name}
  ((?<=(day|morrow|tmrw|every|each) )|(early|late) )${name}
`;

export const en: Vocabulary = {
  code: 'en',
  functionWords: oneOf`
    the|an?|and|or|but|for|with|without|by|from|about|of|at|in|on|to|re|as|if|whether|that|when
    before|after|until|than|per|via|our|my|your|his|her|their|all|this|these|what|why|how|where|cc
  `,
  typicalWords: oneOf`is|are|it|new|up|out|please|${verb}|\w{3,}(ly|ght|ness|ed)`,
  title: {
    opener: oneOf`
      hey|hi|ok(ay)?|so|also|um+|uh|well(?=,)|(can|could|would) (you|someone|somebody)
      (it )?would be (great|good|nice) if|do you think|i (wonder|was wondering) (if|whether)
      (don'?t forget|do not forget|remember|make sure|be sure)( to| that| you)?
      (we )?(need|have|needs) to|we (should|must)|let'?s|(todo|to-do|to do|task|new task|reminder)(?=:)
    `,
    courtesy: 'please|pl[sz]|kindly|(thanks|thank you|thx|cheers)(?=[.!]*$)',
    conjunction: 'but|and|though',
  },
  priority: {
    low: oneOf`
      (there'?s |there is )?no (big |real )?(rush|hurry|urgency|pressure)( on (this|that|it)( one)?)?
      (when(ever)?|if) (you|he|she|i|we) (ha(ve|s)|gets?|finds?) (the |some )?(time|a (spare |free )?(chance|moment|minute|sec(ond)?))
      when(ever)? (you can${PAUSE}|convenient|possible|there'?s time)|at your (leisure|convenience)
      (it |this )?can wait|not a priority|non[ -]?urgent|lowest priority|nice to have
    `,
    urgent: oneOf`
      urgent(ly)?|as a matter of urgency|as (soon|quickly|fast) as (possible|you can)
      (immediately|(right|straight) ?away)(?! (after|before))|right now|at once${PAUSE}
      (top|highest) priority|priority:? urgent|(critical|emergency)(?=${PAUSE})(?<=${CLAUSE_START}\w+|is \w+|'s \w+)
    `,
    high: `(as )?a priority|${CLAUSE_START}priority${PAUSE}`,
    highAdjective: 'important',
    lead: "it'?s|it is|this is|that'?s|is|very|really|super|quite|pretty|extremely|that|so|too|with|as|a|mark(ed)?( it)? as|make it",
    negation: "not|(it |this )?isn'?t|nothing",
    article: 'an|the|any|all',
  },
  amount: {
    numbers: numerals(
      series`
        one|an?(?= (hour|day|week|month|year)), two|a couple of, three, four, five, six, seven,
        eight, nine, ten, eleven, twelve, thirteen, fourteen, fifteen, sixteen, seventeen,
        eighteen, nineteen`,
      series`twenty, thirty, forty, fifty`,
      joined,
    ),
    units: {
      minute: 'min(ute)?s?',
      hour: 'hours?|hrs?|h',
      workingDay: '(work(ing)?|business) ?days?',
      day: 'days?',
      week: 'weeks?|wks?',
      month: 'months?|mths?|mos',
      year: 'years?|yrs?',
    },
    durations: { 'an hour and a half': 90, 'half an? hour': 30, '(a )?quarter of an hour': 15 },
    estimateLead: oneOf`
      ((it|this) )?((should|will|might) )?takes?|about|around|roughly|approx(imately|\.)?
      estimated?|est\.?|effort|allow
    `,
    lasting: 'for|spend|block( out)?|set aside',
    spentOn: 'on|for|of|to',
    labels: oneOf`
      version|ver|release|build|section|clause|chapter|paragraph|article|item|point|step|page|room
      floor|flat|apartment|level|aisle|bay|gate|row|shelf|invoice|inv|po|ticket|ref|number|no|batch|lot|scale|size
      attempt|anniversary|birthday|quarter|edition|street|avenue
    `,
    measures:
      'percent|per cent|euros?|dollars?|pounds?|inch(es)?|people|pieces|pcs|units|boxes|pallets|copies|each',
    plural: String.raw`\w+[^\Wsu]s`,
    changes: '(in|de)crease|raise|reduce|lower|cut|extend|shorten|multiply|divide|short|priced?',
  },
  recurrence: {
    every: 'every|each',
    onWeekdays: weekdays.map((name) => `${name}s`),
    weekdays: oneOf`
      (every|each) (week ?day|work(ing)? ?day|business day)|(on )?(weekdays|(work(ing)?|business) ?days)(?<!\d \w+ ?days|in \w+ \w+ ?days)
      ((daily|every day) )?(every |from )?mon(day)?( to | through | thru | ?[-–] ?)fri(day)?
    `,
    daily: oneOf`(every|each|once a) (single )?(day|morning|afternoon|evening|night)|${adverb('daily|everyday|nightly')}`,
    weekly: oneOf`(every|each|once (a|per)) week|${adverb('weekly')}`,
    monthly: oneOf`(of )?(every|each|once (a|per)) month|${adverb('monthly')}`,
    monthEnd: '(at )?(the )?(end|last day) of (every|each) month|every month[ -]end',
    starting: 'starting( from)?|from|beginning',
  },
  date: {
    by: oneOf`
      by|before|until|till?|up to|(is )?due( date)?|deadline( is)?|no later than|not later than
      latest|at the latest
    `,
    on: 'on|this|coming|sometime|some time|later|first thing',
    for: 'for',
    trailer: 'at the latest|latest|first thing|sharp',
    nearDays: {
      '(the )?day after tomorrow': 2,
      'today|tonight|this (morning|afternoon|evening)': 0,
      'tomm?orr?ow|tmrw?|tmw': 1,
      '(?<=(?<!(was|were) )due )yesterday': -1,
      'in a fortnight': 14,
    },
    yesterday: 'yesterday|last night',
    endOfDay: `(at )?(eod|cob|${endOf} (work(ing)? ?)?(day|business|play))`,
    weekdays: series`
      mon(day|(?=$|,)), tue(sday|s)?, wed(nesday|s|(?=$|,)), thu(rsday|rs)?, fri(day)?, saturday,
      sunday`.map((name) => name + notBeforeItsNoun),
    shortWeekdays: series`mon, tues?, weds?, thu(rs?)?, fri, sat, sun`,
    months: series`
      jan(uary)?, feb(ruary)?, mar(ch)?, apr(il)?, may, june?, july?, aug(ust)?, sep(t|tember)?,
      oct(ober)?, nov(ember)?, dec(ember)?`.map((name) => (name === 'may' ? monthOfMay : name)),
    ordinals: numerals(
      series`
        first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh,
        twelfth, thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth`,
      series`twent(ieth|y), thirt(ieth|y)`,
      joined,
    ),
    ordinalMark: 'st|nd|rd|th',
    article: 'the',
    of: 'of|in',
    ofMonth: 'of (the|this) month',
    next: 'next',
    thisWeek: 'this week',
    landmarks: {
      endOfNextWeek: `(at )?${endOf} next week`,
      endOfNextMonth: `(at )?${endOf} next month`,
      endOfWeek: `(at )?${endOf}( this)? week|eow`,
      endOfMonth: `(at )?(${endOf}( this)? month|the last day of (the|this) month)|eom|(?<=(by|before|at) )month[ -]end`,
      endOfQuarter: `(at )?${endOf}( this)? quarter`,
      endOfYear: `(at )?${endOf}( this)? year|(?<=(by|before) )year[ -]end`,
      nextWeek: '(early |(at )?(the )?(start|beginning) of )?next week',
      nextMonth: '(early |(at )?(the )?(start|beginning) of )?next month',
    },
    endOf: `(at )?${endOf}`,
    within: '(with)?in( the next)?',
    after: 'from|after|on',
    fromNow: 'from now|time',
    notAfter:
      'the|our|my|of|from|since|after|not|to|than|dated|about|starting|(mrs?|ms|dr)\\.?|except',
    happened: oneOf`
      arrived|came( in)?|happened|broke( down)?|went (down|out|wrong)|rang|phoned|wrote|forgot
      (?<!\b(be|is|are|gets?|have|needs?|wants?)\b[^,]*)(called|reported|received|complained|failed|lost)(?= ?$| (on|the|an?|his|her|about|today|this)\b)
    `,
    rulesOut: oneOf`
      (not|\w+n't|dont|cant|cannot|never)(?! (forget|later))|is (off|out|away|ill|sick|closed)
    `,
    whichOne: 'last|previous|past|other|first|second|third|fourth|1st|2nd|3rd|4th',
    ranges: [
      ['from', 'to|until|till|through'],
      ['between', 'and'],
    ],
    lookAlikes: oneOf`
      (black|cyber|good|easter|casual|ash|an?) ${weekday}|monday\.com
      (days?|weeks?) (before|ahead of)|(week|${weekday}) after next
    `,
    capitalisesWeekdays: true,
    isMonthFirst: true,
  },
  time: {
    at: 'at( about| around)?|around|@',
    by: 'by|before|until|till',
    oClock: "o'? ?clock|h|hrs",
    hasNoClockH: true,
    morning: oneOf`${AM}|${partOfDay('morning')}`,
    afternoon: oneOf`${PM}|${partOfDay('afternoon')}`,
    evening: oneOf`${partOfDay('evening|night')}|at night|tonight`,
    noon: '(12 )?(noon|midday)|(?<=(by|at) )lunch ?time',
    midnight: '(12 )?midnight',
    beforeHour: {
      'half past|(?<=at )half': 30,
      '(a )?quarter (past|after)': 15,
      '(a )?quarter (to|till)': -15,
    },
    past: 'past',
    to: '(?<=(at|by) (five|ten|twenty|twenty.five|5|10|20|25) |min(ute)?s? )to',
    hasTwelveHours: true,
  },
  project: {
    lead: '(in|for|under|to|on)( the)?',
    tag: 'for( the)?|in|under',
    noun: 'project',
    general: 'general',
  },
  person: {
    self: oneOf`
      remind me( to| that| about| of)?|note to self|(for )?(me|myself)(?=:)|me to
      i('ve| have)? (still |really )?(need|have|got|want|ought) to|i (must|should|will|gotta)|i'?ll|i'?m going to
    `,
    article: String.raw`(mrs?|ms|dr)\.?`,
    assigns: oneOf`
      ((a |new )?(task|job|one|this is|this one'?s) )?for|that|have|let|can|could|would|will|maybe
    `,
    takesOver: oneOf`
      (assign(ed)?|delegated?)( it| this)?( to)?|(give|hand|leave) (it|this|that)( one)?( over)? (to|with)
      over to(?<=${CLAUSE_START}over to)|owner|assignee|responsible|(task|job|one) for|(?<=(be|gets?) \w+ )by
    `,
    frames: [
      ['assign|delegate|leave|hand( over)?', '(over )?to'],
      ['give|pass', '(?<=(job|task|work) )(over |on )?to'],
    ],
    asks: `((can|could) you )?(ask|tell|get|remind)|((i|we) )?(need|want)|(i|we)('d| would) like`,
    link: 'to|(if|whether) (he|she|they) (can|could)|(that )?(he|she) (should|must|(needs|has) to)',
    must: oneOf`
      (is |'s )?(responsible for|in charge of)( it| this| that)?|(is on|owns|has|takes) (it|this|that)( one)?
      (to|will|can|should) (do|handle|take|own) (it|this|that)( one)?(?=${PAUSE})
      should|must|will|shall|(can|could)(?! you)|(needs|has|is|is going|ought) to|please|(can|could|would) you
    `,
    and: 'and|or',
    objectAfter: oneOf`
      call|phone|ring|e?mail|text|message|ping|contact|thank|congratulate|meet|see|visit|invite|ask
      tell|remind|send|give|show|pay|help|brief|update|chase|interview|onboard|train|add|remove|get
      buy|book|up|off|back|birthday|let|owe|reimburse|cover|replace|introduce|inform|notify
    `,
    mentionBefore: oneOf`
      know|said|says|called|rang|asked|wants|wanted|mentioned|reported|sent|left|lost|was|had|from
      is (off|out|ill|sick|away|leaving|on (holiday|leave|vacation))|will be (off|out|away)
      needs(?! to)|has (a|an|his|her|asked|lost)|can('?t| ?not)|could(n'?t| not)
    `,
    reported: oneOf`
      ((already|just|never|accidentally) )?((?!shred|embed)\w{2,}[^e\W]ed|forgot|broke|found|took|gave|made|told|wrote|bought|brought|got|went|came|saw|paid|spoke|met|thought|did(n'?t)?)
      (has|had)(n'?t| not| already| just| been| \w+(ed|en|ght|nt))|is(n'?t| not| still| stuck| busy)|(is|will be) (at|in(?! charge))
    `,
    wish: 'if',
    ordinaryWords: oneOf`
      will|may|(mark|bill|pat|rob|grant|sue|chase|drew|book|check|post|page)(?! (${verb}s?|\w+s the)\b)
      white|black|green|brown|new|long|short|price|post|ward|wood|stone|field|day|fine|cook
    `,
  },
};
