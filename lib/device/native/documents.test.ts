import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativeDocuments } from './documents';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const paths = new Set<string>();
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    listPaths = () => [...paths].filter((path) => path.startsWith(this.uri));
    get exists() {
      return this.listPaths().length > 0;
    }
    create = () => paths.add(this.uri);
    write = jest.fn();
    delete = () => this.listPaths().forEach((path) => paths.delete(path));
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

const PAYROLL_FILE = { name: 'payroll.csv', mimeType: 'text/csv', content: new Uint8Array([65]) };

it('deletes the file once it is shared', async () => {
  await nativeDocuments.shareFile(PAYROLL_FILE);

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/payroll\.csv$/),
    expect.anything(),
  );
  expect(new Directory(Paths.cache).exists).toBe(false);
});

it('deletes the file when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('share failed'));

  await expect(nativeDocuments.shareFile(PAYROLL_FILE)).rejects.toThrow('share failed');

  expect(new Directory(Paths.cache).exists).toBe(false);
});

it.each(['exports', 'DocumentPicker'])(
  'deletes a file that was left in %s',
  async (directoryName) => {
    new File(Paths.cache, directoryName, 'clients.csv').create();

    await nativeDocuments.deleteCachedFiles();

    expect(new Directory(Paths.cache).exists).toBe(false);
  },
);
