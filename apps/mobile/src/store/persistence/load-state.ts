import { z } from 'zod';

import { connectionSlice } from '../connection/connection-slice';
import type { KeyValueStorage } from '../dependencies';
import { freezeChunks } from '../lib/chunked-record';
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
  maxUsesLeftSchema,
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

/** Reads validated values. One that can't be read, parsed or validated is undefined. */
async function createEntryReader(storage: KeyValueStorage) {
  const allKeys = await storage.getAllKeys().catch(() => []);
  const keys = allKeys.filter((key) => key.startsWith(STATE_KEY_PREFIX));
  /** Holds each value as it is returned, so that the persistor sees it as unchanged. */
  const storedEntries: StateEntries = new Map(keys.map((key) => [key, undefined]));

  /** Batches keep the validation of a large cache from blocking the JavaScript thread. */
  async function readEntries<Value>(entryKeys: string[], schema: z.ZodType<Value>) {
    const entries: [key: string, value: Value][] = [];
    for (const batch of splitIntoBatches(entryKeys, READ_BATCH_SIZE)) {
      for (const [key, text] of await storage.multiGet(batch).catch(() => [])) {
        const value = schema.safeParse(parseEnvelope(STATE_VERSION, text)).data;
        if (value === undefined) continue;
        storedEntries.set(key, value);
        entries.push([key, value]);
      }
    }
    return entries;
  }

  async function readValue<Value>(key: string, schema: z.ZodType<Value>) {
    const [entry] = await readEntries(storedEntries.has(key) ? [key] : [], schema);
    return entry?.[1];
  }

  /** Returns the valid chunks under `prefix`. */
  async function readChunks<Value>(
    prefix: string,
    schema: z.ZodType<Record<string, Value>>,
  ): Promise<ChunkedRecord<Value>> {
    const entries = await readEntries(
      keys.filter((key) => key.startsWith(prefix)),
      schema,
    );
    return freezeChunks(
      Object.fromEntries(entries.map(([key, chunk]) => [key.slice(prefix.length), chunk])),
    );
  }

  return { readValue, readChunks, storedEntries };
}

type EntryReader = Awaited<ReturnType<typeof createEntryReader>>;

/** All or nothing: a download from the stored cursor would never restore a missing part. */
async function restorePolicy(
  reader: EntryReader,
  loungeId: string,
): Promise<PolicyState | undefined> {
  const keys = getCacheKeys(loungeId);
  const partnersById = await reader.readValue(keys.partners, partnersSchema);
  const contractsById = await reader.readValue(keys.contracts, contractsSchema);
  const checkpoint = await reader.readValue(keys.policyCheckpoint, policyCheckpointSchema);
  const vouchersByHash = await reader.readChunks(keys.voucherChunkPrefix, voucherChunkSchema);
  const hasAllChunks = checkpoint?.voucherChunkKeys.every((key) => key in vouchersByHash);
  if (!partnersById || !contractsById || !checkpoint || !hasAllChunks) return undefined;
  const maxUsesLeftByHash = (await reader.readValue(keys.maxUsesLeft, maxUsesLeftSchema)) ?? {};
  return { partnersById, contractsById, vouchersByHash, maxUsesLeftByHash, checkpoint };
}

/** The valid chunks are kept, because every download lists all visits again. */
async function restoreVisits(reader: EntryReader, loungeId: string): Promise<VisitsState> {
  const keys = getCacheKeys(loungeId);
  return {
    visitsById: await reader.readChunks(keys.visitChunkPrefix, visitChunkSchema),
    syncedAt: (await reader.readValue(keys.visitsSyncedAt, instantSchema)) ?? null,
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
  const reader = await createEntryReader(storage);
  const user = hasRefreshToken ? await reader.readValue(DEVICE_KEYS.user, userSchema) : undefined;
  const lounges = await reader.readValue(DEVICE_KEYS.lounges, loungesStateSchema);
  const clockOffsetMs = (await reader.readValue(DEVICE_KEYS.clockOffset, z.number())) ?? 0;
  const loungeId = lounges?.cachedLoungeId;

  const state: Partial<RootState> = {
    settings: await reader.readValue(DEVICE_KEYS.settings, settingsSchema),
    connection: { ...connectionSlice.getInitialState(), clockOffsetMs },
    session: { user: user ?? null, endReason: null },
    lounges: user || !lounges ? lounges : { ...lounges, selectedLoungeId: null },
  };
  if (loungeId) {
    state.policy = await restorePolicy(reader, loungeId);
    state.flights = await reader.readValue(getCacheKeys(loungeId).flights, flightsStateSchema);
    state.visits = user && (await restoreVisits(reader, loungeId));
  }
  return { state, storedEntries: reader.storedEntries };
}
