import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { ApiClient } from '@/shared/api';

import type { Clock } from './dependencies';
import type { WriteQueue } from './queue/write-queue';
import type { RootState } from './root-reducer';
import type { TokenStore } from './session/token-store';

/** The extra argument of every thunk. */
export interface ThunkServices {
  apiClient: ApiClient;
  clock: Clock;
  tokenStore: TokenStore;
  writeQueue: WriteQueue;
  /** The running downloads that `syncNow` triggers. */
  syncListeners: Set<() => Promise<void>>;
  generateId: () => string;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;

/** The store as seen by the services that must exist before it does. */
export interface StateAccess {
  getState: () => RootState;
  dispatch: (action: UnknownAction) => void;
}

export type { RootState };
