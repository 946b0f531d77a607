import { addDays, type LocalDate } from '@domain/local-date';
import { formatShiftTimes } from '@domain/time-format';
import { getStartOfDay } from '@domain/time-zone';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { FieldFrame, PickerBox } from '@/components/forms';
import { AppText, ListRow, RowGroup, Sheet, Skeleton } from '@/components/ui';
import { formatDay } from '@/lib/format/dates';
import { useCurrentUser, useTimeZone } from '@/lib/hooks/use-app';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useCachedResponses } from '@/lib/hooks/use-cached-responses';
import { useToday } from '@/lib/hooks/use-now';
import { toLinkedShift, type IncidentValues, type LinkedShift } from '../incident-form';

const LABEL = 'Shift (optional)';
const NONE_LABEL = 'Not during a shift';

interface ShiftPickerSheetProps {
  clientId: string | undefined;
  date: LocalDate;
  onSelect(shift: LinkedShift | null): void;
  onClose(): void;
}

/** The client's shifts on `date`, from the server or from the shifts stored on the phone. */
function ShiftPickerSheet({
  clientId,
  date,
  onSelect,
  onClose,
}: ShiftPickerSheetProps): ReactElement {
  const user = useCurrentUser();
  const timeZone = useTimeZone();
  const isCoordinator = user.role === 'coordinator';
  const from = getStartOfDay(date, timeZone);
  const to = getStartOfDay(addDays(date, 1), timeZone);
  const scope = isCoordinator ? 'all' : 'mine';
  const query = useCachedQuery('listShifts', { from, to, clientId, scope });
  const cachedShifts = useCachedResponses('getShift').filter(
    (shift) =>
      shift.start < to && shift.end > from && (isCoordinator || shift.workerId === user.id),
  );
  const shifts = (query.data?.items ?? cachedShifts).filter((shift) => shift.clientId === clientId);
  const isLoading = !query.data && !query.failure;

  function selectShift(shift: LinkedShift | null): void {
    onClose();
    onSelect(shift);
  }

  return (
    <Sheet title="Choose a shift" subtitle={formatDay(date, useToday())} onClose={onClose}>
      <RowGroup>
        {shifts.map((shift) => (
          <ListRow
            key={shift.id}
            icon="calendar-outline"
            title={formatShiftTimes(shift, timeZone)}
            subtitle={isCoordinator ? (shift.workerName ?? 'No worker') : undefined}
            onPress={() => selectShift(toLinkedShift(shift, timeZone))}
          />
        ))}
        <ListRow
          title={NONE_LABEL}
          icon="remove-outline"
          tone="neutral"
          onPress={() => selectShift(null)}
        />
      </RowGroup>
      {shifts.length === 0 && isLoading && <Skeleton heights={[64]} />}
      {shifts.length === 0 && !isLoading && (
        <AppText tone="secondary">
          {query.data
            ? 'There were no shifts with this client that day.'
            : 'No shifts for that day are saved on this phone. You can report without one.'}
        </AppText>
      )}
    </Sheet>
  );
}

/** Appears once the incident has a client or a shift. */
export function LinkedShiftField({
  control,
}: {
  control: Control<IncidentValues>;
}): ReactElement | null {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'shift' });
  const [client, date] = useWatch({ control, name: ['client', 'date'] });
  const [isOpen, setIsOpen] = useState(false);
  if (!client && !value) return null;
  return (
    <FieldFrame label={LABEL}>
      <PickerBox
        label={LABEL}
        valueText={value?.label ?? null}
        placeholder="Choose a shift"
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ShiftPickerSheet
          clientId={client?.id ?? value?.clientId ?? undefined}
          date={date}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
