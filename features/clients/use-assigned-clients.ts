import { useMemo } from 'react';
import type { ClientSummary } from '@/api/generated';
import { useAppSelector } from '@/lib/hooks/use-app';
import { usePagedQuery, type ListQuery } from '@/lib/hooks/use-paged-query';
import { useSnapshotClients } from '@/lib/hooks/use-snapshot-clients';

/** A worker's clients. The offline snapshot answers while the server has not, or cannot. */
export function useAssignedClients(search: string | undefined): ListQuery<ClientSummary> {
  const query = usePagedQuery('listClients', { search });
  const snapshotClients = useSnapshotClients(search);
  const fetchedAtMs = useAppSelector((state) => state.readCache.snapshotFetchedAtMs);
  // The snapshot also holds the client of a shift today whose assignment has ended.
  const assignedClients = useMemo(
    () =>
      snapshotClients
        ?.filter((client) => client.active && client.accessEndsAt === null)
        .map((client) => ({ ...client, hasMedicalAlerts: client.medicalAlerts !== '' })),
    [snapshotClients],
  );
  const hasServerResponse = query.items && !query.failure;
  if (hasServerResponse || !assignedClients) return query;
  return { ...query, items: assignedClients, fetchedAtMs };
}
