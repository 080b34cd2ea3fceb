import {
  type BillingEvent,
  type BillingFact,
  type Company,
  type CompanySubscription,
  entitlementOf,
  foldSubscription,
  type Subscription,
  toInstant,
} from '@baton/domain';

import { type Database } from '../../db/database';
import { requireCompany } from '../../db/records';
import { type Transaction } from '../../db/transaction';
import { dueEvent } from './localStore';
import { warnOfEnd } from './warnings';

export interface Ledger {
  company: Company;
  events: BillingEvent[];
  subscription: Subscription;
}

export async function readLedger(db: Database, companyId: string): Promise<Ledger> {
  const company = await requireCompany(db, companyId);
  const rows = await db
    .selectFrom('billingEvents')
    .select(['sequence', 'at', 'fact'])
    .where('companyId', '=', companyId)
    .orderBy('sequence')
    .execute();
  const events = rows.map((row) => ({ ...row, fact: JSON.parse(row.fact) as BillingFact }));
  return { company, events, subscription: foldSubscription(company.createdAt, events) };
}

async function append(
  db: Database,
  { company, events: earlier }: Ledger,
  { at, fact }: Omit<BillingEvent, 'sequence'>,
): Promise<Ledger> {
  const sequence = earlier.length + 1;
  const buyerId = 'buyerId' in fact ? fact.buyerId : null;
  await db
    .insertInto('billingEvents')
    .values({ companyId: company.id, sequence, at, fact: JSON.stringify(fact), buyerId })
    .execute();
  const events = [...earlier, { sequence, at, fact }];
  return { company, events, subscription: foldSubscription(company.createdAt, events) };
}

/** Copies the entitlement to the company's row, which is all that a task write reads. */
async function project(transaction: Transaction, ledger: Ledger): Promise<Ledger> {
  const entitlement = entitlementOf(ledger.subscription, transaction.now);
  const company = { ...ledger.company, ...entitlement };
  const fields = Object.keys(entitlement) as (keyof CompanySubscription)[];
  if (fields.some((field) => company[field] !== ledger.company[field])) {
    await transaction.save(company.id, { company });
    await warnOfEnd(transaction, company);
  }
  return { ...ledger, company };
}

/** The ledger as of now: renewals that have come due are appended before it is judged. */
export async function settleLedger(transaction: Transaction, companyId: string): Promise<Ledger> {
  let ledger = await readLedger(transaction.db, companyId);
  for (;;) {
    const due = dueEvent(ledger.subscription, transaction.now);
    if (!due) return project(transaction, ledger);
    ledger = await append(transaction.db, ledger, due);
  }
}

/** The one way a subscription changes. Takes a ledger settled in the same transaction. */
export async function recordFacts(
  transaction: Transaction,
  settled: Ledger,
  facts: BillingFact[],
): Promise<Ledger> {
  let ledger = settled;
  for (const fact of facts) {
    ledger = await append(transaction.db, ledger, { at: toInstant(transaction.now), fact });
  }
  return project(transaction, ledger);
}
