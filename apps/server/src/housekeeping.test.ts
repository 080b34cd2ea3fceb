import { DAY_MS, MINUTE_MS } from '@baton/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createTeam, readChanges, startTestServer } from './testing';
import { eventually } from './testing/listening';
import { NOW } from './testing/suite';

test('a sweep that fails does not stop those after it', async () => {
  const timers = vi.spyOn(globalThis, 'setInterval');
  onTestFinished(() => timers.mockRestore());
  const server = await startTestServer({ now: NOW, logLevel: 'silent' });
  onTestFinished(() => server.close());
  const { companyId, alena } = await createTeam(server);
  // Only the first sweep, that of deadlines, names this column.
  await sql`alter table tasks rename column "dueAt" to "lost"`.execute(server.context.db);

  server.setNow(NOW + 14 * DAY_MS);
  for (const [tick, interval] of timers.mock.calls) if (interval === MINUTE_MS) tick();
  await eventually(async () => {
    const { company } = await readChanges(alena, companyId);
    expect(company.subscriptionStatus).toBe('expired');
  });
});
