import { formatCount } from '@domain/text';
import { formatShiftTimes } from '@domain/time-format';
import { useState, type ReactElement } from 'react';
import type { Shift } from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { CheckRow, ListRow, RowGroup } from '@/components/ui';
import { getShiftTitle } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';

interface ReopenShiftsSheetProps {
  workerName: string;
  shifts: Shift[];
  /** Part-day leave reopens only the shifts that the coordinator ticks. */
  isSelectable: boolean;
  onConfirm(reopenShiftIds: string[], clientTempId: string): Promise<void>;
  onClose(): void;
}

export function ReopenShiftsSheet({
  workerName,
  shifts,
  isSelectable,
  onConfirm,
  onClose,
}: ReopenShiftsSheetProps): ReactElement {
  const timeZone = useTimeZone();
  const [shiftIds, setShiftIds] = useState(() => shifts.map(({ id }) => id));

  function setShiftSelected(shiftId: string, isSelected: boolean): void {
    setShiftIds(isSelected ? [...shiftIds, shiftId] : shiftIds.filter((id) => id !== shiftId));
  }

  return (
    <ConfirmSheet
      title={
        isSelectable
          ? 'Which shifts reopen?'
          : `This reopens ${formatCount(shifts.length, 'shift')}`
      }
      message={
        isSelectable
          ? `Ticked shifts will need another worker. ${workerName} keeps the rest.`
          : `${workerName} comes off each one, and it will need another worker.`
      }
      confirmLabel={
        shiftIds.length > 0
          ? `Record and reopen ${formatCount(shiftIds.length, 'shift')}`
          : 'Record without reopening'
      }
      onConfirm={(_comment, clientTempId) => onConfirm(shiftIds, clientTempId)}
      onClose={onClose}
    >
      <RowGroup>
        {shifts.map((shift) =>
          isSelectable ? (
            <CheckRow
              key={shift.id}
              label={getShiftTitle(shift)}
              description={formatShiftTimes(shift, timeZone)}
              value={shiftIds.includes(shift.id)}
              onChange={(isSelected) => setShiftSelected(shift.id, isSelected)}
            />
          ) : (
            <ListRow
              key={shift.id}
              icon="calendar-outline"
              tone="warning"
              title={getShiftTitle(shift)}
              subtitle={formatShiftTimes(shift, timeZone)}
            />
          ),
        )}
      </RowGroup>
    </ConfirmSheet>
  );
}
