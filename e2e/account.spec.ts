import { type DeviceLink, type User } from '@baton/domain';
import {
  createCompany,
  createInvite,
  createTask,
  createTeam,
  joinCompany,
  readChanges,
  signIn,
} from '@baton/server/testing';
import { type Page } from '@playwright/test';

import { button, capture, confirm, expect, expectAccessible, shownText, test } from './support';
import { order } from './support/billing';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
const expectToday = (page: Page) => expect(page.getByText('Nothing due today')).toBeVisible();

async function enterCode(page: Page, code: string) {
  await page.getByRole('radio', { name: 'I have a code' }).click();
  await page.getByLabel('Code or link').fill(code);
  await press(page, 'Continue');
}

test('onboarding says what is missing, and a person without a company can leave', async ({
  server,
  newDevice,
}) => {
  const page = await newDevice();
  await page.goto('/');
  await page.getByTestId('sign-in').click();
  await press(page, 'Create company');
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await expect(page.getByText('Enter the company’s name.')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Sign out');
  await page.getByRole('radio', { name: /Keep account/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByTestId('sign-in').click();
  await press(page, 'Delete account');
  await confirm(page, 'Delete');
  await expect(page.getByTestId('sign-in')).toBeVisible();
  expect(await server.context.db.selectFrom('users').select('id').execute()).toEqual([]);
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

test('an invite can be declined, pasted inside a message, and opened again by its member', async ({
  server,
  openAs,
}) => {
  const { alena, companyId } = await createTeam(server);
  const { code, url } = await createInvite(alena, companyId);
  const guest = await openAs(await signIn(server, 'Jan'), `/join/${code}`);
  await expect(guest.getByText('Join Acme')).toBeVisible();
  await expectAccessible(guest);
  await press(guest, 'Decline');
  await expect(guest).toHaveURL('/onboarding');

  await enterCode(guest, 'hello');
  await expect(guest.getByText('That isn’t a Baton code.')).toBeVisible();
  await enterCode(guest, `Join us: ${url} thanks`);
  await press(guest, 'Accept');
  await expectToday(guest);
  await guest.goto(url);
  await expectToday(guest);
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

test('first work prompts for a recovery code, which replaces a lost phone', async ({
  server,
  openAs,
  newDevice,
}) => {
  const { petr } = await createTeam(server);
  const lost = await openAs(petr);
  const prompt = lost.getByTestId('recovery-prompt');
  await expectToday(lost);
  await expect(prompt).toBeHidden();
  await capture(lost, 'Call the bank');
  await button(lost, 'Create').click();
  await press(lost, 'Get a recovery code');
  const code = await lost.getByTestId('secret-code').innerText();
  await lost.getByRole('dialog').getByRole('button', { name: 'Close' }).first().click();
  await expect(lost.getByTestId('secret-code')).toBeHidden();
  await expect(prompt).toBeHidden();

  const fresh = await newDevice();
  await fresh.goto('/');
  await fresh.getByTestId('sign-in').click();
  await enterCode(fresh, code.toLowerCase());
  await expect(fresh.getByTestId('row-canWait')).toContainText('Call the bank');
  await expect(fresh.getByTestId('recovery-prompt')).toBeHidden();
  await fresh.goto('/settings');
  await press(fresh, /^Remove (?!Unnamed)/);
  await confirm(fresh, 'Remove');
  await expect(lost.getByTestId('sign-in')).toBeVisible();
});

test('a declined recovery prompt stays away, and forgetting the account offers the code', async ({
  server,
  openAs,
}) => {
  const { petr, companyId } = await createTeam(server);
  await createTask(petr, companyId);
  const page = await openAs(petr);
  await press(page, 'No, thanks');
  await page.reload();
  await expect(page.getByTestId('count-can-wait')).toHaveText('1');
  await expect(page.getByTestId('recovery-prompt')).toBeHidden();

  await press(page, 'Settings');
  await press(page, 'Sign out');
  await press(page, 'Get a recovery code first');
  await expect(page.getByTestId('secret-code')).toBeVisible();
  await press(page, 'I saved it, sign out');
  await page.getByTestId('sign-in').click();
  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('a kept account is back after one tap, and no link replaces it unasked', async ({
  server,
  openAs,
}) => {
  const { petr, eva } = await createTeam(server);
  const page = await openAs(petr, '/settings');
  await press(page, 'Sign out');
  await page.getByRole('radio', { name: /Keep account/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByTestId('sign-in')).toBeVisible();

  const { code } = await eva.send<DeviceLink>('POST', '/me/device-links');
  await page.goto(`/link/${code}`);
  await expect(page.getByText('You will leave the account that this device keeps.')).toBeVisible();
  await press(page, 'Cancel');
  await page.getByTestId('sign-in').click();
  await press(page, 'Settings');
  await expect(page.getByText('Petr', { exact: true })).toBeVisible();
});

test('signing out warns of changes that have not been sent', async ({ server, openAs }) => {
  const page = await openAs((await createTeam(server)).petr);
  await expectToday(page);
  await page.context().setOffline(true);
  await capture(page, 'Call the bank');
  await expect(page.getByTestId('capture-field')).toHaveValue('');
  await press(page, 'Settings');
  await press(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change has not been sent.');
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
  await page.getByRole('switch', { name: 'Daily plan reminder' }).click();
  await page.getByLabel('Reminder time').fill('07:30');
  await press(page, 'Close');
  await expect
    .poll(() => petr.send<User>('GET', '/me'))
    .toMatchObject({
      displayName: 'Petr Novák',
      mutedNotificationTypes: ['overdue'],
      planReminderTime: '07:30',
    });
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
  await expect(admin.getByTestId('confirm')).toContainText('You are the only administrator');
  await confirm(admin, 'Team');
  await expect(admin).toHaveURL('/team');

  const member = await openAs(petr, '/settings');
  await press(member, 'Delete account');
  await confirm(member, 'Delete');
  await expect(member.getByTestId('sign-in')).toBeVisible();
  expect((await petr.request('GET', '/me')).status).toBe(401);
  expect((await alena.request('GET', '/me')).status).toBe(200);
});

test('a buyer leaves once there is a successor, and is warned then and on deleting the account', async ({
  server,
  openAs,
}) => {
  const { companyId, alena, petr } = await createTeam(server);
  const warning = 'The subscription you bought for Acme keeps renewing';
  await order(alena, companyId, 5);
  const page = await openAs(alena, '/settings');
  await press(page, 'Leave company');
  await expect(page.getByTestId('confirm')).toContainText('You are the only administrator');

  await alena.send('PATCH', `/companies/${companyId}/members/${petr.id}`, { role: 'admin' });
  await confirm(page, 'Team');
  await expect(button(page, /^Petr.*Administrator/)).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Leave company');
  await expect(page.getByTestId('confirm')).toContainText(warning);
  await confirm(page, 'Leave');
  await expect(shownText(page, 'You are no longer a member of Acme.')).toBeVisible();
  expect((await readChanges(petr, companyId)).company.ownerId).toBe(petr.id);

  await page.reload();
  await press(page, 'Delete account');
  await expect(page.getByTestId('confirm')).toContainText(warning);
});

test('leaving offline waits for the connection, and leads to the next company', async ({
  server,
  openAs,
}) => {
  const { petr } = await createTeam(server);
  await createCompany(petr, 'Beta');
  const page = await openAs(petr, '/settings');
  await press(page, 'Leave company');
  await page.context().setOffline(true);
  await confirm(page, 'Leave');
  await expectToday(page);
  await page.context().setOffline(false);
  await expect(shownText(page, 'You are no longer a member of Acme.')).toBeVisible();

  await press(page, 'Settings');
  await expect(page.getByRole('heading', { name: 'Beta' })).toBeVisible();
  await expect(button(page, 'Leave company')).toHaveCount(0);
});
