import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RequestEligibility, Shift } from '@/api/generated';
import { ShiftCard } from '@/components/records/ShiftCard';
import {
  describeFindings,
  summarizeFindings,
} from '@/components/records/shift-requests/describe-findings';
import type { ShiftRequestActions } from '@/components/records/shift-requests/use-shift-request-actions';
import { AppText, Button, Icon, Row, type IconName, type TextTone } from '@/components/ui';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

interface Hint {
  text: string;
  icon: IconName;
  tone: TextTone;
}

function getHint(shift: Shift, eligibility: RequestEligibility | undefined): Hint {
  if (shift.ownRequestId)
    return { text: 'Waiting for your coordinator', icon: 'hourglass-outline', tone: 'muted' };
  if (!eligibility)
    return { text: 'Not checked for clashes', icon: 'help-circle-outline', tone: 'muted' };
  const { violations, warnings } = eligibility;
  if (violations.length > 0)
    return { text: describeFindings(violations), icon: 'close-circle', tone: 'danger' };
  if (warnings.length > 0)
    return { text: summarizeFindings(warnings), icon: 'alert-circle', tone: 'warning' };
  return { text: 'No clashes', icon: 'checkmark-circle', tone: 'success' };
}

interface OpenShiftCardProps {
  shift: Shift;
  eligibility: RequestEligibility | undefined;
  requestActions: ShiftRequestActions;
  onPress(shift: Shift): void;
}

export const OpenShiftCard = memo(function OpenShiftCard({
  shift,
  eligibility,
  requestActions,
  onPress,
}: OpenShiftCardProps): ReactElement {
  const hint = getHint(shift, eligibility);
  const { ownRequestId } = shift;
  const canRequest = !ownRequestId && !eligibility?.violations.length;
  const footer = (
    <Row style={styles.footer}>
      <Icon name={hint.icon} size={16} tone={hint.tone} />
      <AppText variant="caption" tone={hint.tone} style={styles.hint}>
        {hint.text}
      </AppText>
      {ownRequestId && (
        <Button
          variant="dangerText"
          label="Withdraw"
          onPress={() => requestActions.startWithdrawal(ownRequestId, shift)}
        />
      )}
      {canRequest && (
        <Button
          variant="text"
          icon="hand-left-outline"
          label="Request"
          onPress={() => requestActions.startRequest(shift)}
        />
      )}
    </Row>
  );
  return <ShiftCard shift={shift} onPress={onPress} footer={footer} />;
});

const styles = StyleSheet.create({
  footer: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  hint: { flex: 1, paddingVertical: spacing.sm },
});
