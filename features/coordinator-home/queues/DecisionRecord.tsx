import type { ReactElement } from 'react';
import { AppText, Badge, Divider, Row, type BadgeProps } from '@/components/ui';
import { formatAge } from '@/lib/format/dates';
import { useNow } from '@/lib/hooks/use-now';
import { Quotation } from './CardParts';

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
