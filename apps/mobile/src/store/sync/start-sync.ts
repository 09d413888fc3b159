import { api } from '@/shared/api';

import { monitorConnection } from '../connection/monitor-connection';
import { runWhileSelected, watchState } from '../lib/watch-state';
import { selectLounge } from '../lounges/lounge-selectors';
import { hasRole } from '../session/roles';
import { selectUser } from '../session/session-slice';
import type { RootState } from '../types';
import { startLoungeSync } from './lounge-sync';
import type { SyncContext } from './types';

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
