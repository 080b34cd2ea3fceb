import { type DeviceLink, type User } from '@baton/domain';
import {
  createCompany,
  createInvite,
  createTeam,
  joinCompany,
  readChanges,
  signIn,
} from '@baton/server/testing';
import { type Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';

const INVALID_INVITE = 'This invite is no longer valid.';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
const confirm = (page: Page, name: string) =>
  page.getByTestId('confirm').getByRole('button', { name }).click();
const expectToday = (page: Page) => expect(page.getByText('Nothing due today')).toBeVisible();

async function enterCode(page: Page, code: string) {
  await page.getByRole('radio', { name: 'I have a code' }).click();
  await page.getByLabel('Code or link').fill(code);
  await press(page, 'Continue');
}

test('acceptance 1: a new person creates a company and administers it', async ({ newDevice }) => {
  const page = await newDevice();
  await page.goto('/');
  await expect(page.getByTestId('sign-in')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('sign-in').click();
  await press(page, 'Create company');
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await expect(page.getByText('Enter the company’s name.')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Your name').fill('Alena');
  await page.getByLabel('Company name').fill('Acme');
  await press(page, 'Create company');
  await expectToday(page);
  await page.goto('/projects');
  await expect(page.getByText('General')).toBeVisible();
  await page.goto('/team');
  await expect(page.getByRole('button', { name: /Alena \(you\)/ })).toContainText('Administrator');
});

test('sign-in says when the server is unreachable, and works once it is back', async ({
  newDevice,
}) => {
  const page = await newDevice();
  await page.goto('/sign-in');
  await expect(page.getByTestId('sign-in')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByTestId('sign-in').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await page.context().setOffline(false);
  await page.getByTestId('sign-in').click();
  await expect(page.getByLabel('Company name')).toBeVisible();
});

test('acceptance 9: a shared link survives sign-in and adds a member', async ({
  server,
  openAs,
  newDevice,
}) => {
  const alena = await signIn(server, 'Alena');
  await createCompany(alena);
  const admin = await openAs(alena, '/team');
  await press(admin, 'Share link');
  await expect(admin.getByText('Link copied')).toBeVisible();
  const link = await admin.evaluate<string>('navigator.clipboard.readText()');

  const petr = await newDevice();
  await petr.goto(link);
  await petr.getByTestId('sign-in').click();
  await expect(petr.getByText('Join Acme')).toBeVisible();
  await expect(petr.getByText('Alena invited you.')).toBeVisible();
  await expectAccessible(petr);
  await petr.getByLabel('Your name').fill('Petr');
  await press(petr, 'Accept');
  await expectToday(petr);
  await expect(admin.getByRole('button', { name: /Petr/ })).toContainText('Member');
  await expect(admin.getByText('Pending invites')).toBeHidden();
  await expectAccessible(admin);

  await petr.goto(link);
  await expectToday(petr);
});

test('acceptance 10: a revoked invite is no longer valid', async ({ server, openAs }) => {
  const { alena, companyId } = await createTeam(server);
  const { code } = await createInvite(alena, companyId);
  const guest = await openAs(await signIn(server, 'Jan'), `/join/${code}`);
  await press(guest, 'Decline');
  await expect(guest).toHaveURL('/onboarding');

  const admin = await openAs(alena, '/team');
  await press(admin, /Expires/);
  await press(admin, 'Revoke invite');
  await confirm(admin, 'Revoke');
  await expect(admin.getByText('Pending invites')).toBeHidden();

  await enterCode(guest, 'hello');
  await expect(guest.getByText('That isn’t a Baton code.')).toBeVisible();
  await enterCode(guest, `Join us: ${server.url}/join/${code} thanks`);
  await expect(guest.getByText(INVALID_INVITE)).toBeVisible();
});

test('an administrator nicknames, promotes and removes members', async ({ server, openAs }) => {
  const { alena, companyId } = await createTeam(server);
  const page = await openAs(alena, '/team');
  await press(page, /Petr/);
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Péťa');
  await press(page, 'Make administrator');
  await press(page, /Eva/);
  await press(page, 'Remove from company');
  await confirm(page, 'Remove');

  await expect(page.getByText('2 members')).toBeVisible();
  await expect
    .poll(async () =>
      (await readChanges(alena, companyId)).members
        .map(({ displayName, role, nickname }) => `${displayName} ${role} ${nickname}`)
        .sort(),
    )
    .toEqual(['Alena admin null', 'Petr admin Péťa']);
});

test('a forgotten account comes back on another device by its recovery code', async ({
  server,
  openAs,
  newDevice,
}) => {
  const { petr } = await createTeam(server);
  const old = await openAs(petr, '/settings');
  await press(old, 'Sign out');
  await press(old, 'Get a recovery code first');
  const code = await old.getByTestId('secret-code').innerText();
  await press(old, 'I saved it, sign out');
  await old.getByTestId('sign-in').click();
  await expect(old.getByLabel('Your name')).toBeVisible();

  const fresh = await newDevice();
  await fresh.goto('/');
  await fresh.getByTestId('sign-in').click();
  await enterCode(fresh, code.toLowerCase());
  await expectToday(fresh);
  await fresh.goto('/settings');
  await expect(fresh.getByText('Petr', { exact: true })).toBeVisible();
});

test('a kept account is back after one tap', async ({ server, openAs }) => {
  const page = await openAs((await createTeam(server)).petr, '/settings');
  await press(page, 'Sign out');
  await page.getByRole('radio', { name: /Keep account/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByTestId('sign-in').click();
  await expectToday(page);
});

test('a device link asks before it replaces an account, and works once', async ({
  server,
  openAs,
  newDevice,
}) => {
  const { petr, eva } = await createTeam(server);
  const { code } = await eva.send<DeviceLink>('POST', '/me/device-links');
  const page = await openAs(petr, `/link/${code}`);
  await expect(page.getByText('You will leave the account of Petr.')).toBeVisible();
  await press(page, 'Switch account');
  await expectToday(page);
  await page.goto('/settings');
  await expect(page.getByText('Eva', { exact: true })).toBeVisible();

  const late = await newDevice();
  await late.goto(`/link/${code}`);
  await expect(late.getByText('This code is no longer valid.')).toBeVisible();
});

test('settings change the profile, remove a device and switch company', async ({
  server,
  openAs,
}) => {
  const { petr, eva } = await createTeam(server);
  const page = await openAs(petr, '/settings');
  await press(page, /Change your name/);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Petr Novák');
  await press(page, 'Save');
  await press(page, 'Notifications');
  await page.getByRole('switch', { name: 'Overdue tasks' }).click();
  await press(page, 'Close');
  await expect
    .poll(() => petr.send<User>('GET', '/me'))
    .toMatchObject({ displayName: 'Petr Novák', mutedNotificationTypes: ['overdue'] });
  await expectAccessible(page);

  await joinCompany(eva, (await createCompany(eva, 'Beta')).id, petr);
  await press(page, /^Remove /);
  await confirm(page, 'Remove');
  await expect.poll(async () => (await petr.request('GET', '/me')).status).toBe(401);

  await page.reload();
  await press(page, 'Switch company');
  await page.getByRole('radio', { name: 'Beta' }).click();
  await expectToday(page);
  await press(page, 'Settings');
  await expect(page.getByRole('heading', { name: 'Beta' })).toBeVisible();
});

test('a member deletes their account, and the only administrator cannot', async ({
  server,
  openAs,
}) => {
  const { alena, petr } = await createTeam(server);
  const admin = await openAs(alena, '/settings');
  await press(admin, 'Delete account');
  await confirm(admin, 'Delete');
  await expect(admin.getByText('You are the only administrator')).toBeVisible();

  const member = await openAs(petr, '/settings');
  await press(member, 'Delete account');
  await confirm(member, 'Delete');
  await expect(member.getByTestId('sign-in')).toBeVisible();
  expect((await petr.request('GET', '/me')).status).toBe(401);
  expect((await alena.request('GET', '/me')).status).toBe(200);
});
