/** The store of several tablets, run in Node without a browser, against the real server. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { getAdapter } from 'axios';

import type { Lounge } from '@/shared/api';
import { systemClock } from '@/store/system-dependencies';
import { loungeSelected } from '@/store/lounges/lounges-slice';
import { signIn } from '@/store/session/session-thunks';
import { listDeliveryViolations } from '@/store/testing/delivery-check';
import {
  generateScenario,
  runScenario,
  type ScenarioEnvironment,
} from '@/store/testing/fault-scenario';
import { createMemorySecureStorage, createMemoryStorage } from '@/store/testing/memory-storage';

import { expect, getCredentials, test, type TestServer } from './support';
import { DEFAULT_LOUNGE } from './support/scenario';

const SEEDS = [1, 2, 3];

/** Timeouts and back-off run this many times faster than on a tablet. */
const TIME_SCALE = 20;

async function createEnvironment(server: TestServer): Promise<ScenarioEnvironment> {
  const lounges = await (await server.signIn('agent')).get<Lounge[]>('/lounges');
  const lounge = lounges.find(({ name }) => name === DEFAULT_LOUNGE)!;
  return {
    createDependencies: async () => ({
      apiUrl: server.url,
      httpAdapter: getAdapter('http'),
      storage: createMemoryStorage(),
      secureStorage: createMemorySecureStorage(),
      generateId: randomUUID,
      // A socket that never opens, so the tablets learn of each other's visits by polling.
      createSocket: () => ({ send: () => undefined, close: () => undefined }),
      clock: {
        ...systemClock,
        startTimer: (callback, delayMs) => systemClock.startTimer(callback, delayMs / TIME_SCALE),
      },
    }),
    prepareTablet: async (tablet) => {
      await tablet.dispatch(signIn(getCredentials('agent')));
      tablet.dispatch(loungeSelected(lounge));
    },
    wait: (durationMs) => sleep(durationMs / TIME_SCALE),
  };
}

for (const seed of SEEDS) {
  test(`every confirmed write is stored and audited exactly once (seed ${seed})`, async ({
    server,
  }) => {
    const attempts = await runScenario(generateScenario(seed), await createEnvironment(server));

    const receipts = await server.queryRows<{ id: string }>(
      'SELECT id FROM visits UNION ALL SELECT id FROM write_receipts',
    );
    const visits = await server.queryRows<{ id: string; guestsPaid: number }>(
      'SELECT id, guests_paid AS "guestsPaid" FROM visits ORDER BY id',
    );
    const auditedVisits = await server.queryRows(
      "SELECT entity_id::uuid AS id FROM audit_entries WHERE action = 'admit' ORDER BY 1",
    );
    expect(attempts.map(({ outcome }) => outcome)).toContain('queued');
    expect(
      listDeliveryViolations(attempts, { writeIds: receipts.map(({ id }) => id), visits }),
    ).toEqual([]);
    expect(auditedVisits).toEqual(visits.map(({ id }) => ({ id })));
  });
}
