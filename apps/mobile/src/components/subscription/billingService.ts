import { type BillingStatus } from '@baton/domain';

import { type AppDispatch, callServer } from '@/data';
import { type BillingService, createLocalBilling, type LocalStorePorts } from '@/native/billing';

/**
 * The one place that chooses the store. The local one has no sheet of its own, so it orders only
 * for a caller that gives it `confirmOrder`.
 */
export function billingServiceFor(
  companyId: string,
  dispatch: AppDispatch,
  confirmOrder: LocalStorePorts['confirmOrder'] = async () => false,
): BillingService {
  const url = `/companies/${companyId}/subscription`;
  const post = async <Answer>(action: string, data?: object): Promise<Answer> =>
    (await dispatch(callServer<Answer>({ method: 'POST', url: `${url}/${action}`, data }))).data;

  return createLocalBilling({
    fetchStatus: async () => (await dispatch(callServer<BillingStatus>({ url }))).data,
    placeOrder: (plan) => post('orders', plan),
    restorePurchases: () => post('restore'),
    setRenewal: (renews) => post('renewal', { renews }),
    confirmOrder,
  });
}
