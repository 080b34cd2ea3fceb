import { foldText, type Task } from '@baton/domain';

import { compareListedTasks } from '@/components/task';

/** Nobody reads further, and a first letter matches nearly every task of the company. */
export const MOST_RESULTS = 200;

// Unchanged tasks keep their identity, so each is folded once however many keys are typed.
const foldedTexts = new WeakMap<Task, string>();

function foldedTextOf(task: Task): string {
  let folded = foldedTexts.get(task);
  if (folded === undefined) {
    folded = foldText(`${task.title}\n${task.notes}`);
    foldedTexts.set(task, folded);
  }
  return folded;
}

/** Tasks that hold every word, in their text or in the name of their assignee or project. */
export function findTasks(
  { open, closed }: { open: Task[]; closed: Task[] },
  namesById: ReadonlyMap<string, string>,
  query: string,
): Task[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];
  const names = new Map([...namesById].map(([id, name]) => [id, foldText(name)]));
  const holds = (task: Task, word: string): boolean | undefined =>
    names.get(task.assigneeId)?.includes(word) ||
    names.get(task.projectId)?.includes(word) ||
    foldedTextOf(task).includes(word);
  const among = (tasks: Task[]): Task[] =>
    tasks.filter((task) => words.every((word) => holds(task, word))).sort(compareListedTasks);

  const found = among(open);
  return (found.length < MOST_RESULTS ? found.concat(among(closed)) : found).slice(0, MOST_RESULTS);
}
