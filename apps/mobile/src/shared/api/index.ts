export * from './api-client';
export * from './api-error';
export { FILE_TRANSFER_TIMEOUT_MS } from './base-api';
export * from './generated';
export { api } from './invalidation';
export * from './paging';
