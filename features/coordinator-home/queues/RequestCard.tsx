import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { ShiftRequest } from '@/api/generated';
import { createRequestDecision } from '@/components/records/decisions/decisions';
import { Badge, Panel, Row } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatDayAndTimeRange, formatHours } from '@/lib/format/dates';
import { getFirstName } from '@/lib/format/names';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { CardHeader, CardNote, Quotation } from './CardParts';
import { DecisionButtons } from './DecisionButtons';
import { DecisionRecord, STATUS_BADGES } from './DecisionRecord';

function describeClientAccess({ workerName, shift }: ShiftRequest): string {
  return `Approving gives ${getFirstName(workerName)} access to the profile of ${shift.clientName ?? 'this client'}`;
}

function CheckBadges({ check }: { check: NonNullable<ShiftRequest['check']> }): ReactElement {
  return (
    <Row wrap gap="xs">
      {check.violations.length === 0 && (
        <Badge tone="success" icon="checkmark" label="No clashes" />
      )}
      {check.violations.map(({ message }) => (
        <Badge key={message} tone="danger" icon="close-circle" label={message} />
      ))}
      {check.warnings.map(({ message }) => (
        <Badge key={message} tone="warning" icon="alert-circle" label={message} />
      ))}
      <Badge tone="info" label={`${formatHours(check.weekHours)} that week`} />
    </Row>
  );
}

function PendingRequest({ request }: { request: ShiftRequest }): ReactElement {
  const timeZone = useTimeZone();
  const { check, otherRequests } = request;
  const hasViolation = (check?.violations.length ?? 0) > 0;
  return (
    <>
      {check && <CheckBadges check={check} />}
      {otherRequests.length > 0 && (
        <CardNote icon="people-outline">{`Also requested by ${otherRequests.map(({ workerName }) => workerName).join(', ')}`}</CardNote>
      )}
      {hasViolation && (
        <CardNote
          icon="ban-outline"
          tone="danger"
        >{`${getFirstName(request.workerName)} can't take this shift, so it can't be approved`}</CardNote>
      )}
      {check?.createsAssignment && !hasViolation && (
        <CardNote icon="key-outline">{describeClientAccess(request)}</CardNote>
      )}
      <DecisionButtons
        approval={createRequestDecision(request, 'approved', timeZone)}
        rejection={createRequestDecision(request, 'rejected', timeZone)}
        isApprovalDisabled={hasViolation}
      />
    </>
  );
}

export function RequestCard({ request }: { request: ShiftRequest }): ReactElement {
  const { workerName, shift, status } = request;
  return (
    <Panel role="group" aria-label={`Request from ${workerName}`}>
      <CardHeader
        workerName={workerName}
        title={`${workerName} for ${shift.clientName ?? shift.suburb}`}
        subtitle={formatDayAndTimeRange(shift, useTimeZone(), useToday())}
        onPress={() => router.push(ROUTES.manageShift(request.shiftId))}
      />
      <Quotation text={request.message} />
      {status === 'pending' ? (
        <PendingRequest request={request} />
      ) : (
        <DecisionRecord badge={STATUS_BADGES[status]} review={request} />
      )}
    </Panel>
  );
}
