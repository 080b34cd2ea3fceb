import { newTaskSchema, reminderSchema, taskEditSchema, taskSchema } from '@baton/domain';

import { type ServerContext } from '../../context';
import { requireEditableTask, requireVisibleTask } from '../../db/access';
import { type Api, idParams } from '../../http/api';
import { runWrite } from '../../http/pipeline';
import { createTask } from './createTask';
import { editTask } from './editTask';
import { continueTask, markSeen, remind } from './followUp';

export function taskRoutes(api: Api, context: ServerContext): void {
  const response = { 200: taskSchema };
  const schema = { params: idParams, response };

  api.post('/tasks', { schema: { body: newTaskSchema, response } }, ({ body }, reply) =>
    runWrite(context, reply, (write) => createTask(write, body)),
  );

  api.get('/tasks/:id', { schema }, async ({ params, caller }) => {
    const { task } = await requireVisibleTask(context.db, params.id, caller.userId);
    return task;
  });

  api.patch(
    '/tasks/:id',
    { schema: { ...schema, body: taskEditSchema } },
    ({ params, body }, reply) =>
      runWrite(context, reply, (write) => editTask(write, params.id, body)),
  );

  api.delete('/tasks/:id', { schema: { params: idParams } }, ({ params: { id }, caller }, reply) =>
    runWrite(context, reply, async ({ db, save }) => {
      const { companyId } = await requireEditableTask(db, id, caller.userId);
      await save(companyId, { deleted: [{ kind: 'tasks', id }] });
    }),
  );

  api.post('/tasks/:id/seen', { schema }, ({ params }, reply) =>
    runWrite(context, reply, (write) => markSeen(write, params.id)),
  );

  api.post('/tasks/:id/continue', { schema }, ({ params }, reply) =>
    runWrite(context, reply, (write) => continueTask(write, params.id)),
  );

  api.post(
    '/tasks/:id/remind',
    { schema: { ...schema, body: reminderSchema } },
    ({ params, body }, reply) =>
      runWrite(context, reply, (write) => remind(write, params.id, body.userId)),
  );
}
