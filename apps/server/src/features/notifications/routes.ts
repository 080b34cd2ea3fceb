import { readNotificationsSchema } from '@baton/domain';

import { type ServerContext } from '../../context';
import { requireMember } from '../../db/access';
import { listRecords } from '../../db/records';
import { type Api, idParams } from '../../http/api';
import { runWrite } from '../../http/pipeline';

export function notificationRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/companies/:id/notifications/read',
    { schema: { params: idParams, body: readNotificationsSchema } },
    ({ params: { id: companyId }, body, caller: { userId } }, reply) =>
      runWrite(
        context,
        reply,
        async ({ db, save }) => {
          await requireMember(db, companyId, userId);
          const ids = new Set(body.ids);
          const unread = await listRecords(db, 'notifications', { companyId, userId, read: false });
          const notifications = unread
            .filter(({ id }) => ids.has(id))
            .map((notification) => ({ ...notification, read: true }));
          await save(companyId, { notifications });
        },
        companyId,
      ),
  );
}
