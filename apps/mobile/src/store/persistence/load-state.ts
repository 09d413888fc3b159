import { z } from 'zod';

import { connectionSlice } from '../connection/connection-slice';
import type { KeyValueStorage } from '../dependencies';
import type { ChunkedRecord } from '../lib/chunked-record';
import { splitIntoBatches } from '../lib/split-into-batches';
import type { PolicyState } from '../policy/policy-slice';
import { settingsSchema } from '../settings/settings-slice';
import type { RootState } from '../types';
import type { VisitsState } from '../visits/visits-slice';
import {
  contractsSchema,
  flightsStateSchema,
  instantSchema,
  loungesStateSchema,
  partnersSchema,
  policyCheckpointSchema,
  userSchema,
  visitChunkSchema,
  voucherChunkSchema,
} from './cache-schemas';
import { parseEnvelope } from './envelope';
import { DEVICE_KEYS, getCacheKeys, STATE_KEY_PREFIX, STATE_VERSION } from './state-entries';
import type { StateEntries } from './state-entries';

const READ_BATCH_SIZE = 32;

/** An entry that can't be read or parsed is present, with the value undefined. */
async function readEntries(storage: KeyValueStorage): Promise<StateEntries> {
  const allKeys = await storage.getAllKeys().catch(() => []);
  const keys = allKeys.filter((key) => key.startsWith(STATE_KEY_PREFIX));
  const entries: StateEntries = new Map(keys.map((key) => [key, undefined]));
  for (const batch of splitIntoBatches(keys, READ_BATCH_SIZE)) {
    const texts = await storage.multiGet(batch).catch(() => []);
    for (const [key, text] of texts) entries.set(key, parseEnvelope(STATE_VERSION, text));
  }
  return entries;
}

/** Replaces the entry with its validated value, so that the persistor sees it as unchanged. */
function validateEntry<Value>(entries: StateEntries, key: string, schema: z.ZodType<Value>) {
  const value = schema.safeParse(entries.get(key)).data;
  if (entries.has(key)) entries.set(key, value);
  return value;
}

/** Returns the valid chunks under `prefix`. */
function validateChunks<Value>(
  entries: StateEntries,
  prefix: string,
  schema: z.ZodType<Record<string, Value>>,
): ChunkedRecord<Value> {
  const chunks: ChunkedRecord<Value> = {};
  for (const key of [...entries.keys()].filter((entryKey) => entryKey.startsWith(prefix))) {
    const chunk = validateEntry(entries, key, schema);
    if (chunk) chunks[key.slice(prefix.length)] = chunk;
  }
  return chunks;
}

/** All or nothing: a download from the stored cursor would never restore a missing part. */
function restorePolicy(entries: StateEntries, loungeId: string): PolicyState | undefined {
  const keys = getCacheKeys(loungeId);
  const partnersById = validateEntry(entries, keys.partners, partnersSchema);
  const contractsById = validateEntry(entries, keys.contracts, contractsSchema);
  const checkpoint = validateEntry(entries, keys.policyCheckpoint, policyCheckpointSchema);
  const vouchersByHash = validateChunks(entries, keys.voucherChunkPrefix, voucherChunkSchema);
  const hasAllChunks = checkpoint?.voucherChunkKeys.every((key) => key in vouchersByHash);
  if (!partnersById || !contractsById || !checkpoint || !hasAllChunks) return undefined;
  return { partnersById, contractsById, vouchersByHash, checkpoint };
}

/** The valid chunks are kept, because every download lists all visits again. */
function restoreVisits(entries: StateEntries, loungeId: string): VisitsState {
  const keys = getCacheKeys(loungeId);
  return {
    visitsById: validateChunks(entries, keys.visitChunkPrefix, visitChunkSchema),
    syncedAt: validateEntry(entries, keys.visitsSyncedAt, instantSchema) ?? null,
  };
}

/**
 * Reads and validates the persisted slices. A slice that is missing or damaged is undefined in
 * `state`, so it starts from its initial state and the next download rebuilds it.
 */
export async function loadState(
  storage: KeyValueStorage,
  hasRefreshToken: boolean,
): Promise<{ state: Partial<RootState>; storedEntries: StateEntries }> {
  const entries = await readEntries(storage);
  const user = hasRefreshToken ? validateEntry(entries, DEVICE_KEYS.user, userSchema) : undefined;
  const lounges = validateEntry(entries, DEVICE_KEYS.lounges, loungesStateSchema);
  const clockOffsetMs = validateEntry(entries, DEVICE_KEYS.clockOffset, z.number()) ?? 0;
  const loungeId = lounges?.cachedLoungeId;

  const state: Partial<RootState> = {
    settings: validateEntry(entries, DEVICE_KEYS.settings, settingsSchema),
    connection: { ...connectionSlice.getInitialState(), clockOffsetMs },
    session: { user: user ?? null, endReason: null },
    lounges: user || !lounges ? lounges : { ...lounges, selectedLoungeId: null },
  };
  if (loungeId) {
    state.policy = restorePolicy(entries, loungeId);
    state.flights = validateEntry(entries, getCacheKeys(loungeId).flights, flightsStateSchema);
    state.visits = user && restoreVisits(entries, loungeId);
  }
  return { state, storedEntries: entries };
}
