import { and, eq, gt, gte, isNull, lt, or, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { shiftSeries, type ShiftSeriesRow } from '../database/schema/shift-series.ts';
import { shifts, type ShiftRow } from '../database/schema/shifts.ts';
import type { LocalDate } from '../domain/local-date.ts';

export type SeriesChanges = Partial<Omit<ShiftSeriesRow, 'id' | 'orgId' | 'createdAt'>>;

function selectSeries(database: Database, orgId: string, condition: SQL | undefined) {
  return database
    .select()
    .from(shiftSeries)
    .where(and(eq(shiftSeries.orgId, orgId), condition));
}

export function insertSeries(
  database: Database,
  orgId: string,
  series: Omit<typeof shiftSeries.$inferInsert, 'orgId'>,
): ShiftSeriesRow {
  return database
    .insert(shiftSeries)
    .values({ ...series, orgId })
    .returning()
    .get();
}

export function findSeries(
  database: Database,
  orgId: string,
  seriesId: string,
): ShiftSeriesRow | undefined {
  return selectSeries(database, orgId, eq(shiftSeries.id, seriesId)).get();
}

export function updateSeries(
  database: Database,
  orgId: string,
  seriesId: string,
  changes: SeriesChanges,
): void {
  database
    .update(shiftSeries)
    .set(changes)
    .where(and(eq(shiftSeries.orgId, orgId), eq(shiftSeries.id, seriesId)))
    .run();
}

/** The series of a worker, a client or both that have not ended before `today`. */
export function listOngoingSeries(
  database: Database,
  orgId: string,
  { workerId, clientId, today }: { workerId?: string; clientId?: string; today: LocalDate },
): ShiftSeriesRow[] {
  return selectSeries(
    database,
    orgId,
    and(
      workerId === undefined ? undefined : eq(shiftSeries.workerId, workerId),
      clientId === undefined ? undefined : eq(shiftSeries.clientId, clientId),
      or(isNull(shiftSeries.endDate), gte(shiftSeries.endDate, today)),
    ),
  ).all();
}

/** The series that may have an occurrence on or before `horizonDate` that is not yet created. */
export function listSeriesToExtend(
  database: Database,
  orgId: string,
  horizonDate: LocalDate,
  limit: number,
): ShiftSeriesRow[] {
  return selectSeries(
    database,
    orgId,
    and(
      lt(shiftSeries.generatedThroughDate, horizonDate),
      or(isNull(shiftSeries.endDate), gt(shiftSeries.endDate, shiftSeries.generatedThroughDate)),
    ),
  )
    .limit(limit)
    .all();
}

/** The shifts of a series from the occurrence on `fromDate` onwards, in date order. */
export function listSeriesShifts(
  database: Database,
  orgId: string,
  seriesId: string,
  fromDate: LocalDate,
): ShiftRow[] {
  return database
    .select()
    .from(shifts)
    .where(
      and(eq(shifts.orgId, orgId), eq(shifts.seriesId, seriesId), gte(shifts.seriesDate, fromDate)),
    )
    .orderBy(shifts.seriesDate)
    .all();
}
