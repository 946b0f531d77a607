import type { ClockInput, IncidentInput, NoteInput, ReportInput } from '@/api/generated';

type WithoutTempId<Input> = Omit<Input, 'clientTempId'>;

/** A care record as a screen hands it to the queue. */
export type RecordWrite =
  | { type: 'clock'; shiftId: string; body: WithoutTempId<ClockInput> }
  | { type: 'note'; shiftId: string; body: WithoutTempId<NoteInput> }
  | { type: 'report'; shiftId: string; body: WithoutTempId<ReportInput> }
  | {
      type: 'incident';
      shiftId: string | null;
      /** Shown until the server has the incident; never sent. */
      clientName?: string;
      body: WithoutTempId<IncidentInput>;
    };

interface PhotoWrite {
  type: 'photo';
  shiftId: string | null;
  fileName: string;
  parentType: 'note' | 'incident';
  parentItemId: string;
  /** The server's id of the parent, known once the parent has been sent. */
  parentId: string | null;
}

interface QueueMetadata {
  /** Sent as `clientTempId`. */
  id: string;
  /** Identifies the record to the user, for example "Jack W. · Mon 11 Jan". */
  subject: string;
  createdAt: string;
  status: 'pending' | 'failed';
  serverErrorCount: number;
  failureMessage: string | null;
}

export type QueueItem = (RecordWrite | PhotoWrite) & QueueMetadata;
export type QueueItemOfType<Type extends QueueItem['type']> = Extract<QueueItem, { type: Type }>;

interface SentItem {
  item: QueueItem;
  /** The server's id of the record. */
  recordId?: string;
  /** The server's `updatedAt` of a report. */
  updatedAt: string | null;
}

/** What is stored for one user. */
export interface StoredQueue {
  /** Oldest first. */
  items: QueueItem[];
  /** The latest accepted items, which keep overlaying cached data that was read before they arrived. */
  sentItems: SentItem[];
}

export interface QueueState extends StoredQueue {
  /** `corrupt`: the stored queue was backed up and restarted. `unreadable`: it is intact but cannot be read. */
  storageStatus: 'ready' | 'corrupt' | 'unreadable';
}

export const EMPTY_QUEUE_STATE: QueueState = { items: [], sentItems: [], storageStatus: 'ready' };

export interface EnqueueRequest {
  write: RecordWrite;
  subject: string;
  /** Files from `PhotoFiles.savePhoto`, for a note or an incident. */
  photoFileNames?: string[];
  /** The unsent item that this write supersedes. The write takes its position and replaces its photos. */
  replacedItemId?: string;
}
