import { useState, type ReactElement } from 'react';
import { useReviewIncidentMutation, type Incident } from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { createIncidentReviewStart } from '@/components/records/decisions/decisions';
import { DecisionSheet } from '@/components/records/decisions/DecisionSheet';
import { AppText, Button, Row } from '@/components/ui';
import { useToast } from '@/lib/hooks/use-toast';

interface CloseSheetProps {
  incidentId: string;
  onClose(): void;
}

function CloseSheet({ incidentId, onClose }: CloseSheetProps): ReactElement {
  const [reviewIncident] = useReviewIncidentMutation();
  const showToast = useToast();
  return (
    <ConfirmSheet
      title="Close this incident?"
      message="It moves to Closed. You can still add follow-ups. Only coordinators see your comment."
      confirmLabel="Close incident"
      comment={{
        label: 'Outcome',
        placeholder: 'What you found and what will change',
        blankMessage: 'Describe the outcome.',
        draftKey: `incident-close:${incidentId}`,
      }}
      onConfirm={async (comment) => {
        const incidentReviewInput = { status: 'closed', comment } as const;
        await reviewIncident({ id: incidentId, incidentReviewInput }).unwrap();
        showToast('Incident closed');
      }}
      onClose={onClose}
    />
  );
}

/** A coordinator's footer on an incident that is not closed. */
export function ReviewActions({ incident }: { incident: Incident }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'review' | 'close' | null>(null);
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
          onPress={() => setOpenSheet('close')}
        />
        {isSubmitted && <Button fill label="Start review" onPress={() => setOpenSheet('review')} />}
      </Row>
      {openSheet === 'review' && (
        <DecisionSheet
          decision={createIncidentReviewStart(incident)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'close' && (
        <CloseSheet incidentId={incident.id} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
