import type { ReactElement } from 'react';
import { DetailRow } from '@/components/ui';
import { getFirstName } from '@/lib/format/names';

interface ReviewerCommentRowProps {
  reviewerName: string | null;
  comment: string;
}

/** A coordinator's answer to a worker's application, inside a RowGroup. */
export function ReviewerCommentRow({
  reviewerName,
  comment,
}: ReviewerCommentRowProps): ReactElement {
  const author = reviewerName ? getFirstName(reviewerName) : 'your coordinator';
  return (
    <DetailRow icon="chatbox-ellipses-outline" label={`From ${author}`}>
      {comment}
    </DetailRow>
  );
}
