import { newTaskSchema, reminderSchema, taskEditSchema, taskSchema } from '@baton/domain';

import { type ServerContext } from '../../context';
import { requireEditableTask, requireVisibleTask } from '../../db/access';
import { isPostgres } from '../../db/database';
import { prepare } from '../../db/prepare';
import { type Write } from '../../db/transaction';
import { type Api, idParams } from '../../http/api';
import { runWrite, type WriteReply } from '../../http/pipeline';
import { createTask } from './createTask';
import { editTask } from './editTask';
import { continueTask, markSeen, remind } from './followUp';

const companyOfTask = prepare<{ id: string }>()((db, slot) =>
  db.selectFrom('tasks').select('companyId').where('id', '=', slot('id')),
);

export function taskRoutes(api: Api, context: ServerContext): void {
  const response = { 200: taskSchema };
  const schema = { params: idParams, response };

  /** A task never moves to another company, so the one that PostgreSQL locks can be read ahead. */
  async function writeToTask<Result>(
    id: string,
    reply: WriteReply,
    work: (write: Write) => Promise<Result>,
  ): Promise<Result> {
    const [task] = isPostgres(context.db) ? await companyOfTask(context.db, { id }) : [];
    return runWrite(context, reply, work, task?.companyId);
  }

  api.post('/tasks', { schema: { body: newTaskSchema, response } }, ({ body }, reply) =>
    runWrite(context, reply, (write) => createTask(write, body), body.companyId),
  );

  api.get('/tasks/:id', { schema }, async ({ params, caller }) => {
    const { task } = await requireVisibleTask(context.db, params.id, caller.userId);
    return task;
  });

  api.patch(
    '/tasks/:id',
    { schema: { ...schema, body: taskEditSchema } },
    ({ params, body }, reply) =>
      writeToTask(params.id, reply, (write) => editTask(write, params.id, body)),
  );

  api.delete('/tasks/:id', { schema: { params: idParams } }, ({ params: { id }, caller }, reply) =>
    writeToTask(id, reply, async ({ db, save }) => {
      const { companyId } = await requireEditableTask(db, id, caller.userId);
      await save(companyId, { deleted: [{ kind: 'tasks', id }] });
    }),
  );

  api.post('/tasks/:id/seen', { schema }, ({ params }, reply) =>
    writeToTask(params.id, reply, (write) => markSeen(write, params.id)),
  );

  api.post('/tasks/:id/continue', { schema }, ({ params }, reply) =>
    writeToTask(params.id, reply, (write) => continueTask(write, params.id)),
  );

  api.post(
    '/tasks/:id/remind',
    { schema: { ...schema, body: reminderSchema } },
    ({ params, body }, reply) =>
      writeToTask(params.id, reply, (write) => remind(write, params.id, body.userId)),
  );
}
