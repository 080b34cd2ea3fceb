import {
  derivedId,
  isTimeSensitive,
  type Notification,
  type NotificationTopic,
  type NotificationType,
  type Task,
  toInstant,
} from '@baton/domain';
import { v7 as timeOrderedUuid } from 'uuid';

import { findMember } from '../../db/access';
import { findRecord, listRecords, requireUser } from '../../db/records';
import { type Transaction, type Write } from '../../db/transaction';

export interface Notice {
  companyId: string;
  type: NotificationType;
  topic?: NotificationTopic;
  task?: Task;
  actorId?: string;
  /** Notices that share a key reach each person only once. */
  onceKey?: string;
}

/** Skips the actor, anyone who has left the company, and anyone who muted the type. */
export async function notify(
  { db, now, save }: Transaction,
  userIds: string[],
  notice: Notice,
): Promise<void> {
  const { companyId, type, topic, task, actorId, onceKey } = notice;
  for (const userId of new Set(userIds)) {
    if (userId === actorId || !(await findMember(db, companyId, userId))) continue;
    const user = await requireUser(db, userId);
    if (user.mutedNotificationTypes.includes(type)) continue;
    // Ids in order of time share the end of the index, so a commit has fewer pages to write.
    const id = onceKey
      ? derivedId('notification', companyId, userId, type, onceKey)
      : timeOrderedUuid();
    if (onceKey && (await findRecord(db, 'notifications', id))) continue;
    const notification = {
      id,
      companyId,
      userId,
      type,
      topic: topic ?? null,
      taskId: task?.id ?? null,
      taskTitle: task?.title ?? null,
      actorId: actorId ?? null,
      timeSensitive: isTimeSensitive(type, task, now, user.timeZone),
      read: false,
      createdAt: toInstant(now),
    };
    await save(companyId, { notifications: [notification] });
  }
}

/** Tells people what the write's author did to a task. */
export function notifyAboutTask(
  write: Write,
  task: Task,
  userIds: string[],
  type: NotificationType,
  topic?: NotificationTopic,
): Promise<void> {
  return notify(write, userIds, {
    companyId: task.companyId,
    type,
    topic,
    task,
    actorId: write.author.userId,
  });
}

/** Removes the news of something that was taken back. False when it was read, or never sent. */
export async function recallNotice(
  { db, save }: Write,
  { companyId, id: taskId }: Task,
  notice: Pick<Notification, 'type' | 'userId' | 'actorId'> & { topic?: NotificationTopic },
): Promise<boolean> {
  const sent = await listRecords(db, 'notifications', { companyId, taskId, ...notice });
  const [latest] = sent.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  if (!latest || latest.read) return false;
  await save(companyId, { deleted: [{ kind: 'notifications', id: latest.id }] });
  return true;
}
