export { PlatformContext, usePlatform } from './platform-context';
export type * from './types';
export { usePermission } from './use-permission';
