import Papa from 'papaparse';
import type { createApiClient } from './api-client.ts';

interface ApiUser {
  api: ReturnType<typeof createApiClient>;
}

export function uploadFile({ api }: ApiUser, url: string, content: Buffer | string) {
  return api.post(url).attach('file', Buffer.from(content), 'upload');
}

/** Returns the rows of a CSV download, keyed by heading. */
export async function downloadCsv({ api }: ApiUser, url: string) {
  const { text } = await api.get(url).expect(200);
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}
