import { LEAVE_TYPE_LABELS } from '@domain/leave';
import { formatCount } from '@domain/text';
import { memo, type ReactElement } from 'react';
import type { LeaveApplication } from '@/api/generated';
import {
  AppText,
  Badge,
  Button,
  Column,
  Divider,
  IconTile,
  Panel,
  Row,
  type IconName,
} from '@/components/ui';
import { formatDateRange } from '@/lib/format/dates';
import { getLeaveBadge } from '@/lib/format/leave';
import { useToday } from '@/lib/hooks/use-now';

const TYPE_ICONS: Record<LeaveApplication['type'], IconName> = {
  annual: 'airplane-outline',
  personal: 'heart-outline',
  unpaid: 'pause-outline',
  other: 'calendar-clear-outline',
};

interface LeaveCardProps {
  leave: LeaveApplication;
  onWithdraw(leave: LeaveApplication): void;
}

export const LeaveCard = memo(function LeaveCard({
  leave,
  onWithdraw,
}: LeaveCardProps): ReactElement {
  const dates = formatDateRange(leave.startDate, leave.endDate, useToday());
  const length = leave.hours
    ? formatCount(leave.hours, 'hour')
    : formatCount(leave.dayCount, 'day');
  const isPending = leave.status === 'pending';
  const shiftCount = leave.affectedShifts.length;
  return (
    <Panel>
      <Row gap="md" align="flex-start">
        <IconTile name={TYPE_ICONS[leave.type]} />
        <Column gap="none" fill>
          <Row wrap gap="xs" justify="space-between">
            <AppText variant="bodyStrong">{dates}</AppText>
            <Badge {...getLeaveBadge(leave)} />
          </Row>
          <AppText variant="caption" tone="muted">
            {LEAVE_TYPE_LABELS[leave.type]} · {length}
          </AppText>
        </Column>
      </Row>
      {leave.reason ? <AppText tone="secondary">{leave.reason}</AppText> : null}
      {leave.reviewerComment ? (
        <>
          <Divider />
          <Column gap="none">
            <AppText variant="captionStrong" tone="accent">
              {leave.reviewerName}
            </AppText>
            <AppText tone="secondary">{leave.reviewerComment}</AppText>
          </Column>
        </>
      ) : null}
      {isPending && shiftCount > 0 && (
        <AppText variant="caption" tone="muted">
          {"You're still rostered on"} {formatCount(shiftCount, 'shift')} until this is approved.
        </AppText>
      )}
      {isPending && (
        <Button
          variant="secondary"
          size="small"
          label="Withdraw"
          onPress={() => onWithdraw(leave)}
        />
      )}
    </Panel>
  );
});
