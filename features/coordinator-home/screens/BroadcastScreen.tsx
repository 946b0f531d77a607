import { validateBroadcast, type BroadcastFields } from '@domain/broadcast';
import { formatCount } from '@domain/text';
import type { ReactElement } from 'react';
import { useCreateBroadcastMutation } from '@/api/generated';
import { ChoiceField, FormScreen, TextField } from '@/components/forms';
import { goBack } from '@/components/layout';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useToast } from '@/lib/hooks/use-toast';
import { RecipientsField, type BroadcastValues } from '../components/RecipientsField';

const AUDIENCE_OPTIONS = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'chosen', label: 'Chosen workers' },
] as const;

function toBroadcastFields({
  audience,
  recipients,
  title,
  body,
}: BroadcastValues): BroadcastFields {
  return {
    title,
    body,
    userIds: audience === 'chosen' ? recipients.map(({ id }) => id) : undefined,
  };
}

export function BroadcastScreen(): ReactElement {
  const showToast = useToast();
  const [createBroadcast] = useCreateBroadcastMutation();
  const form = useAppForm<BroadcastValues>({
    draftKey: 'broadcast',
    defaultValues: { audience: 'everyone', recipients: [], title: '', body: '' },
    validate(values) {
      const { userIds, ...errors } = validateBroadcast(toBroadcastFields(values));
      return { recipients: userIds, ...errors };
    },
    async onSubmit(values, clientTempId) {
      const { recipientCount } = await createBroadcast({
        broadcastInput: { ...toBroadcastFields(values), clientTempId },
      }).unwrap();
      showToast(`Alert sent to ${formatCount(recipientCount, 'person', 'people')}`);
      goBack();
    },
  });
  return (
    <FormScreen
      title="Send an alert"
      form={form}
      submitLabel="Send alert"
      submitIcon="megaphone-outline"
    >
      <ChoiceField
        control={form.control}
        name="audience"
        label="Send to"
        options={AUDIENCE_OPTIONS}
      />
      <RecipientsField control={form.control} />
      <TextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Office closed on Monday"
      />
      <TextField
        control={form.control}
        name="body"
        label="Message"
        placeholder="What does the team need to know?"
        hint="People see it when they next open Alongside. If it's urgent, call them too."
        multiline
      />
    </FormScreen>
  );
}
