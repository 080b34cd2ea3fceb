import { isAdmin, mayEditTask, type Member, type Task } from '@baton/domain';

import { Refusal } from '../refusal';
import { type Database } from './database';
import { listRecords, requireRecord } from './records';

export async function findMember(
  db: Database,
  companyId: string,
  userId: string,
): Promise<Member | undefined> {
  const [member] = await listRecords(db, 'members', { companyId, userId });
  return member;
}

export async function requireMember(
  db: Database,
  companyId: string,
  userId: string,
): Promise<Member> {
  const member = await findMember(db, companyId, userId);
  if (!member) throw new Refusal('not_a_member');
  return member;
}

export async function requireAdmin(
  db: Database,
  companyId: string,
  userId: string,
): Promise<Member> {
  const member = await requireMember(db, companyId, userId);
  if (!isAdmin(member)) throw new Refusal('admin_only');
  return member;
}

/** For a person that a request names, as opposed to the one who sends it. */
export async function requireColleague(
  db: Database,
  companyId: string,
  userId: string,
): Promise<Member> {
  const member = await findMember(db, companyId, userId);
  if (!member) throw new Refusal('unknown_member');
  return member;
}

export async function requireVisibleTask(
  db: Database,
  taskId: string,
  userId: string,
): Promise<{ task: Task; member: Member }> {
  const task = await requireRecord(db, 'tasks', taskId);
  return { task, member: await requireMember(db, task.companyId, userId) };
}

export async function requireEditableTask(
  db: Database,
  taskId: string,
  userId: string,
): Promise<Task> {
  const { task, member } = await requireVisibleTask(db, taskId, userId);
  if (!mayEditTask(member, task)) throw new Refusal('forbidden');
  return task;
}
