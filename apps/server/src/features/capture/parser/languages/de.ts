import { CLAUSE_END, CLAUSE_START, numerals, oneOf, PAUSE, PM, series, TAKEN } from '../phrases';
import { type Vocabulary } from '../vocabulary';

const numbers = numerals(
  series`
    ein(s|e[mnrs]?)?, zwei|zwo, drei, vier, fue?nf, sechs, sieben, acht, neun, zehn, elf, zwoe?lf,
    dreizehn, vierzehn, fue?nfzehn, sechzehn, siebzehn, achtzehn, neunzehn`,
  series`zwanzig, dreiss?ig, vierzig, fue?nfzig`,
  (ten, unit) => `${unit}und${ten}`,
);
const IRREGULAR_ORDINALS: Record<number, string> = {
  1: 'ers',
  3: 'drit',
  7: 'sieb(en)?',
  8: 'ach',
};
const weekdays = series`montag, dienstag, mittwoch, donnerstag, freitag, samstag|sonnabend, sonntag`;
const weekday = weekdays.join('|');
const next = 'nae?chste[nrms]?';
const endOf = '((zum|am|gegen) )?ende';
const contact = oneOf`
  (an|zuruck)(rufen|schreiben)|fragen|gratulieren|danken|mailen|schreiben|antworten|einladen|erinnern
  informieren|kontaktieren|abholen|treffen|besuchen|einarbeiten|bescheid (geben|sagen)|helfen
`;

export const de: Vocabulary = {
  code: 'de',
  functionWords: oneOf`
    der|die|das|den|dem|des|ein(e[mnrs]?)?|und|oder|aber|fue?r|mit|ohne|von|vom|nach|bis|wegen|an|am
    bei|beim|zu[mr]?|im|in|ins|auf|aus|ue?ber|um|vor|ob|dass|wenn|wann|wie|was|wo|weil|welche[nmrs]?|wieso|sobald|warum|alle|statt
  `,
  typicalWords: oneOf`ich|ist|nicht|bitte|noch|neuen?|uhr|\w+(ung|ungen|ieren|keit|lich)|\w*(sch|ck|tz)\w*en`,
  typicalLetters: '[äöüß]',
  title: {
    opener: oneOf`
      hallo|hey|hi|ok(ay)?|also|ae?hm?|nicht vergessen|vergiss nicht|(dran|daran) denken|denk (dran|daran)
      (es )?wae?re (super|gut|toll|schoe?n|nett),? wenn
      (meinst|glaubst) du|(kannst|koe?nntest) du( mal)?|wir (mue?ssen|sollten)|ich (moe?chte|will),? dass|(neue )?aufgabe(?=:)|todo(?=:)
    `,
    courtesy: 'bitte( mal)?|danke(?=[.!]*$)',
    conjunction: 'aber|und',
    infinitiveMark: oneOf`zu(?= \w+n${CLAUSE_END})`,
  },
  priority: {
    low: oneOf`
      (wenn|sobald|falls) (du|er|sie|ich) (mal )?(zeit|luft) (hast|hat|habe)|wenn (mal )?zeit ist|wenn du dazu kommst
      ((es|das) )?(hat )?keine eile|ohne eile|kein stress|((es|das) )?(eilt nicht|hat( noch)? zeit|kann warten)
      (mit )?(niedrige|geringe)r? prio(ritae?t)?|prio(ritae?t)?:? niedrig|bei gelegenheit|gelegentlich|unwichtig
    `,
    urgent: oneOf`
      dringend|dringlich|eilig|((es|das) )?eilt( sehr)?|(?<!ab )sofort(?! nach)|umgehend|unverzue?glich|schnellstens
      (schnellst|bald)moe?glichs?t?|so (schnell|bald) (wie moe?glich|es geht)|(mit )?hoe?chster? prio(ritae?t)?
    `,
    high: '(mit |hat )?hoher? prio(ritae?t)?|prio(ritae?t)?:? hoch|hat (prioritae?t|vorrang)|vorrangig',
    highAdjective: 'wichtig',
    lead: 'es ist|das ist|ist|sehr|ganz|wirklich|echt|super|extrem|ziemlich|so|besonders',
    negation: 'nicht',
  },
  amount: {
    numbers,
    units: {
      minute: String.raw`minuten?|min\.?`,
      hour: String.raw`stunden?|std\.?|h`,
      workingDay: '(werk|arbeits)tag(en?)?',
      day: 'tag(e[ns]?)?',
      week: String.raw`wochen?|wo\.`,
      month: 'monat(en?|s)?',
      year: 'jahr(en?)?',
    },
    durations: {
      '(anderthalb|eineinhalb) stunden': 90,
      '(einer? )?halben? stunde': 30,
      '(einer? )?viertelstunde': 15,
    },
    estimateLead: String.raw`(das )?dauert|dauer|etwa|ca\.?|circa|ungefae?hr|(zeit)?aufwand|geschae?tzt`,
    lasting: 'fue?r',
    spentOn: 'fue?r|an',
    labels: oneOf`
      version|abschnitt|kapitel|punkt|absatz|paragraph|seite|raum|zimmer|wohnung|buro|halle|tor|regal|reihe
      rechnung|auftrag|bestellung|ticket|nummer|pos(ition)?|stock(werk)?|etage|og|quartal|mahnung|versuch
      geburtstag|jubilaum|mal|masstab
    `,
    measures: 'prozent|euro|stue?ck|stk|personen|leute|kisten|kartons|paletten|meter|liter|grad',
    changes: 'erhoe?hen|senken|reduzieren|kue?rzen|verlae?ngern|anheben|aufstocken',
  },
  recurrence: {
    every: 'jede[nrms]?|an jedem|alle|immer( am| zum| bis)?',
    onWeekdays: weekdays.map((name) => `(${name})s`),
    weekdays: oneOf`
      (jeden|an jedem) (werk|arbeits|wochen)tag|(werk|wochen)tags|(werk|arbeits)tae?glich|an (allen )?(werk|arbeits|wochen)tagen
      (tae?glich )?(immer )?(von )?(montags? bis freitags?|mo ?[-–] ?fr)
    `,
    daily:
      'jeden (tag|morgen|vormittag|nachmittag|abend)|(einmal |1x )?tae?glich|einmal (am|pro) tag',
    weekly: 'jede woche|(einmal |1x )?woe?chentlich|(einmal|1x) (pro|die|in der) woche',
    monthly: '(jede[ns]|eines jeden) monats?|(einmal |1x )?monatlich|(einmal|1x) (pro|im) monat',
    monthEnd: `${endOf} jede[ns] monats|(jeden monat|monatlich|immer) (zum|am) monatsende|jedes monatsende`,
    starting: 'ab( dem)?',
  },
  date: {
    by: 'bis|spae?testens|vor( dem)?|zum|(frist|stichtag|deadline)( ist( der)?)?|fae?llig|termin(?=:)',
    on: 'am|an|noch|gleich|schon|diese[nmr]?|kommende[nmr]?|den|irgendwann|im laufe( der)?',
    for: 'fue?r',
    trailer: 'noch|spae?testens',
    nearDays: {
      'ue?bermorgen': 2,
      heute: 0,
      '(?<!(guten|am|den|heute) )morgen': 1,
    },
    yesterday: '(vor)?gestern',
    endOfDay: '(?<=(bis|zum|vor) )(feierabend|tagesende|dienstschluss|ende des tages)|eod',
    weekdays: weekdays.map((name) => `(${name})(frue?h|morgen|(vor|nach)?mittag|abend)?`),
    shortWeekdays: series`mo\.?, di\.?, mi\.?, do\.?, fr\.?, sa\.?, so(\.|(?= \d))`,
    months: series`
      jan(uar)?|janner, feb(ruar)?, mae?rz|mrz, apr(il)?, mai, juni?, juli?, aug(ust)?,
      sep(t|tember)?, okt(ober)?, nov(ember)?, dez(ember)?`,
    ordinals: numbers.map((word, at) => `(${IRREGULAR_ORDINALS[at + 1] ?? word})s?te[nrm]?`),
    ordinalMark: String.raw`\.|ten`,
    article: 'den|dem',
    of: 'der|in der|des',
    ofMonth: '(des|dieses|im) monats?',
    next,
    thisWeek: '(in )?dieser? woche|(?<=im laufe der )woche',
    landmarks: {
      endOfNextWeek: `${endOf} (der )?(${next}|kommende[rn]) woche`,
      endOfNextMonth: `${endOf} (des )?${next} monats?`,
      endOfWeek: `${endOf} (der |dieser )?woche`,
      endOfMonth: `${endOf} (des |diese[sn] )?monats?|monatsende`,
      endOfQuarter: `${endOf} (des |dieses )?quartals?|quartalsende`,
      endOfYear: `${endOf} (des |diese[sn] )?jahr(es)?|jahresende`,
      nextWeek: `(anfang |in )?(der |die )?(${next}|kommende[rn]?) woche`,
      nextMonth: `(anfang |im )?(des )?${next} monats?`,
    },
    endOf,
    within: 'in( den nae?chsten)?|binnen|innerhalb( von| der nae?chsten)?',
    after: 'ab|nach',
    fromNow: 'ab jetzt',
    notAfter:
      'frau|herrn?|[hf]r\\.|familie|firma|strass?e des|platz des|vom|von|seit|ab|nach|nicht|auf|ausser|mitte|der|des',
    happened: oneOf`
      kam(en)?|(an|rein)kam(en)?|eingingen|einging|(an|rein)?gekommen|eingegangen|passiert|ausgefallen|rief|schrieb
      (?<=\bhat\b[^,]*)(angerufen|geschrieben|gemeldet|verloren)
    `,
    rulesOut: oneOf`
      nicht(?! (vergessen|spae?ter))(?<!vergiss nicht)|ist (krank|geschlossen|im urlaub)
    `,
    whichOne: '(letzte|vorige|vergangene|erste|zweite|dritte|vierte|ue?bernae?chste)[nrm]?',
    ranges: [
      ['vo[nm]', 'bis( zum)?|auf( den)?'],
      ['zwischen', 'und'],
    ],
    lookAlikes: oneOf`
      black friday|schwarze[rn] ${weekday}|(tage?|wochen?) vor( dem)?|(zwei|drei)mal (tae?glich|woe?chentlich|monatlich)
    `,
    capitalisesWeekdays: true,
  },
  time: {
    at: 'um|gegen',
    by: 'bis|vor',
    oClock: 'uhr|h',
    morning: oneOf`
      (in der )?frue?h(e|morgens)?|morgens|am (morgen|vormittag)|vormittags?|${weekday}(frue?h|morgen|vormittag)
      (?<=(heute|tag|woch|jeden) )morgen
    `,
    afternoon: oneOf`${PM}|(am )?nachmittags?|${weekday}nachmittag|(?<=(\d|uhr) )mittags`,
    evening: oneOf`(am )?(spae?t)?abends?|nachts|(?<=heute )nacht|${weekday}abend`,
    noon: '(zur )?mittagszeit|mittags?',
    midnight: 'mitternachts?',
    beforeHour: {
      'drei ?viertel|viertel vor': -15,
      'viertel nach': 15,
      viertel: -45,
      halb: -30,
    },
    past: 'nach',
    to: 'vor',
    plus: '(?<=uhr )und',
  },
  project: {
    lead: 'im|in|ins|zum|unter|fue?rs?( das)?',
    tag: 'fue?rs?( das| die| den)?|im|in|unter',
    noun: 'projekt',
    general: 'allgemein(es)?',
  },
  person: {
    self: oneOf`
      erinnere? mich( bitte)?( daran| dran)?(,? dass ich)?|ich (muss|soll(te)?|will|werde|moe?chte|darf nicht vergessen)( noch)?
      (muss|soll(te)?|will|werde) ich( noch)?|fue?r mich|notiz an mich
    `,
    article: 'frau|herrn?|kolleg(e|in)|(?<![a-z] )(der|die)',
    assigns: '((neue )?aufgabe |das ist )?(fue?r|an)|dass|lass|kann|koe?nnte',
    takesOver: oneOf`
      (das )?(ue?bernimmt|erledigt|macht)( das)?|(darum |${CLAUSE_START})kue?mmert sich|(zustae?ndig|verantwortlich)( ist)?
      (aufgabe|ist (et)?was) fue?r|(zuweisen|zugewiesen|delegieren) an|(?<!(ich|man|du) )(soll(te)?|muss)( sich)?
    `,
    frames: [
      ['delegiere|ue?bertrage?', '(an)?'],
      ['um', 'kue?mmert sich'],
    ],
    asks: 'sage?|frage?|erinnere|beauftrage|bitte',
    link: '(sie|er) (soll(te)?|muss|moe?ge)|dass (er|sie)|ob (er|sie)(?=.* kann)|daran|darum',
    must: oneOf`
      (ue?bernimmt( das)?|(macht|erledigt) (das|es))${PAUSE}|kue?mmert sich( darum| drum)?${PAUSE}|ist (dafue?r )?(zustae?ndig|verantwortlich)( fue?r)?
      soll(te)?|muss|moe?ge|wird|kann|koe?nnte|bitte|(kannst|koe?nntest) du( mal)?
    `,
    isGiven: 'zuweisen|delegieren|ue?bertragen',
    and: 'und|oder',
    objectAfter: 'rufe?|frage?|schicke?|schreibe?|gib|sage?|zeige?|geburtstag|man',
    mentionBefore: oneOf`
      ((noch|mal|kurz|bitte) )*((wegen|nach|zum|zur|uber|an|um|fur|vom|am) [\w ${TAKEN}]+ )?${contact}(${CLAUSE_END}| wegen| ob)
      (die|das|den|ein\w*|sein\w*|ihr\w*) [\w ${TAKEN}]+ ((zuruck)?geben|zeigen|erklaren|mitteilen)${CLAUSE_END}
      hat (angerufen|gefragt|gesagt|geburtstag|urlaub)|ist (krank|im urlaub)|braucht|will|sagt|meint|von|vom
      k(ann|onnte) [ ${TAKEN}]*nicht
    `,
    reported: oneOf`
      hat(te)?(?![^,]* (zu \w+n|\w+zu\w+en|zeit|aufgabe)\b)|war|wurde|kam|ging|rief|schrieb|fand|verlor|vergass?|(melde|sag|schick|frag|mach|brach|bestell)te
      ist(?![^,]* (zustae?ndig|verantwortlich|dran|an der reihe|eingeteilt)\b)
    `,
    ordinaryWords: oneOf`
      will(?= (ich|er|sie|man|der|die|das|den|ein\w*|noch|nicht|wissen)\b)|(?<=\w )will(?! \w+t\b)
      klein|gross|weiss|schwarz|neu|kurz|lang|koch
    `,
    invertedVerb: oneOf`(?<=(^|${TAKEN})[ ,]*|^(die|das|den) (\w+ ){1,3})(\w+t(?<!heit|keit|aft|bot|ort|jekt|takt)|kann|wird)`,
    capitalisesNouns: true,
  },
};
