import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Avatar,
  Badge,
  Button,
  Column,
  Divider,
  Icon,
  IconButton,
  Row,
  Touchable,
  type BadgeProps,
  type IconName,
  type TextTone,
} from '@/components/ui';
import { formatAge } from '@/lib/format/dates';
import { useNow } from '@/lib/hooks/use-now';
import { spacing } from '@/theme';
import type { Decision } from './decisions';
import { useQueueActions } from './QueueActionsProvider';

interface CardHeaderProps {
  workerName: string;
  title: string;
  subtitle: string;
  onPress(): void;
}

export function CardHeader({
  workerName,
  title,
  subtitle,
  onPress,
}: CardHeaderProps): ReactElement {
  return (
    <Touchable label={`${title}, ${subtitle}`} onPress={onPress}>
      <Row gap="md">
        <Avatar name={workerName} />
        <Column gap="none" fill>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
    </Touchable>
  );
}

export function Quotation({ text }: { text: string | null }): ReactElement | null {
  return text ? <AppText tone="secondary">“{text}”</AppText> : null;
}

interface CardNoteProps {
  icon: IconName;
  tone?: TextTone;
  /** Lines under the note, which then serves as their heading. */
  details?: string[];
  children: string;
}

export function CardNote({
  icon,
  tone = 'secondary',
  details,
  children,
}: CardNoteProps): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={16} tone={tone} />
      <Column gap="xs" fill>
        <AppText variant={details ? 'captionStrong' : 'caption'} tone={tone}>
          {children}
        </AppText>
        {details?.map((line, index) => (
          <AppText key={index} variant="caption" tone="secondary">
            {line}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

interface DecisionButtonsProps {
  approval: Decision;
  rejection: Decision;
  rejectLabel?: string;
  isApprovalDisabled?: boolean;
}

/** Approve takes one tap, unless it needs a choice of shifts. The card above states its effects. */
export function DecisionButtons({
  approval,
  rejection,
  rejectLabel = 'Reject',
  isApprovalDisabled,
}: DecisionButtonsProps): ReactElement {
  const { sendDecision, openDecisionSheet, sendingItemId } = useQueueActions();
  return (
    <Row>
      <Button
        fill
        size="small"
        variant="secondary"
        label={rejectLabel}
        style={styles.button}
        onPress={() => openDecisionSheet(rejection)}
      />
      <Button
        fill
        size="small"
        label="Approve"
        disabled={isApprovalDisabled}
        isBusy={sendingItemId === approval.itemId}
        style={styles.button}
        onPress={() =>
          approval.selectableShifts ? openDecisionSheet(approval) : sendDecision(approval)
        }
      />
      <IconButton
        icon="chatbubble-ellipses-outline"
        variant="surface"
        label="Approve with a comment"
        disabled={isApprovalDisabled}
        onPress={() => openDecisionSheet(approval)}
      />
    </Row>
  );
}

interface DecisionRecordProps {
  badge: BadgeProps;
  review: {
    reviewerName: string | null;
    reviewerComment: string | null;
    reviewedAt: string | null;
  };
}

/** Who decided an item, when, and with what comment. */
export function DecisionRecord({ badge, review }: DecisionRecordProps): ReactElement {
  const now = useNow();
  const attribution = [review.reviewerName, review.reviewedAt && formatAge(review.reviewedAt, now)];
  return (
    <>
      <Divider />
      <Row wrap>
        <Badge {...badge} />
        <AppText variant="caption" tone="muted">
          {attribution.filter(Boolean).join(' · ')}
        </AppText>
      </Row>
      <Quotation text={review.reviewerComment} />
    </>
  );
}

export const STATUS_BADGES = {
  approved: { label: 'Approved', tone: 'success', icon: 'checkmark' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'close' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
} satisfies Record<string, BadgeProps>;

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xs },
});
