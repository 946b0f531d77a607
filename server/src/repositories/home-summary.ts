import { and, count, desc, eq, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery, toRowLimit } from '../database/prepared-query.ts';
import { clients } from '../database/schema/clients.ts';
import { incidents } from '../database/schema/incidents.ts';
import { leaveApplications } from '../database/schema/leave.ts';
import { shiftRequests } from '../database/schema/shift-requests.ts';
import { shifts } from '../database/schema/shifts.ts';
import { timesheets } from '../database/schema/timesheets.ts';
import { users } from '../database/schema/users.ts';
import type { CoordinatorHome } from '../schemas/home.ts';
import { matchConstant } from './conditions.ts';

type OrganizationTable = SQLiteTable & { orgId: SQLiteColumn };

function matchOrganization(table: OrganizationTable, condition?: SQL): SQL | undefined {
  return and(eq(table.orgId, sql.placeholder('orgId')), condition);
}

const isOpenIncident = inArray(incidents.status, ['submitted', 'under_review']);
const isSeriousOpenIncident = and(
  isOpenIncident,
  or(
    inArray(incidents.severity, ['high', 'critical']),
    eq(incidents.category, 'abuse_or_neglect'),
    isNotNull(incidents.nextNotificationDueAt),
  ),
);

const getQueries = definePreparedQuery((database) => {
  const prepareCount = (table: OrganizationTable, condition: SQL | undefined) =>
    database
      .select({ count: count() })
      .from(table)
      .where(matchOrganization(table, condition))
      .prepare();
  const prepareFindFirst = (table: OrganizationTable, condition?: SQL) =>
    database
      .select({ orgId: table.orgId })
      .from(table)
      .where(matchOrganization(table, condition))
      .limit(toRowLimit(1))
      .prepare();
  return {
    requestCount: prepareCount(shiftRequests, matchConstant(shiftRequests.status, 'pending')),
    timesheetCount: prepareCount(timesheets, eq(timesheets.status, 'submitted')),
    leaveCount: prepareCount(leaveApplications, eq(leaveApplications.status, 'pending')),
    incidentCount: prepareCount(incidents, isOpenIncident),
    seriousIncidentCount: prepareCount(incidents, isSeriousOpenIncident),
    firstClient: prepareFindFirst(clients),
    firstWorker: prepareFindFirst(users, eq(users.role, 'worker')),
    firstShift: prepareFindFirst(shifts),
    seriousIncidents: database
      .select({
        id: incidents.id,
        clientName: clients.preferredName,
        reporterName: users.name,
        category: incidents.category,
        severity: incidents.severity,
        status: incidents.status,
        occurredAt: incidents.occurredAt,
        nextNotificationDueAt: incidents.nextNotificationDueAt,
      })
      .from(incidents)
      .innerJoin(users, eq(users.id, incidents.reporterId))
      .leftJoin(clients, eq(clients.id, incidents.clientId))
      .where(matchOrganization(incidents, isSeriousOpenIncident))
      .orderBy(sql`${incidents.nextNotificationDueAt} nulls last`, desc(incidents.occurredAt))
      .limit(toRowLimit(sql.placeholder('limit')))
      .prepare(),
  };
});

export function countQueueItems(database: Database, orgId: string): CoordinatorHome['queueCounts'] {
  const queries = getQueries(database);
  return {
    requests: queries.requestCount.get({ orgId })?.count ?? 0,
    timesheets: queries.timesheetCount.get({ orgId })?.count ?? 0,
    leave: queries.leaveCount.get({ orgId })?.count ?? 0,
    incidents: queries.incidentCount.get({ orgId })?.count ?? 0,
  };
}

export function readSetupProgress(
  database: Database,
  orgId: string,
): CoordinatorHome['setupProgress'] {
  const queries = getQueries(database);
  return {
    hasClient: queries.firstClient.get({ orgId }) !== undefined,
    hasWorker: queries.firstWorker.get({ orgId }) !== undefined,
    hasShift: queries.firstShift.get({ orgId }) !== undefined,
  };
}

/** Incidents with a Commission notification due come first, soonest first; then the newest. */
export function readSeriousIncidents(
  database: Database,
  orgId: string,
  limit: number,
): CoordinatorHome['seriousIncidents'] {
  const queries = getQueries(database);
  return {
    items: queries.seriousIncidents.all({ orgId, limit }),
    totalCount: queries.seriousIncidentCount.get({ orgId })?.count ?? 0,
  };
}
