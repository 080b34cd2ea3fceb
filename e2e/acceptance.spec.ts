// The specification's twelve acceptance checks, by their numbers.
import { dayAt, type Due, MINUTE_MS, mondayOf, plusDays, weekdayOf } from '@baton/domain';
import {
  createCompany,
  createInvite,
  createTask,
  createTeam,
  joinCompany,
  readChanges,
  signIn,
} from '@baton/server/testing';

import {
  button,
  capture,
  choose,
  expect,
  expectAccessible,
  field,
  goOffline,
  shownText,
  test,
} from './support';
import { admin } from './support/billing';

const SENTENCE = 'Petr to send the supplier contract by Friday, urgent';
const TITLE = 'Send the supplier contract';
const FRIDAY = 5;
const RED = 'rgb(168, 57, 52)';
const timeZone = 'Europe/Prague';

const today = () => dayAt(Date.now(), timeZone);
const thisFriday = () => plusDays(today(), (FRIDAY - weekdayOf(today()) + 7) % 7);
const dueOn = (day: string): Due => ({ day, time: null, timeZone });

test('check 1: a fresh install creates a company', async ({ newDevice }) => {
  const page = await newDevice();
  await page.goto('/');
  await expect(page.getByTestId('sign-in')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('sign-in').click();
  await field(page, 'Your name').fill('Alena');
  await field(page, 'Company name').fill('Acme');
  await button(page, 'Create company').click();

  await expect(shownText(page, 'Nothing due today')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Projects' }).click();
  await expect(shownText(page, 'General')).toBeVisible();
  await page.goto('/team');
  await expect(button(page, /Alena \(you\).*Administrator/)).toBeVisible();
});

test('check 2: a sentence lands in Petr’s Start now, live', async ({ server, openAs }) => {
  const { alena, petr, companyId } = await createTeam(server);
  const [alenaPage, petrPage] = await Promise.all([openAs(alena), openAs(petr)]);
  await expect(shownText(petrPage, 'Nothing due today')).toBeVisible();

  await capture(alenaPage, SENTENCE);
  await expect(button(alenaPage, /Assignee.*Petr/)).toBeVisible();
  await expect(button(alenaPage, /Priority.*Urgent/)).toBeVisible();
  await expectAccessible(alenaPage);
  await button(alenaPage, 'Create').click();
  await expect(alenaPage.getByTestId('capture-field')).toBeFocused();
  await expect(alenaPage.getByTestId('capture-field')).toHaveValue('');

  await expect(petrPage.getByTestId('count-start-now')).toHaveText('1');
  await expect(shownText(petrPage, TITLE).first()).toBeVisible();
  await expect(alenaPage.getByTestId('count-waiting-for')).toHaveText('1');
  expect((await readChanges(petr, companyId)).tasks).toMatchObject([
    { title: TITLE, assigneeId: petr.id, priority: 'urgent', due: { day: thisFriday() } },
  ]);
});

test('check 3: with two Evas, Create waits for a choice', async ({ server, openAs }) => {
  const alena = await signIn(server, 'Alena');
  const company = await createCompany(alena);
  const evas = [await signIn(server, 'Eva Malá'), await signIn(server, 'Eva Černá')] as const;
  for (const eva of evas) await joinCompany(alena, company.id, eva);
  const page = await openAs(alena);

  await capture(page, 'Eva to book the meeting room');
  await expect(button(page, 'Create')).toBeDisabled();
  await button(page, /Assignee.*choose/i).click();
  await shownText(page, 'Eva Černá').last().click();
  await button(page, 'Create').click();

  await expect
    .poll(async () => (await readChanges(alena, company.id)).tasks)
    .toMatchObject([{ title: 'Book the meeting room', assigneeId: evas[1].id }]);
});

test('check 4: a sentence captured offline survives a reload and is parsed later', async ({
  server,
  openAs,
}) => {
  const { alena, petr, companyId } = await createTeam(server);
  const page = await openAs(alena);
  await expect(shownText(page, 'Nothing due today')).toBeVisible();

  await goOffline(page);
  await capture(page, SENTENCE);
  await expect(page.getByTestId('count-can-wait')).toHaveText('1');
  await page.reload();
  await expect(shownText(page, SENTENCE)).toBeVisible();
  await expect(shownText(page, /unparsed/i).first()).toBeVisible();
  expect((await readChanges(alena, companyId)).tasks).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByTestId('count-waiting-for')).toHaveText('1', { timeout: 60_000 });
  expect((await readChanges(alena, companyId)).tasks).toMatchObject([
    { title: TITLE, assigneeId: petr.id, priority: 'urgent', unparsed: false },
  ]);
});

test('check 5: a question needs a decision, and its answer waits for the asker', async ({
  server,
  openAs,
}) => {
  const { alena, petr, companyId } = await createTeam(server);
  const { id } = await createTask(alena, companyId, { title: TITLE });
  const [alenaPage, petrPage] = await Promise.all([openAs(alena, `/task/${id}`), openAs(petr)]);

  await button(alenaPage, 'Request input from').click();
  await alenaPage.getByRole('dialog').getByRole('button', { name: 'Request input from' }).click();
  await alenaPage.getByRole('radio', { name: 'Petr' }).click();
  await field(alenaPage, 'Question').fill('Which supplier?');
  await button(alenaPage, 'Send').click();

  await expect(petrPage.getByTestId('row-needsDecision')).toContainText(TITLE);
  await petrPage.getByRole('tab', { name: 'Notifications' }).click();
  await button(petrPage, /Alena asked for your input/).click();
  await field(petrPage, 'Your answer').fill('The one in Linz');
  await button(petrPage, 'Send answer').click();

  await expect(shownText(alenaPage, 'The one in Linz')).toBeVisible();
  await button(alenaPage, 'Back').click();
  await expect(alenaPage.getByTestId('row-waitingFor')).toContainText(TITLE);
  await shownText(alenaPage, TITLE).first().click();
  await choose(alenaPage, 'Status', 'In progress');
  await button(alenaPage, 'Back').click();
  await expect(alenaPage.getByTestId('count-waiting-for')).toHaveText('0');
  await expect(alenaPage.getByTestId('count-can-wait')).toHaveText('1');
});

test('check 6: a reordered day plan reopens in its saved order', async ({ server, openAs }) => {
  const { alena, companyId } = await createTeam(server);
  for (const [index, title] of [
    'Payroll',
    'Lease',
    'Stocktake',
    'Newsletter',
    'Insurance',
  ].entries()) {
    await createTask(alena, companyId, { title, due: dueOn(plusDays(today(), 10 + index)) });
  }
  const page = await openAs(alena);
  await button(page, 'Plan my day').click();
  await expect(page.getByTestId('plan-item-3')).toContainText('Stocktake');
  await expectAccessible(page);

  await button(page, 'Move “Stocktake” up').click();
  await expect(page.getByTestId('plan-item-2')).toContainText('Stocktake');
  await button(page, 'Move “Stocktake” up').click();
  await button(page, 'Confirm').click();
  await expect.poll(async () => (await readChanges(alena, companyId)).dayPlans).toHaveLength(1);

  const reopened = await openAs(alena, '/plan');
  await expect(shownText(reopened, 'Plan confirmed')).toBeVisible();
  for (const [index, title] of [
    'Stocktake',
    'Payroll',
    'Lease',
    'Newsletter',
    'Insurance',
  ].entries()) {
    await expect(reopened.getByTestId(`plan-item-${index + 1}`)).toContainText(title);
  }
});

test('check 7: a weekly task done makes the next Monday’s', async ({ server, openAs }) => {
  const { alena, companyId } = await createTeam(server);
  const monday = plusDays(mondayOf(today()), 14);
  const { id } = await createTask(alena, companyId, {
    title: TITLE,
    recurrenceRule: 'weekly',
    due: dueOn(monday),
  });
  const page = await openAs(alena, `/task/${id}`);

  await choose(page, 'Status', 'Done');
  await button(page, 'Back').click();
  await expect(page.getByTestId('row-canWait')).toContainText(TITLE);
  await expect
    .poll(async () => (await readChanges(alena, companyId)).tasks.filter((task) => task.id !== id))
    .toMatchObject([
      { title: TITLE, status: 'open', parentRecurringId: id, due: { day: plusDays(monday, 7) } },
    ]);
});

test('check 8: a second timer closes the first', async ({ server, openAs }) => {
  const { petr, companyId } = await createTeam(server);
  const x = await createTask(petr, companyId);
  const y = await createTask(petr, companyId, { title: 'Count the pallets' });
  const page = await openAs(petr, `/task/${x.id}`);
  const start = Date.now() - 25 * MINUTE_MS;

  await page.clock.setFixedTime(start);
  await button(page, 'Start timer').click();
  await expect(button(page, 'Stop timer')).toBeVisible();
  await page.clock.setFixedTime(start + 25 * MINUTE_MS);
  await page.goto(`/task/${y.id}`);
  await button(page, /^Start timer/).click();
  await expect(button(page, 'Stop timer')).toBeVisible();

  await page.goto(`/task/${x.id}`);
  await expect(shownText(page, '25 min')).toBeVisible();
  await expect(button(page, /^Start timer/)).toContainText('Count the pallets');
  await expect
    .poll(async () =>
      (await readChanges(petr, companyId)).timeEntries.toSorted((a, b) => b.minutes - a.minutes),
    )
    .toMatchObject([
      { taskId: x.id, minutes: 25 },
      { taskId: y.id, endedAt: null },
    ]);
});

test('check 9: a shared link brings a newcomer into the team', async ({
  server,
  openAs,
  newDevice,
}) => {
  const alena = await signIn(server, 'Alena');
  await createCompany(alena);
  const alenaPage = await openAs(alena, '/team');
  await button(alenaPage, 'Share link').click();
  await expect(shownText(alenaPage, /copied/i)).toBeVisible();
  const message = await alenaPage.evaluate(() => navigator.clipboard.readText());

  const petrPage = await newDevice();
  await petrPage.goto(/http\S+/.exec(message)![0]);
  await petrPage.getByTestId('sign-in').click();
  await expect(shownText(petrPage, 'Join Acme')).toBeVisible();
  await expect(shownText(petrPage, 'Alena invited you')).toBeVisible();
  await field(petrPage, 'Your name').fill('Petr');
  await button(petrPage, 'Accept').click();

  await expect(shownText(petrPage, 'Nothing due today')).toBeVisible();
  await expect(button(alenaPage, /Petr.*Member/)).toBeVisible();
  await expect(shownText(alenaPage, 'Pending invites')).toBeHidden();
  await expectAccessible(alenaPage);
});

test('check 10: a revoked invite is no longer valid', async ({ server, openAs, newDevice }) => {
  const { alena, companyId } = await createTeam(server);
  const invite = await createInvite(alena, companyId);
  const alenaPage = await openAs(alena, '/team');
  await button(alenaPage, /Expires/).click();
  await button(alenaPage, 'Revoke invite').click();
  await button(alenaPage, 'Revoke').click();
  await expect(shownText(alenaPage, 'Invite revoked')).toBeVisible();

  const page = await newDevice();
  await page.goto(invite.url);
  await page.getByTestId('sign-in').click();
  await expect(shownText(page, 'This invite is no longer valid')).toBeVisible();
});

test('check 11: an expired company reads its tasks and creates none', async ({
  server,
  openAs,
}) => {
  const { petr, companyId } = await createTeam(server);
  await createTask(petr, companyId, { title: TITLE });
  await admin(server, 'set-subscription', companyId, 'expired');
  const page = await openAs(petr);

  await capture(page, 'Order new toner');
  await expect(
    shownText(page, 'Subscription required — ask your administrator.').first(),
  ).toBeVisible();
  await expect(page.getByTestId('row-canWait')).toContainText(TITLE);
  expect((await readChanges(petr, companyId)).tasks).toHaveLength(1);
});

test('check 12: a task due yesterday is red and counted overdue', async ({ server, openAs }) => {
  const { alena, companyId } = await createTeam(server);
  const { id } = await createTask(alena, companyId, { due: dueOn(plusDays(today(), -1)) });
  const page = await openAs(alena, '/timeline');

  await expect(page.getByTestId(`bar-${id}`)).toBeVisible();
  await expect(page.getByTestId(`bar-${id}`)).toHaveCSS('fill', RED);
  await page.getByRole('radio', { name: 'Overview' }).click();
  await expect(page.getByTestId('total-overdue')).toHaveText('1');
});
