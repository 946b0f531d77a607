import type { ReactElement } from 'react';
import { useUpdateShiftMutation, type Shift } from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { formatShiftSubject } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToast } from '@/lib/hooks/use-toast';

export function UnassignSheet({ shift, onClose }: { shift: Shift; onClose(): void }): ReactElement {
  const showToast = useToast();
  const [updateShift] = useUpdateShiftMutation();
  const seriesNote = shift.seriesId ? ' The rest of the repeating shift stays as it is.' : '';

  async function unassignWorker(): Promise<void> {
    const shiftPatch = { workerId: null, version: shift.version };
    await updateShift({ id: shift.id, shiftPatch }).unwrap();
    showToast('The shift is open again');
  }

  return (
    <ConfirmSheet
      title={`Unassign ${shift.workerName}?`}
      subtitle={formatShiftSubject(shift, useTimeZone())}
      message={`They get an alert, and the shift opens for other workers to request.${seriesNote}`}
      confirmLabel="Unassign and open shift"
      isDestructive
      onConfirm={unassignWorker}
      onClose={onClose}
    />
  );
}
