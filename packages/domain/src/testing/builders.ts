import {
  type Author,
  buildTask,
  type Due,
  dueAtOf,
  type InputRequest,
  type Member,
  type Task,
  toInstant,
} from '../index';

export const PRAGUE = 'Europe/Prague';

/** Wednesday 6 January 2027, 10:00 in Prague. */
export const NOW = Date.parse('2027-01-06T10:00:00+01:00');

export function anAuthor(userId = 'alena', now = NOW): Author {
  const at = toInstant(now);
  return { userId, deviceId: `${userId}-phone`, timeZone: PRAGUE, madeAt: at, storedAt: at };
}

export function dueOn(day: string, time: string | null = null, timeZone = PRAGUE): Due {
  return { day, time, timeZone };
}

let serial = 0;

export function aTask(fields: Partial<Task> = {}): Task {
  const input = {
    id: `task-${++serial}`,
    companyId: 'acme',
    projectId: 'general',
    title: 'A task',
  };
  return { ...buildTask(input, anAuthor()), dueAt: dueAtOf(fields.due ?? null), ...fields };
}

export function aMember(userId: string, fields: Partial<Member> = {}): Member {
  return {
    id: `membership-${userId}`,
    companyId: 'acme',
    userId,
    role: 'member',
    nickname: null,
    displayName: userId,
    timeZone: PRAGUE,
    joinedAt: toInstant(NOW),
    ...fields,
  };
}

export function aRequest(task: Task, fields: Partial<InputRequest> = {}): InputRequest {
  return {
    id: `request-${++serial}`,
    companyId: task.companyId,
    taskId: task.id,
    fromUserId: 'alena',
    toUserId: 'petr',
    question: 'Which one?',
    answer: null,
    status: 'open',
    resumeStatus: null,
    createdAt: toInstant(NOW),
    answeredAt: null,
    settledAt: null,
    ...fields,
  };
}
