import type { CurrentUser, Note, Report, ReportInput, Shift, ShiftDetail } from '@/api/generated';
import { isPhotoOf, listPhotoFileNames } from './queue-changes';
import type { QueueItem, QueueItemOfType, StoredQueue } from './queue-types';

/** Null once the server has the record. */
export type SyncStatus = QueueItem['status'] | null;

export interface NoteView extends Note {
  syncStatus: SyncStatus;
  /** Photos that are still on the phone. */
  photoFileNames: string[];
}

export interface ShiftView extends ShiftDetail {
  shiftNotes: NoteView[];
  clockInSyncStatus: SyncStatus;
  clockOutSyncStatus: SyncStatus;
  /** The latest unsent report, pending or failed. */
  reportItem: QueueItemOfType<'report'> | undefined;
}

export function listItems<Type extends QueueItem['type']>(
  items: QueueItem[],
  type: Type,
  shiftId: string,
): QueueItemOfType<Type>[] {
  return items.filter(
    (item): item is QueueItemOfType<Type> => item.type === type && item.shiftId === shiftId,
  );
}

export function listSentAndQueuedItems({ sentItems, items }: StoredQueue): QueueItem[] {
  return [...sentItems.map(({ item }) => item), ...items];
}

export function findClockItem(
  items: QueueItem[],
  shiftId: string,
  kind: 'in' | 'out',
): QueueItemOfType<'clock'> | undefined {
  return listItems(items, 'clock', shiftId).find((item) => item.body.kind === kind);
}

/**
 * Applies the user's clock events to a shift that was read before the server had them. A failed
 * event counts too, since it stays the worker's record until they discard it.
 */
export function overlayClockEvents<Target extends Shift>(
  shift: Target,
  queue: StoredQueue,
  userId: string,
): Target {
  if (shift.workerId !== userId || shift.clockOutAt) return shift;
  const items = listSentAndQueuedItems(queue);
  const clockInAt = shift.clockInAt ?? findClockItem(items, shift.id, 'in')?.body.deviceAt ?? null;
  const clockOutAt = findClockItem(items, shift.id, 'out')?.body.deviceAt ?? null;
  if (clockInAt === shift.clockInAt && !clockOutAt) return shift;

  const clockedStatus = clockOutAt ? 'completed' : 'in_progress';
  return {
    ...shift,
    clockInAt,
    clockOutAt,
    status: shift.status === 'cancelled' ? 'cancelled' : clockedStatus,
  };
}

function overlayNotes(shift: ShiftDetail, queue: StoredQueue, user: CurrentUser): NoteView[] {
  const localNotes = listItems(listSentAndQueuedItems(queue), 'note', shift.id)
    .filter((item) => !shift.shiftNotes.some((note) => note.clientTempId === item.id))
    .map((item): Note => ({
      id: item.id,
      clientTempId: item.id,
      shiftId: shift.id,
      authorId: user.id,
      authorName: user.name,
      body: item.body.body,
      createdAt: item.body.deviceAt ?? item.createdAt,
      photoUrls: [],
      flags: [],
    }));
  return [...shift.shiftNotes, ...localNotes]
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    .map((note) => {
      const photoItems = queue.items.filter((item) => isPhotoOf(item, note.clientTempId));
      const noteItem = queue.items.find((item) => item.id === note.clientTempId);
      return {
        ...note,
        syncStatus: (noteItem ?? photoItems[0])?.status ?? null,
        photoFileNames: listPhotoFileNames(photoItems),
      };
    });
}

/** What the worker writes in a report. */
export type ReportContent = Omit<
  Report,
  'id' | 'shiftId' | 'authorId' | 'status' | 'updatedAt' | 'submittedAt'
>;

/** Gives each missing answer its empty value. */
export function toReportContent(report: Partial<ReportInput> | null): ReportContent {
  return {
    tasksDone: report?.tasksDone ?? [],
    mood: report?.mood ?? null,
    mealsFluids: report?.mealsFluids ?? '',
    medicationGiven: report?.medicationGiven ?? null,
    medicationDetail: report?.medicationDetail ?? '',
    summary: report?.summary ?? '',
    handover: report?.handover ?? '',
    wakeUps: (report?.wakeUps ?? []).map(({ start, end, reason = '' }) => ({ start, end, reason })),
  };
}

function toReport({ id, body, createdAt }: QueueItemOfType<'report'>, authorId: string): Report {
  return {
    ...toReportContent(body),
    id,
    shiftId: body.shiftId,
    authorId,
    status: body.status,
    updatedAt: createdAt,
    submittedAt: body.status === 'submitted' ? createdAt : null,
  };
}

function overlayReport(shift: ShiftDetail, queue: StoredQueue, userId: string): Report | null {
  if (shift.report?.status === 'submitted') return shift.report;
  const newerSentItems = queue.sentItems
    .filter(({ updatedAt }) => (updatedAt ?? '') > (shift.report?.updatedAt ?? ''))
    .map(({ item }) => item);
  const latestItem = listItems([...newerSentItems, ...queue.items], 'report', shift.id).at(-1);
  return latestItem ? toReport(latestItem, userId) : shift.report;
}

export function overlayShiftDetail(
  shift: ShiftDetail,
  queue: StoredQueue,
  user: CurrentUser,
): ShiftView {
  return {
    ...overlayClockEvents(shift, queue, user.id),
    shiftNotes: overlayNotes(shift, queue, user),
    report: overlayReport(shift, queue, user.id),
    clockInSyncStatus: findClockItem(queue.items, shift.id, 'in')?.status ?? null,
    clockOutSyncStatus: findClockItem(queue.items, shift.id, 'out')?.status ?? null,
    reportItem: listItems(queue.items, 'report', shift.id).at(-1),
  };
}
