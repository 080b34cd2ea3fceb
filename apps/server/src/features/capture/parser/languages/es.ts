import { AM, numerals, oneOf, PAUSE, PM, series } from '../phrases';
import { type Vocabulary } from '../vocabulary';

// The twenties are one word: "veintidós".
const numbers = numerals(
  series`
    un[oa]?, dos|un par de, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, once, doce, trece,
    catorce, quince, dieciseis, diecisiete, dieciocho, diecinueve`,
  series`veint[ei], treinta, cuarenta, cincuenta`,
  (ten, unit) => `${ten}( y )?${unit}`,
);
const weekdays = series`lunes, martes, miercoles, jueves, viernes, sabados?, domingos?`;
const endOf = '(al? )?(fin(al(es)?)?|ultimos) del?';
const startOf = '((a|al) (principios?|primeros|inicios?|comienzos?) del? )?';
const nextWeek = '(la )?(proxima semana|semana (que (viene|entra)|proxima|siguiente))';
const nextMonth = '(proximo mes|mes (que (viene|entra)|proximo))';

export const es: Vocabulary = {
  code: 'es',
  functionWords: oneOf`
    el|la|los|las|lo|un[oa]?s?|del?|al?|y|o|pero|para|por|con|sin|en|sobre|desde|hasta|entre
    que|si|cuando|como|cuanto|porque|cual|donde|sus?|mis?
  `,
  typicalWords: oneOf`es|no|hay|nuev[oa]s?|hacer|\w+(cion|ciones|dad|miento|ar|ador|ero|illa)|ll\w+`,
  typicalLetters: '[ñ¿¡áíóú]',
  title: {
    opener: oneOf`
      hola|oye|vale|ok|bueno|pues|a ver|hay que|habria que|tenemos que|hace falta|(necesito|quiero|me gustaria) que|necesitamos|que
      no (te )?olvid(es|ar)( de)?|acuerdate de|acordarse de|recordar|puedes|podrias|(sera|crees) que|(nueva )?tarea(?=:)
    `,
    courtesy: 'por ?favor|porfa|gracias(?=[.!]*$)',
    conjunction: 'pero|y',
  },
  priority: {
    low: oneOf`
      (cuando|si) (tengas?|tienes|haya) (tiempo|un (rato|hueco|momento|ratito))|cuando (puedas?|se pueda)
      (sin|no (hay|corre|tiene)( ninguna| mucha)?) (prisas?|apuro|urgencia)|no urge|puede esperar|con calma
      (con |de )?(prioridad:? baja|baja prioridad|poca prioridad)
    `,
    urgent: oneOf`
      urgent(e|emente|isimo)|(con|de) (maxima )?urgencia|urge|corre( mucha)? prisa|cuanto antes|a la (mayor )?brevedad
      lo (antes|mas (pronto|rapido)) posible|(de inmediato|inmediatamente|enseguida)(?! despues)|(ahora|ya) mismo|para ya
      (con )?(maxima prioridad|prioridad (maxima|absoluta))
    `,
    high: '(con |de )?(prioridad:? alta|alta prioridad)|prioritari[oa]|(con|tiene) prioridad|importantisimo',
    highAdjective: 'importante',
    lead: 'esto es|es|muy|super|bastante|realmente|tan|nada',
    negation: 'no|nada|poco',
  },
  amount: {
    numbers,
    units: {
      minute: 'minutos?|mins?',
      hour: 'horas?|hs?',
      workingDay: 'dias? (laborables?|habil(es)?)',
      day: 'dias?',
      week: String.raw`semanas?|sem\.?`,
      month: 'mes(es)?',
      year: 'anos?',
    },
    durations: { '(una )?hora y media': 90, 'media hora': 30, 'un cuarto de hora': 15 },
    estimateLead: String.raw`un[oa]s|aproximadamente|aprox\.?|duracion|dura|(lleva|tarda|toma)(ra)?|mas o menos|estimado`,
    lasting: 'durante|por',
    spentOn: 'para|de|en',
    labels: oneOf`
      version|seccion|apartado|articulo|capitulo|punto|clausula|pagina|sala|despacho|nave|pasillo|muelle
      factura|pedido|albaran|lote|ticket|numero|planta|piso|trimestre|aniversario|escala
    `,
    measures: 'por ?ciento|euros?|unidades|uds|piezas|personas|cajas|pales|copias|metros|litros',
    plural: String.raw`\w{2,}[aeo]s`,
    changes: 'aumentar|reducir|rebajar',
  },
  recurrence: {
    every: 'cada|(todos )?los',
    weekdays: oneOf`
      (cada|(todos )?los|en) dias? (laborables?|habil(es)?|de (la )?semana|entre semana)
      ((todos los dias|cada dia|cada manana) )?(de lunes a viernes|entre semana)
    `,
    daily:
      '(cada|todos los) dias?|(cada|todas las) (manana|tarde|noche)s?|a diario|diariamente|una vez al dia|con (periodicidad|frecuencia) diaria',
    weekly:
      '(de )?cada semana|todas las semanas|semanalmente|una vez (a la|por) semana|con (periodicidad|frecuencia) semanal',
    monthly:
      '(de )?(cada mes|todos los meses)|mensualmente|una vez (al|por) mes|con (periodicidad|frecuencia) mensual',
    monthEnd: `(${endOf}|el ultimo dia de) cada mes|cada (fin|final) de mes`,
    starting: 'a partir del?|desde|empezando',
  },
  date: {
    by: 'para|antes( del?)?|hasta|como (muy tarde|tarde|maximo)|a mas tardar|(con )?(plazo|fecha (limite|tope))|vence',
    on: 'el|la|este|esta|durante|a lo largo de',
    for: 'de cara al?',
    trailer:
      'como (muy tarde|tarde|maximo)|a mas tardar|sin falta|mismo|a (primera|ultima) hora( de la (manana|tarde))?|en punto',
    nearDays: {
      'pasado manana': 2,
      'hoy|esta (misma )?(manana|tarde|noche)': 0,
      '(?<!(la|una|media) )manana': 1,
    },
    yesterday: '(ante)?ayer|anoche',
    endOfDay: `${endOf} (dia|la jornada)`,
    weekdays: weekdays.map((name) => `${name}(?! (pasado|santo))`),
    shortWeekdays: series`lun, mar(\.|(?= \d)), mie, jue, vie, sab, dom`,
    months: series`
      ene(ro)?, feb(rero)?, mar(zo)?, abr(il)?, may(o|(?! [a-z]{2})), jun(io)?, jul(io)?, ago(sto)?,
      sep?tiembre|sept?, oct(ubre)?, nov(iembre)?, dic(iembre)?`,
    ordinals: ['primero?|uno', ...numbers.slice(1)],
    ordinalMark: '°|ro',
    article: '(el )?dias?|el|(?<=antes )del',
    of: 'del?',
    ofMonth: '(del|de este) mes(?! (que|proximo))',
    next: 'proximo|que viene|siguiente',
    thisWeek: 'esta (misma )?semana',
    landmarks: {
      endOfNextWeek: `${endOf} ${nextWeek}`,
      endOfNextMonth: `${endOf} ${nextMonth}`,
      endOfWeek: `${endOf} (la|esta) semana|(al? )?final(es)? de semana|que (acabe|termine) la semana`,
      endOfMonth: `${endOf} (este )?mes|que (acabe|termine) el mes`,
      endOfQuarter: `${endOf} (este )?trimestre`,
      endOfYear: `${endOf} (este )?ano`,
      nextWeek: startOf + nextWeek,
      nextMonth: startOf + nextMonth,
    },
    endOf,
    within: 'en( (el|un) plazo de| l[oa]s proxim[oa]s)?|dentro de|de aqui a',
    after: 'desde|despues de|a partir de',
    fromNow: 'a partir de ahora',
    notAfter:
      'calle|avenida|avda?\\.?|plaza|paseo|del?|desde|no|excepto|salvo|al?|un|don|senor|sr\\.?|san(to)?',
    happened: oneOf`
      llego|llegaron|(ha|han) (llegado|llamado|escrito)|recibimos|llamaron|escribio|perdio|se (rompio|averio)
    `,
    rulesOut: 'no(?! (te |se )?olvid)|esta (enferm[oa]|fuera|cerrad[oa])',
    whichOne: 'pasado|ultimo|primer|segundo|tercer',
    ranges: [
      ['del?|de las|desde( el| las)?', 'al?|a las|hasta( el| las)?'],
      ['entre( el| las)?', 'y( el| las)?'],
    ],
    lookAlikes: oneOf`
      black friday|${weekdays.join('|')} (pasado|santo|negro|de pascua)|(dias?|semanas?) antes del?
    `,
    hasCardinalDays: true,
  },
  time: {
    at: '(a|antes de|sobre|hacia|para|hasta|a eso de|alrededor de) las?',
    by: 'antes del?|hasta el|para el|al?',
    oClock: 'horas|hrs?|hs?|en punto',
    morning: oneOf`${AM}|(de|por|en|a) la (manana|madrugada)|esta manana|temprano`,
    afternoon: oneOf`${PM}|(de|por|en|a) la tarde|(esta|cada) tarde|del mediodia`,
    evening: '(de|por|en|a) la noche|(esta|cada) noche',
    noon: 'medio ?dia',
    midnight: '(la )?medianoche',
    afterHour: { 'y media': 30, 'y cuarto': 15, 'menos cuarto': -15 },
    beforeHour: { '(un )?cuarto para las?': -15 },
    to: '(?<=(cinco|diez|veinte|veinticinco|minutos) )para las?(?! \\w+ (?!(horas|l[oa]s)\\b)\\w+[aeo]s\\b)',
    plus: 'y',
    minus: 'menos',
  },
  project: {
    lead: '(en|para)( el)?|del|al',
    tag: 'para( el| la)?|en',
    noun: 'proyecto',
    general: 'general',
  },
  person: {
    self: '(recuerdame|recordarme|recordame)( que (tengo que|debo)| que)?|(yo )?(tengo que|debo|deberia|voy a|he de)|para mi(?=[:,])|me toca',
    article: String.raw`sra?\.|don|dona|(el |la )?senora?`,
    assigns: '(esto es )?para|puede|podria|responsable',
    takesOver: oneOf`
      (se (encarga|ocupa)(ra)?|que se encargue)( de (esto|ello|eso))?|(que )?l[oa] (lleva|hace|hara|haga|gestiona|mira)|tarea para|le toca a
      (asign|encarg|deleg)(a|ar|ad[oa]|al[eoa]|asel[oa]) a|a cargo de
    `,
    frames: [
      ['(asigna|encarga|delega)(r|le|rle)?', 'a|en'],
      ['(quien|el que|la que) se (encarga|ocupa) de', 'es'],
    ],
    asks: '(pide(le)?|pedir(le)?|di(le)?|decir(le)?|recuerda(le)?|recordarle) a|^a',
    link: 'que( tiene que| debe)?|si puede',
    must: oneOf`
      se (encarga|ocupa)( de (esto|ello|eso))?${PAUSE}|se (encarga|ocupa)(ra)? de(?= \w+[aei]r\b)
      (tiene|tendra|tienes) que|debe(ra|ria)?|ha de|va a|puedes?|podrias?|por favor|porfa
    `,
    and: 'y|e|o',
    objectAfter: 'cumpleanos|cumple|despedida',
    mentionBefore: oneOf`
      ha (llamado|pedido|dicho)|esta (enferm[oa]|de (baja|vacaciones))|no (puede|podra)|quiere|dice|dijo|llamo|necesita (un|una|el|la)|del?
    `,
    reported: oneOf`
      ((ya|no|se|me|nos|le|lo) )*((ha|habia) (\w+[aiy]do|roto|hecho|visto|puesto|escrito|vuelto)|fue|hizo|tuvo|estuvo|vino|trajo|puso|perdio|olvido)
      ((ya|no|se|me|nos|le) )*(?!primero|luego|solo|mismo|pronto|como|cuando|todo|pero)\w{3,}o (el|la|los|las|una?|unos|unas|sus?|que)
      (no )?esta (en|de|fuera|con)
    `,
    ordinaryWords: 'blanco|bueno|campos?|casas?|mesa|flores|sala|calle|marco|rosa(?= de)',
    invertedVerb: 'l[oa]s? (revisa|prepara|manda|envia|firma|paga|recoge)',
  },
};
