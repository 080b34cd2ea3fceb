import { createTask, createTeam, readChanges } from '@baton/server/testing';

import { expect, expectAccessible, test } from './support';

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
