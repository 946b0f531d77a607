import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { alerts } from '../database/schema/alerts.ts';
import { clients } from '../database/schema/clients.ts';
import { shifts } from '../database/schema/shifts.ts';
import type { Instant } from '../domain/instant.ts';

export interface DueReminder {
  shiftId: string;
  workerId: string;
  clientName: string;
  start: Instant;
  end: Instant;
  deduplicationKey: string;
}

// The key holds the start time, so a shift that moves gets a new reminder.
const deduplicationKey = sql<string>`'shift_reminder:' || ${shifts.id} || ':' || ${shifts.start}`;

/** Lists assigned shifts that start in `(startAfter, startUntil]` and whose worker has no reminder. */
export function listDueReminders(
  database: Database,
  orgId: string,
  { startAfter, startUntil }: { startAfter: Instant; startUntil: Instant },
): DueReminder[] {
  return database
    .select({
      shiftId: shifts.id,
      // A CHECK constraint gives every assigned shift a worker.
      workerId: sql<string>`${shifts.workerId}`,
      clientName: clients.preferredName,
      start: shifts.start,
      end: shifts.end,
      deduplicationKey,
    })
    .from(shifts)
    .innerJoin(clients, eq(clients.id, shifts.clientId))
    .leftJoin(
      alerts,
      and(eq(alerts.userId, shifts.workerId), eq(alerts.deduplicationKey, deduplicationKey)),
    )
    .where(
      and(
        eq(shifts.orgId, orgId),
        eq(shifts.status, 'assigned'),
        gt(shifts.start, startAfter),
        lte(shifts.start, startUntil),
        isNull(alerts.id),
      ),
    )
    .all();
}
