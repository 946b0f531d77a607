import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { clients } from '../database/schema/clients.ts';
import { clockCorrectionRequests } from '../database/schema/clock-correction-requests.ts';
import { shifts } from '../database/schema/shifts.ts';
import { users } from '../database/schema/users.ts';
import type { Instant } from '../domain/instant.ts';
import { matchIds } from './conditions.ts';

/** The single-valued fields that Shift Detail needs beyond a `ShiftListing`, unredacted. */
export interface ShiftSupplement {
  shiftId: string;
  medicalAlerts: string;
  cancelledAt: Instant | null;
  cancelledByName: string | null;
  cancelReason: string | null;
  clockCorrectionRequestedAt: Instant | null;
}

const getListQuery = definePreparedQuery((database) =>
  database
    .select({
      shiftId: shifts.id,
      medicalAlerts: clients.medicalAlerts,
      cancelledAt: shifts.cancelledAt,
      cancelledByName: users.name,
      cancelReason: shifts.cancelReason,
      clockCorrectionRequestedAt: clockCorrectionRequests.createdAt,
    })
    .from(shifts)
    .innerJoin(clients, eq(clients.id, shifts.clientId))
    .leftJoin(users, eq(users.id, shifts.cancelledById))
    .leftJoin(
      clockCorrectionRequests,
      and(
        eq(clockCorrectionRequests.shiftId, shifts.id),
        eq(clockCorrectionRequests.workerId, shifts.workerId),
      ),
    )
    .where(matchIds(shifts.orgId, shifts.id))
    .prepare(),
);

export function listShiftSupplements(
  database: Database,
  orgId: string,
  shiftIds: string[],
): ShiftSupplement[] {
  return getListQuery(database).all({ orgId, ids: JSON.stringify(shiftIds) });
}
