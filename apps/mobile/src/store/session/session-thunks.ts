import { api, unwrapApiResult } from '@/shared/api';
import type { ApiError, Login, SessionTokens } from '@/shared/api';

import type { AppThunk } from '../types';
import { sessionEnded, sessionStarted } from './session-slice';
import type { SessionEndReason } from './session-slice';

// Credentials and tokens are sent with the client, not with a mutation, to keep them out of actions.

export function startSession(session: SessionTokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    await tokenStore.save(session);
    dispatch(sessionStarted(session.user));
  };
}

/** Rejects with an ApiError. */
export function signIn(credentials: Omit<Login, 'deviceToken'>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, tokenStore }) => {
    const deviceToken = await tokenStore.loadDeviceToken(credentials.email);
    const result = await apiClient.sendRequest<SessionTokens>({
      method: 'POST',
      url: '/auth/login',
      data: { ...credentials, deviceToken },
    });
    await dispatch(startSession(unwrapApiResult(result)));
  };
}

function endSession(reason: SessionEndReason | null): AppThunk<Promise<void>> {
  return (dispatch, _getState, { tokenStore }) => {
    const tokensCleared = tokenStore.clear();
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
    return tokensCleared;
  };
}

export function endRejectedSession(error: ApiError): AppThunk<Promise<void>> {
  return endSession(error.code === 'accountDisabled' ? 'accountDisabled' : 'expired');
}

/** Signs out on the tablet at once; the server is told if it can be reached. Keeps the queue. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, tokenStore }) => {
    const refreshToken = tokenStore.getRefreshToken();
    await dispatch(endSession(null));
    if (refreshToken) {
      void apiClient.sendRequest({ method: 'POST', url: '/auth/logout', data: { refreshToken } });
    }
  };
}
