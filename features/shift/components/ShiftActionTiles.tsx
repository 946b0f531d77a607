import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Shift } from '@/api/generated';
import { ActionTiles } from '@/components/records/ActionTiles';
import { ROUTES } from '@/constants/routes';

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
  const actions = tiles.map(({ getHref, ...tile }) => ({
    ...tile,
    onPress: () => router.push(getHref(shift.id)),
  }));
  return <ActionTiles actions={actions} />;
}
