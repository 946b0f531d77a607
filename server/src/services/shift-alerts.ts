import type { OrganizationContext } from '../context.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import type { AlertKind } from '../domain/enums.ts';
import { formatShiftTimes } from '../domain/time-format.ts';
import { alertUsers, formatAlertBody } from './alert-delivery.ts';

export interface AffectedShift {
  workerId: string | null;
  shift: Pick<ShiftRow, 'id' | 'start' | 'end'>;
}

interface ShiftAlertContent {
  kind: AlertKind;
  title: string;
  /** The title for a worker with several shifts. */
  formatPluralTitle?(shiftCount: number): string;
  /** Follows the shift's times in the body. */
  detail?: string | null;
  /** False when the worker can no longer open the shift. */
  isLinked: boolean;
}

/** Sends each worker one alert, however many of the shifts are theirs. It names no client. */
export function alertAffectedWorkers(
  context: OrganizationContext,
  affectedShifts: AffectedShift[],
  { kind, title, formatPluralTitle, detail, isLinked }: ShiftAlertContent,
): void {
  const summaries = new Map<string, { firstShift: AffectedShift['shift']; shiftCount: number }>();
  for (const { workerId, shift } of affectedShifts) {
    if (workerId === null) continue;
    const summary = summaries.get(workerId) ?? { firstShift: shift, shiftCount: 0 };
    summary.shiftCount += 1;
    if (shift.start < summary.firstShift.start) summary.firstShift = shift;
    summaries.set(workerId, summary);
  }

  for (const [workerId, { firstShift, shiftCount }] of summaries) {
    const times = formatShiftTimes(firstShift, context.organization.timeZone);
    alertUsers(context, [workerId], {
      kind,
      title: shiftCount > 1 && formatPluralTitle ? formatPluralTitle(shiftCount) : title,
      body: formatAlertBody(shiftCount === 1 ? times : `From ${times}`, detail),
      link: isLinked ? { type: 'shift', id: firstShift.id } : undefined,
    });
  }
}
