import type { DownloadedFile } from '@/api/http/http-client';
import type { DocumentService, PickedDocument } from '@/lib/device/device-services';

export interface FakeDocuments extends DocumentService {
  /** What the picker returns; null cancels it. */
  fileToPick: File | null;
  sharedFiles: DownloadedFile[];
}

export function toPickedDocument(file: File): PickedDocument {
  return { name: file.name, sizeBytes: file.size, uploadPart: file, deleteCopy() {} };
}

export function createFakeDocuments(): FakeDocuments {
  const documents: FakeDocuments = {
    fileToPick: null,
    sharedFiles: [],
    pickSpreadsheet: async () => documents.fileToPick && toPickedDocument(documents.fileToPick),
    shareFile: async (file) => void documents.sharedFiles.push(file),
    async deleteCachedFiles() {
      documents.sharedFiles = [];
    },
  };
  return documents;
}
