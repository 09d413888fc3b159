import { setupListeners } from '@reduxjs/toolkit/query';

import { api } from '@/shared/api';

import { networkChanged, selectHasNetwork, selectIsOnline } from '../connection/connection-slice';
import { createRetryingTask } from '../lib/retrying-task';
import { runWhileSelected, watchState } from '../lib/watch-state';
import { selectLounge } from '../lounges/lounge-selectors';
import { hasRole } from '../session/roles';
import { selectUser } from '../session/session-slice';
import type { RootState } from '../types';
import { startLoungeSync } from './lounge-sync';
import { onSyncRequested } from './sync-request';
import type { SyncContext } from './types';

/** Follows the network, and probes the server with back-off while it does not answer. */
function monitorConnection(context: SyncContext): () => void {
  const { apiClient, clock, connectivity, store, writeQueue } = context;
  const isProbeNeeded = (state: RootState) => selectHasNetwork(state) && !selectIsOnline(state);

  const probeTask = createRetryingTask(clock, async () => {
    if (isProbeNeeded(store.getState())) await apiClient.sendRequest({ url: '/health' });
    return !isProbeNeeded(store.getState());
  });

  const stopFunctions = [
    setupListeners(store.dispatch, (dispatch, { onOffline, onOnline }) =>
      watchState(store, selectIsOnline, (isOnline) => {
        dispatch(isOnline ? onOnline() : onOffline());
        if (isOnline) void writeQueue.sendNow();
        else probeTask.scheduleRetry();
      }),
    ),
    connectivity.subscribe((hasNetwork) => {
      store.dispatch(networkChanged(hasNetwork));
      if (hasNetwork) void probeTask.runNow();
    }),
    onSyncRequested(context, probeTask.runNow),
    probeTask.stop,
  ];
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}

/** The subscriptions make the query cache refetch the user and the lounges on invalidation. */
function startUserSync({ store, writeQueue }: SyncContext): () => void {
  const subscriptions = [
    store.dispatch(api.endpoints.getCurrentUser.initiate()),
    store.dispatch(api.endpoints.listLounges.initiate()),
  ];
  const selectAssignments = (state: RootState) => selectUser(state)?.loungeIds.join();
  const stopWatching = watchState(store, selectAssignments, () => void writeQueue.sendNow());
  void writeQueue.sendNow();

  return () => {
    stopWatching();
    subscriptions.forEach((subscription) => subscription.unsubscribe());
  };
}

function startReviewCountSync({ store }: SyncContext, loungeId: string): () => void {
  return store.dispatch(api.endpoints.countFlaggedVisits.initiate({ loungeId })).unsubscribe;
}

const selectUserId = (state: RootState) => selectUser(state)?.id ?? null;

const selectLoungeId = (state: RootState) => selectLounge(state)?.id ?? null;

const selectReviewedLoungeId = (state: RootState) =>
  hasRole(selectUser(state), 'supervisor') ? selectLoungeId(state) : null;

/** Starts all background communication with the server. Returns a stop function. */
export function startSync(context: SyncContext): () => void {
  const { store } = context;
  const stopFunctions = [
    monitorConnection(context),
    runWhileSelected(store, selectUserId, () => startUserSync(context)),
    runWhileSelected(store, selectLoungeId, (loungeId) => startLoungeSync(context, loungeId)),
    runWhileSelected(store, selectReviewedLoungeId, (id) => startReviewCountSync(context, id)),
  ];
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}
