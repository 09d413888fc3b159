import { useEffect, useState } from 'react';

import { usePlatform } from './platform-context';

/** Whether the device has a network. The server may still be unreachable. */
export function useIsConnected(): boolean {
  const { connectivity } = usePlatform();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return isConnected;
}
