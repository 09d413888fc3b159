import { z } from 'zod';

import { apiErrorSchema } from '@/shared/api';

import type { KeyValueStorage } from '../dependencies';
import { createApiSchema, instantSchema, visitSchema } from '../persistence/cache-schemas';
import { parseEnvelope, serializeEnvelope } from '../persistence/envelope';
import { attemptStorageOperation } from '../persistence/persistence-slice';
import type { StateAccess } from '../types';
import type { QueueState } from './queue-slice';
import { WRITE_STATUSES } from './queued-write';
import type { QueuedWrite } from './queued-write';

/** Unlike the cache, queued writes can't be downloaded again: a new version needs a migration. */
const QUEUE_VERSION = 1;

export const QUEUE_KEY_PREFIX = 'loungeway/queue/';

const queuedWriteSchema = createApiSchema<QueuedWrite>({
  id: z.string(),
  sequence: z.number(),
  status: z.enum(WRITE_STATUSES),
  kind: z.enum(['createVisit', 'checkOut', 'reopen', 'addGuests']),
  body: z.object({ id: z.string(), agentId: z.string(), occurredAt: instantSchema }),
  visit: visitSchema,
  rejection: apiErrorSchema.nullable(),
});

const getQueueKey = (writeId: string) => QUEUE_KEY_PREFIX + writeId;

const getWriteId = (key: string) => key.slice(QUEUE_KEY_PREFIX.length);

/** One key per write, so that the cost of saving does not depend on what else is stored. */
export interface QueueStorage {
  load: () => Promise<QueueState>;
  /** Resolves to whether the write was persisted. */
  save: (write: QueuedWrite) => Promise<boolean>;
  remove: (writeId: string) => Promise<boolean>;
  /** Reads the writes again and removes those that are invalid. Resolves to their ids. */
  removeInvalid: (writeIds: string[]) => Promise<string[]>;
  /** Resolves once all operations so far have finished. */
  flush: () => Promise<unknown>;
}

export function createQueueStorage(
  storage: KeyValueStorage,
  { dispatch }: StateAccess,
): QueueStorage {
  let lastOperation = Promise.resolve(true);

  /** Operations run one at a time, so a save can never overtake the removal of its write. */
  function enqueueOperation(operation: () => Promise<void>): Promise<boolean> {
    lastOperation = lastOperation.then(() => attemptStorageOperation(dispatch, 'queue', operation));
    return lastOperation;
  }

  async function readWrites(writeIds: string[]) {
    const writes: QueuedWrite[] = [];
    const invalidIds: string[] = [];
    const entries = writeIds.length > 0 ? await storage.multiGet(writeIds.map(getQueueKey)) : [];
    for (const [key, text] of entries) {
      const write = queuedWriteSchema.safeParse(parseEnvelope(QUEUE_VERSION, text)).data;
      if (write) writes.push(write);
      else invalidIds.push(getWriteId(key));
    }
    return { writes, invalidIds };
  }

  async function load(): Promise<QueueState> {
    const queue: QueueState = { writes: [], unreadableIds: [], retryCause: null };
    await enqueueOperation(async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(QUEUE_KEY_PREFIX));
      // If the read fails, every write is reported as unreadable.
      queue.unreadableIds = keys.map(getWriteId);
      const { writes, invalidIds } = await readWrites(queue.unreadableIds);
      queue.unreadableIds = invalidIds;
      queue.writes = writes.map((write) =>
        write.status === 'submitting' ? { ...write, status: 'interrupted' } : write,
      );
    });
    queue.writes.sort((first, second) => first.sequence - second.sequence);
    return queue;
  }

  async function removeInvalid(writeIds: string[]): Promise<string[]> {
    let removedIds: string[] = [];
    await enqueueOperation(async () => {
      const { invalidIds } = await readWrites(writeIds);
      if (invalidIds.length > 0) await storage.multiRemove(invalidIds.map(getQueueKey));
      removedIds = invalidIds;
    });
    return removedIds;
  }

  return {
    load,
    removeInvalid,
    save: (write) =>
      enqueueOperation(() =>
        storage.multiSet([[getQueueKey(write.id), serializeEnvelope(QUEUE_VERSION, write)]]),
      ),
    remove: (writeId) => enqueueOperation(() => storage.multiRemove([getQueueKey(writeId)])),
    flush: () => lastOperation,
  };
}
