import {
  billingStatusSchema,
  orderSchema,
  ownPlansSchema,
  purchaseResultSchema,
  renewalChoiceSchema,
  restoreResultSchema,
} from '@baton/domain';

import { type ServerContext } from '../../context';
import { type Api, idParams } from '../../http/api';
import { runWrite } from '../../http/pipeline';
import { DEFAULT_PRICE_LIST } from './priceList';
import {
  listOwnPlans,
  placeOrder,
  readBillingStatus,
  restorePurchases,
  setRenewal,
} from './purchases';
import { requestSubscription } from './warnings';

export function subscriptionRoutes(api: Api, context: ServerContext): void {
  const priceList = context.config.priceList ?? DEFAULT_PRICE_LIST;

  api.get(
    '/companies/:id/subscription',
    { schema: { params: idParams, response: { 200: billingStatusSchema } } },
    // Reading may append renewals that have come due.
    ({ params, caller }) =>
      context.commit(
        (transaction) => readBillingStatus(transaction, params.id, caller.userId, priceList),
        params.id,
      ),
  );

  api.get('/me/subscriptions', { schema: { response: { 200: ownPlansSchema } } }, ({ caller }) =>
    listOwnPlans(context.db, caller.userId, context.clock()),
  );

  api.post(
    '/companies/:id/subscription/orders',
    { schema: { params: idParams, body: orderSchema, response: { 200: purchaseResultSchema } } },
    ({ params, body }, reply) =>
      runWrite(context, reply, (write) => placeOrder(write, params.id, body, priceList)),
  );

  api.post(
    '/companies/:id/subscription/renewal',
    { schema: { params: idParams, body: renewalChoiceSchema } },
    ({ params, body }, reply) =>
      runWrite(context, reply, (write) => setRenewal(write, params.id, body.renews)),
  );

  api.post(
    '/companies/:id/subscription/restore',
    { schema: { params: idParams, response: { 200: restoreResultSchema } } },
    ({ params }, reply) => runWrite(context, reply, (write) => restorePurchases(write, params.id)),
  );

  api.post(
    '/companies/:id/subscription/requests',
    { schema: { params: idParams } },
    ({ params }, reply) =>
      runWrite(context, reply, (write) => requestSubscription(write, params.id)),
  );
}
