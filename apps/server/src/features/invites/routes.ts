import { companySchema, invitePreviewSchema, inviteSchema, newInviteSchema } from '@baton/domain';
import * as z from 'zod';

import { type ServerContext } from '../../context';
import { type Api, idParams, linkOrigin } from '../../http/api';
import { runWrite } from '../../http/pipeline';
import { SIGN_IN_RATE_LIMIT } from '../../http/protection';
import { Refusal } from '../../refusal';
import {
  acceptInvite,
  createInvite,
  previewInvite,
  reportFullSeats,
  revokeInvite,
} from './invites';

const params = z.object({ code: z.string() });
const config = { rateLimit: SIGN_IN_RATE_LIMIT };

export function inviteRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/companies/:id/invites',
    {
      schema: {
        params: idParams,
        body: newInviteSchema.nullish(),
        response: { 200: inviteSchema },
      },
    },
    (request, reply) =>
      runWrite(context, reply, (write) =>
        createInvite(
          write,
          request.params.id,
          request.body?.email ?? null,
          linkOrigin(context.config, request),
        ),
      ),
  );

  api.get(
    '/invites/:code',
    { config, schema: { params, response: { 200: invitePreviewSchema } } },
    (request) =>
      previewInvite(context.db, request.params.code, request.caller.userId, context.clock()),
  );

  api.post(
    '/invites/:code/accept',
    { config, schema: { params, response: { 200: companySchema } } },
    async ({ params: { code } }, reply) => {
      try {
        return await runWrite(context, reply, (write) => acceptInvite(write, code));
      } catch (error) {
        // A refusal rolls its write back, so telling the administrators takes another.
        if (error instanceof Refusal && error.code === 'seats_full') {
          await context.commit((transaction) => reportFullSeats(transaction, code));
        }
        throw error;
      }
    },
  );

  api.delete(
    '/invites/:code',
    { schema: { params, response: { 200: inviteSchema } } },
    ({ params: { code } }, reply) => runWrite(context, reply, (write) => revokeInvite(write, code)),
  );
}
