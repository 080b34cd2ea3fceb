import { randomUUID } from 'node:crypto';

import { HOUR_MS, LIMITS, type Task } from '@baton/domain';
import { createTask, createTeam, readChanges } from '@baton/server/testing';

import {
  button,
  choose,
  confirm,
  expect,
  expectAccessible,
  field,
  goOffline,
  shownText,
  test,
} from './support';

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
  await confirm(page, 'Delete');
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

test('a pasted text that is too long is kept whole until it is shortened', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  const { id } = await createTask(alena, companyId);
  const page = await openAs(alena, `/task/${id}`);
  const tooLong = 'x'.repeat(LIMITS.notes + 1);

  await field(page, 'Notes').fill(tooLong);
  await field(page, 'Add a comment').fill(tooLong);
  await expect(shownText(page, 'Shorten it to 5,000 characters')).toBeVisible();
  await expect(shownText(page, '5,001 / 2,000')).toBeVisible();
  await expect(button(page, 'Send comment')).toBeDisabled();
  await page.reload();
  await expect(field(page, 'Notes')).toHaveValue(tooLong);

  await field(page, 'Notes').fill(tooLong.slice(1));
  await button(page, 'Save').click();
  await expect
    .poll(() => alena.send('GET', `/tasks/${id}`))
    .toMatchObject({ notes: tooLong.slice(1) });
});

test('a colleague who is asked may answer but not edit, and Continue resumes', async ({
  server,
  openAs,
}) => {
  const { companyId, petr, eva } = await createTeam(server);
  const { id } = await createTask(petr, companyId);
  const question = { id: randomUUID(), toUserId: eva.id, question: 'Which supplier?' };
  await petr.send('POST', `/tasks/${id}/input-requests`, question);
  const [asker, asked] = await Promise.all([
    openAs(petr, `/task/${id}`),
    openAs(eva, '/notifications'),
  ]);

  await expect(asked.getByRole('img', { name: 'Unread' })).toBeVisible();
  await expectAccessible(asked);
  await button(asked, /Petr asked for your input/).click();
  await expect(shownText(asked, 'Only its creator, its assignee')).toBeVisible();
  await expect(button(asked, 'Delete task')).toHaveCount(0);
  await field(asked, 'Your answer').fill('The one in Linz');
  await button(asked, 'Send answer').click();

  await expect(button(asker, /^Status/)).toContainText('Waiting');
  await button(asker, 'Continue').click();
  await expect(button(asker, /^Status/)).toContainText('Open');
  expect((await readChanges(eva, companyId)).notifications).toMatchObject([{ read: true }]);
});

test('opening marks a task seen, and a timer runs on while the app is closed offline', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr } = await createTeam(server);
  const { id } = await createTask(alena, companyId, { assigneeId: petr.id });
  const page = await openAs(petr, `/task/${id}`);
  await expect
    .poll(async () => (await alena.send<Task>('GET', `/tasks/${id}`)).seenAt)
    .not.toBeNull();
  const start = Date.now() - 3 * HOUR_MS;

  await goOffline(page);
  await page.clock.setFixedTime(start);
  await button(page, 'Start timer').click();
  await page.clock.setFixedTime(start + 1.5 * HOUR_MS);
  await page.reload();
  await button(page, 'Stop timer').click();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await readChanges(petr, companyId)).timeEntries)
    .toMatchObject([{ minutes: 90 }]);
});

test("saving over a colleague's change to the same text says so", async ({ server, openAs }) => {
  const { companyId, alena, petr } = await createTeam(server);
  const { id } = await createTask(alena, companyId, { assigneeId: petr.id, notes: 'Call' });
  const page = await openAs(alena, `/task/${id}`);
  const banner = shownText(page, 'was updated elsewhere');
  const petrEdits = async (title: string, notes?: string) => {
    await petr.send('PATCH', `/tasks/${id}`, { title, notes });
    await expect(field(page, 'Title')).toHaveValue(title);
  };
  const saveNotes = async (notes: string) => {
    await button(page, 'Save').click();
    await expect(field(page, 'Notes')).toHaveValue(notes);
    await expect.poll(() => alena.send('GET', `/tasks/${id}`)).toMatchObject({ notes });
  };

  await field(page, 'Notes').fill('Call first');
  await petrEdits('Another field');
  await saveNotes('Call first');
  await expect(banner).toHaveCount(0);

  await field(page, 'Notes').fill('Call first, or not');
  await petrEdits('Text left as it was', 'Write');
  await field(page, 'Notes').fill('Call first');
  await saveNotes('Write');
  await expect(banner).toHaveCount(0);

  await field(page, 'Notes').fill('Write today');
  await petrEdits('The same field', 'Write tomorrow');
  await saveNotes('Write today');
  await expect(banner).toBeVisible();
});

test('undoing a change of status brings back the answer it settled', async ({ server, openAs }) => {
  const { companyId, petr, eva } = await createTeam(server);
  const { id } = await createTask(petr, companyId);
  const question = { id: randomUUID(), toUserId: eva.id, question: 'Which supplier?' };
  await petr.send('POST', `/tasks/${id}/input-requests`, question);
  await eva.send('POST', `/input-requests/${question.id}/answer`, { answer: 'Linz' });
  const stored = () => readChanges(petr, companyId);
  const page = await openAs(petr, `/task/${id}`);

  await choose(page, 'Status', 'Done');
  await expect.poll(stored).toMatchObject({ inputRequests: [{ settledAt: expect.any(String) }] });
  await button(page, 'Undo').click();
  await expect
    .poll(stored)
    .toMatchObject({ tasks: [{ status: 'waiting' }], inputRequests: [{ settledAt: null }] });
  await expect(button(page, 'Continue')).toBeVisible();
});

test("whoever may edit a task may withdraw a colleague's question", async ({ server, openAs }) => {
  const { companyId, alena, petr, eva } = await createTeam(server);
  const { id } = await createTask(petr, companyId);
  const question = { id: randomUUID(), toUserId: eva.id, question: 'Which supplier?' };
  await petr.send('POST', `/tasks/${id}/input-requests`, question);
  const asked = await openAs(eva, `/task/${id}`);
  await expect(field(asked, 'Your answer')).toBeVisible();
  await expect(button(asked, /^Withdraw/)).toHaveCount(0);

  const administrator = await openAs(alena, `/task/${id}`);
  await button(administrator, /^Withdraw/).click();
  await confirm(administrator, 'Withdraw');
  await expect(shownText(asked, 'Which supplier?')).toHaveCount(0);
});
