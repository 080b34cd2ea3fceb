import { randomUUID } from 'node:crypto';

import { HEADERS, HOUR_MS, MINUTE_MS, type NewTask, toInstant } from '@baton/domain';
import { createTask, createTeam } from '@baton/server/testing';

import { button, capture, expect, expectAccessible, field, shownText, test } from './support';
import {
  ask,
  dueIn,
  dueOn,
  expectCounts,
  expectFromTop,
  reopenOnWednesday,
  row,
} from './support/today';

const TALL = { viewport: { width: 390, height: 1800 } };

test('an empty Today leads to the capture field, and an empty group takes one line', async ({
  server,
  openAs,
}) => {
  const { alena } = await createTeam(server);
  const page = await openAs(alena);
  await expect(page.getByText('Nothing due today')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add a task').click();
  await expect(field(page, 'New task')).toBeFocused();

  await capture(page, 'Water the plants');
  await button(page, 'Create').click();
  await expectFromTop(page, [
    'Nothing is due or urgent.',
    'Water the plants',
    'You are not waiting on anyone.',
    'Nobody needs your decision.',
  ]);
});

test('sections unfold and close, stay so, and the strip jumps past them', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Payroll', priority: 'urgent' });
  for (let count = 0; count < 40; count++) await createTask(alena, companyId);
  for (const title of ['Lease', 'Stand', 'Van'])
    await ask(
      petr,
      (await createTask(petr, companyId, { title })).id,
      alena.id,
      `${title}: which?`,
    );
  const page = await openAs(alena);

  await button(page, '+37 more').click();
  await button(page, /^Start now/).click();
  await page.reload();
  await expect.poll(() => page.getByTestId('row-canWait').count()).toBeGreaterThan(3);
  await expect(button(page, /^Start now/)).toHaveAttribute('aria-expanded', 'false');

  await page.getByTestId('count-needs-decision').click();
  await expect(async () => {
    const lastQuestion = await page.getByText('Van: which?').boundingBox({ timeout: 1000 });
    const captureField = await field(page, 'New task').boundingBox();
    expect(lastQuestion!.y + lastQuestion!.height).toBeLessThan(captureField!.y);
  }).toPass({ timeout: 20_000 });
  await expect(button(page, /^Needs decision/)).toBeInViewport();
  await page.getByTestId('count-start-now').click();
  await expect(row(page, 'Payroll')).toBeInViewport();
});

test('every row says why it is there', async ({ server, openAs }) => {
  const { companyId, alena, petr } = await createTeam(server);
  const give = (fields: Partial<NewTask>) =>
    createTask(petr, companyId, { assigneeId: alena.id, ...fields });
  await give({
    title: 'Payroll',
    due: dueOn('2027-01-04'),
    estimateMinutes: 45,
    recurrenceRule: 'monthly',
  });
  await give({ title: 'Inventory', due: dueOn('2027-01-07', '14:00'), estimateMinutes: 20 * 60 });
  const projectId = randomUUID();
  await alena.send('POST', `/companies/${companyId}/projects`, { id: projectId, name: 'Sales' });
  await give({
    title: 'Price list',
    due: dueOn('2027-01-12'),
    estimateMinutes: 30 * 60,
    projectId,
  });
  const leak = await give({ title: 'Roof leak', priority: 'urgent' });
  const page = await openAs(alena, '/', TALL);
  await expect(row(page, 'Roof leak')).toContainText(/!!!.*Urgent.*from\sPetr/);
  await alena.send('PATCH', `/tasks/${leak.id}`, { status: 'done' });
  await reopenOnWednesday(page);

  await expect(row(page, 'Payroll')).toContainText('2 days late · 45 min · from Petr · Monthly');
  await expect(row(page, 'Inventory')).toContainText('At risk · Tomorrow 14:00 · 20 h');
  await expect(row(page, 'Price list')).toContainText('Tight · Tuesday · 30 h · Sales');
});

test('Start now runs overdue, urgent, by deadline, until a plan is confirmed', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  const add = (fields: Partial<NewTask>) =>
    createTask(alena, companyId, { estimateMinutes: 45, ...fields });
  const evening = await add({ title: 'Lock up', due: dueOn('2027-01-06', '18:00') });
  await add({ title: 'Lunch order', due: dueOn('2027-01-06', '11:00') });
  await add({ title: 'Roof leak', priority: 'urgent' });
  await add({ title: 'Payroll', due: dueOn('2027-01-05') });
  const page = await openAs(alena);
  await reopenOnWednesday(page);
  await expectFromTop(page, ['3 h of work', 'Payroll', 'Roof leak', 'Lunch order', 'Lock up']);

  const items = [{ taskId: evening.id, order: 0, estimateMinutes: 45 }];
  await alena.send('PUT', '/dayplan', { companyId, date: '2027-01-06', items });
  await expectFromTop(page, ['Lock up', 'Payroll', 'Roof leak', 'Lunch order']);
  await alena.send('PATCH', `/tasks/${evening.id}`, { estimateMinutes: null });
  await expect(shownText(page, 'At least 2 h 15 min of work')).toBeVisible();
});

test('Can wait is split by how far off the deadline is', async ({ server, openAs }) => {
  const { companyId, alena } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Archive' });
  await createTask(alena, companyId, { title: 'Audit', due: dueOn('2027-01-11') });
  await createTask(alena, companyId, { title: 'Stocktake', due: dueOn('2027-01-10') });
  await createTask(alena, companyId, { title: 'Payroll', due: dueOn('2027-01-07') });
  const page = await openAs(alena, '/', TALL);
  await reopenOnWednesday(page);
  await expectFromTop(page, [
    'Payroll',
    'This week',
    'Stocktake',
    'Later',
    'Audit',
    'No date',
    'Archive',
  ]);
  // The heading, and the deadline in Payroll's row.
  await expect(page.getByText('Tomorrow', { exact: true })).toHaveCount(2);
});

test('Waiting for names who holds what, late first, and follows their progress', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr, eva } = await createTeam(server);
  const { id } = await createTask(alena, companyId, { title: 'Card reader', assigneeId: petr.id });
  await createTask(alena, companyId, { title: 'Customs', assigneeId: eva.id, due: dueIn(-2) });
  const page = await openAs(alena, '/', TALL);
  const awaited = row(page, 'Card reader');
  await expectFromTop(page, ['Eva', 'Customs', 'Petr', 'Card reader']);
  await expect(awaited).toContainText(/Not\sopened\syet.*waiting\s\d+\smin/);
  await expect(awaited).not.toContainText('Remind');
  await expect(row(page, 'Customs')).toContainText('Remind');

  await petr.send('POST', `/tasks/${id}/seen`);
  await expect(awaited).toContainText('Seen');
  const earlier = { [HEADERS.madeAt]: toInstant(Date.now() - 2 * HOUR_MS - MINUTE_MS) };
  await petr.request('PATCH', `/tasks/${id}`, { status: 'in_progress' }, earlier);
  await expect(awaited).toContainText('Started · waiting 2 h');
  await petr.send('PATCH', `/tasks/${id}`, { status: 'waiting' });
  await expect(awaited).toContainText('On hold');
  await expectAccessible(page);
});

test('a folded Waiting for keeps the most pressing rows, under their people', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr, eva } = await createTeam(server);
  const give = (title: string, assigneeId: string, fields: Partial<NewTask>) =>
    createTask(alena, companyId, { title, assigneeId, ...fields });
  await give('Customs', petr.id, { due: dueIn(-3) });
  for (const days of [2, 3, 4, 5]) await give(`Delivery ${days}`, petr.id, { due: dueIn(days) });
  await give('Rent', eva.id, { due: dueIn(-1) });
  await give('Roof leak', eva.id, { priority: 'urgent' });
  const question = await ask(alena, (await give('Stand', alena.id, {})).id, eva.id, 'Which?');
  await eva.send('POST', `/input-requests/${question}/answer`, { answer: 'The corner one' });
  const page = await openAs(alena, '/', TALL);

  await expectFromTop(page, ['Petr', 'Customs', 'Delivery 2', 'Eva', 'Rent', 'Roof leak', 'Stand']);
  await button(page, '+3 more').click();
  await expectFromTop(page, ['Delivery 2', 'Delivery 5', 'Eva']);
});

test('a running timer ticks in its row, and completing the task stops it, offline too', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  const { id } = await createTask(alena, companyId, { title: 'Payroll' });
  const startedAt = toInstant(Date.now() - 12 * MINUTE_MS);
  await alena.send('POST', `/tasks/${id}/time-entries`, { id: randomUUID(), startedAt });
  const page = await openAs(alena);
  const timer = row(page, 'Payroll').getByText(/^12:\d\d$/);
  await expect(timer).not.toHaveText(await timer.innerText());

  await page.context().setOffline(true);
  await button(page, 'Complete Payroll').click();
  await button(page, /^Finished since yesterday/).click();
  await expect(row(page, 'Payroll')).toContainText('Done');
  await expect(timer).toHaveCount(0);
});

test('a long answer stays above the capture field while it is typed', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr } = await createTeam(server);
  for (const priority of ['urgent', 'normal'] as const)
    await createTask(alena, companyId, { priority });
  await ask(petr, (await createTask(petr, companyId)).id, alena.id, 'Five or eight percent?');
  const page = await openAs(alena);
  const answer = field(page, 'Your answer');
  await answer.pressSequentially('Eight, but keep the espresso blend as it is. '.repeat(6));
  const box = (await answer.boundingBox())!;
  expect(box.y + box.height).toBeLessThan((await field(page, 'New task').boundingBox())!.y);
});

test('work finished since yesterday, mine and delegated, is folded below and reopens', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Payroll', status: 'done' });
  await createTask(alena, companyId, { title: 'Customs', status: 'done', assigneeId: petr.id });
  await createTask(petr, companyId, { title: 'Not hers', status: 'done' });
  const page = await openAs(alena, '/', TALL);
  const title = button(page, /^Finished since yesterday/);
  await expect(title).toHaveAttribute('aria-expanded', 'false');
  await title.click();
  await expect(page.getByTestId('row-finished')).toHaveCount(2);
  await expect(row(page, 'Customs')).toContainText('Petr');
  await button(page, 'Reopen Payroll').click();
  await expectCounts(page, [0, 1, 0, 0]);
});

for (const [locale, colorScheme, decisions] of [
  ['cs-CZ', 'dark', 'K rozhodnutí'],
  ['de-DE', 'light', 'Zu entscheiden'],
  ['fr-FR', 'dark', 'À décider'],
] as const) {
  test(`the smallest phone cuts off none of Today's own words in ${locale}`, async ({
    server,
    openAs,
  }) => {
    const { companyId, alena, petr } = await createTeam(server);
    await createTask(petr, companyId, {
      assigneeId: alena.id,
      due: dueIn(-2),
      estimateMinutes: 255,
    });
    await createTask(petr, companyId, { assigneeId: alena.id, status: 'needs_decision' });
    await createTask(alena, companyId, { assigneeId: petr.id, due: dueIn(-1) });
    const question = await ask(alena, (await createTask(alena, companyId)).id, petr.id, 'Which?');
    await petr.send('POST', `/input-requests/${question}/answer`, { answer: 'The corner one' });
    const page = await openAs(alena, '/', {
      locale,
      colorScheme,
      viewport: { width: 320, height: 1600 },
    });
    await expect(shownText(page, decisions)).toHaveCount(2);
    await expect(page.getByTestId('row-needsDecision')).toBeVisible();

    const cutOff = await page
      .locator('[dir="auto"]')
      .evaluateAll((texts) =>
        texts
          .filter(
            (text) =>
              text.scrollWidth > text.clientWidth ||
              text.getBoundingClientRect().right > innerWidth,
          )
          .map((text) => text.textContent),
      );
    expect(cutOff).toEqual([]);
    await expectAccessible(page);
  });
}

test('the Tab key follows the screen after rows have changed places, and skips covered pages', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  const titles = ['Audit', 'Payroll', 'Stocktake'];
  const [audit] = await Promise.all(
    titles.map((title, index) => createTask(alena, companyId, { title, due: dueIn(index - 5) })),
  );
  const page = await openAs(alena, '/', TALL);
  await expectFromTop(page, titles);
  await alena.send('PATCH', `/tasks/${audit!.id}`, { due: dueIn(-1) });

  const ringsReachedByTab = async () => {
    const labels = new Set<string>();
    await page.getByRole('heading').first().click();
    for (let press = 0; press < 25; press += 1) {
      await page.keyboard.press('Tab');
      labels.add(await page.evaluate(() => document.activeElement?.ariaLabel ?? ''));
    }
    return [...labels].flatMap((label) => /^Complete (.*)/.exec(label)?.[1] ?? []);
  };
  await expect.poll(ringsReachedByTab).toEqual(['Payroll', 'Stocktake', 'Audit']);
  await button(page, 'Team').click();
  await expect(page.getByRole('heading', { name: 'Team' })).toBeVisible();
  expect(await ringsReachedByTab()).toEqual([]);
});
