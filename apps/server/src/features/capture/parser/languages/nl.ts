import { CLAUSE_END, numerals, oneOf, PAUSE, PM, series, TAKEN } from '../phrases';
import { type Vocabulary } from '../vocabulary';

const numbers = numerals(
  series`
    een, twee, drie, vier, vijf, zes, zeven, acht, negen, tien, elf, twaalf, dertien, veertien,
    vijftien, zestien, zeventien, achttien, negentien`,
  series`twintig, dertig, veertig, vijftig`,
  (ten, unit) => `${unit} ?en ?${ten}`,
);
const IRREGULAR_ORDINALS: Record<number, string> = { 1: 'eerste', 3: 'derde' };
const weekdays = series`maandag, dinsdag, woensdag, donderdag, vrijdag, zaterdag, zondag`;
const day = `van|(over)?morgen|${weekdays.join('|')}`;
const endOf = '((aan )?het )?einde?( van)?';
const next = '(de )?(volgende|komende)';
const contact = oneOf`
  (terug|op)?bellen|vragen|mailen|appen|feliciteren|bedanken|uitnodigen|herinneren|informeren
  ophalen|spreken|inwerken|antwoorden|helpen|(laten )?weten
`;

export const nl: Vocabulary = {
  code: 'nl',
  functionWords: oneOf`
    de|het|een|en|of|maar|voor|met|zonder|van|naar|over|om|op|aan|bij|in|uit|door|tot|na|te|via|namens
    dat|als|omdat|waar|wie|welke?|hoeveel|zodra|wanneer|hoe|wat|waarom|alle|onze
  `,
  typicalWords: oneOf`ik|is|niet|nog|even|graag|nieuwe?|uur|\w*(ij|aa|oe|ui|uu)\w*(en|t)|\w+(eren|ingen|tje)`,
  title: {
    opener: oneOf`
      hoi|hey|hallo|ok(e|ay)?|nou|dus|eh+m?|niet vergeten( om)?|vergeet niet( om)?|denk eraan( om)?
      (het )?zou (fijn|mooi|goed|top) zijn als
      (kun|kan|wil|zou) je( even)?|we moeten|ik wil (graag )?dat|zorg (ervoor )?dat|(nieuwe )?taak(?=:)|todo(?=:)
    `,
    courtesy: String.raw`graag|alsjeblieft|alstublieft|aub|a\.u\.b\.?|svp|(bedankt|dank je( wel)?)(?=[.!]*$)`,
    conjunction: 'maar|en',
    infinitiveMark: String.raw`te(?= \w+en\b)`,
  },
  priority: {
    low: oneOf`
      (als|wanneer|zodra) (je|hij|ze|ik|er) (even |een keer )?tijd (hebt|heeft|heb|is|over hebt)|(als|wanneer) het (je )?uitkomt
      ((het|dit) )?(heeft |is )?geen (haast|spoed|prioriteit)( bij)?|zonder haast|((het|dit) )?kan wachten|bij gelegenheid
      (met )?lage prio(riteit)?|prio(riteit)?:? laag|onbelangrijk|op je gemak
    `,
    urgent: oneOf`
      dringend|(met |heeft )?spoed|heeft haast|zsm|z\.s\.m\.?|zo (snel|spoedig|gauw) (mogelijk|als het kan)
      (nu )?(meteen|direct)(?! na\b)|onmiddellijk|per direct|(met )?hoogste prio(riteit)?
    `,
    high: '(met |heeft )?hoge prio(riteit)?|prio(riteit)?:? hoog|(met|heeft) (prioriteit|voorrang)',
    highAdjective: 'belangrijk',
    lead: 'het is|dit is|dat is|is|heel|erg|zeer|echt|super|best|zo',
    negation: 'niet',
  },
  amount: {
    numbers,
    units: {
      minute: String.raw`minu(ut|ten)|min\.?`,
      hour: 'uur(tjes?)?|uren|u|h',
      workingDay: 'werkdag(en)?',
      day: 'dag(en)?',
      week: 'week|weken|wkn?',
      month: 'maand(en)?',
      year: 'jaar',
    },
    durations: { 'anderhalf uur': 90, '(een )?half ?uur(tje)?': 30, '(een )?kwartier(tje)?': 15 },
    estimateLead: String.raw`(het )?(duurt|kost)|duur|ongeveer|circa|ca\.?|zo'n|schatting|werk`,
    lasting: 'voor|gedurende',
    spentOn: 'voor',
    labels: oneOf`
      versie|paragraaf|hoofdstuk|artikel|punt|sectie|pagina|kamer|zaal|ruimte|lokaal|rij|stelling|dock
      factuur|order|bestelling|ticket|nummer|verdieping|etage|kwartaal|keer|poging|verjaardag|schaal
    `,
    measures: 'procent|euro|stuks?|personen|mensen|man|dozen|pallets|meter|liter|graden',
    changes: 'verhogen|verlagen|verlengen|inkorten',
  },
  recurrence: {
    every: 'elke?|iedere?|alle|altijd op',
    onWeekdays: weekdays.map((name) => `('s )?${name}s|${name}en`),
    weekdays: oneOf`
      (elke|iedere) (werk|week|doordeweekse )dag|op (alle )?(werk|week|doordeweekse )dagen|doordeweeks
      (dagelijks )?(van )?ma(andag)? (tot en met|t/m|tot) vr(ijdag)?
    `,
    daily:
      '(elke|iedere) (dag|ochtend|morgen|middag|avond)|dagelijks|(een keer|eenmaal|1x) per dag',
    weekly: '(elke|iedere) week|wekelijks|(een keer|eens|eenmaal|1x) (per|in de) week',
    monthly: '(van )?(elke|iedere) maand|maandelijks|(een keer|eens|eenmaal|1x) (per|in de) maand',
    monthEnd: `(${endOf}|de laatste dag van) (elke|iedere) maand`,
    starting: 'vanaf|met ingang van',
  },
  date: {
    by: 'voor|uiterlijk|tegen|tot( en met)?|deadline( is)?|ten laatste',
    on: String.raw`op|nog|deze|komende?|aanstaande|a\.s\.|ergens`,
    for: 'per',
    trailer: String.raw`nog|aanstaande|a\.s\.?|uiterlijk|ten laatste`,
    nearDays: {
      'overmorgen(ochtend|middag|avond)?': 2,
      'vandaag|van(ochtend|morgen|middag|avond|nacht)': 0,
      'morgen(ochtend|vroeg|middag|avond)?': 1,
    },
    yesterday: '(eer)?gister(en)?(ochtend|middag|avond)?',
    endOfDay: `${endOf} (de )?(werk)?dag|eod`,
    weekdays: weekdays.map((name) => `${name}(ochtend|morgen|middag|avond)?`),
    shortWeekdays: series`ma, di, woe?, do, vr(ij)?, zat?, zo(?= \d)`,
    months: series`
      jan(uari)?, feb(ruari)?, maart|mrt, apr(il)?, mei, juni?, juli?, aug(ustus)?, sep(t|tember)?,
      okt(ober)?, nov(ember)?, dec(ember)?`,
    ordinals: numbers.map(
      (word, at) => `${IRREGULAR_ORDINALS[at + 1] ?? `(${word})(de|ste)`}|${word}`,
    ),
    ordinalMark: 'ste|de|e',
    article: 'de',
    of: 'van|in',
    ofMonth: 'van (de|deze) maand',
    next: 'volgende',
    thisWeek: 'deze week',
    landmarks: {
      endOfNextWeek: `${endOf} ${next} week`,
      endOfNextMonth: `${endOf} ${next} maand`,
      endOfWeek: `${endOf} (de |deze )?week`,
      endOfMonth: `${endOf} (de |deze )?maand`,
      endOfQuarter: `${endOf} (het |dit )?kwartaal`,
      endOfYear: `${endOf} (het |dit )?jaar`,
      nextWeek: `(begin )?${next} week`,
      nextMonth: `(begin )?${next} maand`,
    },
    endOf,
    within: 'over|binnen',
    after: 'na|vanaf',
    fromNow: 'vanaf nu',
    notAfter:
      'meneer|mevrouw|(dhr|mevr|mw)\\.?|van|vanaf|sinds|na|naar|niet|behalve|de|halverwege|midden',
    happened: oneOf`
      (binnen|aan)?(kwam(en)?|gekomen)|kwam(en)? binnen|gebeurde?|belde|mailde|schreef
      (?<=\bheeft\b[^,]*)(gebeld|gemaild|gemeld|verloren)
    `,
    rulesOut: 'niet(?! (vergeten|later))(?<!vergeet niet)|is (ziek|vrij|dicht|gesloten)',
    whichOne: 'vorige|afgelopen|laatste|eerste|tweede|derde|vierde|andere',
    ranges: [
      ['van', 'tot( en met)?|t/m|naar'],
      ['tussen', 'en'],
    ],
    lookAlikes: oneOf`
      (goede|zwarte) vrijdag|witte donderdag|black friday|(dag|dagen|week|weken) voor(?= (de \d|\d|\w+dag))|om de (\w+ )?(week|weken|dag)
    `,
  },
  time: {
    at: 'om|rond|omstreeks',
    by: 'voor|tegen|tot|uiterlijk',
    oClock: 'uur|u',
    hasNoClockH: true,
    morning: oneOf`'?s ?(ochtends|morgens)|in de (ochtend|voormiddag)|${day}(ochtend|morgen|vroeg)|(?<=(dag|morgen) )(ochtend|vroeg)`,
    afternoon: oneOf`${PM}|'?s ?middags|in de (na)?middag|${day}middag|(?<=(dag|morgen|elke|iedere) )(na)?middag`,
    evening: oneOf`'?s ?(avonds|nachts)|in de avond|${day}(avond|nacht)|(?<=(dag|morgen|elke|iedere) )avond`,
    noon: 'tussen de middag|(?<=voor )de middag',
    midnight: 'middernacht',
    beforeHour: { 'kwart over': 15, 'kwart voor': -15, half: -30 },
    past: 'over',
    to: '(?<=(vijf|tien|twintig|5|10|20|minuten) )voor',
  },
  project: {
    lead: '(in|voor|onder|bij|aan)( het)?',
    tag: 'voor( het| de)?|in|onder',
    noun: 'project',
    general: 'algemeen',
  },
  person: {
    self: oneOf`
      herinner m(e|ij)( eraan| er aan)?( om| dat ik| aan)?|help me herinneren( om)?|ik (moet|ga|wil|zal)( nog)?
      (moet|ga|wil|zal) ik( nog)?|voor (mij|mezelf|mijzelf)
    `,
    article: 'meneer|mevrouw|collega',
    assigns: '((nieuwe )?(taak|actie|klus) |dit is )?voor|dat|doet|regelt|laat|kan|wil|zou',
    takesOver: oneOf`
      (toewijzen|toegewezen|wijs( dit)? toe|delegeren) aan|(actie|taak|klus)(je)? voor|actie(?=:)|verantwoordelijke?( is)?
      (dat|dit) (doet|regelt|pakt)|is (iets|wat) voor|(?<!(ik|je|men) )moet|(?<=te \w+en )door|geef (dit|het) aan
    `,
    frames: [
      ['wijs', 'toe aan'],
      ['delegeer', 'aan'],
      ['laat', 'door'],
      ['geef', 'maar aan'],
    ],
    asks: 'vraag( aan)?|zeg( tegen)?|herinner',
    link: '(eraan )?om|(of|dat) (hij|ie|ze|zij)|eraan',
    must: oneOf`
      (pakt|neemt) (dit|het|dat) (op|over)|(doet|regelt) (dit|het|dat)${PAUSE}|is (hiervoor )?verantwoordelijk( voor)?
      (?<=pakt \w+ )op${PAUSE}|moet|gaat|zal|graag|(kun|kan|wil|zou) j(e|ij)( even)?
    `,
    isGiven: 'toewijzen|delegeren|overdragen',
    and: 'en|of',
    objectAfter: 'bel|mail|app|vraag|stuur|geef|bedank|feliciteer|verjaardag|afscheid|cadeau',
    mentionBefore: oneOf`
      ((nog|even) )*((over|om|naar|voor|met|aan|van|op) [\w ${TAKEN}]+ )?${contact}(${CLAUSE_END}| (over|of|om|voor|dat))|vragen
      (de|het|een|zijn|haar) [\w ${TAKEN}]+ ((terug)?geven|laten zien|uitleggen)${CLAUSE_END}
      heeft (gebeld|gevraagd)|is (ziek|jarig|vrij|op vakantie)|belde|vroeg|zegt|zei|van
      k[ao]n [ ${TAKEN}]*niet
    `,
    reported: oneOf`
      (heeft|had)(?![^,]* (te \w+n|tijd|taak)\b)|was|kwam|ging|vond|vergat|verloor|schreef|liet|kreeg|(meld|mail|stuur|maak|vertel)[dt]e
      is(?![^,]* (verantwoordelijk|aan de beurt)\b)
    `,
    ordinaryWords: 'wil|klein|groot|wit|zwart|post|kok|bos',
    invertedVerb: oneOf`(?<=(^|${TAKEN})[ ,]*|^(de|het) (\w+ ){1,3})(\w+t(?<!niet|ort|act|ect)|kan|zal)`,
  },
};
