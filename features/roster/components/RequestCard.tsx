import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ShiftRequest } from '@/api/generated';
import { ReviewerCommentRow } from '@/components/records/ReviewerCommentRow';
import type { ShiftRequestActions } from '@/components/records/shift-requests/use-shift-request-actions';
import {
  AppText,
  Badge,
  Button,
  Column,
  Row,
  RowGroup,
  Touchable,
  type BadgeProps,
} from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatDayAndTimeRange } from '@/lib/format/dates';
import { getShiftTitle } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { spacing } from '@/theme';

const STATUS_BADGES: Record<ShiftRequest['status'], BadgeProps> = {
  pending: { label: 'Requested', tone: 'accent' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Not approved', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

interface RequestCardProps {
  request: ShiftRequest;
  requestActions: ShiftRequestActions;
}

export const RequestCard = memo(function RequestCard({
  request,
  requestActions,
}: RequestCardProps): ReactElement {
  const { shift, status } = request;
  const title = getShiftTitle({
    client: { preferredName: shift.clientName, suburb: shift.suburb },
  });
  const times = formatDayAndTimeRange(shift, useTimeZone(), useToday());
  const badge = STATUS_BADGES[status];
  // After any other outcome the shift may belong to another worker, and so be hidden.
  const canOpenShift = status === 'pending' || status === 'approved';

  const summary = (
    <Column gap="xs" style={styles.summary}>
      <Row wrap justify="space-between">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <Badge {...badge} />
      </Row>
      <AppText variant="caption" tone="muted">
        {times}
      </AppText>
      {request.message ? <AppText tone="secondary">“{request.message}”</AppText> : null}
    </Column>
  );
  return (
    <RowGroup>
      {canOpenShift ? (
        <Touchable
          label={`${title}, ${times}, ${badge.label}`}
          onPress={() => router.push(ROUTES.shift(request.shiftId))}
        >
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {request.reviewerComment ? (
        <ReviewerCommentRow reviewerName={request.reviewerName} comment={request.reviewerComment} />
      ) : null}
      {status === 'pending' && (
        <Button
          variant="dangerText"
          label="Withdraw"
          onPress={() => requestActions.startWithdrawal(request.id, shift)}
        />
      )}
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
