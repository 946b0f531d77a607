import { LEAVE_TYPE_LABELS } from '@domain/leave';
import { formatCount } from '@domain/text';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LeaveApplication } from '@/api/generated';
import { ReviewerCommentRow } from '@/components/records/ReviewerCommentRow';
import {
  AppText,
  Badge,
  Button,
  Column,
  IconTile,
  Row,
  RowGroup,
  type IconName,
} from '@/components/ui';
import { formatDateRange } from '@/lib/format/dates';
import { getLeaveBadge } from '@/lib/format/leave';
import { useToday } from '@/lib/hooks/use-now';
import { spacing } from '@/theme';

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
    <RowGroup>
      <Column style={styles.summary}>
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
        {isPending && shiftCount > 0 && (
          <AppText variant="caption" tone="muted">
            {"You're still rostered on"} {formatCount(shiftCount, 'shift')} until this is approved.
          </AppText>
        )}
      </Column>
      {leave.reviewerComment ? (
        <ReviewerCommentRow reviewerName={leave.reviewerName} comment={leave.reviewerComment} />
      ) : null}
      {isPending && (
        <Button variant="dangerText" label="Withdraw" onPress={() => onWithdraw(leave)} />
      )}
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  summary: { padding: spacing.lg },
});
