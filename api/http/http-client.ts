import { API_RESPONSE_HEADER } from '@domain/protocol';
import {
  create as createAxios,
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { UNREACHABLE_FAILURE, type RequestFailure } from './request-failure';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

export interface HttpRequest {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
}

type HttpResult<Data = unknown> =
  { data: Data; error?: undefined } | { data?: undefined; error: RequestFailure };

export interface DownloadedFile {
  name: string;
  mimeType: string;
  content: Uint8Array<ArrayBuffer>;
}

export interface HttpClient {
  /** Never rejects. */
  sendRequest<Data>(request: HttpRequest): Promise<HttpResult<Data>>;
  /** Never rejects. A transfer that is cut short is a failure, so `data` is always the whole file. */
  downloadFile(request: HttpRequest): Promise<HttpResult<DownloadedFile>>;
  setToken(token: string | null): void;
  hasToken(): boolean;
  /** The address and headers for a request that a native module sends, such as an image's. */
  getAuthorizedSource(path: string): { uri: string; headers: Record<string, string> };
}

interface HttpClientOptions {
  baseUrl: string;
  adapter: AxiosAdapter;
  onReachabilityChange(isReachable: boolean): void;
  onUnauthenticated(): void;
}

// A body that was cut short is not parsed into an object.
function isApiResponse(response: AxiosResponse | undefined): response is AxiosResponse {
  return response?.headers[API_RESPONSE_HEADER] !== undefined && typeof response.data === 'object';
}

/** Turns a binary body into a DownloadedFile, or into the JSON of a refusal. */
function parseFileResponse(body: ArrayBuffer, headers: AxiosResponse['headers']): unknown {
  const content = new Uint8Array(body);
  const name = /filename="?([^";]+)/.exec(String(headers['content-disposition']))?.[1];
  if (name) return { name, mimeType: String(headers['content-type']).split(';')[0], content };
  return JSON.parse(new TextDecoder().decode(content));
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const axiosInstance = createAxios({
    baseURL: options.baseUrl,
    adapter: options.adapter,
    validateStatus: null,
  });
  let token: string | null = null;

  function getHeaders(): Record<string, string> {
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async function executeRequest<Data>(
    { body, ...request }: HttpRequest,
    config: AxiosRequestConfig,
  ): Promise<HttpResult<Data>> {
    const requestToken = token;
    const response = await axiosInstance
      .request({ ...request, data: body, headers: getHeaders(), ...config })
      .catch(() => undefined);
    // A reply to a session that has ended must not reach the next user's cache or end their session.
    if (token !== requestToken) return { error: UNREACHABLE_FAILURE };

    options.onReachabilityChange(isApiResponse(response));
    if (!isApiResponse(response)) return { error: UNREACHABLE_FAILURE };
    const { status, data } = response;
    if (status < 300) return { data };
    if (status === 401 && token) options.onUnauthenticated();
    return { error: { ...data, status, kind: status >= 500 ? 'server_error' : 'refused' } };
  }

  return {
    sendRequest: (request) =>
      executeRequest(request, {
        timeout: request.body instanceof FormData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      }),
    downloadFile: (request) =>
      executeRequest(request, {
        timeout: DOWNLOAD_TIMEOUT_MS,
        responseType: 'arraybuffer',
        transformResponse: parseFileResponse,
      }),
    setToken(newToken) {
      token = newToken;
    },
    hasToken: () => token !== null,
    getAuthorizedSource: (path) => ({ uri: options.baseUrl + path, headers: getHeaders() }),
  };
}
