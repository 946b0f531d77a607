import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useAppSelector, useCurrentUser } from '@/lib/hooks/use-app';
import { useCachedQuery, type CachedQuery } from '@/lib/hooks/use-cached-query';
import { useCachedResponses } from '@/lib/hooks/use-cached-responses';
import { usePagedQuery, type ListQuery } from '@/lib/hooks/use-paged-query';
import {
  listQueuedIncidents,
  listSentIncidents,
  mergeIncidents,
  overlaySyncState,
  type IncidentView,
} from './incident-overlay';

export type IncidentFilter = 'open' | 'closed';

/** The incidents that the user may see, with their unsent ones laid over the list. */
export function useIncidents(status: IncidentFilter | undefined): ListQuery<IncidentView> {
  const user = useCurrentUser();
  const queue = useAppSelector((state) => state.sync);
  const { items: serverItems, ...query } = usePagedQuery('listIncidents', { status });
  const { hasMore } = query;

  const items = useMemo(() => {
    const queuedIncidents = status === 'closed' ? [] : listQueuedIncidents(queue, user);
    // A sent incident is also absent when its status is filtered out, or when it is on a later page.
    const loadedFrom = (hasMore && serverItems?.at(-1)?.occurredAt) || '';
    const sentIncidents = status
      ? []
      : listSentIncidents(queue, user).filter(({ occurredAt }) => occurredAt >= loadedFrom);
    const localIncidents = [...queuedIncidents, ...sentIncidents];
    if (!serverItems && localIncidents.length === 0) return undefined;
    return mergeIncidents(serverItems ?? [], localIncidents).map((incident) =>
      overlaySyncState(incident, queue.items),
    );
  }, [serverItems, hasMore, status, queue, user]);
  return { ...query, items };
}

/** `id` is a server id or a queue item's id, which keeps working once that item has been sent. */
export function useIncident(id: string): CachedQuery<IncidentView> {
  const user = useCurrentUser();
  const queue = useAppSelector((state) => state.sync);
  const cachedPages = useCachedResponses('listIncidents');

  const queuedIncident = listQueuedIncidents(queue, user).find((incident) => incident.id === id);
  const sentIncident = listSentIncidents(queue, user).find(
    (incident) => incident.id === id || incident.clientTempId === id,
  );
  const serverId = sentIncident?.id ?? id;
  const query = useCachedQuery('getIncident', queuedIncident ? skipToken : { id: serverId });
  if (query.failure?.status === 403) return query;

  const listedIncident = cachedPages
    .flatMap((page) => page.items)
    .find((incident) => incident.id === serverId);
  const incident = queuedIncident ?? query.data ?? listedIncident ?? sentIncident;
  return { ...query, data: incident && overlaySyncState(incident, queue.items) };
}
