import type { ExportRange } from '@domain/export-range';
import { formatCount } from '@domain/text';
import type { ReactElement } from 'react';
import { useSendTimesheetRemindersMutation } from '@/api/generated';
import { Button } from '@/components/ui';
import { useAction } from '@/lib/hooks/use-action';
import { useToast } from '@/lib/hooks/use-toast';

interface ReminderButtonProps {
  label: string;
  period: ExportRange;
  /** Omit it to remind every worker who has a timesheet to submit. */
  workerIds?: string[];
}

export function ReminderButton({
  label,
  period: { from, to },
  workerIds,
}: ReminderButtonProps): ReactElement {
  const [sendTimesheetReminders] = useSendTimesheetRemindersMutation();
  const showToast = useToast();
  const remind = useAction(async () => {
    const { workerCount } = await sendTimesheetReminders({
      timesheetReminderBody: { from, to, workerIds },
    }).unwrap();
    showToast(`${formatCount(workerCount, 'worker')} reminded today`);
  });
  return (
    <Button
      variant="secondary"
      size="small"
      icon="notifications-outline"
      label={label}
      isBusy={remind.isRunning}
      onPress={() => remind.run()}
    />
  );
}
