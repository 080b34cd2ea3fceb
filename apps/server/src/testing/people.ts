import { randomBytes, randomUUID } from 'node:crypto';

import {
  type ChangesPage,
  type Company,
  type Invite,
  type NewTask,
  type Session,
  type Task,
} from '@baton/domain';

export interface Answer<Body> {
  status: number;
  body: Body;
  headers: Headers;
}

export interface Client {
  /** Resolves whatever the status. */
  request: <Body = Record<string, unknown>>(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ) => Promise<Answer<Body>>;
  /** Resolves to the body, and throws on a refusal. */
  send: <Body = Record<string, unknown>>(
    method: string,
    path: string,
    body?: unknown,
  ) => Promise<Body>;
}

export interface Person extends Session, Client {
  id: string;
  deviceKey: string;
}

export function clientOf(server: { url: string }, token?: string): Client {
  const request: Client['request'] = async (method, path, body, headers) => {
    const response = await fetch(server.url + path, {
      method,
      body: body instanceof FormData || body instanceof Blob ? body : JSON.stringify(body),
      headers: {
        ...(!(body instanceof FormData) && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    return {
      status: response.status,
      body: response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text,
      headers: response.headers,
    };
  };
  return {
    request,
    async send<Body>(method: string, path: string, body?: unknown) {
      const answer = await request<Body>(method, path, body);
      if (answer.status >= 400)
        throw new Error(`${method} ${path}: ${JSON.stringify(answer.body)}`);
      return answer.body;
    },
  };
}

export function newDeviceKey(): string {
  return randomBytes(32).toString('base64url');
}

/** A new person with that name, signed in on one device. */
export async function signIn(
  server: { url: string },
  displayName: string,
  { language = 'en', timeZone = 'Europe/Prague' } = {},
): Promise<Person> {
  const deviceKey = newDeviceKey();
  const session = await clientOf(server).send<Session>('POST', '/auth/session', {
    deviceKey,
    language,
    timeZone,
  });
  const client = clientOf(server, session.token);
  const user = await client.send<Session['user']>('PATCH', '/me', { displayName });
  return { ...session, ...client, user, id: user.id, deviceKey };
}

export function createCompany(admin: Client, name = 'Acme'): Promise<Company> {
  return admin.send('POST', '/companies', { id: randomUUID(), name, defaultLanguage: 'en' });
}

export function createInvite(admin: Client, companyId: string): Promise<Invite> {
  return admin.send('POST', `/companies/${companyId}/invites`, {});
}

export async function joinCompany(
  admin: Client,
  companyId: string,
  newcomer: Client,
): Promise<void> {
  const { code } = await createInvite(admin, companyId);
  await newcomer.send('POST', `/invites/${code}/accept`);
}

export function createTask(
  creator: Client,
  companyId: string,
  fields: Partial<NewTask> = {},
): Promise<Task> {
  return creator.send('POST', '/tasks', {
    id: randomUUID(),
    companyId,
    title: 'Send the contract',
    ...fields,
  });
}

export function readChanges(reader: Client, companyId: string, since = 0): Promise<ChangesPage> {
  return reader.send('GET', `/companies/${companyId}/changes?since=${since}`);
}

/** Acme, with Alena as its administrator and Petr and Eva as members. */
export async function createTeam(server: { url: string }) {
  const [alena, petr, eva] = await Promise.all([
    signIn(server, 'Alena'),
    signIn(server, 'Petr'),
    signIn(server, 'Eva'),
  ]);
  const company = await createCompany(alena);
  await joinCompany(alena, company.id, petr);
  await joinCompany(alena, company.id, eva);
  return { company, companyId: company.id, alena, petr, eva };
}

export type Team = Awaited<ReturnType<typeof createTeam>>;

export function fileForm(name: string, content: string | Uint8Array<ArrayBuffer>): FormData {
  const form = new FormData();
  form.append('file', new Blob([content], { type: 'text/html' }), name);
  return form;
}
