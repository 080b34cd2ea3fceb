import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createTask, createTeam, readChanges } from '../../testing';
import { serverForSuite } from '../../testing/suite';

const server = serverForSuite();

/** Petr asks Eva about a task that he has started. */
async function askEva() {
  const { companyId, petr, eva } = await createTeam(server);
  const task = await createTask(petr, companyId, { status: 'in_progress' });
  const id = randomUUID();
  await petr.send('POST', `/tasks/${task.id}/input-requests`, {
    id,
    toUserId: eva.id,
    question: 'Which?',
  });
  const path = `/input-requests/${id}`;
  return {
    petr,
    eva,
    path,
    taskId: task.id,
    answer: () => eva.send('POST', `${path}/answer`, { answer: 'The first' }),
    settle: () => petr.send('POST', `/tasks/${task.id}/continue`),
    seenBy: (person: typeof petr) => readChanges(person, companyId),
  };
}

test("an answer parks the asker's task until they continue", async () => {
  const { petr, eva, path, taskId, answer, settle } = await askEva();
  await answer();
  expect((await eva.request('POST', `${path}/answer`, { answer: 'No' })).status).toBe(409);
  expect((await petr.send('GET', `/tasks/${taskId}`)).status).toBe('waiting');
  expect((await settle()).status).toBe('in_progress');
});

test('a withdrawn question takes its unread notification with it', async () => {
  const { petr, eva, path, seenBy } = await askEva();
  expect((await seenBy(eva)).notifications).toMatchObject([{ type: 'input_requested' }]);
  await petr.send('DELETE', path);
  expect(await seenBy(eva)).toMatchObject({ inputRequests: [], notifications: [] });
});

test('a retracted answer reopens the question and resumes the task', async () => {
  const { petr, eva, path, answer, seenBy } = await askEva();
  await answer();
  expect((await petr.request('DELETE', `${path}/answer`)).status).toBe(403);
  await eva.send('DELETE', `${path}/answer`);
  expect(await seenBy(petr)).toMatchObject({
    tasks: [{ status: 'in_progress' }],
    inputRequests: [{ status: 'open', answer: null }],
    notifications: [],
  });
});

test('an answer that the asker has acted on stands', async () => {
  const { petr, eva, path, answer, settle, seenBy } = await askEva();
  await answer();
  await settle();
  expect((await eva.request('DELETE', `${path}/answer`)).body).toMatchObject({
    code: 'already_answered',
  });
  expect((await seenBy(petr)).inputRequests).toMatchObject([{ answer: 'The first' }]);
});

test('undoing Continue parks the task again, and Continue still resumes it', async () => {
  const { petr, path, answer, settle, seenBy } = await askEva();
  await answer();
  await settle();
  await petr.send('DELETE', `${path}/settlement`);
  expect(await seenBy(petr)).toMatchObject({
    tasks: [{ status: 'waiting' }],
    inputRequests: [{ settledAt: null }],
  });
  expect(await settle()).toMatchObject({ status: 'in_progress' });
});

test("answering gives no right to undo the asker's last edit", async () => {
  const { petr, eva, taskId, answer } = await askEva();
  await petr.send('PATCH', `/tasks/${taskId}`, { title: 'Sign the contract' });
  await answer();
  const undo = await eva.request('PATCH', `/tasks/${taskId}`, { title: 'Send the contract' });
  expect(undo.body.code).toBe('forbidden');
});
