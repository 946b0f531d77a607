import { memo, type ReactElement } from 'react';
import type { Shift } from '@/api/generated';
import { getLateBadge } from '@/lib/format/shifts';
import { useNow } from '@/lib/hooks/use-now';
import { ShiftCard } from './ShiftCard';

interface TeamShiftCardProps {
  shift: Shift;
  /** Follows the client's name, for a card that is not under a day heading. */
  dayText?: string;
  /** Keep its identity stable, so that the memoized card skips renders. */
  onPress(shift: Shift): void;
}

/** A shift in a coordinator's list. It names the worker and marks a late clock-in. */
export const TeamShiftCard = memo(function TeamShiftCard(props: TeamShiftCardProps): ReactElement {
  const { shift } = props;
  return (
    <ShiftCard
      {...props}
      detail={shift.workerName ?? 'No worker'}
      badge={getLateBadge(shift, useNow())}
    />
  );
});
