import { randomUUID } from 'node:crypto';

import {
  editedTask,
  isAdmin,
  isClosed,
  isInviteOpen,
  type Member,
  stoppedEntry,
} from '@baton/domain';

import { listRecords, requireCompany, requireUser } from '../../db/records';
import { type Write } from '../../db/transaction';
import { Refusal } from '../../refusal';
import { notifyAboutTask } from '../notifications/notify';

/** Makes the write's author a member. */
export async function addMember(
  { db, author, save }: Write,
  companyId: string,
  role: Member['role'],
): Promise<void> {
  const { id: userId, displayName, timeZone } = await requireUser(db, author.userId);
  const member = {
    id: randomUUID(),
    companyId,
    userId,
    role,
    nickname: null,
    displayName,
    timeZone,
    joinedAt: author.storedAt,
  };
  await save(companyId, { members: [member] });
}

/** Call before a member stops being an administrator. Returns who owns the company afterwards. */
export async function passOwnershipFrom(write: Write, member: Member): Promise<string> {
  const { companyId } = member;
  const company = await requireCompany(write.db, companyId);
  if (company.ownerId !== member.userId) return company.ownerId;
  const [heir] = (await listRecords(write.db, 'members', { companyId }))
    .filter((other) => isAdmin(other) && other.id !== member.id)
    .sort((a, b) => a.joinedAt.localeCompare(b.joinedAt));
  if (!heir) throw new Refusal('last_admin');
  await write.save(companyId, { company: { ...company, ownerId: heir.userId } });
  return heir.userId;
}

/** The owner inherits the member's open tasks and the questions still waiting for them. */
export async function removeMember(write: Write, member: Member): Promise<void> {
  const { db, author } = write;
  const { companyId, userId } = member;
  const ownerId = await passOwnershipFrom(write, member);
  const assigned = await listRecords(db, 'tasks', { companyId, assigneeId: userId });
  const questions = await listRecords(db, 'inputRequests', {
    companyId,
    toUserId: userId,
    status: 'open',
  });
  const entries = await listRecords(db, 'timeEntries', { companyId, userId });
  // An administrator could read every pending code, and come back through it once removed.
  const isOustedAdmin = isAdmin(member) && author.userId !== userId;
  const invites = await listRecords(db, 'invites', { companyId });
  const tasks = assigned
    .filter((task) => !isClosed(task))
    .map((task) => editedTask(task, { assigneeId: ownerId }, author));

  await write.save(companyId, {
    tasks,
    inputRequests: questions.map((question) => ({ ...question, toUserId: ownerId })),
    timeEntries: entries
      .filter(({ endedAt }) => !endedAt)
      .map((entry) => stoppedEntry(entry, author.storedAt)),
    invites: invites
      .filter((invite) => isInviteOpen(invite, write.now))
      .filter((invite) => isOustedAdmin || invite.createdBy === userId)
      .map((invite) => ({ ...invite, status: 'revoked' })),
    deleted: [{ kind: 'members', id: member.id }],
  });
  // Only the member could read these, and their devices drop the whole company.
  for (const table of ['notifications', 'dayPlans'] as const) {
    await db
      .deleteFrom(table)
      .where('companyId', '=', companyId)
      .where('userId', '=', userId)
      .execute();
  }
  for (const task of tasks) await notifyAboutTask(write, task, [ownerId], 'assigned');
}
