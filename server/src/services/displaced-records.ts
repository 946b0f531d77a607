import type { RequestContext } from '../context.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import type { RecordFlag } from '../domain/enums.ts';
import { formatShiftTimes } from '../domain/time-format.ts';
import { alertCoordinators, formatAlertBody } from './alert-delivery.ts';

/**
 * Returns the flags of a record whose shift was cancelled or given to another worker, and alerts
 * the coordinators when there are any. `recordName` is user-facing, for example "clock-in".
 */
export function flagDisplacedRecord(
  context: RequestContext,
  shift: ShiftRow,
  recordName: string,
): RecordFlag[] {
  const { caller, organization } = context;
  const flags: RecordFlag[] = [];
  if (shift.status === 'cancelled') flags.push('shift_cancelled');
  if (shift.workerId !== caller.id) flags.push('shift_reassigned');

  if (flags.length > 0) {
    alertCoordinators(context, {
      kind: 'record_flagged',
      title: `A ${recordName} arrived for a ${shift.status === 'cancelled' ? 'cancelled' : 'reassigned'} shift`,
      body: formatAlertBody(caller.name, formatShiftTimes(shift, organization.timeZone)),
      link: { type: 'shift', id: shift.id },
    });
  }
  return flags;
}
