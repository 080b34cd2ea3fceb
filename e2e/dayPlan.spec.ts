import { createTask, createTeam } from '@baton/server/testing';

import { button, expect, expectAccessible, shownText, test } from './support';
import { ask } from './support/today';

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

test('a confirmed plan keeps its tasks, and Today shows its progress', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr } = await createTeam(server);
  const add = (title: string) => createTask(alena, companyId, { title });
  const [, lease, stand] = [await add('Payroll'), await add('Lease'), await add('Stand')];
  const page = await openAs(alena);
  await button(page, 'Plan my day').click();
  await button(page, 'Confirm').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Plan: 0/3 done')).toBeVisible();

  await button(page, 'Complete Payroll').click();
  const question = await ask(alena, lease.id, petr.id, 'How long?');
  await petr.send('POST', `/input-requests/${question}/answer`, { answer: 'Three years' });
  await alena.send('PATCH', `/tasks/${stand.id}`, { status: 'cancelled' });
  await button(page, 'Plan: 1/2 done').click();
  await expect(page.getByTestId(/^plan-item-/)).toHaveText([
    /Payroll.*Done/,
    /Lease.*Waiting/,
    /Stand.*Cancelled/,
  ]);
  await expect(shownText(page, '1 of 2 done')).toBeVisible();
  await expectAccessible(page);
});
