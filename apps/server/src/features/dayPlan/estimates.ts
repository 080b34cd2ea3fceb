import { type DayPlanItem, foldText, LIMITS, type Task } from '@baton/domain';

export interface FinishedWork {
  title: string;
  minutes: number;
}
export type Estimate = Pick<DayPlanItem, 'estimateMinutes' | 'estimateSource'>;

const DEFAULT_MINUTES = 30;
/** Two titles are alike when at least this share of all their words is common to both. */
const MIN_SHARED_WORDS = 0.5;

/** Short words are mostly articles and prepositions, in every language the app speaks. */
function wordsOf(title: string): Set<string> {
  return new Set(foldText(title).match(/\p{L}{4,}/gu));
}

function areAlike(a: Set<string>, b: Set<string>): boolean {
  let shared = 0;
  for (const word of a) if (b.has(word)) shared += 1;
  return shared > 0 && shared / (a.size + b.size - shared) >= MIN_SHARED_WORDS;
}

/** A task's own estimate, else the median time logged on tasks like it, else a default. */
export function createEstimator(history: FinishedWork[]): (task: Task) => Estimate {
  const finished = history
    .map(({ title, minutes }) => ({ words: wordsOf(title), minutes }))
    .sort((a, b) => a.minutes - b.minutes);
  return ({ title, estimateMinutes }) => {
    if (estimateMinutes !== null) return { estimateMinutes, estimateSource: 'task' };
    const words = wordsOf(title);
    const alike = finished.filter((work) => areAlike(words, work.words));
    const median = alike[Math.floor(alike.length / 2)];
    return median
      ? {
          estimateMinutes: Math.min(median.minutes, LIMITS.estimateMinutes),
          estimateSource: 'similar',
        }
      : { estimateMinutes: DEFAULT_MINUTES, estimateSource: 'default' };
  };
}
