import { type Task } from '@baton/domain';
import { createTask, createTeam, readChanges } from '@baton/server/testing';
import { type Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';

async function choose(page: Page, field: string, option: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${field}`) }).click();
  await page.getByRole('radio', { name: option }).click();
}

test('every field of a task can be edited, and an edit undone', async ({ server, openAs }) => {
  const { companyId, alena, petr } = await createTeam(server);
  const { id } = await createTask(alena, companyId);
  const stored = (): Promise<Task> => alena.send('GET', `/tasks/${id}`);
  const page = await openAs(alena, `/task/${id}`);

  await page.getByRole('textbox', { name: 'Title' }).fill('Sign the lease');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Three years');
  await choose(page, 'Assignee', 'Petr');
  await choose(page, 'Priority', 'Urgent');
  await choose(page, 'Repeats', 'Weekly');
  await choose(page, 'Estimate', '2 h');
  await page.getByRole('button', { name: /^Due date/ }).click();
  await page.getByLabel('Date', { exact: true }).fill('2031-03-10');
  await page.getByRole('switch', { name: 'At a set time' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await choose(page, 'Status', 'In progress');
  await expect.poll(stored).toMatchObject({
    title: 'Sign the lease',
    notes: 'Three years',
    assigneeId: petr.id,
    priority: 'urgent',
    recurrenceRule: 'weekly',
    estimateMinutes: 120,
    due: { day: '2031-03-10', time: '17:00' },
    status: 'in_progress',
  });

  await choose(page, 'Priority', 'Low');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: /^Priority/ })).toContainText('Urgent');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Delete task' }).click();
  await page.getByTestId('confirm').getByRole('button', { name: 'Delete' }).click();
  await expect.poll(async () => (await alena.request('GET', `/tasks/${id}`)).status).toBe(404);
  await page.goto(`/task/${id}`);
  await expect(page.getByText('This task no longer exists')).toBeVisible();
});

test('half-typed text survives a reload, and leaving saves it', async ({ server, openAs }) => {
  const { companyId, alena } = await createTeam(server);
  const { id } = await createTask(alena, companyId);
  const page = await openAs(alena, `/task/${id}`);
  const notes = page.getByRole('textbox', { name: 'Notes' });
  const comment = page.getByRole('textbox', { name: 'Add a comment' });

  await comment.fill('Nearly there');
  await notes.fill('Call first');
  await page.reload();
  await expect(comment).toHaveValue('Nearly there');
  await expect(notes).toHaveValue('Call first');

  await page.getByRole('button', { name: 'Send comment' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect
    .poll(() => alena.send('GET', `/tasks/${id}/comments`))
    .toMatchObject([{ body: 'Nearly there' }]);
  await expect.poll(() => alena.send('GET', `/tasks/${id}`)).toMatchObject({ notes: 'Call first' });
});

test('a question reaches a colleague who may answer but not edit', async ({ server, openAs }) => {
  const { companyId, petr, eva } = await createTeam(server);
  const { id } = await createTask(petr, companyId);
  const asker = await openAs(petr, `/task/${id}`);
  const asked = await openAs(eva, '/notifications');

  await asker.getByRole('button', { name: 'Request input from' }).click();
  await asker.getByRole('dialog').getByRole('button', { name: 'Request input from' }).click();
  await asker.getByRole('radio', { name: 'Eva' }).click();
  await asker.getByRole('textbox', { name: 'Question' }).fill('Which supplier?');
  await asker.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(asked.getByRole('img', { name: 'Unread' })).toBeVisible();
  await expectAccessible(asked);
  await asked.getByRole('button', { name: 'Petr asked for your input' }).click();
  await expect(asked.getByText('Only its creator, its assignee')).toBeVisible();
  await expect(asked.getByRole('button', { name: 'Delete task' })).toHaveCount(0);
  await asked.getByRole('textbox', { name: 'Your answer' }).fill('The one in Linz');
  await asked.getByRole('button', { name: 'Send answer' }).click();

  const status = asker.getByRole('button', { name: /^Status/ });
  await expect(asker.getByText('The one in Linz')).toBeVisible();
  await expect(status).toContainText('Waiting');
  await asker.getByRole('button', { name: 'Continue' }).click();
  await expect(status).toContainText('Open');
  expect((await readChanges(eva, companyId)).notifications).toMatchObject([{ read: true }]);
});

test('opening marks a task seen, and a second timer stops the first', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr } = await createTeam(server);
  const first = await createTask(alena, companyId, { assigneeId: petr.id });
  const second = await createTask(petr, companyId, { title: 'Count the pallets' });
  const page = await openAs(petr, `/task/${first.id}`);

  await page.getByRole('button', { name: 'Start timer' }).click();
  await expect(page.getByRole('button', { name: 'Stop timer' })).toBeVisible();
  await page.goto(`/task/${second.id}`);
  await page.getByRole('button', { name: 'Start timer' }).click();

  await expect
    .poll(async () => {
      const { timeEntries } = await readChanges(petr, companyId);
      return Object.fromEntries(timeEntries.map(({ taskId, endedAt }) => [taskId, endedAt]));
    })
    .toEqual({ [first.id]: expect.any(String), [second.id]: null });
  expect((await alena.send<Task>('GET', `/tasks/${first.id}`)).seenAt).not.toBeNull();
});
