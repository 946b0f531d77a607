import { and, eq, getTableColumns, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { createRowPlaceholders, definePreparedQuery } from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import {
  exportedTimesheets,
  payrollExports,
  type ExportedTimesheetRow,
  type PayrollExportRow,
} from '../database/schema/payroll-exports.ts';
import { users } from '../database/schema/users.ts';
import { extendObject } from '../domain/extend-object.ts';
import type { Instant } from '../domain/instant.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import type { PayrollExport, PayrollTotals } from '../schemas/payroll.ts';
import { defineKeyset } from './keyset.ts';

export type ExportedPeriod = Pick<PayrollExportRow, 'id' | 'from' | 'to' | 'createdAt'> & {
  completedAt: Instant;
};
export type ExportedVersion = ExportedTimesheetRow & { exportedAt: Instant };

const newestFirst = defineKeyset(payrollExports.createdAt, payrollExports.id, 'desc');
const isCompleted = isNotNull(payrollExports.completedAt);

export function insertPayrollExport(
  database: Database,
  orgId: string,
  values: Omit<typeof payrollExports.$inferInsert, 'orgId'>,
): void {
  database
    .insert(payrollExports)
    .values({ ...values, orgId })
    .run();
}

export function completePayrollExport(
  database: Database,
  orgId: string,
  exportId: string,
  values: PayrollTotals & { completedAt: Instant },
): void {
  database
    .update(payrollExports)
    .set(values)
    .where(and(eq(payrollExports.orgId, orgId), eq(payrollExports.id, exportId)))
    .run();
}

/** Every completed export, oldest first. An organization adds a few dozen a year. */
export function listExportedPeriods(database: Database, orgId: string): ExportedPeriod[] {
  const { id, from, to, createdAt, completedAt } = payrollExports;
  return database
    .select({ id, from, to, createdAt, completedAt: sql<Instant>`${completedAt}` })
    .from(payrollExports)
    .where(and(eq(payrollExports.orgId, orgId), isCompleted))
    .orderBy(createdAt, id)
    .all();
}

/** Returns up to `limit + 1` completed exports, newest first. */
export function listCompletedExports(
  database: Database,
  orgId: string,
  { cursor, limit }: PageRequest,
): PayrollExport[] {
  const { id, from, to, timesheetCount, hours, km, createdAt } = payrollExports;
  return database
    .select({ id, from, to, timesheetCount, hours, km, createdAt, exportedByName: users.name })
    .from(payrollExports)
    .innerJoin(users, eq(users.id, payrollExports.exportedById))
    .where(and(eq(payrollExports.orgId, orgId), isCompleted, newestFirst.isAfter(cursor)))
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1)
    .all();
}

const getInsertVersionQuery = definePreparedQuery((database) =>
  database
    .insert(exportedTimesheets)
    .values({ ...createRowPlaceholders(exportedTimesheets), id: sql`null` })
    .prepare(),
);

export function insertExportedVersion(
  database: Database,
  orgId: string,
  exportId: string,
  timesheet: { id: string } & Omit<
    ExportedTimesheetRow,
    'id' | 'orgId' | 'exportId' | 'timesheetId'
  >,
): void {
  const { id: timesheetId, payValues, hours, km, mark, previousHours, previousKm } = timesheet;
  getInsertVersionQuery(database).run({
    orgId,
    exportId,
    timesheetId,
    payValues,
    hours,
    km,
    mark,
    previousHours,
    previousKm,
  });
}

const getVersionsQuery = definePreparedQuery((database) =>
  prepareRowReader(
    database
      .select({
        version: getTableColumns(exportedTimesheets),
        exportedAt: payrollExports.createdAt,
      })
      .from(exportedTimesheets)
      .crossJoin(payrollExports)
      .where(
        and(
          sql`${exportedTimesheets.timesheetId} in (select value from json_each(${sql.placeholder('timesheetIdsJson')}))`,
          eq(exportedTimesheets.orgId, sql.placeholder('orgId')),
          eq(payrollExports.id, exportedTimesheets.exportId),
          isCompleted,
        ),
      )
      .orderBy(exportedTimesheets.id),
  ),
);

/** For each of `timesheetIds` that a completed export has listed, the version listed last. */
export function findLastExportedVersions(
  database: Database,
  orgId: string,
  timesheetIds: string[],
): Map<string, ExportedVersion> {
  const timesheetIdsJson = JSON.stringify(timesheetIds);
  const rows = getVersionsQuery(database).all({ orgId, timesheetIdsJson });
  return new Map(
    rows.map(({ version, exportedAt }) => [
      version.timesheetId,
      extendObject(version, { exportedAt }),
    ]),
  );
}

/** The timesheets that `exportIds` listed as late or changed. */
export function listMarkedTimesheetIds(
  database: Database,
  orgId: string,
  exportIds: string[],
): string[] {
  if (exportIds.length === 0) return [];
  return database
    .select({ timesheetId: exportedTimesheets.timesheetId })
    .from(exportedTimesheets)
    .where(
      and(
        inArray(exportedTimesheets.exportId, exportIds),
        eq(exportedTimesheets.orgId, orgId),
        isNotNull(exportedTimesheets.mark),
      ),
    )
    .all()
    .map((row) => row.timesheetId);
}
