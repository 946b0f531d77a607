import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 4000;

/**
 * A development build calls the computer that serves its bundle. A release build has no Metro
 * host, and takes EXPO_PUBLIC_API_URL, which must be HTTPS.
 */
export function resolveApiBaseUrl(
  configuredUrl: string | undefined,
  metroHostUri = Constants.expoConfig?.hostUri,
): string {
  const baseUrl = configuredUrl?.replace(/\/$/, '');
  if (metroHostUri)
    return (
      baseUrl || `http://${new URL(`http://${metroHostUri}`).hostname}:${DEVELOPMENT_API_PORT}`
    );
  if (!baseUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, got "${configuredUrl}"`,
    );
  }
  return baseUrl;
}
