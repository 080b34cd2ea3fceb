import { randomBytes, randomUUID } from 'node:crypto';

import { DAY_MS, type Session, type SignIn, toInstant } from '@baton/domain';

import { type ServerContext } from '../../context';
import { prepare } from '../../db/prepare';
import { requireUser, upsertRecord } from '../../db/records';
import { type Transaction } from '../../db/transaction';
import { type Caller } from '../../http/api';
import { Refusal } from '../../refusal';
import { hashSecret } from './secrets';

/** A session ends after this long without use. */
const SESSION_IDLE_MS = 30 * DAY_MS;

const findSession = prepare<{ tokenHash: string; now: string }>()((db, slot) =>
  db
    .selectFrom('sessions')
    .innerJoin('devices', 'devices.id', 'sessions.deviceId')
    .innerJoin('users', 'users.id', 'devices.userId')
    .select(['userId', 'deviceId', 'timeZone', 'expiresAt'])
    .where('tokenHash', '=', slot('tokenHash'))
    .where('expiresAt', '>', slot('now')),
);

async function renewSession(
  { db, now }: Transaction,
  tokenHash: string,
  deviceId: string,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ expiresAt: toInstant(now + SESSION_IDLE_MS) })
    .where('tokenHash', '=', tokenHash)
    .execute();
  await db
    .updateTable('devices')
    .set({ lastSeenAt: toInstant(now) })
    .where('id', '=', deviceId)
    .execute();
}

export async function authenticate(context: ServerContext, token: unknown): Promise<Caller> {
  if (typeof token !== 'string') throw new Refusal('unauthenticated');
  const now = context.clock();
  const tokenHash = hashSecret(token);
  const [session] = await findSession(context.db, { tokenHash, now: toInstant(now) });
  if (!session) throw new Refusal('unauthenticated');

  const { expiresAt, ...caller } = session;
  // Renewed at most daily, so that reads seldom write.
  if (Date.parse(expiresAt) < now + SESSION_IDLE_MS - DAY_MS) {
    await context
      .commit((transaction) => renewSession(transaction, tokenHash, caller.deviceId))
      // A full disk must not stop people reading. The next request tries again.
      .catch(() => undefined);
  }
  return caller;
}

async function createUser(
  { db, now }: Transaction,
  { language, timeZone }: SignIn,
): Promise<string> {
  const user: Session['user'] = {
    id: randomUUID(),
    authSubject: randomUUID(),
    displayName: '',
    email: null,
    language,
    timeZone,
    pushToken: null,
    mutedNotificationTypes: [],
    planReminderTime: null,
    hasRecoveryCode: false,
    createdAt: toInstant(now),
  };
  await upsertRecord(db, 'users', user);
  return user.id;
}

/** Signs a device key in: to `linkedUserId` when given, else to its own or a new account. */
export async function openSession(
  transaction: Transaction,
  signIn: SignIn,
  linkedUserId?: string,
): Promise<Session> {
  const { db, now } = transaction;
  const keyHash = hashSecret(signIn.deviceKey);
  const known = await db
    .selectFrom('devices')
    .selectAll()
    .where('keyHash', '=', keyHash)
    .executeTakeFirst();
  const userId = linkedUserId ?? known?.userId ?? (await createUser(transaction, signIn));
  const lastSeenAt = toInstant(now);

  let deviceId = known?.id;
  if (deviceId && known?.userId === userId) {
    await db.updateTable('devices').set({ lastSeenAt }).where('id', '=', deviceId).execute();
  } else {
    // A key that moves to another account must not take its old sessions along.
    await db.deleteFrom('devices').where('keyHash', '=', keyHash).execute();
    deviceId = randomUUID();
    const name = signIn.deviceName ?? null;
    await db
      .insertInto('devices')
      .values({ id: deviceId, userId, keyHash, name, createdAt: lastSeenAt, lastSeenAt })
      .execute();
  }

  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashSecret(token), deviceId, expiresAt: toInstant(now + SESSION_IDLE_MS) })
    .execute();
  return { token, deviceId, user: await requireUser(db, userId) };
}
