import {
  type BillingFact,
  type Company,
  DAY_MS,
  type Subscription,
  toInstant,
} from '@baton/domain';

import { type Transaction } from '../../db/transaction';
import { recordFacts, settleLedger } from './ledger';
import { type ChargeAnswer, failedRenewal, recovery, sell } from './localStore';
import { notifyAdmins } from './warnings';

/** Replaces whatever the company had, until a later purchase replaces it in turn. */
export async function overrideSubscription(
  transaction: Transaction,
  companyId: string,
  status: Company['subscriptionStatus'],
  days: number,
): Promise<Company> {
  const until = toInstant(transaction.now + (status === 'expired' ? 0 : days * DAY_MS));
  const ledger = await settleLedger(transaction, companyId);
  return (await recordFacts(transaction, ledger, [{ type: 'overridden', status, until }])).company;
}

export async function answerNextCharge(
  transaction: Transaction,
  companyId: string,
  answer: ChargeAnswer,
): Promise<Company> {
  const { company } = await settleLedger(transaction, companyId);
  await transaction.db
    .insertInto('chargeAnswers')
    .values({ companyId, answer })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet({ answer }))
    .execute();
  return company;
}

const only = (fact: BillingFact | null): BillingFact[] | null => fact && [fact];

/** Each gives null when the subscription is in no state for it. */
export const STORE_EVENTS = {
  approve: (subscription, now) =>
    subscription.pendingOrder && [
      { type: 'approved' },
      ...sell(subscription, subscription.pendingOrder, now).facts,
    ],
  decline: ({ pendingOrder }) => pendingOrder && [{ type: 'declined' }],
  'fail-renewal': (subscription) => only(failedRenewal(subscription)),
  recover: (subscription, now) => only(recovery(subscription, now)),
  refund: ({ plan }) => plan && [{ type: 'refunded' }],
} satisfies Record<string, (subscription: Subscription, now: number) => BillingFact[] | null>;

export type StoreEvent = keyof typeof STORE_EVENTS;

export async function feedStoreEvent(
  transaction: Transaction,
  companyId: string,
  event: StoreEvent,
): Promise<Company> {
  const ledger = await settleLedger(transaction, companyId);
  const facts = STORE_EVENTS[event](ledger.subscription, transaction.now);
  if (!facts) throw new Error(`"${event}" does not apply to this subscription. Nothing changed.`);
  const { company } = await recordFacts(transaction, ledger, facts);
  if (event === 'fail-renewal') {
    await notifyAdmins(transaction, { companyId, topic: 'renewal_failed' });
  }
  return company;
}
