import { create, isAxiosError, isCancel } from 'axios';
import type { AxiosAdapter, AxiosRequestConfig, AxiosResponse } from 'axios';

import { createApiError, isAuthorizationError, toApiError } from './api-error';
import type { ApiError, ApiResult } from './api-error';
import type { SessionTokens } from './generated';

const REQUEST_TIMEOUT_MS = 10_000;

const ACCESS_CHANGE_CODES = ['accountDisabled', 'forbidden', 'loungeNotAssigned'];

export interface ResponseTiming {
  /** By the device's clock. */
  sentAtMs: number;
  /** From the X-Server-Time header; null when it is missing. */
  serverTimeMs: number | null;
}

export interface ApiClientOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
  getAccessToken: () => string | null;
  getRefreshToken: () => string | null;
  onSessionRefreshed: (session: SessionTokens) => Promise<void>;
  onSessionRejected: (error: ApiError) => void;
  getDeviceTimeMs: () => number;
  onResponse: (timing: ResponseTiming) => void;
  onNoResponse: () => void;
}

export interface ApiClient {
  /** Never rejects: a failure is returned as `error`. */
  sendRequest: <T>(config: AxiosRequestConfig) => Promise<ApiResult<T>>;
  /** Renews the tokens. Concurrent callers share one request. */
  refreshSession: () => Promise<ApiError | undefined>;
}

function getServerTimeMs(response: AxiosResponse): number | null {
  const serverTimeMs = Date.parse(String(response.headers['x-server-time']));
  return Number.isNaN(serverTimeMs) ? null : serverTimeMs;
}

/** A wrong password in the body of an authenticated request is a 401 too. */
function isTokenRejection(error: ApiError | undefined): boolean {
  return error?.status === 401 && error.code !== 'wrongCredentials';
}

/** Axios leaves a body that is not JSON, such as a Wi-Fi portal's page, as a string. */
function isForeignResponse({ data }: AxiosResponse): boolean {
  return typeof data === 'string' && data !== '';
}

/** A 401 or 403 without an error body came from a proxy, and says nothing about the session. */
function isSessionRejection(error: ApiError): boolean {
  return isAuthorizationError(error) && error.code !== 'unexpectedResponse';
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = create({
    baseURL: options.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: options.adapter,
    // FastAPI reads a list as `id=1&id=2`; the axios default is `id[]=1&id[]=2`.
    paramsSerializer: { indexes: null },
  });
  let pendingRefresh: Promise<ApiError | undefined> | null = null;

  http.interceptors.request.use((config) => {
    const accessToken = options.getAccessToken();
    if (accessToken) config.headers.setAuthorization(`Bearer ${accessToken}`);
    return config;
  });

  async function sendOnce<T>(config: AxiosRequestConfig): Promise<ApiResult<T>> {
    const sentAtMs = options.getDeviceTimeMs();
    const reportResponse = (response: AxiosResponse) =>
      options.onResponse({ sentAtMs, serverTimeMs: getServerTimeMs(response) });
    try {
      const response = await http.request<T>(config);
      if (isForeignResponse(response)) {
        options.onNoResponse();
        return { error: createApiError(null, 'networkError', 'The response body is not JSON.') };
      }
      reportResponse(response);
      return { data: response.data };
    } catch (error) {
      if (isAxiosError(error) && error.response) reportResponse(error.response);
      else if (!isCancel(error)) options.onNoResponse();
      return { error: toApiError(error) };
    }
  }

  async function exchangeRefreshToken(): Promise<ApiError | undefined> {
    const refreshToken = options.getRefreshToken();
    if (!refreshToken) return undefined;
    const result = await sendOnce<SessionTokens>({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    // The user signed out, or another user signed in, while the request was in flight.
    if (options.getRefreshToken() !== refreshToken) return undefined;
    if (!result.error) await options.onSessionRefreshed(result.data);
    else if (isSessionRejection(result.error)) options.onSessionRejected(result.error);
    return result.error;
  }

  function refreshSession(): Promise<ApiError | undefined> {
    pendingRefresh ??= exchangeRefreshToken().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function sendWithValidToken<T>(config: AxiosRequestConfig): Promise<ApiResult<T>> {
    const accessToken = options.getAccessToken();
    // After a cold start only the refresh token exists, so a first attempt would be wasted.
    if (accessToken || !options.getRefreshToken()) {
      const result = await sendOnce<T>(config);
      if (!accessToken || !isTokenRejection(result.error)) return result;
    }
    if (options.getAccessToken() === accessToken) {
      const refreshError = await refreshSession();
      if (refreshError) return { error: refreshError };
    }
    return sendOnce<T>(config);
  }

  async function sendRequest<T>(config: AxiosRequestConfig): Promise<ApiResult<T>> {
    const result = await sendWithValidToken<T>(config);
    // A refresh returns the user's current role and lounges, or ends a disabled user's session.
    if (result.error && ACCESS_CHANGE_CODES.includes(result.error.code)) void refreshSession();
    return result;
  }

  return { sendRequest, refreshSession };
}
