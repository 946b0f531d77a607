import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Shift } from '@/api/generated';
import { AppText, IconTile, PressablePanel, Row } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { spacing } from '@/theme';

const NOTE_TILE = {
  label: 'Add note',
  icon: 'create-outline',
  tone: 'info',
  getHref: ROUTES.note,
} as const;
const REPORT_TILE = {
  label: 'Report',
  icon: 'clipboard-outline',
  tone: 'accent',
  getHref: ROUTES.report,
} as const;
const TIMESHEET_TILE = {
  label: 'Timesheet',
  icon: 'time-outline',
  tone: 'success',
  getHref: ROUTES.timesheet,
} as const;
const INCIDENT_TILE = {
  label: 'Incident',
  icon: 'warning-outline',
  tone: 'warning',
  getHref: ROUTES.newIncident,
} as const;

export function ShiftActionTiles({ shift }: { shift: Shift }): ReactElement {
  const tiles = shift.clockInAt
    ? [NOTE_TILE, REPORT_TILE, TIMESHEET_TILE, INCIDENT_TILE]
    : [NOTE_TILE, INCIDENT_TILE];
  return (
    <Row align="stretch">
      {tiles.map(({ label, icon, tone, getHref }) => (
        <PressablePanel
          key={label}
          label={label}
          onPress={() => router.push(getHref(shift.id))}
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
