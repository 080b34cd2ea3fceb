import { randomUUID } from 'node:crypto';

import {
  type Attachment,
  attachmentSchema,
  LIMITS,
  mayRemoveAttachment,
  storableText,
} from '@baton/domain';
import multipart from '@fastify/multipart';
import contentDisposition from 'content-disposition';
import { type FastifyReply } from 'fastify';

import { type ServerContext } from '../../context';
import { requireEditableTask, requireMember, requireVisibleTask } from '../../db/access';
import { requireRecord } from '../../db/records';
import { type Api, idParams } from '../../http/api';
import { runWrite } from '../../http/pipeline';
import { Refusal } from '../../refusal';
import { openFile, removeFile, storeFile } from './files';

const MAX_NAME_LENGTH = 255;
const MIME_TYPE = /^[\w.+-]{1,127}\/[\w.+-]{1,127}$/;

/** React Native percent-encodes a file's name. One that is not valid as such stays as it came. */
function decodeName(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

function fileNameOf(sent = ''): string {
  const name = decodeName(sent)
    .replace(/\p{Cc}/gu, '')
    .replace(/[/\\]/g, '_');
  return storableText(name.slice(-MAX_NAME_LENGTH)) || 'file';
}

async function upload(
  context: ServerContext,
  taskId: string,
  reply: FastifyReply,
): Promise<Attachment> {
  const { request } = reply;
  const { userId } = request.caller;
  // Checked before any byte is stored, and again in the write.
  await requireEditableTask(context.db, taskId, userId);
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== 'file')
    throw new Refusal('invalid_input', 'Send the file as the multipart field "file".');

  const stored = await storeFile(context.config, part.file);
  let attachment: Attachment | undefined;
  try {
    if (part.file.truncated)
      throw new Refusal(
        'file_too_large',
        `A file is at most ${LIMITS.attachmentBytes / 1024 ** 2} MB.`,
      );
    attachment = await runWrite(context, reply, async ({ db, author, save }) => {
      const { companyId } = await requireEditableTask(db, taskId, userId);
      const record: Attachment = {
        ...stored,
        id: randomUUID(),
        companyId,
        taskId,
        uploaderId: userId,
        fileName: fileNameOf(part.filename),
        mimeType: MIME_TYPE.test(part.mimetype) ? part.mimetype : 'application/octet-stream',
        createdAt: author.storedAt,
      };
      await save(companyId, { attachments: [record] });
      return record;
    });
    return attachment;
  } finally {
    // A refusal keeps no file, and a replay keeps only the first.
    if (attachment?.storageKey !== stored.storageKey)
      await removeFile(context.config, stored.storageKey);
  }
}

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
