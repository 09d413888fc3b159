export * from './builders';
export * from './fake-server';
export { errorResponse, NO_RESPONSE, proxyErrorResponse } from './fake-transport';
export type { FakeRequest } from './fake-transport';
export * from './memory-storage';
export * from './test-dependencies';
