import { describe, expect, it } from 'vitest';
import { exportPayroll as startPayrollExport } from '../src/services/payroll-export.ts';
import { authenticateSession } from '../src/services/sessions.ts';
import { FIRST_PERIOD, SECOND_PERIOD, setUpPayroll } from './support/payroll-setup.ts';

const THIRD_PERIOD = 'from=2027-01-18&to=2027-01-24';

/** A 4-hour timesheet of the first period, approved after that period was exported. */
async function setUpLateTimesheet() {
  const payroll = await setUpPayroll();
  await payroll.exportPayroll(FIRST_PERIOD);
  await payroll.approveShift(payroll.createMorningShift('05'));
  return payroll;
}

/** A 4-hour timesheet of the first period, exported and then sent back. */
async function setUpReopenedTimesheet() {
  const payroll = await setUpPayroll();
  const shift = payroll.createMorningShift('05');
  const timesheetId = await payroll.approveShift(shift);
  await payroll.exportPayroll(FIRST_PERIOD);
  await payroll.reviewTimesheet(timesheetId, 'rejected');
  const approveAgain = async (values: object) =>
    payroll.reviewTimesheet(await payroll.saveTimesheet(shift, values), 'approved');
  return { ...payroll, approveAgain };
}

/** Reads the header and the first batch of an export, and leaves it unfinished. */
async function startDownload(
  { server, coordinator }: Awaited<ReturnType<typeof setUpPayroll>>,
  from: string,
  to: string,
) {
  const context = authenticateSession(server.context, coordinator.token);
  const chunks = startPayrollExport(context, { from, to }).content as AsyncGenerator<string>;
  await chunks.next();
  await chunks.next();
  return chunks;
}

describe('a timesheet approved after its period was exported', () => {
  it('is marked late in the next export', async () => {
    const { exportPayroll } = await setUpLateTimesheet();

    expect(await exportPayroll(SECOND_PERIOD)).toMatchObject([
      { 'Start date': '2027-01-05', Adjustment: 'late' },
    ]);
  });

  it('is not listed again in the export after that', async () => {
    const { exportPayroll } = await setUpLateTimesheet();
    await exportPayroll(SECOND_PERIOD);

    expect(await exportPayroll(THIRD_PERIOD)).toEqual([]);
  });

  it('is repeated, as already exported, when the period that carried it is exported again', async () => {
    const { exportPayroll } = await setUpLateTimesheet();
    await exportPayroll(SECOND_PERIOD);

    expect(await exportPayroll(SECOND_PERIOD)).toMatchObject([
      { Adjustment: 'late', 'Already exported date': '2027-01-18' },
    ]);
  });

  it('is marked late when its own period is exported again', async () => {
    const { exportPayroll } = await setUpLateTimesheet();

    expect(await exportPayroll(FIRST_PERIOD)).toMatchObject([
      { Adjustment: 'late', 'Already exported date': '' },
    ]);
  });

  it('is still listed after an export of an older period', async () => {
    const { exportPayroll } = await setUpLateTimesheet();
    await exportPayroll('from=2026-12-28&to=2027-01-03');

    expect(await exportPayroll(SECOND_PERIOD)).toMatchObject([{ Adjustment: 'late' }]);
  });

  it('is still listed after a download that was aborted', async () => {
    const payroll = await setUpLateTimesheet();
    const chunks = await startDownload(payroll, '2027-01-11', '2027-01-17');
    await chunks.return(undefined);

    expect(await payroll.exportPayroll(SECOND_PERIOD)).toMatchObject([
      { Adjustment: 'late', 'Already exported date': '' },
    ]);
  });

  it('is counted apart from the totals of the next summary', async () => {
    const { getSummary } = await setUpLateTimesheet();

    expect(await getSummary(SECOND_PERIOD)).toMatchObject({
      lateCount: 1,
      totals: { hours: 0 },
      earlierTotals: { hours: 4 },
    });
  });
});

describe('an exported timesheet that is sent back', () => {
  it('is left out of exports until it is approved again', async () => {
    const { exportPayroll } = await setUpReopenedTimesheet();

    expect(await exportPayroll(SECOND_PERIOD)).toEqual([]);
  });

  it('is counted in the next summary until it is approved again', async () => {
    const { getSummary } = await setUpReopenedTimesheet();

    expect((await getSummary(SECOND_PERIOD)).reopenedCount).toBe(1);
  });

  it('is marked changed, with its previous hours, once approved with new values', async () => {
    const { approveAgain, exportPayroll } = await setUpReopenedTimesheet();
    await approveAgain({ breakMin: 30 });

    expect(await exportPayroll(SECOND_PERIOD)).toMatchObject([
      { Adjustment: 'changed', Hours: '3.5', 'Previous hours': '4' },
    ]);
  });

  it('is not listed again once approved with the same values', async () => {
    const { approveAgain, exportPayroll } = await setUpReopenedTimesheet();
    await approveAgain({});

    expect(await exportPayroll(SECOND_PERIOD)).toEqual([]);
  });
});

describe('periods that do not line up', () => {
  it('marks the rows that an overlapping export has already listed', async () => {
    const { createMorningShift, approveShift, exportPayroll } = await setUpPayroll();
    await approveShift(createMorningShift('10'));
    await approveShift(createMorningShift('11'));
    await exportPayroll(FIRST_PERIOD);

    const rows = await exportPayroll('from=2027-01-10&to=2027-01-17');

    expect(rows.map((row) => row['Already exported date'])).toEqual(['2027-01-18', '']);
  });

  it('names dates skipped since the last export', async () => {
    const { exportPayroll, getSummary } = await setUpPayroll();
    await exportPayroll(FIRST_PERIOD);

    const { skippedDates } = await getSummary('from=2027-01-13&to=2027-01-17');

    expect(skippedDates).toEqual({ from: '2027-01-11', to: '2027-01-12' });
  });

  it('does not call a timesheet late when its period was never exported', async () => {
    const { createMorningShift, approveShift, exportPayroll } = await setUpPayroll();
    await approveShift(createMorningShift('05'));

    expect(await exportPayroll(SECOND_PERIOD)).toEqual([]);
  });
});
