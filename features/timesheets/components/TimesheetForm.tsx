import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSaveTimesheetMutation } from '@/api/generated';
import { FormScreen, TextField } from '@/components/forms';
import { goBack } from '@/components/layout';
import { isSentBack, TimesheetBadge } from '@/components/records/TimesheetBadge';
import { AppText, Banner, Button, Sheet } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useSyncQueue, useTimeZone } from '@/lib/hooks/use-app';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useToast } from '@/lib/hooks/use-toast';
import {
  toTimesheetClaim,
  toTimesheetFormValues,
  validateTimesheetForm,
  type ClockedShift,
} from '../timesheet-values';
import { AdjustmentField, BreakField, LiveHours, PeriodFields } from './TimesheetFields';
import { TimesheetSteps } from './TimesheetSteps';

export const TIMESHEET_TITLE = 'Timesheet';

interface Prerequisite {
  title: string;
  actionLabel: string;
  open(): void;
}

/** What the server still needs before it accepts the timesheet. */
function findPrerequisite(shift: ClockedShift): Prerequisite | null {
  if (shift.clockInSyncStatus === 'failed' || shift.clockOutSyncStatus === 'failed') {
    return {
      title: "A clock time couldn't send",
      actionLabel: 'Review',
      open: () => router.push(ROUTES.sync),
    };
  }
  // Submitting the report returns here, so it takes this screen's position in the stack.
  const open = (): void => router.replace(ROUTES.report(shift.id));
  if (shift.report?.status !== 'submitted')
    return { title: 'Complete the shift report first', actionLabel: 'Write report', open };
  if (shift.reportItem?.status === 'failed' && shift.reportItem.id === shift.report.id)
    return { title: "Your report couldn't send", actionLabel: 'Fix report', open };
  return null;
}

export function TimesheetForm({ shift }: { shift: ClockedShift }): ReactElement {
  const timeZone = useTimeZone();
  const syncQueue = useSyncQueue();
  const showToast = useToast();
  const [saveTimesheet] = useSaveTimesheetMutation();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const prerequisite = findPrerequisite(shift);
  const { timesheet } = shift;

  const form = useAppForm({
    draftKey: `timesheet:${shift.id}`,
    defaultValues: toTimesheetFormValues(shift, timeZone),
    validate: (values) => validateTimesheetForm(values, shift, timeZone),
    async onSubmit(values, clientTempId) {
      // The clock-out and the report may still be queued, and the server needs both first.
      await syncQueue.flushSyncQueue();
      const claim = toTimesheetClaim(values, shift, timeZone);
      await saveTimesheet({
        timesheetInput: { ...claim, shiftId: shift.id, clientTempId },
      }).unwrap();
      showToast('Timesheet sent for approval');
      goBack();
    },
  });
  const { control } = form;
  const submit = prerequisite ? async (): Promise<void> => setIsPromptOpen(true) : form.submit;

  return (
    <FormScreen
      title={TIMESHEET_TITLE}
      headerAccessory={<TimesheetBadge timesheet={timesheet} />}
      form={{ ...form, submit }}
      submitLabel="Submit timesheet"
    >
      {isSentBack(timesheet) && (
        <Banner
          tone="warning"
          icon="arrow-undo-outline"
          title={`${timesheet?.reviewerName} sent this back`}
          message={timesheet?.reviewerComment ?? undefined}
        />
      )}
      <LiveHours control={control} shift={shift} />
      <TimesheetSteps shift={shift} />
      {prerequisite && (
        <Banner
          tone="warning"
          icon="clipboard-outline"
          title={prerequisite.title}
          action={{ label: prerequisite.actionLabel, onPress: prerequisite.open }}
        />
      )}
      <PeriodFields
        control={control}
        shift={shift}
        onSelect={() => void form.trigger(['start', 'end', 'breakMin'])}
      />
      <BreakField control={control} />
      <TextField
        control={control}
        name="km"
        label="Kilometres travelled"
        placeholder="0"
        suffix="km"
        keyboardType="decimal-pad"
      />
      <AdjustmentField control={control} shift={shift} />
      {isPromptOpen && prerequisite && (
        <Sheet title={prerequisite.title} onClose={() => setIsPromptOpen(false)}>
          <AppText tone="secondary">
            {"Your timesheet can't be submitted until that's done. What you've entered is saved."}
          </AppText>
          <Button
            label={prerequisite.actionLabel}
            onPress={() => {
              setIsPromptOpen(false);
              prerequisite.open();
            }}
          />
        </Sheet>
      )}
    </FormScreen>
  );
}
