import {
  answerEffects,
  type Author,
  buildInputRequest,
  buildTask,
  type ChangeSet,
  continueEffects,
  dayPlanIdOf,
  editedTask,
  editEffects,
  fitTitle,
  type InputRequest,
  isRunning,
  type NewTask,
  retractEffects,
  stoppedEntry,
  successorIdOf,
  type Task,
  type TaskSurroundings,
  timerStartEffects,
  unsettleEffects,
} from '@baton/domain';

import { type Tables } from '../cache/tables';
import { createdIdOf, type Write } from './writes';

function where<Item>(table: ReadonlyMap<string, Item>, fits: (item: Item) => boolean): Item[] {
  return [...table.values()].filter(fits);
}

function requestsOn(task: Task, tables: Tables): InputRequest[] {
  return where(tables.inputRequests, ({ taskId }) => taskId === task.id);
}

function surroundingsOf(task: Task, tables: Tables): TaskSurroundings {
  const successor = tables.tasks.get(successorIdOf(task.id));
  const activity: ReadonlyMap<string, { taskId: string }>[] = [
    tables.comments,
    tables.inputRequests,
    tables.attachments,
    tables.timeEntries,
  ];
  return {
    requests: requestsOn(task, tables),
    timers: tables.timeEntries.where(isRunning).filter(({ taskId }) => taskId === task.id),
    successor,
    successorHasActivity:
      !!successor &&
      activity.some((table) => where(table, ({ taskId }) => taskId === successor.id).length > 0),
  };
}

function taskCreation(input: NewTask, tables: Tables, author: Author): ChangeSet {
  const projectId = input.projectId ?? where(tables.projects, ({ isGeneral }) => isGeneral)[0]?.id;
  return projectId ? { tasks: [buildTask({ ...input, projectId }, author)] } : {};
}

function changesOnTask(
  write: Extract<Write, { taskId: string }>,
  task: Task,
  tables: Tables,
  author: Author,
): ChangeSet {
  switch (write.type) {
    case 'task.edit':
      return write.changes.status
        ? editEffects(task, write.changes, surroundingsOf(task, tables), author)
        : { tasks: [editedTask(task, write.changes, author)] };
    case 'task.delete':
      return { deleted: [{ kind: 'tasks', id: task.id }] };
    case 'task.see':
      return { tasks: [{ ...task, seenAt: task.seenAt ?? author.madeAt }] };
    case 'task.continue':
      return continueEffects(task, requestsOn(task, tables), author);
    case 'task.remind':
      return { tasks: [{ ...task, remindedAt: author.madeAt }] };
    case 'request.ask':
      return { inputRequests: [buildInputRequest(task, write.request, author)] };
    case 'comment.add': {
      const origin = { authorId: author.userId, createdAt: author.madeAt };
      return {
        comments: [{ ...write.comment, ...origin, companyId: task.companyId, taskId: task.id }],
      };
    }
    case 'timer.start': {
      const own = where(tables.timeEntries, ({ userId }) => userId === author.userId);
      return { timeEntries: timerStartEffects(task, write.entry, author.userId, own) };
    }
  }
}

function changesOnRequest(
  write: Extract<Write, { requestId: string }>,
  tables: Tables,
  author: Author,
): ChangeSet {
  const request = tables.inputRequests.get(write.requestId);
  const task = request && tables.tasks.get(request.taskId);
  if (!task) return {};
  switch (write.type) {
    case 'request.answer':
      return request.status === 'open' ? answerEffects(task, request, write.answer, author) : {};
    case 'request.retract':
      return request.status === 'answered' && !request.settledAt
        ? retractEffects(task, request, author)
        : {};
    case 'request.unsettle':
      return request.settledAt ? unsettleEffects(task, request, author) : {};
    case 'request.withdraw':
      return { deleted: [{ kind: 'inputRequests', id: request.id }] };
  }
}

/** What the server will make of a write, worked out by the same rules so it shows at once. */
export function expectedChanges(
  write: Write,
  companyId: string,
  tables: Tables,
  author: Author,
): ChangeSet {
  // After a lost reply the record arrives through the change feed while its write still waits.
  const createdId = createdIdOf(write);
  const created = [tables.tasks, tables.inputRequests, tables.timeEntries, tables.projects];
  if (createdId && created.some((table) => table.has(createdId))) return {};

  if ('taskId' in write) {
    const task = tables.tasks.get(write.taskId);
    return task ? changesOnTask(write, task, tables, author) : {};
  }
  if ('requestId' in write) return changesOnRequest(write, tables, author);
  switch (write.type) {
    case 'task.create':
      return taskCreation(write.task, tables, author);
    case 'task.capture': {
      const { id, text } = write.capture;
      const input = { id, companyId, ...fitTitle(text, text), rawInput: text, unparsed: true };
      return taskCreation(input, tables, author);
    }
    case 'timer.stop': {
      const entry = tables.timeEntries.get(write.entryId);
      return entry ? { timeEntries: [stoppedEntry(entry, write.endedAt)] } : {};
    }
    case 'attachment.remove':
      return { deleted: [{ kind: 'attachments', id: write.attachmentId }] };
    case 'plan.confirm': {
      const id = dayPlanIdOf(companyId, author.userId, write.plan.date);
      return { dayPlans: [{ ...write.plan, id, userId: author.userId, status: 'confirmed' }] };
    }
    case 'project.create': {
      const defaults = { archived: false, isGeneral: false, createdAt: author.madeAt };
      return { projects: [{ ...write.project, ...defaults, companyId }] };
    }
    case 'project.edit': {
      const project = tables.projects.get(write.projectId);
      return project ? { projects: [{ ...project, ...write.changes }] } : {};
    }
    case 'member.edit':
    case 'member.remove': {
      const [member] = where(tables.members, ({ userId }) => userId === write.userId);
      if (!member) return {};
      if (write.type === 'member.edit') return { members: [{ ...member, ...write.changes }] };
      return member.userId === author.userId
        ? {}
        : { deleted: [{ kind: 'members', id: member.id }] };
    }
    case 'notification.read': {
      const known = write.ids.flatMap((id) => tables.notifications.get(id) ?? []);
      return { notifications: known.map((notification) => ({ ...notification, read: true })) };
    }
    case 'profile.edit': {
      const [member] = where(tables.members, ({ userId }) => userId === author.userId);
      const { displayName } = write.changes;
      return member && displayName ? { members: [{ ...member, displayName }] } : {};
    }
  }
}
