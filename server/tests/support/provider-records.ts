import sharp from 'sharp';
import { buildClockBody, createProvider } from './factories.ts';
import type { TestServer } from './test-server.ts';

/** Part of every private text in the records below. */
export const PRIVATE_TEXT = 'Zebulon';

export const SMALL_PNG = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'teal' },
})
  .png()
  .toBuffer();

export const INCIDENT_BODY = {
  occurredAt: '2027-01-10T09:00+11:00',
  location: PRIVATE_TEXT,
  category: 'injury',
  severity: 'high',
  description: PRIVATE_TEXT,
  actionTaken: PRIVATE_TEXT,
};

export const REPORT_BODY = {
  status: 'submitted',
  mood: 4,
  medicationGiven: false,
  summary: PRIVATE_TEXT,
  handover: PRIVATE_TEXT,
};

export const SERIES_BODY = {
  startDate: '2027-02-01',
  endDate: '2027-02-14',
  startTime: '09:00',
  endTime: '13:00',
  weekdays: [1],
  intervalWeeks: 1,
};

export function getShiftTimes(date: string) {
  return { start: `${date}T09:00+11:00`, end: `${date}T13:00+11:00` };
}

/** A provider with one record of every kind, each in a state that its operations accept. */
export async function createProviderRecords(server: TestServer) {
  const provider = createProvider(server);
  const { coordinator, worker, client } = provider;
  type Actor = typeof worker;

  async function create(actor: Actor, url: string, body: object): Promise<string> {
    const response = await actor.api.post(url, body);
    if (!response.ok) throw new Error(`POST ${url} answered ${response.status}: ${response.text}`);
    return response.body.id;
  }

  function createShift(date: string, workerId: string | null = worker.id) {
    return create(coordinator, '/shifts', {
      clientId: client.id,
      workerId,
      ...getShiftTimes(date),
      tasks: [PRIVATE_TEXT],
      notes: PRIVATE_TEXT,
    });
  }

  async function createWorkedShift(date: string, hasReport: boolean) {
    const shiftId = await createShift(date);
    const { start, end } = getShiftTimes(date);
    await create(worker, `/shifts/${shiftId}/clock`, buildClockBody({ deviceAt: start }));
    await create(
      worker,
      `/shifts/${shiftId}/clock`,
      buildClockBody({ kind: 'out', deviceAt: end }),
    );
    if (hasReport)
      await create(worker, '/reports', { shiftId, clientTempId: date, ...REPORT_BODY });
    return shiftId;
  }

  await coordinator.api
    .patch(`/clients/${client.id}`, {
      preferredName: PRIVATE_TEXT,
      address: PRIVATE_TEXT,
      medicalAlerts: PRIVATE_TEXT,
    })
    .expect(200);
  await coordinator.api.put(`/users/${worker.id}/credentials/cpr`, {
    number: PRIVATE_TEXT,
    expiryDate: '2028-01-01',
  });
  const submittedShift = await createWorkedShift('2027-01-05', true);
  const note = await create(worker, '/notes', {
    shiftId: submittedShift,
    clientTempId: 'note',
    body: PRIVATE_TEXT,
  });
  const photo = await worker.api
    .post('/photos')
    .field({ parentType: 'note', parentId: note })
    .attach('file', SMALL_PNG, 'photo.png');
  const requestedShift = await createShift('2027-01-14', null);
  const reportableIncident = await create(worker, '/incidents', INCIDENT_BODY);
  await create(coordinator, `/incidents/${reportableIncident}/reportable`, {
    category: 'serious_injury',
    awareAt: INCIDENT_BODY.occurredAt,
  });
  const approvedLeave = await create(coordinator, `/users/${worker.id}/leave`, {
    type: 'annual',
    startDate: '2027-03-01',
    endDate: '2027-03-01',
  });
  await create(coordinator, '/shift-series', {
    clientId: client.id,
    workerId: worker.id,
    ...SERIES_BODY,
  });
  const [seriesShift] = (
    await worker.api.get('/shifts?from=2027-01-31T00:00Z&to=2027-02-02T00:00Z')
  ).body.items;

  const ids = {
    worker: worker.id,
    client: client.id,
    submittedShift,
    reportedShift: await createWorkedShift('2027-01-06', true),
    workedShift: await createWorkedShift('2027-01-07', false),
    unclockedShift: await createShift('2027-01-08'),
    currentShift: await createShift('2027-01-11'),
    futureShift: await createShift('2027-01-12'),
    openShift: await createShift('2027-01-13', null),
    requestedShift,
    request: await create(worker, `/shifts/${requestedShift}/requests`, { message: PRIVATE_TEXT }),
    note,
    photo: photo.body.id as string,
    timesheet: await create(worker, '/timesheets', {
      shiftId: submittedShift,
      status: 'submitted',
      ...getShiftTimes('2027-01-05'),
    }),
    incident: await create(worker, '/incidents', { ...INCIDENT_BODY, clientId: client.id }),
    reportableIncident,
    leave: await create(worker, '/leave', {
      type: 'personal',
      startDate: '2027-01-12',
      endDate: '2027-01-12',
      partialDay: true,
      hours: 2,
      reason: PRIVATE_TEXT,
    }),
    approvedLeave,
    series: seriesShift.seriesId as string,
    seriesShift: seriesShift.id as string,
    alert: (await worker.api.get('/alerts')).body.items[0].id as string,
  };
  return { ...provider, ids };
}

export type RecordIds = Awaited<ReturnType<typeof createProviderRecords>>['ids'];
