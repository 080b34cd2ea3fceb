import { randomUUID } from 'node:crypto';

import { HOUR_MS, toInstant, wallClockAt } from '@baton/domain';
import { createTask, createTeam, readChanges } from '@baton/server/testing';

import { button, expect, test } from './support';

test('a timer forgotten for 13 hours is stopped at a corrected end', async ({ server, openAs }) => {
  const { companyId, alena } = await createTeam(server);
  const { id } = await createTask(alena, companyId);
  const start = (Math.floor(Date.now() / HOUR_MS) - 13) * HOUR_MS;
  await alena.send('POST', `/tasks/${id}/time-entries`, {
    id: randomUUID(),
    startedAt: toInstant(start),
  });
  const page = await openAs(alena, '/', { timezoneId: 'UTC' });

  const end = wallClockAt(start + 1.5 * HOUR_MS, 'UTC');
  await page.getByLabel('Date', { exact: true }).fill(end.day);
  await page.getByLabel('Time', { exact: true }).fill(end.time);
  await button(page, 'Stop timer').click();

  await expect
    .poll(async () => (await readChanges(alena, companyId)).timeEntries)
    .toMatchObject([{ minutes: 90 }]);
});

test('closing the question lasts until the next start, and Keep for 12 hours', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  const { id } = await createTask(alena, companyId);
  const startedAt = toInstant(Date.now() - 13 * HOUR_MS);
  await alena.send('POST', `/tasks/${id}/time-entries`, { id: randomUUID(), startedAt });
  const page = await openAs(alena, `/task/${id}`);
  const keep = button(page, 'Keep it running');
  const reopenAfter = async (hours: number) => {
    await page.clock.setFixedTime(Date.now() + hours * HOUR_MS);
    await page.reload();
    await expect(page.getByText('Delete task')).toBeAttached();
  };

  await button(page, 'Close').click();
  await expect(keep).toHaveCount(0);
  await reopenAfter(0);
  await keep.click();
  await reopenAfter(11);
  await expect(keep).toHaveCount(0);
  await reopenAfter(13);
  await expect(keep).toBeVisible();
});
