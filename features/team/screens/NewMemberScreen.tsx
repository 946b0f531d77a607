import type { ReactElement } from 'react';
import { useCreateUserMutation } from '@/api/generated';
import { ChoiceField, FormScreen } from '@/components/forms';
import { goBack } from '@/components/layout';
import { ROLE_LABELS } from '@/lib/format/names';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useToast } from '@/lib/hooks/use-toast';
import { MemberFields } from '../components/MemberFields';
import { toMemberFormValues, validateMemberForm } from '../member-form-values';

const ROLE_OPTIONS = [
  { value: 'worker', label: ROLE_LABELS.worker },
  { value: 'coordinator', label: ROLE_LABELS.coordinator },
] as const;

export function NewMemberScreen(): ReactElement {
  const [createUser] = useCreateUserMutation();
  const showToast = useToast();
  const form = useAppForm({
    draftKey: 'user:new',
    defaultValues: toMemberFormValues(),
    validate: validateMemberForm,
    async onSubmit(values, clientTempId) {
      const member = await createUser({ userInput: { ...values, clientTempId } }).unwrap();
      showToast(`${member.name} added and invited`);
      goBack();
    },
  });

  return (
    <FormScreen
      title="New team member"
      form={form}
      submitLabel="Add and invite"
      submitIcon="mail-outline"
    >
      <ChoiceField
        control={form.control}
        name="role"
        label="Role"
        hint="Workers see their own shifts and clients. Coordinators see and manage everything."
        options={ROLE_OPTIONS}
      />
      <MemberFields
        control={form.control}
        emailHint="Their invitation and sign-in codes go to this address."
      />
    </FormScreen>
  );
}
