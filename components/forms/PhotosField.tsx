import { MAX_PHOTOS_PER_RECORD } from '@domain/limits';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { PhotoStrip } from '@/components/records/PhotoStrip';
import type { DraftPhotos } from '@/lib/session/draft-photos';
import { FieldFrame } from './FieldFrame';
import { PhotoSourceButtons } from './PhotoPicker';

/**
 * The `photoFileNames` of a form that has a `draftKey`. `watchDraftPhotos` deletes a file when it
 * leaves the draft, whether it was removed here or the whole draft was discarded.
 */
export function PhotosField<Values extends DraftPhotos>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'photoFileNames' as FieldPath<Values> });
  const fileNames = value as string[];
  const remainingCount = MAX_PHOTOS_PER_RECORD - fileNames.length;
  const hint =
    remainingCount > 0
      ? `Up to ${MAX_PHOTOS_PER_RECORD}. None are saved to your phone's gallery.`
      : `That's the limit of ${MAX_PHOTOS_PER_RECORD}. Remove one to add another.`;
  return (
    <FieldFrame label="Photos (optional)" hint={hint}>
      <PhotoStrip
        photoUrls={[]}
        photoFileNames={fileNames}
        onRemove={(removedIndex) =>
          onChange(fileNames.filter((_, index) => index !== removedIndex))
        }
      />
      {remainingCount > 0 && (
        <PhotoSourceButtons
          maxCount={remainingCount}
          onSelect={(addedFileNames) => onChange([...fileNames, ...addedFileNames])}
        />
      )}
    </FieldFrame>
  );
}
