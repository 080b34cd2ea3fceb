import { continueEffects, mayEditTask, mayRemindAgain, type Task } from '@baton/domain';

import { requireColleague, requireVisibleTask } from '../../db/access';
import { listRecords } from '../../db/records';
import { type Write } from '../../db/transaction';
import { Refusal } from '../../refusal';
import { notifyAboutTask } from '../notifications/notify';

/** Only the assignee's first look counts. It is not an edit, so `updatedAt` stays. */
export async function markSeen({ db, author, save }: Write, taskId: string): Promise<Task> {
  const { task } = await requireVisibleTask(db, taskId, author.userId);
  const seen =
    task.assigneeId === author.userId ? { ...task, seenAt: task.seenAt ?? author.madeAt } : task;
  await save(task.companyId, { tasks: [seen] });
  return seen;
}

export async function remind(write: Write, taskId: string, userId: string): Promise<Task> {
  const { db, author } = write;
  const { task, member } = await requireVisibleTask(db, taskId, author.userId);
  const asked = await listRecords(db, 'inputRequests', {
    taskId,
    fromUserId: author.userId,
    toUserId: userId,
    status: 'open',
  });
  if (!mayEditTask(member, task) && asked.length === 0) throw new Refusal('forbidden');
  await requireColleague(db, task.companyId, userId);
  if (!mayRemindAgain(task, write.now)) throw new Refusal('reminded_recently');
  const reminded = { ...task, remindedAt: author.storedAt };
  await write.save(task.companyId, { tasks: [reminded] });
  await notifyAboutTask(write, reminded, [userId], 'reminder');
  return reminded;
}

/** It settles only the author's own questions, so any member may send it. */
export async function continueTask({ db, author, save }: Write, taskId: string): Promise<Task> {
  const { task } = await requireVisibleTask(db, taskId, author.userId);
  const effects = continueEffects(task, await listRecords(db, 'inputRequests', { taskId }), author);
  await save(task.companyId, effects);
  return effects.tasks[0];
}
