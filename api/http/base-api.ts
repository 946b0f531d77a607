import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { HttpClient, HttpRequest } from './http-client';
import type { RequestFailure } from './request-failure';

/** The generated upload endpoints pass their multipart fields as an object with a `file`. */
function encodeBody(body: unknown): unknown {
  if (typeof body !== 'object' || body === null || !('file' in body)) return body;
  const formData = new FormData();
  for (const [name, value] of Object.entries(body)) {
    if (value !== undefined) formData.append(name, value as string | Blob);
  }
  return formData;
}

const baseQuery: BaseQueryFn<HttpRequest, unknown, RequestFailure> = (request, { extra }) =>
  (extra as { httpClient: HttpClient }).httpClient.sendRequest({
    ...request,
    body: encodeBody(request.body),
  });

// There are no cache tags: after any write, the screen in focus refetches (see useRefetchTriggers).
export const baseApi = createApi({ baseQuery, endpoints: () => ({}) });
