import { calculateMinutesBetween } from '@domain/instant';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlaceholderScreen, Screen } from '@/components/layout';
import { AddressPanel } from '@/components/records/AddressPanel';
import { useClockAction } from '@/components/records/clock/use-clock-action';
import { HandoverSection } from '@/components/records/HandoverSection';
import { MedicalAlertsPanel } from '@/components/records/MedicalAlertsPanel';
import { NoteCard } from '@/components/records/NoteCard';
import { ShiftSummary } from '@/components/records/ShiftSummary';
import {
  Badge,
  Button,
  CheckRow,
  DetailRow,
  RowGroup,
  Section,
  type ButtonProps,
} from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatMinutes } from '@/lib/format/dates';
import { getShiftBadge } from '@/lib/format/shifts';
import { useNow } from '@/lib/hooks/use-now';
import { useShift } from '@/lib/hooks/use-shift';
import type { ShiftView } from '@/lib/sync/overlay';
import { ClockTimes } from '../components/ClockTimes';
import { ShiftActionTiles } from '../components/ShiftActionTiles';

/** The record that is still due after clock-out. */
function getDueRecordButton(shift: ShiftView): ButtonProps | null {
  if (!shift.clockOutAt) return null;
  if (shift.report?.status !== 'submitted')
    return {
      label: 'Write report',
      icon: 'clipboard-outline',
      onPress: () => router.push(ROUTES.report(shift.id)),
    };
  if (shift.timesheet && shift.timesheet.status !== 'draft') return null;
  return {
    label: 'Submit timesheet',
    icon: 'time-outline',
    onPress: () => router.push(ROUTES.timesheet(shift.id)),
  };
}

export function ShiftDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShift(id);
  const now = useNow();
  const clockAction = useClockAction();
  const shift = query.data;
  if (!shift)
    return (
      <PlaceholderScreen title="Shift" query={query} skeletonHeights={[60, 84, 84, 150, 100]} />
    );

  const badge = getShiftBadge(shift, now);
  const elapsed =
    shift.clockInAt && badge.tone === 'success'
      ? ` · ${formatMinutes(calculateMinutesBetween(shift.clockInAt, now))}`
      : '';
  const primaryButton = clockAction.getButtonProps(shift) ?? getDueRecordButton(shift);

  return (
    <Screen
      title="Shift"
      query={query}
      headerAccessory={<Badge tone={badge.tone} label={badge.label + elapsed} />}
      footer={primaryButton && <Button {...primaryButton} />}
    >
      <ShiftSummary shift={shift} />
      <MedicalAlertsPanel text={shift.medicalAlerts} />
      {shift.clockInAt && <ShiftActionTiles shiftId={shift.id} />}
      <AddressPanel client={shift.client} />
      {shift.notes !== '' && (
        <RowGroup>
          <DetailRow icon="chatbox-ellipses-outline" label="From your coordinator">
            {shift.notes}
          </DetailRow>
        </RowGroup>
      )}
      {shift.tasks.length > 0 && (
        <Section title="Tasks">
          <RowGroup>
            {shift.tasks.map((task) => (
              <CheckRow
                key={task}
                label={task}
                value={shift.report?.tasksDone.includes(task) ?? false}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {!shift.clockOutAt && <HandoverSection handovers={shift.handovers} />}
      {shift.shiftNotes.length > 0 && (
        <Section title="Notes">
          {shift.shiftNotes.map((note) => (
            <NoteCard key={note.clientTempId} note={note} />
          ))}
        </Section>
      )}
      <ClockTimes shift={shift} />
      {clockAction.sheet}
    </Screen>
  );
}
