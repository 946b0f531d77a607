import { createId } from '../../../server/src/database/columns.ts';
import { shifts } from '../../../server/src/database/schema/shifts.ts';
import { addMinutes, type Instant } from '../../../server/src/domain/instant.ts';
import type { LocalDate } from '../../../server/src/domain/local-date.ts';
import { upsertAssignment } from '../../../server/src/repositories/assignments.ts';
import { CLIENT_ROUTINES } from './client-routines.ts';
import type { ClientKey } from './clients.ts';
import type { WorkerKey } from './people.ts';
import type { DemoProvider } from './provider.ts';

const TRAVEL_MINUTES = 30;

export interface PlannedShift {
  id: string;
  /** Null for an open shift. */
  worker: WorkerKey | null;
  client: ClientKey;
  start: Instant;
  end: Instant;
  sleepoverStart?: Instant;
  sleepoverEnd?: Instant;
  seriesId?: string;
  seriesDate?: LocalDate;
  /** Workers who must stay free during the shift, because they request it. */
  applicants?: WorkerKey[];
}

export type StaffedShift = PlannedShift & { worker: WorkerKey };

export function planShift<Worker extends WorkerKey | null>(
  worker: Worker,
  client: ClientKey,
  start: Instant,
  durationHours: number,
): PlannedShift & { worker: Worker } {
  return { id: createId(), worker, client, start, end: addMinutes(start, durationHours * 60) };
}

/** Whether `shift` needs a worker or client of `other` at the same time, allowing for travel. */
export function hasConflict(shift: PlannedShift, other: PlannedShift): boolean {
  const sharesPerson =
    shift.client === other.client ||
    [other.worker, ...(other.applicants ?? [])].includes(shift.worker);
  return (
    sharesPerson &&
    shift.start < addMinutes(other.end, TRAVEL_MINUTES) &&
    other.start < addMinutes(shift.end, TRAVEL_MINUTES)
  );
}

export function toShiftValues(
  { organization, users, clients }: DemoProvider,
  { worker, client, applicants, ...shift }: PlannedShift,
): typeof shifts.$inferInsert {
  return {
    ...shift,
    orgId: organization.id,
    clientId: clients[client].id,
    workerId: worker && users[worker].id,
    status: worker ? 'assigned' : 'open',
    tasks: CLIENT_ROUTINES[client].tasks,
    notes: CLIENT_ROUTINES[client].coordinatorNotes,
    createdAt: organization.createdAt,
  };
}

/** Inserts shifts that nobody has clocked, and assigns each worker to their clients. */
export function insertPlannedShifts(provider: DemoProvider, plannedShifts: PlannedShift[]): void {
  const { context, organization } = provider;
  const rows = plannedShifts.map((shift) => toShiftValues(provider, shift));
  context.database.insert(shifts).values(rows).run();

  const rowsByPair = new Map(rows.map((row) => [`${row.workerId},${row.clientId}`, row]));
  for (const { workerId, clientId } of rowsByPair.values()) {
    if (!workerId) continue;
    upsertAssignment(
      context.database,
      organization.id,
      { workerId, clientId },
      organization.createdAt,
    );
  }
}
