import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAppSelector } from './use-app';

/**
 * Refetches when the screen regains focus, and when a write or a reconnection outdates the screen
 * in focus. A trigger during a request waits for it, since that response may predate the write.
 */
export function useRefetchTriggers(refetch: () => unknown, isBusy: boolean): void {
  const isFocused = useIsFocused();
  const trigger = useAppSelector((state) => (isFocused ? state.connection.dataVersion : null));
  const handledTriggerRef = useRef(trigger);

  useEffect(() => {
    if (trigger === handledTriggerRef.current || (trigger !== null && isBusy)) return;
    handledTriggerRef.current = trigger;
    if (trigger !== null) refetch();
  }, [trigger, isBusy, refetch]);
}
