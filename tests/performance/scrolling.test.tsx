import { addDays } from '@domain/local-date';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Shift } from '@/api/generated';
import { ROUTES } from '@/constants/routes';
import { createProvider } from '../support/provider';
import { reconnect, recordRequests, waitForDelay } from '../support/recorders';
import { createPhone, launchApp, openRoute, press, server } from '../support/render-app';

// In Jest every row is 72 points high, and a day with one shift has two rows.
const DAY_HEIGHT = 144;
const SHIFT_COUNT = 365;
const PAGE_SIZE = 50;
const OLDEST_DAY = 'Friday 12 January 2024';
const ROW_TEXT = '4 h';
const LONGER_THAN_CACHE_WRITE_DELAY_MS = 2_500;

// 4,500 bytes in UTF-8, so the three years exceed 1 MB in bytes but not in characters.
const NOTES = '支援記録'.repeat(375);

/** A worker who had a shift every third day for three years. `shifts` starts with the newest. */
async function createHistory() {
  const provider = await createProvider(server);
  const shifts: Shift[] = [];
  for (let index = 1; index <= SHIFT_COUNT; index += 1) {
    const date = addDays('2027-01-11', -3 * index);
    const times = { start: `${date}T09:00+11:00`, end: `${date}T13:00+11:00` };
    shifts.push(await provider.createShift({ ...times, notes: NOTES }));
  }
  return { provider, shifts };
}

let history: ReturnType<typeof createHistory> | undefined;

async function launchWithHistory() {
  const { provider, shifts } = await (history ??= createHistory());
  const phone = createPhone();
  const requests = recordRequests(phone);
  await launchApp(provider.worker, phone);

  async function readStoredCacheBytes() {
    await waitForDelay(LONGER_THAN_CACHE_WRITE_DELAY_MS);
    return Buffer.byteLength((await phone.keyValueStorage.getItem('persist:readCache')) ?? '');
  }

  function cancelShift({ id, version }: Shift) {
    return provider.coordinator.api.post(`/shifts/${id}/cancel`, { reason: 'Away', version });
  }

  return { ...requests, phone, shifts, readStoredCacheBytes, cancelShift };
}

function listMountedRows() {
  return screen.queryAllByText(ROW_TEXT, { exact: false });
}

async function scrollToShift(shiftIndex: number) {
  const offset = shiftIndex * DAY_HEIGHT;
  await waitFor(() => expect(listMountedRows().length).toBeGreaterThan(0));
  await act(async () =>
    fireEvent.scroll(listMountedRows()[0]!, {
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { width: 390, height: offset + 844 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    }),
  );
}

describe('Past shifts, scrolled back three years', () => {
  async function scrollToOldestShift() {
    const app = await launchWithHistory();
    await openRoute(ROUTES.pastShifts);
    for (let index = PAGE_SIZE - 6; index < SHIFT_COUNT; index += PAGE_SIZE) {
      await scrollToShift(index);
      await app.waitUntilIdle();
    }
    await scrollToShift(SHIFT_COUNT - 6);
    await screen.findByText(OLDEST_DAY);
    return app;
  }

  it('bounds the mounted rows, the stored cache and the requests of a refetch', async () => {
    const app = await scrollToOldestShift();

    const paths = await app.collectPaths(() => reconnect(app.phone));

    expect(screen.getByText(OLDEST_DAY)).toBeOnTheScreen();
    expect(paths.filter((path) => path === '/shifts/past')).toHaveLength(2);
    expect(listMountedRows().length).toBeLessThanOrEqual(20);
    expect(await app.readStoredCacheBytes()).toBeLessThan(1_000_000);
  });

  it('refetches a skipped page when it is scrolled into view', async () => {
    const app = await scrollToOldestShift();
    await app.cancelShift(app.shifts[0]!);
    await app.collectPaths(() => reconnect(app.phone));

    await scrollToShift(0);

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('the roster, scrolled back three years', () => {
  async function scrollToOldestShift() {
    const app = await launchWithHistory();
    await openRoute(ROUTES.roster);
    await press('Show list view');
    await app.waitUntilIdle();
    await waitFor(
      async () => {
        const button = screen.queryByText('Show earlier shifts');
        if (button) await act(async () => fireEvent.press(button));
        expect(screen.queryAllByText('No earlier shifts').length).toBe(1);
      },
      { timeout: 90_000 },
    );
    // FlashList ignores scroll events for a moment after rows are added above.
    await waitFor(async () => {
      await scrollToShift(0);
      expect(screen.queryAllByText(OLDEST_DAY).length).toBe(1);
    });
    return app;
  }

  it('bounds the mounted rows, the stored cache and the requests of a refetch', async () => {
    const app = await scrollToOldestShift();

    const paths = await app.collectPaths(() => reconnect(app.phone));

    // At most three windows of the worker's shifts, and two for the count of open shifts.
    expect(paths.filter((path) => path === '/shifts').length).toBeLessThanOrEqual(5);
    expect(listMountedRows().length).toBeLessThanOrEqual(20);
    expect(await app.readStoredCacheBytes()).toBeLessThan(1_000_000);
  });

  it('refetches a skipped window when it is scrolled into view', async () => {
    const app = await scrollToOldestShift();
    await app.cancelShift(app.shifts[180]!);
    await app.collectPaths(() => reconnect(app.phone));

    await scrollToShift(SHIFT_COUNT - 183);

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});
