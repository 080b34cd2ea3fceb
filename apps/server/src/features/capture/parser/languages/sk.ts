import { numerals, oneOf, PAUSE, PM, series, TAKEN } from '../phrases';
import { type Vocabulary } from '../vocabulary';

const consonant = '(?<=[^aeiouy])';
const endOf = '(na |ku )?(konc(a|om|i|u)|koniec)';
/** "O päť minút dvanásť" is a time only where nothing is counted after it. */
const toHour = (minutes: string): string => `(o|za) ${minutes}( minut)?(?= [a-z]+${PAUSE})`;

export const sk: Vocabulary = {
  code: 'sk',
  functionWords: oneOf`
    pre|na|do|od|so?|vo?|zo?|ku?|za|u|o|po|pri|pred|pod|nad|medzi|bez|kvoli|ohladom|namiesto|podla
    a|i|aj|alebo|ale|ci|kedy|ked|co|ako|preco|kde|kam|kolko|ak[yaeu]?|lebo|pretoze|az|kym|ktor\w+
  `,
  typicalWords: oneOf`je|to|sa|su|nie|este|prosim|nech|\w+(ovat|anie|enie|nut|iet)|\w{3,}[aie]t(?<!ht|ait|eit|[oe]et|ket|aat)`,
  typicalLetters: '[ľĺŕôäčšžýťň]',
  title: {
    opener: oneOf`
      ahoj|cau|no|tak(ze)?|hej|ok|nech|nezabud(ni(te)?|nut)|(je )?(treba|potrebne|nutne)|musime
      (potrebujeme?|chcem|chcela? by som),? (aby|nech)|potrebujeme?|(mozes|mozete|(mohol|mohla|vedela?) by si)|(nova )?uloha(?=:)
    `,
    courtesy: 'prosim( ta| vas)?|pls|(vdaka|dakujem|diky?)(?=[.!]*$)',
    conjunction: 'ale|a|tak',
  },
  priority: {
    low: oneOf`
      (to |vobec )*(neponahla( sa)?|nehori|nesuri|nespecha)( to)?|netreba sa ponahlat|nie je kam sa ponahlat
      (ziadny|bez) (zhonu?|naval|stresu?|ponahlania)|(s )?(nizk|nizs|mal)(a|ou|ia) priorit(a|ou)|priorita:? nizka
      (az )?(ked|ak|az) (na to )?(bude[sm]?|budete) (mat )?(cas|chvil(u|ku|a))|vo volnej chvili
      ked sa (ti )?(to )?bude (dat|hodit)|(to )?pocka( to)?${PAUSE}|ma to cas|neurgentne|nedolezite
    `,
    urgent: oneOf`
      surn[eay](ho)?|urgentn[eay](ho)?|naliehav[eoay]|(ne|bez)odkladne|okamzite|obratom|akutne
      co naj(skor|rychlejsie)|(to )?(hori|suri)( to)?|ponahla( sa)? to|najvyssi[au] priorit[au]
      i?hned( teraz)?(?! (po|rano|ako|zajtra|v|vo|na|vedla)\b)
    `,
    high: '(ma to |s )?(vysok|velk)(a|u|ou) priorit(a|u|ou)|priorita:? vysoka|prioritne|prednostne|(je to|ma to) priorit[au]',
    highAdjective: 'dolezit[eay](ho)?',
    lead: 'je|to|fakt|velmi|dost|naozaj|vazne|tak(e)?|az|nic|super',
    negation: 'nie|nic|neni',
  },
  amount: {
    numbers: numerals(
      series`
        jed(en|n[au]|nej|neho), dv[ae]|dvoch, tri|troch, styri|styroch, pat|piatich, sest|siestich,
        sedem|siedmich, osem|osmich, devat|deviatich, desat|desiatich, jedenast, dvanast, trinast,
        strnast(ich)?, patnast, sestnast, sedemnast, osemnast, devatnast`,
      series`dvadsat, tridsat, styridsat, patdesiat`,
      (ten, unit) => `${ten} ?${unit}`,
    ),
    units: {
      minute: String.raw`minut[uy]?|min\.?`,
      hour: String.raw`hodin[auy]?|hod\.?|h`,
      workingDay: 'pracovn(y|e|ych|eho) (den|dn[ia])',
      day: 'den|dn[ia]',
      week: 'tyzden|tyzdn(e|a|ov)',
      month: 'mesiac(e|a|ov)?',
      year: 'rok(y|a|ov)?',
    },
    durations: {
      'hodin[auy] a pol': 90,
      'pol ?hodin(y|u|ky|ku|a)': 30,
      'stvrt ?hodin(y|u|ky|ku)': 15,
      'hodin(k?u|ka)|(?<=do )hodiny': 60,
    },
    estimateLead: String.raw`(zaberie|potrva|trva)( to)?|asi|cca\.?|zhruba|priblizne|tak( na)?|odhad(om)?`,
    lasting: 'na',
    spentOn: 'na',
    labels: oneOf`
      verzi[aeiu]|bod[eu]?|kapitol[aeuy]|clan(ok|ku)|odsek[u]?|oddiel[ue]?|sekci[aeiu]|stran[aeuy]
      faktur[aeuy]|objednavk[aeuy]|cisl[oa]|c|miestnosti?|byt[eu]|kancelari[aeiu]|poschodi[aeu]?|podlazi[aeu]?
      rad[aeu]?|regal[eiu]?|kol[aeou]|stvrtrok[au]?|kvartalu?|vyroci[aeu]|pokusu?|mierk[aeu]|fv
    `,
    measures: 'percent[ao]?|eura?|kusov|kusy|ks|ludi|osob|paliet|krabic|kopii|metrov|litrov',
    plural: String.raw`\w+(ov|och|ach|ych)`,
    changes: '(zvys|navys|zniz|zdraz|zlacn|predlz|skrat)(it)?',
  },
  recurrence: {
    every: '(v )?kazd(y|u|a|e|eho)|vzdy( vo?| do| k)?|pravidelne vo?',
    onWeekdays: series`
      (v|po) pondelk(y|och), (v|po) utork(y|och), po stredach, (vo|po) stvrtk(y|och),
      (v|po) piatk(y|och), po sobotach, po nedeliach`,
    weekdays: oneOf`
      kazdy (pracovny|vsedny) den|(vo?|cez|pocas) (pracovn|vsedn)(e|ych) (dni|dnoch)
      (denne |kazdy den )?(od pondelka do piatk[au]|pondelok az piatok|po ?[-–] ?pia?)
    `,
    daily: 'kazd[ye] (den|rano|doobedie|popoludnie|vecer)|(raz |1x )?(kazdo)?denne|raz za den',
    weekly: 'kazdy tyzden|(raz |1x )?tyzdenne|(raz|1x) (za tyzden|do tyzdna)',
    monthly: '(v )?kazd(y|eho|om) mesiac[ai]?|(raz |1x )?mesacne|(raz|1x) (za mesiac|do mesiaca)',
    monthEnd: `(${endOf}|posledn(y|eho) (den|dna)) kazdeho mesiaca|(vzdy|kazdy mesiac) ${endOf}( mesiaca)?`,
    starting: 'od|pocnuc',
    adjective: /^(každo)?(denné|týždenné|mesačné)$/i,
  },
  date: {
    by: 'do|najneskor|(s )?termin(om)?( je)?|deadline|ku?',
    on: 'vo?|este|uz|hned|niekedy|pocas|dna|tento|tuto|tohto|tejto',
    for: 'na',
    trailer: 'najneskor|vratane',
    nearDays: { 'pozajtra(jska)?': 2, 'dnes(ka|ok)?': 0, 'zajtra(jska|jsok)?': 1 },
    yesterday: '(pred)?vcer(a|ajska|ajsok|om)',
    endOfDay: 'konca (dna|zmeny|smeny|pracovnej doby)|(?<=do )vecera|eod',
    weekdays: series`
      pondel(ok|ka|ku), utor(ok|ka|ku), stred[auy], stvrt(ok|ka|ku), piat(ok|ku|ka), sobot[auy],
      nedel[aue]`,
    shortWeekdays: series`po(?=$|[,.]| \d), ut, st, stv, pia?, so(?=$|[,.]| \d), ne(?= \d)`,
    months: series`
      januara?, februara?, mar(ca|ec), aprila?, maja?, juna?, jula?, augusta?, septemb(ra|er),
      oktob(ra|er), novemb(ra|er), decemb(ra|er)`,
    ordinals: numerals(
      series`
        prveho, druheho, tretieho, stvrteho, piateho, siesteho, siedmeho, osmeho, deviateho,
        desiateho, jedenasteho, dvanasteho, trinasteho, strnasteho, patnasteho, sestnasteho,
        sedemnasteho, osemnasteho, devatnasteho`,
      series`dvads(iateho|at), trids(iateho|at)`,
      (ten, unit) => `${ten} ?${unit}`,
    ),
    ordinalMark: String.raw`\.|-?(te)?ho`,
    ofMonth: 'v mesiaci|tohto mesiaca',
    next: 'buduc(i|u|a|eho|ej)',
    thisWeek: '(tento|tohto|tomto) tyzd(en|na|ni)',
    landmarks: {
      endOfNextWeek: `${endOf} buduceho tyzdna`,
      endOfNextMonth: `${endOf} buduceho mesiaca`,
      endOfWeek: `${endOf} (tohto )?tyzdna`,
      endOfMonth: `${endOf} (tohto )?mesiaca`,
      endOfQuarter: `${endOf} (tohto )?(stvrtroka|kvartalu)`,
      endOfYear: `${endOf} (tohto )?rok[au]`,
      nextWeek: '(zaciatkom |(na )?zaciatku )?buduc(i|eho|om) tyzd(en|na|ni)',
      nextMonth: '(zaciatkom |(na )?zaciatku )?buduc(i|eho|om) mesiac[ai]?',
    },
    endOf,
    within: oneOf`(?<!(posunut|predlzit|skratit|odlozit)( \w+){0,3} )o|(?<!(report|vykaz|prehlad|trzby|\d \w+) )za|do|v priebehu`,
    after: 'od',
    fromNow: 'od ?teraz',
    notAfter:
      'ulic[aeiu]|namesti[aeu]?|tried[aeu]|zo?|od|po|nie|okrem|pan(a|i|om|ovi)?|polovici|uprostred',
    happened: oneOf`
      (?<!by\b[^,]*)(pris(iel|l[aoi])|dorazil[aoi]?|volal[ai]?|pisal[ai]?|nahlasila?|stratila?|pokazil[ao]?)
    `,
    rulesOut: oneOf`
      nie|nejde|nemoz\w+|nestih\w+|ne(?!ch)\w+(aj|ajte|uj|ujte|[aei]t)|nerob|nechod|je (chor[ya]|prec|zatvorene)
    `,
    whichOne: 'minul(y|u|eho|ej)|posledn[yu]|prv[yu]|druh[yu]|treti|parn[yu]|neparn[yu]',
    ranges: [
      ['od', 'do'],
      ['zo?', 'na'],
      ['medzi', 'a'],
    ],
    lookAlikes: oneOf`
      (velk|ciern)(y|eho) piat(ok|ku|ka)|velkonocny pondelok|black friday|(den|dni|tyzden|tyzdne) pred
      ([2-9]x|dvakrat|trikrat|eur|hodin) (denne|tyzdenne|mesacne)
    `,
    omitsOne: true,
  },
  time: {
    at: 'o|okolo',
    by: 'do|pred|v',
    oClock: String.raw`hodine|(?<=do \S+ )hodiny|hod\.?|h`,
    morning: '(hned |skoro )?rano|rana|doobed[au]|dopoludnia|predpoludnim',
    afternoon: `${PM}|poobede|popoludni`,
    evening: '(pod)?vecer|v noci',
    noon: `(na)?poludni[ae]|(?<=do )obeda|(?<=${TAKEN} na )obed`,
    midnight: 'polnoci?',
    hours: series`
      jednej, druhej, tretej, stvrtej, piatej, siestej, siedmej, osmej, deviatej, desiatej,
      jedenastej, dvanastej, trinastej, strnastej, patnastej, sestnastej, sedemnastej, osemnastej,
      devatnastej, dvadsiatej`,
    beforeHour: {
      'tri ?stvrte na': -15,
      'stvrt na': -45,
      pol: -30,
      [toHour('pat')]: -5,
      [toHour('desat')]: -10,
    },
  },
  project: {
    lead: 'vo?|do|ku?|pre|na|pod',
    tag: 'pre|vo?',
    noun: 'projekt[ue]?',
    general: 'vseobecn(e|y|eho|om)',
    endings: 'a|e|i|o|u|y|om|ou|och|ach|eho|ej|ym',
  },
  person: {
    self: oneOf`
      pripom(en(te)?|enut) mi(,? (nech|ze mam|ze musim|aby som|ze))?|(ja )?musim|mala? by som|nesmiem zabudnut|pre (mna|seba)|ja
    `,
    article: 'pan(i|a|ovi)?|koleg(a|yna|ovi|yni)',
    assigns:
      '((nova )?uloha |to je )?pre|zada(j|t|vam)( ulohu)?|uloha|aby|musi|(moze|moh(ol|la) by)',
    takesOver: oneOf`
      (zariadi|urobi|spravi|vybavi|riesi|vyriesi|robi|zabezpeci|prevezme) to|(to )?ma( to)? na starosti
      postara sa( o to)?|zodpov(eda|edn[ay]|edna osoba)|riesitel|(prirad(it|te)?|pridel(it)?|deleguj)( to)?( na)?
      (zadaj|zadat|daj) (to)?to|toto (zadaj|daj)|uloha pre
    `,
    frames: [['prirad(it|te)?|pridel(it)?|zada[jt]|deleguj', '(na)?']],
    asks: '^na|poved(z|at)|odkaz|napis|poziada[jt]|popros(it)?|pripomen|chcem od|potrebujem od',
    link: 'nech|aby|ze (ma|musi)|ci (by )?(moze|mohol|mohla)|o(?<=(poziad|popros)\\w* \\w+( \\w+)? o)',
    must: oneOf`
      (to )?ma na starosti|to (zariadi|urobi|spravi|vybavi|vyriesi)${PAUSE}|sa o to postara|sa postara o( to)?
      nech|ma( za ulohu)?|musi|by mala?|prosim( ta)?|mozes|(mohol|mohla|vedela?) by si|nezabudni
    `,
    isGiven: 'zada(j|t|vam)|prirad(it|ujem)?|pridel(it|ujem)?|povedz',
    and: 'a|alebo',
    objectAfter: String.raw`\w+[aieuy]t|zavolaj|pozvi|kontaktuj|vyzdvihni`,
    mentionBefore: oneOf`
      podakovat|(za)?(blahozelat|gratulovat)|hovorila?|volala?|pisala?|chce|chcela?|potrebuje|nemoze|sa (o|s)pytat
      je (chor[ya]|na dovolenke|prec)|ma (narodeniny|meniny|dovolenku|volno)
    `,
    reported: oneOf`
      ((sa|si|mi|nam|to|uz|zase) ){0,3}(?!\w*(mail|rial|kabel|del|panel|hotel|fil|bal|schval|siela)\b)(\w{2,}([aeiy]|nu)la?|(\w*(nies|moh|bud)|(pri|odi|na)s)(ol|la))(?! (by|za ulohu)\b)
      je (na(?! rade)|vo?|u|mimo|doma)|nie je
    `,
    wish: '(a|ke)?by',
    ordinaryWords:
      'nov[yae]|mal[yae]|velk[yae]|ciern[yae]|biel[yae]|star[yae]|kratk[yae]|zelen[yae]',
    cases: {
      // Slovak calls by the basic form, but colleagues borrow the Czech one.
      vocative: [['a', 'o']],
      object: [
        [consonant, 'a|ovi'],
        ['a', 'u|y|e|i|ou|ej'],
        ['e', 'eho|emu'],
        ['y', 'eho|emu'],
        ['[ao]', 'ovi|a'],
        [consonant, 'e|u'],
      ],
    },
  },
};
