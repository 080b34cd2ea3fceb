import { ERROR_STATUS } from '@baton/domain';
import { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';

import { Refusal } from '../refusal';

const POSTGRES_DISK_FULL = '53100';
const POSTGRES_NUL_IN_TEXT = '22021';

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (['SQLITE_FULL', 'ENOSPC', POSTGRES_DISK_FULL].includes(error.code))
    return new Refusal('storage_full');
  if (error.code === POSTGRES_NUL_IN_TEXT)
    return new Refusal('invalid_input', 'Text cannot hold the NUL character.');
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('body_too_large');
  if (status === 429) return new Refusal('rate_limited');
  return status < 500 ? new Refusal('invalid_input', error.message) : new Refusal('server_error');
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
  void reply.code(status).send({ code, message, ...details });
}
