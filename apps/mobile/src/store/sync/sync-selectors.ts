import { createSelector } from '@reduxjs/toolkit';

import { api, isAuthorizationError } from '@/shared/api';

import { selectIsLive, selectIsOnline } from '../connection/connection-slice';
import { selectHasStorageFailure } from '../persistence/persistence-slice';
import {
  selectNextWrite,
  selectPendingWrites,
  selectRejectedWrites,
  selectUnconfirmedWrites,
  selectUnreadableWriteCount,
} from '../queue/queue-selectors';
import type { RootState } from '../types';

/** The time up to which both the policy and the visits are known; null if either never was. */
function selectLastSyncedAt(state: RootState): string | null {
  const policySyncedAt = state.policy.checkpoint.syncedAt;
  const visitsSyncedAt = state.visits.syncedAt;
  if (policySyncedAt === null || visitsSyncedAt === null) return null;
  return policySyncedAt < visitsSyncedAt ? policySyncedAt : visitsSyncedAt;
}

export function selectHasSynced(state: RootState): boolean {
  return selectLastSyncedAt(state) !== null;
}

function selectAttentionCount(state: RootState): number {
  const writeCount = selectRejectedWrites(state).length + selectUnconfirmedWrites(state).length;
  return writeCount + selectUnreadableWriteCount(state);
}

export const selectSyncStatus = createSelector(
  [
    selectIsOnline,
    selectIsLive,
    (state: RootState) => selectPendingWrites(state).length,
    selectAttentionCount,
    selectLastSyncedAt,
    selectHasStorageFailure,
  ],
  (isOnline, isLive, pendingCount, attentionCount, lastSyncedAt, hasStorageFailure) => ({
    isOnline,
    isLive,
    pendingCount,
    attentionCount,
    lastSyncedAt,
    hasStorageFailure,
  }),
);

export type SyncStatus = ReturnType<typeof selectSyncStatus>;

/** Why pending writes are not being sent although the server answers; null if they are. */
export function selectQueueDelay(state: RootState): 'unauthorized' | 'serverFailure' | null {
  const { retryCause } = state.queue;
  if (selectPendingWrites(state).length === 0) return null;
  if (!selectNextWrite(state)) return 'unauthorized';
  if (!retryCause) return null;
  return isAuthorizationError(retryCause) ? 'unauthorized' : 'serverFailure';
}

const selectReviewCountSelector = createSelector(
  [(state: RootState) => state.lounges.selectedLoungeId],
  (loungeId) => (loungeId ? api.endpoints.countFlaggedVisits.select({ loungeId }) : null),
);

/** The selected lounge's flagged visits; 0 for an agent, who can't review them. */
export function selectReviewCount(state: RootState): number {
  return selectReviewCountSelector(state)?.(state).data?.count ?? 0;
}
