import type { ListDeskVisitsApiResponse, Visit } from '@/shared/api';

import { getNow } from '../connection/clock';
import type { Clock } from '../dependencies';
import { listChunkedValues } from '../lib/chunked-record';
import type { AppThunk } from '../types';
import { visitsDownloaded } from './visits-slice';

/** From this length, a list is applied in a task of its own, so that a scan does not wait long. */
export const LONG_LIST_VISIT_COUNT = 500;

function yieldToEventLoop(clock: Clock): Promise<void> {
  return new Promise((resolve) => clock.startTimer(resolve, 0));
}

/** Returns the visits that are no longer listed, or whose changes a database restore has lost. */
function listLostVisitIds(previousVisits: Visit[], listedVisits: Visit[]): string[] {
  const listedRevisions = new Map(listedVisits.map(({ id, revision }) => [id, revision]));
  return previousVisits
    .filter(({ id, revision }) => revision > (listedRevisions.get(id) ?? -1))
    .map(({ id }) => id);
}

/** Replaces the cached visits with the server's list. Resolves to whether it succeeded. */
export function downloadVisits(loungeId: string, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { apiClient, clock }) => {
    // A visit cached while the request is in flight may be newer than the list, so it is kept.
    const previousVisits = listChunkedValues(getState().visits.visitsById);
    const { data } = await apiClient.sendRequest<ListDeskVisitsApiResponse>({
      url: `/lounges/${loungeId}/visits`,
      signal,
    });
    if (!data) return false;
    const isLongList = data.visits.length >= LONG_LIST_VISIT_COUNT;
    if (isLongList) await yieldToEventLoop(clock);
    if (signal.aborted) return false;

    const removedIds = listLostVisitIds(previousVisits, data.visits);
    dispatch(visitsDownloaded({ ...data, removedIds, now: dispatch(getNow()).toISOString() }));
    // Another download may follow at once, as it does when the live connection becomes ready.
    if (isLongList) await yieldToEventLoop(clock);
    return true;
  };
}
