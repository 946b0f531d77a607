import { readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { assignments } from '../src/database/schema/clients.ts';
import { photos } from '../src/database/schema/photos.ts';
import { resolvePendingPhotos } from '../src/services/photos.ts';
import { createProvider } from './support/factories.ts';
import { createImage, setUpIncident, uploadPhoto } from './support/incident-setup.ts';

const JPEG = await createImage().jpeg().toBuffer();

async function setUpPhotos() {
  const provider = await setUpIncident();
  const { server, worker, client, incidentId } = provider;
  const incidentParent = { parentType: 'incident', parentId: incidentId };
  return {
    ...provider,
    incidentParent,
    clientParent: { parentType: 'client', parentId: client.id },
    upload: (content = JPEG, fields = {}) =>
      uploadPhoto(worker, { ...incidentParent, ...fields }, content),
    countStored: () => ({
      fileCount: readdirSync(path.join(server.context.config.dataDirectory, 'photos')).length,
      rowCount: server.database.select().from(photos).all().length,
    }),
  };
}

describe('POST /photos', () => {
  it('lists the photo on its incident', async () => {
    const { worker, incidentPath, upload } = await setUpPhotos();

    const { body } = await upload().expect(201);

    expect((await worker.api.get(incidentPath)).body.photoUrls).toEqual([body.url]);
  });

  it('lists the photo on its note', async () => {
    const { worker, createShift, upload } = await setUpPhotos();
    const shiftId = createShift().id;
    const note = await worker.api.post('/notes', {
      shiftId,
      clientTempId: 'note-1',
      body: 'Painted.',
    });

    const { body } = await upload(JPEG, { parentType: 'note', parentId: note.body.id });

    expect((await worker.api.get(`/notes?shiftId=${shiftId}`)).body.items[0].photoUrls).toEqual([
      body.url,
    ]);
  });

  it.each(['png', 'webp'] as const)('stores a %s as JPEG', async (format) => {
    const { worker, upload } = await setUpPhotos();
    const { body } = await upload(await createImage().toFormat(format).toBuffer());

    const response = await worker.api.get(body.url).expect('Content-Type', 'image/jpeg');

    expect((await sharp(response.body).metadata()).format).toBe('jpeg');
  });

  it('applies the orientation', async () => {
    const { worker, upload } = await setUpPhotos();
    const { body } = await upload(
      await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );

    const response = await worker.api.get(body.url);

    expect(await sharp(response.body).metadata()).toMatchObject({ width: 20, height: 40 });
  });

  it('drops EXIF', async () => {
    const { worker, upload } = await setUpPhotos();
    const { body } = await upload(
      await createImage()
        .withExif({ IFD3: { GPSLatitudeRef: 'S' } })
        .jpeg()
        .toBuffer(),
    );

    const response = await worker.api.get(body.url);

    expect((await sharp(response.body).metadata()).exif).toBeUndefined();
  });

  it.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('not an image')],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['a GIF', () => createImage().gif().toBuffer()],
    [
      'a truncated JPEG',
      async () => (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 2000),
    ],
  ])('rejects %s', async (_label, createContent) => {
    const { upload } = await setUpPhotos();

    const response = await upload(await createContent());

    expect(response.body.fieldErrors).toEqual({
      file: "That photo couldn't be read. Use a JPEG, PNG or WebP.",
    });
  });

  it('rejects a small file with huge dimensions from its header', async () => {
    const { upload } = await setUpPhotos();
    const content = Buffer.from(JPEG);
    const frameHeaderOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
    content.writeUInt16BE(60_000, frameHeaderOffset + 5);
    content.writeUInt16BE(60_000, frameHeaderOffset + 7);

    const response = await upload(content).expect(413);

    expect(response.body.message).toBe('That photo is too large. The limit is 50 megapixels.');
  });

  it.each([
    ['an interlaced PNG', () => createImage(2050, 2000).png({ progressive: true })],
    ['a progressive JPEG', () => createImage(2050, 2000).jpeg({ progressive: true })],
    ['a 16-bit PNG', () => createImage(2050, 2000).toColourspace('rgb16').png()],
  ])('names the lower limit for %s of 4.1 megapixels', async (_label, createLargeImage) => {
    const { upload } = await setUpPhotos();

    const response = await upload(await createLargeImage().toBuffer()).expect(413);

    expect(response.body.message).toBe(
      'That photo is too large. The limit is 4 megapixels for an interlaced, progressive or 16-bit image. Save it as a standard JPEG.',
    );
  });

  it('names the limit for a side of 10,001 pixels', async () => {
    const { upload } = await setUpPhotos();

    const response = await upload(await createImage(10_001, 10).png().toBuffer()).expect(413);

    expect(response.body.message).toBe(
      'That photo is too large. The limit is 10,000 pixels on each side.',
    );
  });

  it('rejects a file over 10 MB', async () => {
    const { upload } = await setUpPhotos();

    await upload(Buffer.alloc(10 * 1024 * 1024 + 1)).expect(413);
  });

  it('stores five of seven concurrent uploads', async () => {
    const { upload, countStored } = await setUpPhotos();

    await Promise.all(Array.from({ length: 7 }, () => upload()));

    expect(countStored()).toEqual({ fileCount: 5, rowCount: 5 });
  });

  it('stores one of three concurrent uploads with the same clientTempId', async () => {
    const { upload, countStored } = await setUpPhotos();

    await Promise.all(Array.from({ length: 3 }, () => upload(JPEG, { clientTempId: 'photo-1' })));

    expect(countStored()).toEqual({ fileCount: 1, rowCount: 1 });
  });

  it('answers a retry of the fifth photo with the original', async () => {
    const { upload } = await setUpPhotos();
    await Promise.all(Array.from({ length: 4 }, () => upload()));
    const fifth = await upload(JPEG, { clientTempId: 'photo-5' }).expect(201);

    await upload(JPEG, { clientTempId: 'photo-5' }).expect(200, fifth.body);
  });

  it('leaves no file or row when the write fails part-way', async () => {
    const { server, upload, countStored } = await setUpPhotos();
    const { photoStorage } = server.context;
    const { writePhoto } = photoStorage;
    vi.spyOn(photoStorage, 'writePhoto').mockImplementation(async (photoId, jpeg) => {
      await writePhoto(photoId, jpeg.subarray(0, 10));
      throw new Error('ENOSPC');
    });

    await upload().expect(500);

    expect(countStored()).toEqual({ fileCount: 0, rowCount: 0 });
  });

  it("refuses a photo on somebody else's incident", async () => {
    const { coordinator, incidentParent } = await setUpPhotos();

    await uploadPhoto(coordinator, incidentParent, JPEG).expect(403);
  });

  it("replaces a client's photo without a count limit", async () => {
    const { coordinator, client, clientParent } = await setUpPhotos();
    await Promise.all(
      Array.from({ length: 5 }, () => uploadPhoto(coordinator, clientParent, JPEG)),
    );

    const { body } = await uploadPhoto(coordinator, clientParent, JPEG).expect(201);

    expect((await coordinator.api.get(`/clients/${client.id}`)).body.photoUrl).toBe(body.url);
  });

  it("refuses a worker who sets a client's photo", async () => {
    const { upload, clientParent } = await setUpPhotos();

    await upload(JPEG, clientParent).expect(403);
  });
});

describe('GET /photos/:id', () => {
  it("serves a worker's photo to a coordinator", async () => {
    const { coordinator, upload } = await setUpPhotos();

    await coordinator.api.get((await upload()).body.url).expect(200);
  });

  it('needs a token', async () => {
    const { server, upload } = await setUpPhotos();

    await server.anonymous.get((await upload()).body.url).expect(401);
  });

  it('refuses another worker', async () => {
    const { createUser, upload } = await setUpPhotos();

    await createUser()
      .api.get((await upload()).body.url)
      .expect(403);
  });

  it("refuses another organization's coordinator", async () => {
    const { server, upload } = await setUpPhotos();

    await createProvider(server)
      .coordinator.api.get((await upload()).body.url)
      .expect(403);
  });

  it.each([
    [null, 200],
    ['2026-01-01T00:00:00.000Z', 403],
  ])(
    "answers a worker whose assignment has endedAt %s with %i for the client's photo",
    async (endedAt, status) => {
      const { server, worker, coordinator, clientParent } = await setUpPhotos();
      const { body } = await uploadPhoto(coordinator, clientParent, JPEG);
      server.database.update(assignments).set({ endedAt }).run();

      await worker.api.get(body.url).expect(status);
    },
  );
});

describe('resolvePendingPhotos', () => {
  it('deletes a file whose row was never committed', async () => {
    const { server, countStored } = await setUpPhotos();
    await server.context.photoStorage.writePhoto('interrupted', JPEG);

    await resolvePendingPhotos(server.context);

    expect(countStored()).toEqual({ fileCount: 0, rowCount: 0 });
  });

  it('keeps a file whose row was committed before its confirmation', async () => {
    const { server, upload, countStored } = await setUpPhotos();
    vi.spyOn(server.context.photoStorage, 'confirmPhoto').mockResolvedValueOnce();
    await upload().expect(201);

    await resolvePendingPhotos(server.context);

    expect(countStored()).toEqual({ fileCount: 1, rowCount: 1 });
  });

  it('keeps a confirmed file when an older database lacks its row', async () => {
    const { server, upload, countStored } = await setUpPhotos();
    await upload().expect(201);
    server.database.delete(photos).run();

    await resolvePendingPhotos(server.context);

    expect(countStored()).toEqual({ fileCount: 1, rowCount: 0 });
  });
});
