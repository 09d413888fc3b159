import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { SessionTokens } from '@/shared/api';
import type { SecureStorageAdapter } from '@/shared/platform/types';

import { attemptStorageOperation } from '../persistence/persistence-slice';
import type { StateAccess } from '../types';

export const REFRESH_TOKEN_KEY = 'loungeway.refreshToken';

/** The hash keeps the address out of the key, which may hold only letters, digits and `._-`. */
function getDeviceTokenKey(email: string): string {
  return `loungeway.deviceToken.${bytesToHex(sha256(email.trim().toLowerCase()))}`;
}

/** Holds the tokens outside Redux. All but the access token are persisted, in secure storage. */
export interface TokenStore {
  getAccessToken: () => string | null;
  getRefreshToken: () => string | null;
  /** The token that shows the server that this account has signed in on this tablet before. */
  loadDeviceToken: (email: string) => Promise<string | null>;
  /** Resolves to whether a refresh token was found. */
  load: () => Promise<boolean>;
  save: (session: SessionTokens) => Promise<void>;
  /** Keeps the device tokens. */
  clear: () => Promise<void>;
}

export function createTokenStore(
  storage: SecureStorageAdapter,
  { dispatch }: StateAccess,
): TokenStore {
  let accessToken: string | null = null;
  let refreshToken: string | null = null;

  return {
    getAccessToken: () => accessToken,
    getRefreshToken: () => refreshToken,
    loadDeviceToken: (email) => storage.getItem(getDeviceTokenKey(email)).catch(() => null),
    load: async () => {
      refreshToken = await storage.getItem(REFRESH_TOKEN_KEY).catch(() => null);
      return refreshToken !== null;
    },
    save: async (session) => {
      ({ accessToken, refreshToken } = session);
      await attemptStorageOperation(dispatch, 'tokens', async () => {
        await storage.setItem(REFRESH_TOKEN_KEY, session.refreshToken);
        await storage.setItem(getDeviceTokenKey(session.user.email), session.deviceToken);
      });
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
