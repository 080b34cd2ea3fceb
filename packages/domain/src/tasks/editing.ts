import { LIMITS } from '../limits';
import { editableTaskSchema, type NewTask, type Task, type TaskChanges } from '../schemas/task';
import { cutAtWord } from '../text';
import { dueAtOf } from '../time/deadlines';
import { toInstant } from '../time/zones';
import { type Author } from './author';

const EDITABLE_FIELDS = editableTaskSchema.keyof().options;

export function buildTask(input: NewTask & { projectId: string }, author: Author): Task {
  const assigneeId = input.assigneeId ?? author.userId;
  const due = input.due ?? null;
  return {
    id: input.id,
    companyId: input.companyId,
    projectId: input.projectId,
    title: input.title,
    notes: input.notes ?? '',
    creatorId: author.userId,
    assigneeId,
    priority: input.priority ?? 'normal',
    due,
    dueAt: dueAtOf(due),
    status: input.status ?? 'open',
    recurrenceRule: input.recurrenceRule ?? 'none',
    estimateMinutes: input.estimateMinutes ?? null,
    parentRecurringId: null,
    recurrenceDay: null,
    unparsed: input.unparsed ?? false,
    rawInput: input.rawInput ?? null,
    assigneeCandidates: [],
    createdAt: author.madeAt,
    updatedAt: author.storedAt,
    updatedBy: null,
    updatedByDeviceId: author.deviceId,
    statusChangedAt: author.madeAt,
    completedAt: input.status === 'done' ? author.madeAt : null,
    seenAt: assigneeId === author.userId ? author.madeAt : null,
    remindedAt: null,
  };
}

/** A title that is too long is cut at a word, and the notes keep the whole sentence. */
export function fitTitle(title: string, sentence: string): Pick<Task, 'title' | 'notes'> {
  const oneLine = title.replace(/\s+/g, ' ').trim();
  const fitted = cutAtWord(oneLine, LIMITS.title);
  return { title: fitted, notes: fitted === oneLine ? '' : sentence };
}

function isSameValue(a: TaskChanges[keyof TaskChanges], b: typeof a): boolean {
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return a === b;
  return a.day === b.day && a.time === b.time && a.timeZone === b.timeZone;
}

function changedFieldsFrom(source: TaskChanges, task: Task, changes: TaskChanges): TaskChanges {
  const changed = EDITABLE_FIELDS.filter(
    (field) => changes[field] !== undefined && !isSameValue(changes[field], task[field]),
  );
  return Object.fromEntries(changed.map((field) => [field, source[field]]));
}

/** The changes that would make a difference. */
export function effectiveChanges(task: Task, changes: TaskChanges): TaskChanges {
  return changedFieldsFrom(changes, task, changes);
}

/** The values that the changes replace; applying them undoes the edit. */
export function replacedValues(task: Task, changes: TaskChanges): TaskChanges {
  return changedFieldsFrom(task, task, changes);
}

/** The task after an edit, or the very same object when the edit changes nothing. */
export function editedTask(task: Task, requested: TaskChanges, author: Author): Task {
  const changes = effectiveChanges(task, requested);
  const choosesAssignee = requested.assigneeId !== undefined && task.assigneeCandidates.length > 0;
  if (Object.keys(changes).length === 0 && !choosesAssignee) return task;

  const edited: Task = {
    ...task,
    ...changes,
    // Always later than before, so that two edits in one millisecond are still two versions.
    updatedAt: toInstant(Math.max(Date.parse(author.storedAt), Date.parse(task.updatedAt) + 1)),
    updatedBy: author.userId,
    updatedByDeviceId: author.deviceId,
  };
  if (choosesAssignee) edited.assigneeCandidates = [];
  if (changes.due !== undefined) edited.dueAt = dueAtOf(changes.due);
  if (changes.status) {
    edited.statusChangedAt = author.madeAt;
    edited.completedAt = changes.status === 'done' ? author.madeAt : null;
  }
  if (changes.assigneeId) {
    edited.seenAt = null;
    edited.remindedAt = null;
  }
  if (edited.assigneeId === author.userId) edited.seenAt ??= author.madeAt;
  return edited;
}
