import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isTimesheetSubmitted } from '@/components/records/TimesheetBadge';
import { AppText, Icon, Panel, Row } from '@/components/ui';
import type { ShiftView } from '@/lib/sync/overlay';
import { spacing, useColors } from '@/theme';

const STEP_ICONS = {
  done: { name: 'checkmark-circle', tone: 'success' },
  next: { name: 'radio-button-on', tone: 'accent' },
  'to do': { name: 'ellipse-outline', tone: 'muted' },
} as const;

/** The three steps from the end of a shift to pay. */
export function TimesheetSteps({ shift }: { shift: ShiftView }): ReactElement {
  const backgroundColor = useColors().tones.neutral.border;
  const steps = [
    { label: 'Clock out', isDone: shift.clockOutAt && shift.clockOutSyncStatus !== 'failed' },
    {
      label: 'Report',
      isDone: shift.report?.status === 'submitted' && shift.reportItem?.status !== 'failed',
    },
    { label: 'Timesheet', isDone: isTimesheetSubmitted(shift.timesheet) },
  ];
  const nextStep = steps.find(({ isDone }) => !isDone);
  return (
    <Panel isFlush style={styles.steps}>
      {steps.map((step, index) => {
        const pendingState = step === nextStep ? 'next' : 'to do';
        const state = step.isDone ? 'done' : pendingState;
        return (
          <Fragment key={step.label}>
            {index > 0 && <View style={[styles.connector, { backgroundColor }]} />}
            <Row gap="xs" accessible aria-label={`${step.label}: ${state}`}>
              <Icon {...STEP_ICONS[state]} size={18} />
              <AppText variant="captionStrong">{step.label}</AppText>
            </Row>
          </Fragment>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 14,
  },
  connector: { flex: 1, height: 1 },
});
