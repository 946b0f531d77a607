import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery, toRowLimit } from '../database/prepared-query.ts';
import { reports } from '../database/schema/reports.ts';
import { users } from '../database/schema/users.ts';
import type { Handover } from '../schemas/reports.ts';
import { matchOrganization } from './conditions.ts';

const LATEST_HANDOVER_COUNT = 3;

const getListQuery = definePreparedQuery((database) =>
  database
    .select({
      authorName: users.name,
      text: reports.handover,
      submittedAt: sql<string>`${reports.submittedAt}`,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.authorId))
    .where(
      and(
        matchOrganization(reports.orgId),
        eq(reports.clientId, sql.placeholder('clientId')),
        // The literal value lets SQLite use the partial index reports_handover.
        sql`${reports.submittedAt} is not null and ${reports.handover} <> ''`,
      ),
    )
    .orderBy(desc(reports.submittedAt), desc(reports.id))
    .limit(toRowLimit(LATEST_HANDOVER_COUNT))
    .prepare(),
);

/** Newest first. Only coordinators and the client's currently assigned workers may see the result. */
export function listLatestHandovers(
  database: Database,
  orgId: string,
  clientId: string,
): Handover[] {
  return getListQuery(database).all({ orgId, clientId });
}
