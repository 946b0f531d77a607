import { useRef, useState } from 'react';
import { toRequestFailure } from '@/api/http/request-failure';
import { describeFailure } from '@/lib/format/failure';
import { useToast } from './use-toast';

/** Runs a one-tap action such as Approve: it ignores a second tap, and shows a failure as a toast. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): { run(...args: Args): Promise<void>; isRunning: boolean } {
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showToast(describeFailure(toRequestFailure(error)), 'error');
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
