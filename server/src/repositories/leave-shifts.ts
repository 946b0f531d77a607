import { and, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { shifts } from '../database/schema/shifts.ts';
import type { Instant } from '../domain/instant.ts';
import type { Period } from '../domain/period.ts';
import { getEarliestOverlappingStart } from './roster.ts';

interface WorkerInterval extends Period {
  workerId: string;
}

// One JSON parameter holds every interval. CROSS JOIN makes each one a search of the worker's
// index, and the unary plus keeps SQLite from choosing an organization-wide index instead.
const getIdQuery = definePreparedQuery((database) =>
  database
    .select({ shiftId: shifts.id, intervalIndex: sql<number>`intervals.key` })
    .from(sql`json_each(${sql.placeholder('intervals')}) as intervals`)
    .crossJoin(shifts)
    .where(
      and(
        sql`${shifts.workerId} = intervals.value ->> 'workerId'`,
        sql`+${shifts.orgId} = ${sql.placeholder('orgId')}`,
        sql`${shifts.status} = 'assigned'`,
        gt(shifts.start, sql`max(${sql.placeholder('now')}, intervals.value ->> 'earliestStart')`),
        lt(shifts.start, sql`intervals.value ->> 'end'`),
        gt(shifts.end, sql`intervals.value ->> 'start'`),
      ),
    )
    .prepare(),
);

/** For each of `intervals`, its worker's assigned shifts that overlap it and start after `now`. */
export function listUnstartedShiftIds(
  database: Database,
  orgId: string,
  intervals: WorkerInterval[],
  now: Instant,
): string[][] {
  const shiftIdLists = intervals.map((): string[] => []);
  const bounds = intervals.map((interval) => ({
    earliestStart: getEarliestOverlappingStart(interval.start),
    ...interval,
  }));
  const rows = getIdQuery(database).all({ orgId, now, intervals: JSON.stringify(bounds) });
  for (const { intervalIndex, shiftId } of rows) shiftIdLists[intervalIndex]?.push(shiftId);
  return shiftIdLists;
}
