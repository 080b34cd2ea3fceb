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
