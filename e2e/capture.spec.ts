import { createTeam, joinCompany, readChanges, signIn } from '@baton/server/testing';
import { type Page } from '@playwright/test';

import { button, expect, expectAccessible, field, shownText, test } from './support';

async function say(page: Page, sentence: string): Promise<void> {
  await field(page, 'New task').fill(sentence);
  await button(page, 'Send').click();
}

test('a sentence becomes a task in a colleague’s Start now', async ({ server, openAs }) => {
  const { alena, petr } = await createTeam(server);
  const petrsPage = await openAs(petr, '/');
  const page = await openAs(alena, '/');
  await say(page, 'Petr to send the supplier contract by Friday, urgent');
  await expect(button(page, 'Assignee: Petr')).toBeVisible();
  await expect(button(page, 'Priority: Urgent')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create').click();

  await expect(field(page, 'New task')).toBeFocused();
  await expect(field(page, 'New task')).toHaveValue('');
  await expect(shownText(petrsPage, 'Send the supplier contract').first()).toBeVisible();
  await expect(petrsPage.getByTestId('count-start-now')).toHaveText('1');
});

test('two Evas disable Create until one is chosen', async ({ server, openAs }) => {
  const { alena, companyId } = await createTeam(server);
  await joinCompany(alena, companyId, await signIn(server, 'Eva Lindqvist'));
  const page = await openAs(alena, '/');
  await say(page, 'Ask Eva to book the room');
  await expect(button(page, 'Create')).toBeDisabled();
  await button(page, 'Assignee: choose').click();
  await page.getByRole('radio', { name: 'Eva Lindqvist' }).click();
  await expect(button(page, 'Create')).toBeEnabled();
});

test('a sentence captured offline is parsed after reconnecting', async ({ server, openAs }) => {
  const { alena, petr, companyId } = await createTeam(server);
  const page = await openAs(alena, '/');
  await field(page, 'New task').waitFor();
  await page.context().setOffline(true);
  await say(page, 'Petr to call the bank, urgent');
  await expect(shownText(page, 'parsed when you reconnect')).toBeVisible({ timeout: 15_000 });
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await readChanges(alena, companyId)).tasks, { timeout: 20_000 })
    .toMatchObject([{ title: 'Call the bank', assigneeId: petr.id, priority: 'urgent' }]);
});
