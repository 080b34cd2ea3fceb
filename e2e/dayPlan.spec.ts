import { createTask, createTeam } from '@baton/server/testing';

import { button, expect, expectAccessible, shownText, test } from './support';

test('6. a reordered day plan is confirmed and reopens in that order', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  for (const [index, title] of [
    'Payroll',
    'Lease',
    'Stocktake',
    'Newsletter',
    'Insurance',
  ].entries()) {
    const due = { day: `2099-03-1${index}`, time: null, timeZone: 'Europe/Prague' };
    await createTask(alena, companyId, { title, due });
  }
  const page = await openAs(alena, '/plan');
  await expect(page.getByTestId('plan-item-3')).toContainText('Stocktake');
  await expectAccessible(page);

  await button(page, 'Move “Stocktake” up').click();
  await expect(page.getByTestId('plan-item-2')).toContainText('Stocktake');
  await button(page, 'Move “Stocktake” up').click();
  await button(page, 'Confirm').click();

  const otherDevice = await openAs(alena, '/plan');
  await expect(shownText(otherDevice, 'Plan confirmed')).toBeVisible();
  await expect(otherDevice.getByTestId('plan-item-1')).toContainText('Stocktake');
  await expect(otherDevice.getByTestId('plan-item-2')).toContainText('Payroll');

  await otherDevice.context().setOffline(true);
  await button(otherDevice, 'Plan again').click();
  await expect(shownText(otherDevice, 'Planning needs a connection')).toBeVisible();
});
