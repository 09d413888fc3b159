import { getAdapter } from 'axios';

import { createAppStore } from '../create-store';
import type { KeyValueStorage, StoreDependencies } from '../dependencies';
import type { AppStore, RootState } from '../types';

export interface TestTablet {
  dispatch: AppStore['dispatch'];
  select: <Value>(selector: (state: RootState) => Value) => Value;
  setNetwork: (hasNetwork: boolean) => void;
  /** Ends the app as a crash does, in the middle of whatever it was doing. */
  kill: () => void;
  /** Kills the app and starts it again on the same storage. */
  restart: () => Promise<void>;
}

/** One run of the app. Once it is killed, it reaches neither the storage nor the server. */
async function launchApp(dependencies: StoreDependencies) {
  let isKilled = false;

  function guard<Args extends unknown[], Result>(operation: (...args: Args) => Promise<Result>) {
    return (...args: Args) =>
      isKilled ? new Promise<Result>(() => undefined) : operation(...args);
  }

  const { httpAdapter = getAdapter('http'), secureStorage } = dependencies;
  const storage: KeyValueStorage = {
    ...dependencies.storage,
    multiSet: guard((entries) => dependencies.storage.multiSet(entries)),
    multiRemove: guard((keys) => dependencies.storage.multiRemove(keys)),
  };
  const runtime = createAppStore({
    ...dependencies,
    storage,
    secureStorage: {
      ...secureStorage,
      setItem: guard(secureStorage.setItem),
      removeItem: guard(secureStorage.removeItem),
    },
    httpAdapter: guard(httpAdapter),
  });
  await runtime.start();

  return {
    store: runtime.store,
    kill: () => {
      isKilled = true;
      runtime.stop();
    },
  };
}

/** Runs the store without React, as a tablet that can lose its network and be restarted. */
export async function startTestTablet(
  dependencies: Omit<StoreDependencies, 'connectivity'>,
): Promise<TestTablet> {
  const networkListeners = new Set<(hasNetwork: boolean) => void>();
  let isConnected = true;

  const allDependencies: StoreDependencies = {
    ...dependencies,
    connectivity: {
      subscribe: (listener) => {
        networkListeners.add(listener);
        listener(isConnected);
        return () => networkListeners.delete(listener);
      },
    },
  };
  let app = await launchApp(allDependencies);

  return {
    get dispatch() {
      return app.store.dispatch;
    },
    select: (selector) => selector(app.store.getState()),
    setNetwork: (hasNetwork) => {
      isConnected = hasNetwork;
      networkListeners.forEach((listener) => listener(hasNetwork));
    },
    kill: () => app.kill(),
    restart: async () => {
      app.kill();
      app = await launchApp(allDependencies);
    },
  };
}
