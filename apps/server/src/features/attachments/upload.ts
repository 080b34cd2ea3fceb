import { randomUUID } from 'node:crypto';

import { type Attachment, LIMITS, storableText } from '@baton/domain';
import { type FastifyReply } from 'fastify';

import { type ServerContext } from '../../context';
import { requireEditableTask } from '../../db/access';
import { runWrite } from '../../http/pipeline';
import { Refusal } from '../../refusal';
import { removeFile, storeFile } from './files';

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

function refuseForm(): never {
  throw new Refusal('invalid_input', 'Send one file, as the multipart field "file".');
}

export async function upload(
  context: ServerContext,
  taskId: string,
  reply: FastifyReply,
): Promise<Attachment> {
  const { request } = reply;
  const { userId } = request.caller;
  // Checked before any byte is stored, and again in the write.
  await requireEditableTask(context.db, taskId, userId);
  const files = request.files();
  const { value: part } = await files.next().catch(refuseForm);
  if (part?.fieldname !== 'file') refuseForm();
  const stored = await storeFile(context.config, part.file);
  let attachment: Attachment | undefined;
  try {
    if (part.file.truncated)
      throw new Refusal(
        'file_too_large',
        `A file is at most ${LIMITS.attachmentBytes / 1024 ** 2} MB.`,
      );
    // Reading on to the end is what reveals a second file.
    await files.next().catch(refuseForm);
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
      await db
        .insertInto('storedFiles')
        .values({ storageKey: record.storageKey, attachmentId: record.id })
        .execute();
      return record;
    });
    return attachment;
  } finally {
    // A refusal keeps no file, and a replay keeps only the first.
    if (attachment?.storageKey !== stored.storageKey)
      await removeFile(context.config, stored.storageKey);
  }
}
