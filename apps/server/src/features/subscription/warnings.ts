import { type Company, dayAt, endWarningOf, isAdmin } from '@baton/domain';

import { requireMember } from '../../db/access';
import { listRecords } from '../../db/records';
import { type Transaction, type Write } from '../../db/transaction';
import { type Notice, notify } from '../notifications/notify';

export async function notifyAdmins(
  transaction: Transaction,
  notice: Omit<Notice, 'type'>,
): Promise<void> {
  const members = await listRecords(transaction.db, 'members', { companyId: notice.companyId });
  const adminIds = members.filter(isAdmin).map(({ userId }) => userId);
  await notify(transaction, adminIds, { ...notice, type: 'subscription' });
}

/** Each warning is given once for each end date. */
export async function warnOfEnd(transaction: Transaction, company: Company): Promise<void> {
  const topic = endWarningOf(company, transaction.now);
  if (!topic) return;
  const onceKey = `${topic}/${company.subscriptionExpiresAt}`;
  await notifyAdmins(transaction, { companyId: company.id, topic, onceKey });
}

/** A member's request reaches the administrators once a day, however often it is made. */
export async function requestSubscription(write: Write, companyId: string): Promise<void> {
  const { userId, timeZone } = write.author;
  await requireMember(write.db, companyId, userId);
  await notifyAdmins(write, {
    companyId,
    topic: 'subscription_requested',
    actorId: userId,
    onceKey: `request/${userId}/${dayAt(write.now, timeZone)}`,
  });
}
