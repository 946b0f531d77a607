import { describe, expect, it } from 'vitest';
import { createProvider } from './support/factories.ts';
import { FIRST_PERIOD, SECOND_PERIOD, setUpPayroll } from './support/payroll-setup.ts';
import { downloadCsv } from './support/spreadsheets.ts';

describe('GET /exports/payroll', () => {
  it('writes one row for an approved timesheet', async () => {
    const { coordinator, worker, createWorkedShift, approveShift, exportPayroll } =
      await setUpPayroll();
    await coordinator.api.patch(`/users/${worker.id}`, { payrollId: 'E-104' }).expect(200);
    const shift = createWorkedShift('2027-01-11T09:00+11:00', '2027-01-11T13:08+11:00');
    const timesheetId = await approveShift(shift, { breakMin: 30, km: 12.5 });

    expect(await exportPayroll(SECOND_PERIOD)).toEqual([
      {
        'Payroll ID': 'E-104',
        'Worker name': 'Mia Tran',
        'Worker email': worker.email,
        Client: 'Jack W.',
        'Start date': '2027-01-11',
        'Start time': '09:00',
        'End date': '2027-01-11',
        'End time': '13:08',
        'Break minutes': '30',
        'Worked minutes': '218',
        Hours: '3.75',
        Kilometres: '12.5',
        Sleepover: 'No',
        'Wake-up minutes': '0',
        'Daylight saving change': 'No',
        Adjustment: '',
        'Previous hours': '',
        'Previous kilometres': '',
        'Already exported date': '',
        'Already exported time': '',
        'Timesheet ID': timesheetId,
      },
    ]);
  });

  it('leaves out a timesheet that is not approved', async () => {
    const { createMorningShift, submitTimesheet, exportPayroll } = await setUpPayroll();
    await submitTimesheet(createMorningShift('11'));

    expect(await exportPayroll(SECOND_PERIOD)).toEqual([]);
  });

  it("leaves out another organization's timesheets", async () => {
    const { server, createMorningShift, approveShift } = await setUpPayroll();
    await approveShift(createMorningShift('11'));

    expect(
      await downloadCsv(createProvider(server).coordinator, `/exports/payroll?${SECOND_PERIOD}`),
    ).toEqual([]);
  });

  it('pays a Brisbane morning on its local date', async () => {
    const { createWorkedShift, approveShift, exportPayroll } = await setUpPayroll({
      timeZone: 'Australia/Brisbane',
      now: '2027-09-21T00:00Z',
    });
    await approveShift(createWorkedShift('2027-09-20T07:30+10:00', '2027-09-20T12:30+10:00'));

    expect(await exportPayroll('from=2027-09-20&to=2027-09-20')).toMatchObject([
      { 'Start date': '2027-09-20' },
    ]);
  });

  it('pays an overnight shift only in the period in which it starts', async () => {
    const { createWorkedShift, approveShift, exportPayroll } = await setUpPayroll();
    await approveShift(createWorkedShift('2027-01-10T20:00+11:00', '2027-01-11T02:00+11:00'));

    const files = [await exportPayroll(FIRST_PERIOD), await exportPayroll(SECOND_PERIOD)];

    expect(files).toMatchObject([[{ Hours: '6' }], []]);
  });

  it('marks a timesheet that crosses a daylight-saving change', async () => {
    const { createWorkedShift, approveShift, exportPayroll } = await setUpPayroll({
      now: '2027-04-05T00:00Z',
    });
    await approveShift(createWorkedShift('2027-04-03T22:00+11:00', '2027-04-04T06:00+10:00'));

    expect(await exportPayroll('from=2027-04-03&to=2027-04-03')).toMatchObject([
      { Hours: '9', 'Daylight saving change': 'Yes' },
    ]);
  });

  it('lists a sleepover and its wake-up minutes apart from the hours', async () => {
    const payroll = await setUpPayroll();
    const shift = payroll.createWorkedShift('2027-01-11T18:00+11:00', '2027-01-12T08:00+11:00', {
      sleepoverStart: '2027-01-11T11:00:00.000Z',
      sleepoverEnd: '2027-01-11T19:00:00.000Z',
    });
    const wakeUp = {
      start: '2027-01-12T02:10:00+11:00',
      end: '2027-01-12T02:35:00+11:00',
      reason: 'Thirsty',
    };
    await payroll.submitReport(shift, { wakeUps: [wakeUp] });
    await payroll.reviewTimesheet(await payroll.saveTimesheet(shift), 'approved');

    expect(await payroll.exportPayroll(SECOND_PERIOD)).toMatchObject([
      { Hours: '6', Sleepover: 'Yes', 'Wake-up minutes': '25' },
    ]);
  });

  it('lists each timesheet once when equal start times span several batches', async () => {
    const { createMorningShift, approveShift, exportPayroll } = await setUpPayroll();
    for (let index = 0; index < 101; index += 1) await approveShift(createMorningShift('11'));

    const rows = await exportPayroll(SECOND_PERIOD);

    expect([rows.length, new Set(rows.map((row) => row['Timesheet ID'])).size]).toEqual([101, 101]);
  });

  it('records every timesheet of an export that spans several commits', async () => {
    const { createMorningShift, approveShift, exportPayroll } = await setUpPayroll();
    for (let index = 0; index < 101; index += 1) await approveShift(createMorningShift('11'));
    await exportPayroll(SECOND_PERIOD);

    const rows = await exportPayroll(SECOND_PERIOD);

    expect(rows.filter((row) => row['Already exported date'])).toHaveLength(101);
  });

  it('writes UTF-8 with a byte order mark and CRLF', async () => {
    const { coordinator, createClient, createMorningShift, approveShift } = await setUpPayroll();
    await approveShift(
      createMorningShift('11', { clientId: createClient({ preferredName: 'Zoë Nguyễn' }).id }),
    );

    const { text } = await coordinator.api.get(`/exports/payroll?${SECOND_PERIOD}`);

    expect(text).toMatch(/^\uFEFFPayroll ID,.*\r\n.*,Zoë Nguyễn,.*\r\n$/);
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])(
    'keeps the name %s from becoming a formula',
    async (preferredName) => {
      const { createClient, createMorningShift, approveShift, exportPayroll } =
        await setUpPayroll();
      await approveShift(
        createMorningShift('11', { clientId: createClient({ preferredName }).id }),
      );

      expect(await exportPayroll(SECOND_PERIOD)).toMatchObject([{ Client: `'${preferredName}` }]);
    },
  );

  it('records who exported which period, with its totals', async () => {
    const { coordinator, createMorningShift, approveShift, exportPayroll } = await setUpPayroll();
    await approveShift(createMorningShift('11'), { km: 7 });
    await exportPayroll(SECOND_PERIOD);

    const { body } = await coordinator.api.get('/payroll/exports');

    expect(body.items).toMatchObject([
      {
        from: '2027-01-11',
        to: '2027-01-17',
        timesheetCount: 1,
        hours: 4,
        km: 7,
        exportedByName: 'Grace Nguyen',
      },
    ]);
  });

  it.each([
    ['from=2027-01-11&to=2027-01-10', "The last date can't be before the first."],
    ['from=2027-01-01&to=2028-01-02', 'Choose a period of 366 days or fewer.'],
  ])('refuses %s', async (period, message) => {
    const { coordinator } = await setUpPayroll();

    const { body } = await coordinator.api.get(`/exports/payroll?${period}`);

    expect(body.fieldErrors).toEqual({ to: message });
  });
});
