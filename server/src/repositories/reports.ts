import { getTableColumns } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { reports, type ReportRow } from '../database/schema/reports.ts';
import type { Report } from '../schemas/reports.ts';
import { matchIds } from './conditions.ts';

const { orgId: orgIdColumn, clientId, ...reportColumns } = getTableColumns(reports);

const getListQuery = definePreparedQuery((database) =>
  database
    .select(reportColumns)
    .from(reports)
    .where(matchIds(orgIdColumn, reports.shiftId))
    .prepare(),
);

export function listReportsByShiftId(
  database: Database,
  orgId: string,
  shiftIds: string[],
): Report[] {
  return getListQuery(database).all({ orgId, ids: JSON.stringify(shiftIds) });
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
