import { and, eq, isNotNull, ne, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { notes, type NoteRow } from '../database/schema/notes.ts';
import { reports, type ReportRow } from '../database/schema/reports.ts';
import { shifts, type ShiftRow } from '../database/schema/shifts.ts';
import { timesheets, type TimesheetRow } from '../database/schema/timesheets.ts';
import { users } from '../database/schema/users.ts';
import type { InstantRange } from '../domain/local-date-range.ts';
import type { Cursor, PageRequest } from '../schemas/pagination.ts';
import { isInRemainingRange } from './instant-range.ts';
import { defineKeyset } from './keyset.ts';
import { attachPhotoUrls } from './photos.ts';

export interface ClientRecordFilter {
  clientId: string;
  range: InstantRange;
}

export interface DeliveredShift {
  id: string;
  shift: ShiftRow;
  workerName: string;
  /** Null until it is submitted. */
  timesheet: TimesheetRow | null;
}

export interface RecordedReport extends Pick<ShiftRow, 'id' | 'start' | 'end'> {
  authorName: string;
  report: ReportRow;
}

export interface RecordedNote extends Pick<NoteRow, 'id' | 'body' | 'createdAt'> {
  authorName: string;
  photoUrls: string[];
}

const shiftOrder = defineKeyset(shifts.start, shifts.id, 'asc');
const noteOrder = defineKeyset(notes.createdAt, notes.id, 'asc');

function isRemainingClientShift(
  orgId: string,
  { clientId, range }: ClientRecordFilter,
  cursor: Cursor | undefined,
): SQL | undefined {
  return and(
    // With orgId on the joined user, the client's index is the only candidate for the shifts.
    eq(users.orgId, orgId),
    eq(shifts.clientId, clientId),
    isInRemainingRange(shifts.start, range, cursor),
    shiftOrder.isAfter(cursor),
  );
}

/** The client's shifts that a worker clocked in to, earliest first. */
export function listDeliveredShifts(
  database: Database,
  orgId: string,
  filter: ClientRecordFilter,
  { cursor, limit }: PageRequest,
): DeliveredShift[] {
  return database
    .select({ id: shifts.id, shift: shifts, workerName: users.name, timesheet: timesheets })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.workerId))
    .leftJoin(timesheets, and(eq(timesheets.shiftId, shifts.id), ne(timesheets.status, 'draft')))
    .where(and(isRemainingClientShift(orgId, filter, cursor), isNotNull(shifts.clockInAt)))
    .orderBy(...shiftOrder.orderBy)
    .limit(limit)
    .all();
}

/** The submitted reports of the client's shifts, earliest shift first. */
export function listRecordedReports(
  database: Database,
  orgId: string,
  filter: ClientRecordFilter,
  { cursor, limit }: PageRequest,
): RecordedReport[] {
  return database
    .select({
      id: shifts.id,
      start: shifts.start,
      end: shifts.end,
      authorName: users.name,
      report: reports,
    })
    .from(shifts)
    .innerJoin(reports, eq(reports.shiftId, shifts.id))
    .innerJoin(users, eq(users.id, reports.authorId))
    .where(and(isRemainingClientShift(orgId, filter, cursor), eq(reports.status, 'submitted')))
    .orderBy(...shiftOrder.orderBy)
    .limit(limit)
    .all();
}

export function listRecordedNotes(
  database: Database,
  orgId: string,
  { clientId, range }: ClientRecordFilter,
  { cursor, limit }: PageRequest,
): RecordedNote[] {
  const rows = database
    .select({ id: notes.id, body: notes.body, createdAt: notes.createdAt, authorName: users.name })
    .from(notes)
    .innerJoin(users, eq(users.id, notes.authorId))
    .where(
      and(
        eq(notes.orgId, orgId),
        eq(notes.clientId, clientId),
        isInRemainingRange(notes.createdAt, range, cursor),
        noteOrder.isAfter(cursor),
      ),
    )
    .orderBy(...noteOrder.orderBy)
    .limit(limit)
    .all();
  return attachPhotoUrls(database, orgId, rows);
}
