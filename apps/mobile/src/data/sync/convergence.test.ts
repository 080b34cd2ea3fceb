import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { type Task } from '@baton/domain';
import { startTestServer } from '@baton/server/testing';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import * as data from '../index';
import { startCompany, until } from '../testing/testDevice';

const ACTIONS = [
  'create',
  'edit',
  'edit',
  'comment',
  'loseReply',
  'cut',
  'reconnect',
  'restart',
] as const;
// Each device edits a field of its own, so the final value is known whatever the interleaving.
const EDITS = [
  (step: number) => ({ title: `Title ${step}` }),
  (step: number) => ({ notes: `Notes ${step}` }),
  (step: number) => ({ estimateMinutes: step }),
];

const steps = fc.array(
  fc.record({ who: fc.nat(2), action: fc.constantFrom(...ACTIONS), pauseMs: fc.nat(15) }),
  { minLength: 20, maxLength: 40 },
);

test('devices converge through lost replies, restarts and reconnects, with nothing lost or doubled', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());

  const converges = fc.asyncProperty(steps, async (script) => {
    const devices = await startCompany(server.url, ['Alena', 'Petr', 'Eva']);
    onTestFinished(() => devices.forEach((device) => device.close()));
    const [alena, petr, eva] = devices;
    const shared = petr.create('Shared', { assigneeId: eva.userId });
    await until(() => devices.forEach((device) => expect(device.task(shared)).toBeDefined()));
    await Promise.all(devices.map((device) => device.settled()));

    const taskIds = [shared];
    const commentIds: string[] = [];
    const finalFields = {};
    for (const [step, { who, action, pauseMs }] of script.entries()) {
      const device = devices[who];
      if (action === 'create')
        taskIds.push(device.create(`Task ${step}`, { assigneeId: alena.userId }));
      if (action === 'edit') {
        Object.assign(finalFields, EDITS[who](step));
        device.edit(shared, EDITS[who](step));
        expect(device.task(shared)).toMatchObject(EDITS[who](step));
      }
      if (action === 'comment') {
        const comment = { id: randomUUID(), body: `Comment ${step}` };
        commentIds.push(comment.id);
        device.write({ type: 'comment.add', taskId: shared, comment });
      }
      if (action === 'loseReply') device.network.loseNextReply();
      if (action === 'cut') device.network.cut();
      if (action === 'reconnect') device.reconnect();
      if (action === 'restart') await device.restart().then(device.companyLoaded);
      await pause(pauseMs);
    }
    devices.forEach((device) => device.reconnect());
    await Promise.all(devices.map((device) => device.settled()));

    const stored = await Promise.all(taskIds.map((id) => alena.call<Task>('GET', `/tasks/${id}`)));
    expect(stored[0]).toMatchObject(finalFields);
    for (const device of devices) {
      await until(() => {
        device.dispatch(data.refresh());
        expect(new Map(device.select(data.selectTasks))).toEqual(
          new Map(stored.map((task) => [task.id, task])),
        );
        expect([...device.select(data.selectComments).keys()].sort()).toEqual(commentIds.sort());
      });
      expect(device.select(data.selectUnsentCount)).toBe(0);
    }
    const assigned = [...alena.select(data.selectNotifications).values()].filter(
      ({ type }) => type === 'assigned',
    );
    expect(assigned).toHaveLength(
      stored.slice(1).filter((task) => task.creatorId !== alena.userId).length,
    );
    devices.forEach((device) => device.close());
  });
  await fc.assert(converges, { seed: 2027, numRuns: 8, endOnFailure: true });
});
