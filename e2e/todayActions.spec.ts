import { type NotificationType } from '@baton/domain';
import { type Client, createTask, createTeam, readChanges } from '@baton/server/testing';
import { type Locator, type Page } from '@playwright/test';

import { button, expect, expectAccessible, field, test } from './support';
import { act, ask, dueIn, expectCounts, row } from './support/today';

const undo = (page: Page): Promise<void> => button(page, 'Undo').click();

async function swipe(target: Locator, distance: number): Promise<void> {
  const { mouse } = target.page();
  await target.hover({ position: { x: 170, y: 20 } });
  const box = await target.boundingBox();
  if (!box) throw new Error('The row is not on screen');
  await mouse.down();
  await mouse.move(box.x + 170 + distance, box.y + 20, { steps: 10 });
  await mouse.up();
}

async function expectAlerts(
  reader: Client,
  companyId: string,
  types: NotificationType[],
): Promise<void> {
  await expect
    .poll(async () =>
      (await readChanges(reader, companyId)).notifications.map(({ type }) => type).sort(),
    )
    .toEqual(types);
}

test('completing, postponing and delegating are each undone, and leave no successor', async ({
  server,
  openAs,
}) => {
  const { companyId, petr, eva } = await createTeam(server);
  const due = dueIn(0, '23:59');
  await createTask(petr, companyId, { title: 'Payroll', due, recurrenceRule: 'weekly' });
  const page = await openAs(petr);
  const stored = async () => (await readChanges(petr, companyId)).tasks;

  await button(page, 'Complete Payroll').click();
  await undo(page);
  await expectCounts(page, [1, 0, 0, 0]);

  await act(page, 'Payroll', 'Postpone');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expectCounts(page, [0, 1, 0, 0]);
  await expect(row(page, 'Payroll')).toContainText('Tomorrow 23:59');
  await undo(page);

  await act(page, 'Payroll', 'Delegate');
  await button(page, /Eva.*0 min due by .* available/).click();
  await expect.poll(stored, { intervals: [50] }).toMatchObject([{ assigneeId: eva.id }]);
  await undo(page);
  await expect.poll(stored).toMatchObject([{ assigneeId: petr.id, status: 'open', due }]);
});

test('a swipe or a long press acts on a row, a short pull does not, and a tap opens it', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Payroll', priority: 'urgent' });
  const page = await openAs(alena);
  const payroll = row(page, 'Payroll');
  const menu = page.getByRole('dialog');
  const expectMenu = async (): Promise<void> => {
    await expect(menu).toContainText('PostponeDelegateRequest input');
    await menu.getByRole('button', { name: 'Close' }).click();
  };

  await payroll.getByText('Payroll').hover();
  await page.mouse.down();
  await menu.waitFor();
  await page.mouse.up();
  await expectAccessible(page);
  await expectMenu();
  await swipe(payroll, 40);
  await swipe(payroll, -120);
  await expectMenu();
  await expectCounts(page, [1, 0, 0, 0]);
  await swipe(payroll, 120);
  await expectCounts(page, [0, 0, 0, 0]);
  await undo(page);

  await payroll.getByText('Payroll').click();
  await expect(page).toHaveURL(/\/task\//);
});

test("a colleague's task offers me only its question", async ({ server, openAs }) => {
  const { companyId, petr, eva } = await createTeam(server);
  await ask(petr, (await createTask(petr, companyId, { title: 'Lease' })).id, eva.id, 'Which one?');
  const page = await openAs(eva);
  await swipe(row(page, 'Lease'), 120);
  await expect(row(page, 'Lease')).toContainText(/Petr\sasked.*Which one\?/);
  await expect(button(page, /^(Complete|Actions for) Lease/)).toHaveCount(0);
  await expectCounts(page, [0, 0, 0, 1]);
});

test('overdue tasks move in one step, keep their times, and move back', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Payroll', due: dueIn(-2, '16:30') });
  await createTask(alena, companyId, { due: dueIn(-1) });
  const page = await openAs(alena);

  await button(page, 'Move overdue to…').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Tomorrow' }).click();
  await expectCounts(page, [0, 2, 0, 0]);
  await expect(row(page, 'Payroll')).toContainText('Tomorrow 16:30');
  await undo(page);
  await expect(row(page, 'Payroll')).toContainText('2 days late');
  await expectCounts(page, [2, 0, 0, 0]);
});

test('Remind notifies the person, and returns four hours later', async ({ server, openAs }) => {
  const { companyId, alena, petr } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Customs', assigneeId: petr.id });
  const page = await openAs(alena);
  await expectCounts(page, [0, 0, 1, 0]);
  await page.clock.install();
  await page.reload();

  await act(page, 'Customs', 'Remind');
  await expectAlerts(petr, companyId, ['assigned', 'reminder']);
  await page.clock.fastForward('03:55:00');
  await expect(row(page, 'Customs')).toContainText('reminded 3 hours ago');
  await expect(button(page, 'Remind')).toHaveCount(0);
  await page.clock.fastForward('00:10:00');
  await expect(button(page, 'Remind')).toBeVisible();
});

test('a sheet names its action and its task, and an earlier toast waits behind it', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  for (const title of ['Payroll', 'Lease']) await createTask(alena, companyId, { title });
  const page = await openAs(alena);
  for (const name of ['Postpone', 'Delegate', 'Request input']) {
    await act(page, 'Payroll', name);
    await expect(page.getByRole('dialog', { name })).toContainText(`${name}Payroll`);
    await button(page, 'Close').click();
  }

  await button(page, 'Complete Lease').click();
  await expect(page.getByTestId('toast')).toBeVisible();
  await button(page, 'Actions for Payroll').click();
  await expect(page.getByTestId('toast')).toHaveCount(0, { timeout: 2000 });
  await button(page, 'Close').click();
  await button(page, 'Undo').click();
  await expectCounts(page, [0, 2, 0, 0]);
});

test('a question is undone with its text kept, asked again and withdrawn', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Lease' });
  const page = await openAs(alena);
  const openForm = async (): Promise<void> => {
    await act(page, 'Lease', 'Request input');
    await page.getByRole('dialog').getByRole('button', { name: 'Request input from' }).click();
    await page.getByRole('radio', { name: 'Petr' }).click();
  };
  const send = (): Promise<void> =>
    page.getByRole('dialog').getByRole('button', { name: 'Send' }).click();

  await openForm();
  await field(page, 'Question').fill('One year or three?');
  await send();
  await undo(page);
  await expectCounts(page, [0, 1, 0, 0]);

  await openForm();
  await expect(field(page, 'Question')).toHaveValue('One year or three?');
  await send();
  await expect(row(page, 'Lease')).toContainText('Asked Petr');
  await expectAlerts(petr, companyId, ['input_requested']);
  await act(page, 'Lease', 'Withdraw');
  await expectCounts(page, [0, 1, 0, 0]);
  await expectAlerts(petr, companyId, []);
});

test('a question is answered in its row, offline; the answer and Continue are undone', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr } = await createTeam(server);
  const { id } = await createTask(alena, companyId, { title: 'Lease' });
  await ask(alena, id, petr.id, 'One year or three?');
  const [asker, asked] = await Promise.all([openAs(alena), openAs(petr)]);
  const answer = field(asked, 'Your answer');

  await answer.fill('One');
  await createTask(alena, companyId, {
    assigneeId: petr.id,
    status: 'needs_decision',
    due: dueIn(0),
  });
  await expectCounts(asked, [0, 0, 0, 2]);
  await expect(answer).toHaveValue('One');
  await expect(answer).toBeFocused();
  await expectAccessible(asked);

  await asked.context().setOffline(true);
  await button(asked, 'Send answer').click();
  await undo(asked);
  await expect(answer).toHaveValue('One');
  await answer.fill('Three');
  await button(asked, 'Send answer').click();
  await expectCounts(asked, [0, 0, 0, 1]);
  await asked.context().setOffline(false);

  await expect(row(asker, 'Lease')).toContainText('Answered · “Three”');
  await button(asker, 'Continue').click();
  await expectCounts(asker, [0, 1, 1, 0]);
  await undo(asker);
  await expect(row(asker, 'Lease')).toContainText('Answered · “Three”');
  await expectCounts(asker, [0, 0, 2, 0]);
});

test('a task that needs a decision is cancelled, asked about or started', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  await createTask(alena, companyId, { status: 'needs_decision' });
  const page = await openAs(alena);

  await button(page, 'Cancel task').click();
  await expectCounts(page, [0, 0, 0, 0]);
  await undo(page);
  await button(page, 'Ask someone').click();
  await expect(field(page, 'Question')).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Start').click();
  await expectCounts(page, [0, 1, 0, 0]);
});

test('on a Sunday, Tomorrow and Next week are different Mondays', async ({ server, openAs }) => {
  const { companyId, alena } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Payroll' });
  const page = await openAs(alena);
  await row(page, 'Payroll').waitFor();
  await page.clock.install({ time: '2027-01-10T10:00:00+01:00' });
  await page.reload();
  await act(page, 'Payroll', 'Postpone');
  await expect(page.getByRole('radio', { name: 'Tomorrow' })).toContainText('11 Jan');
  await expect(page.getByRole('radio', { name: 'Next week' })).toContainText('18 Jan');
});
