import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import axios from 'axios';
import { ExpoRoot, router } from 'expo-router';
import {
  act,
  configure,
  fireEvent,
  getMockContext,
  render,
  screen,
  waitFor,
} from 'expo-router/testing-library';
import { setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import { type DeviceServices } from '@/data/services';
import { centre } from '@/native/push/testing/notificationCentre';

import { type Person } from './people';
import { type ServerProcess, startServerProcess } from './serverProcess';

type Name = string | RegExp;

async function eraseDevice(): Promise<void> {
  // Loaded late, because it reads the server's address.
  const { deviceServices } = jest.requireActual<{ deviceServices: DeviceServices }>(
    '@/native/device/deviceServices',
  );
  const { settingsStorage, outboxStorage, secrets } = deviceServices;
  for (const storage of [settingsStorage, outboxStorage]) storage.keys().forEach(storage.remove);
  await Promise.all(['sessionToken', 'deviceKey'].map(secrets.remove));
}

/** Starts a server for this file, and gives each test a phone that nobody is signed in on. */
export function setUpPhone(): { serverUrl: () => string } {
  let server: ServerProcess;
  beforeAll(async () => {
    server = await startServerProcess();
    jest.doMock('@/native/device/serverUrl', () => ({ serverUrl: server.url }));
    // The router's test library swaps in Reanimated's own mock, which lacks this hook.
    Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => true });
    axios.defaults.proxy = false;
    configure({ asyncUtilTimeout: 60_000 });
    // A real server answers when it likes, so its updates cannot be wrapped in act().
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  });
  beforeEach(async () => {
    jest.clearAllMocks();
    centre.reset();
    await eraseDevice();
  });
  afterAll(() => server.stop());
  return { serverUrl: () => server.url };
}

export function launch(path = '/'): void {
  // Not renderRouter(), whose fake timers would stall the network.
  render(<ExpoRoot context={getMockContext(`${__dirname}/../app`)} location={path} />);
}

/** Signs in as a member of a company, and goes on from Today to `path`. */
export async function openAs({ deviceKey }: Person, path?: string): Promise<void> {
  await setItemAsync('deviceKey', deviceKey);
  launch();
  await press('Sign in');
  await screen.findByLabelText('New task');
  if (path) act(() => router.push(path));
}

export async function press(name: Name, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Answers the system's picker, which is inline on iOS and a dialog on Android. */
export async function pickOnSystemPicker(label: string, picked: Date): Promise<void> {
  if (Platform.OS === 'android') await press(new RegExp(`^${label}, `));
  const { onValueChange } =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : await waitFor(() => screen.UNSAFE_getByType(DateTimePicker).props);
  act(() => onValueChange({}, picked));
}

/** Waits until what `read` answers has the expected shape. */
export async function eventually(read: () => Promise<unknown>, expected: object): Promise<void> {
  await waitFor(async () => expect(await read()).toMatchObject(expected));
}
