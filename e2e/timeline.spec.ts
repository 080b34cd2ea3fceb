import { randomUUID } from 'node:crypto';

import { mondayOf, plusDays, type Task } from '@baton/domain';
import {
  type Client,
  createTask,
  createTeam,
  type Team,
  type TestServer,
} from '@baton/server/testing';
import { type Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';

const RED = 'rgb(168, 57, 52)';

// A coming Wednesday, so that working days are the same on every run and the trial is still on.
const WEDNESDAY = plusDays(mondayOf(new Date().toISOString().slice(0, 10)), 9);
const NOW = `${WEDNESDAY}T10:00:00Z`;
const dueIn = (days: number) => ({
  day: plusDays(WEDNESDAY, days),
  time: null,
  timeZone: 'Europe/Prague',
});

async function teamOnWednesday(server: TestServer): Promise<Team> {
  server.setNow(NOW);
  return createTeam(server);
}

async function showOnWednesday(page: Page, route: string): Promise<Page> {
  await page.clock.install({ time: NOW });
  await page.goto(route);
  return page;
}

function addTask(
  { alena, petr, companyId }: Team,
  title: string,
  hours: number,
  days: number,
): Promise<Task> {
  return createTask(alena, companyId, {
    title,
    assigneeId: petr.id,
    estimateMinutes: hours * 60,
    due: dueIn(days),
  });
}

/** Petr has 19 hours due by tomorrow, two of them overdue. */
async function overloadPetr(team: Team): Promise<Task> {
  await addTask(team, 'Customs papers', 2, -2);
  await addTask(team, 'Card reader', 7, 1);
  return addTask(team, 'Stocktake', 10, 1);
}

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const stored = (reader: Client, task: Task) => reader.send<Task>('GET', `/tasks/${task.id}`);

test('a task due yesterday is red on the timeline and overdue in the overview', async ({
  server,
  openAs,
}) => {
  const team = await teamOnWednesday(server);
  const late = await addTask(team, 'Send the contract', 1, -1);
  const fine = await addTask(team, 'Order paper', 1, 2);
  const page = await showOnWednesday(await openAs(team.alena), '/timeline');

  await expect(page.getByTestId(`bar-${fine.id}`)).not.toHaveCSS('fill', RED);
  for (const range of ['4 weeks', '2 weeks', '1 week']) {
    await page.getByRole('checkbox', { name: range }).click();
    await expect(page.getByTestId(`bar-${late.id}`)).toBeVisible();
    await expect(page.getByTestId(`bar-${late.id}`)).toHaveCSS('fill', RED);
  }
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Overview' }).click();
  await expect(page.getByTestId('total-open')).toHaveText('2');
  await expect(page.getByTestId('total-overdue')).toHaveText('1');
  await expect(page.getByTestId('total-at-risk')).toHaveText('1');
  await expectAccessible(page);

  await button(page, 'Petr, Overdue: 1').click();
  await expect(page.getByRole('heading', { name: 'Overdue · Petr' })).toBeVisible();
  await expect(button(page, /Send the contract/)).toBeVisible();
  await expect(button(page, /Order paper/)).toHaveCount(0);
});

test('a red bar says why, and a fix does what it promised and can be undone', async ({
  server,
  openAs,
}) => {
  const team = await teamOnWednesday(server);
  const stocktake = await overloadPetr(team);
  const page = await showOnWednesday(await openAs(team.alena), '/timeline');

  await button(page, /^Stocktake, At risk/).click();
  await expect(
    page.getByText(/Petr has 19 h due by Thursday.* and 16 h of working time/),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, /Give to Eva.*Clears 2 risks/).click();
  await expect(button(page, /^Card reader, On track/)).toBeVisible();
  await expect.poll(async () => (await stored(team.alena, stocktake)).assigneeId).toBe(team.eva.id);

  await button(page, 'Undo').click();
  await expect(button(page, /^Card reader, At risk/)).toBeVisible();
});

test('Review steps through the risks and ends on what is left', async ({ server, openAs }) => {
  const team = await teamOnWednesday(server);
  await overloadPetr(team);
  const page = await showOnWednesday(await openAs(team.alena), '/timeline');

  await button(page, 'Review').click();
  await expect(page.getByText('Overdue · 1 of 3')).toBeVisible();
  await button(page, 'Next').click();
  await expect(page.getByText('At risk · 2 of 3')).toBeVisible();
  await button(page, /Move to Fri/).click();
  await expect(page.getByRole('dialog', { name: 'Review finished' })).toContainText('1 at risk');
});

test('someone who may not edit the task can only comment', async ({ server, openAs }) => {
  const team = await teamOnWednesday(server);
  const stocktake = await overloadPetr(team);
  const page = await showOnWednesday(await openAs(team.eva), '/timeline');

  await button(page, /^Stocktake, At risk/).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('I can help');
  await expect(button(page, /Give to/)).toHaveCount(0);
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).click();
  await expect
    .poll(async () =>
      JSON.stringify(await team.petr.send('GET', `/tasks/${stocktake.id}/comments`)),
    )
    .toContain('I can help');
});

test('rows unfold, filter and page, and the risks can be shared', async ({ server, openAs }) => {
  const team = await teamOnWednesday(server);
  await overloadPetr(team);
  await addTask(team, 'Order paper', 0, 2);
  const page = await showOnWednesday(await openAs(team.alena), '/timeline');

  await button(page, '+1 more').click();
  await expect(button(page, /^Order paper/)).toBeVisible();
  await button(page, 'Filter').click();
  await page.getByRole('switch', { name: 'At risk only' }).click();
  await button(page, 'Done').click();
  await expect(button(page, /^Order paper/)).toHaveCount(0);

  await button(page, 'Later').click();
  await expect(button(page, /^Stocktake/)).toHaveCount(0);
  await button(page, /Back to today/).click();
  await expect(button(page, /^Stocktake/)).toBeVisible();

  await button(page, 'Share the risks').click();
  await expect(page.getByText('Summary copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toContain(
    'Stocktake (Petr): At risk',
  );
});

test('the overview follows logged time, and fills a blind spot in one tap', async ({
  server,
  openAs,
}) => {
  const { alena, petr, companyId } = await teamOnWednesday(server);
  const task = await createTask(petr, companyId, { title: 'Newsletter' });
  const page = await showOnWednesday(await openAs(alena), '/overview');
  await expect(page.getByTestId('total-hours')).toHaveText('0 h');

  const id = randomUUID();
  await petr.send('POST', `/tasks/${task.id}/time-entries`, {
    id,
    startedAt: `${WEDNESDAY}T07:00:00Z`,
  });
  await expect(page.getByText('Working on Newsletter')).toBeVisible();
  await petr.send('PATCH', `/time-entries/${id}`, { endedAt: `${WEDNESDAY}T08:30:00Z` });
  await button(page, 'Petr, Hours: 1.5').click();
  await expect(button(page, /Newsletter.*1 h 30 min/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /No estimate/).click();
  await button(page, '2 h').click();
  await expect(page.getByText('No tasks here')).toBeVisible();
  await expect.poll(async () => (await stored(alena, task)).estimateMinutes).toBe(120);

  await page.goto(`/member/${petr.id}`);
  await expect(page.getByTestId('member-hours')).toHaveText('1.5 h');
  await expectAccessible(page);
});
