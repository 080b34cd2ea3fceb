import { AM, numerals, oneOf, PAUSE, PM, series } from '../phrases';
import { type Vocabulary } from '../vocabulary';

const numbers = numerals(
  series`
    uma?, dois|duas, tres, quatro, cinco, seis, sete, oito, nove, dez, onze, doze, treze,
    catorze|quatorze, quinze, dez[ae]sseis, dez[ae]ssete, dezoito, dez[ae]nove`,
  series`vinte, trinta, quarenta, cinquenta`,
  (ten, unit) => `${ten} e ${unit}`,
);
/** Monday to Friday are also the ordinals second to sixth: "segunda via" is a duplicate. */
const workdays = series`segunda, terca, quarta, quinta, sexta`.map(
  (name, at) => `(${name}|${at + 2}a(?=[- ]feira))`,
);
const ordinalNoun = oneOf`
  via|vez|parte|fase|etapa|edicao|versao|opcao|parcela|prestacao|tentativa|mao|linha|fila|coluna
  pagina|porta|gaveta|prateleira|remessa|entrevista|ronda|rodada|semana|quinzena|metade|chamada|opiniao
  fatura|proposta|copia|chave|caixa|revisao|encomenda|entrega|passada|santa
`;
/** "A quinta sala" is a room, but "na quinta entrega o carro" names a day. */
const beforeFeminineNoun = String.raw`(?<=\bn?a \w+) (?!para|pela|ainda)\w{3,}(a|cao|agem|dade)`;
const endOf = '(fim|final) d[aeo]';
const startOf = '((inicio|comeco) d[ao] )?';
const nextWeek = '(proxima semana|semana (que vem|seguinte))';
const nextMonth = '(proximo mes|mes que vem)';

export const pt: Vocabulary = {
  code: 'pt',
  functionWords: oneOf`
    os?|as?|uma?|d[oa]s?|de|n[oa]s?|em|aos?|pel[oa]s?|para|pr[ao]|por|com|sem|sobre|ate|entre
    e|ou|mas|que|se|quando|como|porque|quanto|qual|onde|seu|sua
  `,
  typicalWords: oneOf`nao|nov[oa]s?|fazer|\w+(cao|coes|dade|agem|ar|ador|eir[oa]s?)|\w+[nl]h[aeo]\w*`,
  typicalLetters: '[ãõçâêôáú]',
  title: {
    opener: oneOf`
      ola|oi|ok|olha|entao|e preciso|e necessario|temos (de|que)|tem (de|que)|precisamos( de)?|convem|(preciso|quero|queria|gostava|gostaria) que
      nao (te |se )?esquec(er|as?|e)( de)?|lembrar( de)?|podes?|podias?|(sera|achas?) que|(nova )?tarefa(?=:)
    `,
    courtesy: 'por favor|se faz favor|sff|pfv?|obrigad[oa](?=[.!]*$)',
    conjunction: 'mas|e',
  },
  priority: {
    low: oneOf`
      (quando|se) (tiver(es)?|houver|sobrar) (um )?(tempo|tempinho|bocado|momento)|quando (puder(es)?|der( jeito)?|for possivel)
      (sem|nao (ha|tem)) (nenhuma )?(pressas?|urgencia)|pode esperar|com calma
      (com |de )?(prioridade:? baixa|baixa prioridade)
    `,
    urgent: oneOf`
      urgent(e|emente|issimo)|com (a )?(maxima )?urgencia|(o )?quanto antes|(o )?mais (rapido|depressa|cedo|breve|rapidamente) possivel
      (assim|logo) que possivel|(imediatamente|de imediato)(?! (apos|depois))|agora mesmo|(para|pra) (ja|ontem)
      (com )?(prioridade maxima|maxima prioridade)
    `,
    high: '(com |de )?(prioridade:? alta|alta prioridade)|prioritari[oa]|(com|tem|e) prioridade|importantissimo',
    highAdjective: 'importante',
    lead: 'is[st]o e|e|muito|super|bem|bastante|mesmo|tao|nada|de',
    negation: 'nao|nada|pouco',
  },
  amount: {
    numbers,
    units: {
      minute: 'minutos?|mins?',
      hour: 'horas?|hs?',
      workingDay: 'dias? ut(il|eis)',
      day: 'dias?',
      week: 'semanas?',
      month: 'mes(es)?',
      year: 'anos?',
    },
    durations: { '(uma )?hora e meia': 90, 'meia hora': 30, 'um quarto de hora': 15 },
    estimateLead: String.raw`cerca de|(vai )?(leva|demora)r?|dura(cao)?|u(ns|mas)|aproximadamente|aprox\.?|mais ou menos|estimativa`,
    lasting: 'durante|por',
    spentOn: 'para|de|em',
    labels: oneOf`
      versao|sec?cao|artigo|capitulo|ponto|item|clausula|pagina|sala|gabinete|corredor|doca|cais
      fac?tura|nota|nf|pedido|encomenda|lote|ticket|numero|andar|piso|trimestre|aniversario|escala
    `,
    measures: 'por ?cento|euros?|reais|unidades|pecas|pessoas|caixas|paletes|copias|metros|litros',
    plural: String.raw`\w{2,}[aeoi]s`,
    changes: 'aumentar|reduzir',
  },
  recurrence: {
    every: '(a )?cada|tod[oa]s [oa]s|tod[oa]|sempre (a|ao|n[oa])',
    onWeekdays: [
      ...workdays.map((name) => `n?as ${name}s([- ]feiras?)?(?! vias)`),
      ...series`[an]os sabados, [an]os domingos`,
    ],
    weekdays: oneOf`
      (todos os|[an]os|em) dias (uteis|da? ?e? semana)|(todo|cada) dia (util|de semana)
      (todos os dias )?de segunda(-feira)? a sexta(-feira)?
    `,
    daily:
      'todos os dias|todo( o)? dia|(a )?cada dia|todas as (manhas|tardes|noites)|toda (manha|tarde|noite)|diariamente|uma vez (por|ao) dia|com (periodicidade|frequencia) diaria',
    weekly:
      'todas as semanas|toda semana|(a )?cada semana|semanalmente|uma vez (por|na) semana|com (periodicidade|frequencia) semanal',
    monthly:
      '(de )?(todos os meses|todo( o)? mes|cada mes)|mensalmente|uma vez (por|ao|no) mes|com (periodicidade|frequencia) mensal',
    monthEnd: `(${endOf}|ultimo dia de) (cada|todo) mes|todo ${endOf} mes`,
    starting: 'a partir d[aeo]|comecando',
  },
  date: {
    by: '(ate|para)( ao?| o)?|pr[ao]|antes d[aeo]|no maximo|o mais tardar|(com )?(prazo|data limite)|vence',
    on: 'n[oa]|em|n?est[ae]|n?ess[ae]|ainda|ja|logo',
    for: 'com vista a',
    trailer: 'no maximo|o mais tardar|sem falta|ainda|mesmo|em ponto',
    nearDays: {
      'depois de amanha': 2,
      'hoje|n?esta (manha|tarde|noite)': 0,
      amanha: 1,
    },
    yesterday: '(ante)?ontem',
    endOfDay: `(ao )?${endOf} (dia|expediente)`,
    weekdays: [
      ...workdays.map(
        (name) =>
          `${name}s?([- ]feiras?|(?!( ${ordinalNoun}|${beforeFeminineNoun})\\b(?! (os?|as?|uma?)\\b)))`,
      ),
      ...series`sabados?, domingos?`,
    ],
    shortWeekdays: series`seg, ter(\.|(?= \d)), qua, qui, sex, sab, dom`,
    months: series`
      jan(eiro)?, fev(ereiro)?, mar(co)?, abr(il)?, maio?, jun(ho)?, jul(ho)?, ago(sto)?, set(embro)?,
      out(ubro)?, nov(embro)?, dez(embro)?`,
    ordinals: ['primeiro|um', ...numbers.slice(1)],
    ordinalMark: '°',
    article: '(o )?dias?',
    of: 'd[aeo]',
    ofMonth: '(do|deste) mes(?! que vem)',
    next: 'proxim[oa]|que vem',
    thisWeek: '[dn]?es[st]a semana',
    landmarks: {
      endOfNextWeek: `${endOf} ${nextWeek}`,
      endOfNextMonth: `${endOf} ${nextMonth}`,
      endOfWeek: '(fim|final) (da|des[st]a) semana',
      endOfMonth: '(fim|final) (d[oe]|des[st]e) mes',
      endOfQuarter: '(fim|final) (do|des[st]e) trimestre',
      endOfYear: '(fim|final) (do|des[st]e) ano',
      nextWeek: `${startOf}${nextWeek}|(?<=para a )semana(?=${PAUSE})`,
      nextMonth: startOf + nextMonth,
    },
    endOf,
    within: 'em( ate)?|daqui( a)?|dentro de|n[oa]s proxim[oa]s|no prazo de',
    after: 'depois de|a partir de',
    fromNow: 'a partir de agora',
    notAfter:
      'rua|avenida|av\\.?|praca|largo|ponte|d[eoa]|desde|apos|nao|exceto|uma?|senhora?|[sd]ra?\\.?|meados',
    happened: oneOf`
      chegou|chegaram|recebemos|ligou|ligaram|escreveu|perdeu|avariou|aconteceu
    `,
    rulesOut: 'nao(?! (te |se )?esquec)|esta (doente|fora|fechad[oa])',
    whichOne: 'ultim[oa]|primeir[oa]|terceir[oa]|passad[oa]',
    ranges: [
      ['d[eoa]|das', 'as?|ate( as)?|para'],
      ['entre( as)?', 'e( as)?'],
    ],
    lookAlikes: oneOf`
      black friday|(\w+[- ]feira|sabado|domingo) (passad[oa]|santa|de (cinzas|carnaval|pascoa))|(dias?|semanas?) antes d[aeo]
    `,
    hasCardinalDays: true,
  },
  time: {
    at: '(ate )?as|(pel|para |antes d|por volta d|la pel)as',
    by: 'ate( ao?| o)?|antes d[oa]|ao?',
    oClock: 'horas?|hrs?|hs?|em ponto',
    morning: oneOf`${AM}|(d[ae]|pela|n?esta) manha( cedo)?|cedo|da madrugada`,
    afternoon: oneOf`${PM}|(d[ae]|a|pela|n?esta) tarde`,
    evening: '(d[ae]|a|n?esta) noite',
    noon: 'meio[- ]dia',
    midnight: 'meia[- ]noite',
    afterHour: { 'e meia': 30, 'e um quarto': 15, 'menos um quarto': -15 },
    beforeHour: { 'um quarto para as?': -15 },
    to: '(?<=(cinco|dez|quinze|vinte|minutos|\\b(5|10|15|20|25)) )((para|pra) ?as?|para o|pr[ao])(?! \\w+ (?!(horas|[oa]s)\\b)\\w+[aeo]s\\b)',
    plus: 'e',
    minus: 'menos',
  },
  project: {
    lead: 'no|do|em|ao|para( o)?',
    tag: 'para( [oa])?|em',
    noun: 'projec?to',
    general: 'geral',
  },
  person: {
    self: oneOf`
      (lembr(a|e|ar)[- ]me|me lembr[ae](r)?)( de| que)?|(eu )?(tenho (de|que)|preciso( de)?|devo|vou)|(para|pra) mim
    `,
    article: String.raw`(?<!\w )[oa]|sra?\.|dona`,
    assigns:
      '(is[st]o e )?(para|pra|pro)( [oa])?|ao|que|responsavel|(fala|pede|diz) (pr[ao]|para [oa])',
    takesOver: oneOf`
      (ficam?|e) com( [oa])?|ficam? para( [oa])?|(tarefa|e) (para|pra|pro)( [oa])?|(atribu(ir|i|a|id[oa])|deleg(ar|a|ue)) (ao?|para( [oa])?)
      a cargo d[oa]|responsavel e|quem (trata|faz|cuida|resolve)( dis[st]o| is[st]o)? e|trata dis[st]o|passa (para( [oa])?|pr[ao])
    `,
    frames: [
      ['atribu(ir|i|a)|deleg(ar|a|ue)', 'ao?|para( [oa])?'],
      ['quem (trata|cuida|faz|fica com)', 'e( [oa])?'],
    ],
    asks: '(pede|peca|pedir|diz|diga|dizer|fala|fale|avisa|avise|lembra|lembre) (ao?|o|pr[ao]|(para|pra|com)( [oa])?)',
    link: 'para|pra|de|que( tem (de|que))?|se pode',
    must: oneOf`
      (trata|cuida) dis[st]o|fica com is[st]o|(fica|e) responsavel( por)?|fica de
      precisa( de)?|te(m|ns) (de|que)|deve(ra|ria)?|vai|(voce )?(pod(es?|ia|eria)|consegues?)|por favor
    `,
    and: 'e|ou',
    objectAfter: String.raw`\w+[aei]r|aniversario`,
    mentionBefore: oneOf`
      ligou|pediu|disse|quer|nao (pode|consegue)|esta (doente|de (ferias|baixa))|faz anos|precisa de uma?|do|da(?! (os?|as?|uma?)\b)
    `,
    reported: oneOf`
      ((ja|nao|se|me|nos) )*((?!ficou|museu|pneu)\w{2,}(ou|eu|iu)(-\w+)?|foi|fez|teve|esteve|veio|trouxe|viu|deu)
      (nao )?esta (em|de|n[oa]|fora|com)
    `,
    ordinaryWords: 'branco|campos?|costa|leite|marco|rosa(?= de)|neves|dias|ramos',
  },
};
