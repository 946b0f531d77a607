import { formatCount } from '@domain/text';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Avatar,
  Badge,
  Column,
  FrostedFill,
  Icon,
  IconButton,
  Panel,
  PressablePanel,
  Row,
  Touchable,
  type IconName,
} from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { ROLE_LABELS } from '@/lib/format/names';
import { useAppSelector, useCurrentUser } from '@/lib/hooks/use-app';
import type { QueueItem } from '@/lib/sync/queue-types';
import { radius, spacing, useColors, type Tone } from '@/theme';
import { MENU_ITEMS, type MenuItem } from './menu-items';

function MenuRow({
  item,
  isActive,
  onPress,
}: {
  item: MenuItem;
  isActive: boolean;
  onPress(): void;
}): ReactElement {
  const colors = useColors();
  const count = useAppSelector((state) =>
    item.badgeCount ? state.badgeCounts[item.badgeCount] : 0,
  );
  return (
    <Touchable
      role="link"
      label={item.label}
      accessibilityValue={count > 0 ? { text: String(count) } : undefined}
      onPress={onPress}
      style={[styles.menuRow, isActive && { backgroundColor: colors.tones.accent.fill }]}
    >
      <View
        style={[
          styles.menuIcon,
          { backgroundColor: isActive ? colors.accentFill : colors.raisedSurface },
        ]}
      >
        <Icon name={item.icon} size={18} tone={isActive ? 'onAccent' : 'primary'} />
      </View>
      <AppText variant="bodyStrong" style={styles.menuLabel}>
        {item.label}
      </AppText>
      {count > 0 && <Badge tone="warning" label={String(count)} />}
    </Touchable>
  );
}

function describeSyncState(items: QueueItem[]): { label: string; icon: IconName; tone: Tone } {
  const failedCount = items.filter((item) => item.status === 'failed').length;
  if (failedCount > 0)
    return {
      label: `${formatCount(failedCount, 'item')} couldn't send`,
      icon: 'alert-circle-outline',
      tone: 'danger',
    };
  if (items.length > 0)
    return {
      label: `${formatCount(items.length, 'item')} waiting to sync`,
      icon: 'cloud-offline-outline',
      tone: 'warning',
    };
  return { label: 'Everything is synced', icon: 'cloud-done-outline', tone: 'success' };
}

export function DrawerMenu({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose(): void;
}): ReactElement {
  const user = useCurrentUser();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const syncState = describeSyncState(useAppSelector((state) => state.sync.items));

  function openRoute(href: string): void {
    onClose();
    router.navigate(href);
  }

  return (
    <Column
      aria-hidden={!isOpen}
      fill
      style={[
        styles.drawer,
        {
          paddingTop: insets.top + spacing.md,
          paddingBottom: insets.bottom + spacing.md,
          borderColor: colors.border,
        },
      ]}
    >
      <FrostedFill color={colors.drawer} />
      <Row gap="md">
        <Avatar name={user.name} size="large" />
        <Column gap="none" fill>
          <AppText variant="headline" numberOfLines={2}>
            {user.name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {ROLE_LABELS[user.role]}
          </AppText>
        </Column>
        <IconButton icon="close" label="Close menu" onPress={onClose} />
      </Row>
      <Panel isFlush style={styles.strip}>
        <Icon name="business-outline" size={18} tone="accent" />
        <AppText variant="label" numberOfLines={2}>
          {user.organization.name}
        </AppText>
      </Panel>
      <Panel isFlush style={styles.menu}>
        <ScrollView contentContainerStyle={styles.menuContent}>
          {MENU_ITEMS[user.role].map((item) => (
            <MenuRow
              key={item.href}
              item={item}
              isActive={item.href === pathname}
              onPress={() => openRoute(item.href)}
            />
          ))}
        </ScrollView>
      </Panel>
      <PressablePanel
        label={syncState.label}
        onPress={() => openRoute(ROUTES.sync)}
        isFlush
        style={styles.strip}
      >
        <Icon name={syncState.icon} tone={syncState.tone} />
        <AppText variant="caption" tone="secondary">
          {syncState.label}
        </AppText>
      </PressablePanel>
    </Column>
  );
}

const styles = StyleSheet.create({
  drawer: { paddingHorizontal: spacing.lg, borderRightWidth: 1 },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  menu: { flex: 1 },
  menuContent: { padding: spacing.sm, gap: spacing.xs },
  menuRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.field,
  },
  menuIcon: {
    width: 36,
    height: 36,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  menuLabel: { flex: 1 },
});
