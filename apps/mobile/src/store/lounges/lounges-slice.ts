import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/shared/api';
import type { Lounge } from '@/shared/api';

import { sessionEnded } from '../session/session-slice';

export interface LoungesState {
  /** The last response of `GET /lounges`, kept for use offline. */
  lounges: Lounge[];
  selectedLoungeId: string | null;
  /** The lounge whose policy, flights and visits are cached. It outlasts the selection. */
  cachedLoungeId: string | null;
}

const initialState: LoungesState = { lounges: [], selectedLoungeId: null, cachedLoungeId: null };

export const loungesSlice = createSlice({
  name: 'lounges',
  initialState,
  reducers: {
    loungeSelected: (state, { payload: lounge }: PayloadAction<Lounge>) => {
      const index = state.lounges.findIndex(({ id }) => id === lounge.id);
      state.lounges[index === -1 ? state.lounges.length : index] = lounge;
      state.selectedLoungeId = lounge.id;
      state.cachedLoungeId = lounge.id;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionEnded, ({ cachedLoungeId }) => ({ ...initialState, cachedLoungeId }))
      .addMatcher(api.endpoints.listLounges.matchFulfilled, (state, { payload }) => {
        state.lounges = payload;
      });
  },
});

export const { loungeSelected } = loungesSlice.actions;
