import { createContext, useContext } from 'react';

import type { PlatformAdapters } from './types';

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatform(): PlatformAdapters {
  const adapters = useContext(PlatformContext);
  if (!adapters) throw new Error('usePlatform requires a PlatformContext ancestor.');
  return adapters;
}
