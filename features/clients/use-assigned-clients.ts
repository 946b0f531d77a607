import { normalizeSearchText } from '@domain/text';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import type { Client, ClientSummary } from '@/api/generated';
import { useAppSelector } from '@/lib/hooks/use-app';
import { usePagedQuery, type ListQuery } from '@/lib/hooks/use-paged-query';
import { getCacheKey } from '@/lib/store/read-cache-slice';
import type { RootState } from '@/lib/store/store';

// The snapshot also holds the client of a shift today whose assignment has ended.
const selectStoredClients = createSelector(
  (state: RootState) => state.readCache,
  ({ clientIds, entries }): ClientSummary[] =>
    clientIds
      .flatMap(
        (id) => (entries[getCacheKey('getClient', { id })]?.data as Client | undefined) ?? [],
      )
      .filter((client) => client.active && client.accessEndsAt === null)
      .map((client) => ({ ...client, hasMedicalAlerts: client.medicalAlerts !== '' }))
      .sort((a, b) => a.preferredName.localeCompare(b.preferredName)),
);

function matchesSearch({ preferredName, suburb }: ClientSummary, search: string): boolean {
  return [preferredName, suburb].some((text) =>
    normalizeSearchText(text).includes(normalizeSearchText(search)),
  );
}

/** A worker's clients. The offline snapshot answers while the server has not, or cannot. */
export function useAssignedClients(search: string | undefined): ListQuery<ClientSummary> {
  const query = usePagedQuery('listClients', { search });
  const storedClients = useAppSelector(selectStoredClients);
  const storedMatches = useMemo(
    () => storedClients.filter((client) => matchesSearch(client, search ?? '')),
    [storedClients, search],
  );
  const fetchedAtMs = useAppSelector((state) => state.readCache.snapshotFetchedAtMs);
  const hasServerAnswer = query.items && !query.failure;
  if (hasServerAnswer || fetchedAtMs === undefined) return query;
  return { ...query, items: storedMatches, fetchedAtMs };
}
