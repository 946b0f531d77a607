import type { ReactElement } from 'react';
import { useCreateClientMutation } from '@/api/generated';
import { FormScreen } from '@/components/forms';
import { goBack } from '@/components/layout';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useToday } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';
import { toClientFormValues, toClientInput, validateClientForm } from '../client-form-values';
import { ClientFields } from '../components/ClientFields';

export function NewClientScreen(): ReactElement {
  const [createClient] = useCreateClientMutation();
  const showToast = useToast();
  const today = useToday();
  const form = useAppForm({
    draftKey: 'client:new',
    defaultValues: toClientFormValues(),
    validate: (values) => validateClientForm(values, today),
    async onSubmit(values, clientTempId) {
      const client = await createClient({
        clientInput: { ...toClientInput(values), clientTempId },
      }).unwrap();
      showToast(`${client.preferredName} added`);
      goBack();
    },
  });

  return (
    <FormScreen title="New client" form={form} submitLabel="Save client">
      <ClientFields form={form} />
    </FormScreen>
  );
}
