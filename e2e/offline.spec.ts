import { createTask, createTeam } from '@baton/server/testing';
import { type Page } from '@playwright/test';

import { button, expect, expectAccessible, field, shownText, test } from './support';

async function comment(page: Page, text: string) {
  await field(page, 'Add a comment').fill(text);
  await button(page, 'Send comment').click();
}

test('an offline edit over a colleague’s keeps both and says so', async ({ server, openAs }) => {
  const { companyId, alena, petr } = await createTeam(server);
  const { id } = await createTask(alena, companyId, { assigneeId: petr.id });
  const page = await openAs(alena, `/task/${id}`);
  await expect(field(page, 'Notes')).toBeVisible();

  await page.context().setOffline(true);
  await field(page, 'Notes').fill('Two copies');
  await field(page, 'Notes').blur();
  await expect(shownText(page, 'Offline. 1 change not sent yet.')).toBeVisible();
  await petr.send('PATCH', `/tasks/${id}`, { status: 'done' });
  await page.context().setOffline(false);

  await expect(shownText(page, 'was updated elsewhere')).toBeVisible();
  await expect
    .poll(() => alena.send('GET', `/tasks/${id}`))
    .toMatchObject({ notes: 'Two copies', status: 'done' });
});

test('a colleague’s notes that an edit replaces can be copied', async ({ server, openAs }) => {
  const { companyId, alena, petr } = await createTeam(server);
  const { id } = await createTask(alena, companyId, { assigneeId: petr.id });
  const page = await openAs(petr, `/task/${id}`);
  await field(page, 'Notes').fill('Shelves 1-4 counted');
  await alena.send('PATCH', `/tasks/${id}`, { title: 'Stocktake', notes: 'Skip hall B' });
  await expect(field(page, 'Title')).toHaveValue('Stocktake');
  await button(page, 'Save').click();

  await button(page, 'Review').click();
  await expect(shownText(page, 'Skip hall B')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Copy text').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Skip hall B');
  await button(page, 'Discard').click();
  await page.getByTestId('confirm').getByRole('button', { name: 'Discard' }).click();
  await expect(shownText(page, 'was updated elsewhere')).toHaveCount(0);
  await expect(field(page, 'Notes')).toHaveValue('Shelves 1-4 counted');
});

test('a refused write shows its text and reason until it is discarded', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr } = await createTeam(server);
  const { id } = await createTask(alena, companyId);
  const page = await openAs(petr, `/task/${id}`);
  await expect(field(page, 'Add a comment')).toBeVisible();

  await page.context().setOffline(true);
  await comment(page, 'Ring the port first');
  await alena.send('DELETE', `/tasks/${id}`);
  await page.context().setOffline(false);
  await expect(shownText(page, '1 change was not accepted.')).toBeVisible();

  await page.goto('/unsent');
  await expect(shownText(page, 'Ring the port first')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Discard').click();
  await button(page, 'Discard').and(page.getByTestId('confirm').getByRole('button')).click();
  await expect(shownText(page, 'Everything is sent')).toBeVisible();
});

test('two tabs share one outbox and send each write once', async ({ server, openAs }) => {
  const { companyId, alena } = await createTeam(server);
  const { id } = await createTask(alena, companyId);
  const first = await openAs(alena, `/task/${id}`);
  const second = await first.context().newPage();
  await second.goto(`/task/${id}`);
  await expect(field(second, 'Add a comment')).toBeVisible();
  await expect(field(first, 'Add a comment')).toBeVisible();

  await first.context().setOffline(true);
  await comment(first, 'One');
  await comment(second, 'Two');
  await expect(shownText(first, '2 changes not sent yet')).toBeVisible();
  await first.context().setOffline(false);

  await expect
    .poll(() => alena.send('GET', `/tasks/${id}/comments`))
    .toMatchObject([{ body: 'One' }, { body: 'Two' }]);
});
