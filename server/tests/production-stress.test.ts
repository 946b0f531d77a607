import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { getDataPaths } from '../src/adapters/data-directory.ts';
import { createApiClient } from './support/api-client.ts';
import { createDeployment } from './support/production-server.ts';
import { getShiftTimes, INCIDENT_BODY } from './support/provider-records.ts';
import { createTemporaryDirectory } from './support/temporary-directory.ts';

const KILL_COUNT = 20;
const WRITER_COUNT = 4;

/** The built server with one worker, signed in, and one shift of theirs. */
async function startProvider(overrides: Record<string, string> = {}) {
  const environment = { DATA_DIRECTORY: createTemporaryDirectory(), ...overrides };
  const deployment = await createDeployment();
  await deployment.runCli(
    [
      'create-organization',
      '--name=Harbour',
      '--time-zone=Australia/Sydney',
      '--coordinator-name=Grace Nguyen',
      '--coordinator-email=grace@example.org',
    ],
    environment,
  );
  const server = await deployment.startServer(environment);
  const coordinator = await server.signIn('grace@example.org');
  const user = await coordinator.api.post('/users', {
    name: 'Mia Tran',
    email: 'mia@example.org',
    role: 'worker',
  });
  const client = await coordinator.api.post('/clients', {
    preferredName: 'Jack W.',
    dob: '1998-03-04',
    address: '14 Banksia St',
  });
  const shift = await coordinator.api.post('/shifts', {
    clientId: client.body.id,
    workerId: user.body.id,
    ...getShiftTimes('2026-01-12'),
  });
  return {
    server,
    coordinator,
    worker: await server.signIn('mia@example.org'),
    clientId: client.body.id as string,
    shiftId: shift.body.id as string,
    databaseFile: getDataPaths(environment.DATA_DIRECTORY).databaseFile,
    restartServer: () => deployment.startServer(environment),
  };
}

it(
  'keeps every acknowledged write, once, through 20 SIGKILLs under load',
  { timeout: 300_000 },
  async () => {
    const provider = await startProvider();
    const acknowledgedIds: string[] = [];
    const nextIndexes = Array<number>(WRITER_COUNT).fill(0);

    // Like the phone, a writer first repeats the write that the last kill left unanswered.
    async function writeUntilKilled(baseUrl: string, writerIndex: number) {
      const api = createApiClient(baseUrl, provider.worker.token);
      for (;;) {
        const clientTempId = `${writerIndex}-${nextIndexes[writerIndex]}`;
        const response = await api
          .post('/notes', { shiftId: provider.shiftId, clientTempId, body: clientTempId })
          .catch(() => null);
        if (!response?.ok) return;
        acknowledgedIds.push(clientTempId);
        nextIndexes[writerIndex] += 1;
      }
    }

    let { server } = provider;
    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
      const countBefore = acknowledgedIds.length;
      const writers = nextIndexes.map((_index, writerIndex) =>
        writeUntilKilled(server.baseUrl, writerIndex),
      );
      await expect
        .poll(() => acknowledgedIds.length, { timeout: 30_000, interval: 5 })
        .toBeGreaterThan(countBefore + 10);
      await sleep(killIndex);
      await server.stop('SIGKILL');
      await Promise.all(writers);
      server = await provider.restartServer();
    }

    const database = new Sqlite(provider.databaseFile, { readonly: true });
    const storedIds = database.prepare('select body from notes').pluck().all();
    expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
    expect(storedIds).toHaveLength(new Set(storedIds).size);
    expect(
      database
        .prepare("select count(*) from audit_events where action = 'note.created'")
        .pluck()
        .get(),
    ).toBe(storedIds.length);
    expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
    database.close();
  },
);

it(
  'names each limit in its refusal, with the heap capped at 96 MB',
  { timeout: 120_000 },
  async () => {
    const { coordinator, worker, clientId, shiftId } = await startProvider({
      NODE_OPTIONS: '--max-old-space-size=96',
    });
    const hugeImage = await sharp({
      create: { width: 8_000, height: 8_000, channels: 3, background: 'white' },
    })
      .png({ compressionLevel: 9 })
      .toBuffer();
    const uploadPhoto = (content: Buffer) =>
      coordinator.api
        .post('/photos')
        .field({ parentType: 'client', parentId: clientId })
        .attach('file', content, 'photo.png');
    const importUsers = (content: string) =>
      coordinator.api.post('/imports/users').attach('file', Buffer.from(content), 'team.csv');
    const shift = { clientId, ...getShiftTimes('2026-02-02') };

    const requestsByLimit = {
      '256 KB': () =>
        worker.api.post('/notes', { shiftId, clientTempId: 'a', body: 'x'.repeat(300_000) }),
      '2,000': () =>
        worker.api.post('/notes', { shiftId, clientTempId: 'b', body: 'x'.repeat(2_001) }),
      '10,000 characters': () =>
        worker.api.post('/incidents', {
          ...INCIDENT_BODY,
          occurredAt: shift.start,
          description: 'x'.repeat(10_001),
        }),
      '10 MB': () => uploadPhoto(Buffer.alloc(11 * 1024 * 1024)),
      '50 megapixels': () => uploadPhoto(hugeImage),
      '48 hours': () =>
        coordinator.api.post('/shifts', { ...shift, end: '2026-02-04T09:01+11:00' }),
      '50 tasks': () =>
        coordinator.api.post('/shifts', {
          ...shift,
          tasks: Array.from({ length: 51 }, (_, index) => `Task ${index}`),
        }),
      '62 days': () => worker.api.get('/shifts?from=2026-01-01T00:00Z&to=2026-04-01T00:00Z'),
      '5 MB': () => importUsers('x'.repeat(6 * 1024 * 1024)),
      'too many rows. The limit is 10,000': () =>
        importUsers(`Name,Email\n${'a,b\n'.repeat(1_200_000)}`),
    };

    for (const [limit, sendRequest] of Object.entries(requestsByLimit)) {
      expect((await sendRequest()).body.message).toContain(limit);
    }
  },
);
