import { numerals, oneOf, PAUSE, PM, series } from '../phrases';
import { type Vocabulary } from '../vocabulary';

const joined = (ten: string, unit: string): string => `${ten} ?${unit}|${unit}a${ten}`;
const consonant = '(?<=[^aeiouy])';
const endOf = '(na |ke )?(konc(e|em|i)|konec)';
const thisOne = '(tohoto|tohohle|toho) ';
const weekdays = series`
  pondel(i|ka|ku|ek), uter(y|ka|ku|ek), stred[auy], ctvrt(ek|ka|ku), pat(ek|ku), sobot[auy],
  nedel[ei]`;
/** "Za pět minut dvanáct" is a time only where nothing is counted after it. */
const toHour = (minutes: string): string => `za ${minutes}( minut)?(?= [a-z]+${PAUSE})`;

export const cs: Vocabulary = {
  code: 'cs',
  functionWords: oneOf`
    pro|na|do|od|se?|ve?|ze?|ke?|za|u|o|po|pri|pred|pod|nad|mezi|bez|kvuli|ohledne|misto|podle
    a|i|nebo|ale|jestli|zda|kdy|kdyz|co|jak|proc|kde|kam|kolik|jak[yaeou]+|protoze|nez|dokud|az|kter\w+
  `,
  typicalWords: oneOf`je|to|jsou|neni|jeste|prosim|at|\w+(ovat|ovani|eni|nout)|\w{3,}[aie]t(?<!ht|ait|eit|[oe]et|ket|aat)`,
  typicalLetters: '[ěřůčšžýň]|(?<= a|^a)ť',
  title: {
    opener: oneOf`
      hele|ahoj|cau|no|tak(ze)?|jo|ok|at|nezapomen(te|out)?|(je )?(potreba|treba|nutne)|musime|musi se
      (potrebuj(u|i|eme)|chci|chtela? bych),? (aby|at)|potrebuj(u|i|eme)|(muzes|muzete|mohla? bys)|(novy )?ukol(?=:)
    `,
    courtesy: 'prosim( te| vas)?|pls|(diky?|dekuj[iu])(?=[.!]*$)',
    conjunction: 'ale|a|tak',
  },
  priority: {
    low: oneOf`
      (to |nijak |vubec )*(nespecha|nehori|nechvata)( to)?|(neni )?(zadny|to) spech|neni (kam spechat|spech)
      bez(e)? spechu|(s )?(nizk|nizs|mal)(a|ou|i) priorit(a|ou)|priorita:? nizka|neurgentni|nedulezite
      (az|kdyz|jestli) (na to )?(bude[sm]?|budu|budete) (mit )?(cas|chvil(i|ku|e|ka))|az (se )?(to )?(bude hodit|k tomu dostanes)
      az zb[uy]de cas|ve volne chvili|(to )?pocka( to)?${PAUSE}|ma to cas|pri prilezitosti${PAUSE}
    `,
    urgent: oneOf`
      urgentn[ei]|nalehav[eay]|neodkladn[ei]|bezodkladne|neprodlene|okamzite|obratem|akutn[ei]
      co (mozna )?nej(driv|rychlej)[ei]?|co nejdriv to pujde|(to )?(spech|hor|chvat)[ai]( to)?
      i?hned( ted)?(?! (po|rano|jak|zitra|v|ve|na|vedle)\b)|nejvyssi priorit(a|ou)
    `,
    high: '(ma to |s )?(vysok|velk)(a|ou) priorit(a|ou|u)|priorita:? vysoka|prioritn[ei]|prednostne|(je to|ma to) priorit[au]',
    highAdjective: 'dulezit[eay](ho)?',
    lead: 'je|to|fakt|hodne|moc|velmi|dost|opravdu|vazne|tak|nijak|nic|super',
    negation: 'neni|nic|ne',
  },
  amount: {
    numbers: numerals(
      series`
        jed(en|n[aue]|noho), dv[ae]|dvou, tri|trech, ctyri?|ctyrech, peti?, sesti?, sedmi?|sedum,
        osmi?|osum, devet|deviti, deset|des[ie]ti, jedenacti?, dvanacti?, trinacti?, ctrnacti?,
        patnacti?, sestnacti?, sedmnacti?, osmnacti?, devatenacti?`,
      series`dvaceti?, triceti?, ctyriceti?, padesati?`,
      joined,
    ),
    units: {
      minute: String.raw`minut[uy]?|min\.?`,
      hour: String.raw`hodin[auy]?|hod\.?|h`,
      workingDay: 'pracovni(ch|ho)? (den|dn[iyue])',
      day: 'den|dn[iyue]',
      week: 'tyden|tydn[yue]',
      month: 'mesic[eu]?',
      year: 'rok[uy]?|let',
    },
    durations: {
      'hodin[auy] a pul': 90,
      'pul ?hodin(y|u|ky|ku|a)': 30,
      'ctvrt ?hodin(y|u|ky|ku)': 15,
      'hodin(k?u|ka)|(?<=(do|behem) )hodiny': 60,
    },
    estimateLead: String.raw`(zabere|potrva|trva)( to)?|asi|cca\.?|zhruba|priblizne|tak( na)?|odhad(em)?|prace( na)?`,
    lasting: 'na',
    spentOn: 'na',
    labels: oneOf`
      verz[ei]|bod[eu]?|kapitol[aeuy]|clan(ek|ku)|odstav(ec|ce|ci)|oddilu?|sekc[ei]|paragrafu?|stran[aeuy]
      faktur[aeuy]|objednav(k[auy]|ce)|cisl[oa]|c|mistnosti?|byt[eu]|kancelar[ei]?|patr[aeou]|podlazi|poschodi
      rad[aeuy]|regal[eu]?|kol[aeou]|ctvrtleti|kvartalu?|vyroci|pokusu?|trid[aeuy]|meritk[ou]|fv
    `,
    measures:
      'procent[ao]?|korun|kc|kusu|kusy|kusech|ks|lidi|osob|palet|krabic|kopii(ch)?|metru|litru',
    plural: String.raw`\w+(ich|ach|ech|ych)`,
    changes: 'zvysit|navysit|snizit|zdrazit|zlevnit',
  },
  recurrence: {
    every: '(v )?kazd(y|e|ou|eho|ej)|vzdy(cky)?( ve?| do| k)?|pravidelne ve?',
    onWeekdays: series`
      o pondelcich, o utercich, o stredach, o ctvrtcich, o patcich, o sobotach, o nedelich`,
    weekdays: oneOf`
      kazd(y|ej) (vsedni|pracovni) den|ve? (vsedni|pracovni)(ch)? (dny|dnech)
      (denne |kazdy den )?(od pondeli do patku|pondeli az patek|po ?[-–] ?pa)
    `,
    daily:
      'kazd(y|e|ej) (den|rano|dopoledne|odpoledne|vecer)|(jednou |1x )?(kazdo)?denne|jednou za den',
    weekly: oneOf`
      kazd(y|ej) tyden|(jednou|1x) (tydne|za tyden|do tydne)
      (?<!(konc(e|em|i)|konec|tohoto|tohohle|pristiho|do|behem|zacatk(em|u)|\d\.?) )tydne
    `,
    monthly: '(v )?kazd(y|ej|eho|em) mesic[ei]?|(jednou|1x) (mesicne|za mesic|do mesice)|mesicne',
    monthEnd: `(${endOf}|posledni(ho)? (den|dne)) kazdeho mesice|(vzdy|kazdy mesic) ${endOf}( mesice)?`,
    starting: 'od|pocinaje',
  },
  date: {
    by: 'do|nejpozdeji|nejpozdej|nejdele|(s )?termin(em)?( je)?|deadline|ke?',
    on: 've?|jeste|uz|hned|nekdy|behem|dne|tento|tuto|toto|tenhle|tuhle|tohle|tohoto|teto|ted',
    for: 'na',
    trailer: 'nejpozdeji|vcetne',
    nearDays: {
      'pozitr(i|ku|ka)|pozejtri': 2,
      'dnes(ka|ek|ku)?': 0,
      'z(i|ej)tr(a|ka|ek|ku)': 1,
    },
    yesterday: '(prede)?vcer(a|ejsk[au]|ejsek|em)',
    endOfDay: 'konce (dne|smeny|pracovni doby)|(?<=do )vecera|eod',
    weekdays,
    shortWeekdays: series`po(?=$|[,.]| \d), ut, st, ct, pa, so, ne(?= \d)`,
    months: series`
      led(na|en), unora?, brez(na|en), dub(na|en), kvet(na|en), cerv(na|en), cerven(ce|ec), srp(na|en),
      zari, rij(na|en), listopadu?, prosin(ce|ec)`,
    ordinals: numerals(
      series`
        prvni(ho|mu), druhe(ho|mu), treti(ho|mu), ctvrt[ey]ho, pat[ey]ho, sest[ey]ho, sedm[ey]ho,
        osm[ey]ho, devat[ey]ho, desat[ey]ho, jedenact[ey]ho, dvanact[ey]ho, trinact[ey]ho,
        ctrnact[ey]ho, patnact[ey]ho, sestnact[ey]ho, sedmnact[ey]ho, osmnact[ey]ho, devatenact[ey]ho`,
      series`dvacat[ey]ho, tricat[ey]ho`,
      (ten, unit) => `${ten} ${unit}`,
    ),
    ordinalMark: String.raw`\.|-?(te)?ho`,
    ofMonth: `v mesici|${thisOne}mesice`,
    next: 'pristi(ho)?',
    thisWeek: '(tento|tenhle|tohoto|tomto) tyd(en|ne|nu)',
    landmarks: {
      endOfNextWeek: `${endOf} pristiho tydne`,
      endOfNextMonth: `${endOf} pristiho mesice`,
      endOfWeek: `${endOf} (${thisOne})?tydne`,
      endOfMonth: `${endOf} (${thisOne})?mesice`,
      endOfQuarter: `${endOf} (${thisOne})?(ctvrtleti|kvartalu)`,
      endOfYear: `${endOf} (${thisOne}|letosniho )?roku`,
      nextWeek: '(zacatkem |(na )?zacatku )?pristi(ho|m)? tyd(en|ne|nu)',
      nextMonth: '(zacatkem |(na )?zacatku )?pristi(ho|m)? mesic[ei]?',
    },
    endOf,
    within: '(?<!(report|vykaz|prehled|trzby|vyuctovani|\\d \\w+) )za|do|behem',
    after: 'od',
    fromNow: 'od ted',
    notAfter:
      'ulic[ei]|namesti|trid[aeu]|nabrezi|ze?|od|po|ne|krome|pan(a|u|i|em|ovi)?|polovin[eu]|uprostred',
    happened: oneOf`
      (?<!by\b[^,]*)(pris(el|l[aoy])|dorazil[aoy]?|volal[ai]?|psal[ai]?|nahlasila?|ztratila?|rozbil[ao]?)
    `,
    rulesOut: oneOf`
      ne|neni|nejde|nemu\w+|nestih\w+|ne(?!ch|jp)\w+(ej|ejte|uj|ujte|[aei]t)|nechod|je (nemocn[ya]|pryc|zavreno)
    `,
    whichOne: 'minul(y|e|ou|eho)|posledni|prvni|druh(y|e|ou)|treti|sud(y|e|ou)|lich(y|e|ou)',
    ranges: [
      ['od', 'do'],
      ['ze?', 'na'],
      ['mezi', 'a'],
    ],
    lookAlikes: oneOf`
      (velk|cern)(y|eho) pat(ek|ku)|velikonocni(ho)? pondeli|black friday|(den|dny|dni|tyden|tydny) pred
      ([2-9]x|dvakrat|trikrat) (denne|tydne|mesicne)|(kc|korun|hodin) (denne|tydne|mesicne)
    `,
    omitsOne: true,
  },
  time: {
    at: 've?|kolem|okolo',
    by: 'do|pred',
    oClock: String.raw`hodin[ouy]{0,2}|hodine|hod\.?|h`,
    morning: '(hned |brzy )?(rano|dopoledne)|rana',
    afternoon: `${PM}|odpoledne|odpo`,
    evening: 'vecer|v noci',
    noon: 'poledne|(?<=do )obeda',
    midnight: '(o )?pulnoci?',
    hours: series`
      jedne, druh(e|ou), treti, ctvrt(e|ou), pat(e|ou), sest(e|ou), sedm(e|ou), osm(e|ou),
      devat(e|ou), desat(e|ou), jedenact(e|ou), dvanact(e|ou)`,
    beforeHour: {
      'tri ?ctvrte na': -15,
      'ctvrt na': -45,
      pul: -30,
      [toHour('pet')]: -5,
      [toHour('deset')]: -10,
    },
  },
  project: {
    lead: 've?|do|ke?|pro|na|pod',
    tag: 'pro|ve?',
    noun: 'projektu?',
    general: 'obecn(e|y|eho|em)',
    endings: 'a|e|i|o|u|y|em|ou|ech|ach|um|eho|ym',
  },
  person: {
    self: oneOf`
      pripomen(te|out)? mi(,? (at|ze mam|ze musim|abych|ze))?|(ja )?musim|mel[a]? bych|nesmim zapomenout|pro (me|mne|sebe)|ja
    `,
    article: 'pan(i|a|u|ovi)?|koleg(a|yne|ovi|yni)',
    assigns:
      '((novy )?ukol |to je )?pro|(za|pre)d(ej|at|avam)( ukol)?|ukol|aby|musi|(muze|mohla? by)',
    takesOver: oneOf`
      (zaridi|udela|vyridi|resi|vyresi|dela|zajisti|prevezme|vezme) to|(to )?ma( to)? na starosti?
      postara se( o to)?|(z)?odpov(ida|edn[ay]|edna osoba)|resitel|(prirad(it|te)?|deleguj|delegovat)( to)?( na)?
      (zadej|zadat|predej|dej) to(hle|to)?|to(hle|to) (zadej|predej|dej)|ukol pro
    `,
    frames: [['prirad(it|te)?|zad(ej|at)|deleguj|delegovat', '(na)?']],
    asks: '^na|rekni|rict|rici|vyrid|napis|pozad(ej|at)|popros(it)?|pripomen|chci po|potrebuj[iu] od',
    link: 'at|aby|ze (ma|musi)|(jestli|zda) (by )?(muze|mohla?)|o(?<=(pozad|popros)\\w* \\w+( \\w+)? o)',
    must: oneOf`
      (to )?ma na starosti?|to (zaridi|udela|vyridi|vyresi|zajisti)${PAUSE}|se o to postara|se postara o( to)?
      at|ma( za ukol)?|musi|by mela?|prosim( te)?|muzes|mohla? bys|nezapomen
    `,
    isGiven: 'zad(ej|at|avam)|prirad(it)?|prirazuj[iu]|rekni',
    and: 'a|nebo',
    objectAfter: String.raw`\w+[aiey]t|\w+out|zavolej|pozvi|kontaktuj|vyzvedni`,
    mentionBefore: oneOf`
      (po)?(dekovat|prat|blahoprat|gratulovat)|rikala?|volala?|psala?|chce|chtela?|potrebuje|nemuze|se zeptat
      je (nemocn[ya]|na dovolene|pryc)|ma (narozeniny|svatek|dovolenou|volno)
    `,
    reported: oneOf`
      ((se|si|mi|nam|to|uz|zase) ){0,3}(?!\w*(mail|rial|kabel|del|panel|hotel|fil|bal|schval|dela|(po|ode|roze|za)sila)\b)(\w{2,}([aeiy]|nu)|(pri|ode|na)s|\w*nes|rek|\w*moh)la?(?! (by|za ukol)\b)
      je (na(?! rade)|ve?|u|mimo|doma)|neni
    `,
    wish: '(a|kdy)?by',
    ordinaryWords:
      'nov[yae]|mal[yae]|velk[yae]|cern[yae]|bil[yae]|star[yae]|kratk[yae]|dlouh[yae]|zelen[yae]',
    cases: {
      vocative: [
        ['a', 'o'],
        ['(?<=[kgh])', 'u'],
        [consonant, 'e|i'],
      ],
      object: [
        [consonant, 'a|ovi'],
        ['a', 'u|y|e|i|ou'],
        ['ka', 'ce'],
        ['[gh]a', 'ze'],
        ['e', 'i|eho|emu'],
        ['y', 'eho|emu'],
        ['i', 'iho|imu'],
        ['(?<=[szcj])', 'e|i'],
        ['[ao]', 'ovi|a'],
      ],
    },
  },
};
