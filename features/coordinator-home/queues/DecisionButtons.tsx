import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Decision } from '@/components/records/decisions/decisions';
import { Button, IconButton, Row } from '@/components/ui';
import { spacing } from '@/theme';
import { useQueueActions } from './QueueActionsProvider';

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
  const { sendDecision, openDecisionSheet, sendingItemIds } = useQueueActions();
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
        isBusy={sendingItemIds.includes(approval.itemId)}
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

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xs },
});
