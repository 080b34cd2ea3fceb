import {
  answerEffects,
  answerSchema,
  buildInputRequest,
  type InputRequest,
  inputRequestSchema,
  mayEditTask,
  type NewInputRequest,
  newInputRequestSchema,
} from '@baton/domain';

import { type ServerContext } from '../../context';
import { requireColleague, requireEditableTask, requireVisibleTask } from '../../db/access';
import { requireFreeId, requireRecord } from '../../db/records';
import { type Write } from '../../db/transaction';
import { type Api, idParams } from '../../http/api';
import { runWrite } from '../../http/pipeline';
import { Refusal } from '../../refusal';
import { notifyAboutTask } from '../notifications/notify';

async function ask(write: Write, taskId: string, input: NewInputRequest): Promise<InputRequest> {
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

async function answer(write: Write, id: string, text: string): Promise<InputRequest> {
  const { db, author } = write;
  const request = await requireRecord(db, 'inputRequests', id);
  const { task } = await requireVisibleTask(db, request.taskId, author.userId);
  if (request.toUserId !== author.userId) throw new Refusal('forbidden');
  if (request.status === 'answered') throw new Refusal('already_answered');
  await write.save(task.companyId, answerEffects(task, request, text, author));
  await notifyAboutTask(write, task, [request.fromUserId], 'input_answered');
  return requireRecord(db, 'inputRequests', id);
}

async function withdraw({ db, author, save }: Write, id: string): Promise<void> {
  const request = await requireRecord(db, 'inputRequests', id);
  const { task, member } = await requireVisibleTask(db, request.taskId, author.userId);
  if (request.fromUserId !== author.userId && !mayEditTask(member, task))
    throw new Refusal('forbidden');
  if (request.status === 'answered') throw new Refusal('already_answered');
  await save(task.companyId, { deleted: [{ kind: 'inputRequests', id }] });
}

export function inputRequestRoutes(api: Api, context: ServerContext): void {
  const shared = { params: idParams, response: { 200: inputRequestSchema } };

  api.post(
    '/tasks/:id/input-requests',
    { schema: { ...shared, body: newInputRequestSchema } },
    ({ params, body }, reply) => runWrite(context, reply, (write) => ask(write, params.id, body)),
  );

  api.post(
    '/input-requests/:id/answer',
    { schema: { ...shared, body: answerSchema } },
    ({ params, body }, reply) =>
      runWrite(context, reply, (write) => answer(write, params.id, body.answer)),
  );

  api.delete('/input-requests/:id', { schema: { params: idParams } }, ({ params }, reply) =>
    runWrite(context, reply, (write) => withdraw(write, params.id)),
  );
}
