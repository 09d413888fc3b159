import { setupListeners } from '@reduxjs/toolkit/query';

import { createRetryingTask } from '../lib/retrying-task';
import { watchState } from '../lib/watch-state';
import { onSyncRequested } from '../sync/sync-request';
import type { SyncContext } from '../sync/types';
import {
  healthCheckUnanswered,
  networkChanged,
  selectIsOnline,
  selectNeedsHealthCheck,
} from './connection-slice';

/** Follows the network, and checks the server with back-off while it does not answer. */
export function monitorConnection(context: SyncContext): () => void {
  const { apiClient, clock, connectivity, store, writeQueue } = context;

  const healthCheckTask = createRetryingTask(clock, async () => {
    if (!selectNeedsHealthCheck(store.getState())) return true;
    const { error } = await apiClient.sendRequest({ url: '/health' });
    const isUnanswered = error?.status === null && selectNeedsHealthCheck(store.getState());
    if (isUnanswered) store.dispatch(healthCheckUnanswered());
    return !isUnanswered;
  });

  const stopFunctions = [
    setupListeners(store.dispatch, (dispatch, { onOffline, onOnline }) =>
      watchState(store, selectIsOnline, (isOnline) => {
        dispatch(isOnline ? onOnline() : onOffline());
        if (isOnline) void writeQueue.sendNow();
      }),
    ),
    watchState(store, selectNeedsHealthCheck, (isNeeded) => {
      if (isNeeded) void healthCheckTask.runNow();
    }),
    connectivity.subscribe((hasNetwork) => {
      store.dispatch(networkChanged(hasNetwork));
      if (hasNetwork) void healthCheckTask.runNow();
    }),
    onSyncRequested(context, healthCheckTask.runNow),
    healthCheckTask.stop,
  ];
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}
