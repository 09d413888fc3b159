import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { selectUser } from '../session/session-slice';
import type { RootState } from '../types';
import type { QueuedWrite, WriteStatus } from './queued-write';

function createStatusSelector(...statuses: WriteStatus[]) {
  return createSelector(
    [(state: RootState) => state.queue.writes],
    (writes) => writes.filter(({ status }) => statuses.includes(status)),
    { memoize: lruMemoize },
  );
}

/** The writes that happened at the desk, whether or not the server will accept them. */
export const selectEffectiveWrites = createStatusSelector('confirmed', 'rejected');
export const selectPendingWrites = createStatusSelector('confirmed', 'interrupted');
export const selectRejectedWrites = createStatusSelector('rejected');
export const selectUnconfirmedWrites = createStatusSelector('unconfirmed');

export const selectUnreadableWriteCount = (state: RootState) => state.queue.unreadableIds.length;

export function selectWriteById(state: RootState, writeId: string): QueuedWrite | undefined {
  return state.queue.writes.find(({ id }) => id === writeId);
}

/** A write for a lounge that the user is not assigned to waits for a user who is. */
export function selectIsSendable(state: RootState, { status, visit }: QueuedWrite): boolean {
  const needsRequest = status !== 'rejected' && status !== 'unconfirmed';
  return needsRequest && (selectUser(state)?.loungeIds.includes(visit.loungeId) ?? false);
}

export function selectNextWrite(state: RootState): QueuedWrite | undefined {
  return state.queue.writes.find((write) => selectIsSendable(state, write));
}
