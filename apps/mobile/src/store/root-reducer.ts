import { combineSlices, createAction } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';

import { api } from '@/shared/api';

import { connectionSlice } from './connection/connection-slice';
import { flightsSlice } from './flights/flights-slice';
import { loungeSelected, loungesSlice } from './lounges/lounges-slice';
import { persistenceSlice } from './persistence/persistence-slice';
import { policySlice } from './policy/policy-slice';
import { queueSlice } from './queue/queue-slice';
import { sessionSlice } from './session/session-slice';
import { settingsSlice } from './settings/settings-slice';
import { visitsSlice } from './visits/visits-slice';

const combinedReducer = combineSlices(
  api,
  connectionSlice,
  flightsSlice,
  loungesSlice,
  persistenceSlice,
  policySlice,
  queueSlice,
  sessionSlice,
  settingsSlice,
  visitsSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export const stateRestored = createAction<Partial<RootState>>('stateRestored');

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (stateRestored.match(action)) return combinedReducer({ ...state, ...action.payload }, action);

  // Policy, flights and visits belong to one lounge: an undefined slice resets to its initial state.
  if (loungeSelected.match(action) && action.payload.id !== state?.lounges.cachedLoungeId) {
    const emptyCache = { policy: undefined, flights: undefined, visits: undefined };
    return combinedReducer({ ...state, ...emptyCache }, action);
  }
  return combinedReducer(state, action);
}
