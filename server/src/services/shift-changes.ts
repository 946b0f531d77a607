import type { OrganizationContext } from '../context.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import { extendObject } from '../domain/extend-object.ts';
import { insertFormerWorker, updateShift, type ShiftChanges } from '../repositories/shifts.ts';
import { updateShiftTimesheet } from '../repositories/timesheets.ts';
import { diffValues, recordAuditEvent, type AuditEntry } from './audit.ts';

/**
 * The only way to change a shift: it raises `version`, remembers a worker who loses the shift and
 * writes the audit event. Call it inside a transaction, after the rules have been checked.
 */
export function applyShiftChanges(
  context: OrganizationContext,
  shift: ShiftRow,
  changes: ShiftChanges,
  { action, reason }: Pick<AuditEntry, 'action' | 'reason'>,
): ShiftRow {
  const { database, organization } = context;
  const { oldValues, newValues } = diffValues(shift, changes);
  if (Object.keys(newValues).length === 0) return shift;

  const version = shift.version + 1;
  updateShift(database, organization.id, shift.id, extendObject(newValues, { version }));
  if (oldValues.workerId)
    insertFormerWorker(database, organization.id, shift.id, oldValues.workerId);
  if (newValues.start && shift.clockInAt) {
    updateShiftTimesheet(database, organization.id, shift.id, { shiftStart: newValues.start });
  }
  recordAuditEvent(context, { action, entityId: shift.id, oldValues, newValues, reason });
  return { ...shift, ...newValues, version };
}
