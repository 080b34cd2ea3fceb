import { maxHeaderSize } from 'node:http';
import { type Duplex } from 'node:stream';

import { ERROR_STATUS, type ErrorBody } from '@baton/domain';
import { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';

import { Refusal } from '../refusal';

const POSTGRES_DISK_FULL = '53100';
/** SQLite reports a quota or a file-size limit, unlike a full disk, only as a failed write. */
const OUT_OF_SPACE = [
  'ENOSPC',
  'EDQUOT',
  'EFBIG',
  'SQLITE_FULL',
  'SQLITE_IOERR_WRITE',
  'SQLITE_IOERR_SHMSIZE',
  POSTGRES_DISK_FULL,
];
/** A list with thousands of bad items has as many complaints, and an error may quote its input. */
const MAX_MESSAGE_LENGTH = 500;

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (OUT_OF_SPACE.includes(error.code)) return new Refusal('storage_full');
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('body_too_large');
  if (status === 429) return new Refusal('rate_limited');
  if (status >= 500) return new Refusal('server_error');
  return new Refusal('invalid_input', error.message.slice(0, MAX_MESSAGE_LENGTH));
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = toRefusal(error);
  const status = ERROR_STATUS[code];
  // The route's pattern, because an address can hold an invite or device code.
  if (status >= 500) request.log.error({ route: request.routeOptions.url, stack: error.stack });
  // An upload refused midway is read to its end, or its sender would wait on a blocked connection.
  request.raw.unpipe().resume();
  void reply.code(status).send({ code, message, ...details });
}

/** Node refuses these before there is a request, so the answer is written to the bare socket. */
export function answerOversizeHeaders(error: NodeJS.ErrnoException, socket: Duplex): void {
  if (error.code !== 'HPE_HEADER_OVERFLOW' || !socket.writable) return;
  const body = JSON.stringify({
    code: 'invalid_input',
    message: `The address and headers of a request are at most ${maxHeaderSize} bytes.`,
  } satisfies ErrorBody);
  const head = [
    'HTTP/1.1 400 Bad Request',
    'connection: close',
    'content-type: application/json',
    `content-length: ${body.length}`,
  ];
  socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}
