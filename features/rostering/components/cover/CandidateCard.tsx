import { formatCount } from '@domain/text';
import { memo, type ReactElement } from 'react';
import type { ShiftCandidate } from '@/api/generated';
import { AppText, Avatar, Badge, Button, Column, Panel, Row } from '@/components/ui';
import { formatHours } from '@/lib/format/dates';
import { getFirstName } from '@/lib/format/names';

interface CandidateCardProps {
  candidate: ShiftCandidate;
  clientName: string;
  /** The week that `weekHours` counts: "this week" or "that week". */
  weekLabel: string;
  isTopMatch: boolean;
  onAssign(workerId: string): void;
}

export const CandidateCard = memo(function CandidateCard({
  candidate,
  clientName,
  weekLabel,
  isTopMatch,
  onAssign,
}: CandidateCardProps): ReactElement {
  const { workerId, workerName, violations, warnings, completedShiftCount } = candidate;
  const isFree = violations.length === 0;
  return (
    <Panel>
      <Row gap="md">
        <Avatar name={workerName} />
        <Column gap="none" fill>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {workerName}
          </AppText>
          <AppText variant="caption" tone="muted">
            {isFree
              ? `${formatHours(candidate.weekHours)} ${weekLabel}`
              : violations.map(({ message }) => message).join('\n')}
          </AppText>
        </Column>
        {isFree && (
          <Button
            size="small"
            variant={isTopMatch ? 'primary' : 'secondary'}
            label="Assign"
            aria-label={`Assign ${workerName}`}
            onPress={() => onAssign(workerId)}
          />
        )}
      </Row>
      {isFree && (
        <Row wrap>
          {warnings.map(({ message }, index) => (
            <Badge
              key={message}
              tone="warning"
              icon={index === 0 ? 'alert-circle' : undefined}
              label={message}
            />
          ))}
          {completedShiftCount > 0 && (
            <Badge
              tone="success"
              icon="heart"
              label={`${formatCount(completedShiftCount, 'shift')} with ${getFirstName(clientName)}`}
            />
          )}
          {warnings.length === 0 && <Badge tone="success" label="Available" />}
          {candidate.hasRequested && (
            <Badge tone="accent" icon="hand-left" label="Asked for this shift" />
          )}
        </Row>
      )}
    </Panel>
  );
});
