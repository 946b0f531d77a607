import { calculateMinutesBetween } from '@domain/instant';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout';
import { AddressPanel } from '@/components/records/AddressPanel';
import { useClockAction } from '@/components/records/clock/use-clock-action';
import { HandoverSection } from '@/components/records/HandoverSection';
import { MedicalAlertsPanel } from '@/components/records/MedicalAlertsPanel';
import { RefusedItemBanners } from '@/components/records/RefusedItemBanners';
import { ShiftSummary } from '@/components/records/ShiftSummary';
import { Badge, Button, type ButtonProps } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatMinutes } from '@/lib/format/dates';
import { getShiftBadge } from '@/lib/format/shifts';
import type { QueryStatus } from '@/lib/hooks/use-cached-query';
import { useNow } from '@/lib/hooks/use-now';
import type { ShiftView } from '@/lib/sync/overlay';
import { canAddRecords, canReleaseShift, getDueRecord } from '../shift-actions';
import { MissingClockPanel } from './MissingClockPanel';
import { ReleaseSheet } from './ReleaseSheet';
import { ShiftActionTiles } from './ShiftActionTiles';
import { ShiftFacts } from './ShiftFacts';
import { CancellationNotice, FormerClientNotice } from './ShiftNotices';
import { ShiftRecords } from './ShiftRecords';
import { TaskList } from './TaskList';

const DUE_RECORD_BUTTONS = {
  report: { label: 'Write report', icon: 'clipboard-outline' },
  timesheet: { label: 'Submit timesheet', icon: 'time-outline' },
} as const;

function getDueRecordButton(shift: ShiftView): ButtonProps | null {
  const dueRecord = getDueRecord(shift);
  if (!dueRecord) return null;
  return {
    ...DUE_RECORD_BUTTONS[dueRecord],
    onPress: () => router.push(ROUTES[dueRecord](shift.id)),
  };
}

interface OwnShiftDetailProps {
  shift: ShiftView;
  query: QueryStatus;
  /** Offers only what is still due: a clock event, the report or the timesheet. */
  isReadOnly: boolean;
}

export function OwnShiftDetail({ shift, query, isReadOnly }: OwnShiftDetailProps): ReactElement {
  const now = useNow();
  const clockAction = useClockAction();
  const [isReleaseSheetOpen, setIsReleaseSheetOpen] = useState(false);

  const badge = getShiftBadge(shift, now);
  const elapsed =
    shift.clockInAt && shift.status === 'in_progress' && now < shift.end
      ? ` · ${formatMinutes(calculateMinutesBetween(shift.clockInAt, now))}`
      : '';
  const primaryButton = clockAction.getButtonProps(shift) ?? getDueRecordButton(shift);
  const isClockedIn = !!shift.clockInAt && !shift.clockOutAt;
  const isUpcoming = shift.status === 'assigned' && now < shift.end;

  return (
    <Screen
      title="Shift"
      query={query}
      headerAccessory={<Badge tone={badge.tone} label={badge.label + elapsed} />}
      footer={
        primaryButton && (
          <>
            <Button {...primaryButton} />
            {canReleaseShift(shift, now) && (
              <Button
                variant="dangerText"
                label="I can't make it"
                onPress={() => setIsReleaseSheetOpen(true)}
              />
            )}
          </>
        )
      }
    >
      <ShiftSummary shift={shift} />
      <MedicalAlertsPanel text={shift.medicalAlerts} />
      <RefusedItemBanners shiftId={shift.id} />
      <CancellationNotice shift={shift} />
      <MissingClockPanel shift={shift} />
      <FormerClientNotice shift={shift} />
      {!isReadOnly && canAddRecords(shift, now) && <ShiftActionTiles shift={shift} />}
      <AddressPanel client={shift.client} />
      <ShiftFacts shift={shift} />
      {/* A submitted report lists the tasks itself. */}
      {shift.report?.status !== 'submitted' && (
        <TaskList shift={shift} isEditable={isClockedIn && !isReadOnly} />
      )}
      {(isUpcoming || isClockedIn) && <HandoverSection handovers={shift.handovers} />}
      <ShiftRecords shift={shift} />
      {isReleaseSheetOpen && (
        <ReleaseSheet shift={shift} onClose={() => setIsReleaseSheetOpen(false)} />
      )}
      {clockAction.sheet}
    </Screen>
  );
}
