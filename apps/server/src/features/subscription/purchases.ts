import {
  type BillingStatus,
  isAdmin,
  livePlanOf,
  type OwnPlans,
  type Plan,
  type PriceList,
  type PurchaseResult,
  type RestoreResult,
  smallestPackFor,
} from '@baton/domain';

import { findMember, requireAdmin } from '../../db/access';
import { type Database } from '../../db/database';
import { listRecords } from '../../db/records';
import { type Transaction, type Write } from '../../db/transaction';
import { Refusal } from '../../refusal';
import { type Ledger, readLedger, recordFacts, settleLedger } from './ledger';
import { type ChargeAnswer, sell, unpaidSale } from './localStore';

async function openLedger(
  transaction: Transaction,
  companyId: string,
  userId: string,
): Promise<Ledger> {
  await requireAdmin(transaction.db, companyId, userId);
  return settleLedger(transaction, companyId);
}

/** A plan is its buyer's to change. Once the buyer is gone, any administrator takes it over. */
async function mayManage(
  { db, now }: Transaction,
  { company, subscription }: Ledger,
  userId: string,
): Promise<boolean> {
  const { buyerId } = subscription;
  if (!buyerId || buyerId === userId || !livePlanOf(subscription, now)) return true;
  const buyer = await findMember(db, company.id, buyerId);
  return !buyer || !isAdmin(buyer);
}

export async function readBillingStatus(
  transaction: Transaction,
  companyId: string,
  userId: string,
  priceList: PriceList,
): Promise<BillingStatus> {
  const ledger = await openLedger(transaction, companyId, userId);
  return {
    subscription: ledger.subscription,
    priceList,
    mayManage: await mayManage(transaction, ledger, userId),
    history: [...ledger.events].reverse(),
  };
}

async function takeChargeAnswer(
  { db }: Transaction,
  companyId: string,
): Promise<ChargeAnswer | undefined> {
  const taken = await db
    .deleteFrom('chargeAnswers')
    .where('companyId', '=', companyId)
    .returning('answer')
    .executeTakeFirst();
  return taken?.answer;
}

export async function placeOrder(
  write: Write,
  companyId: string,
  wanted: Plan,
  priceList: PriceList,
): Promise<PurchaseResult> {
  const buyerId = write.author.userId;
  const ledger = await openLedger(write, companyId, buyerId);
  const pack = smallestPackFor(priceList.packs, wanted.seats);
  const members = await listRecords(write.db, 'members', { companyId });
  const { subscription } = ledger;
  // A company that has outgrown the pack it booked can still pay for it.
  const agreed =
    livePlanOf(subscription, write.now) && (subscription.bookedPlan ?? subscription.plan);
  if (!pack || (pack.seats < members.length && pack.seats !== agreed?.seats)) {
    throw new Refusal('pack_unavailable');
  }
  if (subscription.pendingOrder || !(await mayManage(write, ledger, buyerId))) {
    return { outcome: 'already_owned' };
  }

  const order = { plan: { seats: pack.seats, period: wanted.period }, buyerId };
  const paidSale = sell(subscription, order, write.now);
  const answer = paidSale.outcome === 'purchased' && (await takeChargeAnswer(write, companyId));
  const { outcome, facts } = answer ? unpaidSale(answer, order) : paidSale;
  await recordFacts(write, ledger, facts);
  return { outcome };
}

export async function setRenewal(write: Write, companyId: string, renews: boolean): Promise<void> {
  const { userId } = write.author;
  const ledger = await openLedger(write, companyId, userId);
  if (!livePlanOf(ledger.subscription, write.now)) throw new Refusal('nothing_to_renew');
  if (!(await mayManage(write, ledger, userId))) throw new Refusal('not_the_buyer');
  if (ledger.subscription.autoRenews === renews) return;
  await recordFacts(write, ledger, [
    renews ? { type: 'resumed', buyerId: userId } : { type: 'cancelled' },
  ]);
}

/** The running plans that are on this person's store account, in any company. */
async function ledgersPaidBy(db: Database, userId: string, now: number): Promise<Ledger[]> {
  const boughtFor = await db
    .selectFrom('billingEvents')
    .select('companyId')
    .distinct()
    .where('buyerId', '=', userId)
    .execute();
  const ledgers = await Promise.all(boughtFor.map(({ companyId }) => readLedger(db, companyId)));
  return ledgers.filter(
    ({ subscription }) => subscription.buyerId === userId && livePlanOf(subscription, now),
  );
}

export async function listOwnPlans(db: Database, userId: string, now: number): Promise<OwnPlans> {
  return (await ledgersPaidBy(db, userId, now))
    .filter(({ subscription }) => subscription.autoRenews)
    .map(({ company }) => ({ companyId: company.id, companyName: company.name }));
}

/** Looks up what this person's store account owns. It records nothing. */
export async function restorePurchases(write: Write, companyId: string): Promise<RestoreResult> {
  const { userId } = write.author;
  await openLedger(write, companyId, userId);
  const owned = await ledgersPaidBy(write.db, userId, write.now);
  if (owned.some(({ company }) => company.id === companyId)) return { outcome: 'restored' };
  return { outcome: owned.length > 0 ? 'other_company' : 'nothing_found' };
}
