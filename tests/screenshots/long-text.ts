import { randomUUID } from 'node:crypto';
import type { ServerConnection } from '../support/dev-server';
import { createDemoAccount, type RecordIds } from './demo-records';

const NAME_SUFFIX = 'Aaliyah-Marguerite Wolfeschlegelsteinhausenbergerdorff';
const LONG_NOTE = [
  'We took the 423 bus to the aquatic centre and talked through every stop on the way there.',
  'The plan is at https://example.org/plans/2027/communication-and-mealtime-management-plan.pdf',
  'Please check the second drawer for the spare key, and phone the office before you leave.',
].join(' ');

/** Lengthens every name and address of the demo organization, and the notes of the captured records. */
export async function writeLongText(server: ServerConnection, recordIds: RecordIds): Promise<void> {
  const { api } = await createDemoAccount(server, 'grace');
  await api.patch('/organization', {
    name: 'Greater Western Sydney and Blue Mountains Community Disability Support Cooperative',
  });
  for (const { id, name } of (await api.get('/users')).items) {
    await api.patch(`/users/${id}`, { name: `${name} ${NAME_SUFFIX}` });
  }
  for (const { id, preferredName } of (await api.get('/clients')).items) {
    await api.patch(`/clients/${id}`, {
      preferredName: `${preferredName} ${NAME_SUFFIX}`,
      address: 'Apartment 1204, Building C, Mountain View Village, 388-402 Old Northern Road',
      suburb: 'Mamungkukumpurangkuntjunya Hill North',
      supportNeeds: LONG_NOTE,
      communication: LONG_NOTE,
      medicalAlerts: LONG_NOTE,
      goals: LONG_NOTE,
    });
  }
  for (const shiftId of [recordIds.nextShift, recordIds.laterShift, recordIds.openShift]) {
    const { version } = await api.get(`/shifts/${shiftId}`);
    await api.patch(`/shifts/${shiftId}`, {
      version,
      notes: LONG_NOTE,
      tasks: [LONG_NOTE.slice(0, 180)],
    });
  }
  const clockedInWorker = await createDemoAccount(server, 'sione');
  await clockedInWorker.api.post('/notes', {
    shiftId: recordIds.inProgressShift,
    clientTempId: randomUUID(),
    body: LONG_NOTE,
  });
}
