import type { ReactElement } from 'react';
import type { RequestEligibility, ShiftDetail } from '@/api/generated';
import { Screen } from '@/components/layout';
import { AddressPanel } from '@/components/records/AddressPanel';
import { MedicalAlertsPanel } from '@/components/records/MedicalAlertsPanel';
import { describeFindings } from '@/components/records/shift-requests/describe-findings';
import { useShiftRequestActions } from '@/components/records/shift-requests/use-shift-request-actions';
import { ShiftSummary } from '@/components/records/ShiftSummary';
import { Badge, Banner, Button, ListRow, RowGroup, type ButtonProps } from '@/components/ui';
import { formatShiftLength } from '@/lib/format/dates';
import { getShiftBadge } from '@/lib/format/shifts';
import { useCachedQuery, type QueryStatus } from '@/lib/hooks/use-cached-query';
import { useNow } from '@/lib/hooks/use-now';
import { ShiftFacts } from './ShiftFacts';
import { TaskList } from './TaskList';

function EligibilityBanner({ violations, warnings }: RequestEligibility): ReactElement {
  if (violations.length > 0) {
    const message = describeFindings(violations);
    return <Banner tone="danger" icon="close-circle" title="You're not free" message={message} />;
  }
  if (warnings.length > 0) {
    const message = describeFindings(warnings);
    return <Banner tone="warning" icon="alert-circle" title="Check first" message={message} />;
  }
  return <Banner tone="success" icon="checkmark-circle" title="No clashes with your roster" />;
}

interface OpenShiftDetailProps {
  shift: ShiftDetail;
  query: QueryStatus;
}

export function OpenShiftDetail({ shift, query }: OpenShiftDetailProps): ReactElement {
  const now = useNow();
  const { actions, sheet } = useShiftRequestActions();
  const eligibility = useCachedQuery('listRequestEligibility', {
    from: shift.start,
    to: shift.end,
  }).data?.items.find(({ shiftId }) => shiftId === shift.id);
  const { ownRequestId } = shift;
  const hasEnded = shift.end <= now;

  function getPrimaryButton(): ButtonProps {
    if (ownRequestId)
      return {
        label: 'Withdraw my request',
        variant: 'secondary',
        onPress: () => actions.startWithdrawal(ownRequestId, shift),
      };
    if (hasEnded) return { label: 'This shift has ended', disabled: true };
    if (eligibility?.violations.length)
      return { label: "You're not free for this shift", disabled: true };
    return {
      label: 'Request',
      icon: 'hand-left-outline',
      onPress: () => actions.startRequest(shift),
    };
  }

  return (
    <Screen
      title="Shift"
      query={query}
      headerAccessory={<Badge {...getShiftBadge(shift, now)} />}
      footer={<Button {...getPrimaryButton()} />}
    >
      <ShiftSummary shift={shift} />
      <MedicalAlertsPanel text={shift.medicalAlerts} />
      {ownRequestId && (
        <Banner
          tone="accent"
          icon="hourglass-outline"
          title="Waiting for your coordinator"
          message="You'll get an alert when they decide."
        />
      )}
      {!ownRequestId && !hasEnded && eligibility && <EligibilityBanner {...eligibility} />}
      <AddressPanel client={shift.client} />
      <RowGroup>
        <ListRow icon="time-outline" title="Length" subtitle={formatShiftLength(shift)} />
        {!shift.canOpenClient && (
          <ListRow
            icon="lock-closed-outline"
            tone="neutral"
            title="Client details are private"
            subtitle="You'll see their name, address and tasks if the shift becomes yours."
          />
        )}
      </RowGroup>
      <ShiftFacts shift={shift} />
      <TaskList shift={shift} isEditable={false} />
      {sheet}
    </Screen>
  );
}
