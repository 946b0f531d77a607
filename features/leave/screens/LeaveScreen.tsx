import { formatLeavePeriod, LEAVE_TYPE_LABELS } from '@domain/leave';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWithdrawLeaveMutation, type LeaveApplication } from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { ListScreen } from '@/components/layout';
import { Button } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { usePagedQuery } from '@/lib/hooks/use-paged-query';
import { useToast } from '@/lib/hooks/use-toast';
import { LeaveCard } from '../components/LeaveCard';

export function LeaveScreen(): ReactElement {
  const query = usePagedQuery('listLeave', {});
  const showToast = useToast();
  const [withdrawLeave] = useWithdrawLeaveMutation();
  const [selectedLeave, setSelectedLeave] = useState<LeaveApplication | null>(null);

  async function confirmWithdrawal({ id }: LeaveApplication): Promise<void> {
    await withdrawLeave({ id }).unwrap();
    showToast('Application withdrawn');
  }

  return (
    <>
      <ListScreen
        title="Leave"
        query={query}
        renderItem={(leave) => <LeaveCard leave={leave} onWithdraw={setSelectedLeave} />}
        skeletonHeights={[110, 110, 110]}
        empty={{
          icon: 'airplane-outline',
          title: 'No leave applications yet',
          message: "When you apply, you can follow your coordinator's answer here.",
        }}
        footer={
          <Button icon="add" label="Apply for leave" onPress={() => router.push(ROUTES.newLeave)} />
        }
      />
      {selectedLeave && (
        <ConfirmSheet
          title="Withdraw this application?"
          subtitle={`${LEAVE_TYPE_LABELS[selectedLeave.type]} · ${formatLeavePeriod(selectedLeave)}`}
          message="Your coordinator won't be asked to decide on it, and your shifts stay as they are."
          confirmLabel="Withdraw application"
          isDestructive
          onConfirm={() => confirmWithdrawal(selectedLeave)}
          onClose={() => setSelectedLeave(null)}
        />
      )}
    </>
  );
}
