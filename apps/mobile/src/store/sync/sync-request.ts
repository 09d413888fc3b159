import type { AppThunk, ThunkServices } from '../types';

/** Registers `listener` for `syncNow`. Returns a function that removes it. */
export function onSyncRequested(
  { syncListeners }: ThunkServices,
  listener: () => Promise<void>,
): () => void {
  syncListeners.add(listener);
  return () => syncListeners.delete(listener);
}

/** Uploads and downloads without waiting for any back-off. Resolves when each has been tried. */
export function syncNow(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { syncListeners, writeQueue }) => {
    await Promise.all([writeQueue.sendNow(), ...[...syncListeners].map((listener) => listener())]);
  };
}
