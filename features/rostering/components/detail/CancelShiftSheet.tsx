import { validateShiftCancellation } from '@domain/shift';
import { formatCount } from '@domain/text';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import {
  useCancelShiftMutation,
  useCancelShiftSeriesMutation,
  type Shift,
  type ShiftSeries,
} from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { AppText, Segments } from '@/components/ui';
import { formatShiftSubject } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useToday } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';
import { describeRemovedAndKeptShifts } from '../../notices';
import { NoticeList } from '../NoticeList';

const SCOPE_OPTIONS = [
  { value: false, label: 'This shift' },
  { value: true, label: 'This and later' },
];

function describeSingleCancellation(shift: Shift): string {
  return [
    shift.workerName && `${shift.workerName} gets an alert.`,
    shift.status === 'requested' && 'Its requests are rejected.',
    shift.clockInAt && 'They can still clock out and be paid for the time worked.',
    shift.seriesId && 'The rest of the repeating shift is kept.',
    "This can't be undone.",
  ]
    .filter(Boolean)
    .join(' ');
}

interface CancelShiftSheetProps {
  shift: Shift;
  series: ShiftSeries | undefined;
  onClose(): void;
}

export function CancelShiftSheet({ shift, series, onClose }: CancelShiftSheetProps): ReactElement {
  const today = useToday();
  const showToast = useToast();
  const [cancelShift] = useCancelShiftMutation();
  const [cancelSeries] = useCancelShiftSeriesMutation();
  const [includesLater, setIncludesLater] = useState(false);
  const { data: preview } = useCachedQuery(
    'previewShiftSeriesCancellation',
    series ? { id: series.id, fromShiftId: shift.id } : skipToken,
  );

  async function confirmCancellation(reason: string): Promise<void> {
    if (series && includesLater) {
      const body = { fromShiftId: shift.id, version: series.version, reason };
      const { cancelledDates } = await cancelSeries({ id: series.id, body }).unwrap();
      showToast(`${formatCount(cancelledDates.length, 'shift')} cancelled`);
    } else {
      await cancelShift({ id: shift.id, body: { version: shift.version, reason } }).unwrap();
      showToast('Shift cancelled');
    }
  }

  return (
    <ConfirmSheet
      title="Cancel this shift?"
      subtitle={formatShiftSubject(shift, useTimeZone())}
      confirmLabel={includesLater ? 'Cancel this and later shifts' : 'Cancel this shift'}
      isDestructive
      comment={{
        label: 'Why is it cancelled?',
        suggestions: ['Client cancelled', 'Client is in hospital'],
        blankMessage: validateShiftCancellation({ reason: '' }).reason,
        draftKey: `cancel-shift:${shift.id}`,
      }}
      onConfirm={confirmCancellation}
      onClose={onClose}
    >
      {series && (
        <Segments
          kind="radio"
          label="Shifts to cancel"
          options={SCOPE_OPTIONS}
          value={includesLater}
          onChange={setIncludesLater}
        />
      )}
      <AppText tone="secondary">
        {includesLater
          ? "The repeating shift ends here, and earlier shifts are kept. This can't be undone."
          : describeSingleCancellation(shift)}
      </AppText>
      {includesLater && preview && (
        <NoticeList notices={describeRemovedAndKeptShifts(preview, today)} />
      )}
    </ConfirmSheet>
  );
}
