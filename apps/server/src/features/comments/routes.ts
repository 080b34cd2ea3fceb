import { commentSchema, newCommentSchema } from '@baton/domain';
import * as z from 'zod';

import { type ServerContext } from '../../context';
import { requireVisibleTask } from '../../db/access';
import { listRecords, requireFreeId } from '../../db/records';
import { type Api, idParams } from '../../http/api';
import { runWrite } from '../../http/pipeline';
import { notifyAboutTask } from '../notifications/notify';

export function commentRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/tasks/:id/comments',
    { schema: { params: idParams, response: { 200: z.array(commentSchema) } } },
    async ({ params, caller }) => {
      await requireVisibleTask(context.db, params.id, caller.userId);
      const comments = await listRecords(context.db, 'comments', { taskId: params.id });
      return comments.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
    },
  );

  api.post(
    '/tasks/:id/comments',
    { schema: { params: idParams, body: newCommentSchema, response: { 200: commentSchema } } },
    ({ params, body }, reply) =>
      runWrite(context, reply, async (write) => {
        const { userId, madeAt } = write.author;
        const { task } = await requireVisibleTask(write.db, params.id, userId);
        await requireFreeId(write.db, 'comments', body.id);
        const comment = {
          ...body,
          companyId: task.companyId,
          taskId: task.id,
          authorId: userId,
          createdAt: madeAt,
        };
        await write.save(task.companyId, { comments: [comment] });
        await notifyAboutTask(
          write,
          task,
          [task.assigneeId, task.creatorId],
          'changed',
          'commented',
        );
        return comment;
      }),
  );
}
