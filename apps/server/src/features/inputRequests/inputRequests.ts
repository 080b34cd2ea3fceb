import {
  answerEffects,
  buildInputRequest,
  type InputRequest,
  mayWithdrawRequest,
  type Member,
  type NewInputRequest,
  retractEffects,
  type Task,
  unsettleEffects,
} from '@baton/domain';

import { requireColleague, requireEditableTask, requireVisibleTask } from '../../db/access';
import { type Database } from '../../db/database';
import { requireFreeId, requireRecord } from '../../db/records';
import { type Write } from '../../db/transaction';
import { Refusal } from '../../refusal';
import { notifyAboutTask, recallNotice } from '../notifications/notify';

async function requireVisibleRequest(
  db: Database,
  id: string,
  userId: string,
): Promise<{ request: InputRequest; task: Task; member: Member }> {
  const request = await requireRecord(db, 'inputRequests', id);
  return { request, ...(await requireVisibleTask(db, request.taskId, userId)) };
}

export async function ask(
  write: Write,
  taskId: string,
  input: NewInputRequest,
): Promise<InputRequest> {
  const { db, author } = write;
  const task = await requireEditableTask(db, taskId, author.userId);
  if (input.toUserId === author.userId) throw new Refusal('invalid_input', 'Ask another member.');
  await requireColleague(db, task.companyId, input.toUserId);
  await requireFreeId(db, 'inputRequests', input.id);
  const request = buildInputRequest(task, input, author);
  await write.save(task.companyId, { inputRequests: [request] });
  await notifyAboutTask(write, task, [request.toUserId], 'input_requested');
  return request;
}

export async function answer(write: Write, id: string, text: string): Promise<InputRequest> {
  const { db, author } = write;
  const { request, task } = await requireVisibleRequest(db, id, author.userId);
  if (request.toUserId !== author.userId) throw new Refusal('forbidden');
  if (request.status === 'answered') throw new Refusal('already_answered');
  await write.save(task.companyId, answerEffects(task, request, text, author));
  await notifyAboutTask(write, task, [request.fromUserId], 'input_answered');
  return requireRecord(db, 'inputRequests', id);
}

export async function withdraw(write: Write, id: string): Promise<void> {
  const { db, author } = write;
  const { request, task, member } = await requireVisibleRequest(db, id, author.userId);
  const { fromUserId, toUserId } = request;
  if (!mayWithdrawRequest(member, task, request)) throw new Refusal('forbidden');
  if (request.status === 'answered') throw new Refusal('already_answered');
  await write.save(task.companyId, { deleted: [{ kind: 'inputRequests', id }] });
  await recallNotice(write, task, {
    type: 'input_requested',
    userId: toUserId,
    actorId: fromUserId,
  });
}

export async function retractAnswer(write: Write, id: string): Promise<void> {
  const { db, author } = write;
  const { request, task } = await requireVisibleRequest(db, id, author.userId);
  const { fromUserId, toUserId } = request;
  if (toUserId !== author.userId) throw new Refusal('forbidden');
  if (request.status === 'open') return;
  // The asker has acted on the answer, so it stands.
  if (request.settledAt) throw new Refusal('already_answered');
  await write.save(task.companyId, retractEffects(task, request, author));
  await recallNotice(write, task, {
    type: 'input_answered',
    userId: fromUserId,
    actorId: toUserId,
  });
}

export async function unsettle({ db, author, save }: Write, id: string): Promise<void> {
  const { request, task } = await requireVisibleRequest(db, id, author.userId);
  if (request.fromUserId !== author.userId) throw new Refusal('forbidden');
  if (request.settledAt) await save(task.companyId, unsettleEffects(task, request, author));
}
