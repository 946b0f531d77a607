import { getMissingClockKind } from '@domain/clock';
import { useState, type ReactElement } from 'react';
import { useRequestClockCorrectionMutation, type ShiftDetail } from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { AppText, Button, Column, Icon, Panel, Row } from '@/components/ui';
import { formatShiftSubject } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useNow } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';

const MISSING_CLOCK_TEXT = {
  in: {
    advice: 'If you worked this shift, your coordinator can record your times.',
    question: 'When did you start and finish? (optional)',
  },
  out: {
    advice:
      'Clock out if you are finishing now. If you left earlier, your coordinator can record the time.',
    question: 'When did you finish? (optional)',
  },
};

/** On an ended shift that lacks a clock event, lets the worker ask a coordinator to record it. */
export function MissingClockPanel({ shift }: { shift: ShiftDetail }): ReactElement | null {
  const timeZone = useTimeZone();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [requestClockCorrection] = useRequestClockCorrectionMutation();
  const kind = getMissingClockKind(shift, useNow());
  if (!kind) return null;

  async function sendRequest(message: string, clientTempId: string): Promise<void> {
    await requestClockCorrection({
      id: shift.id,
      clockCorrectionInput: { message: message || null, clientTempId },
    }).unwrap();
    showToast('Your coordinator has been asked');
  }

  const isRequested = shift.isClockCorrectionRequested;
  const tone = isRequested ? 'info' : 'warning';
  return (
    <Panel tone={tone}>
      <Row gap="md" align="flex-start">
        <Icon name={isRequested ? 'hourglass-outline' : 'alarm-outline'} size={22} tone={tone} />
        <Column gap="none" fill>
          <AppText variant="bodyStrong">No clock-{kind} recorded</AppText>
          <AppText variant="caption" tone="secondary">
            {isRequested
              ? "You've asked your coordinator to record it."
              : MISSING_CLOCK_TEXT[kind].advice}
          </AppText>
        </Column>
      </Row>
      {!isRequested && (
        <Button
          variant="secondary"
          size="small"
          label="Ask my coordinator"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ConfirmSheet
          title={`Ask for a clock-${kind}`}
          subtitle={formatShiftSubject(shift, timeZone)}
          comment={{
            label: MISSING_CLOCK_TEXT[kind].question,
            placeholder: 'Your coordinator will see this',
            draftKey: `clock-correction:${shift.id}`,
          }}
          confirmLabel="Send to my coordinator"
          onConfirm={sendRequest}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Panel>
  );
}
