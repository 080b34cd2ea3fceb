import { AM, numerals, oneOf, PAUSE, PM, series } from '../phrases';
import { type Vocabulary } from '../vocabulary';

// A ten drops its vowel before "uno" and "otto".
const numbers = numerals(
  series`
    un[oa]?, due, tre, quattro, cinque, sei, sette, otto, nove, dieci, undici, dodici, tredici,
    quattordici, quindici, sedici, diciassette, diciotto, diciannove`,
  series`venti?, trenta?, quaranta?, cinquanta?`,
  (ten, unit) => ten + unit,
);
const weekdays = series`lunedi'?, martedi'?, mercoledi'?, giovedi'?, venerdi'?, sabat[oi], domenic(a|he)`;
const endOf = '(a |alla )?fine';
const nextWeek = '(prossima settimana|settimana prossima)';
const nextMonth = '(prossimo mese|mese prossimo)';

export const it: Vocabulary = {
  code: 'it',
  functionWords: oneOf`
    il|lo|la|le|gli|i|l'|un[oa]?|un'|di|ad?|da|in|con|su|per|tra|fra|senza|e|ed|o|ma|se|che|quando|come|perche|dove|cosa|quant[oie]
    (de|a|da|ne|su)(l|ll[aeo]|ll'|i|gli)
  `,
  typicalWords: oneOf`non|sono|nuov[oaie]|entro|ore|\w+(are|ire|zion[ei]|aggio|ett[oai]|ell[oi]|tt[aoi]|zz[aoie]|ic[ih][ei]?)`,
  typicalLetters: '[àèìòù]',
  title: {
    opener: oneOf`
      ciao|ehi|ok|allora|senti|bisogna|bisognerebbe|occorre|dobbiamo|c'e da|puoi|potresti|riesci a|(vorrei|voglio|serve|ho bisogno|pensi|credi) che
      (ricorda(ti|rsi|re)|non dimentica(re|rti)) di|(nuovo )?(compito|task)(?=:)|da fare(?=:)
    `,
    courtesy: 'per (favore|piacere|cortesia)|grazie(?=[.!]*$)',
    conjunction: 'ma|pero|e',
  },
  priority: {
    low: oneOf`
      (quando|appena|se) (hai|avrai|avete|ha|c'e) (un po' di )?(tempo|un (attimo|momento|minuto))|quando (puoi|riesci|capita)
      (non c'e|senza|nessuna|niente) (fretta|urgenza)|con (calma|comodo)|puo (aspettare|attendere)|a tempo perso
      (a |con )?(priorita:? bassa|bassa priorita)
    `,
    urgent: oneOf`
      urgent(e|emente|issimo)|con (la massima )?urgenza|d'urgenza|(subito|immediatamente)(?! dopo)|al piu presto( possibile)?
      (il )?prima possibile|il piu presto possibile|quanto prima|appena possibile|(con )?(massima priorita|priorita (massima|assoluta))
    `,
    high: '(ad? |con )?(priorita:? alta|alta priorita)|prioritario|(con|ha la|ha) priorita|importantissimo',
    highAdjective: 'importante',
    lead: "e'?|molto|davvero|super|abbastanza|cosi|tanto|di",
    negation: 'non|niente|nulla|poco',
  },
  amount: {
    numbers,
    units: {
      minute: 'minut[oi]|min',
      hour: 'or[ae]|h',
      workingDay: 'giorn[oi] lavorativ[oi]',
      day: 'giorn[oi]|gg',
      week: 'settiman[ae]',
      month: 'mes[ei]',
      year: 'ann[oi]',
    },
    durations: {
      "un'ora e mezz[ao]": 90,
      "(una )?mezz'? ?or(a|etta)": 30,
      "un quarto d'ora": 15,
      "un'oretta": 60,
      "un paio (di |d')ore": 120,
    },
    estimateLead: 'circa|durata|dura|ci (vuole|vogliono|vorra|vorranno)|richiede|stima|piu o meno',
    lasting: 'per',
    spentOn: 'per|su|di',
    labels: oneOf`
      versione|sezione|articolo|art|capitolo|punto|paragrafo|pagina|stanza|sala|ufficio|corsia|scaffale
      fattura|ordine|ddt|lotto|ticket|numero|piano|trimestre|anniversario|scala|binario
    `,
    measures:
      'per ?cento|euro|pezzi|pz|persone|scatole|bancali|copie|metri|litri|aziende|sedi|fatture|offerte',
    plural: String.raw`\w{3,}(?<!ar|er|ir)[ie]`,
    changes: 'aumentare|ridurre|abbassare|alzare',
  },
  recurrence: {
    every: 'ogni|tutti i|tutte le',
    weekdays: oneOf`
      ogni giorno (feriale|lavorativo)|(tutti i|nei|i) giorni (feriali|lavorativi)
      ((ogni giorno|tutti i giorni) )?dal? lunedi al? venerdi
    `,
    daily:
      'ogni (giorno|mattina|pomeriggio|sera)|tutti i giorni|tutte le (mattine|sere)|quotidianamente|giornalmente|una volta al giorno|(con|a) cadenza (giornaliera|quotidiana)',
    weekly:
      'ogni settimana|tutte le settimane|settimanalmente|una volta (a|alla|la) settimana|(con|a) cadenza settimanale',
    monthly: '(di )?ogni mese|tutti i mesi|mensilmente|una volta al mese|(con|a) cadenza mensile',
    monthEnd: `(${endOf}|l'ultimo giorno) di ogni mese|(ad? )?ogni fine mese|ogni mese a fine mese`,
    starting: 'a partire dal?|dal?',
  },
  date: {
    by: 'entro( e non oltre)?|per|prima( d(i|el|ella))?|fino al?|non oltre|al (massimo|piu tardi)|(con )?scadenza|scade|deadline',
    on: "il|la|l'|quest[oa]|gia|in data|nella|nel corso della",
    for: 'in vista d(i|el)',
    trailer: String.raw`al (massimo|piu tardi)|stesso|p\.v\.?|in punto|circa`,
    nearDays: {
      'dopo ?domani': 2,
      'oggi|sta(sera|mattina|mani|notte)|quest[oa] (pomeriggio|mattina|sera)|in giornata': 0,
      'domani|domattina': 1,
    },
    yesterday: 'ieri',
    endOfDay: `${endOf} (della )?giornata`,
    weekdays: weekdays.map((name) => `${name}(?! (scors[oa]|sant[oa]))`),
    shortWeekdays: series`lun, mar, mer, gio, ven, sab, dom`,
    months: series`
      gen(naio)?, feb(braio)?, mar(zo)?, apr(ile)?, mag(gio)?, giu(gno)?, lug(lio)?, ago(sto)?,
      settembre|sett?(?! (di|da|per)\b), ott(obre)?, nov(embre)?, dic(embre)?`,
    ordinals: ['primo', ...numbers.slice(1)],
    ordinalMark: '°',
    article: "(il )?giorno|il|l'|(?<=prima )del",
    of: 'di|del|della',
    ofMonth: '(del|di questo) mese(?! prossimo)',
    next: 'prossim[oa]',
    thisWeek: '(in )?questa settimana|in settimana|(?<=entro la )settimana(?! prossima)',
    landmarks: {
      endOfNextWeek: `${endOf} (della )?${nextWeek}`,
      endOfNextMonth: `${endOf} (del )?${nextMonth}`,
      endOfWeek: `${endOf} (della|di questa) settimana|(?<!il )${endOf} settimana`,
      endOfMonth: `${endOf} (del |di questo )?mese`,
      endOfQuarter: `${endOf} (del )?trimestre`,
      endOfYear: `${endOf} (dell')?anno`,
      nextWeek: `((a |all')?inizio (della )?)?(la )?${nextWeek}`,
      nextMonth: `((a |all')?inizio (del )?)?${nextMonth}`,
    },
    endOf: `${endOf}( di)?`,
    within: 'tra|fra|in|entro|nei prossimi|nel giro di',
    after: 'da|dopo',
    fromNow: 'da (ora|adesso)',
    notAfter:
      "via(le)?|piazza(le)?|corso|largo|di|del(la)?|dell'|dal?|dalla|dopo|non|tranne|al?|una?|signora?|sig\\.(ra)?|meta",
    happened: oneOf`
      (?<!(essere|sia|siano) )(arrivat[oaie]|ricevut[oi]|segnalat[oaie])|(ha|hanno) (chiamato|scritto|perso)|si e rott[oa]
    `,
    rulesOut: 'non(?! (dimentic|oltre))|e (malat[oa]|assente|chius[oa])',
    whichOne: 'scors[oa]|ultim[oa]|prim[oa]|second[oa]|terz[oa]',
    ranges: [
      ['da(l|lle)?', 'a(l|lle)?'],
      ['tra( le| il)?', 'e( le| il)?'],
    ],
    lookAlikes: oneOf`
      black friday|${weekdays.join('|')} (scors[oa]|sant[oa]|grasso)|(giorn[oi]|settiman[ae]) prima d(i|el)
    `,
    hasCardinalDays: true,
  },
  time: {
    at: "(alle|(entro|verso|per) le|prima delle|fino alle)( ore)?|(all|entro l|verso l|per l)'|ore|h",
    by: 'entro|verso|prima di|a',
    oClock: 'in punto',
    hasNoClockH: true,
    morning: oneOf`${AM}|(di |del |della |la |al |questa )?mattin[ao]( presto)?|in mattinata|domattina|stamattina`,
    afternoon: oneOf`${PM}|(di |del |nel |il |questo )?(primo |tardo )?pomeriggio`,
    evening: '(di |della |la |questa )?sera|in serata|di notte|stasera|stanotte',
    noon: 'mezzogiorno',
    midnight: 'mezzanotte',
    afterHour: { 'e mezz[ao]': 30, 'e un quarto': 15, 'e tre quarti': 45, 'meno un quarto': -15 },
    beforeHour: { 'un quarto alle': -15 },
    to: '(?<=minuti )alle',
    plus: 'e',
    minus: 'meno',
  },
  project: {
    lead: 'nel|in|per( il)?|al|del|sul|sotto',
    tag: 'per( il| la)?|in',
    noun: 'progetto',
    general: 'generale',
  },
  person: {
    self: '(ricorda|ricordar|ricordate)mi( di| che devo)?|(io )?(devo|dovrei)|per me|promemoria per me',
    article: String.raw`sig\.(ra)?|(il |la )?signora?|(?<![a-z] )la`,
    assigns: '(questo e )?per|ad?|che|puo|responsabile',
    takesOver: oneOf`
      se ne occup(a|era)|ci pens(a|era)|l[oa] (fa|fara|segue|gestisce)|(compito|task|attivita|lavoro) per|tocca a
      (assegna|affida|delega)(re|to|ta|lo|la)? ad?|a (cura|carico) di|in carico ad?|(?<=fa[ri] \w+ )ad?
    `,
    frames: [['(assegna|affida|delega)(re)?', 'ad?']],
    asks: "(chied(i|ere|ete)|di'?|dire|dite|ricorda(re)?) ad?|incarica",
    link: 'di|che deve|se puo',
    must: oneOf`
      se ne occupa${PAUSE}|ci pensa (lui|lei)|deve( assolutamente)?|dovr(a|ebbe)|puoi?|possa|potre(sti|bbe)|riesc[ei] a|per favore|ricordati di
    `,
    and: 'e|ed|o',
    objectAfter: String.raw`\w+[aei]re|chiama|richiama|invita|avvisa|senti|contatta|compleanno`,
    mentionBefore: oneOf`
      ha (chiamato|chiesto|detto|bisogno)|e (malat[oa]|in ferie|assente)|non (puo|riesce)|vuole|dice|del|della
    `,
    reported: oneOf`
      ((non|mi|ci|si) )*(ha|aveva) ((gia|appena|ancora) )?\w+[ts]o|era
      ((non|si) )*e'? (in|a casa|fuori|(?!incaricat|pregat)\w+(at|ut|it|ast)[oa])
    `,
    ordinaryWords: 'bianc[oh]i?|ross[oi]|nero|verde|piccolo|costa|porta|sala|conti',
    invertedVerb: 'l[oaie] (prepara|manda|invia|firma|paga|ritira|controlla)',
  },
};
