import { randomUUID } from 'node:crypto';

import {
  editedTask,
  isAdmin,
  isClosed,
  isInviteOpen,
  type Member,
  stoppedEntry,
} from '@baton/domain';

import { listRecords, requireCompany, requireRecord, requireUser } from '../../db/records';
import { type Write } from '../../db/transaction';
import { Refusal } from '../../refusal';
import { saveWithoutAddress } from '../invites/address';
import { notify, notifyAboutTask } from '../notifications/notify';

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

/** Nobody can be asked their own question, so those that the heir asked are withdrawn. */
async function passQuestions(write: Write, member: Member, heirId: string): Promise<void> {
  const { companyId, userId: toUserId } = member;
  const open = await listRecords(write.db, 'inputRequests', {
    companyId,
    toUserId,
    status: 'open',
  });
  for (const question of open) {
    const { id, taskId, fromUserId: actorId } = question;
    if (actorId === heirId) {
      await write.save(companyId, { deleted: [{ kind: 'inputRequests', id }] });
      continue;
    }
    await write.save(companyId, { inputRequests: [{ ...question, toUserId: heirId }] });
    const task = await requireRecord(write.db, 'tasks', taskId);
    if (!isClosed(task))
      await notify(write, [heirId], { companyId, type: 'input_requested', task, actorId });
  }
}

async function revokeInvitesKnownTo(write: Write, member: Member): Promise<void> {
  const { companyId, userId } = member;
  // An administrator could read every pending code, and come back through it once removed.
  const isOustedAdmin = isAdmin(member) && write.author.userId !== userId;
  for (const invite of await listRecords(write.db, 'invites', { companyId })) {
    if (isInviteOpen(invite, write.now) && (isOustedAdmin || invite.createdBy === userId))
      await saveWithoutAddress(write, { ...invite, status: 'revoked' });
  }
}

/** The owner inherits the member's open tasks and the questions still waiting for them. */
export async function removeMember(write: Write, member: Member): Promise<void> {
  const { db, author } = write;
  const { companyId, userId } = member;
  const ownerId = await passOwnershipFrom(write, member);
  const assigned = await listRecords(db, 'tasks', { companyId, assigneeId: userId });
  const entries = await listRecords(db, 'timeEntries', { companyId, userId });
  const tasks = assigned
    .filter((task) => !isClosed(task))
    .map((task) => editedTask(task, { assigneeId: ownerId }, author));

  await write.save(companyId, {
    tasks,
    timeEntries: entries
      .filter(({ endedAt }) => !endedAt)
      .map((entry) => stoppedEntry(entry, author.storedAt)),
    deleted: [{ kind: 'members', id: member.id }],
  });
  await passQuestions(write, member, ownerId);
  await revokeInvitesKnownTo(write, member);
  // Only the member could read these, and their devices drop the whole company.
  for (const table of ['notifications', 'dayPlans'] as const) {
    await db
      .deleteFrom(table)
      .where('companyId', '=', companyId)
      .where('userId', '=', userId)
      .execute();
  }
  for (const task of tasks) await notifyAboutTask(write, task, [ownerId], 'assigned', 'inherited');
}
