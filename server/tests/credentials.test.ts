import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { alerts } from '../src/database/schema/alerts.ts';
import { runForEachOrganization } from '../src/jobs/job.ts';
import { alertExpiringCredentials } from '../src/services/credential-alerts.ts';
import { createProvider, setUpProvider } from './support/factories.ts';

/** The worker holds a first aid certificate that expires on 30 April 2027. */
async function setUpCredential() {
  const provider = await setUpProvider();
  const { server, coordinator, worker } = provider;
  const listUrl = `/users/${worker.id}/credentials`;
  const url = `${listUrl}/first_aid`;
  await coordinator.api.put(url, { number: 'FA-1', expiryDate: '2027-04-30' }).expect(200);

  function runJobOn(...dates: string[]) {
    for (const date of dates) {
      server.setTime(`${date}T07:00+10:00`);
      runForEachOrganization(server.context, alertExpiringCredentials);
    }
  }
  const listAlerts = (userId: string) =>
    server.database.select().from(alerts).where(eq(alerts.userId, userId)).all();
  const listAlertTitles = (userId: string) => listAlerts(userId).map((alert) => alert.title);
  return { ...provider, listUrl, url, runJobOn, listAlerts, listAlertTitles };
}

describe('credentials', () => {
  it('shows a worker their own credentials', async () => {
    const { worker, listUrl } = await setUpCredential();

    const response = await worker.api.get(listUrl).expect(200);

    expect(response.body.items).toMatchObject([
      { type: 'first_aid', number: 'FA-1', status: 'valid', daysUntilExpiry: 109 },
    ]);
  });

  it.each([
    ['2027-03-13', 'valid'],
    ['2027-03-12', 'expiring'],
    ['2027-01-11', 'expiring'],
    ['2027-01-10', 'expired'],
  ])('reports an expiryDate of %s as %s on 11 January', async (expiryDate, status) => {
    const { coordinator, url, listUrl } = await setUpCredential();

    await coordinator.api.put(url, { number: 'FA-2', expiryDate }).expect(200);

    expect((await coordinator.api.get(listUrl)).body.items).toMatchObject([{ status }]);
  });

  it('rejects a blank number', async () => {
    const { coordinator, url } = await setUpCredential();

    const response = await coordinator.api.put(url, { number: ' ', expiryDate: '2028-01-01' });

    expect(response.body.fieldErrors).toEqual({
      number: 'Enter the number on the card or certificate.',
    });
  });

  it('removes a credential', async () => {
    const { coordinator, url, listUrl } = await setUpCredential();

    await coordinator.api.delete(url).expect(200);

    expect((await coordinator.api.get(listUrl)).body.items).toEqual([]);
  });

  it('forbids a worker to change their own credential', async () => {
    const { worker, url } = await setUpCredential();

    await worker.api.put(url, { number: 'FA-2', expiryDate: '2030-01-01' }).expect(403);
  });

  it("forbids a worker to read a colleague's credentials", async () => {
    const { createUser, listUrl } = await setUpCredential();

    await createUser().api.get(listUrl).expect(403);
  });

  it("forbids another organization's coordinator to remove a credential", async () => {
    const { server, url } = await setUpCredential();

    await createProvider(server).coordinator.api.delete(url).expect(403);
  });
});

describe('alertExpiringCredentials', () => {
  it('alerts the worker once at 60 days, at 14 days and on expiry', async () => {
    const { worker, runJobOn, listAlertTitles } = await setUpCredential();

    runJobOn('2027-02-28', '2027-03-01', '2027-03-02', '2027-04-15', '2027-04-16', '2027-04-17');
    runJobOn('2027-04-30', '2027-04-30', '2027-05-01');

    expect(listAlertTitles(worker.id)).toEqual([
      'First aid expires in 60 days',
      'First aid expires in 14 days',
      'First aid expires today',
    ]);
  });

  it("links the coordinator's alert to the worker", async () => {
    const { coordinator, worker, runJobOn, listAlerts } = await setUpCredential();

    runJobOn('2027-03-01');

    expect(listAlerts(coordinator.id)).toMatchObject([
      { title: 'Mia Tran: First aid expires in 60 days', linkType: 'user', linkId: worker.id },
    ]);
  });

  it('sends only the current stage after downtime', async () => {
    const { worker, runJobOn, listAlertTitles } = await setUpCredential();

    runJobOn('2027-05-03');

    expect(listAlertTitles(worker.id)).toEqual(['First aid has expired']);
  });

  it('alerts again for a renewed credential', async () => {
    const { coordinator, worker, url, runJobOn, listAlertTitles } = await setUpCredential();
    await coordinator.api.put(url, { number: 'FA-1', expiryDate: '2027-01-01' }).expect(200);
    runJobOn('2027-01-12');
    await coordinator.api.put(url, { number: 'FA-2', expiryDate: '2028-01-01' }).expect(200);

    runJobOn('2027-11-02');

    expect(listAlertTitles(worker.id)).toEqual([
      'First aid has expired',
      'First aid expires in 60 days',
    ]);
  });

  it("sends nothing for an inactive worker's credential", async () => {
    const { coordinator, createUser, runJobOn, listAlerts } = await setUpCredential();
    await coordinator.api
      .put(`/users/${createUser({ active: false }).id}/credentials/cpr`, {
        number: 'C-1',
        expiryDate: '2027-01-01',
      })
      .expect(200);

    runJobOn('2027-01-12');

    expect(listAlerts(coordinator.id)).toEqual([]);
  });
});
