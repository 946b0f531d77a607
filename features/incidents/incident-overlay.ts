import type { CurrentUser, Incident } from '@/api/generated';
import type { SyncStatus } from '@/lib/sync/overlay';
import { isPhotoOf, listPhotoFileNames } from '@/lib/sync/queue-changes';
import type { QueueItem, QueueItemOfType, StoredQueue } from '@/lib/sync/queue-types';

export interface IncidentView extends Incident {
  syncStatus?: SyncStatus;
  /** Photos that are still on the phone. */
  photoFileNames?: string[];
}

function toIncident(item: QueueItemOfType<'incident'>, id: string, user: CurrentUser): Incident {
  return {
    ...item.body,
    id,
    clientTempId: item.id,
    reporterId: user.id,
    reporterName: user.name,
    clientId: item.body.clientId ?? null,
    clientName: item.clientName ?? null,
    shiftId: item.shiftId,
    witnesses: item.body.witnesses ?? '',
    photoUrls: [],
    status: 'submitted',
    createdAt: item.createdAt,
  };
}

/** Incidents that the server does not have. Each takes the id of its queue item. */
export function listQueuedIncidents({ items }: StoredQueue, user: CurrentUser): Incident[] {
  return items.flatMap((item) => (item.type === 'incident' ? toIncident(item, item.id, user) : []));
}

/** Recently accepted incidents, under their server ids. A cached read may predate them. */
export function listSentIncidents({ sentItems }: StoredQueue, user: CurrentUser): Incident[] {
  return sentItems.flatMap(({ item, recordId }) =>
    item.type === 'incident' && recordId ? toIncident(item, recordId, user) : [],
  );
}

/** Adds the sync state and the unsent photos. An incident with neither keeps its identity. */
export function overlaySyncState(incident: Incident, items: QueueItem[]): IncidentView {
  const { clientTempId } = incident;
  if (!clientTempId) return incident;
  const ownItems = items.filter(
    (item) => item.id === clientTempId || isPhotoOf(item, clientTempId),
  );
  if (ownItems.length === 0) return incident;
  return {
    ...incident,
    syncStatus: ownItems.some(({ status }) => status === 'failed') ? 'failed' : 'pending',
    photoFileNames: listPhotoFileNames(ownItems),
  };
}

/** Adds each of `localIncidents` that `incidents` lacks, and sorts newest first. */
export function mergeIncidents(incidents: Incident[], localIncidents: Incident[]): Incident[] {
  const clientTempIds = new Set(incidents.map(({ clientTempId }) => clientTempId));
  return [
    ...localIncidents.filter(({ clientTempId }) => !clientTempIds.has(clientTempId)),
    ...incidents,
  ].sort((a, b) => b.occurredAt.localeCompare(a.occurredAt));
}
