import { router } from 'expo-router';
import { createContext } from 'react';

/** Opens the drawer. Null on a stack screen, whose header shows Back. */
export const OpenMenuContext = createContext<(() => void) | null>(null);

/** A deep link opens a screen with nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
