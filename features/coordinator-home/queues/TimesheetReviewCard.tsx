import { RECORD_FLAG_LABELS } from '@domain/record-flags';
import { formatCount } from '@domain/text';
import { toLocalDate } from '@domain/time-zone';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { ClockEvent, TimesheetConcern, TimesheetDetail } from '@/api/generated';
import { createTimesheetDecision } from '@/components/records/decisions/decisions';
import { DAYLIGHT_SAVING_NOTE } from '@/components/records/TimesheetCard';
import { AppText, Badge, Button, Column, Icon, Panel, Row, Touchable } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatDay, formatMinutes } from '@/lib/format/dates';
import { formatDistance } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { CardHeader, CardNote } from './CardParts';
import { DecisionButtons } from './DecisionButtons';
import { DecisionRecord, STATUS_BADGES } from './DecisionRecord';
import { useQueueActions } from './QueueActionsProvider';
import { TimeComparison } from './TimeComparison';

const CONCERN_LABELS: Record<Exclude<TimesheetConcern, 'flagged'>, string> = {
  adjusted: 'Times changed',
  late_finish: 'Finished late',
  overlapping: 'Overlaps another timesheet',
  resubmitted: 'Submitted again',
};

const SENT_BACK_BADGE = { label: 'Sent back', tone: 'warning', icon: 'arrow-undo' } as const;

function listWarningLabels({ concerns, flags }: TimesheetDetail): string[] {
  return concerns.flatMap((concern) =>
    concern === 'flagged' ? flags.map((flag) => RECORD_FLAG_LABELS[flag]) : CONCERN_LABELS[concern],
  );
}

function formatClaim({ breakMin, km, sleepoverMin, wakeUpMin }: TimesheetDetail): string {
  return (
    [
      breakMin > 0 ? `${formatMinutes(breakMin)} break` : 'No break',
      km > 0 && `${km.toLocaleString('en-AU')} km`,
      sleepoverMin > 0 && `${formatMinutes(sleepoverMin)} sleepover`,
      wakeUpMin > 0 && `${formatMinutes(wakeUpMin)} awake`,
    ]
      .filter((part) => part !== false)
      // Non-breaking spaces keep a number on the same line as its unit.
      .map((part) => part.replaceAll(' ', '\u00a0'))
      .join(' · ')
  );
}

function describeClockReason({ kind, distanceM, flags, outsideReason }: ClockEvent): string {
  const distance =
    distanceM !== null && flags.includes('outside_radius')
      ? ` ${formatDistance(distanceM)} away`
      : '';
  return `Clock-${kind}${distance}: “${outsideReason}”`;
}

export function TimesheetReviewCard({ timesheet }: { timesheet: TimesheetDetail }): ReactElement {
  const timeZone = useTimeZone();
  const { openDecisionSheet, openReportSheet } = useQueueActions();
  const { workerName, status, report } = timesheet;
  const warningLabels = listWarningLabels(timesheet);
  const rejection = createTimesheetDecision(timesheet, 'rejected', timeZone);
  return (
    <Panel role="group" aria-label={`Timesheet from ${workerName}`}>
      <CardHeader
        workerName={workerName}
        title={`${workerName} with ${timesheet.clientName}`}
        subtitle={formatDay(toLocalDate(timesheet.shiftStart, timeZone), useToday())}
        onPress={() => router.push(ROUTES.manageShift(timesheet.shiftId))}
      />
      <Row wrap justify="space-between" align="baseline">
        <AppText variant="headline">{formatCount(timesheet.hours, 'hour')}</AppText>
        <AppText variant="caption" tone="muted">
          {formatClaim(timesheet)}
        </AppText>
      </Row>
      <TimeComparison timesheet={timesheet} />
      <Row wrap gap="xs">
        {warningLabels.length === 0 && (
          <Badge tone="success" icon="checkmark" label="Matches the clock" />
        )}
        {warningLabels.map((label) => (
          <Badge key={label} tone="warning" icon="flag" label={label} />
        ))}
      </Row>
      {timesheet.clockEvents
        .filter(({ outsideReason }) => outsideReason)
        .map((event) => (
          <CardNote key={event.id} icon="location-outline">
            {describeClockReason(event)}
          </CardNote>
        ))}
      {timesheet.adjustmentReason ? (
        <CardNote icon="create-outline">{`Why the times changed: “${timesheet.adjustmentReason}”`}</CardNote>
      ) : null}
      {status === 'submitted' && timesheet.reviewerComment ? (
        <CardNote icon="arrow-undo-outline">{`Sent back earlier: “${timesheet.reviewerComment}”`}</CardNote>
      ) : null}
      {timesheet.crossesDaylightSavingChange && (
        <CardNote icon="sunny-outline">{DAYLIGHT_SAVING_NOTE}</CardNote>
      )}
      {report && (
        <Touchable label="Read the report" onPress={() => openReportSheet(timesheet)}>
          <Row>
            <Column gap="none" fill>
              <AppText variant="captionStrong" tone="accent">
                Read the report
              </AppText>
              <AppText variant="caption" tone="secondary" numberOfLines={2}>
                {report.summary}
              </AppText>
            </Column>
            <Icon name="chevron-forward" size={18} tone="muted" />
          </Row>
        </Touchable>
      )}
      {status === 'submitted' ? (
        <DecisionButtons
          approval={createTimesheetDecision(timesheet, 'approved', timeZone)}
          rejection={rejection}
          rejectLabel="Send back"
        />
      ) : (
        <DecisionRecord
          badge={status === 'approved' ? STATUS_BADGES.approved : SENT_BACK_BADGE}
          review={timesheet}
        />
      )}
      {status === 'approved' && (
        <Button
          size="small"
          variant="secondary"
          label="Send back"
          onPress={() => openDecisionSheet(rejection)}
        />
      )}
    </Panel>
  );
}
