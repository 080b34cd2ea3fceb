import { randomUUID } from 'node:crypto';

import { dayToDate, type Task } from '@baton/domain';
import { createTask, joinCompany, signIn } from '@baton/server/testing';

import { button, expect, expectAccessible, shownText, test } from './support';
import {
  addTask,
  dueIn,
  overloadPetr,
  showOnWednesday,
  teamOnWednesday,
  WEDNESDAY,
} from './support/wednesday';

const TOMORROW = dayToDate(dueIn(1).day).toLocaleDateString('en-GB', {
  day: 'numeric',
  month: 'short',
});

test('every count opens exactly the tasks that it counts', async ({ server, openAs }) => {
  const team = await teamOnWednesday(server);
  await overloadPetr(team);
  await addTask(team, 'Price list', 3, 9);
  await addTask(team, 'Newsletter', 1, -1, { assigneeId: team.eva.id });
  const page = await showOnWednesday(await openAs(team.alena), '/overview');
  const tasks = button(page, /Customs papers|Card reader|Stocktake|Price list|Newsletter/);

  await expect(page.getByRole('list', { name: 'People' }).getByRole('listitem')).toHaveText([
    /Petr/,
    /Eva/,
    /Alena.*Nothing due by/,
  ]);
  await expectAccessible(page);
  const lists = {
    '5 Open': [/Customs/, /Newsletter/, /Card reader/, /Stocktake/, /Price list/],
    '2 Overdue': [/Customs/, /Newsletter/],
    'Petr, Overdue: 1': [/Customs/],
    'Eva, Open: 1': [/Newsletter/],
    [`19 h due by ${TOMORROW}, 16 h available`]: [/Customs/, /Card reader/, /Stocktake/],
    'General, At risk: 4': [/Customs/, /Newsletter/, /Card reader/, /Stocktake/],
  };
  for (const [count, titles] of Object.entries(lists)) {
    await button(page, count).click();
    await expect(tasks).toHaveText(titles);
    await button(page, 'Back').click();
  }
});

test('hours follow the timers, and open the entries behind them', async ({ server, openAs }) => {
  const { alena, petr, companyId } = await teamOnWednesday(server);
  const task = await createTask(petr, companyId, { title: 'Newsletter' });
  await createTask(petr, companyId, { title: 'Stocktake', status: 'in_progress' });
  const page = await showOnWednesday(await openAs(alena), '/overview');
  await expect(page.getByTestId('total-hours')).toHaveText('0 h');
  await expect(shownText(page, 'Now: Stocktake')).toBeVisible();

  const id = randomUUID();
  const startedAt = `${WEDNESDAY}T07:00:00Z`;
  await petr.send('POST', `/tasks/${task.id}/time-entries`, { id, startedAt });
  await expect(shownText(page, 'Now: Newsletter')).toBeVisible();
  await petr.send('PATCH', `/time-entries/${id}`, { endedAt: `${WEDNESDAY}T08:30:00Z` });
  await button(page, 'Petr, Hours: 1.5').click();
  await expect(button(page, /Newsletter.*1 h 30 min/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Petr').click();
  await expect(page.getByTestId('member-hours')).toHaveText('1.5 h');
  await expectAccessible(page);
  await button(page, 'Wednesday, 1.5 h').click();
  await expect(button(page, /Newsletter.*1 h 30 min/)).toBeVisible();
});

test("an overloaded member's page has a full red meter, and each task's estimate", async ({
  server,
  openAs,
}) => {
  const team = await teamOnWednesday(server);
  await overloadPetr(team);
  const page = await showOnWednesday(await openAs(team.alena), `/member/${team.petr.id}`);
  const meter = page.getByRole('progressbar', { name: 'Workload' });

  await expect(meter).toHaveAttribute('aria-valuenow', '100');
  await expect(meter.locator('div')).toHaveCSS('background-color', 'rgb(168, 57, 52)');
  await expect(button(page, /Stocktake/)).toHaveText('StocktakeTomorrow · 10 h');
});

test('a blind spot is filled in with one tap', async ({ server, openAs }) => {
  const { alena, petr, companyId } = await teamOnWednesday(server);
  const task = await createTask(petr, companyId, { title: 'Newsletter' });
  const page = await showOnWednesday(await openAs(alena), '/overview');

  for (const [blindSpot, choice] of [
    ['No estimate 1', '2 h'],
    ['No deadline 1', 'Tomorrow'],
  ] as const) {
    await button(page, blindSpot).click();
    await button(page, choice).click();
    await expect(shownText(page, 'No tasks here')).toBeVisible();
    await button(page, 'Back').click();
  }
  await expect
    .poll(() => alena.send<Task>('GET', `/tasks/${task.id}`))
    .toMatchObject({ estimateMinutes: 120, due: dueIn(1) });
});

test('a bigger company lists everyone on a page of its own, and shares its risks', async ({
  server,
  openAs,
}) => {
  const team = await teamOnWednesday(server);
  for (const name of ['Bára', 'Cyril', 'Dana', 'Filip', 'Gita', 'Zuzana']) {
    await joinCompany(team.alena, team.companyId, await signIn(server, name));
  }
  await overloadPetr(team);
  const page = await showOnWednesday(await openAs(team.alena), '/overview');

  await button(page, 'Share the risks').click();
  await expect(shownText(page, 'Summary copied')).toBeVisible();
  const summary = await page.evaluate<string>('navigator.clipboard.readText()');
  expect(summary.split('\n')).toEqual([
    expect.stringMatching(/^Acme, .+: 3 at risk, 0 tight$/),
    '• Customs papers (Petr): Overdue, 2 days late',
    '• Card reader (Petr): At risk, Tomorrow',
    '• Stocktake (Petr): At risk, Tomorrow',
  ]);

  await expect(button(page, 'Zuzana')).toHaveCount(0);
  await button(page, 'Show everyone (9)').click();
  await expect(button(page, 'Zuzana')).toBeVisible();
  await expectAccessible(page);
});
