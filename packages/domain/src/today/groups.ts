import { type InputRequest } from '../schemas/activity';
import { type Task } from '../schemas/task';
import { isUnsettledAnswerFor } from '../tasks/inputRequests';
import { isClosed } from '../tasks/status';
import { compareKeys } from '../text';
import { type Day } from '../time/days';
import { dueSeenFrom } from '../time/deadlines';
import { dayAt } from '../time/zones';

/** In the order that the screen shows them. */
export const TODAY_GROUPS = ['startNow', 'canWait', 'waitingFor', 'needsDecision'] as const;
export type TodayGroup = (typeof TODAY_GROUPS)[number];

export interface TodayViewer {
  userId: string;
  now: number;
  timeZone: string;
}

export interface TodayEntry {
  task: Task;
  /** What the viewer must answer, else an answer to read, else their own open question. */
  request: InputRequest | undefined;
}

function requestFor(userId: string, requests: InputRequest[]): InputRequest | undefined {
  const open = requests.filter(({ status }) => status === 'open');
  return (
    open.find(({ toUserId }) => toUserId === userId) ??
    requests.find((request) => isUnsettledAnswerFor(request, userId)) ??
    open.find(({ fromUserId }) => fromUserId === userId)
  );
}

function groupOf(
  { task, request }: TodayEntry,
  { userId, timeZone }: TodayViewer,
  today: Day,
): TodayGroup | null {
  const isMine = task.assigneeId === userId;
  if (request?.status === 'open' && request.toUserId === userId) return 'needsDecision';
  if (!isMine) return request || task.creatorId === userId ? 'waitingFor' : null;
  if (task.status === 'needs_decision') return 'needsDecision';
  if (task.priority === 'urgent') return 'startNow';
  if (task.status === 'waiting') return 'waitingFor';
  const due = dueSeenFrom(task, timeZone);
  if (due && due.day <= today) return 'startNow';
  return request ? 'waitingFor' : 'canWait';
}

/** Puts each open task that concerns the viewer in one group. The groups are not yet ordered. */
export function groupToday(
  tasks: Iterable<Task>,
  requests: Iterable<InputRequest>,
  viewer: TodayViewer,
): Record<TodayGroup, TodayEntry[]> {
  const requestsByTask = new Map<string, InputRequest[]>();
  for (const request of [...requests].sort((a, b) => compareKeys(a.createdAt, b.createdAt))) {
    requestsByTask.set(request.taskId, [...(requestsByTask.get(request.taskId) ?? []), request]);
  }
  const groups: Record<TodayGroup, TodayEntry[]> = {
    startNow: [],
    canWait: [],
    waitingFor: [],
    needsDecision: [],
  };
  const today = dayAt(viewer.now, viewer.timeZone);
  for (const task of tasks) {
    if (isClosed(task)) continue;
    const onTask = requestsByTask.get(task.id);
    const entry = { task, request: onTask && requestFor(viewer.userId, onTask) };
    const group = groupOf(entry, viewer, today);
    if (group) groups[group].push(entry);
  }
  return groups;
}
