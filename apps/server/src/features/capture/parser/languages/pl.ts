import { numerals, oneOf, PAUSE, PM, series } from '../phrases';
import { type Vocabulary } from '../vocabulary';

const spaced = (ten: string, unit: string): string => `${ten} ${unit}`;
const consonant = '(?<=[^aeiouy])';
const endOf = '(pod |z )?(konca|koniec|koncem)';
const next = '(przyszl|nastepn)(ym?|ego)';
/** Days and hours are both ordinals: "piątego maja", "o piątej". */
const ordinals = (ending: string): string[] =>
  numerals(
    series`
      pierwsz, drugi?, trzeci?, czwart, piat, szost, siodm, osm, dziewiat, dziesiat, jedenast,
      dwunast, trzynast, czternast, pietnast, szesnast, siedemnast, osiemnast, dziewietnast`.map(
      (stem) => `${stem}(${ending})`,
    ),
    series`dwudziest, trzydziest`.map((stem) => `${stem}(${ending})`),
    spaced,
  );

export const pl: Vocabulary = {
  code: 'pl',
  functionWords: oneOf`
    dla|na|do|od|we?|ze?|za|o|u|po|przy|przed|pod|nad|miedzy|bez|przez|zamiast|wedlug|ws
    i|a|oraz|lub|albo|ale|czy|kiedy|gdy|co|jak|dlaczego|czemu|ile|jak(a|ie?)|bo|jesli|zanim|gdzie|ktor\w+
  `,
  typicalWords: oneOf`sie|jest|to|nie|prosze|niech|trzeba|\w+(owac|[aiy]c|anie|enie|ow)|\w*(rz|sz|cz)\w+`,
  typicalLetters: '[ąęłśćżźń]',
  title: {
    opener: oneOf`
      hej|czesc|no( to)?|ok|dobra|sluchaj|niech|trzeba( bedzie)?|nalezy|musimy|(chce|potrzebuje|chciala?bym),? (zeby|aby)
      (nie zapomnij|pamietaj|pamietac)(,? (zeby|aby|o))?|(czy )?(mozesz|mogl(a)?bys|dasz rade)|(nowe )?zadanie(?=:)
      czy(?=( \w+){1,2} (moze|mogl(a)?by) )
    `,
    courtesy: 'prosze( cie)?|pls|(dzieki|dziekuje)(?=[.!]*$)',
    conjunction: 'ale|i|a|to|wiec',
  },
  priority: {
    low: oneOf`
      niepilne|niewazne|bez pospiechu|nie ma pospiechu|(to )?nie (pali|spieszy) sie|(to )?moze (po|za)czekac
      (z )?niski(m)? priorytet(em)?|priorytet:? niski|w wolnej chwili|w wolnym czasie|na spokojnie|przy okazji${PAUSE}
      (jak|gdy|kiedy|jesli) (bedzie(sz)?|znajdziesz) (mial[a]? |miec )?(czas|chwil[ea])|malo (wazne|pilne)
    `,
    urgent: oneOf`
      piln(e|ie|ego)|pilna sprawa|natychmiast(owo)?|niezwlocznie|jak naj(szybciej|predzej)|na juz|(na )?cito
      na wczoraj|od razu(?! (po|rano)\b)|czym predzej|pali sie|najwyzszy priorytet
    `,
    high: '(z )?wysoki(m)? priorytet(em)?|priorytet:? wysoki|priorytetow[oe]|to priorytet|priorytet(?=[.!]*$|:)|wazna sprawa',
    highAdjective: 'wazne(go)?|istotne',
    lead: 'to|jest|bardzo|naprawde|mega|super|dosc|takie|az|zbyt|sprawa',
    negation: 'nie|nic',
  },
  amount: {
    numbers: numerals(
      series`
        jed(en|n[aoe]|nego), dwa|dwie|dwoch, trzy|trzech, cztery|czterech, piec(iu)?, szesc(iu)?,
        siedem|siedmiu, osiem|osmiu, dziewiec(iu)?, dziesiec(iu)?, jedenascie, dwanascie, trzynascie,
        czterna(scie|stu), pietna(scie|stu), szesnascie, siedemnascie, osiemnascie, dziewietnascie`,
      series`dwadziescia, trzydzie(sci|stu), czterdziesci, piecdziesiat`,
      spaced,
    ),
    units: {
      minute: String.raw`minut[ey]?|min\.?`,
      hour: String.raw`godzin[aey]?|godz\.?|h`,
      workingDay: '(dzien|dni) robocz(y|e|ych)',
      day: 'dzien|dnia?',
      week: String.raw`tydzien|tygodni[ea]?|tyg\.?`,
      month: 'miesiac[ea]?|miesiecy',
      year: 'roku?|lata?',
    },
    durations: {
      'poltorej godziny': 90,
      'pol godziny': 30,
      'kwadrans(?! (po|przed)| \\w+a\\b)': 15,
      'godzin(k)?e|(?<=ciagu )godziny': 60,
    },
    estimateLead: String.raw`(to )?(zajmie|potrwa)( to)?|okolo(?! \d\d)|ok\.?|jakies|mniej wiecej|szacun(ek|kowo)`,
    lasting: 'na|przez',
    spentOn: 'na',
    labels: oneOf`
      wersj[aie]|punkt(u|cie)?|pkt|rozdzia(l|lu|le)|paragrafu?|sekcj[aie]|stron[aey]|pokoju?|mieszkani[aeu]|sal[aie]
      faktur[aey]|fakturze|fv|zamowieni[aeu]|numeru?|pietr(o|a|ze)|rzedzie|rzedu|regal[eu]?|kwartal[eu]?|skal[ai]
    `,
    measures: 'procent|proc|zl|zlotych|euro|sztuki?|szt|osob|palet|kartonow|metrow|litrow',
    plural: String.raw`\w+(ow|ach|ych)`,
    changes: 'zwiekszyc|zmniejszyc|podniesc|obnizyc|podwyzszyc|wydluzyc|skrocic',
  },
  recurrence: {
    every: 'co|(w )?kazd(y|a|e|ego|ej)|zawsze( we?| do)?',
    onWeekdays: series`
      w poniedzialki, we wtorki, w srody, w czwartki, w piatki, w soboty, w kazda niedziele`,
    weekdays: oneOf`
      ((w )?kazdy|co|kazdego) (dzien|dnia) (robocz|powszedn)(y|i|ego)|(codziennie )?w dni (robocze|powszednie)
      (codziennie )?(od poniedzialku do piatku|pon? ?[-–] ?pt)
    `,
    daily: 'codziennie|kazdego (dnia|ranka|wieczoru|wieczora)|co (dzien|rano|wieczor)|raz dziennie',
    weekly:
      'co tydzien|cotygodniowo|raz (w tygodniu|na tydzien)|kazdego tygodnia|w kazdym tygodniu',
    monthly:
      'co miesiac|comiesiecznie|raz (w miesiacu|na miesiac)|kazdego miesiaca|w kazdym miesiacu',
    monthEnd: `(na )?(${endOf}|ostatni(ego)? (dzien|dnia)) kazdego miesiaca`,
    starting: '(poczawszy |zaczynajac )?od',
  },
  date: {
    by: 'do|przed|najpozniej|(z )?termin(em)?( to)?|deadline',
    on: 'we?|jeszcze|juz|dnia|ten|te|ta|tego|tej|najblizsz(y|a|ego|ej)',
    for: 'na',
    trailer: String.raw`najpozniej|wlacznie|(?<=\d )(r\.?|roku)`,
    nearDays: { 'pojutrz[ea]': 2, 'dzis(iaj)?|tego (wieczor[au]|popoludnia)': 0, 'jutr[oa]': 1 },
    yesterday: '(przed)?wczoraj',
    endOfDay: 'konca (dnia|zmiany|pracy)|(?<=do )wieczora|eod',
    weekdays: series`
      poniedzial(ek|ku|kiem), wtor(ek|ku|kiem), srod[aey], czwart(ek|ku|kiem), piat(ek|ku|kiem),
      sobot[aey], niedziel[aei]`,
    shortWeekdays: series`pon\.?|pn, wt\.?, sr\.?, czw\.?, pt\.?, sob\.?, niedz\.?|nd`,
    months: series`
      sty(cznia|czen)?, lut(ego|y)?, mar(ca|zec)?, kwi(etnia|ecien)?, maja?, cze(rwca|rwiec)?,
      lip(ca|iec)?, sierp(nia|ien), wrz(esnia|esien)?, paz(dziernika?)?, listopada?, gru(dnia|dzien)?`,
    ordinals: ordinals('ego|y|i'),
    ordinalMark: String.raw`\.|-?(te|e)?go`,
    of: 'dnia|dzien',
    ofMonth: '(tego )?miesiaca',
    next: '(przyszl|nastepn)(y|a|ego|ej)',
    thisWeek: '(tym|tego) tygodni[ua]',
    landmarks: {
      endOfNextWeek: `${endOf} ${next} tygodnia`,
      endOfNextMonth: `${endOf} ${next} miesiaca`,
      endOfWeek: `${endOf} (tego )?tygodnia`,
      endOfMonth: `${endOf} (tego )?miesiaca`,
      endOfQuarter: `${endOf} (tego )?kwartalu`,
      endOfYear: `${endOf} (tego )?roku`,
      nextWeek: `(poczatku )?${next} (tydzien|tygodni[ua])`,
      nextMonth: `(poczatku )?${next} miesiac[ua]?`,
    },
    endOf,
    within: oneOf`(?<!(raport|zestawienie|faktur[aey]|rozliczenie|\d \w+) )za|w (prze)?ciagu( najblizszych)?`,
    after: 'od',
    fromNow: 'od teraz',
    notAfter:
      'ulic[aey]|ul\\.?|ale[ij][ae]?|al\\.|placu?|ze?|od|po|nie|oprocz|pan(a|i|u|em)?|polowie',
    happened: oneOf`
      (?<!by\b[^,]*)(przysz(edl|l[ao])|dotarl[aoy]?|dzwonila?|pisala?|zglosila?|zgubila?|zepsul[ao]?)
    `,
    rulesOut: 'nie(?! (zapomn|pozniej))|jest (chor[ya]|na urlopie|zamkniete)',
    whichOne: '(zeszl|ubiegl)(y|a|ego|ej)|ostatnia?|pierwsz[ya]|drug[ia]|trzecia?',
    ranges: [
      ['od', 'do'],
      ['ze?', 'na'],
      ['miedzy', 'a'],
    ],
    lookAlikes:
      '(wielki|czarny|tlusty|lany) (piatek|czwartek|poniedzialek)|black friday|(dzien|dni|tydzien|tygodnie) przed',
    omitsOne: true,
  },
  time: {
    at: String.raw`(o|okolo|ok\.?|kolo)( godz(inie|iny|\.)?)?|((do|na|przed) )?godz(in[aey]|\.)?`,
    by: 'do|przed',
    oClock: 'h|(?<=\\d)-?(t|sz|gi|ci|m)?ej|(?<=a )godzina|(?<=ej )godzinie',
    hasNoClockH: true,
    morning: '(z samego |z )?ran[oa]|przed poludniem',
    afternoon: `${PM}|po ?poludniu`,
    evening: 'wieczor(em|a|u)?|w nocy',
    noon: '(w (samo )?)?poludni[ea]',
    midnight: 'polnocy',
    hours: ordinals('ej|a').slice(0, 24),
    beforeHour: {
      'w ?pol do': -30,
      'kwadrans po': 15,
      'za kwadrans|za pietnascie|kwadrans przed': -15,
      'za dwadziescia': -20,
      'za dziesiec': -10,
      'za piec': -5,
    },
    past: 'po',
  },
  project: {
    lead: 'we?|do|dla|na|pod|w ramach',
    tag: 'dla|we?',
    noun: 'projek(tu?|cie)',
    general: 'ogoln(e|y|ego|ym)',
    endings: 'a|e|i|o|u|y|ie|ze|em|iem|owi|ach|ow|ego|ej|ym',
  },
  person: {
    self: oneOf`
      przypomnij mi(,? (zebym?|abym?|ze mam|ze musze|ze|o))?|(ja )?musze|powin(ienem|nam)|dla mnie|ja|mam(?= \w+c\b)
    `,
    article: 'pan(i|a|u)?',
    assigns:
      '((nowe )?zadanie |to )?dla|zlec(ic|am)?|przekaz|kaz|zeby|aby|(czy )?(moze|mogl(a)?by)',
    takesOver: oneOf`
      (zajmie|zajmuje) sie tym|(z)?robi to|(zalatwi|ogarnie|ogarnia) to|odpowiada( za to)?|odpowiedzialn[ya]
      (przypis(z|ac|ane)|przydziel(ic)?|deleguj)( to)?( do)?|(zlec|przekaz|daj) to|zadanie dla|wykonawca
    `,
    frames: [['przypis(z|ac)|przydziel(ic)?|zlec(ic)?|deleguj', '(do)?']],
    asks: 'popros(ic)?|powiedz(iec)?|napisz do|przypomnij',
    link: String.raw`zeby|aby|by|niech|ze (ma|musi)|czy moze|o(?<=popros\w* \w+( \w+)? o)`,
    must: oneOf`
      sie tym zajmie|(zajmie|zajmuje) sie tym|to (zrobi|zalatwi|ogarnie)${PAUSE}
      ma( za zadanie)?|musi|niech|powin(ien|na)|prosze|(czy )?(mozesz|dasz rade)|moze|mogl(a)?by|nie zapomnij
    `,
    isGiven: 'zlec(ic|am)?|przypis(z|uje)|przydziel(am)?|powiedz',
    and: 'i|oraz|lub|albo',
    objectAfter: String.raw`(?!wiec\b)\w+[aeiys]c|zapros|zapytaj|odbierz`,
    mentionBefore: oneOf`
      podziekowac|pogratulowac|(mowi|dzwoni|pisa|prosi|chcia)la?|chce|potrzebuje|nie moze
      jest (chor[ya]|na urlopie)|ma (urodziny|imieniny|urlop|wolne)
    `,
    reported: oneOf`
      ((sie|mi|nam|to|juz|znowu|nie) ){0,3}(?!\w*(maila?|rial|kabel|model|panel|hotel|fil|syla|ustala?|dziela?)\b)(\w{2,}[aeiuy]|\w*(sz|szed|nios|wioz|laz|mog))la?(?! (by|zadanie)\b)
      jest (na|we?|u|poza)|nie ma
    `,
    wish: '(ze|a|gdy|jak)?by',
    ordinaryWords: 'mark[aie]|will[aie]|now[yae]|mal[yae]|bial[yae]|czarn[yae]',
    cases: {
      vocative: [
        ['a', 'o'],
        ['(?<=[kghlzjs])', 'u'],
        ['r', 'rze'],
        [consonant, 'ie|e'],
      ],
      object: [
        [consonant, 'a|owi'],
        ['a', 'e|y|i|ie'],
        ['ra', 'rze'],
        ['ka', 'ce'],
        ['ta', 'cie'],
        ['da', 'dzie'],
        ['[ey]', 'ego|emu'],
        ['i', 'iego|iemu|iej'],
        ['[ao]', 'owi|a|iej|ej'],
      ],
    },
  },
};
