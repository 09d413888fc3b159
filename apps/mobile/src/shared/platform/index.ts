export { PlatformContext, usePlatform } from './platform-context';
export type * from './types';
export { UnsupportedReaderError } from './unsupported-reader-error';
export { usePermission } from './use-permission';
