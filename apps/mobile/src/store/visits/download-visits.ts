import type { ListDeskVisitsApiResponse } from '@/shared/api';

import { getNow } from '../connection/clock';
import { listChunkedValues } from '../lib/chunked-record';
import type { AppThunk } from '../types';
import { visitsDownloaded } from './visits-slice';

/** From this length, parsing a list and applying it are too much work for one task. */
export const LONG_LIST_VISIT_COUNT = 500;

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
    if (data.visits.length >= LONG_LIST_VISIT_COUNT) {
      // Yields to the event loop, so that a scan or another response is handled in between.
      await new Promise<void>((resolve) => clock.startTimer(resolve, 0));
    }
    if (signal.aborted) return false;

    const listedIds = new Set(data.visits.map(({ id }) => id));
    const removedIds = previousVisits.map(({ id }) => id).filter((id) => !listedIds.has(id));
    dispatch(visitsDownloaded({ ...data, removedIds, now: dispatch(getNow()).toISOString() }));
    return true;
  };
}
