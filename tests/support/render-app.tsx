import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { getAdapter } from 'axios';
import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Linking } from 'react-native';
import { RootApp } from '@/components/providers/RootApp';
import { createFakeDeviceServices, type FakeDeviceServices } from '@/dev/fakes';
import { createMemoryStorage } from '@/dev/fakes/fake-storage';
import { createAppRuntime, type AppRuntime } from '@/lib/session/app-runtime';
import { openStoredUser } from '@/lib/session/stored-values';
import { cancelAppTimers, installAppTimers, uninstallAppTimers } from './app-timers';
import { startDevServer, type DevServer } from './dev-server';
import type { Account } from './provider';

/** Monday 11 January 2027, 8:50 am in Sydney. */
const DEFAULT_NOW = '2027-01-11T08:50+11:00';

/** The server of the current test file. */
export let server: DevServer;
let serverOptions: Parameters<typeof startDevServer>[0];
let runtime: AppRuntime;

/** Call it at the top level of a test file, before the server starts. */
export function configureServer(options: typeof serverOptions) {
  serverOptions = options;
}

/** Moves the clocks of the app and the server. Both keep ticking from there. */
export async function setTime(instant: string) {
  jest.setSystemTime(new Date(instant));
  await server.anonymous.post('/dev/clock', { now: new Date(instant).toISOString() });
}

beforeAll(async () => {
  server = await startDevServer(serverOptions);
});
afterAll(() => server.stop());

beforeEach(async () => {
  installAppTimers();
  await setTime(DEFAULT_NOW);
});
afterEach(async () => {
  await cleanupAsync();
  setLaunchUrl(null);
  uninstallAppTimers();
});

export function createPhone(storedValues = new Map<string, string>()) {
  return createFakeDeviceServices(getAdapter('http'), createMemoryStorage(storedValues));
}

/** Sets the link that starts the app. Expo Router reads it from a different module on each platform. */
export function setLaunchUrl(url: string | null) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

async function mountApp() {
  render(<RootApp runtime={runtime} routeContext={getMockContext('./app')} />);
  await screen.findAllByRole('heading');
}

/** Starts the real app. With `account`, the phone already holds that user's session. */
export async function launchApp(account?: Account, phone: FakeDeviceServices = createPhone()) {
  if (account) {
    const storedUser = openStoredUser(phone.keyValueStorage);
    await storedUser.load();
    await storedUser.save({ user: account.session.user });
    await phone.tokenStorage.writeToken(account.session.token);
  }
  runtime = createAppRuntime(phone, server.baseUrl);
  await mountApp();
  return phone;
}

/** Mounts the app again in the same process, as Android does when it recreates the activity. */
export async function remountApp() {
  screen.unmount();
  await mountApp();
}

/** Kills the app and starts it again from what the phone has stored. */
export async function relaunchApp(phone: FakeDeviceServices) {
  screen.unmount();
  cancelAppTimers();
  await launchApp(undefined, phone);
}

export async function openRoute(href: string) {
  await act(async () => router.push(href));
}

/** Presses the last enabled match, since a sheet is drawn after the screen under it. */
export async function press(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)!));
}

export async function typeText(label: string, text: string) {
  const inputs = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(inputs.at(-1)!, text));
}

/** Chooses `YYYY-MM-DD` or `HH:mm` in the date or time field with this label. */
export async function pickValue(label: string, value: string) {
  await press(new RegExp(`^${label}, `));
  await typeText('Picker value', value);
  await press('Done');
}

export function waitUntilAbsent(text: string | RegExp) {
  // A failed matcher formats the matched element on every poll, which starves the app of CPU.
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function launchAppAt(account: Account, href: string) {
  const phone = await launchApp(account);
  await openRoute(href);
  return phone;
}
