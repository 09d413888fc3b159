import { configureStore } from '@reduxjs/toolkit';

import { api, createApiClient } from '@/shared/api';

import { recordServerResponse } from './connection/clock';
import { requestUnanswered } from './connection/connection-slice';
import type { StoreDependencies } from './dependencies';
import { loadState } from './persistence/load-state';
import { createPersistor } from './persistence/persistor';
import { createQueueStorage } from './queue/queue-storage';
import { createWriteQueue } from './queue/write-queue';
import { rootReducer, stateRestored } from './root-reducer';
import { userReceived } from './session/session-slice';
import { endRejectedSession } from './session/session-thunks';
import { createTokenStore } from './session/token-store';
import { startSync } from './sync/start-sync';
import type { AppStore, StateAccess, ThunkServices } from './types';

/** One frame. */
const BATCH_DELAY_MS = 16;
/** Each render reads every visit and queued write, so one per frame would slow a long drain. */
const DRAIN_BATCH_DELAY_MS = 100;
const LONG_QUEUE_WRITE_COUNT = 20;

export interface StoreRuntime {
  store: AppStore;
  /** Loads the persisted state, then starts persistence and synchronization. */
  start: () => Promise<void>;
  stop: () => void;
  /** Resolves once every change so far has been written to storage. */
  flush: () => Promise<void>;
}

export function createAppStore(dependencies: StoreDependencies): StoreRuntime {
  const { apiUrl, clock, generateId, httpAdapter, secureStorage, storage } = dependencies;
  const stateAccess: StateAccess = {
    getState: () => store.getState(),
    dispatch: (action) => store.dispatch(action),
  };
  const tokenStore = createTokenStore(secureStorage, stateAccess);
  const persistor = createPersistor(storage, stateAccess);
  const queueStorage = createQueueStorage(storage, stateAccess);

  const apiClient = createApiClient({
    baseUrl: apiUrl,
    adapter: httpAdapter,
    getAccessToken: tokenStore.getAccessToken,
    getRefreshToken: tokenStore.getRefreshToken,
    onSessionRefreshed: (session) => {
      store.dispatch(userReceived(session.user));
      return tokenStore.save(session);
    },
    onSessionRejected: (error) => void store.dispatch(endRejectedSession(error)),
    getDeviceTimeMs: clock.getDeviceTimeMs,
    onResponse: (timing) => store.dispatch(recordServerResponse(timing)),
    onNoResponse: () => store.dispatch(requestUnanswered()),
  });

  const writeQueue = createWriteQueue({
    ...stateAccess,
    apiClient,
    clock,
    persistor,
    queueStorage,
  });
  const services: ThunkServices = {
    apiClient,
    clock,
    tokenStore,
    writeQueue,
    generateId,
    syncListeners: new Set(),
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state, tens of thousands of vouchers, on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: 'callback', queueNotification } }),
  });

  /** Schedules the rendering and persisting of batched actions. */
  function queueNotification(notify: () => void): void {
    const isDraining = store.getState().queue.writes.length > LONG_QUEUE_WRITE_COUNT;
    clock.startTimer(notify, isDraining ? DRAIN_BATCH_DELAY_MS : BATCH_DELAY_MS);
  }

  let isStopped = false;
  let stopFunctions: (() => void)[] = [];

  async function start(): Promise<void> {
    const [hasRefreshToken, queue] = await Promise.all([tokenStore.load(), queueStorage.load()]);
    const { state, storedEntries } = await loadState(storage, hasRefreshToken);
    if (isStopped) return;
    if (!state.session?.user) await tokenStore.clear();
    store.dispatch(stateRestored({ ...state, queue }));
    persistor.start(storedEntries);
    stopFunctions = [
      store.subscribe(() => void persistor.flush()),
      startSync({ ...dependencies, ...services, store }),
    ];
  }

  function stop(): void {
    isStopped = true;
    stopFunctions.forEach((stopFunction) => stopFunction());
    writeQueue.stop();
    persistor.stop();
    store.dispatch(api.util.resetApiState());
  }

  async function flush(): Promise<void> {
    await persistor.flush();
    await queueStorage.flush();
  }

  return { store, start, stop, flush };
}
