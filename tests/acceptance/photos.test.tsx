import { screen, waitFor } from '@testing-library/react-native';
import type { Shift } from '@/api/generated';
import { createQueueItems } from '@/lib/sync/queue-changes';
import { openQueueStorage } from '@/lib/sync/queue-storage';
import { createProvider, type Account } from '../support/provider';
import { createPhone, launchApp, openRoute, press, server, typeText } from '../support/render-app';

async function openNoteForm() {
  const { worker, createShift } = await createProvider(server);
  const shift = await createShift();
  const phone = await launchApp(worker);
  await openRoute(`/shifts/${shift.id}`);
  await openRoute(`/shifts/${shift.id}/note`);
  await typeText('What happened?', 'Jack painted this.');
  return { worker, shift, phone };
}

async function takePhoto() {
  await press('Take photo');
  await press('Take picture');
  await screen.findByRole('button', { name: 'Remove photo 1' });
}

function waitForNotes(worker: Account, shift: Shift, expected: object[]) {
  return waitFor(async () =>
    expect((await worker.api.get(`/shifts/${shift.id}`)).shiftNotes).toMatchObject(expected),
  );
}

it('uploads a camera photo with its note', async () => {
  const { worker, shift } = await openNoteForm();

  await takePhoto();
  await press('Save note');

  await waitForNotes(worker, shift, [{ photoUrls: [expect.any(String)] }]);
});

it('offers no more photos after the fifth', async () => {
  await openNoteForm();

  await takePhoto();
  await press('From library');
  await screen.findByRole('button', { name: 'View photo 5 of 5' });

  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

it('moves between photos in the viewer', async () => {
  await openNoteForm();
  await press('From library');

  await press('View photo 2 of 5');
  await press('Next photo');

  expect(screen.getByRole('heading', { name: 'Photo 3 of 5' })).toBeOnTheScreen();
});

it('deletes the file of a removed photo', async () => {
  const { phone } = await openNoteForm();
  await press('From library');

  await press('Remove photo 2');

  expect(phone.photoFiles.files.size).toBe(4);
});

it('deletes the files of a discarded draft', async () => {
  const { shift, phone } = await openNoteForm();
  await takePhoto();
  await press('Back');
  await openRoute(`/shifts/${shift.id}/note`);

  await press('Start again');

  expect(phone.photoFiles.files.size).toBe(0);
});

it.each(['denied', 'blocked'] as const)(
  'offers Settings when the camera permission is %s',
  async (permission) => {
    const { phone } = await openNoteForm();
    phone.photoCapture.setCameraPermission(permission);

    await press('Take photo');
    await press('Settings');

    expect(phone.systemCalls).toContain('open settings');
  },
);

it('submits without photos after the camera permission is denied', async () => {
  const { worker, shift, phone } = await openNoteForm();
  phone.photoCapture.setCameraPermission('blocked');
  await press('Take photo');
  await screen.findByText('Camera access is off');

  await press('Save note');

  await waitForNotes(worker, shift, [{ body: 'Jack painted this.', photoUrls: [] }]);
});

describe('a failed note', () => {
  /** Opens the edit form of a stored note that has one photo. */
  async function openFailedNote() {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift();
    const phone = createPhone();
    const photoFileName = await phone.photoFiles.savePhoto(
      (await phone.photoCapture.pickLibraryPhotos(1))[0]!,
    );
    const [noteItem, photoItem] = createQueueItems({
      write: { type: 'note', shiftId: shift.id, body: { shiftId: shift.id, body: 'First draft' } },
      subject: 'Jack W. · Mon 11 Jan',
      photoFileNames: [photoFileName],
    });
    const queueStorage = openQueueStorage(phone.keyValueStorage, worker.id);
    await queueStorage.load();
    await queueStorage.save({
      items: [{ ...noteItem!, status: 'failed' }, photoItem!],
      sentItems: [],
    });
    await launchApp(worker, phone);
    await openRoute(`/shifts/${shift.id}/note?itemId=${noteItem!.id}`);
    await screen.findByDisplayValue('First draft');
    return { worker, shift, phone };
  }

  it('is sent with its corrected text and its photo', async () => {
    const { worker, shift } = await openFailedNote();

    await typeText('What happened?', 'Second draft');
    await press('Save note');

    await waitForNotes(worker, shift, [{ body: 'Second draft', photoUrls: [expect.any(String)] }]);
  });

  it('keeps the file of a removed photo until the correction is saved', async () => {
    const { phone } = await openFailedNote();

    await press('Remove photo 1');

    expect(phone.photoFiles.files.size).toBe(1);
  });
});
