import { type BillingStatus } from '@baton/domain';
import { type ReactNode, useMemo, useState } from 'react';

import { callServer, selectMe, useAppDispatch, useAppSelector } from '@/data';
import { type BillingService, createLocalBilling } from '@/native/billing';

import { LocalStoreSheet, type OrderQuestion } from './LocalStoreSheet';

/** The one place that chooses the store. A real one draws its own sheet, so it returns none. */
export function useBillingService(): { service: BillingService; storeSheet: ReactNode } {
  const dispatch = useAppDispatch();
  const { companyId } = useAppSelector(selectMe);
  const [question, ask] = useState<OrderQuestion | null>(null);

  const service = useMemo(() => {
    const url = `/companies/${companyId}/subscription`;
    const post = async <Answer,>(action: string, data?: object): Promise<Answer> =>
      (await dispatch(callServer<Answer>({ method: 'POST', url: `${url}/${action}`, data }))).data;

    return createLocalBilling({
      fetchStatus: async () => (await dispatch(callServer<BillingStatus>({ url }))).data,
      placeOrder: (plan) => post('orders', plan),
      restorePurchases: () => post('restore'),
      setRenewal: (renews) => post('renewal', { renews }),
      confirmOrder: (plan, status) =>
        new Promise<boolean>((answer) => ask({ plan, status, answer })).finally(() => ask(null)),
    });
  }, [companyId, dispatch]);

  return { service, storeSheet: question && <LocalStoreSheet {...question} /> };
}
