import type { RequestContext } from '../context.ts';
import { getOfflineSnapshotRange } from '../domain/offline-snapshot.ts';
import { listCurrentAssignments } from '../repositories/assignment-listings.ts';
import { listClockedInShifts, listOwnShiftsInRange } from '../repositories/worker-shifts.ts';
import type { OfflineSnapshot } from '../schemas/offline-snapshot.ts';
import { getClient } from './clients.ts';
import { buildShiftDetails } from './shift-detail.ts';

/** Includes all of today, so that a shift that has just ended can still be reported offline. */
export function getOfflineSnapshot(context: RequestContext): OfflineSnapshot {
  const { database, clock, organization, caller } = context;
  const range = getOfflineSnapshotRange(clock.now(), organization.timeZone);
  const listings = [
    ...listClockedInShifts(database, organization.id, caller.id),
    ...listOwnShiftsInRange(database, organization.id, caller.id, range),
  ];
  const listingsById = new Map(listings.map((listing) => [listing.id, listing]));
  const shifts = buildShiftDetails(context, [...listingsById.values()]);

  const assignments = listCurrentAssignments(database, organization.id, { workerId: caller.id });
  const clientIds = new Set(
    [...shifts.filter((shift) => shift.canOpenClient), ...assignments].map(
      ({ clientId }) => clientId,
    ),
  );
  return { shifts, clients: [...clientIds].map((clientId) => getClient(context, clientId)) };
}
