import { type DayPlanItem, foldText, LIMITS, type Task } from '@baton/domain';

export interface FinishedWork {
  title: string;
  minutes: number;
}
interface IndexedWork extends FinishedWork {
  wordCount: number;
}
export type Estimate = Pick<DayPlanItem, 'estimateMinutes' | 'estimateSource'>;

const DEFAULT_MINUTES = 30;
/** Two titles are alike when at least this share of all their words is common to both. */
const MIN_SHARED_WORDS = 0.5;

/** Short words are mostly articles and prepositions, in every language the app speaks. */
function wordsOf(title: string): Set<string> {
  return new Set(foldText(title).match(/\p{L}{4,}/gu));
}

/** Indexed by word, so that a title is compared only with those it has a word in common with. */
function createFinder(history: FinishedWork[]): (title: string) => FinishedWork[] {
  const byWord = new Map<string, IndexedWork[]>();
  for (const work of history) {
    const words = wordsOf(work.title);
    const entry = { ...work, wordCount: words.size };
    for (const word of words) {
      if (!byWord.has(word)) byWord.set(word, []);
      byWord.get(word)?.push(entry);
    }
  }
  return (title) => {
    const words = wordsOf(title);
    const sharedCounts = new Map<IndexedWork, number>();
    for (const word of words) {
      for (const work of byWord.get(word) ?? [])
        sharedCounts.set(work, (sharedCounts.get(work) ?? 0) + 1);
    }
    return [...sharedCounts]
      .filter(
        ([{ wordCount }, shared]) => shared / (words.size + wordCount - shared) >= MIN_SHARED_WORDS,
      )
      .map(([work]) => work);
  };
}

/** A task's own estimate, else the median time logged on tasks like it, else a default. */
export function createEstimator(history: FinishedWork[]): (task: Task) => Estimate {
  const findAlike = createFinder(history);
  return ({ title, estimateMinutes }) => {
    if (estimateMinutes !== null) return { estimateMinutes, estimateSource: 'task' };
    const logged = findAlike(title)
      .map(({ minutes }) => minutes)
      .sort((a, b) => a - b);
    const median = logged[Math.floor(logged.length / 2)];
    return median
      ? { estimateMinutes: Math.min(median, LIMITS.estimateMinutes), estimateSource: 'similar' }
      : { estimateMinutes: DEFAULT_MINUTES, estimateSource: 'default' };
  };
}
