import { readFileSync } from 'node:fs';
import { createPersistedValue } from '@/lib/store/persisted-value';
import { buildNoteRequest, createAppProcess, startAppProcess } from '../support/app-process';
import { NETWORK_FAULTS } from '../support/network-faults';
import { CLIENT_COORDINATES, createProvider } from '../support/provider';
import { createPhone, server, setTime } from '../support/render-app';

const PHOTO_URI = `data:image/png;base64,${readFileSync('assets/notification-icon.png', 'base64')}`;

/** A signed-in worker with one shift, on a phone that is offline. */
async function setUpOfflinePhone() {
  const provider = await createProvider(server);
  const shift = await provider.createShift();
  const storedValues = new Map<string, string>();
  const phone = createPhone(storedValues);
  phone.network.setOnline(false);
  const app = await startAppProcess(phone);
  await app.sessionManager.signIn(provider.worker.session);

  async function listServerNotes() {
    return (await provider.worker.api.get(`/notes?shiftId=${shift.id}&limit=500`)).items as {
      body: string;
      photoUrls: string[];
    }[];
  }
  return {
    ...provider,
    shift,
    phone,
    app,
    storedValues,
    queueKey: `persist:syncQueue.${provider.worker.id}`,
    listServerNotes,
  };
}

/** The same, with one note in the stored queue and the app killed. */
async function setUpStoredNote() {
  const setup = await setUpOfflinePhone();
  await setup.app.enqueueWrite(buildNoteRequest(setup.shift.id, 'Stored note'));
  setup.app.killAfterSteps(-1);
  return setup;
}

function failReads(phone: ReturnType<typeof createPhone>, failingKey: string) {
  const { getItem } = phone.keyValueStorage;
  return jest
    .spyOn(phone.keyValueStorage, 'getItem')
    .mockImplementation((key) =>
      key === failingKey ? Promise.reject(new Error('read failed')) : getItem(key),
    );
}

describe('storage faults', () => {
  it('keeps the queue after a read that takes 6 seconds', async () => {
    const { phone, storedValues, queueKey } = await setUpStoredNote();
    jest.spyOn(phone.keyValueStorage, 'getItem').mockImplementation(async (key) => {
      if (key === queueKey) await new Promise((resolve) => setTimeout(resolve, 6_000));
      return storedValues.get(key) ?? null;
    });

    const app = await startAppProcess(phone);

    expect(app.getQueueState().items).toMatchObject([{ body: { body: 'Stored note' } }]);
  });

  it('refuses an offline write, and erases nothing, while the queue cannot be read', async () => {
    const { phone, shift, storedValues, queueKey } = await setUpStoredNote();
    failReads(phone, queueKey);
    const app = await startAppProcess(phone);

    await expect(app.enqueueWrite(buildNoteRequest(shift.id, 'New note'))).rejects.toMatchObject({
      message: expect.stringContaining("isn't saved yet"),
    });

    expect(storedValues.get(queueKey)).toContain('Stored note');
  });

  it('sends a write directly while the queue cannot be read', async () => {
    const { phone, shift, queueKey, listServerNotes } = await setUpStoredNote();
    failReads(phone, queueKey);
    phone.network.setOnline(true);
    const app = await startAppProcess(phone);

    await app.enqueueWrite(buildNoteRequest(shift.id, 'New note'));

    expect(await listServerNotes()).toMatchObject([{ body: 'New note' }]);
  });

  it('sends the stored queue once it can be read again', async () => {
    const { phone, queueKey, listServerNotes } = await setUpStoredNote();
    const readSpy = failReads(phone, queueKey);
    phone.network.setOnline(true);
    const app = await startAppProcess(phone);
    await app.flushSyncQueue();

    readSpy.mockRestore();
    await app.flushSyncQueue();

    expect(await listServerNotes()).toMatchObject([{ body: 'Stored note' }]);
  });

  it('copies corrupt JSON to a backup key and reports it', async () => {
    const { phone, storedValues, queueKey } = await setUpStoredNote();
    storedValues.set(queueKey, '{"items":"[{\\"body');

    const app = await startAppProcess(phone);

    expect(app.getQueueState().storageStatus).toBe('corrupt');
    expect([...storedValues].filter(([key]) => key.startsWith(`${queueKey}.backup.`))).toEqual([
      [expect.any(String), '{"items":"[{\\"body'],
    ]);
  });

  it('leaves the stored value intact after a failed migration', async () => {
    const { phone, worker, storedValues, queueKey } = await setUpStoredNote();
    const failMigration = () => {
      throw new TypeError('migration failed');
    };
    const nextVersion = createPersistedValue(phone.keyValueStorage, {
      key: `syncQueue.${worker.id}`,
      version: 2,
      migrations: { 2: failMigration },
      isValid: () => true,
    });
    await nextVersion.load();

    await expect(nextVersion.save({ items: [] })).rejects.toThrow('was not loaded');

    expect(storedValues.get(queueKey)).toContain('Stored note');
  });

  it('never shows an offline write that could not be stored', async () => {
    const { phone, app, shift } = await setUpOfflinePhone();
    jest.spyOn(phone.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));

    await expect(app.enqueueWrite(buildNoteRequest(shift.id, 'New note'))).rejects.toBeDefined();

    expect(app.getQueueState().items).toEqual([]);
  });

  it('sends a note whose photo file is missing, and keeps the photo as failed', async () => {
    const { phone, app, shift } = await setUpOfflinePhone();
    await app.enqueueWrite(buildNoteRequest(shift.id, 'With a photo', ['missing.jpg']));

    phone.network.setOnline(true);
    await app.flushSyncQueue();

    expect(app.getQueueState().items).toMatchObject([
      { type: 'photo', status: 'failed', failureMessage: 'This photo is no longer on your phone.' },
    ]);
  });
});

describe('sending', () => {
  it('drains a week of 300 items, text in order and then 50 photos', async () => {
    const { phone, app, shift, listServerNotes } = await setUpOfflinePhone();
    const bodies = Array.from({ length: 250 }, (_, index) => `Note ${index}`);
    for (const [index, body] of bodies.entries()) {
      await app.enqueueWrite(
        buildNoteRequest(
          shift.id,
          body,
          index % 5 === 0 ? [await phone.photoFiles.savePhoto(PHOTO_URI)] : [],
        ),
      );
    }
    await app.flushSyncQueue();
    await setTime('2027-01-18T08:50+11:00');
    const sentUrls: string[] = [];
    phone.network.setInterceptor((request, send) => {
      sentUrls.push(request.url!);
      return send();
    });

    phone.network.setOnline(true);
    await app.flushSyncQueue();

    const notes = await listServerNotes();
    expect(sentUrls).toEqual([...Array(250).fill('/notes'), ...Array(50).fill('/photos')]);
    expect(notes.map(({ body }) => body)).toEqual(bodies);
    expect(notes.flatMap(({ photoUrls }) => photoUrls)).toHaveLength(50);
    expect(phone.photoFiles.files.size).toBe(0);
  });

  it('lets a later note pass an item that has met three 5xx replies', async () => {
    const { phone, app, shift, listServerNotes } = await setUpOfflinePhone();
    await app.enqueueWrite(buildNoteRequest(shift.id, 'Poison'));
    await app.enqueueWrite(buildNoteRequest(shift.id, 'Later note'));
    phone.network.setInterceptor((request, send) =>
      request.data.includes('Poison') ? NETWORK_FAULTS.serverError(request) : send(),
    );
    phone.network.setOnline(true);

    for (let attempt = 0; attempt < 3; attempt += 1) await app.flushSyncQueue();

    expect(await listServerNotes()).toMatchObject([{ body: 'Later note' }]);
  });

  it('holds a clock-out behind its failed clock-in', async () => {
    const { phone, app, shift } = await setUpOfflinePhone();
    for (const kind of ['in', 'out'] as const) {
      const body = {
        kind,
        deviceAt: '2027-01-10T20:00:00.000Z',
        ...CLIENT_COORDINATES,
        accuracyM: 10,
      };
      await app.enqueueWrite({
        write: { type: 'clock', shiftId: shift.id, body },
        subject: 'Jack W.',
      });
    }

    phone.network.setOnline(true);
    await app.flushSyncQueue();

    expect(app.getQueueState().items).toMatchObject([
      { status: 'failed', failureMessage: 'You can clock in from 8:45 am.' },
      { status: 'pending' },
    ]);
  });

  it("hides a signed-out user's items from the next user", async () => {
    const { app, shift, createUser } = await setUpOfflinePhone();
    await app.enqueueWrite(buildNoteRequest(shift.id, 'Private note'));

    await app.sessionManager.signOut();
    await app.sessionManager.signIn((await createUser()).session);

    expect(app.getQueueState().items).toEqual([]);
  });
});

describe('the stored format, version 1', () => {
  async function openFixture() {
    const phone = createPhone(
      new Map(
        Object.entries(JSON.parse(readFileSync('tests/fixtures/phone-storage-v1.json', 'utf8'))),
      ),
    );
    phone.network.setOnline(false);
    const app = createAppProcess(phone);
    await app.sessionManager.restoreSession();
    return app.store.getState();
  }

  it('opens every kind of queue item', async () => {
    expect((await openFixture()).sync.items).toMatchObject([
      {
        type: 'clock',
        status: 'pending',
        body: { kind: 'in', deviceAt: '2027-01-10T21:50:00.000Z', lat: -33.8688 },
      },
      { type: 'note', body: { body: 'Zoë made toast 🙂' } },
      { type: 'photo', fileName: 'toast.jpg', parentType: 'note' },
      { type: 'report', body: { status: 'submitted', summary: 'A settled morning.' } },
      { type: 'incident', body: { description: 'Slipped on the step.' } },
    ]);
  });

  it('opens the drafts', async () => {
    expect((await openFixture()).drafts.valuesByKey).toEqual({
      'note:shift-1': { body: 'Half a note' },
    });
  });
});
