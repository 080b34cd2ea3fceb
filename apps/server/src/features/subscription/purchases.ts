import {
  type BillingStatus,
  isAdmin,
  type Plan,
  type PriceList,
  type PurchaseResult,
  type RestoreResult,
  smallestPackFor,
} from '@baton/domain';

import { findMember, requireAdmin } from '../../db/access';
import { listRecords } from '../../db/records';
import { type Transaction, type Write } from '../../db/transaction';
import { Refusal } from '../../refusal';
import { type Ledger, readLedger, recordFacts, settleLedger } from './ledger';
import { type ChargeAnswer, ownsLivePlan, sell, unpaidSale } from './localStore';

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
  if (!buyerId || buyerId === userId || !ownsLivePlan(subscription, now)) return true;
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
  if (!pack || pack.seats < members.length) throw new Refusal('pack_unavailable');
  if (ledger.subscription.pendingOrder || !(await mayManage(write, ledger, buyerId))) {
    return { outcome: 'already_owned' };
  }

  const order = { plan: { seats: pack.seats, period: wanted.period }, buyerId };
  const paidSale = sell(ledger.subscription, order, write.now);
  const answer = paidSale.outcome === 'purchased' && (await takeChargeAnswer(write, companyId));
  const { outcome, facts } = answer ? unpaidSale(answer, order) : paidSale;
  await recordFacts(write, ledger, facts);
  return { outcome };
}

export async function setRenewal(write: Write, companyId: string, renews: boolean): Promise<void> {
  const { userId } = write.author;
  const ledger = await openLedger(write, companyId, userId);
  if (!ownsLivePlan(ledger.subscription, write.now)) throw new Refusal('nothing_to_renew');
  if (!(await mayManage(write, ledger, userId))) throw new Refusal('not_the_buyer');
  if (ledger.subscription.autoRenews === renews) return;
  await recordFacts(write, ledger, [{ type: renews ? 'resumed' : 'cancelled' }]);
}

/** Looks up what this person's store account owns. It records nothing. */
export async function restorePurchases(write: Write, companyId: string): Promise<RestoreResult> {
  const { userId } = write.author;
  const isOwned = ({ subscription }: Ledger): boolean =>
    subscription.buyerId === userId && ownsLivePlan(subscription, write.now);
  if (isOwned(await openLedger(write, companyId, userId))) return { outcome: 'restored' };

  const boughtFor = await write.db
    .selectFrom('billingEvents')
    .select('companyId')
    .distinct()
    .where('buyerId', '=', userId)
    .execute();
  for (const other of boughtFor) {
    if (isOwned(await readLedger(write.db, other.companyId))) return { outcome: 'other_company' };
  }
  return { outcome: 'nothing_found' };
}
