import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../src/adapters/mailer.ts';
import { jobs } from '../src/jobs/index.ts';
import { buildClockBody, setUpProvider } from './support/factories.ts';
import { OPERATION_ROWS, sendIsolatedRequest } from './support/operations.ts';
import { createProviderRecords, PRIVATE_TEXT, SMALL_PNG } from './support/provider-records.ts';
import { createTestServer, type TestServer } from './support/test-server.ts';

function countRows({ database }: TestServer, table: string) {
  return database.$client.prepare(`select count(*) from ${table}`).pluck().get();
}

/** Limits the database to `pageCount` more pages; SQLite then fails with SQLITE_FULL, as on a full disk. */
function limitFreePages({ database }: TestServer, pageCount: number) {
  const usedPageCount = database.$client.pragma('page_count', { simple: true }) as number;
  database.$client.pragma(`max_page_count = ${usedPageCount + pageCount}`);
}

/** Points the server's real mailer at an SMTP server that turns every connection away until `recover`. */
async function startSmtpOutage(server: TestServer) {
  const messages: string[] = [];
  let isDown = true;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) =>
      callback(
        isDown
          ? Object.assign(new Error('Service not available'), { responseCode: 421 })
          : undefined,
      ),
    async onData(stream, _session, callback) {
      messages.push(Buffer.concat(await stream.toArray()).toString());
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  const smtpUrl = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  server.context.mailer = createSmtpMailer({ smtpUrl, mailFrom: 'roster@example.org' });
  return { messages, recover: () => void (isDown = false) };
}

async function runJobs(server: TestServer) {
  for (const job of jobs) await job.run(server.context);
}

describe('a full disk', () => {
  const LONG_REASON = 'x'.repeat(9_000);

  // Three pages hold the clock event, so the failure comes at a later row of the transaction.
  it.each([0, 3])('gives a 500 and no partial clock-in with %i free pages', async (pageCount) => {
    const { server, worker, createShift } = await setUpProvider();
    const shift = createShift();
    limitFreePages(server, pageCount);

    await worker.api
      .post(`/shifts/${shift.id}/clock`, buildClockBody({ outsideReason: LONG_REASON }))
      .expect(500);

    expect((await worker.api.get(`/shifts/${shift.id}`)).body).toMatchObject({
      status: 'assigned',
      clockEvents: [],
    });
    expect(countRows(server, 'audit_events')).toBe(0);
  });

  it('accepts the retry once there is space', async () => {
    const { server, worker, createShift } = await setUpProvider();
    const [url, body] = [
      `/shifts/${createShift().id}/clock`,
      buildClockBody({ outsideReason: LONG_REASON }),
    ];
    limitFreePages(server, 0);
    await worker.api.post(url, body).expect(500);

    limitFreePages(server, 1_000);

    expect((await worker.api.post(url, body)).status).toBe(201);
  });

  it('gives a 500 and no photo row when the file cannot be written', async () => {
    const { server, coordinator, client } = await setUpProvider();
    server.context.photoStorage.writePhoto = () =>
      Promise.reject(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }));

    await coordinator.api
      .post('/photos')
      .field({ parentType: 'client', parentId: client.id })
      .attach('file', SMALL_PNG, 'photo.png')
      .expect(500);

    expect(countRows(server, 'photos')).toBe(0);
  });
});

describe('an SMTP outage', () => {
  it('fails no signed-in operation', async () => {
    const server = await createTestServer();
    await startSmtpOutage(server);
    const provider = await createProviderRecords(server);

    const failedIds = [];
    for (const { operationId, buildRequest, actor } of OPERATION_ROWS.filter(
      ({ access }) => access !== 'public',
    )) {
      const response = await sendIsolatedRequest(
        server,
        provider[actor].token,
        operationId,
        buildRequest(provider.ids),
      );
      if (!response.ok) failedIds.push(operationId);
    }

    expect(failedIds).toEqual([]);
  });

  it('delays an invitation until the server is back', async () => {
    const { server, coordinator } = await setUpProvider();
    const smtp = await startSmtpOutage(server);
    await coordinator.api
      .post('/users', { name: 'Lucy Chen', email: 'lucy@example.org', role: 'worker' })
      .expect(201);
    await runJobs(server);

    smtp.recover();
    server.setTime('2027-01-11T10:50+11:00');
    await runJobs(server);

    expect(smtp.messages).toEqual([expect.stringContaining('To: lucy@example.org')]);
  });
});

describe('what leaves the server', () => {
  it('keeps a line break in a name out of the email headers', async () => {
    const { server, coordinator } = await setUpProvider({
      name: 'Harbour\r\nBcc: spy@example.org',
    });
    const smtp = await startSmtpOutage(server);
    smtp.recover();
    await coordinator.api
      .post('/users', { name: 'Lucy Chen', email: 'lucy@example.org', role: 'worker' })
      .expect(201);

    await runJobs(server);

    expect(smtp.messages[0]?.split('\r\n\r\n')[0]).not.toMatch(/^Bcc:/m);
  });

  it('puts no client detail in any email', async () => {
    const server = await createTestServer();
    const { worker, coordinator, ids } = await createProviderRecords(server);
    await worker.api
      .post(`/shifts/${ids.currentShift}/release`, { reason: PRIVATE_TEXT })
      .expect(200);
    await coordinator.api
      .post(`/shifts/${ids.futureShift}/cancel`, { version: 1, reason: PRIVATE_TEXT })
      .expect(200);

    await runJobs(server);

    expect(server.sentEmails.length).toBeGreaterThan(5);
    expect(JSON.stringify(server.sentEmails)).not.toContain(PRIVATE_TEXT);
  });

  it('logs no token or client detail for any operation', async () => {
    const server = await createTestServer();
    const provider = await createProviderRecords(server);

    for (const { operationId, buildRequest, actor } of OPERATION_ROWS) {
      const request = buildRequest(provider.ids);
      await sendIsolatedRequest(server, provider[actor].token, operationId, {
        ...request,
        query: { ...request.query, search: PRIVATE_TEXT },
      });
    }

    expect(server.logLines.length).toBeGreaterThan(OPERATION_ROWS.length);
    expect(server.logLines.join()).not.toMatch(
      new RegExp(
        [PRIVATE_TEXT, '@example.org', provider.worker.token, provider.coordinator.token].join('|'),
      ),
    );
  });
});
