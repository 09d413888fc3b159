import { isAxiosError } from 'axios';
import { z } from 'zod';

const fieldErrorSchema = z.object({ field: z.string(), code: z.string(), message: z.string() });

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.array(fieldErrorSchema).default([]),
});

export const apiErrorSchema = errorBodySchema.extend({
  /** The HTTP status, or null when the server did not answer. */
  status: z.number().nullable(),
  body: z.unknown(),
});

/** A failed request as a serializable value, so that it can be kept in the store. */
export type ApiError = z.infer<typeof apiErrorSchema>;

export type ApiResult<T> = { data: T; error?: undefined } | { data?: undefined; error: ApiError };

export function createApiError(status: number | null, code: string, message: string): ApiError {
  return { status, code, message, fieldErrors: [], body: null };
}

/** File downloads request an ArrayBuffer, so their JSON error body arrives undecoded. */
function decodeBody(body: unknown): unknown {
  if (!(body instanceof ArrayBuffer)) return body;
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return null;
  }
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    const parsedError = apiErrorSchema.safeParse(error);
    return parsedError.data ?? createApiError(null, 'unexpectedError', String(error));
  }
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return createApiError(null, isTimeout ? 'timeout' : 'networkError', error.message);
  }
  const { status } = error.response;
  const body = decodeBody(error.response.data);
  const parsedBody = errorBodySchema.safeParse(body);
  return parsedBody.success
    ? { ...parsedBody.data, status, body }
    : createApiError(status, 'unexpectedResponse', error.message);
}

export function isConnectionError(error: unknown): boolean {
  const { code } = toApiError(error);
  return code === 'networkError' || code === 'timeout';
}

/** Whether the same request may succeed later: no answer, 408, 429 or 5xx. */
export function isRetryableError({ status }: ApiError): boolean {
  return status === null || status === 408 || status === 429 || status >= 500;
}

export function isAuthorizationError({ status }: ApiError): boolean {
  return status === 401 || status === 403;
}

/** Returns the data of `result`, or throws an Error that has the fields of its ApiError. */
export function unwrapApiResult<T>(result: ApiResult<T>): T {
  if (result.error) throw Object.assign(new Error(result.error.message), result.error);
  return result.data;
}
