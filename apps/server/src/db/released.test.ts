/**
 * The fixtures in testing/releases are what installations of each release hold. They are never
 * regenerated or edited: when this test fails, mend the migration. A new release adds a folder.
 */
import { type Session } from '@baton/domain';
import { expect, onTestFinished, test } from 'vitest';

import { clientOf, createTask, startOnReleasedData } from '../testing';

test.each(['0.1.0'])('the data of %s opens whole and takes new work', async (version) => {
  const { server, witness } = await startOnReleasedData(version);
  onTestFinished(() => server.close());
  const { deviceKey, answers } = witness;
  const { token } = await clientOf(server).send<Session>('POST', '/auth/session', { deviceKey });
  const alena = clientOf(server, token);

  const found: Record<string, unknown> = {};
  for (const address of Object.keys(answers)) found[address] = await alena.send('GET', address);
  expect(found).toMatchObject(answers);

  const [company] = await alena.send<{ id: string }[]>('GET', '/companies');
  const task = await createTask(alena, company!.id);
  expect(await alena.send('GET', `/tasks/${task.id}`)).toEqual(task);
});
