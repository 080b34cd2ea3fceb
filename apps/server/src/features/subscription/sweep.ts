import { DAY_MS, FIRST_WARNING_DAYS, toInstant } from '@baton/domain';

import { type ServerContext } from '../../context';
import { settleLedger } from './ledger';
import { warnOfEnd } from './warnings';

/** Sends warnings and tells open apps of renewals and expiry. Access never depends on it. */
export async function sweepSubscriptions({ db, clock, commit }: ServerContext): Promise<void> {
  const nearTheirEnd = await db
    .selectFrom('companies')
    .select('id')
    .where('subscriptionStatus', '!=', 'expired')
    .where('subscriptionExpiresAt', '<=', toInstant(clock() + FIRST_WARNING_DAYS * DAY_MS))
    // A plan that renews needs no warning, only its renewal.
    .where((where) =>
      where('subscriptionRenews', '=', 0).or('subscriptionExpiresAt', '<=', toInstant(clock())),
    )
    .execute();
  for (const { id } of nearTheirEnd) {
    await commit(async (transaction) => {
      const { company } = await settleLedger(transaction, id);
      await warnOfEnd(transaction, company);
    }, id);
  }
}
