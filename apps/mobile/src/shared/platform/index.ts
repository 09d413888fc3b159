export { PlatformContext, usePlatform } from './platform-context';
export type * from './types';
export { UnsupportedReaderError } from './unsupported-reader-error';
export { useIsConnected } from './use-is-connected';
export { usePermission } from './use-permission';
