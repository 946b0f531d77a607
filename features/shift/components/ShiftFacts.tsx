import { formatTimeRange } from '@domain/time-format';
import type { ReactElement } from 'react';
import type { Shift } from '@/api/generated';
import { DetailRow, ListRow, RowGroup } from '@/components/ui';
import { useTimeZone } from '@/lib/hooks/use-app';

/** The sleepover period and the coordinator's notes, when the shift has either. */
export function ShiftFacts({ shift }: { shift: Shift }): ReactElement | null {
  const timeZone = useTimeZone();
  const { sleepoverStart, sleepoverEnd, notes } = shift;
  if (!sleepoverStart && !notes) return null;
  return (
    <RowGroup>
      {sleepoverStart && sleepoverEnd && (
        <ListRow
          icon="moon"
          title="Sleepover"
          subtitle={formatTimeRange(sleepoverStart, sleepoverEnd, timeZone)}
        />
      )}
      {notes !== '' && (
        <DetailRow icon="chatbox-ellipses-outline" label="From your coordinator">
          {notes}
        </DetailRow>
      )}
    </RowGroup>
  );
}
