import { randomUUID } from 'node:crypto';

import { toInstant } from '@baton/domain';

import { type Operation } from './badValues';
import {
  clientOf,
  createInvite,
  createTask,
  createTeam,
  fileForm,
  joinCompany,
  newDeviceKey,
  signIn,
} from './people';
import { NOW } from './suite';

const at = toInstant(NOW);
const timeZone = 'Europe/Prague';
const date = '2027-01-06';

/** Everything here is Eva's, so Petr is a member with no claim on it. */
export async function createScene(server: { url: string }) {
  const team = await createTeam(server);
  const { companyId, alena, eva } = team;
  const [stranger, removed] = [await signIn(server, 'Sam'), await signIn(server, 'Rita')];
  await joinCompany(alena, companyId, removed);
  await alena.send('DELETE', `/companies/${companyId}/members/${removed.id}`);
  await alena.send('POST', `/companies/${companyId}/subscription/orders`, { seats: 5 });
  const task = await createTask(eva, companyId);
  const onTask = (path: string, body: unknown) =>
    eva.send<{ id: string }>('POST', `/tasks/${task.id}/${path}`, body);
  return {
    ...team,
    stranger,
    removed,
    task,
    invite: await createInvite(alena, companyId),
    question: await onTask('input-requests', {
      id: randomUUID(),
      toUserId: alena.id,
      question: 'Which?',
    }),
    entry: await onTask('time-entries', { id: randomUUID(), startedAt: at }),
    attachment: await onTask('attachments', fileForm('offer.html', 'Offer')),
  };
}
export type Scene = Awaited<ReturnType<typeof createScene>>;

/** The least that lets a person through. "Signed in" routes concern no company, or its invite. */
type Audience = 'anyone' | 'signed in' | 'member' | 'admin' | 'owner only';
type Row = [Audience, ((scene: Scene) => object)?];

const sentence = ({ companyId }: Scene) => ({
  companyId,
  text: 'Call the bank',
  language: 'en',
  timeZone,
  capturedAt: at,
});

/** Who may use each route, and a body that it accepts. */
export const ROUTES: Record<string, Row> = {
  'GET /health': ['anyone'],
  'GET /openapi.json': ['anyone'],
  'POST /auth/session': ['anyone', () => ({ deviceKey: newDeviceKey() })],
  'POST /auth/link': ['anyone', () => ({ deviceKey: newDeviceKey(), code: 'A'.repeat(16) })],
  'DELETE /auth/session': ['signed in'],
  'GET /me': ['signed in'],
  'PATCH /me': ['signed in', () => ({ language: 'cs' })],
  'DELETE /me': ['signed in'],
  'GET /me/devices': ['signed in'],
  'DELETE /me/devices/{id}': ['owner only'],
  'POST /me/device-links': ['signed in'],
  'POST /me/recovery-code': ['signed in'],
  'GET /me/subscriptions': ['signed in'],
  'GET /companies': ['signed in'],
  'POST /companies': [
    'signed in',
    () => ({ id: randomUUID(), name: 'Beta', defaultLanguage: 'en' }),
  ],
  'GET /companies/{id}/changes': ['member'],
  'POST /companies/{id}/invites': ['admin'],
  'GET /invites/{code}': ['signed in'],
  'POST /invites/{code}/accept': ['signed in'],
  'DELETE /invites/{code}': ['admin'],
  'PATCH /companies/{id}/members/{userId}': ['admin', () => ({ nickname: 'Evie' })],
  'DELETE /companies/{id}/members/{userId}': ['admin'],
  'POST /companies/{id}/projects': ['admin', () => ({ id: randomUUID(), name: 'Website' })],
  'GET /projects/{id}/older-tasks': ['member'],
  'PATCH /projects/{id}': ['admin', () => ({ name: 'Everything' })],
  'POST /companies/{id}/notifications/read': ['member', () => ({ ids: [] })],
  'POST /tasks': ['member', ({ companyId }) => ({ id: randomUUID(), companyId, title: 'Call' })],
  'POST /tasks/parse': ['member', sentence],
  'POST /tasks/capture': ['member', (scene) => ({ ...sentence(scene), id: randomUUID() })],
  'GET /tasks/{id}': ['member'],
  'PATCH /tasks/{id}': ['admin', () => ({ title: 'Mine now' })],
  'DELETE /tasks/{id}': ['admin'],
  'POST /tasks/{id}/seen': ['member'],
  'POST /tasks/{id}/continue': ['member'],
  'POST /tasks/{id}/remind': ['admin', ({ eva }) => ({ userId: eva.id })],
  'POST /tasks/{id}/input-requests': [
    'admin',
    ({ eva }) => ({ id: randomUUID(), toUserId: eva.id, question: 'When?' }),
  ],
  'POST /input-requests/{id}/answer': ['admin', () => ({ answer: 'The first' })],
  'DELETE /input-requests/{id}': ['admin'],
  'DELETE /input-requests/{id}/answer': ['admin'],
  'DELETE /input-requests/{id}/settlement': ['owner only'],
  'GET /tasks/{id}/comments': ['member'],
  'POST /tasks/{id}/comments': ['member', () => ({ id: randomUUID(), body: 'Noted' })],
  'POST /tasks/{id}/time-entries': ['member', () => ({ id: randomUUID(), startedAt: at })],
  'PATCH /time-entries/{id}': ['owner only', () => ({ endedAt: at })],
  'POST /tasks/{id}/attachments': ['admin', () => fileForm('plan.html', 'Plan')],
  'GET /attachments/{id}': ['member'],
  'DELETE /attachments/{id}': ['admin'],
  'GET /companies/{id}/subscription': ['admin'],
  'POST /companies/{id}/subscription/orders': ['admin', () => ({ seats: 5 })],
  'POST /companies/{id}/subscription/renewal': ['admin', () => ({ renews: false })],
  'POST /companies/{id}/subscription/restore': ['admin'],
  'POST /companies/{id}/subscription/requests': ['member'],
  'GET /companies/{id}/exports/{kind}': ['admin'],
  'POST /dayplan/draft': ['member', ({ companyId }) => ({ companyId, date, timeZone })],
  'PUT /dayplan': ['member', ({ companyId }) => ({ companyId, date, items: [] })],
};

export function pathIn(scene: Scene, pattern: string): string {
  const ids: Record<string, string> = {
    companies: scene.companyId,
    exports: 'tasks',
    devices: scene.eva.deviceId,
    invites: scene.invite.code,
    members: scene.eva.id,
    projects: scene.task.projectId,
    tasks: scene.task.id,
    attachments: scene.attachment.id,
    'input-requests': scene.question.id,
    'time-entries': scene.entry.id,
  };
  return pattern.replace(
    /([\w-]+)\/\{\w+\}/g,
    (_, collection) => `${collection}/${ids[collection]}`,
  );
}

/** The API's own description of its routes, by the names that `ROUTES` gives them. */
export async function describedRoutes(server: { url: string }): Promise<Map<string, Operation>> {
  const { paths } = await clientOf(server).send<{
    paths: Record<string, Record<string, Operation>>;
  }>('GET', '/openapi.json');
  return new Map(
    Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );
}
