import { numerals, oneOf, PAUSE, PM, series } from '../phrases';
import { type Vocabulary } from '../vocabulary';

const numbers = numerals(
  series`
    une?, deux, trois, quatre, cinq, six, sept, huit, neuf, dix, onze, douze, treize, quatorze,
    quinze, seize, dix[ -]sept, dix[ -]huit, dix[ -]neuf`,
  series`vingt, trente, quarante, cinquante`,
  (ten, unit) => `${ten}[ -](et[ -])?${unit}`,
);
const weekdays = series`lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche`;
const endOf = '(en |a la )?fin';
const de = "(de|d')";

export const fr: Vocabulary = {
  code: 'fr',
  functionWords: oneOf`
    les?|la|l'|des?|d'|du|une?|et|ou|mais|pour|avec|sans|a|aux?|dans|sur|chez|par|en|avant|apres
    si|que|qu'|quand|combien|lequel|comment|pourquoi|ce|cette|ces|son|sa|ses|nos|notre
  `,
  typicalWords: oneOf`je|il|est|pas|nouve(au|lle)x?|faire|stp|svp|heures?|\w+(eaux?|eurs?|ez|oir|oyer|ifier|iser|eler|ement)`,
  typicalLetters: '[èêçàùîôœé]',
  title: {
    opener: oneOf`
      salut|bonjour|ok|bon(?=,)|alors|euh|merci ${de}|il (faut|faudrait|faudra)( que| qu')?|faut( que)?|on doit
      (j'aimerais( bien)?|je (veux|voudrais)|j'ai besoin|ce serait bien) (que|qu')
      pense[rz]? a|(ne pas oublier|n'oublie[z]? pas) ${de}|(peux|pourrais)[- ]tu|tu peux|(nouvelle )?tache(?= ?:)|a faire(?= ?:)
    `,
    courtesy: "stp|svp|s'il (te|vous) plait|merci(?=[ .!]*$)",
    conjunction: 'mais|et',
  },
  priority: {
    low: oneOf`
      rien ne presse|(ca|cela) (ne )?presse pas|(ca|cela) peut attendre|(sans|aucune|(il n'y a |y a )?pas d') ?urgence
      (c'est |ce n'est )?pas presse|sans (te|se) presser|(en )?(priorite ?:? (basse|faible)|(basse|faible) priorite)
      (quand|si|des que) (tu|vous|il|elle) (as|auras?|avez|aurez|a) (le temps|un moment|un instant|une minute|(cinq|5) minutes)
      quand tu (peux|pourras)|a l'occasion${PAUSE}|a tes heures perdues
    `,
    urgent: oneOf`
      urgente?|urgemment|(en|de toute) urgence|(?<!(sortie|arret|numero|issue|plan|contact|eclairage|bouton)s? )d'urgence
      au plus (vite|tot)|des que possible|le plus (vite|tot|rapidement) possible|sans (delai|tarder|attendre)
      (immediatement|tout de suite)(?! apres)|priorite (absolue|maximale)|ca presse
    `,
    high: '(en )?(haute priorite|priorite ?:? (haute|elevee))|en priorite|prioritaire',
    highAdjective: 'important',
    lead: "c'est|ce n'est|tres|vraiment|super|hyper|assez|si|trop",
    negation: "pas|non|peu|rien d'",
  },
  amount: {
    numbers,
    units: {
      minute: 'minutes?|min|mn',
      hour: 'heures?|h',
      workingDay: 'jours? ouvr(e|able)s?',
      day: 'jours?',
      week: String.raw`semaines?|sem\.?`,
      month: 'mois',
      year: 'ans?',
    },
    durations: { 'une heure et demie': 90, '(une )?demi[- ]heure': 30, "(un )?quart d'heure": 15 },
    estimateLead: String.raw`environ|env\.|(ca )?(prend|prendra)|duree|compter|prevoir|estim(e a|ation)|a peu pres`,
    lasting: 'pendant|durant',
    spentOn: 'pour|sur|de',
    labels: oneOf`
      version|section|article|chapitre|point|paragraphe|page|salle|bureau|quai|allee|rayon|porte
      facture|commande|devis|lot|ticket|numero|etage|trimestre|anniversaire|arrondissement|echelle|rue
    `,
    measures: 'pour ?cent|euros?|pieces|personnes|cartons|palettes|exemplaires|metres|litres',
    plural: String.raw`\w{2,}[sx]`,
    changes: 'augmenter|baisser|reduire|passer|porter|fixer le prix|limiter|monter',
  },
  recurrence: {
    every: 'chaque|tou(te)?s les',
    onWeekdays: weekdays.map((name) => `(les )?${name}s`),
    weekdays: oneOf`
      (chaque|tous les|les) (jours? (ouvr(e|able)s?|de (la )?semaine)|(jours?|matins?) en semaine)
      (tous les (jours|matins) )?du lundi au vendredi
    `,
    daily: '(chaque|tous les) (jour|matin|soir)s?|quotidiennement|une fois par jour',
    weekly: 'chaque semaine|toutes les semaines|hebdomadairement|une fois par semaine',
    monthly: '(de )?(chaque|tous les) mois|mensuellement|une fois par mois',
    monthEnd: `(${endOf}|le dernier jour) de chaque mois|(a )?chaque fin de mois|toutes les fins de mois`,
    starting: 'a (partir|compter) d[eu]|des',
  },
  date: {
    by: "pour|avant|d'ici( a)?|jusqu'(a|au)|au plus tard|echeance|date limite|delai|deadline",
    on: 'le|la|ce|des|dans le courant de|courant',
    for: 'en vue d[eu]',
    trailer: 'au plus tard|dernier delai|sans faute|qui vient|pile|precises',
    nearDays: {
      'apres[- ]demain': 2,
      "aujourd'? ?hui|auj|ce (matin|soir)|cet? apres[- ]midi|cet aprem|dans la journee|ce(?= midi)": 0,
      demain: 1,
    },
    yesterday: '(avant[- ])?hier',
    endOfDay: `${endOf} de (la )?journee`,
    weekdays: weekdays.map((name) => `${name}(?! (dernier|passe|saint))`),
    shortWeekdays: series`lun, mar, mer, jeu, ven, sam, dim`.map((name) => `${name}(\\.|(?= \\d))`),
    months: series`
      janv(ier)?, fevr?(ier)?, mars, avr(il)?, mai, juin, juil(let)?, aout, sep(t|tembre)?, oct(obre)?,
      nov(embre)?, dec(embre)?`,
    ordinals: ['premier', ...numbers.slice(1)],
    ordinalMark: 'er',
    article: 'le',
    of: 'de|du',
    ofMonth: '(du|de ce) mois(?! prochain)',
    next: 'prochain',
    thisWeek: 'cette semaine|dans la semaine',
    landmarks: {
      endOfNextWeek: `${endOf} de (la )?semaine prochaine`,
      endOfNextMonth: `${endOf} du mois prochain`,
      endOfWeek: `${endOf} de (la |cette )?semaine`,
      endOfMonth: `${endOf} (du|de|de ce) mois`,
      endOfQuarter: `${endOf} d[ue] trimestre`,
      endOfYear: `${endOf} (de l'|d')annee`,
      nextWeek: '((en |au )?debut de )?(la )?(semaine (prochaine|pro|qui vient)|prochaine semaine)',
      nextMonth: '((en |au )?debut du )?mois prochain',
    },
    endOf: `${endOf}( du mois)?( de| d')?`,
    within: "dans( les)?|sous|d'ici( a)?",
    after: 'apres|a partir de',
    fromNow: 'a partir de maintenant',
    notAfter: "rue|avenue|du|de|d'|depuis|apres|pas|sauf|au|a|un|monsieur|madame|mme|m\\.",
    happened: oneOf`
      (est|sont) arrivee?s?|(a|ont|ai|avons) (appele|ecrit|perdu|recu|signale)|tombee? en panne
    `,
    rulesOut: 'pas(?! (oublier|plus tard))(?<!oubliez? pas)|est (malade|absente?|fermee?)',
    whichOne: 'dernier|premier|deuxieme|troisieme',
    ranges: [
      ['d[eu]', 'au?'],
      ['entre', 'et'],
    ],
    lookAlikes: oneOf`
      black friday|mardi gras|lundi de (paques|pentecote)|jeudi de l'ascension|(jours?|semaines?) avant(?= le)
      ${weekdays.join('|')} (dernier|passe|saint|sur deux)
    `,
    hasCardinalDays: true,
  },
  time: {
    at: 'a|vers',
    by: "avant|pour|d'ici|jusqu'a",
    oClock: 'heures?|h',
    morning: '(du |le |au |ce )?matin|(dans la|en) matinee',
    afternoon: `${PM}|(de l'|dans l'|l'|cet )?(apres[- ]midi|aprem)`,
    evening: '(du |le |au |ce )?soir|(dans la|en) soiree',
    noon: '(?<!(apres|du|de) )midi',
    midnight: 'minuit',
    afterHour: { 'et demie?': 30, 'et quart': 15, 'moins (le )?quart': -15, 'trois quarts': 45 },
    plus: '(?<=(h|heures) )et',
    minus: 'moins',
  },
  project: {
    lead: '(dans|pour|sur)( le)?|au|du',
    tag: 'pour( le| la)?|dans',
    noun: 'projet',
    general: 'generale?',
  },
  person: {
    self: oneOf`
      (rappel(le|ez)[- ]moi|me rappeler|fais[- ]moi penser)( ${de}| a| que je dois)?|je (dois|devrais|vais)
      (il )?faut que (je|j')|pour moi|note pour moi
    `,
    article: String.raw`m\.|mme|monsieur|madame`,
    assigns: "((nouvelle )?tache |c'est )?pour|a|responsable ?|(est[- ]ce )?(que|qu')",
    takesOver: oneOf`
      (?<=(er|ir|re) )par|(assign|attribu|confi|delegu)(er?|ee|ez)( ca| cela)? a|tache pour
      faut (que|qu')
    `,
    frames: [['(assign|attribu|confi|delegu)e[rz]?', 'a']],
    asks: "(demande[rz]?|di(s|re|tes)|rappel(le|er)) a|charge[rz]?|c'est( a)?",
    link: "de|d'|qu'(il|elle)( doit)?|s(i elle|'il) peut|qui",
    must: oneOf`
      (qui )?s'en (charge|occupe)(ra)?|est (chargee?|responsable) ${de}|se charge(ra)? ${de}(?= ?\w+(er|ir|re)\b)
      doit( absolument)?|devra(it)?|va|(peut|pourrait)(-(il|elle))?|(peux|pourrais)[- ]tu|tu peux|merci ${de}|stp|pense a|n'oublie pas ${de}
    `,
    and: 'et|ou',
    objectAfter: String.raw`\w+(er|ir|dre)|appelle|rappelle|invite|relance|contacte|anniversaire`,
    mentionBefore: oneOf`
      a (appele|demande|dit|besoin)|est (malade|absente?|en conges?|en vacances)|ne (peut|pourra) pas|veut|dit|part|du|de (chez|la|l')
    `,
    reported: oneOf`
      (n'|m'|nous |l')?a(vait)? ((deja|pas|encore|bien) )*(?!une\b|\w*(faire|dre|ttre|ivre|ire|ure)\b)\w{2,}(e|i|u|is|it|ert)
      (s'|n')?est(?! (chargee?|responsable|en charge|priee?|censee?))|etait|vient de
    `,
    ordinaryWords: 'petit|grand|blanc|pierre(?= (de|a)\\b)|marche|page',
  },
};
