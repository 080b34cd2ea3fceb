import { dayAt, dayToDate, plusDays } from '@baton/domain';
import { setStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Modal, RefreshControl, Share } from 'react-native';

import { centre } from '@/native/push/testing/notificationCentre';

import { type Acme, newAcme } from './people';
import { eventually, launch, openAs, pickOnSystemPicker, press, setUpPhone, type } from './phone';
import { ExpoSpeechRecognitionModule as recognizer, speech } from './recognizer';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const TIME_ZONE = 'Europe/Prague';

const { serverUrl } = setUpPhone();
let acme: Acme;
beforeEach(async () => {
  acme = await newAcme(serverUrl());
});

const dueIn = (days: number) => ({
  day: plusDays(dayAt(Date.now(), TIME_ZONE), days),
  time: null,
  timeZone: TIME_ZONE,
});
const alenasAccount = async () => (await acme.alena.api.get('/me')).data;
const memberNames = async () => (await acme.records()).members.map((one) => one.displayName);

describe('Sign-in, Onboarding and Join', () => {
  test('a newcomer creates a company, which starts with a General project', async () => {
    launch();
    await press('Sign in');
    await type('Your name', 'Eva');
    await type('Company name', 'Globex');
    await press('Create company');
    await screen.findByText('Nothing due today');
    await press('Projects', 'tab');
    expect(await screen.findByRole('button', { name: /General/ })).toBeOnTheScreen();
  });

  test('an invite link leads through sign-in into the company', async () => {
    launch(`/join/${(await acme.invite()).code}`);
    await press('Sign in');
    await screen.findByText('Alena invited you.');
    await type('Your name', 'Eva');
    await press('Accept');
    await screen.findByText('Nothing due today');
    await waitFor(async () => expect(await memberNames()).toContain('Eva'));
  });

  test('a pasted invite that was revoked is refused', async () => {
    const { code, url } = await acme.invite();
    await acme.alena.api.delete(`/invites/${code}`);
    await setStringAsync(url);
    launch();
    await press('Sign in');
    await press('I have a code', 'radio');
    await press('Paste');
    await screen.findByDisplayValue(code);
    await press('Continue');
    expect(await screen.findByText('This invite is no longer valid.')).toBeOnTheScreen();
  });
});

describe('Quick capture', () => {
  test('a typed sentence becomes a task, with the chip that was changed', async () => {
    await openAs(acme.alena);
    await type('New task', 'Petr to send the supplier contract by Friday, urgent');
    await press('Send');
    await press('Priority: Urgent');
    await press('High', 'radio');
    await press('Create');
    await eventually(acme.records, {
      tasks: [{ title: 'Send the supplier contract', assigneeId: acme.petr.id, priority: 'high' }],
    });
  });

  test('a dictated sentence becomes a task', async () => {
    await openAs(acme.alena);
    await press('Dictate');
    await screen.findByRole('button', { name: 'Stop dictating' });
    expect(recognizer.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'en-US' }));
    for (const transcript of ['Petr to order', 'Petr to order toner'])
      act(() => void speech.emit('result', { results: [{ transcript }] }));
    await press('Stop dictating');
    await press('Send');
    await press('Create');
    await eventually(acme.records, { tasks: [{ title: 'Order toner', assigneeId: acme.petr.id }] });
  });

  test('a refused microphone is explained, and nothing listens', async () => {
    recognizer.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await openAs(acme.alena);
    await press('Dictate');
    await screen.findByText(/^Allow the microphone/);
    expect(recognizer.start).not.toHaveBeenCalled();
  });
});

describe('Today and Day plan', () => {
  test('a task is postponed from its menu, and another completed', async () => {
    const toner = await acme.addTask('Order toner', { due: dueIn(-1) });
    const rent = await acme.addTask('Pay the rent', { priority: 'urgent' });
    await openAs(acme.alena);
    await press(/^Actions.*Order toner/);
    await press('Postpone');
    await press(/No due date/, 'radio');
    await press('Complete Pay the rent');
    await eventually(acme.records, {
      tasks: expect.arrayContaining([
        expect.objectContaining({ id: toner.id, due: null }),
        expect.objectContaining({ id: rent.id, status: 'done' }),
      ]),
    });
  });

  test('a screen reader takes a task back and completes it', async () => {
    await acme.addTask('Order toner', { assigneeId: acme.petr.id, priority: 'urgent' });
    await openAs(acme.alena);
    const row = () => screen.findByRole('button', { name: /^(?!Actions|Complete).*Order toner/ });
    const perform = async (actionName: string) =>
      fireEvent(await row(), 'accessibilityAction', { nativeEvent: { actionName } });
    expect((await row()).props.accessibilityActions).toMatchObject(
      ['Complete', 'Postpone', 'Delegate', 'Request input', 'Remind'].map((label) => ({ label })),
    );

    await perform('delegate');
    await press(/Alena/);
    await waitFor(() => expect(screen.getByTestId('count-start-now')).toHaveTextContent('1'));
    await perform('complete');
    await eventually(acme.records, { tasks: [{ assigneeId: acme.alena.id, status: 'done' }] });
    expect(Haptics.notificationAsync).toHaveBeenCalledWith(
      Haptics.NotificationFeedbackType.Success,
    );
  });

  test('a pull shows the system spinner', async () => {
    await openAs(acme.alena);
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
  });

  test("a colleague's task arrives without a refresh", async () => {
    await openAs(acme.alena);
    await acme.addTask('Order toner', { assigneeId: acme.alena.id }, acme.petr);
    expect(await screen.findByRole('button', { name: 'Complete Order toner' })).toBeOnTheScreen();
  });

  test('the proposed plan is reordered and confirmed', async () => {
    const first = await acme.addTask('Pay the rent', { priority: 'urgent' });
    const second = await acme.addTask('Order toner');
    await openAs(acme.alena);
    await press('Plan my day');
    await press('Move “Order toner” up');
    await press('Confirm');
    await eventually(acme.records, {
      dayPlans: [{ items: [{ taskId: second.id }, { taskId: first.id }] }],
    });
  });
});

describe('Task detail', () => {
  const openNewTask = async () =>
    openAs(acme.alena, `/task/${(await acme.addTask('Order toner')).id}`);

  test('edits the title, and the due date on the system picker', async () => {
    const { day } = dueIn(40);
    await openNewTask();
    await type('Title', 'Order black toner');
    await press('Save');
    await press(/Due date/);
    await pickOnSystemPicker('Date', dayToDate(day));
    await press('Save');
    await eventually(acme.records, { tasks: [{ title: 'Order black toner', due: { day } }] });
  });

  test('tracks time and takes a comment', async () => {
    await openNewTask();
    await press('Start timer');
    await eventually(acme.records, { timeEntries: [{ endedAt: null }] });
    await press('Stop timer');
    await eventually(acme.records, { timeEntries: [{ endedAt: expect.any(String) }] });

    await type('Add a comment', 'Two boxes');
    await press('Send comment');
    const [task] = (await acme.records()).tasks;
    const comments = async () => (await acme.petr.api.get(`/tasks/${task!.id}/comments`)).data;
    await eventually(comments, [{ body: 'Two boxes' }]);
  });

  test('the back button closes only the topmost sheet', async () => {
    await openNewTask();
    await press('Request input from');
    await type('Question', 'Which colour?');
    await press(/Choose/);
    await screen.findByRole('radio', { name: /Petr/ });
    fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1)!, 'requestClose');
    expect(screen.queryByRole('radio', { name: /Petr/ })).toBeNull();

    await press(/Choose/);
    await press(/Petr/, 'radio');
    await press('Send');
    await eventually(acme.records, {
      inputRequests: [{ question: 'Which colour?', toUserId: acme.petr.id }],
    });
  });

  test('deletes after a confirmation', async () => {
    await openNewTask();
    await press('Delete task');
    await press('Delete');
    await eventually(acme.records, { tasks: [] });
  });
});

describe('Projects and Search', () => {
  test('a project is created, and another lists its tasks by status', async () => {
    await acme.addTask('Order toner', { assigneeId: acme.petr.id, status: 'in_progress' });
    await openAs(acme.alena, '/projects');
    await press('New project');
    await type('Project name', 'Website');
    await press('Save');
    await eventually(acme.records, {
      projects: expect.arrayContaining([expect.objectContaining({ name: 'Website' })]),
    });

    await press(/General/);
    await screen.findByRole('button', { name: /Order toner/ });
    await press(/^Waiting/, 'checkbox');
    expect(await screen.findByText('No tasks here')).toBeOnTheScreen();
  });

  test('search ignores case and diacritics, and opens the task', async () => {
    await acme.addTask('Zaplatit nájem', {}, acme.petr);
    await acme.addTask('Order toner', {}, acme.petr);
    await openAs(acme.alena);
    await press('Search');
    await type('Search tasks', 'NAJEM');
    await screen.findByRole('button', { name: /Zaplatit nájem/ });
    expect(screen.queryByText('Order toner')).toBeNull();
    await press(/Zaplatit nájem/);
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Zaplatit nájem');
  });
});

describe('Timeline and Overview', () => {
  beforeEach(() => acme.addTask('Order toner', { due: dueIn(-1) }, acme.petr));

  test('an overdue bar offers a way out', async () => {
    await openAs(acme.alena);
    await press('Timeline', 'tab');
    await press(/^Order toner, Overdue/);
    await press(/Mark as done/);
    await eventually(acme.records, { tasks: [{ status: 'done' }] });
  });

  test("a member's overdue count opens its tasks", async () => {
    await openAs(acme.alena, '/overview');
    await press('Petr, Overdue: 1');
    expect(await screen.findByRole('button', { name: /Order toner/ })).toBeOnTheScreen();
  });
});

describe('Team', () => {
  const pendingInvites = async () =>
    (await acme.records()).invites.filter(({ status }) => status === 'pending');

  test('a link goes to the share sheet, and can be revoked', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openAs(acme.alena, '/team');
    await press('Share link');
    await waitFor(() => expect(share).toHaveBeenCalled());
    const [invite] = await pendingInvites();
    expect(share).toHaveBeenCalledWith({ message: invite!.url });

    await press(/Expires/);
    await press('Revoke invite');
    await press('Revoke');
    await eventually(pendingInvites, []);
  });

  test('an invite by e-mail opens the mail composer, prefilled', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openAs(acme.alena, '/team');
    await press('Invite by e-mail');
    await type('E-mail address', 'eva@example.com');
    await press('Write the e-mail');
    await waitFor(() => expect(openURL).toHaveBeenCalled());
    const [invite] = await pendingInvites();
    expect(decodeURIComponent(openURL.mock.lastCall![0])).toBe(
      `mailto:eva@example.com?subject=Join Acme on Baton&body=Alena invites you to Acme on Baton: ${invite!.url}`,
    );
  });

  test('a member is removed after a confirmation', async () => {
    await openAs(acme.alena, '/team');
    await press(/Petr/);
    await press('Remove from company');
    await press('Remove');
    await eventually(memberNames, ['Alena']);
  });
});

test('a notification is read by opening its task', async () => {
  await acme.addTask('Order toner', { assigneeId: acme.alena.id }, acme.petr);
  await openAs(acme.alena);
  await press('Notifications, 1', 'tab');
  await press(/Petr assigned you a task/);
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Order toner');
  await eventually(acme.records, { notifications: [{ type: 'assigned', read: true }] });
});

test('alerts are offered until the system refuses for good', async () => {
  // What Android 13 answers before it has ever asked.
  centre.permission = { status: 'denied', canAskAgain: true };
  await openAs(acme.alena, '/notifications');
  await press('Allow');
  await eventually(async () => centre.permission, { status: 'granted' });
});

test('refused alerts lead to the system settings', async () => {
  centre.permission = { status: 'denied', canAskAgain: false };
  await openAs(acme.alena, '/notifications');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

describe('Settings', () => {
  test('the plan reminder is saved and scheduled with the system', async () => {
    await openAs(acme.alena, '/settings');
    await press('Notifications');
    await press('Daily plan reminder', 'switch');
    await pickOnSystemPicker('Reminder time', new Date(2001, 0, 15, 7, 30));
    await eventually(alenasAccount, { planReminderTime: '07:30' });
    await eventually(async () => centre.upcoming(), [{ trigger: { hour: 7, minute: 30 } }]);
  });

  test('signing out returns to Sign-in', async () => {
    await openAs(acme.alena, '/settings');
    await press('Sign out');
    await screen.findByRole('radio', { name: /Keep account/, checked: true });
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('another language is saved and spoken at once', async () => {
    await openAs(acme.alena, '/settings');
    await press(/Language/);
    await press('Čeština', 'radio');
    await screen.findByRole('heading', { name: 'Nastavení' });
    await eventually(alenasAccount, { language: 'cs' });
  });
});

describe('Subscription', () => {
  test('an administrator subscribes for the company', async () => {
    await openAs(acme.alena, '/subscription');
    await press('Subscribe');
    await press('Confirm');
    await screen.findByRole('heading', { name: 'Active' });
    await eventually(acme.records, { company: { subscriptionStatus: 'active' } });
  });

  test('a member is pointed to the administrator', async () => {
    await openAs(acme.petr, '/subscription');
    await screen.findByText('Managed by your administrator');
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});
