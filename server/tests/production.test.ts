import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, it, vi } from 'vitest';
import { addMinutes } from '../src/domain/instant.ts';
import { createApiClient } from './support/api-client.ts';
import { buildClockBody, CLIENT_COORDINATES } from './support/factories.ts';
import { createDeployment } from './support/production-server.ts';

async function startProvider() {
  const deployment = await createDeployment();
  await deployment.runCli([
    'create-organization',
    '--name=Harbour Community Care',
    '--time-zone=Australia/Sydney',
    '--coordinator-name=Grace Nguyen',
    '--coordinator-email=grace@example.org',
  ]);
  return { deployment, server: await deployment.startServer() };
}

/** Runs a four-hour shift that has just ended, from adding its worker to approving its timesheet. */
async function completeShift({ server }: Awaited<ReturnType<typeof startProvider>>) {
  const end = new Date().toISOString();
  const start = addMinutes(end, -240);

  const coordinator = await server.signIn('grace@example.org');
  const user = await coordinator.api
    .post('/users', { name: 'Mia Tran', email: 'mia@example.org', role: 'worker' })
    .expect(201);
  const client = await coordinator.api
    .post('/clients', {
      preferredName: 'Jack W.',
      dob: '1998-03-04',
      address: '14 Banksia St, Marrickville',
      ...CLIENT_COORDINATES,
    })
    .expect(201);
  const shift = await coordinator.api
    .post('/shifts', { clientId: client.body.id, workerId: user.body.id, start, end })
    .expect(201);
  const shiftId: string = shift.body.id;

  const worker = await server.signIn('mia@example.org');
  const clockUrl = `/shifts/${shiftId}/clock`;
  await worker.api.post(clockUrl, buildClockBody({ deviceAt: start })).expect(201);
  await worker.api
    .post('/notes', { shiftId, clientTempId: 'note-1', body: 'Jack made his own toast.' })
    .expect(201);
  await worker.api.post(clockUrl, buildClockBody({ kind: 'out', deviceAt: end })).expect(201);
  await worker.api
    .post('/reports', {
      shiftId,
      clientTempId: 'report-1',
      status: 'submitted',
      mood: 4,
      medicationGiven: false,
      summary: 'A settled morning.',
    })
    .expect(201);
  const timesheet = await worker.api
    .post('/timesheets', { shiftId, status: 'submitted', start, end, breakMin: 30, km: 12.4 })
    .expect(201);
  await coordinator.api
    .post(`/timesheets/${timesheet.body.id}/review`, { decision: 'approved' })
    .expect(200);
  return { shiftId, workerToken: worker.token };
}

describe('the built server', () => {
  it.each(['SIGTERM', 'SIGKILL'] as const)(
    'keeps a shift and its approved timesheet after %s and a restart',
    async (signal) => {
      const provider = await startProvider();
      const { shiftId, workerToken } = await completeShift(provider);

      await provider.server.stop(signal);
      const { baseUrl } = await provider.deployment.startServer();

      const response = await createApiClient(baseUrl, workerToken).get(`/shifts/${shiftId}`);
      expect(response.body).toMatchObject({
        status: 'completed',
        clockEvents: [{ kind: 'in' }, { kind: 'out' }],
        shiftNotes: [{ body: 'Jack made his own toast.' }],
        report: { status: 'submitted', summary: 'A settled morning.' },
        timesheet: { status: 'approved', hours: 3.5, km: 12.4 },
      });
    },
  );

  it('logs no token, email, name or care detail', async () => {
    const provider = await startProvider();
    const { workerToken } = await completeShift(provider);

    await provider.server.stop();

    expect(provider.server.logLines.join()).not.toMatch(
      new RegExp(`${workerToken}|example\\.org|Mia|Jack|settled`),
    );
  });

  it.each(['SIGTERM', 'SIGINT'] as const)('exits with code 0 on %s', async (signal) => {
    const { server } = await startProvider();

    expect(await server.stop(signal)).toBe(0);
  });

  it('finishes a request that is in progress when it is told to stop', async () => {
    const { server } = await startProvider();
    const pendingRequest = request(`${server.baseUrl}/auth/code`, {
      method: 'POST',
      agent: false,
      // The server answers "100 Continue" once it has started on the request.
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(pendingRequest, 'continue');
    const exitCode = server.stop();
    await vi.waitUntil(() => server.logLines.join().includes('server stopping'), 15_000);

    pendingRequest.end(JSON.stringify({ email: 'nobody@example.org' }));

    const [response] = await once(pendingRequest, 'response');
    expect([response.statusCode, await exitCode]).toEqual([200, 0]);
  });

  it('refuses to start and names a missing setting', async () => {
    const deployment = await createDeployment();

    await expect(deployment.startServer({ SMTP_URL: '' })).rejects.toThrow(
      'Server exited with code 1: Invalid settings. SMTP_URL',
    );
  });

  it('prints the usage for an unknown command', async () => {
    const deployment = await createDeployment();

    await expect(deployment.runCli(['setup'])).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('create-organization --name N'),
    });
  });
});
