import { AxiosError } from 'axios';
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';

/** A parsed JSON value. Handlers and assertions know which shape their route has. */
type Json = ReturnType<typeof JSON.parse>;

export interface FakeRequest {
  params: Record<string, string>;
  query: Record<string, Json>;
  body: Json;
  accessToken: string | null;
}

export type RouteHandler = (request: FakeRequest) => unknown;

class ErrorResponse extends Error {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {
    super(`HTTP ${status}`);
  }
}

/** Return or throw this in a handler to answer with an error body. */
export function errorResponse(status: number, code: string, fields: object = {}): Error {
  return new ErrorResponse(status, { code, message: code, fieldErrors: [], ...fields });
}

/** Return or throw this in a handler to answer as a proxy does, without the API's error body. */
export function proxyErrorResponse(status: number): Error {
  return new ErrorResponse(status, '<html>Error</html>');
}

/** Return or throw this in a handler to leave the request unanswered. */
export const NO_RESPONSE = new Error('No response');

/** Returns the path parameters if `route` ("GET /partners/:id") matches `target`, else null. */
function matchRoute(route: string, target: string): Record<string, string> | null {
  const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(target);
  return match && { ...match.groups };
}

function readRequest(config: InternalAxiosRequestConfig): Omit<FakeRequest, 'params'> {
  const isJson = String(config.headers['Content-Type']).includes('json');
  return {
    query: JSON.parse(JSON.stringify(config.params ?? {})),
    body: isJson && config.data ? JSON.parse(config.data) : config.data,
    accessToken: config.headers.Authorization?.toString().replace('Bearer ', '') ?? null,
  };
}

function encodeBody(body: unknown, { responseType }: InternalAxiosRequestConfig): unknown {
  if (body instanceof ArrayBuffer) return body;
  if (body instanceof Uint8Array) return body.slice().buffer;
  const text = JSON.stringify(body ?? null);
  return responseType === 'arraybuffer'
    ? Uint8Array.from(new TextEncoder().encode(text)).buffer
    : text;
}

/** An axios adapter that answers from registered routes. The route registered last wins. */
export function createFakeTransport(getServerTimeMs: () => number) {
  const routes: { route: string; handler: RouteHandler }[] = [];
  const requestLog: (Omit<FakeRequest, 'params'> & { target: string })[] = [];
  let isOffline = false;

  async function handleRequest(config: InternalAxiosRequestConfig): Promise<unknown> {
    if (isOffline) return NO_RESPONSE;
    const target = `${config.method?.toUpperCase()} ${config.url}`;
    const request = readRequest(config);
    requestLog.push({ ...request, target });
    for (const { route, handler } of routes) {
      const params = matchRoute(route, target);
      if (params) return handler({ ...request, params });
    }
    return errorResponse(404, 'notFound');
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const result = await handleRequest(config).catch((error: unknown) => error);
    if (result === NO_RESPONSE) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (result instanceof Error && !(result instanceof ErrorResponse)) throw result;

    const isError = result instanceof ErrorResponse;
    const response: AxiosResponse = {
      status: isError ? result.status : 200,
      statusText: '',
      data: encodeBody(isError ? result.body : result, config),
      headers: { 'x-server-time': new Date(getServerTimeMs()).toISOString() },
      config,
    };
    if (isError) throw new AxiosError(result.message, 'ERR_BAD_RESPONSE', config, null, response);
    return response;
  };

  return {
    httpAdapter,
    /** Registers a handler or a fixed response. Returns a function that removes it again. */
    on(route: string, response: RouteHandler | object | null): () => void {
      const handler = typeof response === 'function' ? (response as RouteHandler) : () => response;
      const entry = { route, handler };
      routes.unshift(entry);
      return () => void routes.splice(routes.indexOf(entry), 1);
    },
    getRequests: (route: string): FakeRequest[] =>
      requestLog.flatMap(({ target, ...request }) => {
        const params = matchRoute(route, target);
        return params ? [{ ...request, params }] : [];
      }),
    setOffline(value: boolean): void {
      isOffline = value;
    },
    isOffline: () => isOffline,
  };
}
