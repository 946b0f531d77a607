import { validateShiftRelease } from '@domain/shift';
import type { ReactElement } from 'react';
import { useReleaseShiftMutation, type Shift } from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { goBack } from '@/components/layout';
import { formatShiftSubject } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToast } from '@/lib/hooks/use-toast';

const REASON_SUGGESTIONS = ["I'm unwell", 'Family emergency', 'Transport problem'];
const BLANK_REASON_MESSAGE = validateShiftRelease({ reason: '' }).reason;

export function ReleaseSheet({ shift, onClose }: { shift: Shift; onClose(): void }): ReactElement {
  const showToast = useToast();
  const [releaseShift] = useReleaseShiftMutation();

  async function sendRelease(reason: string): Promise<void> {
    await releaseShift({ id: shift.id, body: { reason } }).unwrap();
    showToast('Your coordinator has been told');
    goBack();
  }

  return (
    <ConfirmSheet
      title="Can't make this shift?"
      subtitle={formatShiftSubject(shift, useTimeZone())}
      message="It comes off your roster, and your coordinator is alerted to find cover."
      comment={{
        label: 'Reason',
        placeholder: 'Your coordinator will see this',
        suggestions: REASON_SUGGESTIONS,
        blankMessage: BLANK_REASON_MESSAGE,
        draftKey: `shift-release:${shift.id}`,
      }}
      confirmLabel="Give up this shift"
      isDestructive
      onConfirm={sendRelease}
      onClose={onClose}
    />
  );
}
