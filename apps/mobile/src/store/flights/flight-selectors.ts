import { createSelector } from '@reduxjs/toolkit';

import { FLIGHT_STATUS_MAX_AGE_MS } from '@/domain/flight-rules';
import type { Flight } from '@/shared/api';

import type { RootState } from '../types';

const NO_FLIGHTS: Flight[] = [];

export const selectFlightsByKey = (state: RootState) => state.flights.flightsByKey;

export const selectFlightChanges = (state: RootState) => state.flights.changesByKey;

export const selectFlightsRefreshedAt = (state: RootState) => state.flights.refreshedAt;

export const selectFlights = createSelector([selectFlightsByKey], (flightsByKey) =>
  Object.values(flightsByKey),
);

/** The flights to base a verdict on: none once the last refresh is too old. */
export function selectCurrentFlights(state: RootState, now: Date): Flight[] {
  const { refreshedAt } = state.flights;
  const isCurrent =
    refreshedAt !== null && now.getTime() - Date.parse(refreshedAt) < FLIGHT_STATUS_MAX_AGE_MS;
  return isCurrent ? selectFlights(state) : NO_FLIGHTS;
}
