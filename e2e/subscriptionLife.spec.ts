import { createInvite, createTeam, joinCompany, readChanges, signIn } from '@baton/server/testing';

import { sweepSubscriptions } from '../apps/server/src/features/subscription/sweep';
import { button, expect, expectAccessible, field, shownText, test } from './support';
import { confirmWith, REQUIRED, say, stateCard } from './support/billing';

const FOUNDED = '2027-01-17T09:00:00Z';

test.use({ serverOptions: { now: FOUNDED } });

test('a subscription lives from the trial to its second expiry', async ({ server, openAs }) => {
  test.slow();
  const { alena, petr, companyId } = await createTeam(server);
  const [boss, member] = [await openAs(alena), await openAs(petr)];
  const notice = boss.getByTestId('subscription-notice');

  async function travelTo(moment: string) {
    server.setNow(moment);
    for (const page of [boss, member]) {
      await page.clock.setSystemTime(moment);
      // Brings the app's next reading of the clock forward.
      await page.clock.fastForward('01:01');
    }
    await sweepSubscriptions(server.context);
  }

  await test.step('the trial warns administrators at 7, 3 and 1 days', async () => {
    for (const page of [boss, member]) {
      await page.clock.install({ time: FOUNDED });
      await page.reload();
      await field(page, 'New task').waitFor();
    }
    await expect(notice).toHaveCount(0);
    for (const [day, left] of [
      [24, '7 days'],
      [28, '3 days'],
      [30, '1 day'],
    ]) {
      await travelTo(`2027-01-${day}T09:00:00Z`);
      await expect(notice).toContainText(`New tasks and invitations pause in ${left}.`);
      await notice.getByRole('button', { name: 'Close' }).click();
      await expect(notice).toHaveCount(0);
    }
    await expect(member.getByTestId('subscription-notice')).toHaveCount(0);
    const { notifications } = await readChanges(alena, companyId);
    expect(notifications.filter(({ type }) => type === 'subscription')).toHaveLength(3);
  });

  await test.step('offline, the app sees the trial end from its cached date', async () => {
    await member.context().setOffline(true);
    await say(member, 'Call the bank');
    await expect(shownText(member, 'Saved as you wrote it')).toBeVisible();
    await travelTo('2027-01-31T09:00:00Z');
    await expect(notice).toContainText('The subscription has ended.');
    await say(member, 'Order paper');
    await expect(shownText(member, REQUIRED)).toBeVisible();
  });

  await test.step('the offline capture is refused, and arrives after a purchase', async () => {
    const refusal = member.waitForResponse((response) => response.status() === 402);
    await member.context().setOffline(false);
    await refusal;
    await button(member, 'Review').click();
    await expect(shownText(member, 'sent by itself once the company subscribes')).toBeVisible();
    await button(member, 'Back').click();
    await button(boss, 'See plans').click();
    await confirmWith(boss, 'Subscribe', 'Confirm');
    await expect(stateCard(boss)).toContainText('Renews 28 Feb');
    await expect
      .poll(async () => (await readChanges(alena, companyId)).tasks)
      .toMatchObject([{ title: 'Call the bank' }]);
    await expect(shownText(member, REQUIRED)).toHaveCount(0);
    await expect(field(member, 'New task')).toHaveValue('Order paper');
  });

  await test.step('a sixth person waits for the upgrade, with the same invite', async () => {
    for (const name of ['Jana', 'Ota'])
      await joinCompany(alena, companyId, await signIn(server, name));
    const { code } = await createInvite(alena, companyId);
    const invitee = await openAs(await signIn(server, 'Ivo'), `/join/${code}`);
    await button(invitee, 'Accept').click();
    await expect(shownText(invitee, 'your invite stays valid')).toBeVisible();
    await expectAccessible(invitee);

    await travelTo('2027-02-07T09:00:00Z');
    await boss.goto('/notifications');
    await shownText(boss, 'Someone could not join').first().click();
    await expect(button(boss, /Seats in use/)).toContainText('5 of 5');
    await expect(boss.getByRole('radio', { name: /^10 seats/ })).toBeChecked();
    await expect(shownText(boss, /^€15$/)).toBeVisible();
    await confirmWith(boss, 'Add seats now', 'Confirm');
    await expect(boss.getByRole('radio', { name: /^10 seats Current/ })).toBeVisible();
    await button(invitee, 'Accept').click();
    await expect(button(boss, /Seats in use/)).toContainText('6 of 10');
  });

  await test.step('cancelled, it keeps the paid time and leaves nothing to restore', async () => {
    await confirmWith(boss, 'Cancel subscription', 'Turn off renewal');
    await expect(stateCard(boss)).toContainText('Ends 28 Feb');
    await expectAccessible(boss);
    await travelTo('2027-02-28T09:00:00Z');
    await expect(stateCard(boss)).toContainText('Expired');
    await button(boss, 'Restore').click();
    await expect(shownText(boss, 'There is no purchase to restore.')).toBeVisible();
    await expectAccessible(boss);
  });
});
