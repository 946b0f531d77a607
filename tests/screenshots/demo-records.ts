import type { Shift } from '@/api/generated';
import type { ServerConnection } from '../support/dev-server';
import { createAccountSession, type Account } from '../support/provider';
import type { ID_PLACEHOLDERS } from './screens/screen-definition';

/** A Wednesday morning in Sydney. The demo data and the dates below are relative to it. */
export const DEMO_TIME = '2027-01-12T23:50:00.000Z';

export type RecordIds = Record<keyof typeof ID_PLACEHOLDERS, string>;

export function createDemoAccount(server: ServerConnection, login: string): Promise<Account> {
  return createAccountSession(server, `${login}@example.org`);
}

/** The first item of the list at `url`. */
async function getFirstItem({ api }: Account, url: string) {
  const [item] = (await api.get(url)).items;
  if (!item) throw new Error(`The demo data has no item at ${url}`);
  return item;
}

export async function findRecordIds(server: ServerConnection): Promise<RecordIds> {
  const coordinator = await createDemoAccount(server, 'grace');
  const worker = await createDemoAccount(server, 'mia');
  const clockedInWorker = await createDemoAccount(server, 'sione');
  const incidentReporter = await createDemoAccount(server, 'kwame');

  async function findShiftId(date: string, filter: string): Promise<string> {
    const range = `from=${date}T00:00%2B11:00&to=${date}T23:59%2B11:00`;
    return (await getFirstItem(coordinator, `/shifts?scope=all&${range}&${filter}`)).id;
  }

  const [nextShift]: [Shift] = (await worker.api.get('/dashboard')).upcomingShifts;
  const approvedShift = await getFirstItem(worker, '/timesheets?status=approved');
  return {
    nextShift: nextShift.id,
    laterShift: await findShiftId('2027-01-18', `workerId=${worker.id}&status=assigned`),
    openShift: await findShiftId('2027-01-15', 'status=open'),
    inProgressShift: await findShiftId(
      '2027-01-13',
      `workerId=${clockedInWorker.id}&status=in_progress`,
    ),
    neverClockedShift: await findShiftId('2027-01-08', `workerId=${worker.id}&status=assigned`),
    sentBackShift: await findShiftId('2027-01-10', `workerId=${worker.id}&status=completed`),
    approvedShift: approvedShift.id,
    approvedTimesheet: approvedShift.timesheet.id,
    client: nextShift.clientId,
    worker: worker.id,
    incident: (await getFirstItem(incidentReporter, '/incidents')).id,
  };
}
