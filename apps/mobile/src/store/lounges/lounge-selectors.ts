import { createSelector } from '@reduxjs/toolkit';

import { selectUser } from '../session/session-slice';
import type { RootState } from '../types';

export const selectAssignedLounges = createSelector(
  [(state: RootState) => state.lounges.lounges, selectUser],
  (lounges, user) => lounges.filter(({ id }) => user?.loungeIds.includes(id)),
);

/** The selected lounge, or null when there is none or the user may no longer work in it. */
export const selectLounge = createSelector(
  [selectAssignedLounges, (state: RootState) => state.lounges.selectedLoungeId],
  (lounges, selectedLoungeId) =>
    lounges.find(({ id, lat }) => id === selectedLoungeId && lat !== null) ?? null,
);
