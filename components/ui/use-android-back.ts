import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's Back action while `isEnabled`. The handler enabled last takes precedence. */
export function useAndroidBack(onBack: () => void, isEnabled = true): void {
  // Subscribing again for a new `onBack` would move this handler ahead of later ones.
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
