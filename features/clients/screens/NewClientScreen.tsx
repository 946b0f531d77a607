import type { ReactElement } from 'react';
import { useCreateClientMutation } from '@/api/generated';
import { FormScreen } from '@/components/forms';
import { goBack } from '@/components/layout';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useToday } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';
import { toClientFormValues, toClientInput, validateClientForm } from '../client-form-values';
import { ClientFields } from '../components/ClientFields';
import { ClientPhotoField } from '../components/ClientPhotoField';
import { useClientPhotoUpload } from '../use-client-photo-upload';

export function NewClientScreen(): ReactElement {
  const [createClient] = useCreateClientMutation();
  const uploadClientPhoto = useClientPhotoUpload();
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
      // The client now exists, so a failed upload must not leave a form that could create a second.
      try {
        await uploadClientPhoto(client.id, values.photoFileNames[0], clientTempId);
        showToast(`${client.preferredName} added`);
      } catch {
        showToast(
          `${client.preferredName} was added without the photo. Add it from Edit.`,
          'error',
        );
      }
      goBack();
    },
  });

  return (
    <FormScreen title="New client" form={form} submitLabel="Save client">
      <ClientPhotoField control={form.control} photoUrl={null} />
      <ClientFields form={form} />
    </FormScreen>
  );
}
