import { getSleepoverPeriod } from '@domain/period';
import { validateReport } from '@domain/report';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Report } from '@/api/generated';
import { FailedItemBanner, FormFailureBanner, TextField } from '@/components/forms';
import { goBack, Screen } from '@/components/layout';
import { AppText, Button } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { getFirstName } from '@/lib/format/names';
import { formatShiftSubject, getShiftTitle } from '@/lib/format/shifts';
import { useAppSelector, useSyncQueue, useTimeZone } from '@/lib/hooks/use-app';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useToast } from '@/lib/hooks/use-toast';
import { getReportDraftKey } from '@/lib/store/drafts-slice';
import { toReportContent, type ShiftView } from '@/lib/sync/overlay';
import { normalizeReportValues } from '../report-values';
import { MedicationFields, MoodField, TasksField } from './ReportFields';
import { WakeUpsField } from './WakeUpsField';

export const REPORT_TITLE = 'Shift report';

function DraftStatus({
  draftKey,
  hasSavedReport,
}: {
  draftKey: string;
  hasSavedReport: boolean;
}): ReactElement | null {
  const hasLocalDraft = useAppSelector((state) => draftKey in state.drafts.valuesByKey);
  if (!hasLocalDraft && !hasSavedReport) return null;
  return (
    <AppText variant="caption" tone="muted">
      Draft saved
    </AppText>
  );
}

export function ReportForm({ shift }: { shift: ShiftView }): ReactElement {
  const syncQueue = useSyncQueue();
  const showToast = useToast();
  const subject = formatShiftSubject(shift, useTimeZone());
  const sleepover = getSleepoverPeriod(shift);
  const draftKey = getReportDraftKey(shift.id);
  // Set by the pressed button, and kept for a Retry.
  const statusRef = useRef<Report['status']>('submitted');

  const form = useAppForm({
    draftKey,
    defaultValues: toReportContent(shift.report),
    validate: (values) =>
      validateReport({ ...normalizeReportValues(values), status: statusRef.current }, shift),
    async onSubmit(values) {
      const status = statusRef.current;
      await syncQueue.enqueueWrite({
        write: {
          type: 'report',
          shiftId: shift.id,
          body: { ...normalizeReportValues(values), shiftId: shift.id, status },
        },
        subject,
        // Each write holds the whole report, so an unsent one would only delay or block this one.
        replacedItemId: shift.reportItem?.id,
      });
      showToast(status === 'submitted' ? 'Report submitted' : 'Draft saved');
      if (status === 'submitted' && shift.clockOutAt) router.replace(ROUTES.timesheet(shift.id));
      else goBack();
    },
  });
  const { control } = form;

  function saveReport(status: Report['status']): Promise<void> {
    statusRef.current = status;
    return form.submit();
  }

  return (
    <Screen
      title={REPORT_TITLE}
      headerAccessory={<DraftStatus draftKey={draftKey} hasSavedReport={shift.report !== null} />}
      gap="lg"
      toolbar={<FormFailureBanner form={form} />}
      footer={
        <Button
          label="Submit report"
          isBusy={form.isSubmitting}
          onPress={() => saveReport('submitted')}
        />
      }
    >
      {shift.reportItem?.status === 'failed' && <FailedItemBanner item={shift.reportItem} />}
      <AppText variant="overline" tone="muted">
        {subject}
      </AppText>
      <TasksField control={control} tasks={shift.tasks} />
      <MoodField
        control={control}
        label={`How was ${getFirstName(getShiftTitle(shift))}'s mood?`}
      />
      <TextField
        control={control}
        name="mealsFluids"
        label="Meals and fluids"
        placeholder="What they ate and drank"
        multiline
        style={styles.shortAnswer}
      />
      <MedicationFields control={control} />
      {sleepover && <WakeUpsField control={control} shiftId={shift.id} sleepover={sleepover} />}
      <TextField
        control={control}
        name="summary"
        label="Summary"
        placeholder="How the shift went, and any progress on their goals"
        multiline
      />
      <TextField
        control={control}
        name="handover"
        label="For the next worker"
        placeholder="Anything they should know or follow up"
        hint="Optional. This client's other workers will see it."
        multiline
      />
      <Button variant="secondary" label="Save draft" onPress={() => saveReport('draft')} />
      <AppText variant="caption" tone="muted" isCentered>
        Once you submit, the report is locked.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortAnswer: { minHeight: 68 },
});
