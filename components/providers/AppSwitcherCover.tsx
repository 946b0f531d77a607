import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LogoMark } from '@/components/ui';
import { useDeviceServices } from '@/lib/hooks/use-app';
import { useColors } from '@/theme';

/** Keeps care records out of the snapshot that the app switcher shows. */
export function AppSwitcherCover(): ReactElement | null {
  const { appSwitcher } = useDeviceServices();
  const [backgroundColor] = useColors().pageGradient;
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => appSwitcher.protectSnapshots(setIsCovered), [appSwitcher]);

  if (!isCovered) return null;
  return (
    <View accessible role="img" aria-label="Alongside" style={[styles.cover, { backgroundColor }]}>
      <LogoMark size={112} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
});
