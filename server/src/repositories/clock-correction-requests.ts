import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { clockCorrectionRequests } from '../database/schema/clock-correction-requests.ts';

/** Returns false when the worker already has an unanswered request for the shift. */
export function insertClockCorrectionRequest(
  database: Database,
  orgId: string,
  request: Omit<typeof clockCorrectionRequests.$inferInsert, 'orgId'>,
): boolean {
  const { changes } = database
    .insert(clockCorrectionRequests)
    .values({ ...request, orgId })
    .onConflictDoNothing()
    .run();
  return changes > 0;
}

const getDeleteQuery = definePreparedQuery((database) =>
  database
    .delete(clockCorrectionRequests)
    .where(
      and(
        eq(clockCorrectionRequests.orgId, sql.placeholder('orgId')),
        eq(clockCorrectionRequests.shiftId, sql.placeholder('shiftId')),
      ),
    )
    .prepare(),
);

export function deleteClockCorrectionRequests(
  database: Database,
  orgId: string,
  shiftId: string,
): void {
  getDeleteQuery(database).run({ orgId, shiftId });
}
