import type { ClockKind } from './enums.ts';
import type { FieldErrors } from './field-errors.ts';
import { addMilliseconds, DAY_MS, type Instant } from './instant.ts';
import { MAX_LONG_TEXT_LENGTH } from './limits.ts';
import type { Period } from './period.ts';
import { validateRequiredText } from './text.ts';

export interface ManualClockValues {
  kind: ClockKind;
  deviceAt: Instant;
  reason: string;
}

type ClockableShift = Period & { clockInAt: Instant | null };

function validateTime(
  { kind, deviceAt }: ManualClockValues,
  shift: ClockableShift,
  now: Instant,
): string | undefined {
  if (deviceAt > now) return "This time can't be in the future.";
  if (kind === 'out' && shift.clockInAt && deviceAt < shift.clockInAt) {
    return "The clock-out can't be earlier than the clock-in.";
  }
  // An event is never edited, so a wrong date has to be caught before it is stored.
  if (
    deviceAt < addMilliseconds(shift.start, -DAY_MS) ||
    deviceAt > addMilliseconds(shift.end, DAY_MS)
  ) {
    return 'This is more than a day from the shift. Check the date.';
  }
  return undefined;
}

export function validateManualClockEvent(
  values: ManualClockValues,
  shift: ClockableShift,
  now: Instant,
): FieldErrors<keyof ManualClockValues> {
  return {
    deviceAt: validateTime(values, shift, now),
    reason: validateRequiredText(
      values.reason,
      MAX_LONG_TEXT_LENGTH,
      "Say why you're recording this time.",
    ),
  };
}
