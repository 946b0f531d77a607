import { expect, test, type Page } from '@playwright/test';
import { FAKE_POSITIONS } from '@/dev/fakes/fake-location';
import { startDevServer, type DevServer } from '../support/dev-server';
import { openPreview, setPosition } from '../support/preview-page';
import { CLIENT_COORDINATES, createEmptyProvider } from '../support/provider';

const MIA = { name: 'Mia Tran', email: 'mia@example.org' };
const ARJUN = { name: 'Arjun Kapoor', email: 'arjun@example.org' };

let server: DevServer;

test.beforeAll(async () => {
  server = await startDevServer();
});
test.afterAll(() => server.stop());

/** Moves the clocks of the browser and the server to `HH:mm` on 11 January 2027 in Sydney. */
async function setTime(page: Page, time: string) {
  const now = new Date(`2027-01-11T${time}+11:00`);
  await server.anonymous.post('/dev/clock', { now: now.toISOString() });
  await page.clock.setSystemTime(now);
}

/** Presses the last match, since a sheet is drawn after the screen under it. */
function press(page: Page, name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

function typeText(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

async function pickValue(page: Page, label: string, value: string) {
  await press(page, new RegExp(`^${label}, `));
  await page.getByLabel('Picker value').fill(value);
  await press(page, 'Done');
  await expect(page.getByLabel('Picker value')).toBeHidden();
}

function expectText(page: Page, text: string) {
  return expect(
    page.getByText(text, { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
}

/** Signs in with the emailed code, on a phone with no stored data. */
async function signIn(page: Page, email: string) {
  await openPreview(page, server);
  await typeText(page, 'Work email', email);
  await press(page, 'Email me a code');
  await expectText(page, 'Check your email');
  const { code } = await server.anonymous.get(`/dev/sign-in-code?email=${email}`);
  await page.getByLabel('Sign-in code').fill(code);
  await expect(page.getByRole('button', { name: 'Open menu' })).toBeVisible();
}

async function openMenuItem(page: Page, name: string) {
  await press(page, 'Open menu');
  await page.getByRole('link', { name: new RegExp(`^${name}`) }).click();
}

async function submitWorkerForm(page: Page, worker: typeof MIA) {
  await typeText(page, 'Full name', worker.name);
  await typeText(page, 'Email', worker.email);
  await press(page, 'Add and invite');
  await expectText(page, `${worker.name} added and invited`);
}

async function requestOpenShift(page: Page, worker: typeof MIA, message: string) {
  await signIn(page, worker.email);
  await press(page, 'See open shifts');
  await press(page, 'Request');
  await typeText(page, 'Message (optional)', message);
  await press(page, 'Send request');
  await expectText(page, 'Request sent');
}

test('takes an empty organisation from set-up to an approved timesheet', async ({ page }) => {
  test.slow();
  await setTime(page, '07:00');
  const { coordinator } = await createEmptyProvider(server);

  await test.step('the coordinator adds a client', async () => {
    await signIn(page, coordinator.email);
    await press(page, 'Add a client');
    await typeText(page, 'Preferred name', 'Jack W.');
    await pickValue(page, 'Date of birth', '1998-03-04');
    await typeText(page, 'Address', '14 Banksia St, Marrickville');
    await typeText(page, 'Suburb', 'Marrickville');
    await typeText(
      page,
      'Map coordinates (optional)',
      `${CLIENT_COORDINATES.lat}, ${CLIENT_COORDINATES.lng}`,
    );
    await press(page, 'Save client');
    await expectText(page, 'Getting started · 1 of 3 done');
  });

  await test.step('the coordinator adds a worker', async () => {
    await press(page, 'Add a worker');
    await submitWorkerForm(page, MIA);
    await expectText(page, 'Getting started · 2 of 3 done');
  });

  await test.step('the coordinator creates an open shift', async () => {
    await press(page, 'Create a shift');
    await press(page, /^Client, /);
    await press(page, 'Jack W., Marrickville');
    await pickValue(page, 'Date', '2027-01-11');
    await pickValue(page, 'Start', '09:00');
    await pickValue(page, 'End', '13:00');
    await press(page, 'Create shift');
    await expectText(page, 'Jack W. needs a worker');
  });

  await test.step('the coordinator adds a second worker from Team', async () => {
    await openMenuItem(page, 'Team');
    await press(page, 'Add team member');
    await submitWorkerForm(page, ARJUN);
  });

  await test.step('both workers request the shift', async () => {
    await requestOpenShift(page, ARJUN, 'I live nearby.');
    await requestOpenShift(page, MIA, 'I can start early.');
  });

  await test.step('the coordinator approves one request', async () => {
    await signIn(page, coordinator.email);
    const card = page.getByRole('group', { name: 'Request from Mia Tran' });
    await expect(card).toContainText('Also requested by Arjun Kapoor');
    await card.getByRole('button', { name: 'Approve', exact: true }).click();
    await expectText(page, 'No requests waiting');
  });

  await test.step('the other worker is told', async () => {
    await signIn(page, ARJUN.email);
    await expectText(page, "Your shift request wasn't approved");
  });

  await test.step('the worker clocks in and writes a note', async () => {
    await setTime(page, '09:00');
    await signIn(page, MIA.email);
    await setPosition(page, FAKE_POSITIONS.near);
    await press(page, 'Clock in');
    await press(page, 'Confirm clock in');
    await press(page, 'Add note');
    await typeText(page, 'What happened?', 'Jack made his own toast.');
    await press(page, 'Save note');
    await expectText(page, 'Note saved');
  });

  await test.step('the worker clocks out and submits the report and timesheet', async () => {
    await setTime(page, '13:00');
    await press(page, 'Clock out');
    await press(page, 'Confirm clock out');
    await press(page, '4, Good', 'radio');
    await press(page, 'No', 'radio');
    await typeText(page, 'Summary', 'A calm morning at home.');
    await press(page, 'Submit report');
    await press(page, '30', 'radio');
    await press(page, 'Submit timesheet');
    await expectText(page, 'Timesheet sent for approval');
  });

  await test.step('the coordinator approves the timesheet', async () => {
    await signIn(page, coordinator.email);
    await press(page, 'Timesheets 1', 'tab');
    await expectText(page, 'A calm morning at home.');
    await press(page, 'Approve');
    await expectText(page, 'Approved 3.5 hours for Mia');
  });

  const {
    items: [timesheet],
  } = await coordinator.api.get('/timesheets/queue?view=history');
  expect(timesheet).toMatchObject({ workerName: 'Mia Tran', status: 'approved', hours: 3.5 });
  expect(await coordinator.api.get(`/shifts/${timesheet.shiftId}`)).toMatchObject({
    status: 'completed',
    shiftNotes: [{ body: 'Jack made his own toast.' }],
  });
});
