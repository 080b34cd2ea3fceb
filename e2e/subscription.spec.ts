import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { createTask, createTeam, readChanges, type TestServer } from '@baton/server/testing';
import { type Page } from '@playwright/test';

import { button, expect, expectAccessible, field, shownText, test } from './support';

/** Runs the operator's command as its own process, beside the server. */
async function admin(server: TestServer, ...args: string[]) {
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'apps/server/src/cli.ts', ...args],
    {
      env: { ...process.env, DATA_DIR: server.context.config.dataDir },
    },
  );
}

const state = (page: Page) => page.getByTestId('subscription-state');

async function confirmWith(page: Page, action: string, confirmation: string) {
  await button(page, action).click();
  await button(page, confirmation).click();
}

test('an administrator buys, changes, cancels and resumes a plan', async ({ server, openAs }) => {
  const { alena } = await createTeam(server);
  const page = await openAs(alena, '/subscription');
  await expect(shownText(page, 'Local billing: no payment is taken.')).toBeVisible();
  await expect(state(page)).toContainText('Trial · 14 days left');
  await expect(page.getByRole('radio', { name: /^5 seats/ })).toBeChecked();
  await expectAccessible(page);

  await button(page, 'Restore').click();
  await expect(shownText(page, 'There is no purchase to restore.')).toBeVisible();
  await confirmWith(page, 'Subscribe', 'Cancel');
  await expect(shownText(page, 'Purchase cancelled. Nothing has changed.')).toBeVisible();
  await expect(state(page)).toContainText('Trial');

  await confirmWith(page, 'Subscribe', 'Confirm');
  await expect(state(page)).toContainText('Renews');
  await page.getByRole('radio', { name: /^10 seats/ }).click();
  await confirmWith(page, 'Add seats now', 'Confirm');
  await expect(button(page, /Seats in use/)).toContainText('3 of 10');
  await page.getByRole('radio', { name: /^5 seats/ }).click();
  await confirmWith(page, 'Change at renewal', 'Confirm');
  await expect(state(page)).toContainText('the plan changes to 5 seats, monthly');

  await confirmWith(page, 'Cancel subscription', 'Turn off renewal');
  await expect(state(page)).toContainText('It will not renew.');
  await confirmWith(page, 'Resume subscription', 'Turn on renewal');
  await expect(state(page)).toContainText('Renews');
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(shownText(page, 'Buying and changing the plan need a connection.')).toBeVisible();
  await expect(button(page, 'Cancel subscription')).toBeDisabled();
});

test('an expired company still exports its tasks', async ({ server, openAs }) => {
  const { alena, companyId } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Žádost o úvěr' });
  await admin(server, 'set-subscription', companyId, 'expired');
  const page = await openAs(alena, '/subscription');
  await expect(state(page)).toContainText('Expired');

  const download = page.waitForEvent('download');
  await button(page, 'Export tasks as CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF"Id".*Žádost o úvěr/s);
});

test('a member sees who manages the subscription, and can ask them', async ({ server, openAs }) => {
  const { alena, petr, companyId } = await createTeam(server);
  const page = await openAs(petr, '/subscription');
  await expect(shownText(page, 'Managed by your administrator')).toBeVisible();
  await expect(shownText(page, 'Alena')).toBeVisible();
  await expect(button(page, 'Subscribe')).toHaveCount(0);

  await admin(server, 'set-subscription', companyId, 'expired');
  await button(page, 'Notify administrators').click();
  await expect(shownText(page, 'Your administrators have been notified today.')).toBeVisible();
  await expectAccessible(page);
  expect((await readChanges(alena, companyId)).notifications).toContainEqual(
    expect.objectContaining({ topic: 'subscription_requested', actorId: petr.id }),
  );
});

const REQUIRED = 'Subscription required — ask your administrator.';

async function say(page: Page, sentence: string) {
  await field(page, 'New task').fill(sentence);
  await button(page, 'Send').click();
}

test('expiry blocks a new task, keeps its sentence and shows the old ones', async ({
  server,
  openAs,
}) => {
  const { alena, companyId } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Count the pallets' });
  await admin(server, 'set-subscription', companyId, 'expired');
  const page = await openAs(alena);
  await expect(page.getByTestId('subscription-notice')).toBeVisible();
  await say(page, 'Call the bank');

  await expect(shownText(page, REQUIRED)).toBeVisible();
  await expect(shownText(page, 'Count the pallets')).toBeVisible();
  await expect(field(page, 'New task')).toHaveValue('Call the bank');
  await expectAccessible(page);
  expect((await readChanges(alena, companyId)).tasks).toHaveLength(1);

  await page.getByTestId('subscription-notice').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByTestId('subscription-notice')).toHaveCount(0);
  await button(page, 'Subscribe').click();
  await expect(state(page)).toContainText('Expired');
});

test('a refused offline capture arrives after a purchase', async ({ server, openAs }) => {
  const { alena, petr, companyId } = await createTeam(server);
  const page = await openAs(petr);
  await field(page, 'New task').waitFor();
  await page.context().setOffline(true);
  await say(page, 'Call the bank');
  await expect(shownText(page, 'Saved as you wrote it')).toBeVisible();

  await admin(server, 'set-subscription', companyId, 'expired');
  const refusal = page.waitForResponse((response) => response.status() === 402);
  await page.context().setOffline(false);
  await refusal;
  await alena.send('POST', `/companies/${companyId}/subscription/orders`, { seats: 5 });
  await expect
    .poll(async () => (await readChanges(alena, companyId)).tasks)
    .toMatchObject([{ title: 'Call the bank' }]);
});
