import { foldText, type Task } from '@baton/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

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

// Sorted once and not for each key, which also lets a search stop when it has enough.
const inListOrder = weakMapMemoize((tasks: Task[]): Task[] => [...tasks].sort(compareListedTasks));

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

  const matches = (task: Task): boolean => words.every((word) => holds(task, word));

  const found: Task[] = [];
  for (const task of inListOrder(open)) {
    if (matches(task) && found.push(task) === MOST_RESULTS) return found;
  }
  return found.concat(closed.filter(matches).sort(compareListedTasks)).slice(0, MOST_RESULTS);
}
