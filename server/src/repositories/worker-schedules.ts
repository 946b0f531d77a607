import { and, eq, gte, lt, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import { unavailablePeriods } from '../database/schema/availability.ts';
import { clients } from '../database/schema/clients.ts';
import { credentials } from '../database/schema/credentials.ts';
import { leaveApplications } from '../database/schema/leave.ts';
import { shifts } from '../database/schema/shifts.ts';
import { users } from '../database/schema/users.ts';
import type { WorkerSchedule } from '../domain/assignment-rules.ts';
import type { Instant } from '../domain/instant.ts';

/** The part of one worker's schedule to read: shifts that start in `[from, to)`. */
export interface ScheduleRange {
  workerId: string;
  from: Instant;
  to: Instant;
}

// One JSON parameter holds every range, so each statement is prepared once for any worker count.
// CROSS JOIN fixes the join order, which makes each range one index search.
const ranges = sql`json_each(${sql.placeholder('ranges')}) as ranges`;
const rangeFrom = sql`ranges.value ->> 'from'`;
const rangeTo = sql`ranges.value ->> 'to'`;

/** The unary plus keeps SQLite from choosing an organization-wide index over the worker's. */
function matchWorker(workerId: SQLiteColumn, orgId: SQLiteColumn): SQL {
  return sql`${workerId} = ranges.value ->> 'workerId' and +${orgId} = ${sql.placeholder('orgId')}`;
}

const getScheduleQueries = definePreparedQuery((database) => ({
  users: prepareRowReader(
    database
      .select({ workerId: users.id, role: users.role, active: users.active })
      .from(ranges)
      .crossJoin(users)
      .where(matchWorker(users.id, users.orgId)),
  ),
  shifts: prepareRowReader(
    database
      .select({
        workerId: sql<string>`${shifts.workerId}`,
        id: shifts.id,
        start: shifts.start,
        end: shifts.end,
        sleepoverStart: shifts.sleepoverStart,
        sleepoverEnd: shifts.sleepoverEnd,
        clientName: clients.preferredName,
      })
      .from(ranges)
      .crossJoin(shifts)
      .crossJoin(clients)
      .where(
        and(
          matchWorker(shifts.workerId, shifts.orgId),
          gte(shifts.start, rangeFrom),
          lt(shifts.start, rangeTo),
          ne(shifts.status, 'cancelled'),
          eq(clients.id, shifts.clientId),
        ),
      )
      .orderBy(shifts.start),
  ),
  leave: prepareRowReader(
    database
      .select({
        workerId: leaveApplications.workerId,
        startDate: leaveApplications.startDate,
        endDate: leaveApplications.endDate,
      })
      .from(ranges)
      .crossJoin(leaveApplications)
      .where(
        and(
          matchWorker(leaveApplications.workerId, leaveApplications.orgId),
          gte(leaveApplications.endDate, sql`date(${rangeFrom}, '-1 day')`),
          sql`+${leaveApplications.status} = 'approved'`,
        ),
      ),
  ),
  credentials: prepareRowReader(
    database
      .select({
        workerId: credentials.workerId,
        type: credentials.type,
        expiryDate: credentials.expiryDate,
      })
      .from(ranges)
      .crossJoin(credentials)
      .where(
        and(
          matchWorker(credentials.workerId, credentials.orgId),
          // A credential that is valid on every local date of the range affects no result.
          lte(credentials.expiryDate, sql`date(${rangeTo}, '+1 day')`),
        ),
      ),
  ),
  unavailablePeriods: prepareRowReader(
    database
      .select({
        workerId: unavailablePeriods.workerId,
        weekday: unavailablePeriods.weekday,
        startTime: unavailablePeriods.startTime,
        endTime: unavailablePeriods.endTime,
      })
      .from(ranges)
      .crossJoin(unavailablePeriods)
      .where(matchWorker(unavailablePeriods.workerId, unavailablePeriods.orgId)),
  ),
}));

/** Returns schedules by worker id, in five queries. A worker may have only one range. */
export function readWorkerSchedules(
  database: Database,
  orgId: string,
  scheduleRanges: ScheduleRange[],
): Map<string, WorkerSchedule> {
  const queries = getScheduleQueries(database);
  const parameters = { orgId, ranges: JSON.stringify(scheduleRanges) };
  const schedules = new Map<string, WorkerSchedule>();
  for (const { workerId, role, active } of queries.users.all(parameters)) {
    schedules.set(workerId, {
      isActiveWorker: active && role === 'worker',
      shifts: [],
      approvedLeave: [],
      credentials: [],
      unavailablePeriods: [],
    });
  }
  for (const row of queries.shifts.all(parameters)) schedules.get(row.workerId)?.shifts.push(row);
  for (const row of queries.leave.all(parameters)) {
    schedules.get(row.workerId)?.approvedLeave.push(row);
  }
  for (const row of queries.credentials.all(parameters)) {
    schedules.get(row.workerId)?.credentials.push(row);
  }
  for (const row of queries.unavailablePeriods.all(parameters)) {
    schedules.get(row.workerId)?.unavailablePeriods.push(row);
  }
  return schedules;
}
