import { EXPORT_KINDS } from '@baton/domain';
import * as z from 'zod';

import { type ServerContext } from '../../context';
import { requireAdmin } from '../../db/access';
import { requireUser } from '../../db/records';
import { type Api, idParams } from '../../http/api';
import { exportCsv } from './csv';

export function exportRoutes(api: Api, { db }: ServerContext): void {
  api.get(
    '/companies/:id/exports/:kind',
    { schema: { params: idParams.extend({ kind: z.enum(EXPORT_KINDS) }) } },
    async ({ params: { id, kind }, caller }, reply) => {
      await requireAdmin(db, id, caller.userId);
      const csv = await exportCsv(db, id, kind, await requireUser(db, caller.userId));
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${kind}.csv"`)
        .send(Buffer.from(csv));
    },
  );
}
