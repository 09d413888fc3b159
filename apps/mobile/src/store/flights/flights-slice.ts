import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/shared/api';
import type { Flight } from '@/shared/api';

import { compareFlights } from './flight-changes';
import type { FlightChanges } from './flight-changes';

export interface FlightsState {
  flightsByKey: Record<string, Flight>;
  changesByKey: Record<string, FlightChanges>;
  /** When the whole list was last downloaded. */
  refreshedAt: string | null;
  /** When the list was last requested, for the rate limit. */
  requestedAt: string | null;
}

const initialState: FlightsState = {
  flightsByKey: {},
  changesByKey: {},
  refreshedAt: null,
  requestedAt: null,
};

export function getFlightKey({ flightNo, date }: Pick<Flight, 'flightNo' | 'date'>): string {
  return `${flightNo}/${date}`;
}

/** A response and a live message may arrive out of order; the later `fetchedAt` wins. */
function upsertFlights(state: FlightsState, flights: Flight[]): void {
  for (const flight of flights) {
    const key = getFlightKey(flight);
    const cachedFlight = state.flightsByKey[key];
    if (cachedFlight && Date.parse(flight.fetchedAt) < Date.parse(cachedFlight.fetchedAt)) continue;

    const changes = cachedFlight ? compareFlights(cachedFlight, flight) : {};
    if (Object.keys(changes).length > 0) {
      state.changesByKey[key] = { ...state.changesByKey[key], ...changes };
    }
    state.flightsByKey[key] = flight;
  }
}

export const flightsSlice = createSlice({
  name: 'flights',
  initialState,
  reducers: {
    flightRequestTimeChanged: (state, { payload: requestedAt }: PayloadAction<string | null>) => {
      state.requestedAt = requestedAt;
    },
    flightsDownloaded: (
      state,
      { payload }: PayloadAction<{ flights: Flight[]; removedKeys: string[]; now: string }>,
    ) => {
      for (const key of payload.removedKeys) {
        delete state.flightsByKey[key];
        delete state.changesByKey[key];
      }
      upsertFlights(state, payload.flights);
      state.refreshedAt = payload.now;
    },
    flightsChanged: (state, { payload: flights }: PayloadAction<Flight[]>) => {
      upsertFlights(state, flights);
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(api.endpoints.setFlight.matchFulfilled, (state, { payload: flight }) => {
      upsertFlights(state, [flight]);
    });
  },
});

export const { flightRequestTimeChanged, flightsChanged, flightsDownloaded } = flightsSlice.actions;
