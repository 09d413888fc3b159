import { api } from '@/shared/api';
import type { LiveMessage, Visit } from '@/shared/api';

import {
  downloadSettled,
  liveStatusChanged,
  selectHasNetwork,
  selectIsLive,
  selectIsOnline,
} from '../connection/connection-slice';
import type { DownloadName } from '../connection/connection-slice';
import { flightsChanged } from '../flights/flights-slice';
import { getChunkedValue } from '../lib/chunked-record';
import { createRetryingTask } from '../lib/retrying-task';
import { runWhileSelected, watchState } from '../lib/watch-state';
import { downloadPolicy } from '../policy/download-policy';
import type { AppThunk } from '../types';
import { downloadVisits } from '../visits/download-visits';
import { visitChanged } from '../visits/visits-slice';
import { openLiveConnection } from './live-connection';
import { onSyncRequested } from './sync-request';
import type { SyncContext } from './types';

/** Without live updates, for example behind a proxy that blocks WebSockets, the tablet polls. */
const FALLBACK_POLL_INTERVAL_MS = 30_000;

function receiveVisit(visit: Visit): AppThunk<void> {
  return (dispatch, getState) => {
    const cachedVisit = getChunkedValue(getState().visits.visitsById, visit.id);
    dispatch(visitChanged(visit));
    // A change to a visit that is not cached may be the review of an earlier day's visit.
    const couldHaveBeenFlagged = cachedVisit ? cachedVisit.flagged : visit.revision > 1;
    if (visit.flagged || couldHaveBeenFlagged) dispatch(api.util.invalidateTags(['review']));
  };
}

/** Keeps one lounge's policy and visits current. Returns a stop function. */
export function startLoungeSync(context: SyncContext, loungeId: string): () => void {
  const { clock, store, writeQueue } = context;
  const abortController = new AbortController();
  const { signal } = abortController;

  function createDownloadTask(name: DownloadName, download: typeof downloadPolicy) {
    return createRetryingTask(clock, async () => {
      if (!selectHasNetwork(store.getState())) return true;
      const isComplete = await store.dispatch(download(loungeId, signal));
      store.dispatch(downloadSettled({ name, hasFailed: !isComplete && !signal.aborted }));
      return isComplete;
    });
  }

  const policyTask = createDownloadTask('policy', downloadPolicy);
  const visitsTask = createDownloadTask('visits', downloadVisits);

  async function catchUp(): Promise<void> {
    await Promise.all([policyTask.runNow(), visitsTask.runNow()]);
  }

  function handleMessage(message: LiveMessage): void {
    switch (message.type) {
      case 'ready':
        store.dispatch(liveStatusChanged(true));
        store.dispatch(api.util.invalidateTags(['auth', 'lounges', 'review']));
        void writeQueue.sendNow();
        return void catchUp();
      case 'visit':
        return store.dispatch(receiveVisit(message.visit));
      case 'flights':
        return void store.dispatch(flightsChanged(message.flights));
      case 'policyChanged':
        return policyTask.request();
      case 'accessChanged':
        return void store.dispatch(api.util.invalidateTags(['auth', 'lounges']));
      case 'heartbeat':
        return undefined;
    }
  }

  function startLiveUpdates(): () => void {
    const closeConnection = openLiveConnection({
      ...context,
      loungeId,
      onMessage: handleMessage,
      onDisconnect: (reason) => {
        store.dispatch(liveStatusChanged(false));
        if (reason === 'accessDenied') handleMessage({ type: 'accessChanged' });
      },
    });
    return () => {
      closeConnection();
      store.dispatch(liveStatusChanged(false));
    };
  }

  function schedulePoll(): () => void {
    return clock.startTimer(() => {
      cancelPoll = schedulePoll();
      if (!selectIsLive(store.getState())) void catchUp();
    }, FALLBACK_POLL_INTERVAL_MS);
  }

  let cancelPoll = schedulePoll();
  const stopFunctions = [
    runWhileSelected(store, (state) => (selectIsOnline(state) ? loungeId : null), startLiveUpdates),
    watchState(store, selectIsOnline, (isOnline) => void (isOnline && catchUp())),
    onSyncRequested(context, catchUp),
    policyTask.stop,
    visitsTask.stop,
    () => cancelPoll(),
    () => abortController.abort(),
  ];
  void catchUp();

  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}
