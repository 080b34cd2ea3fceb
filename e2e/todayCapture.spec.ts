import { createTeam, readChanges } from '@baton/server/testing';

import { button, capture, choose, expect, field, test } from './support';
import { expectCounts, row } from './support/today';

test("edits to a draft's title and chips survive a restart", async ({ server, openAs }) => {
  const { companyId, alena, eva } = await createTeam(server);
  const page = await openAs(alena);
  await capture(page, 'Petr to call the bank');
  await expect(button(page, 'Repeats: Does not repeat')).toBeVisible();
  await field(page, 'Title').fill('Call the bank about the loan');
  await choose(page, 'Assignee', 'Eva');
  await choose(page, 'Priority', 'High');

  await page.reload();
  await button(page, 'Create').click();
  await expect
    .poll(async () => (await readChanges(alena, companyId)).tasks)
    .toMatchObject([
      { title: 'Call the bank about the loan', assigneeId: eva.id, priority: 'high' },
    ]);
  await page.reload();
  await expect(field(page, 'New task')).toHaveValue('');
});

test('a sentence saved offline says so in its row, and its toast covers no control', async ({
  server,
  openAs,
}) => {
  const { alena } = await createTeam(server);
  const page = await openAs(alena);
  await expectCounts(page, [0, 0, 0, 0]);
  await page.context().setOffline(true);
  await capture(page, 'Call the bank');

  const toast = (await page.getByTestId('toast').boundingBox())!;
  const strip = (await page.getByTestId('count-start-now').boundingBox())!;
  const sentence = (await field(page, 'New task').boundingBox())!;
  expect(toast.y).toBeGreaterThan(strip.y + strip.height);
  expect(toast.y + toast.height).toBeLessThan(sentence.y);
  await expect(row(page, 'Call the bank')).toContainText(
    'Saved as typed (unparsed) · General · Not sent yet',
  );
});

test('a discarded draft can be brought back, but never over a new sentence', async ({
  server,
  openAs,
}) => {
  const { alena } = await createTeam(server);
  const page = await openAs(alena);
  await capture(page, 'Petr to call the bank');
  await button(page, 'Discard').click();
  await button(page, 'Undo').click();
  await expect(field(page, 'Title')).toHaveValue('Call the bank');

  await button(page, 'Discard').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await field(page, 'New task').fill('Order toner');
  // The toast would leave by itself after six seconds.
  await expect(button(page, 'Undo')).toBeHidden({ timeout: 3000 });
  await expect(field(page, 'New task')).toHaveValue('Order toner');
});
