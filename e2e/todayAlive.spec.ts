import { createTask, createTeam } from '@baton/server/testing';
import { type Page } from '@playwright/test';

import { expect, test } from './support';
import { dueOn, expectCounts, expectFromTop, reopenOnWednesday, row } from './support/today';

const THURSDAY_MORNING = '2027-01-07T08:00:00+01:00';

async function pullDown(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', y: number) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 100, y }] });
  await touch('touchStart', 300);
  for (const y of [340, 400, 460]) await touch('touchMove', y);
  await expect(page.getByRole('progressbar')).toHaveCSS('opacity', '1');
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test("offline, deadlines pass and midnight ends Wednesday's plan", async ({ server, openAs }) => {
  const { companyId, alena } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Lunch order', due: dueOn('2027-01-06', '11:00') });
  const lockUp = await createTask(alena, companyId, { title: 'Lock up', due: dueOn('2027-01-06') });
  await createTask(alena, companyId, { title: 'Payroll', due: dueOn('2027-01-07') });
  const items = [{ taskId: lockUp.id, order: 0, estimateMinutes: 15 }];
  await alena.send('PUT', '/dayplan', { companyId, date: '2027-01-06', items });
  const page = await openAs(alena);
  await reopenOnWednesday(page);
  await expect(row(page, 'Lunch order')).toContainText('Today 11:00');
  await page.context().setOffline(true);

  await page.clock.pauseAt('2027-01-06T23:59:00+01:00');
  await expect(row(page, 'Lunch order')).toContainText('Late: Today 11:00');
  await expect(row(page, 'Lock up')).not.toContainText(/late/i);
  await expectCounts(page, [2, 1, 0, 0]);
  await expectFromTop(page, ['Lock up', 'Lunch order']);

  await page.clock.runFor('01:01');
  await page.clock.resume();
  await expect(row(page, 'Lock up')).toContainText('1 day late');
  await expectCounts(page, [3, 0, 0, 0]);
  await expectFromTop(page, ['Lunch order', 'Lock up', 'Payroll']);
});

// Setting the clock runs no timers, just as a night in the background does not.
test('offline, the morning shows on return to the foreground', async ({ server, openAs }) => {
  const { companyId, alena } = await createTeam(server);
  await createTask(alena, companyId, { due: dueOn('2027-01-07') });
  const page = await openAs(alena);
  await reopenOnWednesday(page);
  await expectCounts(page, [0, 1, 0, 0]);
  await page.context().setOffline(true);
  await page.getByText(/^Offline/).waitFor();

  await page.clock.setSystemTime(THURSDAY_MORNING);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expectCounts(page, [1, 0, 0, 0]);
  await expect(page.getByRole('heading', { name: 'Thursday' })).toBeVisible();
});

test('pulling down reads the clock and asks the server for changes', async ({ server, openAs }) => {
  const { companyId, alena } = await createTeam(server);
  await createTask(alena, companyId, { due: dueOn('2027-01-07') });
  const page = await openAs(alena);
  await reopenOnWednesday(page);
  await expectCounts(page, [0, 1, 0, 0]);

  await page.clock.setSystemTime(THURSDAY_MORNING);
  await Promise.all([page.waitForRequest(/\/changes\?/), pullDown(page)]);
  await expectCounts(page, [1, 0, 0, 0]);
});

test('in another zone, groups and times follow, and a day without a time stays', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Early call', due: dueOn('2027-01-07', '08:00') });
  await createTask(alena, companyId, { title: 'Audit', due: dueOn('2027-01-15') });
  // The context's own zone could not be changed later.
  const page = await openAs(alena, '/', { timezoneId: undefined });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Prague' });
  await reopenOnWednesday(page);
  await expectCounts(page, [0, 2, 0, 0]);
  await page.context().setOffline(true);

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await page.clock.fastForward('01:00');
  await expectCounts(page, [1, 1, 0, 0]);
  await expect(row(page, 'Early call')).toContainText('Today 23:00');
  await expect(row(page, 'Audit')).toContainText('15 Jan');
});

for (const [reducedMotion, glides] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`a colleague's change moves a row, with motion set to ${reducedMotion}`, async ({
    server,
    openAs,
  }) => {
    const { companyId, alena, petr } = await createTeam(server);
    const { id } = await createTask(petr, companyId, { title: 'Payroll', assigneeId: alena.id });
    const page = await openAs(alena, '/', { reducedMotion });
    await row(page, 'Payroll').waitFor();
    const moved = await page.evaluateHandle(() => {
      const texts: string[] = [];
      for (const type of ['transitionrun', 'animationstart'])
        addEventListener(type, ({ target }) =>
          texts.push(`${type} ${(target as Element).textContent}`),
        );
      return texts;
    });

    await petr.send('PATCH', `/tasks/${id}`, { priority: 'urgent' });
    await expectCounts(page, [1, 0, 0, 0]);
    await expectFromTop(page, ['Payroll', 'Nothing is lined up for later.']);
    await expect
      .poll(() => moved.jsonValue())
      .toEqual(
        glides ? expect.arrayContaining([expect.stringMatching(/^transitionrun.*Payroll/)]) : [],
      );
  });
}
