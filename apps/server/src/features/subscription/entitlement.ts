import { type Company, isSubscriptionExpired } from '@baton/domain';

import { requireCompany } from '../../db/records';
import { type Transaction } from '../../db/transaction';
import { Refusal } from '../../refusal';

/** Guards the two things an expired company cannot do: create tasks and invite. */
export async function requireSubscription(
  transaction: Transaction,
  companyId: string,
): Promise<Company> {
  const company = await requireCompany(transaction.db, companyId);
  if (isSubscriptionExpired(company, transaction.now)) throw new Refusal('subscription_required');
  return company;
}
