import { randomUUID } from 'node:crypto';

import { dayAt, type Due, plusDays, type Task } from '@baton/domain';
import { createTask, createTeam, readChanges } from '@baton/server/testing';
import { type Locator, type Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';

const timeZone = 'Europe/Prague';

function dueIn(days: number, time: string | null = null): Due {
  return { day: plusDays(dayAt(Date.now(), timeZone), days), time, timeZone };
}

async function expectCounts(page: Page, counts: number[]): Promise<void> {
  await expect(page.getByTestId(/^count-/)).toHaveText(counts.map(String));
}

async function act(page: Page, title: string, action: string): Promise<void> {
  await page.getByRole('button', { name: `Actions for ${title}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

async function swipe(row: Locator, distance: number): Promise<void> {
  const { mouse } = row.page();
  await row.hover({ position: { x: 170, y: 20 } });
  const box = await row.boundingBox();
  if (!box) throw new Error('The row is not on screen');
  await mouse.down();
  await mouse.move(box.x + 170 + distance, box.y + 20, { steps: 10 });
  await mouse.up();
}

test('a question is answered in its row, offline, and waits for the asker', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Forklift lease' });
  const [asker, asked] = await Promise.all([openAs(alena), openAs(petr)]);
  await expect(asked.getByText('Nothing due today')).toBeVisible();
  await expectAccessible(asked);

  await act(asker, 'Forklift lease', 'Request input');
  await asker.getByRole('dialog').getByRole('button', { name: 'Request input from' }).click();
  await asker.getByRole('radio', { name: 'Petr' }).click();
  await asker.getByRole('textbox', { name: 'Question' }).fill('One year or three?');
  await asker.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(asked.getByTestId('row-needsDecision')).toContainText('One year or three?');
  expect((await readChanges(petr, companyId)).notifications).toMatchObject([
    { type: 'input_requested' },
  ]);
  const answer = asked.getByRole('textbox', { name: 'Your answer' });
  await answer.fill('Three');
  await createTask(alena, companyId, {
    assigneeId: petr.id,
    status: 'needs_decision',
    due: dueIn(0),
  });
  await expectCounts(asked, [0, 0, 0, 2]);
  await expect(answer).toHaveValue('Three');
  await expectAccessible(asked);

  await asked.context().setOffline(true);
  await asked.getByRole('button', { name: 'Send answer' }).click();
  await asked.getByRole('button', { name: 'Start', exact: true }).click();
  await expectCounts(asked, [1, 0, 0, 0]);
  await asked.context().setOffline(false);

  await expect(
    asker.getByTestId('row-waitingFor').filter({ hasText: 'Forklift lease' }),
  ).toContainText('Answered · “Three”');
  await asker.getByRole('button', { name: 'Continue' }).click();
  await expectCounts(asker, [0, 1, 1, 0]);
});

test('a row is completed, postponed, delegated and chased', async ({ server, openAs }) => {
  const { companyId, alena, petr } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Payroll', due: dueIn(0), recurrenceRule: 'weekly' });
  const page = await openAs(alena);
  const storedTasks = async (): Promise<Task[]> => (await readChanges(alena, companyId)).tasks;

  await page.getByRole('button', { name: 'Complete Payroll' }).click();
  await expectCounts(page, [0, 1, 0, 0]);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expectCounts(page, [1, 0, 0, 0]);

  await act(page, 'Payroll', 'Postpone');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expectCounts(page, [0, 1, 0, 0]);

  await act(page, 'Payroll', 'Delegate');
  await page.getByRole('button', { name: /Petr.*This week: 0 min/ }).click();
  await expect(page.getByTestId('row-waitingFor')).toContainText('Not opened yet');
  await expect.poll(storedTasks).toMatchObject([{ assigneeId: petr.id, due: dueIn(1) }]);

  await page.getByRole('button', { name: 'Remind', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Remind', exact: true })).toHaveCount(0);
  await expect
    .poll(async () => (await readChanges(petr, companyId)).notifications.map(({ type }) => type))
    .toContain('reminder');
  await expectAccessible(page);
});

test('swiping left offers actions and swiping right completes', async ({ server, openAs }) => {
  const { companyId, alena } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Payroll', due: dueIn(0) });
  const page = await openAs(alena);

  await swipe(page.getByTestId('row-startNow'), -120);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await swipe(page.getByTestId('row-startNow'), 120);
  await page.getByRole('button', { name: 'Finished since yesterday' }).click();
  await page.getByRole('button', { name: 'Reopen Payroll' }).click();
  await expectCounts(page, [1, 0, 0, 0]);

  await page.getByTestId('row-startNow').getByText('Payroll').click();
  await expect(page).toHaveURL(/\/task\//);
});

test('overdue tasks move in one step and keep their times', async ({ server, openAs }) => {
  const { companyId, alena } = await createTeam(server);
  const timed = await createTask(alena, companyId, { due: dueIn(-2, '16:30') });
  await createTask(alena, companyId, { due: dueIn(-1) });
  const page = await openAs(alena);

  await expect(page.getByText('2 days late')).toBeVisible();
  await page.getByRole('button', { name: 'Move overdue to' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Tomorrow' }).click();
  await expectCounts(page, [0, 2, 0, 0]);
  await expect
    .poll(() => alena.send('GET', `/tasks/${timed.id}`))
    .toMatchObject({ due: dueIn(1, '16:30') });
});

test('a long section unfolds, stays so, and the strip jumps past it', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr } = await createTeam(server);
  for (let count = 0; count < 40; count++) await createTask(alena, companyId);
  const { id } = await createTask(petr, companyId);
  await petr.send('POST', `/tasks/${id}/input-requests`, {
    id: randomUUID(),
    toUserId: alena.id,
    question: 'Which one?',
  });
  const page = await openAs(alena);

  await page.getByRole('button', { name: '+37 more' }).click();
  await page.reload();
  await expect.poll(() => page.getByTestId('row-canWait').count()).toBeGreaterThan(3);
  await page.getByTestId('count-needs-decision').click();
  await expect(page.getByText('Which one?')).toBeInViewport();
  await expect(page.getByTestId('count-start-now')).toBeInViewport();
  // Petr's task is not Alena's own, so it offers no ring.
  await expect(
    page.getByTestId('row-needsDecision').getByRole('button', { name: /^Complete/ }),
  ).toHaveCount(0);
});

test("tomorrow's task moves up at midnight, offline", async ({ server, openAs }) => {
  const { companyId, alena } = await createTeam(server);
  await createTask(alena, companyId, { due: dueIn(1) });
  const page = await openAs(alena);
  await expectCounts(page, [0, 1, 0, 0]);
  await page.clock.install();
  await page.reload();
  await expectCounts(page, [0, 1, 0, 0]);

  await page.context().setOffline(true);
  await page.clock.fastForward('24:00:00');
  await expectCounts(page, [1, 0, 0, 0]);
});
