import { normalizeSearchText } from '@domain/text';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import type { Client } from '@/api/generated';
import { getCacheKey } from '@/lib/store/read-cache-slice';
import type { RootState } from '@/lib/store/store';
import { useAppSelector } from './use-app';

const selectSnapshotClients = createSelector(
  (state: RootState) => state.readCache,
  ({ clientIds, entries }): Client[] =>
    clientIds
      .flatMap(
        (id) => (entries[getCacheKey('getClient', { id })]?.data as Client | undefined) ?? [],
      )
      .sort((a, b) => a.preferredName.localeCompare(b.preferredName)),
);

function matchesSearch({ preferredName, suburb }: Client, search: string): boolean {
  return [preferredName, suburb].some((text) =>
    normalizeSearchText(text).includes(normalizeSearchText(search)),
  );
}

/** The clients of a worker's offline snapshot that match `search`; undefined without a snapshot. */
export function useSnapshotClients(search = ''): Client[] | undefined {
  const clients = useAppSelector(selectSnapshotClients);
  const hasSnapshot = useAppSelector((state) => state.readCache.snapshotFetchedAtMs !== undefined);
  return useMemo(
    () => (hasSnapshot ? clients.filter((client) => matchesSearch(client, search)) : undefined),
    [clients, hasSnapshot, search],
  );
}
