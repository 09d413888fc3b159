import { createApi } from '@reduxjs/toolkit/query/react';
import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiClient } from './api-client';
import type { ApiError } from './api-error';

export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

interface EndpointRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string | null | undefined>;
  body?: unknown;
}

/** Sends through the `apiClient` of the store's thunk extra argument. */
const sendEndpointRequest: BaseQueryFn<EndpointRequest, unknown, ApiError> = (
  { body, headers, ...request },
  { extra, signal },
) => {
  const { apiClient } = extra as { apiClient: ApiClient };
  return apiClient.sendRequest({
    ...request,
    data: body,
    headers: typeof body === 'string' ? { ...headers, 'Content-Type': 'text/csv' } : headers,
    timeout: request.url.includes('/import') ? FILE_TRANSFER_TIMEOUT_MS : undefined,
    signal,
  });
};

/** The API without endpoints; `generated.ts` injects them. */
export const baseApi = createApi({
  baseQuery: sendEndpointRequest,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
