import fc from 'fast-check';

import { createFakeServer, createTestDependencies, errorResponse } from '../testing';
import { listDeliveryViolations } from '../testing/delivery-check';
import { runScenario, scenarioArbitrary } from '../testing/fault-scenario';
import { advanceTime, installStoreHarness } from '../testing/store-harness';

installStoreHarness();

/** Rejects an online duplicate, as the real server does, so that scenarios include rejections. */
function createServerWithDuplicateRule() {
  const server = createFakeServer();
  server.on('POST /visits', (request) => {
    const { capturedOffline, document, id } = request.body;
    const isDuplicate = server.data.visits.some((visit) => visit.docNumber === document.docNumber);
    return isDuplicate && !capturedOffline && !server.visitIdsByWriteId.has(id)
      ? errorResponse(409, 'admissionRejected')
      : server.defaultRoutes['POST /visits']?.(request);
  });
  return server;
}

it('delivers every confirmed write exactly once, whatever the faults and restarts', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (steps) => {
    const server = createServerWithDuplicateRule();

    const attempts = await runScenario(steps, {
      createDependencies: () => createTestDependencies(server),
      wait: advanceTime,
    });

    const records = { writeIds: [...server.visitIdsByWriteId.keys()], visits: server.data.visits };
    expect(listDeliveryViolations(attempts, records)).toEqual([]);
  });

  await fc.assert(property, { seed: 20270512, numRuns: 15, endOnFailure: true });
});
