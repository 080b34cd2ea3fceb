import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { changesPageSchema, errorBodySchema, HEADERS, LIMITS } from '@baton/domain';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { untyped } from './db/records';
import { filePathOf } from './features/attachments/files';
import { type Answer, readChanges } from './testing';
import {
  awkwardValues,
  fieldsOf,
  impossibleValues,
  type Operation,
  valuesOfWrongType,
  withField,
} from './testing/badValues';
import { createScene, describedRoutes, pathIn, ROUTES, type Scene } from './testing/everyRoute';
import { serverForSuite } from './testing/suite';

const server = serverForSuite();
const LONGEST_MESSAGE = 1000;

let operations: Map<string, Operation>;
beforeAll(async () => {
  operations = await describedRoutes(server);
});

interface Flaw {
  parameter?: [name: string, value: unknown];
  body?: unknown;
  headers?: Record<string, string>;
}

/** A request that the route would accept, but for one flaw. */
function senderOf(route: string, scene: Scene) {
  const [method, pattern] = route.split(' ') as [string, string];
  const [audience, goodBody] = ROUTES[route]!;
  const client = audience === 'owner only' ? scene.eva : scene.alena;
  const { parameters = [], requestBody } = operations.get(route)!;
  const bodySchema = requestBody?.content['application/json']?.schema;

  function addressWith([name, value]: [string, unknown]) {
    const text = encodeURIComponent(Buffer.from(String(value)).toString());
    const isInPath = pattern.includes(`{${name}}`);
    return isInPath ? pattern.replace(`{${name}}`, text) : `${pattern}?${name}=${text}`;
  }

  return {
    method,
    parameters,
    fields: bodySchema ? fieldsOf(bodySchema) : [],
    goodBody: () => goodBody?.(scene),
    send: ({ parameter, body = goodBody?.(scene), headers }: Flaw) =>
      client.request(
        method,
        pathIn(scene, parameter ? addressWith(parameter) : pattern),
        body,
        headers,
      ),
  };
}

function expectRefusal(
  { status, body }: Answer<Record<string, unknown>>,
  cause: RegExp,
  sent: unknown,
) {
  const label = `${JSON.stringify(sent).slice(0, 200)} got ${status} ${JSON.stringify(body).slice(0, 200)}`;
  const message = errorBodySchema.safeParse(body).data?.message ?? '';
  const isClear = cause.test(message) && message.length < LONGEST_MESSAGE;
  expect.soft(status >= 400 && status < 500 && isClear, label).toBe(true);
}

async function everythingStored() {
  const { db, config } = server.context;
  const folder = filePathOf(config, '');
  const stored: Record<string, unknown> = { files: existsSync(folder) && readdirSync(folder) };
  for (const { name } of await db.introspection.getTables()) {
    if (name === 'socket_io_attachments') continue;
    stored[name] = await untyped(db).selectFrom(name).selectAll().execute();
  }
  return stored;
}

const raw = (...parts: (string | Uint8Array<ArrayBuffer>)[]) => new Blob(parts);

describe('a bad request is refused with its cause and changes nothing', () => {
  let scene: Scene;
  let before: object;
  beforeAll(async () => {
    scene = await createScene(server);
    before = await everythingStored();
  });

  test.each(Object.keys(ROUTES))('%s', async (route) => {
    const { method, parameters, fields, goodBody, send } = senderOf(route, scene);
    const refuse = async (flaw: Flaw, cause: RegExp) =>
      expectRefusal(await send(flaw), cause, flaw);

    for (const { name, schema } of parameters) {
      for (const value of impossibleValues(name, schema))
        await refuse({ parameter: [name, value] }, RegExp(name));
    }
    for (const [path, schema] of fields) {
      const values = [...valuesOfWrongType(schema), ...impossibleValues(`${path.at(-1)}`, schema)];
      for (const value of values)
        await refuse({ body: withField(goodBody(), path, value) }, RegExp(`${path[0]}`));
    }
    if (fields.length > 0) {
      for (const body of [[], 'text', 7]) await refuse({ body }, /expected object/);
      await refuse({ body: raw('['.repeat(100_000), ']'.repeat(100_000)) }, /expected object/);
    }
    if (method !== 'GET') {
      for (const text of ['{', '{"a":1,}', 'NaN', '\0', '{"__proto__":{}}'])
        await refuse({ body: raw(text) }, /JSON/);
      await refuse({ body: raw(new Uint8Array([0xff, 0xfe, 0x7b])) }, /./);
      await refuse({ body: raw(' '.repeat(LIMITS.jsonBodyBytes + 1)) }, /at most/);
      await refuse({ body: {}, headers: { 'content-type': 'application/xml' } }, /Media Type/);
    }
    await refuse({ headers: { cookie: 'x'.repeat(20_000) } }, /headers/);
    expect(await everythingStored()).toEqual(before);
  });

  test.each([
    [HEADERS.idempotencyKey, 'x'.repeat(201)],
    [HEADERS.madeAt, 'yesterday'],
    [HEADERS.madeAt, '0000-01-01T00:00:00+14:00'],
  ])('a bad %s header', async (name, value) => {
    const answer = await senderOf('POST /tasks', scene).send({ headers: { [name]: value } });
    expectRefusal(answer, RegExp(name), value);
    expect(await everythingStored()).toEqual(before);
  });

  test.each(['/tasks/%E0%A4%A', '/tasks/%00', `/invites/${'x'.repeat(5000)}`])(
    'address %#',
    async (path) => expectRefusal(await scene.alena.request('GET', path), /./, path),
  );

  const filePart = (name = 'file') =>
    `--b\r\nContent-Disposition: form-data; name="${name}"; filename="a.txt"\r\n\r\nOffer`;
  test.each([
    ['no boundary', `${filePart()}\r\n--b--`, 'multipart/form-data'],
    ['another boundary', `${filePart()}\r\n--b--`, 'multipart/form-data; boundary=c'],
    ['JSON', '{}', 'application/json'],
    ['no part', '--b--'],
    ['another field', `${filePart('scan')}\r\n--b--`],
    ['an end within the headers', filePart().slice(0, 30)],
    ['an end within the file', filePart()],
    ['an end within a large file', filePart() + 'x'.repeat(500_000)],
    ['endless headers', `--b\r\n${'a: b\r\n'.repeat(50_000)}`],
    ['endless fields', '--b\r\nContent-Disposition: form-data; name="a"\r\n\r\nb\r\n'.repeat(5000)],
  ])('an upload with %s', async (what, body, type = 'multipart/form-data; boundary=b') => {
    const { send } = senderOf('POST /tasks/{id}/attachments', scene);
    expectRefusal(
      await send({ body: raw(body), headers: { 'content-type': type } }),
      /multipart/i,
      what,
    );
    expect(await everythingStored()).toEqual(before);
  });

  test('an upload refused midway does not block its connection', async () => {
    const body = `${filePart('scan')}${'x'.repeat(5_000_000)}\r\n--b--`;
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    socket.write(
      [
        `POST /tasks/${scene.task.id}/attachments HTTP/1.1`,
        'host: localhost',
        `authorization: Bearer ${scene.alena.token}`,
        'content-type: multipart/form-data; boundary=b',
        `content-length: ${body.length}\r\n`,
        `${body}GET /health HTTP/1.1`,
        'host: localhost',
        'connection: close\r\n\r\n',
      ].join('\r\n'),
    );
    expect(await readText(socket)).toMatch(/"invalid_input".*"status":"ok"/s);
  });
});

describe('awkward and random values never fail the server or spoil what it stores', () => {
  const withInput = Object.keys(ROUTES).filter(
    (route) => ROUTES[route]![1] || /GET .*\{|code\}/.test(route),
  );

  test.each(withInput)('%s', async (route) => {
    const scene = await createScene(server);
    const { parameters, fields, goodBody, send } = senderOf(route, scene);
    const flaws: Flaw[] = parameters.flatMap(({ name, schema }) =>
      awkwardValues(schema).map((value): Flaw => ({ parameter: [name, value] })),
    );
    for (const [path, schema] of fields) {
      const random = fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), {
        seed: flaws.length,
        numRuns: 4,
      });
      for (const value of [...awkwardValues(schema), ...random])
        flaws.push({ body: withField(goodBody(), path, value) });
    }

    for (const flaw of flaws) {
      const { status, body } = await send(flaw);
      const label = JSON.stringify(flaw).slice(0, 300);
      expect.soft(status, label).toBeLessThan(500);
      // PostgreSQL cannot store NUL, and neither database half a surrogate pair.
      if (status < 400) expect.soft(JSON.stringify(body), label).not.toMatch(/\\u0000|\\ud[89a-f]/);
    }
    const page = await readChanges(scene.alena, scene.companyId);
    expect(changesPageSchema.safeParse(page).error?.issues).toBeUndefined();
  });

  test('a timer may run from the first moment that is allowed to the last', async () => {
    const { petr, task } = await createScene(server);
    const entry = { id: randomUUID(), startedAt: '1900-01-01T00:00:00Z' };
    await petr.send('POST', `/tasks/${task.id}/time-entries`, entry);
    const endedAt = '2999-12-31T23:59:59Z';
    const { status } = await petr.request('PATCH', `/time-entries/${entry.id}`, { endedAt });
    expect(status).toBeLessThan(500);
  });

  test.each([
    [`filename*=utf-8''${encodeURIComponent('😀'.repeat(200))}a`, 'text/plain'],
    ['filename="a\0b"', 'text/\0'],
    ['filename=""', '見積/pdf'],
    ['filename="../../a"', ''],
  ])('file %# can be downloaded again', async (name, type) => {
    const scene = await createScene(server);
    const { body } = await senderOf('POST /tasks/{id}/attachments', scene).send({
      body: raw(
        `--b\r\nContent-Disposition: form-data; name="file"; ${name}\r\nContent-Type: ${type}\r\n\r\nOffer\r\n--b--`,
      ),
      headers: { 'content-type': 'multipart/form-data; boundary=b' },
    });
    expect((await readChanges(scene.alena, scene.companyId)).attachments).toContainEqual(body);
    expect(await scene.alena.send('GET', `/attachments/${body.id}`)).toBe('Offer');
  });
});
