// The specification's acceptance checks for capture and joining, by their numbers.
import { dayAt, plusDays, weekdayOf } from '@baton/domain';
import {
  createCompany,
  createInvite,
  createTeam,
  joinCompany,
  readChanges,
  signIn,
} from '@baton/server/testing';
import { type Page } from '@playwright/test';

import { button, expect, expectAccessible, field, shownText, test } from './support';

const SENTENCE = 'Petr to send the supplier contract by Friday, urgent';
const TITLE = 'Send the supplier contract';
const FRIDAY = 5;

function thisFriday(): string {
  const today = dayAt(Date.now(), 'Europe/Prague');
  return plusDays(today, (FRIDAY - weekdayOf(today) + 7) % 7);
}

async function capture(page: Page, sentence: string): Promise<void> {
  await page.getByTestId('capture-field').fill(sentence);
  await page.getByTestId('capture-field').press('Enter');
}

test('check 1: a fresh install creates a company', async ({ newDevice }) => {
  const page = await newDevice();
  await page.goto('/');
  await expect(page.getByTestId('sign-in')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('sign-in').click();
  await field(page, 'Your name').fill('Alena');
  await field(page, 'Company name').fill('Acme');
  await button(page, 'Create company').click();

  await expect(shownText(page, 'Nothing due today')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Projects' }).click();
  await expect(shownText(page, 'General')).toBeVisible();
  await page.goto('/team');
  await expect(button(page, /Alena \(you\).*Administrator/)).toBeVisible();
});

test('check 2: a sentence lands in Petr’s Start now, live', async ({ server, openAs }) => {
  const { alena, petr, companyId } = await createTeam(server);
  const [alenaPage, petrPage] = await Promise.all([openAs(alena), openAs(petr)]);
  await expect(shownText(petrPage, 'Nothing due today')).toBeVisible();

  await capture(alenaPage, SENTENCE);
  await expect(button(alenaPage, /Assignee.*Petr/)).toBeVisible();
  await expect(button(alenaPage, /Priority.*Urgent/)).toBeVisible();
  await expectAccessible(alenaPage);
  await button(alenaPage, 'Create').click();

  await expect(petrPage.getByTestId('count-start-now')).toHaveText('1');
  await expect(shownText(petrPage, TITLE).first()).toBeVisible();
  await expect(alenaPage.getByTestId('count-waiting-for')).toHaveText('1');
  expect((await readChanges(petr, companyId)).tasks).toMatchObject([
    { title: TITLE, assigneeId: petr.id, priority: 'urgent', due: { day: thisFriday() } },
  ]);
});

test('check 3: with two Evas, Create waits for a choice', async ({ server, openAs }) => {
  const alena = await signIn(server, 'Alena');
  const company = await createCompany(alena);
  const evas = [await signIn(server, 'Eva Malá'), await signIn(server, 'Eva Černá')] as const;
  for (const eva of evas) await joinCompany(alena, company.id, eva);
  const page = await openAs(alena);

  await capture(page, 'Eva to book the meeting room');
  await expect(button(page, 'Create')).toBeDisabled();
  await button(page, /Assignee.*choose/i).click();
  await shownText(page, 'Eva Černá').last().click();
  await button(page, 'Create').click();

  await expect
    .poll(async () => (await readChanges(alena, company.id)).tasks)
    .toMatchObject([{ title: 'Book the meeting room', assigneeId: evas[1].id }]);
});

test('check 4: a sentence captured offline survives a reload and is parsed later', async ({
  server,
  openAs,
}) => {
  const { alena, petr, companyId } = await createTeam(server);
  const page = await openAs(alena);
  await expect(shownText(page, 'Nothing due today')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => null));

  await page.context().setOffline(true);
  await capture(page, SENTENCE);
  await expect(page.getByTestId('count-can-wait')).toHaveText('1');
  await page.reload();
  await expect(shownText(page, SENTENCE)).toBeVisible();
  await expect(shownText(page, /unparsed/i).first()).toBeVisible();
  expect((await readChanges(alena, companyId)).tasks).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByTestId('count-waiting-for')).toHaveText('1', { timeout: 60_000 });
  expect((await readChanges(alena, companyId)).tasks).toMatchObject([
    { title: TITLE, assigneeId: petr.id, priority: 'urgent', unparsed: false },
  ]);
});

test('check 9: a shared link brings a newcomer into the team', async ({
  server,
  openAs,
  newDevice,
}) => {
  const alena = await signIn(server, 'Alena');
  await createCompany(alena);
  const alenaPage = await openAs(alena, '/team');
  await button(alenaPage, 'Share link').click();
  await expect(shownText(alenaPage, /copied/i)).toBeVisible();
  const message = await alenaPage.evaluate(() => navigator.clipboard.readText());

  const petrPage = await newDevice();
  await petrPage.goto(/http\S+/.exec(message)![0]);
  await petrPage.getByTestId('sign-in').click();
  await expect(shownText(petrPage, 'Join Acme')).toBeVisible();
  await expect(shownText(petrPage, 'Alena invited you')).toBeVisible();
  await field(petrPage, 'Your name').fill('Petr');
  await button(petrPage, 'Accept').click();

  await expect(shownText(petrPage, 'Nothing due today')).toBeVisible();
  await expect(button(alenaPage, /Petr.*Member/)).toBeVisible();
});

test('check 10: a revoked invite is no longer valid', async ({ server, openAs, newDevice }) => {
  const { alena, companyId } = await createTeam(server);
  const invite = await createInvite(alena, companyId);
  const alenaPage = await openAs(alena, '/team');
  await button(alenaPage, /Expires/).click();
  await button(alenaPage, 'Revoke invite').click();
  await button(alenaPage, 'Revoke').click();
  await expect(shownText(alenaPage, 'Invite revoked')).toBeVisible();

  const page = await newDevice();
  await page.goto(invite.url);
  await page.getByTestId('sign-in').click();
  await expect(shownText(page, 'This invite is no longer valid')).toBeVisible();
});
