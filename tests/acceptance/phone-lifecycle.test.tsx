import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, Linking, Platform, type AppStateStatus } from 'react-native';
import { ROUTES } from '@/constants/routes';
import { FAKE_POSITIONS } from '@/dev/fakes/fake-location';
import { createProvider } from '../support/provider';
import {
  createPhone,
  launchApp,
  openRoute,
  press,
  remountApp,
  server,
  setLaunchUrl,
  typeText,
  waitUntilAbsent,
} from '../support/render-app';

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function setAppState(appState: AppStateStatus) {
  return act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

async function openClockSheet(phone = createPhone()) {
  const { worker, createShift } = await createProvider(server);
  await createShift();
  await launchApp(worker, phone);
  await press('Clock in');
  await waitUntilAbsent('Finding your location…');
  return phone;
}

describe('links', () => {
  it('shows sign-in when a link starts a signed-out app', async () => {
    setLaunchUrl('alongside://manage/shifts/new');

    await launchApp();

    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });

  it('stays on sign-in when a link reaches a signed-out app', async () => {
    await launchApp();

    const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
    await act(async () => handleLink({ url: 'alongside://clients' }));

    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });

  it.each([ROUTES.payroll, ROUTES.newShift])(
    'sends a worker from %s to Dashboard',
    async (href) => {
      const { worker } = await createProvider(server);
      setLaunchUrl(`alongside://${href}`);

      await launchApp(worker);

      expect(await screen.findByText('No upcoming shifts')).toBeOnTheScreen();
    },
  );

  it.each([ROUTES.roster, ROUTES.newLeave, ROUTES.note('1')])(
    'sends a coordinator from %s to Home',
    async (href) => {
      const { coordinator } = await createProvider(server);
      setLaunchUrl(`alongside://${href}`);

      await launchApp(coordinator);

      await waitFor(() => expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen());
    },
  );

  it('opens the shift whose reminder started the app', async () => {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift();
    const phone = createPhone();
    phone.notifications.subscribeToReminderPress = (listener) => {
      listener(shift.id);
      return () => {};
    };

    await launchApp(worker, phone);

    expect(await screen.findByRole('button', { name: /open profile$/ })).toBeOnTheScreen();
  });

  it('closes a sheet when a link opens another screen', async () => {
    await openClockSheet();

    await openRoute(ROUTES.sync);

    expect(screen.queryByText('Confirm clock in', { includeHiddenElements: true })).toBeNull();
  });
});

describe('returning to the app', () => {
  it('reads the position again for an open clock sheet', async () => {
    const phone = await openClockSheet();

    await setAppState('background');
    phone.location.setPosition(FAKE_POSITIONS.far);
    await setAppState('active');

    expect(await screen.findByText('2.0 km')).toBeOnTheScreen();
  });

  it('does not ask for location again when its prompt closes', async () => {
    const phone = createPhone();
    phone.location.setPosition(FAKE_POSITIONS.denied);
    const getCurrentPosition = jest.spyOn(phone.location, 'getCurrentPosition');
    await openClockSheet(phone);

    await setAppState('active');

    expect(getCurrentPosition).toHaveBeenCalledTimes(1);
  });

  it('opens no second sync queue when Android recreates the activity', async () => {
    const { worker } = await createProvider(server);
    const phone = await launchApp(worker);
    const readStoredValue = jest.spyOn(phone.keyValueStorage, 'getItem');

    await remountApp();

    expect(readStoredValue).not.toHaveBeenCalled();
  });
});

describe('Android Back', () => {
  const backHandlers: (() => unknown)[] = [];
  let platform: jest.Replaced<string>;

  beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, handler) => {
      backHandlers.push(handler);
      return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
    });
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => platform.restore());

  function pressBack() {
    return act(async () => void backHandlers.at(-1)?.());
  }

  it('closes a sheet', async () => {
    await openClockSheet();

    await pressBack();

    expect(screen.queryByText('Confirm clock in')).toBeNull();
  });

  it('returns from the sign-in code to the email address', async () => {
    await launchApp();
    await typeText('Work email', 'mia@example.org');
    await press('Email me a code');
    await screen.findByLabelText('Sign-in code');

    await pressBack();

    expect(screen.getByDisplayValue('mia@example.org')).toBeOnTheScreen();
  });
});
