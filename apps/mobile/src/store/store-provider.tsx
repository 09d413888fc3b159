import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { createAppStore } from './create-store';
import type { StoreDependencies } from './dependencies';
import { createWebSocket, systemClock } from './system-dependencies';
import type { AppStore } from './types';

const defaultDependencies = {
  storage: AsyncStorage,
  clock: systemClock,
  createSocket: createWebSocket,
  generateId: randomUUID,
};

type DefaultedKey = keyof typeof defaultDependencies;

export type StoreProviderDependencies = Omit<StoreDependencies, DefaultedKey> &
  Partial<Pick<StoreDependencies, DefaultedKey>>;

interface StoreProviderProps {
  /** Read once, on mount. */
  dependencies: StoreProviderDependencies;
  /** Rendered until the persisted state is loaded. */
  fallback?: ReactNode;
  children: ReactNode;
}

export function StoreProvider({ dependencies, fallback = null, children }: StoreProviderProps) {
  const [initialDependencies] = useState(dependencies);
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    const runtime = createAppStore({ ...defaultDependencies, ...initialDependencies });
    let isMounted = true;
    void runtime.start().then(() => {
      if (isMounted) setStore(runtime.store);
    });
    return () => {
      isMounted = false;
      runtime.stop();
    };
  }, [initialDependencies]);

  return store ? <Provider store={store}>{children}</Provider> : fallback;
}
