import type { HttpRequest } from '@/api/http/http-client';
import { useAppRuntime } from './use-app';
import { useToast } from './use-toast';

/**
 * Returns a function that downloads a whole file and then opens the share sheet with it. It
 * rejects with a RequestFailure, as a mutation's `unwrap` does.
 */
export function useShareDownload(): (request: HttpRequest) => Promise<void> {
  const { httpClient, services } = useAppRuntime();
  const showToast = useToast();

  return async (request) => {
    const { data: file, error } = await httpClient.downloadFile(request);
    if (error) throw error;
    // Not awaited: on iOS the promise stays pending when the user cancels inside a share target.
    services.documents.shareFile(file).catch((shareError: unknown) => {
      console.error(shareError);
      showToast("We couldn't share the file. Check your phone has space, then try again.", 'error');
    });
  };
}
