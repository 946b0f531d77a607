import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { PhotoPickerSheet } from '@/components/forms';
import { Avatar, Button, Column, Row } from '@/components/ui';
import { useAppRuntime } from '@/lib/hooks/use-app';
import type { ClientFormValues } from '../client-form-values';

interface ClientPhotoFieldProps {
  control: Control<ClientFormValues>;
  /** The photo that the server already has. */
  photoUrl: string | null;
}

export function ClientPhotoField({ control, photoUrl }: ClientPhotoFieldProps): ReactElement {
  const { httpClient, services } = useAppRuntime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const preferredName = useWatch({ control, name: 'preferredName' });
  const {
    field: { value, onChange },
  } = useController({ control, name: 'photoFileNames' });
  const [fileName] = value;
  const savedSource = photoUrl ? httpClient.getAuthorizedSource(photoUrl) : undefined;
  const source = fileName ? { uri: services.photoFiles.getPhotoUri(fileName) } : savedSource;

  return (
    <Column align="center" gap="none">
      <Avatar name={preferredName} size="profile" source={source} />
      <Row wrap justify="center" gap="lg">
        <Button
          variant="text"
          icon="camera-outline"
          label={source ? 'Change photo' : 'Add a photo'}
          onPress={() => setIsPickerOpen(true)}
        />
        {fileName && <Button variant="text" label="Undo" onPress={() => onChange([])} />}
      </Row>
      {isPickerOpen && (
        <PhotoPickerSheet
          title="Client photo"
          subtitle="It helps a new worker recognise them. Ask for their consent first."
          maxCount={1}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
