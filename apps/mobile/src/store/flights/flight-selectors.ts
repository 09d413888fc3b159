import { createSelector } from '@reduxjs/toolkit';

import { FLIGHT_STATUS_MAX_AGE_MS } from '@/domain/flight-rules';
import type { AccessDocument } from '@/domain/types';
import type { Flight } from '@/shared/api';

import type { RootState } from '../types';
import { getFlightKey } from './flights-slice';

const NO_FLIGHTS: Flight[] = [];

export const selectFlightsByKey = (state: RootState) => state.flights.flightsByKey;

export const selectFlightChanges = (state: RootState) => state.flights.changesByKey;

export const selectFlightsRefreshedAt = (state: RootState) => state.flights.refreshedAt;

export const selectFlights = createSelector([selectFlightsByKey], (flightsByKey) =>
  Object.values(flightsByKey),
);

/** Whether the last refresh is recent enough to base a verdict on. */
export function selectAreFlightsCurrent(state: RootState, now: Date): boolean {
  const { refreshedAt } = state.flights;
  return refreshedAt !== null && now.getTime() - Date.parse(refreshedAt) < FLIGHT_STATUS_MAX_AGE_MS;
}

export function selectCurrentFlights(state: RootState, now: Date): Flight[] {
  return selectAreFlightsCurrent(state, now) ? selectFlights(state) : NO_FLIGHTS;
}

/** Returns the flight of a document or visit. Only the lounge's own airport is cached. */
export function findFlight(
  flightsByKey: Record<string, Flight>,
  {
    flightNo,
    flightDate: date,
    fromAirport,
  }: Pick<AccessDocument, 'flightNo' | 'flightDate' | 'fromAirport'>,
): Flight | null {
  const flight = flightNo === null ? undefined : flightsByKey[getFlightKey({ flightNo, date })];
  return flight && (fromAirport ?? flight.fromAirport) === flight.fromAirport ? flight : null;
}
