import { type BillingStatus, MINUTE_MS, type Plan } from '@baton/domain';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';

import { billingStatusOutdated, useBillingStatusQuery } from '@/components/subscription';
import { useToast } from '@/components/ui';
import {
  failureCodeOf,
  refresh,
  selectCompany,
  selectIsOnline,
  useAppDispatch,
  useAppSelector,
} from '@/data';
import { errorKey, useT } from '@/i18n';
import { type PurchaseOutcome, type RestoreOutcome } from '@/native/billing';

import { ScrollContext } from './RevealingScroll';
import { useBillingService } from './useBillingService';

type Outcome = PurchaseOutcome | RestoreOutcome | 'renewal_on' | 'renewal_off';

const OUTCOME_TONES: Partial<Record<Outcome, 'success' | 'danger'>> = {
  purchased: 'success',
  scheduled: 'success',
  restored: 'success',
  renewal_on: 'success',
  declined: 'danger',
  already_owned: 'danger',
  nothing_found: 'danger',
  other_company: 'danger',
};

export interface Billing {
  /** Null until the first answer. It stays while the connection is lost. */
  status: BillingStatus | null;
  hasLoadFailed: boolean;
  takesPayment: boolean;
  storeSheet: ReactNode;
  /** False offline, and while another action runs. */
  canAct: boolean;
  reload(): void;
  subscribe(plan: Plan): void;
  restore(): void;
  setRenewal(renews: boolean): void;
}

export function useBilling(): Billing {
  const t = useT();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const scroll = use(ScrollContext);
  const { service, storeSheet } = useBillingService();
  const company = useAppSelector(selectCompany);
  const isOnline = useAppSelector(selectIsOnline);
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);

  // A pending or booked order leaves the company's row as it was, hence the check each minute.
  const query = useBillingStatusQuery(company.id, { pollingInterval: MINUTE_MS });
  useEffect(() => {
    dispatch(billingStatusOutdated);
  }, [company, isOnline, dispatch]);

  async function run(action: () => Promise<Outcome>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    await action().then(
      (outcome) => {
        const tone = OUTCOME_TONES[outcome] ?? 'info';
        toast({ message: t(`subscription.outcome.${outcome}`), tone });
        // The new state is told at the top of the screen.
        if (tone !== 'danger' && outcome !== 'cancelled') scroll?.toTop();
      },
      (error: unknown) => {
        const isUnanswered = failureCodeOf(error) === 'offline';
        const reason = isUnanswered ? 'subscription.outcome.no_answer' : errorKey(error);
        toast({ message: t(reason), tone: 'danger' });
      },
    );
    isRunning.current = false;
    setBusy(false);
    // Also after a failure: a purchase whose reply was lost has still happened.
    dispatch(billingStatusOutdated);
    dispatch(refresh());
  }

  return {
    status: query.currentData ?? null,
    hasLoadFailed: query.error !== undefined,
    takesPayment: service.takesPayment,
    storeSheet,
    canAct: isOnline && !isBusy,
    reload: query.refetch,
    subscribe: ({ seats, period }) => run(() => service.subscribe(seats, period)),
    restore: () => run(() => service.restore()),
    setRenewal: (renews) =>
      run(() => service.setRenewal(renews).then(() => (renews ? 'renewal_on' : 'renewal_off'))),
  };
}
