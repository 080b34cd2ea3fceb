import {
  deviceLinkSchema,
  deviceSchema,
  linkDeviceSchema,
  recoveryCodeSchema,
  sessionSchema,
  signInSchema,
} from '@baton/domain';
import * as z from 'zod';

import { type ServerContext } from '../../context';
import { type Api, idParams, linkOrigin } from '../../http/api';
import { SIGN_IN_RATE_LIMIT } from '../../http/protection';
import { Refusal } from '../../refusal';
import { issueDeviceLink, issueRecoveryCode, redeemCode } from './accessCodes';
import { openSession } from './sessions';

/** These deal in credentials, so they commit directly and no answer is kept for a replay. */
export function sessionRoutes(api: Api, { commit, config, db, events }: ServerContext): void {
  const signInConfig = { isPublic: true, rateLimit: SIGN_IN_RATE_LIMIT };
  const signInDocs = { security: [], response: { 200: sessionSchema } };

  async function forgetDevice(userId: string, id: string): Promise<void> {
    const { numDeletedRows } = await commit((transaction) =>
      transaction.db
        .deleteFrom('devices')
        .where((where) => where.and({ id, userId }))
        .executeTakeFirstOrThrow(),
    );
    if (!numDeletedRows) throw new Refusal('not_found');
  }

  api.post(
    '/auth/session',
    { config: signInConfig, schema: { ...signInDocs, body: signInSchema } },
    ({ body }) => commit((transaction) => openSession(transaction, body)),
  );

  api.post(
    '/auth/link',
    { config: signInConfig, schema: { ...signInDocs, body: linkDeviceSchema } },
    ({ body }) =>
      commit(async (transaction) =>
        openSession(transaction, body, await redeemCode(transaction, body.code)),
      ),
  );

  api.delete(
    '/auth/session',
    { schema: { querystring: z.object({ forgetDevice: z.enum(['true', 'false']).optional() }) } },
    async ({ caller: { userId, deviceId }, query }, reply) => {
      if (query.forgetDevice === 'true') await forgetDevice(userId, deviceId);
      else
        await commit((transaction) =>
          transaction.db.deleteFrom('sessions').where('deviceId', '=', deviceId).execute(),
        );
      events.emit('signedOut', deviceId);
      return reply.code(204).send();
    },
  );

  api.get('/me/devices', { schema: { response: { 200: z.array(deviceSchema) } } }, ({ caller }) =>
    db
      .selectFrom('devices')
      .select(['id', 'name', 'createdAt', 'lastSeenAt'])
      .where('userId', '=', caller.userId)
      .orderBy('createdAt')
      .execute(),
  );

  api.delete(
    '/me/devices/:id',
    { schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      await forgetDevice(caller.userId, params.id);
      events.emit('signedOut', params.id);
      return reply.code(204).send();
    },
  );

  api.post('/me/device-links', { schema: { response: { 200: deviceLinkSchema } } }, (request) =>
    commit((transaction) =>
      issueDeviceLink(transaction, request.caller.userId, linkOrigin(config, request)),
    ),
  );

  api.post(
    '/me/recovery-code',
    { schema: { response: { 200: recoveryCodeSchema } } },
    ({ caller }) => commit((transaction) => issueRecoveryCode(transaction, caller.userId)),
  );
}
