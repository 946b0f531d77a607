import { useUploadPhotoMutation } from '@/api/generated';
import { useDeviceServices } from '@/lib/hooks/use-app';
import { MISSING_PHOTO_FAILURE } from '@/lib/sync/send-item';

type UploadClientPhoto = (
  clientId: string,
  fileName: string | undefined,
  clientTempId: string,
) => Promise<void>;

/** The returned function does nothing without a `fileName`, and rejects with a RequestFailure. */
export function useClientPhotoUpload(): UploadClientPhoto {
  const { photoFiles } = useDeviceServices();
  const [uploadPhoto] = useUploadPhotoMutation();
  return async (clientId, fileName, clientTempId) => {
    if (!fileName) return;
    const file = photoFiles.createUploadPart(fileName);
    if (!file) throw MISSING_PHOTO_FAILURE;
    await uploadPhoto({
      body: { clientTempId, parentType: 'client', parentId: clientId, file },
    }).unwrap();
  };
}
