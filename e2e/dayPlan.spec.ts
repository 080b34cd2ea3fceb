import { createTask, createTeam } from '@baton/server/testing';

import { button, expect, shownText, test } from './support';

test('Regenerate offers another order, and offline it waits for a connection', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Payroll', estimateMinutes: 400 });
  await createTask(alena, companyId, { title: 'Lease', estimateMinutes: 120 });
  const page = await openAs(alena, '/plan');
  await expect(page.getByTestId('plan-item-1')).toContainText('Payroll');
  await expect(shownText(page, 'The day is full here')).toBeVisible();
  await expect(shownText(page, / · 8 h 40 min in total$/)).toBeVisible();

  await button(page, 'Regenerate').click();
  await expect(page.getByTestId('plan-item-1')).toContainText('Lease');

  await page.context().setOffline(true);
  await button(page, 'Regenerate').click();
  await expect(shownText(page, 'Planning needs a connection')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByTestId('plan-item-1')).toBeVisible();
});
