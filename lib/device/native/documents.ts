import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { v4 as uuidv4 } from 'uuid';
import type { DocumentService } from '../device-services';

const EXPORT_DIRECTORY_NAME = 'exports';
// Where expo-document-picker copies a picked file.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

// Android settles the share when the receiving app opens, which may be before it reads the file.
const ANDROID_DELETE_DELAY_MS = 60_000;

// Android's file providers report a CSV file under any of the first three types.
const SPREADSHEET_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeDocuments: DocumentService = {
  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({ type: SPREADSHEET_TYPES });
    const asset = assets?.[0];
    if (!asset) return null;
    const { uri, name, mimeType = 'application/octet-stream' } = asset;
    return {
      name,
      sizeBytes: asset.size ?? new File(uri).size,
      // React Native's FormData takes this descriptor where the web takes a Blob.
      uploadPart: { uri, name, type: mimeType } as unknown as Blob,
      deleteCopy: () => deleteIfPresent(new File(uri)),
    };
  },
  async shareFile({ name, mimeType, content }) {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, uuidv4());
    try {
      directory.create({ intermediates: true });
      const file = new File(directory, name);
      file.create();
      file.write(content);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    } finally {
      if (Platform.OS === 'android')
        setTimeout(() => deleteIfPresent(directory), ANDROID_DELETE_DELAY_MS);
      else deleteIfPresent(directory);
    }
  },
  async deleteCachedFiles() {
    deleteIfPresent(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    deleteIfPresent(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
  },
};
