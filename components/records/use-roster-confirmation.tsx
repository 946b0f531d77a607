import { useState, type ReactElement } from 'react';
import { api, type CountFutureShiftsApiArg } from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { useAction } from '@/lib/hooks/use-action';

interface RosterChange {
  title: string;
  confirmLabel: string;
  /** Selects the future shifts that the change affects. */
  shiftFilter: CountFutureShiftsApiArg;
  describeEffect(futureShiftCount: number): string;
  onConfirm(): Promise<unknown>;
}

interface RosterConfirmation {
  requestConfirmation(change: RosterChange): Promise<void>;
  /** Render it in the screen. */
  confirmationSheet: ReactElement | null;
}

/** Confirms a change that affects future shifts. The count is always read anew, never from a cache. */
export function useRosterConfirmation(): RosterConfirmation {
  const [countFutureShifts] = api.endpoints.countFutureShifts.useLazyQuery();
  const [pending, setPending] = useState<{ change: RosterChange; count: number } | null>(null);
  const { run } = useAction(async (change: RosterChange) => {
    const { count } = await countFutureShifts(change.shiftFilter).unwrap();
    setPending({ change, count });
  });

  return {
    requestConfirmation: run,
    confirmationSheet: pending && (
      <ConfirmSheet
        isDestructive
        title={pending.change.title}
        message={pending.change.describeEffect(pending.count)}
        confirmLabel={pending.change.confirmLabel}
        onConfirm={pending.change.onConfirm}
        onClose={() => setPending(null)}
      />
    ),
  };
}
