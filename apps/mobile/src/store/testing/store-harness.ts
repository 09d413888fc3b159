import { QUEUE_KEY_PREFIX } from '../queue/queue-storage';
import { createFakeServer } from './fake-server';
import { createTestDependencies } from './test-dependencies';
import { startTestTablet } from './test-tablet';
import type { TestTablet } from './test-tablet';

/** Longer than any back-off delay. */
export const RETRY_WAIT_MS = 30_000;

const runningTablets: TestTablet[] = [];

/** Runs every test of the calling file on fake timers, and stops its tablets afterwards. */
export function installStoreHarness(): void {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-05-12T13:33:00Z') }));
  afterEach(() => {
    runningTablets.splice(0).forEach((tablet) => tablet.kill());
    jest.useRealTimers();
  });
}

/** Advances the timers and lets every promise that can settle do so. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function setUpTablet(
  server = createFakeServer(),
  options?: Parameters<typeof createTestDependencies>[1],
) {
  const dependencies = await createTestDependencies(server, options);
  const { secureStorage, storage } = dependencies;
  const tablet = await startTestTablet(dependencies);
  runningTablets.push(tablet);
  await advanceTime();
  const listQueueKeys = () =>
    [...storage.values.keys()].filter((key) => key.startsWith(QUEUE_KEY_PREFIX));
  return { server, tablet, storage, secureStorage, listQueueKeys };
}

/** A response that a test releases later. */
export function createDeferred<Value>() {
  let resolve: (value: Value) => void = () => undefined;
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
