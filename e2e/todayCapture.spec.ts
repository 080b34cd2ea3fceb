import { randomUUID } from 'node:crypto';

import { type User } from '@baton/domain';
import { createTask, createTeam, joinCompany, readChanges, signIn } from '@baton/server/testing';
import { type Page, type Route } from '@playwright/test';

import { button, capture, choose, expect, field, shownText, test } from './support';
import { admin, REQUIRED } from './support/billing';
import { expectCounts, row } from './support/today';

test("edits to a draft's title and chips survive a restart", async ({ server, openAs }) => {
  const { companyId, alena, eva } = await createTeam(server);
  const page = await openAs(alena);
  await capture(page, 'Petr to call the bank');
  await expect(button(page, 'Repeats: Does not repeat')).toBeVisible();
  await field(page, 'Title').fill('Call the bank about the loan');
  await choose(page, 'Assignee', 'Eva');
  await choose(page, 'Priority', 'High');

  await page.reload();
  await button(page, 'Create').click();
  await expect
    .poll(async () => (await readChanges(alena, companyId)).tasks)
    .toMatchObject([
      { title: 'Call the bank about the loan', assigneeId: eva.id, priority: 'high' },
    ]);
  await page.reload();
  await expect(field(page, 'New task')).toHaveValue('');
});

test('a sentence saved offline says so in its row, and its toast covers no control', async ({
  server,
  openAs,
}) => {
  const { alena } = await createTeam(server);
  const page = await openAs(alena);
  await expectCounts(page, [0, 0, 0, 0]);
  await page.context().setOffline(true);
  await capture(page, 'Call the bank');

  const toast = (await page.getByTestId('toast').boundingBox())!;
  const strip = (await page.getByTestId('count-start-now').boundingBox())!;
  const sentence = (await field(page, 'New task').boundingBox())!;
  expect(toast.y).toBeGreaterThan(strip.y + strip.height);
  expect(toast.y + toast.height).toBeLessThan(sentence.y);
  await expect(row(page, 'Call the bank')).toContainText(
    'Saved as typed (unparsed) · Not sent yet',
  );
});

test('a discarded draft can be brought back, but never over a new sentence', async ({
  server,
  openAs,
}) => {
  const { alena } = await createTeam(server);
  const page = await openAs(alena);
  await capture(page, 'Petr to call the bank');
  await button(page, 'Discard').click();
  await button(page, 'Undo').click();
  await expect(field(page, 'Title')).toHaveValue('Call the bank');

  await button(page, 'Discard').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await field(page, 'New task').fill('Order toner');
  // The toast would leave by itself after six seconds.
  await expect(button(page, 'Undo')).toBeHidden({ timeout: 3000 });
  await expect(field(page, 'New task')).toHaveValue('Order toner');
});

test('a task is called handed over only once the server has it', async ({ server, openAs }) => {
  const { alena } = await createTeam(server);
  const page = await openAs(alena);
  await capture(page, 'Eva to call the bank');
  await button(page, 'Create').click();
  await expect(page.getByTestId('toast')).toContainText('Handed to Eva');

  await capture(page, 'Petr to order toner');
  await page.route('**/tasks', (route) => route.abort());
  await button(page, 'Create').click();
  await expect(page.getByTestId('toast')).toContainText('Saved, but not sent yet');
});

test('a refusal for an ended subscription says so and locks the field', async ({
  server,
  openAs,
}) => {
  const { companyId, petr } = await createTeam(server);
  const page = await openAs(petr);
  await capture(page, 'Eva to call the bank');
  // The subscription ends while the task is on its way.
  await page.route('**/tasks', async (route) => {
    await admin(server, 'set-subscription', companyId, 'expired');
    await route.continue();
  });
  await button(page, 'Create').click();
  await expect(shownText(page, `1 change was not accepted. ${REQUIRED}`)).toBeVisible();
  await expect(field(page, 'New task')).toHaveAttribute('placeholder', 'New tasks are paused');
  expect(await shownText(page, 'Handed to').count()).toBe(0);
});

test('a pasted list is taken a line at a time, and offline all at once', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  const page = await openAs(alena);
  await field(page, 'New task').click();
  await page.evaluate(() =>
    navigator.clipboard.writeText('1. Buy milk\n2. Wash the van\n3. Petr to book\n   the room'),
  );
  await page.keyboard.press('ControlOrMeta+V');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Title')).toHaveValue('Buy milk');
  await expect(shownText(page, 'Lines still to come: 2')).toBeVisible();
  await button(page, 'Create').click();
  await expect(field(page, 'New task')).toHaveValue('• Wash the van\n• Petr to book the room');

  await page.context().setOffline(true);
  await button(page, 'Send').click();
  await expect(field(page, 'New task')).toHaveValue('');
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await readChanges(alena, companyId)).tasks?.map(({ title }) => title).sort())
    .toEqual(['Book the room', 'Buy milk', 'Wash the van']);
});

test('namesakes are told apart by when they joined and what they work on', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, eva } = await createTeam(server);
  const { displayName } = await eva.send<User>('GET', '/me');
  await joinCompany(alena, companyId, await signIn(server, displayName));
  await createTask(eva, companyId, { title: 'Count the pallets' });
  const page = await openAs(alena);
  await capture(page, 'Eva to call the bank');
  await button(page, 'Assignee: choose').click();
  await expect(page.getByRole('radio', { name: /Joined/ })).toHaveCount(2);
  await expect(page.getByRole('radio', { name: /Works on “Count the pallets”/ })).toHaveCount(1);
});

test.describe('a sentence that is still being parsed', () => {
  // Requests that pass through the service worker cannot be held back.
  const options = { serviceWorkers: 'block' } as const;

  async function captureAndHold(page: Page) {
    const held = new Promise<Route>((resolve) => void page.route('**/tasks/parse', resolve));
    await capture(page, 'Call the bank');
    const route = await held;
    await button(page, /^Settings/).click();
    return () => route.abort();
  }

  test('stays in its field when the person signs out', async ({ server, openAs }) => {
    const { alena } = await createTeam(server);
    const page = await openAs(alena, '/', options);
    const fail = await captureAndHold(page);
    await button(page, 'Sign out').click();
    await page.getByRole('radio', { name: /Keep account/ }).click();
    await button(page, 'Sign out').last().click();
    await expect(page.getByTestId('sign-in')).toBeVisible();
    await fail();

    await page.getByTestId('sign-in').click();
    await expect(field(page, 'New task')).toHaveValue('Call the bank');
  });

  test('stays with its company when another is opened', async ({ server, openAs }) => {
    const { alena } = await createTeam(server);
    await alena.send('POST', '/companies', {
      id: randomUUID(),
      name: 'Zeta',
      defaultLanguage: 'en',
    });
    const page = await openAs(alena, '/', options);
    const switchCompany = async () => {
      await button(page, /^Switch company/).click();
      await page.getByRole('radio', { checked: false }).click();
    };
    const fail = await captureAndHold(page);
    await switchCompany();
    await expect(field(page, 'New task')).toHaveValue('');
    await fail();

    await button(page, /^Settings/).click();
    await switchCompany();
    await expect(field(page, 'New task')).toHaveValue('Call the bank');
  });
});
