import { readFile } from 'node:fs/promises';

import { type BillingStatus, priceListSchema } from '@baton/domain';
import {
  createCompany,
  createTask,
  createTeam,
  readChanges,
  type Team,
} from '@baton/server/testing';
import { type Page } from '@playwright/test';

import { button, expect, expectAccessible, field, shownText, test } from './support';
import { admin, confirmWith, order, REQUIRED, say, stateCard } from './support/billing';

const DANGER = 'rgb(168, 57, 52)';

async function historyOf({ alena, companyId }: Team) {
  const { history } = await alena.send<BillingStatus>(
    'GET',
    `/companies/${companyId}/subscription`,
  );
  return history.map(({ fact }) => fact.type);
}

function promotePetr({ alena, petr, companyId }: Team) {
  return alena.send('PATCH', `/companies/${companyId}/members/${petr.id}`, { role: 'admin' });
}

test('an administrator buys, changes, cancels and resumes a plan', async ({ server, openAs }) => {
  const { alena } = await createTeam(server);
  const page = await openAs(alena, '/subscription');
  await expect(shownText(page, 'Local billing: no payment is taken.')).toBeVisible();
  await expect(stateCard(page)).toContainText('Trial · 14 days left');
  await expect(page.getByRole('radio', { name: /^5 seats/ })).toBeChecked();
  await expect(button(page, 'Subscribe')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await button(page, 'Restore').click();
  await expect(shownText(page, 'There is no purchase to restore.')).toBeVisible();
  await expect(page.getByTestId('toast')).toHaveCSS('background-color', DANGER);
  await confirmWith(page, 'Subscribe', 'Cancel');
  await expect(shownText(page, 'Purchase cancelled. Nothing has changed.')).toBeVisible();
  await expect(stateCard(page)).toContainText('Trial');

  await expect(shownText(page, 'remaining days are not added')).toBeVisible();
  await confirmWith(page, 'Subscribe', 'Confirm');
  await expect(stateCard(page)).toContainText('Renews');
  await expect(stateCard(page)).toBeInViewport({ ratio: 1 });
  await page.getByRole('radio', { name: /^10 seats/ }).click();
  await confirmWith(page, 'Add seats now', 'Confirm');
  await expect(button(page, /Seats in use/)).toContainText('3 of 10');
  await page.getByRole('radio', { name: /^5 seats/ }).click();
  await confirmWith(page, 'Change at renewal', 'Confirm');
  await expect(stateCard(page)).toContainText('the plan changes to 5 seats, monthly');

  await confirmWith(page, 'Cancel subscription', 'Turn off renewal');
  await expect(stateCard(page)).toContainText('It will not renew.');
  await expect(stateCard(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: /Booked/ })).toHaveCount(0);
  await expect(page.getByRole('radio', { name: /^10 seats/ })).toBeChecked();
  await confirmWith(page, 'Resume subscription', 'Turn on renewal');
  await expect(stateCard(page)).toContainText('Renews');
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(shownText(page, 'Buying and changing the plan need a connection.')).toBeVisible();
  await expect(button(page, 'Cancel subscription')).toBeDisabled();
});

test('more seats with another period are shown as two steps', async ({ server, openAs }) => {
  const { alena, companyId } = await createTeam(server);
  await order(alena, companyId, 5);
  const page = await openAs(alena, '/subscription');
  await page.getByRole('radio', { name: /^25 seats/ }).click();
  await page.getByRole('radio', { name: /^Yearly/ }).click();
  await button(page, 'Add seats now').click();
  await expect(page.getByRole('dialog')).toContainText(
    /From today25 seats, monthly€100 . monthFrom .+25 seats, yearly€1,000 . yearDue today€75/,
  );
  await button(page, 'Confirm').click();
  await expect(stateCard(page)).toContainText('the plan changes to 25 seats, yearly');
  await expect(stateCard(page)).toBeInViewport({ ratio: 1 });
});

test('an expired company still exports its tasks', async ({ server, openAs }) => {
  const { alena, companyId } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Žádost o úvěr' });
  await admin(server, 'set-subscription', companyId, 'expired');
  const page = await openAs(alena, '/subscription');
  await expect(stateCard(page)).toContainText('Expired');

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

test('expiry keeps the typed sentence and leads an administrator to Subscribe', async ({
  server,
  openAs,
}) => {
  const { alena, companyId } = await createTeam(server);
  await admin(server, 'set-subscription', companyId, 'expired');
  const page = await openAs(alena);
  await expect(page.getByTestId('subscription-notice')).toBeVisible();
  await say(page, 'Call the bank');

  await expect(shownText(page, REQUIRED)).toBeVisible();
  await expect(field(page, 'New task')).toHaveValue('Call the bank');
  await expectAccessible(page);

  await page.getByTestId('subscription-notice').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByTestId('subscription-notice')).toHaveCount(0);
  await button(page, 'Subscribe').click();
  await expect(stateCard(page)).toContainText('Expired');
});

test('an order that the store declines later clears within a minute', async ({
  server,
  openAs,
}) => {
  const { alena, companyId } = await createTeam(server);
  await admin(server, 'next-charge', companyId, 'pending');
  await order(alena, companyId, 5);
  const page = await openAs(alena);
  await page.clock.install();
  await page.goto('/subscription');
  await expect(stateCard(page)).toContainText('Purchase pending');
  await admin(server, 'store-event', companyId, 'decline');
  await page.clock.fastForward('01:00');
  await expect(stateCard(page)).toContainText('Trial');
  await expect(shownText(page, 'Purchase declined')).toBeVisible();
});

test('Restore finds a purchase on a new device, and never moves it', async ({ server, openAs }) => {
  const { alena, companyId } = await createTeam(server);
  await order(alena, companyId, 5);
  const page = await openAs(alena, '/subscription');
  await button(page, 'Restore').click();
  await expect(shownText(page, 'Your purchase is restored.')).toBeVisible();

  await createCompany(alena, 'Beta');
  await page.goto('/settings');
  await button(page, 'Switch company').click();
  await page.getByRole('radio', { name: 'Beta' }).click();
  await expect(field(page, 'New task')).toBeVisible();
  await page.goto('/subscription');
  await button(page, 'Restore').click();
  await expect(shownText(page, 'Your purchase belongs to another company')).toBeVisible();
  await expect(stateCard(page)).toContainText('Trial');
});

test('a double tap and a second administrator buy once', async ({ server, openAs }) => {
  const team = await createTeam(server);
  await promotePetr(team);
  const first = await openAs(team.alena, '/subscription');
  const second = await openAs(team.petr, '/subscription');
  await second.getByRole('radio', { name: /^10 seats/ }).click();
  await button(second, 'Subscribe').click();
  await expect(button(second, 'Confirm')).toBeVisible();
  await expectAccessible(second);

  // Both taps land before anything is redrawn.
  for (const name of ['Subscribe', 'Confirm']) {
    await button(first, name).evaluate((element: HTMLElement) => [
      element.click(),
      element.click(),
    ]);
  }
  await expect(stateCard(first)).toContainText('Renews');
  await button(second, 'Confirm').click();
  await expect(shownText(second, 'Nothing was bought.')).toBeVisible();
  await expect(shownText(second, 'The plan is on the store account of Alena')).toBeVisible();
  expect(await historyOf(team)).toEqual(['purchased']);
});

test('a purchase whose reply is lost shows up, bought once', async ({ server, openAs }) => {
  const team = await createTeam(server);
  const page = await openAs(team.alena, '/subscription', { serviceWorkers: 'block' });
  await page.route('**/subscription/orders', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await confirmWith(page, 'Subscribe', 'Confirm');
  await expect(shownText(page, 'you will not pay twice')).toBeVisible();
  await expect(stateCard(page)).toContainText('Renews');
  await expect(button(page, 'Subscribe')).toHaveCount(0);
  expect(await historyOf(team)).toEqual(['purchased']);
});

test("the operator's commands reach an open app", async ({ server, openAs }) => {
  test.slow();
  const { alena, companyId } = await createTeam(server);
  expect(await admin(server, 'companies')).toMatch(new RegExp(`^${companyId}\ttrial\t.*"Acme"`));
  await expect(admin(server, 'store-event', 'acme', 'refund')).rejects.toThrow('No company has');
  const page = await openAs(alena, '/subscription');

  await admin(server, 'next-charge', companyId, 'declined');
  await confirmWith(page, 'Subscribe', 'Confirm');
  await expect(shownText(page, 'The store declined the payment.')).toBeVisible();
  await admin(server, 'next-charge', companyId, 'pending');
  await confirmWith(page, 'Subscribe', 'Confirm');
  await expect(stateCard(page)).toContainText('Purchase pending');
  await expectAccessible(page);

  await admin(server, 'store-event', companyId, 'approve');
  await expect(stateCard(page)).toContainText('Renews');
  await admin(server, 'store-event', companyId, 'refund');
  await expect(stateCard(page)).toContainText('Expired');
});

test('a failed renewal shows on Today until the payment is retried', async ({ server, openAs }) => {
  const { alena, petr, companyId } = await createTeam(server);
  await order(alena, companyId, 5);
  const page = await openAs(alena);
  await admin(server, 'store-event', companyId, 'fail-renewal');
  const notice = page.getByTestId('subscription-notice');
  await expect(notice).toContainText('The renewal failed. New tasks and invitations pause in');

  const member = await openAs(petr, '/subscription');
  await expect(stateCard(member)).toContainText('Ends');
  await expect(stateCard(member)).not.toContainText(/payment|renew/i);

  await button(page, 'Review').click();
  await expect(stateCard(page)).toContainText('Payment problem');
  await expectAccessible(page);
  await confirmWith(page, 'Retry the payment', 'Confirm');
  await expect(stateCard(page)).toContainText('Renews');
  await button(page, 'Back').click();
  await expect(field(page, 'New task')).toBeVisible();
  await expect(notice).toHaveCount(0);
});

test('only the buyer is warned that the plan keeps renewing', async ({ server, openAs }) => {
  const team = await createTeam(server);
  await promotePetr(team);
  await order(team.petr, team.companyId, 5);
  // The warning is fetched as its screen opens.
  const loading = (page: Page, url: RegExp, open: () => Promise<unknown>) =>
    Promise.all([page.waitForResponse(url).then((response) => response.finished()), open()]);
  const buyer = await openAs(team.petr);
  await loading(buyer, /\/me\/subscriptions$/, () => buyer.goto('/settings'));
  await button(buyer, 'Delete account').click();
  await expect(buyer.getByTestId('confirm')).toContainText('you bought for Acme keeps renewing');

  const page = await openAs(team.alena);
  await loading(page, /\/me\/subscriptions$/, () => page.goto('/settings'));
  await button(page, 'Delete account').click();
  await expect(page.getByTestId('confirm')).not.toContainText('renewing');
  await page.goto('/team');
  await loading(page, /\/subscription$/, () => button(page, /^Petr/).click());
  await button(page, /^Remove from/).click();
  await expect(page.getByTestId('confirm')).toContainText('Petr pays for the subscription');
  await button(page, 'Remove').click();
  await expect
    .poll(async () => (await readChanges(team.alena, team.companyId)).members)
    .toHaveLength(2);

  await page.goto('/subscription');
  await confirmWith(page, 'Take over the plan', 'Confirm');
  await expect(shownText(page, 'still renews on their store account')).toHaveCount(0);
  expect(await team.petr.send('GET', '/me/subscriptions')).toEqual([]);
});

test.describe('with a configured price list', () => {
  const priceList = priceListSchema.parse({
    currency: 'CZK',
    packs: [
      { seats: 2, monthly: 99.9, yearly: 999 },
      { seats: 25, monthly: 2400, yearly: 24_000 },
    ],
    termsUrl: 'https://baton.test/terms',
    privacyUrl: 'https://baton.test/privacy',
  });
  test.use({ serverOptions: { priceList } });

  test('the packs, the currency and the links are its own', async ({ server, openAs }) => {
    const { alena } = await createTeam(server);
    const page = await openAs(alena, '/subscription');
    await page.context().route('https://baton.test/*', (route) => route.fulfill({ body: 'Legal' }));
    await expect(shownText(page, 'Too few for 3')).toBeVisible();
    await page.getByRole('radio', { name: 'Yearly · 2 months free' }).click();
    await expect(page.getByRole('radio', { name: /^25 seats CZK.24,000 . year/ })).toBeChecked();

    for (const [name, url] of [
      ['Terms', priceList.termsUrl],
      ['Privacy', priceList.privacyUrl],
    ] as const) {
      const opened = page.context().waitForEvent('page');
      await page.getByRole('link', { name }).click();
      await expect(await opened).toHaveURL(url!);
    }
    await expect(stateCard(page)).toBeVisible();
  });
});

test('picking a pack brings the button that buys it into sight', async ({ server, openAs }) => {
  const { companyId, alena } = await createTeam(server);
  await order(alena, companyId, 5);
  const page = await openAs(alena, '/subscription');
  await button(page, 'More seats').click();
  await page.getByRole('radio', { name: /^10 seats/ }).click();
  await expect(button(page, 'Add seats now')).toBeInViewport({ ratio: 1 });
});
