import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import { reports, type ReportRow } from '../database/schema/reports.ts';
import type { Report } from '../schemas/reports.ts';
import { matchIds } from './conditions.ts';

const { orgId: orgIdColumn, clientId, ...reportColumns } = getTableColumns(reports);

const getListQuery = definePreparedQuery((database) =>
  prepareRowReader(
    database.select(reportColumns).from(reports).where(matchIds(orgIdColumn, reports.shiftId)),
  ),
);

export function listReportsByShiftId(
  database: Database,
  orgId: string,
  shiftIds: string[],
): Report[] {
  return getListQuery(database).all({ orgId, ids: JSON.stringify(shiftIds) });
}

const getSubmittedShiftIdsQuery = definePreparedQuery((database) =>
  database
    .select({ shiftId: reports.shiftId })
    .from(reports)
    .where(and(matchIds(orgIdColumn, reports.shiftId), eq(reports.status, 'submitted')))
    .prepare(),
);

/** Those of `shiftIds` that have a submitted report. */
export function listReportedShiftIds(
  database: Database,
  orgId: string,
  shiftIds: string[],
): string[] {
  const rows = getSubmittedShiftIdsQuery(database).all({ orgId, ids: JSON.stringify(shiftIds) });
  return rows.map(({ shiftId }) => shiftId);
}

export function findShiftReport(
  database: Database,
  orgId: string,
  shiftId: string,
): Report | undefined {
  return listReportsByShiftId(database, orgId, [shiftId])[0];
}

export function upsertReport(
  database: Database,
  orgId: string,
  { id, shiftId, ...values }: Omit<ReportRow, 'orgId'>,
): void {
  database
    .insert(reports)
    .values({ ...values, id, shiftId, orgId })
    .onConflictDoUpdate({ target: reports.shiftId, set: values })
    .run();
}
