import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import { assignments, clients } from '../database/schema/clients.ts';
import { shiftRequests } from '../database/schema/shift-requests.ts';
import { shifts } from '../database/schema/shifts.ts';
import { users } from '../database/schema/users.ts';
import type { AssignmentPeriod } from '../domain/client-access.ts';
import type { Shift } from '../schemas/shifts.ts';
import { matchIds } from './conditions.ts';

/** An unredacted shift, with the viewer's assignment to its client. `toShift` redacts it. */
export interface ShiftListing extends Shift {
  viewerAssignment: AssignmentPeriod | null;
}

/** The start of every query for `ShiftListing` rows. Run it with a `viewerId` placeholder value. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers the builder's type
export function selectShiftListings(database: Database) {
  const viewerId = sql.placeholder('viewerId');
  return database
    .select({
      id: shifts.id,
      clientId: shifts.clientId,
      client: {
        preferredName: clients.preferredName,
        suburb: clients.suburb,
        address: clients.address,
        lat: clients.lat,
        lng: clients.lng,
        photoUrl: clients.photoUrl,
      },
      workerId: shifts.workerId,
      workerName: users.name,
      start: shifts.start,
      end: shifts.end,
      tasks: shifts.tasks,
      notes: shifts.notes,
      status: shifts.status,
      version: shifts.version,
      sleepoverStart: shifts.sleepoverStart,
      sleepoverEnd: shifts.sleepoverEnd,
      seriesId: shifts.seriesId,
      clockInAt: shifts.clockInAt,
      clockOutAt: shifts.clockOutAt,
      ownRequestId: shiftRequests.id,
      viewerAssignment: { createdAt: assignments.createdAt, endedAt: assignments.endedAt },
    })
    .from(shifts)
    .innerJoin(clients, eq(clients.id, shifts.clientId))
    .leftJoin(users, eq(users.id, shifts.workerId))
    .leftJoin(
      assignments,
      and(eq(assignments.workerId, viewerId), eq(assignments.clientId, shifts.clientId)),
    )
    .leftJoin(
      shiftRequests,
      and(
        eq(shiftRequests.shiftId, shifts.id),
        eq(shiftRequests.workerId, viewerId),
        sql`${shiftRequests.status} = 'pending'`,
      ),
    );
}

const getFindQuery = definePreparedQuery((database) =>
  selectShiftListings(database)
    .where(
      and(eq(shifts.orgId, sql.placeholder('orgId')), eq(shifts.id, sql.placeholder('shiftId'))),
    )
    .prepare(),
);

export function findShiftListing(
  database: Database,
  orgId: string,
  shiftId: string,
  viewerId: string,
): ShiftListing | undefined {
  return getFindQuery(database).get({ orgId, shiftId, viewerId });
}

const getByIdQuery = definePreparedQuery((database) =>
  prepareRowReader(
    selectShiftListings(database)
      .where(matchIds(shifts.orgId, shifts.id))
      .orderBy(shifts.start, shifts.id),
  ),
);

/** Earliest start first. */
export function listShiftListingsById(
  database: Database,
  orgId: string,
  shiftIds: string[],
  viewerId: string,
): ShiftListing[] {
  return getByIdQuery(database).all({ orgId, viewerId, ids: JSON.stringify(shiftIds) });
}
