import type { PhotoFiles } from '@/lib/device/device-services';
import type { DraftsState } from '@/lib/store/drafts-slice';
import type { AppStore } from '@/lib/store/store';
import { listPhotoFileNames } from '@/lib/sync/queue-changes';

/** The field in which a form keeps its photos. */
export interface DraftPhotos {
  photoFileNames: string[];
}

function listDraftFileNames({ valuesByKey }: DraftsState): string[] {
  return Object.values(valuesByKey).flatMap(
    (values: Partial<DraftPhotos>) => values.photoFileNames ?? [],
  );
}

/**
 * Deletes each photo file that leaves the drafts, unless the sync queue holds it. Returns the
 * unsubscribe function.
 */
export function watchDraftPhotos(store: AppStore, photoFiles: PhotoFiles): () => void {
  let previousDrafts = store.getState().drafts;
  return store.subscribe(() => {
    const { drafts, sync, session } = store.getState();
    // Signing out empties the drafts in memory only; the stored drafts still need their files.
    if (drafts === previousDrafts || !session.user) return;
    const retainedFileNames = [...listDraftFileNames(drafts), ...listPhotoFileNames(sync.items)];
    for (const fileName of listDraftFileNames(previousDrafts)) {
      if (!retainedFileNames.includes(fileName)) photoFiles.deletePhoto(fileName);
    }
    previousDrafts = drafts;
  });
}
