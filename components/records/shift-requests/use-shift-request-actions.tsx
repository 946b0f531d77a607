import type { Period } from '@domain/period';
import { useMemo, useState, type ReactElement } from 'react';
import {
  useCreateShiftRequestMutation,
  useWithdrawShiftRequestMutation,
  type Shift,
} from '@/api/generated';
import { toRequestFailure } from '@/api/http/request-failure';
import { ConfirmSheet } from '@/components/forms';
import { formatDayAndTimeRange } from '@/lib/format/dates';
import { getShiftTitle } from '@/lib/format/shifts';
import { useAppDispatch, useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';
import { dataOutdated } from '@/lib/store/connection-slice';

function RequestSheet({ shift, onClose }: { shift: Shift; onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const times = formatDayAndTimeRange(shift, useTimeZone(), useToday());
  const [createShiftRequest] = useCreateShiftRequestMutation();

  async function sendRequest(message: string, clientTempId: string): Promise<void> {
    try {
      await createShiftRequest({ id: shift.id, body: { message, clientTempId } }).unwrap();
      showToast('Request sent');
    } catch (error) {
      // A shift that was filled or cancelled is hidden from this worker, so the API answers 403.
      if (toRequestFailure(error).status !== 403) throw error;
      showToast('This shift is no longer open.', 'error');
      dispatch(dataOutdated());
    }
  }

  return (
    <ConfirmSheet
      title="Request this shift"
      subtitle={`${getShiftTitle(shift)} · ${times}`}
      comment={{
        label: 'Message (optional)',
        placeholder: 'Your coordinator will see this',
        draftKey: `shift-request:${shift.id}`,
      }}
      confirmLabel="Send request"
      onConfirm={sendRequest}
      onClose={onClose}
    />
  );
}

interface Withdrawal {
  requestId: string;
  shift: Period;
}

function WithdrawalSheet({
  requestId,
  shift,
  onClose,
}: Withdrawal & { onClose(): void }): ReactElement {
  const showToast = useToast();
  const [withdrawShiftRequest] = useWithdrawShiftRequestMutation();

  async function withdrawRequest(): Promise<void> {
    await withdrawShiftRequest({ id: requestId }).unwrap();
    showToast('Request withdrawn');
  }

  return (
    <ConfirmSheet
      title="Withdraw your request?"
      subtitle={formatDayAndTimeRange(shift, useTimeZone(), useToday())}
      message="Your coordinator won't consider you for this shift. You can request it again while it's open."
      confirmLabel="Withdraw request"
      isDestructive
      onConfirm={withdrawRequest}
      onClose={onClose}
    />
  );
}

export interface ShiftRequestActions {
  startRequest(shift: Shift): void;
  startWithdrawal(requestId: string, shift: Period): void;
}

/** Requesting and withdrawing from any screen. `actions` is stable; render `sheet` outside any list. */
export function useShiftRequestActions(): { actions: ShiftRequestActions; sheet: ReactElement } {
  const [requestedShift, setRequestedShift] = useState<Shift | null>(null);
  const [withdrawal, setWithdrawal] = useState<Withdrawal | null>(null);
  const actions = useMemo<ShiftRequestActions>(
    () => ({
      startRequest: setRequestedShift,
      startWithdrawal: (requestId, shift) => setWithdrawal({ requestId, shift }),
    }),
    [],
  );
  const sheet = (
    <>
      {requestedShift && (
        <RequestSheet shift={requestedShift} onClose={() => setRequestedShift(null)} />
      )}
      {withdrawal && <WithdrawalSheet {...withdrawal} onClose={() => setWithdrawal(null)} />}
    </>
  );
  return { actions, sheet };
}
