import { expect, test } from 'vitest';

import { clientOf } from './testing';
import { createScene, describedRoutes, pathIn, ROUTES } from './testing/everyRoute';
import { serverForSuite } from './testing/suite';

const server = serverForSuite();

test('the table lists every route of the API', async () => {
  const described = await describedRoutes(server);
  expect([...described.keys()].sort()).toEqual(Object.keys(ROUTES).sort());
});

test.each(Object.entries(ROUTES))('%s', async (route, [audience, bodyFor]) => {
  const scene = await createScene(server);
  const [method, pattern] = route.split(' ') as [string, string];
  const statusFor = async (client: ReturnType<typeof clientOf>) =>
    (await client.request(method, pathIn(scene, pattern), bodyFor?.(scene))).status;

  expect((await statusFor(clientOf(server))) === 401).toBe(audience !== 'anyone');
  if (audience === 'anyone') return;

  const { stranger, removed, petr, alena, eva } = scene;
  const ladder = [removed, stranger, petr, alena, eva];
  const firstAllowed = { 'signed in': 0, member: 2, admin: 3, 'owner only': 4 }[audience];
  for (const refused of ladder.slice(0, firstAllowed)) {
    expect([403, 404], refused.user.displayName).toContain(await statusFor(refused));
  }
  expect([200, 204]).toContain(await statusFor(ladder[firstAllowed]!));
});
