import type { SessionTokens } from '@/shared/api';

import type { SecureStorage } from '../dependencies';
import { attemptStorageOperation } from '../persistence/persistence-slice';
import type { StateAccess } from '../types';

export const REFRESH_TOKEN_KEY = 'loungeway.refreshToken';

/** Holds the tokens outside Redux. Only the refresh token is persisted, in secure storage. */
export interface TokenStore {
  getAccessToken: () => string | null;
  getRefreshToken: () => string | null;
  /** Resolves to whether a refresh token was found. */
  load: () => Promise<boolean>;
  save: (session: SessionTokens) => Promise<void>;
  clear: () => Promise<void>;
}

export function createTokenStore(storage: SecureStorage, { dispatch }: StateAccess): TokenStore {
  let accessToken: string | null = null;
  let refreshToken: string | null = null;

  return {
    getAccessToken: () => accessToken,
    getRefreshToken: () => refreshToken,
    load: async () => {
      refreshToken = await storage.getItem(REFRESH_TOKEN_KEY).catch(() => null);
      return refreshToken !== null;
    },
    save: async (session) => {
      ({ accessToken, refreshToken } = session);
      await attemptStorageOperation(dispatch, 'tokens', () =>
        storage.setItem(REFRESH_TOKEN_KEY, session.refreshToken),
      );
    },
    clear: async () => {
      accessToken = null;
      refreshToken = null;
      await attemptStorageOperation(dispatch, 'tokens', () =>
        storage.removeItem(REFRESH_TOKEN_KEY),
      );
    },
  };
}
