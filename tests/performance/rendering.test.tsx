import { addDays } from '@domain/local-date';
import { randomUUID } from 'node:crypto';
import { ROUTES } from '@/constants/routes';
import { createProvider, type Account } from '../support/provider';
import { reconnect, recordRequests, recordTextRenders } from '../support/recorders';
import { createPhone, launchApp, openRoute, server, typeText } from '../support/render-app';

afterEach(() => jest.restoreAllMocks());

async function launchRecordedApp(account: Account) {
  const phone = createPhone();
  const recorders = { ...recordRequests(phone), ...recordTextRenders() };
  await launchApp(account, phone);
  return { phone, ...recorders };
}

function getMorningTimes(date: string) {
  return { start: `${date}T09:00+11:00`, end: `${date}T13:00+11:00` };
}

describe('typing', () => {
  it.each([
    ['note', 'What happened?', ['What happened?', '4 / 2,000']],
    ['report', 'Summary', ['Summary']],
    ['shift', 'Notes for the worker', ['Notes for the worker']],
  ] as const)('in the %s form renders only that field', async (form, label, expectedTexts) => {
    const { worker, coordinator, createShift, clockShift } = await createProvider(server);
    const shift = await createShift();
    await clockShift(shift, 'in', '2027-01-11T08:49+11:00');
    const app = await launchRecordedApp(form === 'shift' ? coordinator : worker);
    await openRoute(ROUTES[form === 'shift' ? 'editShift' : form](shift.id));
    // The first character also shows that a draft exists.
    await typeText(label, 'S');
    await app.waitUntilIdle();

    expect(await app.collectTexts(() => typeText(label, 'Swam'))).toEqual(expectedTexts);
  });
});

describe('a list of three or more rows', () => {
  async function createProviderWithRows() {
    const provider = await createProvider(server);
    const { worker, coordinator, client, createShift, clockShift } = provider;
    for (const dayOffset of [1, 2, 3]) {
      await createShift(getMorningTimes(addDays('2027-01-10', dayOffset)));
      const workedShift = await createShift(getMorningTimes(addDays('2027-01-10', -dayOffset)));
      await clockShift(workedShift, 'in');
      await clockShift(workedShift, 'out');
      const openShift = await createShift({
        workerId: null,
        ...getMorningTimes(addDays('2027-01-13', dayOffset)),
      });
      await worker.api.post(`/shifts/${openShift.id}/requests`, {});
      const leaveDate = addDays('2027-02-01', dayOffset * 2);
      await worker.api.post('/leave', { type: 'annual', startDate: leaveDate, endDate: leaveDate });
      await worker.api.post('/incidents', {
        clientTempId: randomUUID(),
        clientId: client.id,
        occurredAt: workedShift.end,
        location: 'Marrickville pool',
        category: 'injury',
        severity: 'low',
        description: 'Jack grazed his knee.',
        actionTaken: 'Cleaned the graze.',
      });
      const { id: clientId } = await provider.createClient();
      await coordinator.api.post('/assignments', { workerId: worker.id, clientId });
      await provider.createUser();
    }
    // The scheduled job would otherwise add a shift reminder during the test.
    await server.anonymous.post('/dev/jobs');
    return provider;
  }

  // A text that each screen's rows hold, by route.
  const ROW_TEXTS = {
    worker: {
      [ROUTES.roster]: '9:00 am',
      [ROUTES.openShifts]: '9:00 am',
      [ROUTES.pastShifts]: '9:00 am',
      [ROUTES.timesheets]: 'Jack W.',
      [ROUTES.clients]: 'Priya S.',
      [ROUTES.leave]: 'Annual',
      [ROUTES.incidents]: 'Jack W.',
      [ROUTES.alerts]: 'Jack W.',
      [ROUTES.requests]: '9:00 am',
    },
    coordinator: {
      [ROUTES.teamRoster]: '9:00 am',
      [ROUTES.approvals()]: 'Jack W.',
      [ROUTES.team]: 'Arjun Kapoor',
      [ROUTES.payroll]: 'Mia Tran',
    },
  };

  const EXPECTED_PATHS = {
    worker: {
      // This week's shifts, and two 30-day windows of open shifts for the tab's count.
      [ROUTES.roster]: [
        '/requests/eligibility',
        '/requests/eligibility',
        '/shifts',
        '/shifts',
        '/shifts',
      ],
      [ROUTES.openShifts]: ['/requests/eligibility', '/shifts'],
      [ROUTES.pastShifts]: ['/shifts/past'],
      [ROUTES.timesheets]: ['/timesheets', '/timesheets'],
      [ROUTES.clients]: ['/clients'],
      [ROUTES.leave]: ['/leave'],
      [ROUTES.incidents]: ['/incidents'],
      [ROUTES.alerts]: ['/alerts'],
      [ROUTES.requests]: ['/requests'],
    },
    coordinator: {
      [ROUTES.teamRoster]: ['/shifts'],
      [ROUTES.approvals()]: ['/home', '/requests'],
      [ROUTES.team]: ['/users'],
      [ROUTES.payroll]: ['/payroll/exports', '/payroll/summary'],
    },
  };

  const ROLES = ['worker', 'coordinator'] as const;

  it.each(ROLES)('sends no request per row, for a %s', async (role) => {
    const app = await launchRecordedApp((await createProviderWithRows())[role]);
    const pathsByRoute: Record<string, string[]> = {};

    for (const href of Object.keys(ROW_TEXTS[role]))
      pathsByRoute[href] = await app.collectPaths(() => openRoute(href));

    expect(pathsByRoute).toEqual(EXPECTED_PATHS[role]);
  });

  it.each(ROLES)('renders no row after a refetch that changes nothing, for a %s', async (role) => {
    const app = await launchRecordedApp((await createProviderWithRows())[role]);

    for (const [href, rowText] of Object.entries(ROW_TEXTS[role])) {
      const rendersRow = async (action: () => Promise<unknown>) =>
        (await app.collectTexts(() => app.collectPaths(action))).some((text) =>
          text.includes(rowText),
        );
      const onOpen = await rendersRow(() => openRoute(href));
      const onRefetch = await rendersRow(() => reconnect(app.phone));

      expect({ href, onOpen, onRefetch }).toEqual({ href, onOpen: true, onRefetch: false });
    }
  });
});
