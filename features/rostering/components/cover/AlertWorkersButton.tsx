import { formatCount } from '@domain/text';
import { useState, type ReactElement } from 'react';
import { useAlertAvailableWorkersMutation } from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { Button } from '@/components/ui';
import { useToast } from '@/lib/hooks/use-toast';

interface AlertWorkersButtonProps {
  shiftId: string;
  availableCount: number;
}

export function AlertWorkersButton({
  shiftId,
  availableCount,
}: AlertWorkersButtonProps): ReactElement {
  const showToast = useToast();
  const [alertAvailableWorkers] = useAlertAvailableWorkersMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function sendAlert(): Promise<void> {
    const { recipientCount } = await alertAvailableWorkers({ id: shiftId }).unwrap();
    showToast(`${formatCount(recipientCount, 'worker')} alerted`);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="megaphone-outline"
        label={availableCount > 0 ? 'Alert available workers' : 'No other workers to alert'}
        disabled={availableCount === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Alert ${formatCount(availableCount, 'worker')}?`}
          message="The alert gives the time and suburb only, and asks them to request the shift. You then choose who gets the shift."
          confirmLabel="Send alert"
          onConfirm={sendAlert}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
