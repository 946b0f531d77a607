import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Dashboard } from '@/api/generated';
import { AppText, IconTile, PressablePanel, Row } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { spacing } from '@/theme';

const TILES = [
  {
    label: 'Requests',
    field: 'pendingRequestCount',
    icon: 'hand-left-outline',
    tone: 'info',
    href: ROUTES.requests,
  },
  {
    label: 'Leave',
    field: 'pendingLeaveCount',
    icon: 'airplane-outline',
    tone: 'accent',
    href: ROUTES.leave,
  },
  {
    label: 'Drafts',
    field: 'draftCount',
    icon: 'create-outline',
    tone: 'warning',
    href: ROUTES.timesheets,
  },
] as const;

export function CountTiles({ dashboard }: { dashboard: Dashboard }): ReactElement {
  return (
    <Row align="stretch">
      {TILES.map(({ label, field, icon, tone, href }) => (
        <PressablePanel
          key={label}
          label={`${label}, ${dashboard[field]}`}
          onPress={() => router.navigate(href)}
          fill
          style={styles.tile}
        >
          <Row gap="none" justify="space-between" wrap>
            <IconTile name={icon} tone={tone} />
            <AppText variant="title" isTabular>
              {dashboard[field]}
            </AppText>
          </Row>
          <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </PressablePanel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.md, gap: spacing.sm },
});
