import { useState, type ReactElement } from 'react';
import { useReviewIncidentMutation, type Incident } from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { AppText, Button, Row } from '@/components/ui';
import { useToast } from '@/lib/hooks/use-toast';

const DECISIONS = {
  under_review: {
    title: 'Start review',
    message: 'The reporter will see that it is under review. Only coordinators see your comment.',
    label: 'First steps',
    placeholder: 'Who you will speak to and what you will check',
    toast: 'Review started',
  },
  closed: {
    title: 'Close incident',
    message:
      'It moves to Closed. You can still add follow-ups. Only coordinators see your comment.',
    label: 'Outcome',
    placeholder: 'What you found and what will change',
    toast: 'Incident closed',
  },
};

type Decision = keyof typeof DECISIONS;

interface DecisionSheetProps {
  incidentId: string;
  status: Decision;
  onClose(): void;
}

function DecisionSheet({ incidentId, status, onClose }: DecisionSheetProps): ReactElement {
  const [reviewIncident] = useReviewIncidentMutation();
  const showToast = useToast();
  const { title, message, label, placeholder, toast } = DECISIONS[status];
  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmLabel={title}
      comment={{
        label,
        placeholder,
        blankMessage: 'Add a comment.',
        draftKey: `incident-review:${incidentId}:${status}`,
      }}
      onConfirm={async (comment) => {
        await reviewIncident({ id: incidentId, incidentReviewInput: { status, comment } }).unwrap();
        showToast(toast);
      }}
      onClose={onClose}
    />
  );
}

/** A coordinator's footer on an incident that is not closed. */
export function ReviewActions({ incident }: { incident: Incident }): ReactElement {
  const [decision, setDecision] = useState<Decision | null>(null);
  const isSubmitted = incident.status === 'submitted';
  const isNotificationOutstanding = Boolean(incident.reportable?.nextNotificationDueAt);
  return (
    <>
      {isNotificationOutstanding && (
        <AppText variant="caption" tone="secondary" isCentered>
          Record each notification before closing.
        </AppText>
      )}
      <Row>
        <Button
          fill
          variant={isSubmitted ? 'secondary' : 'primary'}
          label="Close incident"
          disabled={isNotificationOutstanding}
          onPress={() => setDecision('closed')}
        />
        {isSubmitted && (
          <Button fill label="Start review" onPress={() => setDecision('under_review')} />
        )}
      </Row>
      {decision && (
        <DecisionSheet
          incidentId={incident.id}
          status={decision}
          onClose={() => setDecision(null)}
        />
      )}
    </>
  );
}
