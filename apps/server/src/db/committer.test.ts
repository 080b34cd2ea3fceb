import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { expect, test } from 'vitest';

import { createCompany, createTask, createTeam, readChanges, signIn } from '../testing';
import { hasPostgres } from '../testing/scratchDatabase';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();

async function twoCompanies() {
  const { companyId: acme, alena } = await createTeam(server);
  const bruno = await signIn(server, 'Bruno');
  return { acme, alena, bruno, beta: (await createCompany(bruno, 'Beta')).id };
}

test('of two companies that give a task the same id at once, one is refused', async () => {
  const { acme, alena, beta, bruno } = await twoCompanies();
  const ids = Array.from({ length: 20 }, () => randomUUID());
  for (const id of ids) {
    const answers = await Promise.all([
      alena.request('POST', '/tasks', { id, companyId: acme, title: acme }),
      bruno.request('POST', '/tasks', { id, companyId: beta, title: beta }),
    ]);
    expect(answers.flatMap(({ body }) => body.code ?? [])).toEqual(['id_taken']);
  }
  const pages = [await readChanges(alena, acme), await readChanges(bruno, beta)];
  const tasks = pages.flatMap((page) => page.tasks);
  expect(tasks.map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(tasks.filter(({ title, companyId }) => title !== companyId)).toEqual([]);
});

test('work that names one company cannot save to another', async () => {
  const { acme, beta, bruno } = await twoCompanies();
  const { revision } = await readChanges(bruno, beta);
  await expect(server.context.commit(({ save }) => save(beta, {}), acme)).rejects.toThrow('locked');
  expect((await readChanges(bruno, beta)).revision).toBe(revision);
});

test.runIf(hasPostgres)('a slow write holds up wider work, but no other company', async () => {
  const { acme, beta, bruno } = await twoCompanies();
  const signals = new EventEmitter();
  const order: string[] = [];
  const slow = server.context.commit(async () => {
    signals.emit('started');
    await once(signals, 'finish');
    order.push('slow');
  }, acme);
  await once(signals, 'started');

  await createTask(bruno, beta);
  order.push('other company');
  const wider = server.context.commit(async () => order.push('wider'));
  await readChanges(bruno, beta);
  signals.emit('finish');

  await Promise.all([slow, wider]);
  expect(order).toEqual(['other company', 'slow', 'wider']);
});
