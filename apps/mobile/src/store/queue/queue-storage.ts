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

/** One key per write, so that the cost of saving does not depend on what else is stored. */
export interface QueueStorage {
  load: () => Promise<QueueState>;
  /** Resolves to whether the write was persisted. */
  save: (write: QueuedWrite) => Promise<boolean>;
  remove: (writeId: string) => Promise<boolean>;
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

  async function load(): Promise<QueueState> {
    const queue: QueueState = { writes: [], unreadableCount: 0, retryCause: null };
    await enqueueOperation(async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(QUEUE_KEY_PREFIX));
      queue.unreadableCount = keys.length;
      for (const [, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
        const write = queuedWriteSchema.safeParse(parseEnvelope(QUEUE_VERSION, text)).data;
        if (!write) continue;
        queue.writes.push(
          write.status === 'submitting' ? { ...write, status: 'interrupted' } : write,
        );
        queue.unreadableCount -= 1;
      }
    });
    queue.writes.sort((first, second) => first.sequence - second.sequence);
    return queue;
  }

  return {
    load,
    save: (write) =>
      enqueueOperation(() =>
        storage.multiSet([[QUEUE_KEY_PREFIX + write.id, serializeEnvelope(QUEUE_VERSION, write)]]),
      ),
    remove: (writeId) => enqueueOperation(() => storage.multiRemove([QUEUE_KEY_PREFIX + writeId])),
    flush: () => lastOperation,
  };
}
