import { useCallback } from 'react';
import { toastShown, type Toast } from '@/lib/store/toast-slice';
import { useAppRuntime } from './use-app';

/** Returns a function that shows a toast and plays its haptic. */
export function useToast(): (message: string, type?: Toast['type']) => void {
  const { store, services } = useAppRuntime();
  return useCallback(
    (message, type = 'success') => {
      store.dispatch(toastShown({ message, type }));
      services.system.playHaptic(type);
    },
    [store, services],
  );
}
