import { createSlice, original } from '@reduxjs/toolkit';
import type { Draft, PayloadAction } from '@reduxjs/toolkit';

import type { ApiError, Visit } from '@/shared/api';

import type { QueuedWrite } from './queued-write';

export interface QueueState {
  /** Ordered by `sequence`. */
  writes: QueuedWrite[];
  /** Stored writes that failed validation on load. They stay in storage, for recovery. */
  unreadableCount: number;
  /** Why the queue is waiting to retry; null while it is moving. */
  retryCause: ApiError | null;
}

const initialState: QueueState = { writes: [], unreadableCount: 0, retryCause: null };

/** Iterating over the draft would create a proxy for each of possibly thousands of writes. */
function getWrites(state: Draft<QueueState>): QueuedWrite[] {
  return original(state.writes) ?? [];
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    writeQueued: (state, { payload: write }: PayloadAction<QueuedWrite>) => {
      state.writes = [...getWrites(state), write];
    },
    writeUpdated: (state, { payload: write }: PayloadAction<QueuedWrite>) => {
      state.writes = getWrites(state).map((other) => (other.id === write.id ? write : other));
    },
    /** `isCached` tells the visits slice whether `visit` belongs to the lounge that it caches. */
    writeStored: (
      state,
      { payload }: PayloadAction<{ writeId: string; visit: Visit; isCached: boolean }>,
    ) => {
      state.writes = getWrites(state).filter(({ id }) => id !== payload.writeId);
    },
    writeRemoved: (state, { payload: writeId }: PayloadAction<string>) => {
      state.writes = getWrites(state).filter(({ id }) => id !== writeId);
    },
    retryCauseChanged: (state, { payload: retryCause }: PayloadAction<ApiError | null>) => {
      state.retryCause = retryCause;
    },
  },
});

export const { retryCauseChanged, writeQueued, writeRemoved, writeStored, writeUpdated } =
  queueSlice.actions;
