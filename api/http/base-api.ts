import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { HttpClient, HttpRequest } from './http-client';
import type { RequestFailure } from './request-failure';

const baseQuery: BaseQueryFn<HttpRequest, unknown, RequestFailure> = (request, { extra }) =>
  (extra as { httpClient: HttpClient }).httpClient.sendRequest(request);

// There are no cache tags: after any write, the screen in focus refetches (see useRefetchTriggers).
export const baseApi = createApi({ baseQuery, endpoints: () => ({}) });
