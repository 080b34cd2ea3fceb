import { dayToDate, LANGUAGES, type TaskDraft } from '@baton/domain';
import {
  createCompany,
  joinCompany,
  signIn,
  startTestServer,
  type TestServer,
} from '@baton/server/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { CATALOGUES } from '@/i18n/locales';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each(LANGUAGES)(
  'the sign-in example in %s parses as the screen shows it',
  async (language) => {
    const { identity } = await CATALOGUES[language]();
    const creator = await signIn(server, 'Alena');
    const colleague = await signIn(server, identity.exampleAssignee);
    const { id: companyId } = await createCompany(creator);
    await joinCompany(creator, companyId, colleague);

    const draft = await creator.send<TaskDraft>('POST', '/tasks/parse', {
      companyId,
      text: identity.exampleSentence.slice(1, -1),
      language,
      timeZone: 'Europe/Prague',
      capturedAt: '2027-01-06T09:00:00.000Z',
    });

    expect(draft).toMatchObject({
      title: identity.exampleTitle,
      assigneeId: colleague.id,
      priority: 'urgent',
    });
    const weekday = dayToDate(draft.due!.day).toLocaleDateString(language, { weekday: 'long' });
    expect(weekday.toLowerCase()).toBe(identity.exampleDue.toLowerCase());
  },
);
