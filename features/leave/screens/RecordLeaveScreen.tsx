import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { api, useRecordLeaveMutation, type Shift, type UserDetail } from '@/api/generated';
import { FormScreen } from '@/components/forms';
import { goBack, PlaceholderScreen } from '@/components/layout';
import { Avatar, ListRow, Panel } from '@/components/ui';
import { getFirstName } from '@/lib/format/names';
import { useAction } from '@/lib/hooks/use-action';
import { useAppDispatch } from '@/lib/hooks/use-app';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useToast } from '@/lib/hooks/use-toast';
import { LeaveFields } from '../components/LeaveFields';
import { ReopenShiftsSheet } from '../components/ReopenShiftsSheet';
import { DEFAULT_LEAVE_VALUES, toLeaveBody, validateLeaveForm } from '../leave-values';

const TITLE = 'Record leave';

function RecordLeaveForm({ worker }: { worker: UserDetail }): ReactElement {
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const [recordLeave] = useRecordLeaveMutation();
  const [affectedShifts, setAffectedShifts] = useState<Shift[]>([]);

  const form = useAppForm({
    draftKey: `leave:${worker.id}`,
    defaultValues: DEFAULT_LEAVE_VALUES,
    validate: (values) => validateLeaveForm(values, null),
    onSubmit: (_values, clientTempId): Promise<void> => saveLeave([], clientTempId),
  });

  // Leave that reopens shifts is saved from the sheet that lists them.
  const reviewLeave = useAction(
    form.handleSubmit(async (values) => {
      const { startDate, endDate } = toLeaveBody(values);
      const request = api.endpoints.previewLeave.initiate(
        { id: worker.id, startDate, endDate },
        { forceRefetch: true, subscribe: false },
      );
      const impact = await dispatch(request).unwrap();
      if (impact.affectedShifts.length > 0) setAffectedShifts(impact.affectedShifts);
      else await form.submit();
    }),
  );

  async function saveLeave(reopenShiftIds: string[], clientTempId: string): Promise<void> {
    await recordLeave({
      id: worker.id,
      recordLeaveBody: { ...toLeaveBody(form.getValues()), reopenShiftIds, clientTempId },
    }).unwrap();
    form.discardDraft();
    showToast(`Leave recorded for ${getFirstName(worker.name)}`);
    goBack();
  }

  return (
    <FormScreen
      title={TITLE}
      form={{ ...form, submit: () => reviewLeave.run(), isSubmitting: reviewLeave.isRunning }}
      submitLabel="Record leave"
    >
      <Panel isFlush>
        <ListRow
          leading={<Avatar name={worker.name} />}
          title={worker.name}
          subtitle="Approved at once, for any date"
        />
      </Panel>
      <LeaveFields form={form} />
      {affectedShifts.length > 0 && (
        <ReopenShiftsSheet
          workerName={getFirstName(worker.name)}
          shifts={affectedShifts}
          isSelectable={form.getValues('partialDay')}
          onConfirm={saveLeave}
          onClose={() => setAffectedShifts([])}
        />
      )}
    </FormScreen>
  );
}

export function RecordLeaveScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedQuery('getUser', { id });
  return query.data ? (
    <RecordLeaveForm worker={query.data} />
  ) : (
    <PlaceholderScreen title={TITLE} query={query} skeletonHeights={[72, 52, 64, 76]} />
  );
}
