import { createSlice, freeze, original, prepareAutoBatched } from '@reduxjs/toolkit';
import type { Draft, PayloadAction } from '@reduxjs/toolkit';

import type { ApiError, Visit } from '@/shared/api';

import type { QueuedWrite } from './queued-write';

export interface QueueState {
  /** Ordered by `sequence`. */
  writes: QueuedWrite[];
  /** Stored writes that failed validation on load. They stay in storage until discarded. */
  unreadableIds: string[];
  /** Why the queue is waiting to retry; null while it is moving. */
  retryCause: ApiError | null;
}

interface StoredWrite {
  writeId: string;
  visit: Visit;
  /** Tells the visits slice whether `visit` belongs to the lounge that it caches. */
  isCached: boolean;
}

const initialState: QueueState = { writes: [], unreadableIds: [], retryCause: null };

// The queue can hold thousands of writes. Reading the original and freezing the result keeps Immer
// from visiting each of them on every change.
function replaceWrite(
  state: Draft<QueueState>,
  writeId: string,
  replacements: QueuedWrite[],
): void {
  const writes = original(state.writes) ?? [];
  const index = writes.findIndex(({ id }) => id === writeId);
  if (index === -1) return;
  // A spread copies a frozen array much faster than `slice` does.
  const updatedWrites = [...writes];
  updatedWrites.splice(index, 1, ...replacements);
  state.writes = freeze(updatedWrites);
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    writeQueued: (state, { payload: write }: PayloadAction<QueuedWrite>) => {
      state.writes = freeze([...(original(state.writes) ?? []), write]);
    },
    writeUpdated: (state, { payload: write }: PayloadAction<QueuedWrite>) => {
      replaceWrite(state, write.id, [write]);
    },
    /** Batched, so that draining a long queue does not render once per write. */
    writeStored: {
      prepare: prepareAutoBatched<StoredWrite>(),
      reducer: (state, { payload }: PayloadAction<StoredWrite>) => {
        replaceWrite(state, payload.writeId, []);
      },
    },
    writeRemoved: (state, { payload: writeId }: PayloadAction<string>) => {
      replaceWrite(state, writeId, []);
    },
    unreadableWritesRemoved: (state, { payload: writeIds }: PayloadAction<string[]>) => {
      state.unreadableIds = state.unreadableIds.filter((id) => !writeIds.includes(id));
    },
    retryCauseChanged: (state, { payload: retryCause }: PayloadAction<ApiError | null>) => {
      state.retryCause = retryCause;
    },
  },
});

export const {
  retryCauseChanged,
  unreadableWritesRemoved,
  writeQueued,
  writeRemoved,
  writeStored,
  writeUpdated,
} = queueSlice.actions;
