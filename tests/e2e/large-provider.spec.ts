import { expect, test, type Locator, type Page } from '@playwright/test';
import { ROUTES } from '@/constants/routes';
import { startDevServer, type DevServer } from '../support/dev-server';
import { openPreview } from '../support/preview-page';
import { createAccountSession, createEmptyProvider, type Account } from '../support/provider';

const NOW = '2027-01-11T06:00+11:00';
const WORKER_COUNT = 500;
const CLIENT_COUNT = 800;
// More than the 50 rows of the largest first page.
const SHIFT_COUNT = 60;
const REQUEST_COUNT = 25;

let server: DevServer;
let coordinator: Account;
let firstShiftId: string;

/** "001" to `count`, so that alphabetical order is numeric order. */
function listRowNumbers(count: number) {
  return Array.from({ length: count }, (_, index) => String(index + 1).padStart(3, '0'));
}

function importCsv(kind: 'clients' | 'users', lines: string[]) {
  const body = new FormData();
  body.append('file', new Blob([lines.join('\n')], { type: 'text/csv' }), `${kind}.csv`);
  return coordinator.api.post(`/imports/${kind}`, body);
}

/** Creates an open shift for each of the first clients, one minute apart from 9:00 am. */
async function createOpenShifts() {
  const { items: clients } = await coordinator.api.get(`/clients?limit=${SHIFT_COUNT}`);
  const shiftIds: string[] = [];
  for (const [index, client] of clients.entries()) {
    const start = `2027-01-11T09:${String(index).padStart(2, '0')}+11:00`;
    const body = { clientId: client.id, start, end: '2027-01-11T13:00+11:00' };
    shiftIds.push((await coordinator.api.post('/shifts', body)).id);
  }
  return shiftIds;
}

async function requestShifts(shiftIds: string[]) {
  const worker = await createAccountSession(server, 'worker001@example.org');
  for (const shiftId of shiftIds) await worker.api.post(`/shifts/${shiftId}/requests`, {});
}

async function openScreen(page: Page, path: string) {
  await page.clock.setSystemTime(new Date(NOW));
  await openPreview(page, server, { session: coordinator.session, path });
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
}

/** A virtualised row exists only near the viewport, so it cannot be scrolled to directly. */
async function scrollUntilVisible(page: Page, row: Locator) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(row).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test.beforeAll(async () => {
  server = await startDevServer();
  await server.anonymous.post('/dev/clock', { now: NOW });
  ({ coordinator } = await createEmptyProvider(server));
  await importCsv('users', [
    'Name,Email',
    ...listRowNumbers(WORKER_COUNT).map((number) => `Worker ${number},worker${number}@example.org`),
  ]);
  await importCsv('clients', [
    'Preferred name,Date of birth,Address',
    ...listRowNumbers(CLIENT_COUNT).map((number) => `Client ${number},4/3/1998,14 Banksia St`),
  ]);
  const shiftIds = await createOpenShifts();
  firstShiftId = shiftIds[0]!;
  await requestShifts(shiftIds.slice(1, REQUEST_COUNT + 1));
});
test.afterAll(() => server.stop());

test('loads the second page of the roster on scrolling', async ({ page }) => {
  await openScreen(page, ROUTES.teamRoster);

  await scrollUntilVisible(page, page.getByText('Client 060'));
});

test('loads the second page of a queue on scrolling', async ({ page }) => {
  await openScreen(page, ROUTES.approvals('requests'));

  await scrollUntilVisible(page, page.getByText('Worker 001 for Client 026'));
});

test('loads the second page of candidates on scrolling', async ({ page }) => {
  await openScreen(page, ROUTES.findWorker(firstShiftId));

  await scrollUntilVisible(page, page.getByText('Worker 055'));
});

test('finds the last of 500 candidates by name', async ({ page }) => {
  await openScreen(page, ROUTES.findWorker(firstShiftId));

  await page.getByRole('button', { name: 'Search by name' }).click();
  await page.getByLabel('Search workers').fill('500');

  await expect(page.getByRole('button', { name: 'Assign Worker 500' })).toBeVisible();
});

test('loads the second page of a picker from Show more', async ({ page }) => {
  await openScreen(page, ROUTES.newShift);

  await page.getByRole('button', { name: /^Worker, / }).click();
  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(page.getByText('Worker 040')).toBeVisible();
});

test('finds the last of 800 clients in a picker', async ({ page }) => {
  await openScreen(page, ROUTES.newShift);

  await page.getByRole('button', { name: /^Client, / }).click();
  await page.getByLabel('Search clients').fill('800');

  await expect(page.getByText('Client 800')).toBeVisible();
});
