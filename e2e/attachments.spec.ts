import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { LIMITS } from '@baton/domain';
import { createTask, createTeam } from '@baton/server/testing';
import { type Page } from '@playwright/test';

import { button, expect, shownText, test } from './support';

async function attach(page: Page, name: string, buffer: Buffer) {
  const path = test.info().outputPath(name);
  await writeFile(path, buffer);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a file').click();
  await (await chooser).setFiles(path);
}

test('a file reaches a colleague whole, and an oversize one is refused', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr } = await createTeam(server);
  const { id } = await createTask(alena, companyId);
  const sender = await openAs(alena, `/task/${id}`);
  const reader = await openAs(petr, `/task/${id}`);

  await attach(sender, 'Smlouva č. 7.txt', Buffer.from('Příliš žluťoučký'));
  const download = reader.waitForEvent('download');
  await button(reader, /^Smlouva č\. 7\.txt/).click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe('Příliš žluťoučký');

  await attach(sender, 'huge.txt', Buffer.alloc(LIMITS.attachmentBytes + 1));
  await expect(shownText(sender, 'The file was not attached')).toBeVisible();

  await button(sender, 'Remove Smlouva č. 7.txt').click();
  await button(sender, 'Remove').click();
  await expect(shownText(reader, 'Smlouva')).toHaveCount(0);
});

test('a refused download names its cause', async ({ server, openAs }) => {
  const { companyId, alena } = await createTeam(server);
  const { id } = await createTask(alena, companyId);
  const page = await openAs(alena, `/task/${id}`);
  await attach(page, 'offer.txt', Buffer.from('Offer'));
  await expect(button(page, /^offer\.txt/)).toBeVisible();

  await rm(join(server.context.config.dataDir, 'attachments'), { recursive: true });
  await button(page, /^offer\.txt/).click();
  await expect(page.getByTestId('toast')).toContainText('This no longer exists.');
});
