import type { KeyValueStorage } from '../dependencies';
import { splitIntoBatches } from '../lib/split-into-batches';
import type { RootState, StateAccess } from '../types';
import { serializeEnvelope } from './envelope';
import { attemptStorageOperation } from './persistence-slice';
import { getStateEntries, hasPersistedChange, STATE_VERSION } from './state-entries';
import type { StateEntries } from './state-entries';

/** Keeps the serialization of a large voucher cache from blocking the JavaScript thread. */
const WRITE_BATCH_SIZE = 16;

export interface Persistor {
  start: (storedEntries: StateEntries) => void;
  /** Writes the entries that changed. A failed entry is written again with the next change. */
  flush: () => Promise<void>;
  /** Calls `callback` after the next flush, which every notification of the store starts. */
  afterNextFlush: (callback: () => void) => void;
  stop: () => void;
}

export function createPersistor(storage: KeyValueStorage, stateAccess: StateAccess): Persistor {
  const { dispatch, getState } = stateAccess;
  let storedEntries: StateEntries = new Map();
  let lastAttemptedState: RootState | null = null;
  const flushCallbacks: (() => void)[] = [];
  let lastFlush = Promise.resolve();
  let isFlushScheduled = false;
  let isActive = false;

  async function writeEntries(entries: StateEntries): Promise<void> {
    const removedKeys = [...storedEntries.keys()].filter((key) => !entries.has(key));
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    removedKeys.forEach((key) => storedEntries.delete(key));

    const changedEntries = [...entries].filter(([key, value]) => storedEntries.get(key) !== value);
    for (const batch of splitIntoBatches(changedEntries, WRITE_BATCH_SIZE)) {
      await storage.multiSet(
        batch.map(([key, value]) => [key, serializeEnvelope(STATE_VERSION, value)]),
      );
      batch.forEach(([key, value]) => storedEntries.set(key, value));
    }
  }

  async function writeChanges(): Promise<void> {
    isFlushScheduled = false;
    if (!isActive) return;
    const state = getState();
    const callbacks = flushCallbacks.splice(0);
    if (!lastAttemptedState || hasPersistedChange(lastAttemptedState, state)) {
      lastAttemptedState = state;
      await attemptStorageOperation(dispatch, 'cache', () => writeEntries(getStateEntries(state)));
    }
    callbacks.forEach((callback) => callback());
  }

  function flush(): Promise<void> {
    if (!isFlushScheduled) {
      isFlushScheduled = true;
      lastFlush = lastFlush.then(writeChanges);
    }
    return lastFlush;
  }

  return {
    start: (entries) => {
      storedEntries = entries;
      isActive = true;
      void flush();
    },
    flush,
    afterNextFlush: (callback) => void flushCallbacks.push(callback),
    stop: () => {
      isActive = false;
    },
  };
}
