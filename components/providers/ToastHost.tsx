import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon, Panel } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/lib/hooks/use-app';
import { toastHidden } from '@/lib/store/toast-slice';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

const DURATIONS_MS = { success: 2_500, error: 6_000 };

export function ToastHost(): ReactElement | null {
  const toast = useAppSelector((state) => state.toast);
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(toastHidden()), DURATIONS_MS[toast.type]);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) return null;
  const tone = toast.type === 'success' ? 'success' : 'danger';
  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      <Animated.View key={toast.message} entering={FadeInUp.duration(160)} style={styles.toast}>
        <Panel tone={tone} shape="pill" isFlush role="status" style={styles.panel}>
          <Icon
            name={toast.type === 'success' ? 'checkmark-circle' : 'alert-circle'}
            size={22}
            tone={tone}
          />
          <AppText variant="bodyStrong">{toast.message}</AppText>
        </Panel>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
