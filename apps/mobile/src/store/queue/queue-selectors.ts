import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { selectUser } from '../session/session-slice';
import type { RootState } from '../types';
import type { QueuedWrite } from './queued-write';

type WriteGroups = Record<'effective' | 'pending' | 'rejected' | 'unconfirmed', QueuedWrite[]>;

/** One pass for all groups, because it runs for every render while a long queue drains. */
function groupWrites(writes: QueuedWrite[]): WriteGroups {
  const groups: WriteGroups = { effective: [], pending: [], rejected: [], unconfirmed: [] };
  for (const write of writes) {
    const { status } = write;
    if (status === 'confirmed' || status === 'rejected') groups.effective.push(write);
    if (status === 'confirmed' || status === 'interrupted') groups.pending.push(write);
    if (status === 'rejected') groups.rejected.push(write);
    if (status === 'unconfirmed') groups.unconfirmed.push(write);
  }
  return groups;
}

const selectWriteGroups = createSelector([(state: RootState) => state.queue.writes], groupWrites, {
  memoize: lruMemoize,
});

/** The writes that happened at the desk, whether or not the server will accept them. */
export const selectEffectiveWrites = (state: RootState) => selectWriteGroups(state).effective;
export const selectPendingWrites = (state: RootState) => selectWriteGroups(state).pending;
export const selectRejectedWrites = (state: RootState) => selectWriteGroups(state).rejected;
export const selectUnconfirmedWrites = (state: RootState) => selectWriteGroups(state).unconfirmed;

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
