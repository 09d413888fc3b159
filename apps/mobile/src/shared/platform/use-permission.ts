import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionAdapter, PermissionStatus } from './types';

/** `status` is null until first read, and is read again when the app returns to the foreground. */
export function usePermission(adapter: PermissionAdapter) {
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const readStatus = () => void adapter.getPermission().then(setStatus);
    readStatus();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readStatus();
    });
    return () => subscription.remove();
  }, [adapter]);

  const requestPermission = useCallback(
    () => adapter.requestPermission().then(setStatus),
    [adapter],
  );

  return { status, requestPermission };
}
