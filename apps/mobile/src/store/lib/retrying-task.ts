import type { Clock } from '../dependencies';

const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;

/** Exponential back-off. The jitter keeps tablets from retrying together after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return delayMs * (1 - Math.random() / 4);
}

export interface RetryingTask {
  /** Runs the task, unless it is waiting for a retry. */
  request: () => void;
  /** Runs the task without waiting for its back-off. Resolves when it is idle again. */
  runNow: () => Promise<void>;
  stop: () => void;
}

/**
 * Wraps `run`, which resolves to whether it succeeded. Runs never overlap: requests made during a
 * run cause one more run. A failed run is retried with back-off.
 */
export function createRetryingTask(clock: Clock, run: () => Promise<boolean>): RetryingTask {
  let activeLoop: Promise<void> | null = null;
  let cancelRetry: (() => void) | null = null;
  let failureCount = 0;
  let isRunRequested = false;
  let isStopped = false;

  function clearRetry(): void {
    cancelRetry?.();
    cancelRetry = null;
  }

  function scheduleRetry(): void {
    if (isStopped || cancelRetry) return;
    failureCount += 1;
    cancelRetry = clock.startTimer(() => void runNow(), getBackoffDelayMs(failureCount));
  }

  async function runWhileRequested(): Promise<void> {
    try {
      while (isRunRequested && !cancelRetry && !isStopped) {
        isRunRequested = false;
        if (await run()) failureCount = 0;
        else scheduleRetry();
      }
    } finally {
      activeLoop = null;
    }
  }

  function runNow(): Promise<void> {
    clearRetry();
    isRunRequested = true;
    // Starting in a microtask keeps `run` out of the caller's dispatch and merges repeated calls.
    activeLoop ??= Promise.resolve().then(runWhileRequested);
    return activeLoop;
  }

  return {
    request: () => {
      if (!cancelRetry) void runNow();
    },
    runNow,
    stop: () => {
      isStopped = true;
      clearRetry();
    },
  };
}
