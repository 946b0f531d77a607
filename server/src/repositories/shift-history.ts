import { and, desc, eq, getTableColumns, lt, notInArray, sql } from 'drizzle-orm';
import { alias, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database/connection.ts';
import { auditEvents, type AuditEventRow } from '../database/schema/audit-events.ts';
import { clients } from '../database/schema/clients.ts';
import { clockEvents } from '../database/schema/clock-events.ts';
import { notes } from '../database/schema/notes.ts';
import { reports } from '../database/schema/reports.ts';
import { shiftRequests } from '../database/schema/shift-requests.ts';
import { timesheets } from '../database/schema/timesheets.ts';
import { users } from '../database/schema/users.ts';
import type { PageRequest } from '../schemas/pagination.ts';

export interface ShiftAuditEvent extends AuditEventRow {
  actorName: string | null;
  requesterName: string | null;
  oldWorkerName: string | null;
  newWorkerName: string | null;
  oldClientName: string | null;
  newClientName: string | null;
}

// Draft saves, and status changes that only repeat the clock event or request that caused them.
const OMITTED_ACTIONS = [
  'report.saved',
  'timesheet.saved',
  'shift.clocked_in',
  'shift.clocked_out',
  'shift.requested',
];

const RECORD_TABLES = [clockEvents, notes, reports, timesheets, shiftRequests];

const requesters = alias(users, 'requesters');
const oldWorkers = alias(users, 'old_workers');
const newWorkers = alias(users, 'new_workers');
const oldClients = alias(clients, 'old_clients');
const newClients = alias(clients, 'new_clients');

function matchJsonField(idColumn: SQLiteColumn, jsonColumn: SQLiteColumn, field: string) {
  return sql`${idColumn} = ${jsonColumn} ->> ${field}`;
}

/** Returns up to `limit + 1` audit events of a shift and of its records, newest first. */
export function listShiftAuditEvents(
  database: Database,
  orgId: string,
  shiftId: string,
  { cursor, limit }: PageRequest,
): ShiftAuditEvent[] {
  const entityIds = sql.join(
    [
      sql`select ${shiftId}`,
      ...RECORD_TABLES.map(
        (table) => sql`select ${table.id} from ${table} where ${table.shiftId} = ${shiftId}`,
      ),
    ],
    sql` union all `,
  );
  return database
    .select({
      ...getTableColumns(auditEvents),
      actorName: users.name,
      requesterName: requesters.name,
      oldWorkerName: oldWorkers.name,
      newWorkerName: newWorkers.name,
      oldClientName: oldClients.preferredName,
      newClientName: newClients.preferredName,
    })
    .from(auditEvents)
    .leftJoin(users, eq(users.id, auditEvents.actorId))
    .leftJoin(shiftRequests, eq(shiftRequests.id, auditEvents.entityId))
    .leftJoin(requesters, eq(requesters.id, shiftRequests.workerId))
    .leftJoin(oldWorkers, matchJsonField(oldWorkers.id, auditEvents.oldValues, 'workerId'))
    .leftJoin(newWorkers, matchJsonField(newWorkers.id, auditEvents.newValues, 'workerId'))
    .leftJoin(oldClients, matchJsonField(oldClients.id, auditEvents.oldValues, 'clientId'))
    .leftJoin(newClients, matchJsonField(newClients.id, auditEvents.newValues, 'clientId'))
    .where(
      and(
        eq(auditEvents.orgId, orgId),
        sql`${auditEvents.entityId} in (${entityIds})`,
        notInArray(auditEvents.action, OMITTED_ACTIONS),
        cursor && lt(auditEvents.id, Number(cursor.id)),
      ),
    )
    .orderBy(desc(auditEvents.id))
    .limit(limit + 1)
    .all();
}
