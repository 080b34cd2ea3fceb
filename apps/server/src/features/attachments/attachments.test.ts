import { existsSync, readdirSync } from 'node:fs';
import { Readable } from 'node:stream';

import { type Attachment, DAY_MS, LIMITS } from '@baton/domain';
import { expect, test } from 'vitest';

import { createTask, createTeam, fileForm, readChanges } from '../../testing';
import { serverForSuite } from '../../testing/suite';
import { filePathOf, removeFile, storeFile, sweepAttachmentFiles } from './files';

const server = serverForSuite();
const storedFiles = () => readdirSync(filePathOf(server.context.config, ''));

test('a file keeps its name and content, and downloads without running', async () => {
  const { companyId, alena, petr } = await createTeam(server);
  const task = await createTask(alena, companyId);
  const attachment = await alena.send<Attachment>(
    'POST',
    `/tasks/${task.id}/attachments`,
    fileForm('Nabídka 見積.html', '<p>Offer'),
  );
  const { body, headers } = await petr.request('GET', `/attachments/${attachment.id}`);
  expect(attachment).toMatchObject({ fileName: 'Nabídka 見積.html', sizeBytes: 8 });
  expect(body).toBe('<p>Offer');
  expect(headers.get('content-disposition')).toMatch(/^attachment;/);
  expect(headers.get('content-security-policy')).toContain('sandbox');
});

test.each([
  ['Nab%C3%ADdka%201.pdf', 'Nabídka 1.pdf'],
  ['50% off.pdf', '50% off.pdf'],
  ['a%2Fb%0A.pdf', 'a_b.pdf'],
])('a file sent as %s is named %s', async (sent, fileName) => {
  const { companyId, alena } = await createTeam(server);
  const { id } = await createTask(alena, companyId);
  expect(await alena.send('POST', `/tasks/${id}/attachments`, fileForm(sent, 'A'))).toMatchObject({
    fileName,
  });
});

test('one byte over the limit is refused and leaves nothing on disk', async () => {
  const { companyId, alena } = await createTeam(server);
  const task = await createTask(alena, companyId);
  const upload = (size: number) =>
    alena.request('POST', `/tasks/${task.id}/attachments`, fileForm('scan', new Uint8Array(size)));
  expect((await upload(LIMITS.attachmentBytes)).status).toBe(200);
  const before = storedFiles();
  expect(await upload(LIMITS.attachmentBytes + 1)).toMatchObject({
    status: 413,
    body: { code: 'file_too_large' },
  });
  expect(storedFiles()).toEqual(before);
});

test('an attachment whose file is gone is not found', async () => {
  const { companyId, alena } = await createTeam(server);
  const task = await createTask(alena, companyId);
  const { id, storageKey } = await alena.send<Attachment>(
    'POST',
    `/tasks/${task.id}/attachments`,
    fileForm('a', 'A'),
  );
  await removeFile(server.context.config, storageKey);
  expect(await alena.request('GET', `/attachments/${id}`)).toMatchObject({
    body: { code: 'not_found' },
  });
});

test("the sweep removes a deleted task's files and no others", async () => {
  const { companyId, alena } = await createTeam(server);
  const tasks = [await createTask(alena, companyId), await createTask(alena, companyId)];
  const attachments = await Promise.all(
    tasks.map(({ id }) =>
      alena.send<Attachment>('POST', `/tasks/${id}/attachments`, fileForm('a', 'A')),
    ),
  );
  await alena.send('DELETE', `/tasks/${tasks[0]!.id}`);
  server.setNow(Date.now() + DAY_MS);
  await sweepAttachmentFiles(server.context);
  expect(
    attachments.map(({ storageKey }) => existsSync(filePathOf(server.context.config, storageKey))),
  ).toEqual([false, true]);
});

test('the sweep spares files that this database never held', async () => {
  const { storageKey } = await storeFile(server.context.config, Readable.from('From before'));
  server.setNow(Date.now() + DAY_MS);
  await sweepAttachmentFiles(server.context);
  expect(existsSync(filePathOf(server.context.config, storageKey))).toBe(true);
});

test.each([1, 500_000])('two files of %i bytes in one upload are both refused', async (size) => {
  const { companyId, alena } = await createTeam(server);
  const { id } = await createTask(alena, companyId);
  const upload = (form: FormData) => alena.request('POST', `/tasks/${id}/attachments`, form);
  await upload(fileForm('first', 'A'));
  const before = storedFiles();
  const form = fileForm('second', new Uint8Array(size));
  form.append('file', new Blob([new Uint8Array(size)]), 'third');
  expect(await upload(form)).toMatchObject({
    status: 400,
    body: { code: 'invalid_input', message: expect.stringContaining('one file') },
  });
  expect((await readChanges(alena, companyId)).attachments).toMatchObject([{ fileName: 'first' }]);
  expect(storedFiles()).toEqual(before);
});
