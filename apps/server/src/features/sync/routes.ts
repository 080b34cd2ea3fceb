import { changesPageSchema, changesQuerySchema } from '@baton/domain';

import { type ServerContext } from '../../context';
import { requireMember } from '../../db/access';
import { inSnapshot } from '../../db/database';
import { type Api, idParams } from '../../http/api';
import { readChanges } from './changeFeed';

export function syncRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/companies/:id/changes',
    {
      schema: {
        params: idParams,
        querystring: changesQuerySchema,
        response: { 200: changesPageSchema },
      },
    },
    ({ params, query, caller }) =>
      inSnapshot(context.db, async (db) => {
        const reader = await requireMember(db, params.id, caller.userId);
        const page = await readChanges(db, { ...query, reader, now: context.clock() });
        return { ...page, epoch: context.epoch };
      }),
  );
}
