import { DAY_MS } from '@baton/domain';
import { createTask, createTeam, readChanges } from '@baton/server/testing';

import { button, expect, expectAccessible, field, goOffline, shownText, test } from './support';

test('an administrator creates, renames and archives a project', async ({ server, openAs }) => {
  const { companyId, alena } = await createTeam(server);
  const page = await openAs(alena, '/projects');
  const name = page.getByRole('textbox', { name: 'Project name' });

  await page.getByRole('button', { name: 'New project' }).click();
  await name.fill('general');
  await expect(page.getByText('That name is already in use.')).toBeVisible();
  await name.fill('Warehouse');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Warehouse' }).click();
  await page.getByRole('button', { name: 'Edit project' }).click();
  await name.fill('Depot');
  await name.press('Enter');
  await page.getByRole('button', { name: 'Edit project' }).click();
  await page.getByRole('button', { name: 'Archive project' }).click();

  await expect
    .poll(async () => (await readChanges(alena, companyId)).projects)
    .toContainEqual(expect.objectContaining({ name: 'Depot', archived: true }));
});

test('a member filters a project by status and searches without accents', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Zavolat řidiči', assigneeId: petr.id });
  await createTask(alena, companyId, { title: 'Pay the rent', status: 'done' });
  const page = await openAs(petr, '/projects');
  const call = page.getByRole('button', { name: 'Zavolat řidiči' });
  const rent = page.getByRole('button', { name: 'Pay the rent' });

  await expect(page.getByText('1 open task')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New project' })).toHaveCount(0);
  await page.getByRole('button', { name: 'General' }).click();
  await expect(call).toBeVisible();
  await expect(rent).toBeHidden();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Done' }).click();
  await expect(rent).toBeVisible();
  await expect(call).toBeHidden();

  await page.goto('/search');
  await page.getByRole('textbox', { name: 'Search tasks' }).fill('RIDICI petr');
  await expect(call).toBeVisible();
  await expect(rent).toBeHidden();
  await expectAccessible(page);
});

test('tasks closed long ago load on demand or by link, and then show offline', async ({
  server,
  openAs,
}) => {
  // Two steps back to the present keep the session alive.
  server.setNow(Date.now() - 40 * DAY_MS);
  const { companyId, petr } = await createTeam(server);
  const { projectId } = await createTask(petr, companyId, { title: 'Old audit', status: 'done' });
  const linked = await createTask(petr, companyId, { title: 'Old fair', status: 'cancelled' });
  server.setNow(Date.now() - 20 * DAY_MS);
  await petr.send('GET', '/me');
  server.setNow(Date.now());

  const page = await openAs(petr, `/task/${linked.id}`);
  await expect(field(page, 'Title')).toHaveValue('Old fair');
  await page.goto(`/project/${projectId}`);
  await page.getByRole('checkbox', { name: 'Done' }).click();
  await expect(shownText(page, 'None in the last 30 days')).toBeVisible();
  await button(page, 'Show older tasks').click();
  await expect(button(page, /Old audit/)).toBeVisible();
  await expect(shownText(page, 'There are no older tasks.')).toBeVisible();

  // A second tab shows only what the first has put on disk.
  await goOffline(page);
  const otherTab = await page.context().newPage();
  await expect(async () => {
    await otherTab.goto('/search');
    await field(otherTab, 'Search tasks').fill('old');
    await expect(button(otherTab, /Old audit/)).toBeVisible({ timeout: 5000 });
  }).toPass();
});

test('General is named in the reader’s language', async ({ server, openAs }) => {
  const { companyId, petr } = await createTeam(server);
  const page = await openAs(petr, '/projects', { locale: 'de-DE' });
  await expect(button(page, /^Allgemein/)).toBeVisible();
  expect((await readChanges(petr, companyId)).projects).toMatchObject([{ name: 'General' }]);
});
