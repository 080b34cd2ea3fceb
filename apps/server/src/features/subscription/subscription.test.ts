import { randomUUID } from 'node:crypto';

import { type BillingStatus, phaseOf } from '@baton/domain';
import { afterEach, beforeEach, expect, it } from 'vitest';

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
  await alena.send('PATCH', `/companies/${companyId}/members/${petr.id}`, { role: 'admin' });
  const outcomes = await Promise.all([buy(5), buy(5), buy(5, petr)]);
  expect(outcomes.sort()).toEqual(['already_owned', 'already_owned', 'purchased']);
  expect((await status()).history).toHaveLength(1);
});

it('leaves the plan to its buyer, until the buyer is gone', async () => {
  await alena.send('PATCH', `/companies/${companyId}/members/${petr.id}`, { role: 'admin' });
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
    await server.context.commit((transaction) => answerNextCharge(transaction, companyId, answer));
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
  const response = await fetch(`${server.url}/companies/${companyId}/exports/tasks`, {
    headers: { authorization: `Bearer ${alena.token}` },
  });
  const csv = Buffer.from(await response.arrayBuffer()).toString();
  expect(csv.startsWith('\uFEFF"Id"')).toBe(true);
  expect(csv).toContain(`"'=SUM(A1)","General","Petr"`);
  expect(csv).toContain('"Žluťoučký ""kůň"",\nřádek"');
});
