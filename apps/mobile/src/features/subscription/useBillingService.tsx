import { type ReactNode, useState } from 'react';

import { billingServiceFor } from '@/components/subscription';
import { selectMe, useAppDispatch, useAppSelector } from '@/data';
import { type BillingService } from '@/native/billing';

import { LocalStoreSheet, type OrderQuestion } from './LocalStoreSheet';

/** The service with the local store's sheet. A real store draws its own, and never opens this. */
export function useBillingService(): { service: BillingService; storeSheet: ReactNode } {
  const dispatch = useAppDispatch();
  const { companyId } = useAppSelector(selectMe);
  const [question, ask] = useState<OrderQuestion | null>(null);
  const service = billingServiceFor(companyId, dispatch, (plan, status) =>
    new Promise<boolean>((answer) => ask({ plan, status, answer })).finally(() => ask(null)),
  );
  return { service, storeSheet: question && <LocalStoreSheet {...question} /> };
}
