import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import { startDevServer, type DevServer } from '../support/dev-server';
import { approveTimesheet, submitWorkedShift } from '../support/payroll-setup';
import { openPreview } from '../support/preview-page';
import { createAccountSession, createEmptyProvider, type Account } from '../support/provider';

let server: DevServer;
test.beforeAll(async () => {
  server = await startDevServer();
  await server.anonymous.post('/dev/clock', { now: '2027-01-11T09:00+11:00' });
});
test.afterAll(() => server.stop());

function buildCsv(heading: string, rowCount: number, buildRow: (index: number) => string) {
  return [heading, ...Array.from({ length: rowCount }, (_, index) => buildRow(index))].join('\r\n');
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

async function importFile(page: Page, rowName: RegExp, submitLabel: string, csv: string) {
  await pressButton(page, rowName);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({ name: 'people.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await pressButton(page, submitLabel);
}

/** Gives each worker one approved shift of 3.5 hours and 12.4 km on 5 January. */
async function approveShiftForEachWorker(coordinator: Account, workerCount: number) {
  const { items: clients } = await coordinator.api.get('/clients?limit=50');
  for (let index = 0; index < workerCount; index += 1) {
    const worker = await createAccountSession(server, `worker${index}@example.org`);
    const shift = await coordinator.api.post('/shifts', {
      clientId: clients[index].id,
      workerId: worker.id,
      start: '2027-01-05T09:00+11:00',
      end: '2027-01-05T13:00+11:00',
    });
    await approveTimesheet(
      coordinator,
      await submitWorkedShift(worker, shift, { breakMin: 30, km: 12.4 }),
    );
  }
}

function sumCsvColumn(csv: string, heading: string) {
  const [headings = [], ...rows] = csv
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  return rows.reduce((sum, row) => sum + Number(row[headings.indexOf(heading)]), 0);
}

test('imports 40 workers and 60 clients, then exports a pay period whose totals match the screen', async ({
  page,
}) => {
  const { coordinator } = await createEmptyProvider(server);
  await page.clock.setSystemTime(new Date('2027-01-11T09:00+11:00'));
  await openPreview(page, server, { session: coordinator.session, path: '/records' });

  const workersCsv = buildCsv(
    'Name,Email address,Payroll ID',
    40,
    (index) => `Worker ${index},worker${index}@example.org,E${index}`,
  );
  await importFile(page, /^Import workers/, 'Import 40 people', workersCsv);
  await expect(page.getByText('40 people added')).toBeVisible();
  await pressButton(page, 'Done');

  const clientsCsv = buildCsv(
    'Name;DOB;Address',
    60,
    (index) => `Client ${index};4/3/1998;${index + 1} Banksia St, Marrickville`,
  );
  await importFile(page, /^Import clients/, 'Import 60 clients', clientsCsv);
  await expect(page.getByText('60 clients added')).toBeVisible();
  await pressButton(page, 'Done');

  await approveShiftForEachWorker(coordinator, 40);
  await pressButton(page, /^Payroll, Approved/);
  await expect(page.getByRole('group', { name: 'Hours: 140', exact: true })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Kilometres: 496', exact: true })).toBeVisible();

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export payroll');
  await pressButton(page, 'Export and share');
  const payrollCsv = await readFile(await (await download).path(), 'utf8');
  expect(sumCsvColumn(payrollCsv, 'Hours')).toBe(140);
  expect(sumCsvColumn(payrollCsv, 'Kilometres')).toBeCloseTo(496);
});
