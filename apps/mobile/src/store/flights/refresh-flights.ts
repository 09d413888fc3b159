import type { ListFlightsApiResponse } from '@/shared/api';

import { getNow } from '../connection/clock';
import { selectLounge } from '../lounges/lounge-selectors';
import type { AppThunk } from '../types';
import { flightRequestTimeChanged, flightsDownloaded, getFlightKey } from './flights-slice';

const MIN_REQUEST_INTERVAL_MS = 5 * 60_000;

function isRequestDue(requestedAt: string | null, now: Date): boolean {
  // The absolute value keeps a clock that was set back from blocking requests.
  return (
    requestedAt === null ||
    Math.abs(now.getTime() - Date.parse(requestedAt)) >= MIN_REQUEST_INTERVAL_MS
  );
}

/** Downloads the airport's departures, unless they were requested in the last 5 minutes. */
export function refreshFlights(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const loungeId = selectLounge(getState())?.id;
    const { flightsByKey, requestedAt } = getState().flights;
    const now = dispatch(getNow());
    if (!loungeId || !isRequestDue(requestedAt, now)) return;

    dispatch(flightRequestTimeChanged(now.toISOString()));
    const { data, error } = await apiClient.sendRequest<ListFlightsApiResponse>({
      url: '/flights',
      params: { loungeId },
    });
    if (getState().lounges.cachedLoungeId !== loungeId) return;

    if (error) {
      // A request that did not reach the server does not count toward the limit.
      if (error.status === null) dispatch(flightRequestTimeChanged(requestedAt));
      return;
    }
    const listedKeys = new Set(data.flights.map(getFlightKey));
    const removedKeys = Object.keys(flightsByKey).filter((key) => !listedKeys.has(key));
    dispatch(flightsDownloaded({ ...data, removedKeys, now: dispatch(getNow()).toISOString() }));
  };
}
