import { formatLeavePeriod, LEAVE_TYPE_LABELS } from '@domain/leave';
import { formatCount } from '@domain/text';
import { formatShiftTimes } from '@domain/time-format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { LeaveApplication } from '@/api/generated';
import {
  createLeaveCancellation,
  createLeaveDecision,
  describeLeaveImpact,
} from '@/components/records/decisions/decisions';
import { Button, Panel } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { getShiftTitle } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';
import { CardHeader, CardNote, Quotation } from './CardParts';
import { DecisionButtons } from './DecisionButtons';
import { DecisionRecord, STATUS_BADGES } from './DecisionRecord';
import { useQueueActions } from './QueueActionsProvider';

const MAX_LISTED_SHIFTS = 10;

const CANCELLED_BADGE = { label: 'Cancelled', tone: 'neutral' } as const;

function LeaveImpact({ leave }: { leave: LeaveApplication }): ReactElement {
  const timeZone = useTimeZone();
  const { affectedShifts, otherAbsences, otherAbsenceCount } = leave;
  const shiftLines = affectedShifts
    .slice(0, MAX_LISTED_SHIFTS)
    .map((shift) => `${formatShiftTimes(shift, timeZone)} · ${getShiftTitle(shift)}`);
  const absenceLines = otherAbsences.map(
    (absence) =>
      `${absence.workerName}, ${formatLeavePeriod(absence)}${absence.status === 'pending' ? ' (not yet approved)' : ''}`,
  );
  return (
    <>
      <CardNote
        icon="calendar-outline"
        tone={affectedShifts.length > 0 ? 'warning' : 'success'}
        details={appendRemainder(shiftLines, affectedShifts.length)}
      >
        {describeLeaveImpact(leave)}
      </CardNote>
      <CardNote
        icon="people-outline"
        tone={otherAbsenceCount > 0 ? 'warning' : 'success'}
        details={appendRemainder(absenceLines, otherAbsenceCount)}
      >
        {otherAbsenceCount > 0 ? 'Also away then' : 'Nobody else is away'}
      </CardNote>
    </>
  );
}

function appendRemainder(lines: string[], totalCount: number): string[] {
  return totalCount > lines.length ? [...lines, `and ${totalCount - lines.length} more`] : lines;
}

export function LeaveReviewCard({ leave }: { leave: LeaveApplication }): ReactElement {
  const { openDecisionSheet } = useQueueActions();
  const { workerName, status } = leave;
  const length = leave.partialDay ? '' : `, ${formatCount(leave.dayCount, 'day')}`;
  return (
    <Panel role="group" aria-label={`Leave for ${workerName}`}>
      <CardHeader
        workerName={workerName}
        title={workerName}
        subtitle={`${LEAVE_TYPE_LABELS[leave.type]}\n${formatLeavePeriod(leave)}${length}`}
        onPress={() => router.push(ROUTES.teamMember(leave.workerId))}
      />
      <Quotation text={leave.reason} />
      {status === 'pending' ? (
        <>
          <LeaveImpact leave={leave} />
          <DecisionButtons
            approval={createLeaveDecision(leave, 'approved')}
            rejection={createLeaveDecision(leave, 'rejected')}
          />
        </>
      ) : (
        <DecisionRecord
          badge={leave.isCancelled ? CANCELLED_BADGE : STATUS_BADGES[status]}
          review={leave}
        />
      )}
      {status === 'approved' && (
        <Button
          size="small"
          variant="secondary"
          label="Cancel leave"
          onPress={() => openDecisionSheet(createLeaveCancellation(leave))}
        />
      )}
    </Panel>
  );
}
