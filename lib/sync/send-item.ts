import type { ShiftDetail } from '@/api/generated';
import type { HttpClient, HttpRequest } from '@/api/http/http-client';
import type { RequestFailure } from '@/api/http/request-failure';
import type { PhotoFiles } from '@/lib/device/device-services';
import type { QueueItem, QueueItemOfType } from './queue-types';

export type SendOutcome =
  | { type: 'accepted'; record: { id: string; updatedAt?: string } }
  | { type: RequestFailure['kind']; failure: RequestFailure };

export interface SenderDependencies {
  httpClient: HttpClient;
  photoFiles: PhotoFiles;
}

const RECORD_PATHS = { note: '/notes', report: '/reports', incident: '/incidents' };

export const MISSING_PHOTO_FAILURE: RequestFailure = {
  kind: 'refused',
  message: 'This photo is no longer on your phone.',
};

function createPhotoRequest(
  item: QueueItemOfType<'photo'>,
  photoFiles: PhotoFiles,
): HttpRequest | null {
  const filePart = photoFiles.createUploadPart(item.fileName);
  if (!filePart) return null;
  const body = new FormData();
  body.append('clientTempId', item.id);
  body.append('parentType', item.parentType);
  body.append('parentId', item.parentId ?? '');
  body.append('file', filePart);
  return { method: 'POST', url: '/photos', body };
}

function createRequest(item: QueueItem, photoFiles: PhotoFiles): HttpRequest | null {
  if (item.type === 'photo') return createPhotoRequest(item, photoFiles);
  const url = item.type === 'clock' ? `/shifts/${item.shiftId}/clock` : RECORD_PATHS[item.type];
  return { method: 'POST', url, body: { ...item.body, clientTempId: item.id } };
}

// A 401 ends the session; the item stays pending until its user signs in again.
function toOutcome(failure: RequestFailure): SendOutcome {
  return { type: failure.status === 401 ? 'unreachable' : failure.kind, failure };
}

/** After a 409, a clock item is done if the server already has the worker's event of that kind. */
async function resolveClockConflict(
  item: QueueItemOfType<'clock'>,
  conflict: RequestFailure,
  httpClient: HttpClient,
): Promise<SendOutcome> {
  const { data: shift, error } = await httpClient.sendRequest<ShiftDetail>({
    url: `/shifts/${item.shiftId}`,
  });
  if (error) return toOutcome(error.status === 403 ? conflict : error);
  const record = shift.clockEvents.find((event) => event.kind === item.body.kind);
  return record ? { type: 'accepted', record } : toOutcome(conflict);
}

export async function sendItem(
  item: QueueItem,
  { httpClient, photoFiles }: SenderDependencies,
): Promise<SendOutcome> {
  const request = createRequest(item, photoFiles);
  if (!request) return toOutcome(MISSING_PHOTO_FAILURE);

  const { data: record, error } = await httpClient.sendRequest<{ id: string }>(request);
  if (!error) return { type: 'accepted', record };
  if (error.status === 409 && item.type === 'clock')
    return resolveClockConflict(item, error, httpClient);
  return toOutcome(error);
}
