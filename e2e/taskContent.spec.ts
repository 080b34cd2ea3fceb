import { randomUUID } from 'node:crypto';

import { LIMITS } from '@baton/domain';
import { createTask, createTeam } from '@baton/server/testing';

import { button, expect, expectAccessible, shownText, test } from './support';

test('web addresses in notes and comments are links, and nothing else is', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr } = await createTeam(server);
  const address = `${server.url}/offer?page=2`;
  const { id } = await createTask(alena, companyId, { notes: `The offer (${address}).` });
  const body = `Updated: ${address}, not <b>this</b> or javascript:alert(1)`;
  await alena.send('POST', `/tasks/${id}/comments`, { id: randomUUID(), body });
  const page = await openAs(petr, `/task/${id}`);

  await expect(shownText(page, body)).toBeVisible();
  await expect(page.getByRole('link')).toHaveText([address, address]);
  await expectAccessible(page);
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link').last().click();
  await expect(await opened).toHaveURL(address);
  await expect(page).toHaveURL(`/task/${id}`);
});

test('a small file shows its size, and ends the refusal of the one before', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  const { id } = await createTask(alena, companyId);
  const page = await openAs(alena, `/task/${id}`);
  const attach = async (name: string, bytes: number) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add a file').click();
    await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.alloc(bytes) });
  };

  await attach('huge.txt', LIMITS.attachmentBytes + 1);
  await expect(shownText(page, 'The file was not attached')).toBeVisible();
  await attach('small.txt', 2048);
  await expect(button(page, /^small\.txt/)).toContainText('2 kB');
  expect(await shownText(page, 'The file was not attached').count()).toBe(0);
});
