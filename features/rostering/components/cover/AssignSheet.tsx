import type { ReactElement } from 'react';
import { useUpdateShiftMutation, type AssignmentCheck, type Shift } from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { formatDayAndTimeRange } from '@/lib/format/dates';
import { getFirstName } from '@/lib/format/names';
import { getShiftTitle } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';
import { describeAssignmentCheck } from '../../notices';
import { NoticeList } from '../NoticeList';

interface AssignSheetProps {
  shift: Shift;
  worker: { workerId: string; workerName: string };
  check: AssignmentCheck;
  onAssigned?(): void;
  onClose(): void;
}

export function AssignSheet({
  shift,
  worker: { workerId, workerName },
  check,
  onAssigned,
  onClose,
}: AssignSheetProps): ReactElement {
  const showToast = useToast();
  const [updateShift] = useUpdateShiftMutation();
  const times = formatDayAndTimeRange(shift, useTimeZone(), useToday());
  const clientName = getShiftTitle(shift);
  const effects = [
    `${getFirstName(workerName)} gets an alert.`,
    shift.status === 'requested' && "Anyone else who asked for this shift is told it's filled.",
    shift.seriesId && 'The rest of the repeating shift stays as it is.',
  ];

  async function assignWorker(): Promise<void> {
    await updateShift({ id: shift.id, shiftPatch: { workerId, version: shift.version } }).unwrap();
    showToast(`Shift assigned to ${workerName}`);
    onAssigned?.();
  }

  return (
    <ConfirmSheet
      title={`Assign ${workerName}?`}
      subtitle={`${clientName} · ${times}`}
      message={effects.filter(Boolean).join(' ')}
      confirmLabel={check.warnings.length > 0 ? 'Assign anyway' : 'Assign shift'}
      onConfirm={assignWorker}
      onClose={onClose}
    >
      <NoticeList notices={describeAssignmentCheck(check, { workerName, clientName })} />
    </ConfirmSheet>
  );
}
