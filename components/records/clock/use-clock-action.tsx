import { getClockInOpeningTime, getClockInWindowState } from '@domain/clock';
import type { ClockKind } from '@domain/enums';
import type { Instant } from '@domain/instant';
import { formatLocalDate, formatTime } from '@domain/time-format';
import { toLocalDate } from '@domain/time-zone';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Shift } from '@/api/generated';
import type { ButtonProps } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { preventTimeWrapping } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useNow } from '@/lib/hooks/use-now';
import { ClockSheet } from './ClockSheet';

interface ClockAction {
  /** The Clock in or Clock out button of one of the worker's shifts; null when neither applies. */
  getButtonProps(shift: Shift): ButtonProps | null;
  /** Render it at the screen's root, so that it outlives the button that opened it. */
  sheet: ReactElement | null;
}

function describeOpeningTime(shift: Shift, now: Instant, timeZone: string): string {
  const opensAt = getClockInOpeningTime(shift);
  const date = toLocalDate(opensAt, timeZone);
  return date === toLocalDate(now, timeZone)
    ? `Clock-in opens at ${formatTime(opensAt, timeZone)}`
    : `Clock-in opens ${formatLocalDate(date)}, ${formatTime(opensAt, timeZone)}`;
}

/** Clocking from any screen. A clock-out leads on to the shift's report. */
export function useClockAction(): ClockAction {
  const timeZone = useTimeZone();
  const now = useNow();
  const [request, setRequest] = useState<{ shift: Shift; kind: ClockKind } | null>(null);

  function getButtonProps(shift: Shift): ButtonProps | null {
    if (shift.clockOutAt) return null;
    if (shift.clockInAt)
      return {
        label: 'Clock out',
        icon: 'log-out-outline',
        onPress: () => setRequest({ shift, kind: 'out' }),
      };
    const windowState = getClockInWindowState(shift, now);
    if (shift.status !== 'assigned' || windowState === 'closed') return null;
    if (windowState === 'not_open')
      return {
        label: preventTimeWrapping(describeOpeningTime(shift, now, timeZone)),
        disabled: true,
      };
    return {
      label: 'Clock in',
      icon: 'log-in-outline',
      onPress: () => setRequest({ shift, kind: 'in' }),
    };
  }

  const sheet = request && (
    <ClockSheet
      {...request}
      onClose={() => setRequest(null)}
      onClocked={() => request.kind === 'out' && router.push(ROUTES.report(request.shift.id))}
    />
  );
  return { getButtonProps, sheet };
}
