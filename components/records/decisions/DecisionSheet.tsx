import { formatTimeRange } from '@domain/time-format';
import { useState, type ReactElement } from 'react';
import { toRequestFailure } from '@/api/http/request-failure';
import { ConfirmSheet } from '@/components/forms';
import { CheckRow, RowGroup } from '@/components/ui';
import { getShiftTitle } from '@/lib/format/shifts';
import { useAppDispatch, useTimeZone } from '@/lib/hooks/use-app';
import { useToast } from '@/lib/hooks/use-toast';
import type { Decision } from './decisions';

interface DecisionSheetProps {
  decision: Decision;
  onClose(): void;
}

export function DecisionSheet({ decision, onClose }: DecisionSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const timeZone = useTimeZone();
  const [selectedShiftIds, setSelectedShiftIds] = useState<string[]>([]);

  async function confirmDecision(comment: string): Promise<void> {
    try {
      await decision.send(dispatch, { comment, selectedShiftIds });
      showToast(decision.successMessage);
    } catch (error) {
      const failure = toRequestFailure(error);
      // A 409 outdates `decision`, so the sheet closes and the screen refetches.
      if (failure.status === 409) {
        showToast(failure.message, 'error');
        onClose();
      }
      throw error;
    }
  }

  function setShiftSelected(shiftId: string, isSelected: boolean): void {
    setSelectedShiftIds((ids) =>
      isSelected ? [...ids, shiftId] : ids.filter((id) => id !== shiftId),
    );
  }

  return (
    <ConfirmSheet
      title={decision.title}
      subtitle={decision.subtitle}
      message={decision.message}
      confirmLabel={decision.confirmLabel}
      isDestructive={decision.isDestructive}
      comment={{
        label: decision.blankCommentMessage ? 'Comment' : 'Comment (optional)',
        blankMessage: decision.blankCommentMessage,
        draftKey: `decision:${decision.itemId}:${decision.confirmLabel}`,
      }}
      onConfirm={confirmDecision}
      onClose={onClose}
    >
      {decision.selectableShifts && (
        <RowGroup>
          {decision.selectableShifts.map((shift) => (
            <CheckRow
              key={shift.id}
              label={`${getShiftTitle(shift)}, ${formatTimeRange(shift.start, shift.end, timeZone)}`}
              value={selectedShiftIds.includes(shift.id)}
              onChange={(isSelected) => setShiftSelected(shift.id, isSelected)}
            />
          ))}
        </RowGroup>
      )}
    </ConfirmSheet>
  );
}
