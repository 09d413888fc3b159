import { createSlice, original, prepareAutoBatched } from '@reduxjs/toolkit';
import type { Draft, PayloadAction } from '@reduxjs/toolkit';

import type { Visit } from '@/shared/api';

import { getChunkedValue, updateChunkedRecord } from '../lib/chunked-record';
import type { ChunkedRecord } from '../lib/chunked-record';
import { writeStored } from '../queue/queue-slice';
import { sessionEnded } from '../session/session-slice';

export interface VisitsState {
  /** The selected lounge's visits as the server last reported them, without queued writes. */
  visitsById: ChunkedRecord<Visit>;
  syncedAt: string | null;
}

const initialState: VisitsState = { visitsById: {}, syncedAt: null };

/** Responses and live messages may arrive out of order; the higher `revision` wins. */
function mergeVisits(state: Draft<VisitsState>, visits: Visit[], removedIds: string[] = []): void {
  const cachedVisits = updateChunkedRecord<Visit>(
    original(state.visitsById) ?? {},
    removedIds.map((id) => [id, null]),
  );
  const newerVisits = visits.filter(
    ({ id, revision }) => revision > (getChunkedValue(cachedVisits, id)?.revision ?? -1),
  );
  state.visitsById = updateChunkedRecord(
    cachedVisits,
    newerVisits.map((visit) => [visit.id, visit]),
  );
}

export const visitsSlice = createSlice({
  name: 'visits',
  initialState,
  reducers: {
    visitsDownloaded: (
      state,
      { payload }: PayloadAction<{ visits: Visit[]; removedIds: string[]; now: string }>,
    ) => {
      mergeVisits(state, payload.visits, payload.removedIds);
      state.syncedAt = payload.now;
    },
    /** Batched, so that a burst of live messages renders at most once in a frame. */
    visitChanged: {
      prepare: prepareAutoBatched<Visit>(),
      reducer: (state, { payload: visit }: PayloadAction<Visit>) => {
        mergeVisits(state, [visit]);
      },
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(writeStored, (state, { payload }) => {
        if (payload.isCached) mergeVisits(state, [payload.visit]);
      })
      .addCase(sessionEnded, () => initialState);
  },
});

export const { visitChanged, visitsDownloaded } = visitsSlice.actions;
