import type { ApiClient, ApiError, Visit } from '@/shared/api';

import { selectHasNetwork, selectIsOnline } from '../connection/connection-slice';
import type { Clock } from '../dependencies';
import { createRetryingTask } from '../lib/retrying-task';
import type { Persistor } from '../persistence/persistor';
import { voucherUseStored } from '../policy/policy-slice';
import { selectUser } from '../session/session-slice';
import type { StateAccess } from '../types';
import { selectIsSendable, selectNextWrite, selectWriteById } from './queue-selectors';
import {
  retryCauseChanged,
  unreadableWritesRemoved,
  writeQueued,
  writeRemoved,
  writeStored,
  writeUpdated,
} from './queue-slice';
import type { QueueStorage } from './queue-storage';
import type { NewWrite, QueuedWrite, WriteOutcome } from './queued-write';
import { sendWrite } from './send-write';

export const SUBMISSION_TIMEOUT_MS = 1_500;

/** A longer backlog is not sent within the submission timeout, so waiting would be pointless. */
const MAX_WRITES_AHEAD_OF_SUBMISSION = 20;

const MAX_SERVER_ERROR_COUNT = 5;

export interface WriteQueue {
  /** Persists the write, then sends it in its turn. */
  submit: (write: NewWrite) => Promise<WriteOutcome>;
  /** Makes a write `confirmed`, so that it is sent as captured offline. */
  confirm: (writeId: string) => Promise<void>;
  discard: (writeId: string) => Promise<void>;
  /** Keeps a write that was only unreadable for a while; the next start loads it. */
  discardUnreadable: () => Promise<void>;
  /** Sends without waiting for the back-off. Resolves when the queue is empty or stalls again. */
  sendNow: () => Promise<void>;
  stop: () => void;
}

interface WriteQueueDependencies extends StateAccess {
  apiClient: ApiClient;
  clock: Clock;
  persistor: Persistor;
  queueStorage: QueueStorage;
}

/** Sends desk writes one at a time, in the order in which they were made. */
export function createWriteQueue(dependencies: WriteQueueDependencies): WriteQueue {
  const { apiClient, clock, dispatch, getState, persistor, queueStorage } = dependencies;
  const sendTask = createRetryingTask(clock, sendNextWrite);
  /** For each `submitting` write, the function that gives its outcome to the waiting screen. */
  const outcomeCallbacks = new Map<string, (outcome: WriteOutcome) => void>();
  const serverErrorCounts = new Map<string, number>();
  let lastSequence = 0;

  function reportOutcome(writeId: string, outcome: WriteOutcome): void {
    outcomeCallbacks.get(writeId)?.(outcome);
    outcomeCallbacks.delete(writeId);
  }

  async function updateWrite(write: QueuedWrite): Promise<void> {
    dispatch(writeUpdated(write));
    await queueStorage.save(write);
  }

  async function confirm(writeId: string): Promise<void> {
    const write = selectWriteById(getState(), writeId);
    if (!write) return;
    serverErrorCounts.delete(writeId);
    await updateWrite({ ...write, status: 'confirmed', rejection: null });
    reportOutcome(writeId, { status: 'queued', visit: write.visit });
    sendTask.request();
  }

  async function discard(writeId: string): Promise<void> {
    dispatch(writeRemoved(writeId));
    await queueStorage.remove(writeId);
  }

  async function discardUnreadable(): Promise<void> {
    const removedIds = await queueStorage.removeInvalid(getState().queue.unreadableIds);
    dispatch(unreadableWritesRemoved(removedIds));
  }

  function completeWrite({ id: writeId, voucherUse }: QueuedWrite, visit: Visit): void {
    const state = getState();
    const isCached = selectUser(state) !== null && visit.loungeId === state.lounges.cachedLoungeId;
    if (voucherUse && visit.voidedAt === null) dispatch(voucherUseStored(voucherUse));
    dispatch(writeStored({ writeId, visit, isCached }));
    reportOutcome(writeId, { status: 'stored', visit });
    // The cache is written first, so that a restart finds the visit in at least one of the two.
    persistor.afterNextFlush(() => void queueStorage.remove(writeId));
    // While more writes follow, they share one flush.
    if (!selectNextWrite(getState())) void persistor.flush();
  }

  /** A 500 counts against a write only while the server is otherwise healthy. */
  async function hasExhaustedAttempts(writeId: string, error: ApiError): Promise<boolean> {
    if (error.status !== 500) return false;
    const healthCheck = await apiClient.sendRequest({ url: '/health' });
    const errorCount = (serverErrorCounts.get(writeId) ?? 0) + (healthCheck.error ? 0 : 1);
    serverErrorCounts.set(writeId, errorCount);
    return errorCount >= MAX_SERVER_ERROR_COUNT;
  }

  /** Resolves to the error that the queue must wait out, or null if it can go on. */
  async function attemptWrite(write: QueuedWrite): Promise<ApiError | null> {
    const result = await sendWrite(apiClient, write);
    const isStillSubmitting = selectWriteById(getState(), write.id)?.status === 'submitting';

    if (result.type === 'stored') {
      completeWrite(write, result.visit);
    } else if (result.type === 'absent') {
      await updateWrite({ ...write, status: 'unconfirmed' });
    } else if (write.status === 'submitting' && result.type === 'failed') {
      if (isStillSubmitting) await confirm(write.id);
      return result.error;
    } else if (write.status === 'submitting') {
      // After the timeout the customer is inside: a late rejection is ignored, and the write is
      // sent again as captured offline.
      if (isStillSubmitting) await rejectSubmission(write.id, result.error);
    } else if (result.type === 'rejected' || (await hasExhaustedAttempts(write.id, result.error))) {
      const status = write.status === 'interrupted' ? 'unconfirmed' : 'rejected';
      await updateWrite({ ...write, status, rejection: result.error });
    } else {
      return result.error;
    }
    return null;
  }

  async function rejectSubmission(writeId: string, error: ApiError): Promise<void> {
    await discard(writeId);
    reportOutcome(writeId, { status: 'rejected', error });
  }

  async function sendNextWrite(): Promise<boolean> {
    const write = selectHasNetwork(getState()) ? selectNextWrite(getState()) : undefined;
    const retryCause = write ? await attemptWrite(write) : null;
    if (retryCause !== getState().queue.retryCause) dispatch(retryCauseChanged(retryCause));
    if (write && !retryCause) sendTask.request();
    return retryCause === null;
  }

  function canWaitForServer(): boolean {
    const state = getState();
    const { retryCause, writes } = state.queue;
    if (!selectIsOnline(state) || retryCause) return false;
    const backlog = writes.filter((write) => selectIsSendable(state, write));
    return backlog.length <= MAX_WRITES_AHEAD_OF_SUBMISSION;
  }

  function waitForOutcome(writeId: string): Promise<WriteOutcome> {
    const cancelTimeout = clock.startTimer(() => {
      if (selectWriteById(getState(), writeId)?.status === 'submitting') void confirm(writeId);
    }, SUBMISSION_TIMEOUT_MS);
    return new Promise<WriteOutcome>((resolve) => outcomeCallbacks.set(writeId, resolve)).finally(
      cancelTimeout,
    );
  }

  async function submit(newWrite: NewWrite): Promise<WriteOutcome> {
    lastSequence = Math.max(lastSequence, getState().queue.writes.at(-1)?.sequence ?? 0) + 1;
    const write: QueuedWrite = {
      id: newWrite.body.id,
      sequence: lastSequence,
      ...newWrite,
      status: canWaitForServer() ? newWrite.status : 'confirmed',
      rejection: null,
    };
    if (!(await queueStorage.save(write))) return { status: 'storageFailed' };

    dispatch(writeQueued(write));
    sendTask.request();
    if (write.status === 'confirmed') return { status: 'queued', visit: write.visit };
    return waitForOutcome(write.id);
  }

  return {
    submit,
    confirm,
    discard,
    discardUnreadable,
    sendNow: sendTask.runNow,
    stop: sendTask.stop,
  };
}
