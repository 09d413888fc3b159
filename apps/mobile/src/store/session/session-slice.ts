import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/shared/api';
import type { CurrentUser } from '@/shared/api';

export type SessionEndReason = 'expired' | 'accountDisabled';

interface SessionState {
  user: CurrentUser | null;
  /** Why the server ended the last session; null after an ordinary sign-out. */
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { user: null, endReason: null };

/** Ignores a response that arrives after its user signed out. */
function updateUser(state: SessionState, { payload: user }: { payload: CurrentUser }): void {
  if (state.user?.id === user.id) state.user = user;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload: user }: PayloadAction<CurrentUser>) => ({
      user,
      endReason: null,
    }),
    sessionEnded: (_state, { payload: endReason }: PayloadAction<SessionEndReason | null>) => ({
      user: null,
      endReason,
    }),
    userReceived: (state, action: PayloadAction<CurrentUser>) => updateUser(state, action),
  },
  extraReducers: (builder) => {
    builder.addMatcher(api.endpoints.getCurrentUser.matchFulfilled, updateUser);
  },
  selectors: {
    selectUser: (state) => state.user,
    selectSessionEndReason: (state) => state.endReason,
  },
});

export const { sessionEnded, sessionStarted, userReceived } = sessionSlice.actions;
export const { selectSessionEndReason, selectUser } = sessionSlice.selectors;
