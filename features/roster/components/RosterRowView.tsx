import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { RequestEligibility, Shift } from '@/api/generated';
import type { RosterScope } from '@/api/roster-window.api';
import { DayHeading } from '@/components/records/DayHeading';
import { ShiftCard } from '@/components/records/ShiftCard';
import type { ShiftRequestActions } from '@/components/records/shift-requests/use-shift-request-actions';
import { AppText } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import type { RosterRow } from '../roster-rows';
import { OpenShiftCard } from './OpenShiftCard';

function openShift(shift: Shift): void {
  router.push(ROUTES.shift(shift.id));
}

interface RosterRowViewProps {
  row: RosterRow;
  scope: RosterScope;
  headingSummary?: string;
  eligibility: RequestEligibility | undefined;
  requestActions: ShiftRequestActions;
}

export function RosterRowView({
  row,
  scope,
  headingSummary,
  eligibility,
  requestActions,
}: RosterRowViewProps): ReactElement {
  if (row.type === 'heading') return <DayHeading date={row.date} summary={headingSummary} />;
  if (row.type === 'emptyDay')
    return <AppText tone="muted">{scope === 'open' ? 'No open shifts' : 'No shifts'}</AppText>;
  if (scope === 'mine') return <ShiftCard shift={row.shift} onPress={openShift} />;
  return (
    <OpenShiftCard
      shift={row.shift}
      eligibility={eligibility}
      requestActions={requestActions}
      onPress={openShift}
    />
  );
}
