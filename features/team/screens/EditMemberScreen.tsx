import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { User } from '@/api/generated';
import { FormScreen } from '@/components/forms';
import { goBack, PlaceholderScreen } from '@/components/layout';
import { pickChangedValues, useAppForm } from '@/lib/hooks/use-app-form';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useToast } from '@/lib/hooks/use-toast';
import { MemberFields } from '../components/MemberFields';
import { toMemberFormValues, validateMemberForm } from '../member-form-values';
import { useUpdateMember } from '../use-update-member';

const TITLE = 'Edit team member';

function EditMemberForm({ member }: { member: User }): ReactElement {
  const updateMember = useUpdateMember(member.id);
  const showToast = useToast();
  // Fixed at mount: compared with a refetched `member`, an untouched field could look changed.
  const [initialValues] = useState(() => toMemberFormValues(member));
  const form = useAppForm({
    draftKey: `user:${member.id}`,
    defaultValues: initialValues,
    validate: validateMemberForm,
    async onSubmit(values) {
      await updateMember(pickChangedValues(values, initialValues));
      showToast('Changes saved');
      goBack();
    },
  });

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save changes">
      <MemberFields
        control={form.control}
        emailHint="If you change it, they'll need to sign in again with the new address."
      />
    </FormScreen>
  );
}

export function EditMemberScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedQuery('getUser', { id });
  return query.data ? (
    <EditMemberForm member={query.data} />
  ) : (
    <PlaceholderScreen title={TITLE} query={query} skeletonHeights={[80, 80, 80, 80]} />
  );
}
