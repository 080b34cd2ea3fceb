import { type BillingStatus, type Plan, type PriceList } from '@baton/domain';
import { useMemo } from 'react';

import { useConfirm } from '@/components/ui';
import { callServer, selectMe, useAppDispatch, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { type BillingService, createLocalBilling } from '@/native/billing';

import { usePlanWords } from './usePlanWords';

/** The one place that chooses the store. A real store's adapter is returned from here. */
export function useBillingService(): BillingService {
  const t = useT();
  const words = usePlanWords();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const { companyId } = useAppSelector(selectMe);

  return useMemo(() => {
    const url = `/companies/${companyId}/subscription`;
    const post = async <Answer>(action: string, data?: object): Promise<Answer> =>
      (await dispatch(callServer<Answer>({ method: 'POST', url: `${url}/${action}`, data }))).data;

    return createLocalBilling({
      fetchStatus: async () => (await dispatch(callServer<BillingStatus>({ url }))).data,
      placeOrder: (plan) => post('orders', plan),
      restorePurchases: () => post('restore'),
      setRenewal: (renews) => post('renewal', { renews }),
      confirmOrder: (plan: Plan, priceList: PriceList) =>
        confirm({
          title: t('subscription.storeSheet.title'),
          message: [
            words.plan(plan),
            words.price(plan, priceList),
            t('subscription.localStore'),
          ].join('\n'),
          confirmLabel: t('subscription.storeSheet.confirm'),
        }),
    });
  }, [companyId, confirm, dispatch, t, words]);
}
