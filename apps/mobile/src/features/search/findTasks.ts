import { foldText, type Task } from '@baton/domain';

// Unchanged tasks keep their identity, so each is folded once however many keys are typed.
const foldedTexts = new WeakMap<Task, string>();

function foldedTextOf(task: Task): string {
  const folded = foldedTexts.get(task) ?? foldText(`${task.title}\n${task.notes}`);
  foldedTexts.set(task, folded);
  return folded;
}

/** Tasks that hold every word, in their text or in the name of their assignee or project. */
export function findTasks(
  tasks: Iterable<Task>,
  namesById: ReadonlyMap<string, string>,
  query: string,
): Task[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];
  const names = new Map([...namesById].map(([id, name]) => [id, foldText(name)]));
  return [...tasks].filter((task) => {
    const texts = [foldedTextOf(task), names.get(task.assigneeId), names.get(task.projectId)];
    return words.every((word) => texts.some((text) => text?.includes(word)));
  });
}
