import { type Author, HEADERS, instantSchema, toInstant } from '@baton/domain';
import { type FastifyReply } from 'fastify';
import * as z from 'zod';

import { type ServerContext } from '../context';
import { prepare } from '../db/prepare';
import { type Tables } from '../db/tables';
import { type Write } from '../db/transaction';
import { Refusal } from '../refusal';

const writeHeadersSchema = z.object({
  [HEADERS.idempotencyKey]: z.string().min(1).max(200).optional(),
  [HEADERS.madeAt]: instantSchema.optional(),
});

export interface WriteReply extends Pick<FastifyReply, 'request' | 'statusCode'> {
  header: (name: string, value: number) => unknown;
}

interface Answer {
  body: string | null;
  revision: number | null;
}

const findAnswer = prepare<{ userId: string; key: string }>()((db, slot) =>
  db
    .selectFrom('replies')
    .select(['body', 'revision'])
    .where('userId', '=', slot('userId'))
    .where('key', '=', slot('key')),
);

const keepAnswer = prepare<Tables['replies']>()((db, slot) =>
  db.insertInto('replies').values({
    userId: slot('userId'),
    key: slot('key'),
    body: slot('body'),
    revision: slot('revision'),
    createdAt: slot('createdAt'),
  }),
);

/** A device's clock may run ahead, but nothing was made later than it arrived. */
function noLaterThan(instant: string | undefined, now: number): string {
  return toInstant(instant ? Math.min(Date.parse(instant), now) : now);
}

async function answerOnce(
  write: Write,
  key: string | undefined,
  work: (write: Write) => Promise<unknown>,
): Promise<Answer> {
  const { userId, storedAt } = write.author;
  if (key) {
    const [first] = await findAnswer(write.db, { userId, key });
    if (first) return first;
  }
  const result = await work(write);
  const answer = {
    body: result === undefined ? null : JSON.stringify(result),
    revision: write.revisions[0]?.revision ?? null,
  };
  if (key) await keepAnswer(write.db, { userId, key, ...answer, createdAt: storedAt });
  return answer;
}

/**
 * The path of every signed-in write. A replay gets the first answer; otherwise `work` checks
 * permission on the stored rows and saves, and its result is kept in the same transaction.
 * `withinCompany` is passed on to `context.commit`.
 * A route whose answer is a credential uses `context.commit` instead, so that it is not kept.
 */
export async function runWrite<Result>(
  context: ServerContext,
  reply: WriteReply,
  work: (write: Write) => Promise<Result>,
  withinCompany?: string,
): Promise<Result> {
  const { data: headers, error } = writeHeadersSchema.safeParse(reply.request.headers);
  if (error) throw new Refusal('invalid_input', z.prettifyError(error));

  const { body, revision } = await context.commit((transaction) => {
    const author: Author = {
      ...reply.request.caller,
      madeAt: noLaterThan(headers[HEADERS.madeAt], transaction.now),
      storedAt: toInstant(transaction.now),
    };
    return answerOnce({ ...transaction, author }, headers[HEADERS.idempotencyKey], work);
  }, withinCompany);

  if (revision !== null) reply.header(HEADERS.revision, revision);
  if (body === null) reply.statusCode = 204;
  return (body === null ? undefined : JSON.parse(body)) as Result;
}
