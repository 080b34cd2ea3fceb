import { confirmedPlanSchema, dayPlanSchema, planRequestSchema } from '@baton/domain';

import { type ServerContext } from '../../context';
import { type Api } from '../../http/api';
import { runWrite } from '../../http/pipeline';
import { confirmPlan, draftPlan } from './plans';

export function dayPlanRoutes(api: Api, context: ServerContext): void {
  const response = { 200: dayPlanSchema };

  api.post(
    '/dayplan/draft',
    { schema: { body: planRequestSchema, response } },
    ({ body, caller }) => draftPlan(context.db, body, caller.userId, context.clock()),
  );

  api.put('/dayplan', { schema: { body: confirmedPlanSchema, response } }, ({ body }, reply) =>
    runWrite(context, reply, (write) => confirmPlan(write, body), body.companyId),
  );
}
