import { expect, test } from '@playwright/test';
import { startDevServer, type DevServer } from '../support/dev-server';
import { openPreview } from '../support/preview-page';
import { createProvider } from '../support/provider';

const SICK_CALL_TIME = '2027-01-11T06:00+11:00';

let server: DevServer;

test.beforeAll(async () => {
  server = await startDevServer();
});
test.afterAll(() => server.stop());

test('covers a sick call in three taps from the alert on Home', async ({ page }) => {
  const now = new Date(SICK_CALL_TIME);
  await server.anonymous.post('/dev/clock', { now: now.toISOString() });
  await page.clock.setSystemTime(now);
  const { coordinator, worker, createUser, createShift } = await createProvider(server);
  await createUser({ name: 'Arjun Kapoor' });
  const shift = await createShift();
  await worker.api.post(`/shifts/${shift.id}/release`, { reason: "I'm unwell" });
  await openPreview(page, server, { session: coordinator.session });

  await page.getByRole('button', { name: /^Mia Tran can't make a shift/ }).click();
  await page.getByRole('button', { name: 'Assign Arjun Kapoor' }).click();
  await page.getByRole('button', { name: 'Assign shift' }).click();

  await expect(page.getByText('Shift assigned to Arjun Kapoor')).toBeVisible();
  expect(await coordinator.api.get(`/shifts/${shift.id}`)).toMatchObject({
    status: 'assigned',
    workerName: 'Arjun Kapoor',
  });
});
