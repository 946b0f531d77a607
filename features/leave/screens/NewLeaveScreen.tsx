import type { ReactElement } from 'react';
import { useCreateLeaveMutation } from '@/api/generated';
import { FormScreen } from '@/components/forms';
import { goBack } from '@/components/layout';
import { AppText } from '@/components/ui';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useToday } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';
import { LeaveFields } from '../components/LeaveFields';
import { DEFAULT_LEAVE_VALUES, toLeaveBody, validateLeaveForm } from '../leave-values';

export function NewLeaveScreen(): ReactElement {
  const today = useToday();
  const showToast = useToast();
  const [createLeave] = useCreateLeaveMutation();
  const form = useAppForm({
    draftKey: 'leave:new',
    defaultValues: DEFAULT_LEAVE_VALUES,
    validate: (values) => validateLeaveForm(values, today),
    async onSubmit(values, clientTempId) {
      await createLeave({ createLeaveBody: { ...toLeaveBody(values), clientTempId } }).unwrap();
      showToast('Application sent');
      goBack();
    },
  });
  return (
    <FormScreen title="Apply for leave" form={form} submitLabel="Submit application">
      <LeaveFields form={form} />
      <AppText variant="caption" tone="muted">
        Your shifts stay yours until a coordinator approves the leave.
      </AppText>
    </FormScreen>
  );
}
