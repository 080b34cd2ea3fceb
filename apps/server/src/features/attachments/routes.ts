import { type Attachment, attachmentSchema, LIMITS, mayRemoveAttachment } from '@baton/domain';
import multipart from '@fastify/multipart';
import contentDisposition from 'content-disposition';
import { type FastifyReply } from 'fastify';

import { type ServerContext } from '../../context';
import { requireMember, requireVisibleTask } from '../../db/access';
import { requireRecord } from '../../db/records';
import { type Api, idParams } from '../../http/api';
import { runWrite } from '../../http/pipeline';
import { Refusal } from '../../refusal';
import { openFile, removeFile } from './files';
import { upload } from './upload';

export function attachmentRoutes(api: Api, context: ServerContext): void {
  void api.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: LIMITS.attachmentBytes, files: 1, fields: 10 },
  });

  api.post(
    '/tasks/:id/attachments',
    {
      schema: {
        params: idParams,
        consumes: ['multipart/form-data'],
        response: { 200: attachmentSchema },
      },
    },
    ({ params }, reply) => upload(context, params.id, reply as FastifyReply),
  );

  api.get(
    '/attachments/:id',
    { compress: false, schema: { params: idParams } },
    async ({ params, caller }, reply) => {
      const attachment = await requireRecord(context.db, 'attachments', params.id);
      await requireMember(context.db, attachment.companyId, caller.userId);
      const content = await openFile(context.config, attachment.storageKey);
      // Always a download in a sandbox, so that an uploaded page never runs on this origin.
      return reply
        .type(attachment.mimeType)
        .header('content-length', attachment.sizeBytes)
        .header('content-disposition', contentDisposition(attachment.fileName))
        .header('content-security-policy', "sandbox; default-src 'none'")
        .send(content);
    },
  );

  api.delete(
    '/attachments/:id',
    { schema: { params: idParams } },
    async ({ params: { id }, caller }, reply) => {
      let removed: Attachment | undefined;
      await runWrite(context, reply, async ({ db, save }) => {
        removed = await requireRecord(db, 'attachments', id);
        const { task, member } = await requireVisibleTask(db, removed.taskId, caller.userId);
        if (!mayRemoveAttachment(member, task, removed)) throw new Refusal('forbidden');
        await save(task.companyId, { deleted: [{ kind: 'attachments', id }] });
      });
      if (removed) await removeFile(context.config, removed.storageKey);
      return reply.send();
    },
  );
}
