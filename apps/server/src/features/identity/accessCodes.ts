import { type DeviceLink, MINUTE_MS, readCode, type RecoveryCode, toInstant } from '@baton/domain';

import { requireUser } from '../../db/records';
import { type Transaction } from '../../db/transaction';
import { Refusal } from '../../refusal';
import { hashSecret, randomCode } from './secrets';

const DEVICE_LINK_MS = 10 * MINUTE_MS;

export async function issueDeviceLink(
  { db, now }: Transaction,
  userId: string,
  origin: string,
  lifetimeMs = DEVICE_LINK_MS,
): Promise<DeviceLink> {
  await requireUser(db, userId);
  const code = randomCode('device');
  const expiresAt = toInstant(now + lifetimeMs);
  await db
    .insertInto('accessCodes')
    .values({ codeHash: hashSecret(code), userId, kind: 'device', expiresAt })
    .execute();
  return { code, url: `${origin}/link/${code}`, expiresAt };
}

/** The new code replaces the old one, and works until it is replaced in turn. */
export async function issueRecoveryCode(
  { db }: Transaction,
  userId: string,
): Promise<RecoveryCode> {
  const code = randomCode('recovery');
  await db
    .deleteFrom('accessCodes')
    .where('userId', '=', userId)
    .where('kind', '=', 'recovery')
    .execute();
  await db
    .insertInto('accessCodes')
    .values({ codeHash: hashSecret(code), userId, kind: 'recovery', expiresAt: null })
    .execute();
  await db.updateTable('users').set({ hasRecoveryCode: 1 }).where('id', '=', userId).execute();
  return { code };
}

/** The id of the user whom the code admits. A device code is used up. */
export async function redeemCode({ db, now }: Transaction, pasted: string): Promise<string> {
  const codeHash = hashSecret(readCode(pasted)?.code ?? '');
  const stored = await db
    .selectFrom('accessCodes')
    .selectAll()
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  if (!stored || (stored.expiresAt && Date.parse(stored.expiresAt) <= now))
    throw new Refusal('code_invalid');
  if (stored.kind === 'device')
    await db.deleteFrom('accessCodes').where('codeHash', '=', codeHash).execute();
  return stored.userId;
}
