import { createSlice, prepareAutoBatched } from '@reduxjs/toolkit';
import type { PayloadAction, UnknownAction } from '@reduxjs/toolkit';

type StorageArea = 'queue' | 'cache' | 'tokens';
type StorageResult = { area: StorageArea; hasFailed: boolean };

/** For each area, whether its last storage operation failed. */
const initialState: Record<StorageArea, boolean> = { queue: false, cache: false, tokens: false };

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState,
  reducers: {
    /** Batched, because it follows every storage operation and rarely changes anything. */
    storageOperationSettled: {
      prepare: prepareAutoBatched<StorageResult>(),
      reducer: (state, { payload }: PayloadAction<StorageResult>) => {
        state[payload.area] = payload.hasFailed;
      },
    },
  },
  selectors: {
    selectHasStorageFailure: (state) => Object.values(state).includes(true),
  },
});

export const { selectHasStorageFailure } = persistenceSlice.selectors;

/** Runs `operation` and records a failure for the Sync screen. Resolves to whether it succeeded. */
export async function attemptStorageOperation(
  dispatch: (action: UnknownAction) => void,
  area: StorageArea,
  operation: () => Promise<void>,
): Promise<boolean> {
  const hasFailed = await operation().then(
    () => false,
    () => true,
  );
  dispatch(persistenceSlice.actions.storageOperationSettled({ area, hasFailed }));
  return !hasFailed;
}
