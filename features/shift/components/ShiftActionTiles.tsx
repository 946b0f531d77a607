import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, IconTile, PressablePanel, Row } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { spacing } from '@/theme';

const TILES = [
  { label: 'Add note', icon: 'create-outline', tone: 'info', getHref: ROUTES.note },
  { label: 'Report', icon: 'clipboard-outline', tone: 'accent', getHref: ROUTES.report },
  { label: 'Timesheet', icon: 'time-outline', tone: 'success', getHref: ROUTES.timesheet },
  { label: 'Incident', icon: 'warning-outline', tone: 'warning', getHref: ROUTES.newIncident },
] as const;

export function ShiftActionTiles({ shiftId }: { shiftId: string }): ReactElement {
  return (
    <Row align="stretch">
      {TILES.map(({ label, icon, tone, getHref }) => (
        <PressablePanel
          key={label}
          label={label}
          onPress={() => router.push(getHref(shiftId))}
          fill
          style={styles.tile}
        >
          <IconTile name={icon} tone={tone} />
          <AppText variant="badge" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        </PressablePanel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 6, paddingHorizontal: 0, paddingVertical: spacing.md },
});
