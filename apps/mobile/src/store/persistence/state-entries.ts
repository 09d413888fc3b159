import type { RootState } from '../types';

/** Raise this when a persisted shape changes; entries of another version are discarded on load. */
export const STATE_VERSION = 1;

export const STATE_KEY_PREFIX = 'loungeway/state/';

/** Persisted values by storage key. */
export type StateEntries = Map<string, unknown>;

export const DEVICE_KEYS = {
  settings: `${STATE_KEY_PREFIX}settings`,
  user: `${STATE_KEY_PREFIX}user`,
  lounges: `${STATE_KEY_PREFIX}lounges`,
  clockOffset: `${STATE_KEY_PREFIX}clockOffset`,
};

/** The lounge id in each key keeps an interrupted switch of lounges from mixing two caches. */
export function getCacheKeys(loungeId: string) {
  const prefix = `${STATE_KEY_PREFIX}cache/${loungeId}/`;
  return {
    partners: `${prefix}partners`,
    contracts: `${prefix}contracts`,
    voucherChunkPrefix: `${prefix}vouchers/`,
    maxUsesLeft: `${prefix}maxUsesLeft`,
    policyCheckpoint: `${prefix}policyCheckpoint`,
    flights: `${prefix}flights`,
    visitChunkPrefix: `${prefix}visits/`,
    visitsSyncedAt: `${prefix}visitsSyncedAt`,
  };
}

function listChunkEntries(prefix: string, chunks: Record<string, unknown>): [string, unknown][] {
  return Object.entries(chunks).map(([chunkKey, chunk]) => [prefix + chunkKey, chunk]);
}

function listCacheEntries(state: RootState, loungeId: string): [string, unknown][] {
  const { flights, policy, visits } = state;
  const keys = getCacheKeys(loungeId);
  return [
    ...listChunkEntries(keys.visitChunkPrefix, visits.visitsById),
    [keys.visitsSyncedAt, visits.syncedAt],
    [keys.flights, flights],
    [keys.partners, policy.partnersById],
    [keys.contracts, policy.contractsById],
    ...listChunkEntries(keys.voucherChunkPrefix, policy.vouchersByHash),
    [keys.maxUsesLeft, policy.maxUsesLeftByHash],
    // Last, so that the stored cursor is never ahead of the stored policy.
    [keys.policyCheckpoint, policy.checkpoint],
  ];
}

/** Everything that is persisted apart from the queue and the refresh token, in write order. */
export function getStateEntries(state: RootState): StateEntries {
  const { cachedLoungeId } = state.lounges;
  return new Map<string, unknown>([
    [DEVICE_KEYS.settings, state.settings],
    [DEVICE_KEYS.user, state.session.user],
    [DEVICE_KEYS.lounges, state.lounges],
    [DEVICE_KEYS.clockOffset, state.connection.clockOffsetMs],
    ...(cachedLoungeId ? listCacheEntries(state, cachedLoungeId) : []),
  ]);
}

/** Whether `getStateEntries` could differ between the two states. */
export function hasPersistedChange(previous: RootState, current: RootState): boolean {
  const sliceNames = [
    'settings',
    'session',
    'lounges',
    'connection',
    'policy',
    'flights',
    'visits',
  ] as const;
  return sliceNames.some((name) => previous[name] !== current[name]);
}
