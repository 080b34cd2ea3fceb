import { readFileSync } from 'node:fs';

import {
  type Language,
  LANGUAGES,
  LIMITS,
  type Priority,
  type RecurrenceRule,
} from '@baton/domain';

import { parseSentence, type Workplace } from '../parseSentence';

/** A draft in short. A field that is left out has its default. */
export interface Summary {
  title: string;
  /** Several members, joined by "|", mean "choose". */
  who?: string;
  project?: string;
  priority?: Priority;
  due?: string;
  repeats?: RecurrenceRule;
  minutes?: number;
}

/** Model-written and model-labelled. */
interface LabelledSentence extends Omit<Summary, 'title' | 'minutes'> {
  text: string;
  /** The interface's language, where it is not the sentence's. */
  interface?: Language;
  /** Words that the title must hold, and words that it must not. */
  keeps: string[];
  drops?: string[];
}

/** Every sentence is said on Wednesday 10 March 2027 at 9:00. */
export const MOMENT = { capturedAt: '2027-03-10T08:00:00.000Z', timeZone: 'Europe/Prague' };

const MEMBERS = {
  me: 'Alena Vranská',
  petr: 'Petr Havlát',
  petra: 'Petra Šimůnková',
  pavel: 'Pavel Drahota',
  zdenek: 'Zdeněk Vrbický',
  jana: 'Jana Lipovská',
  jan: 'Jan Osička',
  eva_k: 'Eva Kubátová',
  eva_l: 'Eva Lindqvist',
  jurgen: 'Jürgen Falkenrath',
  francois: 'François Delorme',
  giulia: 'Giulia Bellandi',
  jose: 'José Arrieta',
  lukasz: 'Łukasz Wierzbicki',
  mark: 'Mark Ellery',
  will: 'Will Thackray',
};
const PROJECTS = ['General', 'Marketing', 'Website', 'Warehouse', 'Q3 Audit', 'Nábor'];

export const WORKPLACE: Workplace = {
  members: Object.entries(MEMBERS).map(([userId, displayName]) => ({
    userId,
    displayName,
    nickname: userId === 'jan' ? 'Honza' : null,
  })),
  projects: PROJECTS.map((name) => ({ id: name, name, isGeneral: name === 'General' })),
  creatorId: 'me',
  generalProjectId: 'General',
};

function unless<Value>(usual: Value, value: Value): Value | undefined {
  return value === usual ? undefined : value;
}

export function summaryOf(text: string, language: Language, workplace = WORKPLACE): Summary {
  const draft = parseSentence({ text, language, ...MOMENT }, workplace);
  return {
    title: draft.title,
    who: unless('me', draft.assigneeId ?? draft.assigneeCandidates.toSorted().join('|')),
    project: unless('General', draft.projectId),
    priority: unless('normal', draft.priority),
    due: draft.due ? [draft.due.day, draft.due.time].filter(Boolean).join(' ') : undefined,
    repeats: unless('none', draft.recurrenceRule),
    minutes: draft.estimateMinutes ?? undefined,
  };
}

export const CORPUS = LANGUAGES.flatMap((language) =>
  readFileSync(new URL(`sentences/${language}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => ({ language, ...(JSON.parse(line) as LabelledSentence) })),
);

/** The longest texts allowed, each made of one thing that the parser must look at closely. */
export const WORST_TEXTS = [
  ...[
    'Petr ',
    'Petr, ',
    'ask Eva to ',
    'Petrovi ',
    'Marketing ',
    'urgent ',
    'not very ',
    'please ',
  ],
  ...['by Friday ', 'every day ', 'at 3 ', '1 ', '1.', '12/3 ', 'do 15. ', 'um halb ', 'twenty '],
  ...['Jürgen nach dem ', 'a las ', 'a', '"', '@', ', ', '(', 'é'],
].map((piece) => piece.repeat(LIMITS.sentence).slice(0, LIMITS.sentence).trim());
