import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Shift } from '@/api/generated';
import { ClientAvatar } from '@/components/records/ClientAvatar';
import { Button, ListRow, RowGroup, Section } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatDayAndTimeRange } from '@/lib/format/dates';
import { getShiftTitle } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';

const COLLAPSED_SHIFT_COUNT = 3;

export function UpcomingShiftsSection({ shifts }: { shifts: Shift[] }): ReactElement {
  const timeZone = useTimeZone();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownShifts = isExpanded ? shifts : shifts.slice(0, COLLAPSED_SHIFT_COUNT);
  return (
    <Section
      title="Upcoming shifts"
      accessory={
        shifts.length > COLLAPSED_SHIFT_COUNT && (
          <Button
            variant="text"
            label={isExpanded ? 'Show fewer' : 'Show more'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }
    >
      <RowGroup>
        {shifts.length === 0 && (
          <ListRow icon="calendar-outline" tone="neutral" title="No upcoming shifts" />
        )}
        {shownShifts.map((shift) => (
          <ListRow
            key={shift.id}
            title={getShiftTitle(shift)}
            subtitle={formatDayAndTimeRange(shift, timeZone, today)}
            leading={<ClientAvatar client={shift.client} size="small" />}
            onPress={() => router.push(ROUTES.manageShift(shift.id))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
