import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { auditEvents } from '../src/database/schema/audit-events.ts';
import { insertIncidentRow, insertReportRow } from './support/care-records.ts';
import { createProvider, setUpProvider } from './support/factories.ts';
import { setUpIncident } from './support/incident-setup.ts';
import { SECOND_PERIOD, setUpPayroll } from './support/payroll-setup.ts';
import { downloadCsv } from './support/spreadsheets.ts';

type Provider = Awaited<ReturnType<typeof setUpProvider>>;

async function downloadRecordPages({ coordinator, client }: Provider, clientId = client.id) {
  const { body } = await coordinator.api
    .get(`/exports/clients/${clientId}/record?${SECOND_PERIOD}`)
    .expect(200);
  return (await extractText(new Uint8Array(body))).text;
}

async function downloadRecordText(provider: Provider, clientId?: string) {
  return (await downloadRecordPages(provider, clientId)).join('\n');
}

describe('GET /exports/incidents', () => {
  it('lists an incident with its review and notification', async () => {
    const { coordinator, incidentPath } = await setUpIncident();
    const awareAt = '2027-01-11T08:40:00+11:00';
    await coordinator.api
      .post(`${incidentPath}/review`, { status: 'under_review', comment: 'Called Jack.' })
      .expect(200);
    await coordinator.api
      .post(`${incidentPath}/reportable`, { category: 'serious_injury', awareAt })
      .expect(200);
    await coordinator.api
      .post(`${incidentPath}/notifications`, {
        kind: 'immediate',
        notifiedAt: awareAt,
        reference: 'RI-77',
      })
      .expect(201);

    expect(await downloadCsv(coordinator, '/exports/incidents')).toMatchObject([
      {
        'Incident date': '2027-01-11',
        'Incident time': '08:30',
        'Reported by': 'Mia Tran',
        'Reportable category': 'Serious injury',
        '24-hour notification reference': 'RI-77',
        '5-day notification due date': '2027-01-18',
        '5-day notification made date': '',
        'Review and follow-up': '2027-01-11 08:50 Review started (Grace Nguyen): Called Jack.',
      },
    ]);
  });

  it('keeps a line break inside its cell', async () => {
    const provider = await setUpProvider();
    insertIncidentRow(provider, { description: 'First line\n=1+1' });

    expect((await provider.coordinator.api.get('/exports/incidents')).text).toContain(
      ',"First line\n=1+1",',
    );
  });

  it('filters by local date', async () => {
    const provider = await setUpProvider();
    insertIncidentRow(provider, { occurredAt: '2027-01-10T12:59:00.000Z' });
    insertIncidentRow(provider, { occurredAt: '2027-01-10T13:00:00.000Z' });

    expect(
      await downloadCsv(provider.coordinator, `/exports/incidents?${SECOND_PERIOD}`),
    ).toMatchObject([{ 'Incident time': '00:00' }]);
  });
});

describe('GET /exports/clients/:id/supports', () => {
  it('takes hours from the timesheet, or from the clock until there is one', async () => {
    const { coordinator, client, createShift, createMorningShift, approveShift } =
      await setUpPayroll();
    createShift();
    await approveShift(createMorningShift('12'), { breakMin: 30 });
    createMorningShift('13');
    createMorningShift('14', { status: 'in_progress', clockOutAt: null });

    expect(
      await downloadCsv(coordinator, `/exports/clients/${client.id}/supports?${SECOND_PERIOD}`),
    ).toMatchObject([
      { Hours: '3.5', 'Times from': 'Approved timesheet' },
      { Hours: '4', 'Times from': 'Clock times' },
      { Hours: '', 'Times from': 'No clock-out' },
    ]);
  });

  it('builds the file name from safe characters', async () => {
    const { coordinator, createClient } = await setUpProvider();
    const { id } = createClient({ preferredName: '../Zoë "Nguyễn"' });

    const { headers } = await coordinator.api.get(
      `/exports/clients/${id}/supports?${SECOND_PERIOD}`,
    );

    expect(headers['content-disposition']).toBe(
      'attachment; filename=supports-zoe-nguyen-2027-01-11-to-2027-01-17.csv',
    );
  });
});

describe('GET /exports/clients/:id/record', () => {
  it('prints the legal name intact, with the NDIS number', async () => {
    const provider = await setUpProvider();
    const { id } = provider.createClient({ legalName: 'Zoë Nguyễn', ndisNumber: '430123456' });

    expect(await downloadRecordText(provider, id)).toMatch(
      /Legal name Zoë Nguyễn.*NDIS number 430123456/s,
    );
  });

  it('prints supports, reports, notes and incidents in that order', async () => {
    const payroll = await setUpPayroll({ now: '2027-01-12T09:00+11:00' });
    const shift = payroll.createMorningShift('11');
    await payroll.approveShift(shift, { breakMin: 30 });
    await payroll.worker.api.post('/notes', {
      shiftId: shift.id,
      clientTempId: 'note-1',
      body: 'Made toast.',
    });
    insertIncidentRow(payroll);

    expect(await downloadRecordText(payroll)).toMatch(
      /Total 1 shift 3\.50.*A calm shift\..*Made toast\..*Cut a finger\./s,
    );
  });

  it("leaves out a draft report and another client's incident", async () => {
    const provider = await setUpProvider();
    insertReportRow(provider, { status: 'draft', submittedAt: null });
    insertIncidentRow(provider, { clientId: provider.createClient().id });

    expect((await downloadRecordText(provider)).match(/None in this period/g)).toHaveLength(4);
  });

  it('flows long text across pages without losing any', async () => {
    const provider = await setUpProvider();
    insertReportRow(provider, { summary: 'sample '.repeat(1400) });

    expect((await downloadRecordText(provider)).match(/sample/g)).toHaveLength(1400);
  });

  it('numbers every page, including those that long text adds', async () => {
    const provider = await setUpProvider();
    insertReportRow(provider, { summary: 'sample '.repeat(1400) });

    const pages = await downloadRecordPages(provider);

    expect(pages.map((page) => page.match(/Page \d+/)?.[0])).toEqual([
      'Page 1',
      'Page 2',
      'Page 3',
      'Page 4',
    ]);
  });

  it("refuses another organization's client", async () => {
    const { server, coordinator } = await setUpProvider();

    const response = await coordinator.api.get(
      `/exports/clients/${createProvider(server).client.id}/record?${SECOND_PERIOD}`,
    );

    expect(response.status).toBe(403);
  });
});

describe.each([
  ['/exports/payroll', 'payroll.exported'],
  ['/exports/incidents', 'incident_register.exported'],
  ['/exports/clients/:id/record', 'client_record.exported'],
  ['/exports/clients/:id/supports', 'client_supports.exported'],
])('access to %s', (path, action) => {
  it('writes an audit event', async () => {
    const { server, coordinator, client } = await setUpProvider();

    await coordinator.api.get(`${path.replace(':id', client.id)}?${SECOND_PERIOD}`).expect(200);

    expect(server.database.select().from(auditEvents).all()).toMatchObject([
      { action, actorId: coordinator.id },
    ]);
  });

  it('refuses a worker', async () => {
    const { worker, client } = await setUpProvider();

    const response = await worker.api.get(`${path.replace(':id', client.id)}?${SECOND_PERIOD}`);

    expect(response.status).toBe(403);
  });
});
