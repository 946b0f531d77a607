import type { RequestContext } from '../context.ts';
import { requireShift } from '../policies/shifts.ts';
import { listShiftAuditEvents } from '../repositories/shift-history.ts';
import { toPage, type Page, type PageRequest } from '../schemas/pagination.ts';
import type { ShiftHistoryEntry } from '../schemas/shift-history.ts';
import { formatShiftAuditEvent } from './shift-history-text.ts';

export function listShiftHistory(
  context: RequestContext,
  shiftId: string,
  page: PageRequest,
): Page<ShiftHistoryEntry> {
  const { database, organization } = context;
  const shift = requireShift(context, shiftId);
  const entries = listShiftAuditEvents(database, organization.id, shift.id, page).map((event) => ({
    id: String(event.id),
    at: event.createdAt,
    actorName: event.actorName,
    reason: event.reason,
    ...formatShiftAuditEvent(event, organization.timeZone),
  }));
  return toPage(entries, page.limit, (entry) => entry.at);
}
