import { randomUUID } from 'node:crypto';

import { type BillingStatus, type ExportKind, phaseOf } from '@baton/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import {
  createCompany,
  createInvite,
  createTask,
  createTeam,
  joinCompany,
  type Person,
  readChanges,
  signIn,
  startTestServer,
  type TestServer,
} from '../../testing';
import { requireSubscription } from './entitlement';
import { type ChargeAnswer } from './localStore';
import {
  answerNextCharge,
  feedStoreEvent,
  overrideSubscription,
  type StoreEvent,
} from './operator';
import { sweepSubscriptions } from './sweep';

let server: TestServer;
let alena: Person;
let petr: Person;
let companyId: string;

beforeEach(async () => {
  server = await startTestServer({ now: '2027-01-17T09:00:00Z' });
  ({ alena, petr, companyId } = await createTeam(server));
});
afterEach(() => server.close());

const path = (tail = '', id = companyId) => `/companies/${id}/subscription${tail}`;
const buy = async (seats: number, buyer = alena) =>
  (await buyer.send('POST', path('/orders'), { seats })).outcome;
const restore = async (id = companyId) => (await alena.send('POST', path('/restore', id))).outcome;
const status = () => alena.send<BillingStatus>('GET', path());
const phase = async () => phaseOf((await status()).subscription, server.context.clock());
const company = async () => (await readChanges(alena, companyId)).company;
const tryTask = () => petr.request('POST', '/tasks', { id: randomUUID(), companyId, title: 'Go' });
const feed = (event: StoreEvent) =>
  server.context.commit((transaction) => feedStoreEvent(transaction, companyId, event));

const answerNext = (answer: ChargeAnswer) =>
  server.context.commit((transaction) => answerNextCharge(transaction, companyId, answer));
const promote = ({ id }: Person) =>
  alena.send('PATCH', `/companies/${companyId}/members/${id}`, { role: 'admin' });

async function exported(kind: ExportKind) {
  const response = await fetch(`${server.url}/companies/${companyId}/exports/${kind}`, {
    headers: { authorization: `Bearer ${alena.token}` },
  });
  return Buffer.from(await response.arrayBuffer()).toString();
}

async function topicsOf(person: Person) {
  const { notifications } = await readChanges(person, companyId);
  return notifications
    .filter(({ type }) => type === 'subscription')
    .map(({ topic }) => topic)
    .sort();
}

/** Both people open the app on the way, since an idle session ends. */
async function skipTo(moment: string) {
  server.setNow((server.context.clock() + Date.parse(moment)) / 2);
  await Promise.all([alena, petr].map((person) => person.send('GET', '/me')));
  server.setNow(moment);
}

async function sweepAt(moment: string) {
  server.setNow(moment);
  await sweepSubscriptions(server.context);
}

it('lives from trial through purchase, full seats and cancellation to expiry', async () => {
  for (const day of [23, 24, 25, 28, 29, 30]) await sweepAt(`2027-01-${day}T09:00:00Z`);
  server.setNow('2027-01-31T09:00:00Z');
  expect(await tryTask()).toMatchObject({
    status: 402,
    body: { message: 'Subscription required — ask your administrator.' },
  });
  await sweepSubscriptions(server.context);
  expect(await topicsOf(alena)).toEqual([
    'ends_in_1_day',
    'ends_in_3_days',
    'ends_in_7_days',
    'expired',
  ]);
  expect(await topicsOf(petr)).toEqual([]);

  expect(await buy(3)).toBe('purchased');
  expect((await tryTask()).status).toBe(200);
  await joinCompany(alena, companyId, await signIn(server, 'Jana'));
  const rivals = [];
  for (const name of ['Ota', 'Ivo']) {
    const [person, { code }] = [await signIn(server, name), await createInvite(alena, companyId)];
    rivals.push(() => person.request('POST', `/invites/${code}/accept`));
  }
  const answers = await Promise.all(rivals.map((accept) => accept()));
  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 409]);
  expect(await topicsOf(alena)).toContain('seats_full');

  expect(await buy(6)).toBe('purchased');
  expect((await rivals[answers.findIndex((answer) => answer.status === 409)]!()).status).toBe(200);
  expect((await alena.request('POST', path('/orders'), { seats: 5 })).status).toBe(422);
  await alena.send('POST', path('/renewal'), { renews: false });
  expect(await restore()).toBe('restored');

  server.setNow('2027-02-28T08:59:59.999Z');
  expect((await tryTask()).status).toBe(200);
  server.setNow('2027-02-28T09:00:00Z');
  expect((await tryTask()).status).toBe(402);
  expect(await restore()).toBe('nothing_found');
});

it('renews with no job running, and moves to a smaller pack only then', async () => {
  await buy(25);
  expect(await buy(5)).toBe('scheduled');
  expect((await company()).seatLimit).toBe(25);
  await skipTo('2027-03-17T09:00:00Z');
  expect((await tryTask()).status).toBe(200);
  await joinCompany(alena, companyId, await signIn(server, 'Jana'));
  expect(await company()).toMatchObject({
    seatLimit: 5,
    subscriptionExpiresAt: '2027-04-17T09:00:00.000Z',
  });
});

it('buys once for a double tap or two administrators', async () => {
  await promote(petr);
  const outcomes = await Promise.all([buy(5), buy(5), buy(5, petr)]);
  expect(outcomes.sort()).toEqual(['already_owned', 'already_owned', 'purchased']);
  expect((await status()).history).toHaveLength(1);
});

it('leaves the plan to its buyer, until the buyer is gone', async () => {
  await promote(petr);
  await buy(5, petr);
  const cancel = () => alena.request('POST', path('/renewal'), { renews: false });
  expect((await cancel()).body.code).toBe('not_the_buyer');
  await petr.send('DELETE', '/me');
  expect((await cancel()).status).toBe(204);
  expect((await company()).subscriptionStatus).toBe('active');
});

it('never moves a purchase to another company', async () => {
  await buy(5);
  const beta = await createCompany(alena, 'Beta');
  expect(await restore(beta.id)).toBe('other_company');
  expect((await readChanges(alena, beta.id)).company).toEqual(beta);
  expect((await company()).subscriptionStatus).toBe('active');
});

it('grants nothing for a declined or pending purchase, and an approved one once', async () => {
  for (const answer of ['declined', 'pending'] as const) {
    await answerNext(answer);
    expect(await buy(5)).toBe(answer);
    expect((await company()).subscriptionStatus).toBe('trial');
  }
  expect((await feed('approve')).subscriptionStatus).toBe('active');
  await expect(feed('approve')).rejects.toThrow('does not apply');
  expect((await feed('refund')).subscriptionStatus).toBe('expired');
});

it.each([
  ['2027-03-01T09:00:00Z', 'payment_problem', '2027-03-17T09:00:00.000Z'],
  ['2027-03-05T09:00:00Z', 'expired', '2027-04-05T09:00:00.000Z'],
])('recovers a failed renewal on %s from %s, paid until %s', async (moment, before, paidUntil) => {
  await buy(5);
  await feed('fail-renewal');
  expect(await topicsOf(alena)).toEqual(['renewal_failed']);
  await skipTo(moment);
  expect(await phase()).toBe(before);
  expect((await feed('recover')).subscriptionExpiresAt).toBe(paidUntil);
});

it("passes on a member's request once a day", async () => {
  for (const moment of ['2027-01-17T10:00:00Z', '2027-01-17T15:00:00Z', '2027-01-18T10:00:00Z']) {
    server.setNow(moment);
    await petr.send('POST', path('/requests'));
  }
  expect(await topicsOf(alena)).toEqual(['subscription_requested', 'subscription_requested']);
});

it('exports an expired company with diacritics intact and formulas disarmed', async () => {
  await createTask(petr, companyId, { title: '=SUM(A1)', notes: 'Žluťoučký "kůň",\nřádek' });
  await server.context.commit((write) => overrideSubscription(write, companyId, 'expired', 0));
  const csv = await exported('tasks');
  expect(csv.startsWith('\uFEFF"Id"')).toBe(true);
  expect(csv).toContain(`"'=SUM(A1)","General","Petr"`);
  expect(csv).toContain('"Žluťoučký ""kůň"",\nřádek"');
});

it("exports for the reader's spreadsheet: local times, and semicolons where commas are decimals", async () => {
  const task = await createTask(petr, companyId, { title: 'Audit' });
  const entry = { id: randomUUID(), startedAt: '2027-01-17T07:30:00Z' };
  await petr.send('POST', `/tasks/${task.id}/time-entries`, entry);
  await petr.send('PATCH', `/time-entries/${entry.id}`, { endedAt: '2027-01-17T08:15:00Z' });
  await alena.send('PATCH', '/me', { language: 'cs_CZ' });
  expect(await exported('time-entries')).toContain(
    '"Audit";"General";"Petr";"2027-01-17 08:30";"2027-01-17 09:15";45\r\n',
  );
});

it('exports in every state', async () => {
  await createTask(petr, companyId, { title: 'Audit' });
  const steps = {
    trial: async () => undefined,
    pending: () => answerNext('pending').then(() => buy(10)),
    active: () => feed('approve'),
    change_booked: () => buy(5),
    payment_problem: () => feed('fail-renewal'),
    ending: () => alena.send('POST', path('/renewal'), { renews: false }),
    expired: () => feed('refund'),
  };
  for (const [reached, step] of Object.entries(steps)) {
    await step();
    expect(await phase()).toBe(reached);
    expect(await exported('tasks')).toContain('"Audit"');
    expect(await exported('time-entries')).toContain('"Minutes"');
  }
});

it('settles a retried payment that the store first declines, then holds', async () => {
  await buy(5);
  await feed('fail-renewal');
  await skipTo('2027-02-20T09:00:00Z');
  for (const answer of ['declined', 'pending'] as const) {
    await answerNext(answer);
    expect(await buy(5)).toBe(answer);
  }
  expect((await feed('approve')).subscriptionExpiresAt).toBe('2027-03-17T09:00:00.000Z');
  expect(await phase()).toBe('active');
});

it('drops an order that nobody approves in three days', async () => {
  await answerNext('pending');
  await buy(5);
  server.setNow('2027-01-20T08:59:59Z');
  expect(await buy(10)).toBe('already_owned');
  server.setNow('2027-01-20T09:00:00Z');
  await expect(feed('approve')).rejects.toThrow('does not apply');
  expect(await buy(10)).toBe('purchased');
});

it('takes an overdue payment for a booked pack that the company has outgrown', async () => {
  await buy(10);
  await buy(5);
  for (const name of ['Jana', 'Ota', 'Ivo']) {
    await joinCompany(alena, companyId, await signIn(server, name));
  }
  await feed('fail-renewal');
  await skipTo('2027-02-20T09:00:00Z');
  expect(await buy(5)).toBe('purchased');
  const changes = await readChanges(alena, companyId);
  expect([changes.company?.seatLimit, changes.members?.length]).toEqual([5, 6]);
});

it('frees a seat the moment somebody leaves', async () => {
  await buy(5);
  const join = async (name: string) => joinCompany(alena, companyId, await signIn(server, name));
  await join('Jana');
  await join('Ota');
  await expect(join('Ivo')).rejects.toThrow('seats_full');
  await alena.send('DELETE', `/companies/${companyId}/members/${petr.id}`);
  await join('Ivo');
});

it.each([
  ['taken over', () => buy(5)],
  [
    'cancelled and resumed',
    async () => {
      for (const renews of [false, true]) await alena.send('POST', path('/renewal'), { renews });
    },
  ],
])('stops billing a removed buyer once the plan is %s', async (_, act) => {
  const paidBy = (person: Person) => person.send('GET', '/me/subscriptions');
  const acme = [{ companyId, companyName: 'Acme' }];
  await promote(petr);
  await buy(5, petr);
  await alena.send('DELETE', `/companies/${companyId}/members/${petr.id}`);
  const paid = await company();
  expect([await paidBy(petr), await paidBy(alena)]).toEqual([acme, []]);
  await act();
  expect([await paidBy(petr), await paidBy(alena)]).toEqual([[], acme]);
  expect(await company()).toEqual(paid);
});

it('guards a task write with the company row alone, even when a renewal is due', async () => {
  await buy(5);
  server.setNow('2027-03-01T09:00:00Z');
  const queries = await server.context.commit(async (transaction) => {
    const executed = vi.spyOn(transaction.db.getExecutor(), 'executeQuery');
    await requireSubscription(transaction, companyId);
    return executed.mock.calls.map(([query]) => query.sql);
  });
  expect(queries).toEqual([expect.stringMatching(/^select .* from "companies" where "id" = \S+$/)]);
});
