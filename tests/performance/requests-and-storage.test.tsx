import { screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '@/constants/routes';
import type { FakeDeviceServices } from '@/dev/fakes';
import { openStoredReadCache } from '@/lib/session/stored-values';
import { createQueueItems } from '@/lib/sync/queue-changes';
import { openQueueStorage } from '@/lib/sync/queue-storage';
import { buildNoteRequest } from '../support/app-process';
import { createProvider } from '../support/provider';
import { reconnect, recordRequests, waitForDelay } from '../support/recorders';
import {
  createPhone,
  launchApp,
  openRoute,
  press,
  relaunchApp,
  server,
  typeText,
} from '../support/render-app';

const CACHE_KEY = 'persist:readCache';
const LONGER_THAN_CACHE_WRITE_DELAY_MS = 2_500;

function createUnsettledPromise() {
  return new Promise<never>(() => {});
}

function waitForStoredText({ keyValueStorage }: FakeDeviceServices, key: string, text: string) {
  return waitFor(async () => expect(await keyValueStorage.getItem(key)).toContain(text));
}

/** Returns a function that lists the storage keys written since this call. */
function recordWrittenKeys({ keyValueStorage }: FakeDeviceServices) {
  const writeSpy = jest.spyOn(keyValueStorage, 'setItem');
  return () => writeSpy.mock.calls.map(([key]) => key);
}

describe('starting', () => {
  it('shows the cached Dashboard while every request hangs', async () => {
    const { worker, createShift } = await createProvider(server);
    await createShift();
    const phone = await launchApp(worker);
    await waitForStoredText(phone, CACHE_KEY, 'getDashboard');
    phone.network.setInterceptor(createUnsettledPromise);

    await relaunchApp(phone);

    expect(screen.getByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
  });

  it('sends one request for the Dashboard and two for the background prefetch', async () => {
    const { worker, createShift } = await createProvider(server);
    await createShift();
    const phone = createPhone();

    const paths = await recordRequests(phone).collectPaths(() => launchApp(worker, phone));

    expect(paths).toEqual(['/dashboard', '/me', '/offline-snapshot']);
  });

  it('shows the Dashboard while the background prefetch hangs', async () => {
    const { worker, createShift } = await createProvider(server);
    await createShift();
    const phone = createPhone();
    phone.network.setInterceptor((request, send) =>
      request.url === '/dashboard' ? send() : createUnsettledPromise(),
    );

    await launchApp(worker, phone);

    expect(await screen.findByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
  });
});

describe('confirming with 300 queued items, a full cache and a hanging network', () => {
  async function launchFullPhone() {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift();
    const phone = createPhone();

    const storedQueue = openQueueStorage(phone.keyValueStorage, worker.id);
    await storedQueue.load();
    const items = Array.from({ length: 300 }, () =>
      createQueueItems(buildNoteRequest('earlier-shift', 'Jack had a good morning.')),
    );
    await storedQueue.save({ items: items.flat(), sentItems: [] });

    const storedCache = openStoredReadCache(phone.keyValueStorage);
    await storedCache.load();
    const entry = { data: { text: 'x'.repeat(6_000) }, fetchedAtMs: Date.now() };
    const entries = Object.fromEntries(Array.from({ length: 180 }, (_, key) => [key, entry]));
    await storedCache.save({ entries, clientIds: [], userId: worker.id });

    phone.network.setInterceptor((request, send) =>
      request.method === 'get' ? send() : createUnsettledPromise(),
    );
    await launchApp(worker, phone);
    await waitForStoredText(phone, CACHE_KEY, 'getShift');
    await waitForStoredText(phone, CACHE_KEY, 'getDashboard');
    phone.network.setInterceptor(createUnsettledPromise);
    return { phone, shift, userId: worker.id };
  }

  it('writes only the queue, once, for a clock-in', async () => {
    const { phone, userId } = await launchFullPhone();
    await press('Clock in');
    await screen.findByText('50 m');
    const listWrittenKeys = recordWrittenKeys(phone);

    await press('Confirm clock in');
    await screen.findByText(/^Clocked in at/);
    await waitForDelay(LONGER_THAN_CACHE_WRITE_DELAY_MS);

    expect(listWrittenKeys()).toEqual([`persist:syncQueue.${userId}`]);
  });

  it('writes the queue once for a note, and then only removes its draft', async () => {
    const { phone, shift, userId } = await launchFullPhone();
    await openRoute(ROUTES.note(shift.id));
    await typeText('What happened?', 'Jack swam four laps.');
    await waitForStoredText(phone, `persist:drafts.${userId}`, 'laps');
    const listWrittenKeys = recordWrittenKeys(phone);

    await press('Save note');
    await screen.findByText('Note saved');
    await waitForDelay(LONGER_THAN_CACHE_WRITE_DELAY_MS);

    expect(listWrittenKeys()).toEqual([`persist:syncQueue.${userId}`, `persist:drafts.${userId}`]);
  });
});

describe('refetching', () => {
  async function launchWithStoredCache() {
    const provider = await createProvider(server);
    await provider.createShift();
    // The scheduled job would otherwise add a shift reminder during the test.
    await server.anonymous.post('/dev/jobs');
    const phone = createPhone();
    const requests = recordRequests(phone);
    await launchApp(provider.worker, phone);
    await requests.waitUntilIdle();
    await waitForDelay(LONGER_THAN_CACHE_WRITE_DELAY_MS);
    return { ...provider, phone, requests };
  }

  it('writes nothing to storage when no response has changed', async () => {
    const { phone, requests } = await launchWithStoredCache();
    const listWrittenKeys = recordWrittenKeys(phone);

    expect(await requests.collectPaths(() => reconnect(phone))).toContain('/dashboard');
    await waitForDelay(LONGER_THAN_CACHE_WRITE_DELAY_MS);

    expect(listWrittenKeys()).toEqual([]);
  });

  it('stores a response that has changed', async () => {
    const { phone, createShift } = await launchWithStoredCache();
    const { id } = await createShift({
      start: '2027-01-12T09:00+11:00',
      end: '2027-01-12T13:00+11:00',
    });

    await reconnect(phone);

    await waitForStoredText(phone, CACHE_KEY, id);
  });
});
