import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useActiveColorScheme } from '@/theme';

/** Fills its parent with `color`. On iOS a blur shows through; Android's blur is too slow to draw. */
export function FrostedFill({ color }: { color: string }): ReactElement {
  const colorScheme = useActiveColorScheme();
  const isBlurred = Platform.OS === 'ios';
  return (
    <>
      {isBlurred && <BlurView intensity={60} tint={colorScheme} style={StyleSheet.absoluteFill} />}
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: color, opacity: isBlurred ? 0.9 : 1 }]}
      />
    </>
  );
}
