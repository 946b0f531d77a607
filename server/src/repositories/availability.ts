import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { unavailablePeriods } from '../database/schema/availability.ts';
import type { UnavailablePeriod } from '../domain/availability.ts';

function belongsToWorker(orgId: string, workerId: string) {
  return and(eq(unavailablePeriods.orgId, orgId), eq(unavailablePeriods.workerId, workerId));
}

export function listWorkerUnavailablePeriods(
  database: Database,
  orgId: string,
  workerId: string,
): UnavailablePeriod[] {
  const { weekday, startTime, endTime } = unavailablePeriods;
  return database
    .select({ weekday, startTime, endTime })
    .from(unavailablePeriods)
    .where(belongsToWorker(orgId, workerId))
    .orderBy(weekday, startTime)
    .all();
}

export function replaceUnavailablePeriods(
  database: Database,
  orgId: string,
  workerId: string,
  periods: UnavailablePeriod[],
): void {
  database.delete(unavailablePeriods).where(belongsToWorker(orgId, workerId)).run();
  if (periods.length === 0) return;
  database
    .insert(unavailablePeriods)
    .values(periods.map((period) => ({ ...period, orgId, workerId })))
    .run();
}
