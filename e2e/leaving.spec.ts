import { LIMITS } from '@baton/domain';
import { createTask, createTeam } from '@baton/server/testing';
import { type Page } from '@playwright/test';

import { button, expect, field, shownText, test } from './support';

/** The browser's own Back. Unlike `page.goBack`, it does not wait for the page to change. */
async function pressBack(page: Page): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('typed text is saved by Back and by a reload, or says that it is not', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  const { id } = await createTask(alena, companyId, { title: 'Lease' });
  const stored = () => alena.send('GET', `/tasks/${id}`);
  const page = await openAs(alena);

  await shownText(page, 'Lease').click();
  await field(page, 'Title').fill('Sign the lease');
  await pressBack(page);
  await expect.poll(stored).toMatchObject({ title: 'Sign the lease' });

  await shownText(page, 'Sign the lease').click();
  await field(page, 'Notes').fill('Three years');
  await page.reload();
  await expect.poll(stored).toMatchObject({ notes: 'Three years' });
  await expect(field(page, 'Notes')).toHaveValue('Three years');
  await expect(shownText(page, 'Not saved yet')).toHaveCount(0);

  await field(page, 'Title').fill('x'.repeat(LIMITS.title + 1));
  await page.reload();
  await expect(shownText(page, 'Not saved yet')).toBeVisible();
});

test('Back closes a sheet or a question, and only then leaves the screen', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  const { id } = await createTask(alena, companyId, { title: 'Lease' });
  const page = await openAs(alena);
  await shownText(page, 'Lease').click();

  for (const opener of [/^Priority/, 'Delete task']) {
    await button(page, opener).click();
    await expect(page.getByRole('dialog').first()).toBeVisible();
    await pressBack(page);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page).toHaveURL(`/task/${id}`);
  }
  await pressBack(page);
  await expect(page).toHaveURL('/');
  await expect(shownText(page, 'Lease')).toBeVisible();
});
