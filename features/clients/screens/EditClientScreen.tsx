import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useUpdateClientMutation, type Client } from '@/api/generated';
import { FormScreen } from '@/components/forms';
import { goBack, PlaceholderScreen } from '@/components/layout';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useToday } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';
import { toClientChanges, toClientFormValues, validateClientForm } from '../client-form-values';
import { ClientFields } from '../components/ClientFields';
import { ClientPhotoField } from '../components/ClientPhotoField';
import { StaleCoordinatesNote } from '../components/StaleCoordinatesNote';
import { useClientPhotoUpload } from '../use-client-photo-upload';

const TITLE = 'Edit client';

function EditClientForm({ client }: { client: Client }): ReactElement {
  const [updateClient] = useUpdateClientMutation();
  const uploadClientPhoto = useClientPhotoUpload();
  const showToast = useToast();
  const today = useToday();
  // Fixed at mount: compared with a refetched `client`, an untouched field could look changed.
  const [initialValues] = useState(() => toClientFormValues(client));
  const form = useAppForm({
    draftKey: `client:${client.id}`,
    defaultValues: initialValues,
    validate: (values) => validateClientForm(values, today),
    async onSubmit(values, clientTempId) {
      const clientChanges = toClientChanges(values, initialValues);
      await updateClient({ id: client.id, clientChanges }).unwrap();
      await uploadClientPhoto(client.id, values.photoFileNames[0], clientTempId);
      showToast('Changes saved');
      goBack();
    },
  });

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Save changes"
      footerNote={<StaleCoordinatesNote control={form.control} initialValues={initialValues} />}
    >
      <ClientPhotoField control={form.control} photoUrl={client.photoUrl} />
      <ClientFields form={form} />
    </FormScreen>
  );
}

export function EditClientScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedQuery('getClient', { id });
  return query.data ? (
    <EditClientForm client={query.data} />
  ) : (
    <PlaceholderScreen title={TITLE} query={query} skeletonHeights={[80, 80, 80, 80]} />
  );
}
