import { createFakeDocuments, toPickedDocument, type FakeDocuments } from '../fakes/fake-documents';

/** Picks with a file input, and shares as a download. */
export const browserDocuments: FakeDocuments = {
  ...createFakeDocuments(),
  pickSpreadsheet: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,.tsv,.txt,.xlsx';
      input.onchange = () => resolve(input.files?.[0] ? toPickedDocument(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
