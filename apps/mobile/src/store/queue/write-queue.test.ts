import { selectPartners } from '../policy/policy-selectors';
import { signIn, signOut } from '../session/session-thunks';
import { syncNow } from '../sync/sync-request';
import { selectQueueDelay, selectSyncStatus } from '../sync/sync-selectors';
import {
  buildPartner,
  buildUser,
  buildVisit,
  createFakeServer,
  errorResponse,
  USER_ID,
} from '../testing';
import type { FakeServer } from '../testing';
import {
  advanceTime,
  createDeferred,
  installStoreHarness,
  RETRY_WAIT_MS,
  setUpTablet,
} from '../testing/store-harness';
import { buildDraft } from '../testing/visit-draft';
import { selectVisits } from '../visits/visit-selectors';
import { recordVisit } from './desk-writes';
import { confirmWrite } from './resolve-writes';
import { selectRejectedWrites } from './queue-selectors';

installStoreHarness();

const CREDENTIALS = { email: 'marcus.bell@example.com', password: 'test-password' };

async function queueAdmissions(docNumbers: string[], server = createFakeServer()) {
  const setup = await setUpTablet(server);
  setup.tablet.setNetwork(false);
  for (const docNumber of docNumbers) {
    await setup.tablet.dispatch(recordVisit(buildDraft({ docNumber })));
  }

  async function reconnect(waitMs = 0) {
    setup.tablet.setNetwork(true);
    await advanceTime(waitMs);
  }

  return { ...setup, reconnect };
}

function failAdmission(server: FakeServer, docNumber: string, error: Error) {
  return server.on('POST /visits', (request) =>
    request.body.document.docNumber === docNumber
      ? error
      : server.defaultRoutes['POST /visits']?.(request),
  );
}

const listSentNumbers = (server: FakeServer) =>
  server.getRequests('POST /visits').map(({ body }) => body.document.docNumber);

const listStoredNumbers = (server: FakeServer) =>
  server.data.visits.map(({ docNumber }) => docNumber);

it('sends each queued write once and in order after a restart', async () => {
  const { server, tablet, reconnect } = await queueAdmissions(['FIRST', 'SECOND', 'THIRD']);

  await tablet.restart();
  await reconnect(RETRY_WAIT_MS);

  expect(listSentNumbers(server)).toEqual(['FIRST', 'SECOND', 'THIRD']);
  expect(tablet.select(selectSyncStatus).pendingCount).toBe(0);
});

describe('a long queue', () => {
  const DOC_NUMBERS = Array.from({ length: 30 }, (_, index) => `PNR${index}`);

  it('leaves no write in storage once it is sent', async () => {
    const { listQueueKeys, reconnect } = await queueAdmissions(DOC_NUMBERS);

    await reconnect(RETRY_WAIT_MS);

    expect(listQueueKeys()).toEqual([]);
  });

  it('loses no visit to a restart between an upload and the saving of the cache', async () => {
    const { server, tablet, reconnect } = await queueAdmissions(DOC_NUMBERS);
    server.on('GET /lounges/:loungeId/visits', () => createDeferred().promise);
    server.on('POST /visits', (request) =>
      request.body.document.docNumber === 'PNR25'
        ? createDeferred().promise
        : server.defaultRoutes['POST /visits']?.(request),
    );
    await reconnect();

    tablet.kill();
    tablet.setNetwork(false);
    await tablet.restart();

    expect(tablet.select(selectVisits)).toHaveLength(DOC_NUMBERS.length);
  });
});

it('sends the queue when the server comes back while the network stayed up', async () => {
  const { server, tablet } = await setUpTablet();
  server.setOffline(true);
  await tablet.dispatch(recordVisit(buildDraft()));
  await advanceTime(10 * RETRY_WAIT_MS);

  server.setOffline(false);
  await advanceTime(RETRY_WAIT_MS);

  expect(server.data.visits).toMatchObject([{ capturedOffline: true }]);
});

it('refreshes a token that expired while offline, then sends the queue', async () => {
  const { server, reconnect } = await queueAdmissions(['FIRST']);
  server.on('POST /visits', (request) =>
    request.accessToken === 'access-1'
      ? errorResponse(401, 'unauthenticated')
      : server.defaultRoutes['POST /visits']?.(request),
  );

  await reconnect();

  expect(listStoredNumbers(server)).toEqual(['FIRST']);
});

it.each([408, 429, 502, 503])(
  'retries the first write after %i, and keeps the order',
  async (status) => {
    const { server, reconnect } = await queueAdmissions(['FIRST', 'SECOND']);
    const stopFailing = failAdmission(server, 'FIRST', errorResponse(status, 'failure'));
    await reconnect(10 * RETRY_WAIT_MS);

    stopFailing();
    await advanceTime(RETRY_WAIT_MS);

    expect(listStoredNumbers(server)).toEqual(['FIRST', 'SECOND']);
  },
);

it('backs off between attempts', async () => {
  const { server, reconnect } = await queueAdmissions(['FIRST']);
  failAdmission(server, 'FIRST', errorResponse(503, 'databaseUnavailable'));

  await reconnect(60_000);

  expect(listSentNumbers(server).length).toBeLessThan(10);
});

it.each([
  ["a Wi-Fi portal's page", '<html>Airport Wi-Fi</html>'],
  ['JSON that is not a visit', { status: 'ok' }],
])('keeps a write that was answered with 200 and %s', async (_name, body) => {
  const { server, tablet, reconnect } = await queueAdmissions(['FIRST']);
  server.on('POST /visits', () => body);

  await reconnect();

  expect(tablet.select(selectSyncStatus).pendingCount).toBe(1);
});

it('treats the 409 of a voucher conflict as delivered and flagged', async () => {
  const { server, tablet, reconnect } = await queueAdmissions(['FIRST']);
  server.on('POST /visits', ({ body }) => {
    server.data.visits = [buildVisit({ id: body.id, flagged: true })];
    return errorResponse(409, 'voucherConflict', { visit: server.data.visits[0] });
  });

  await reconnect();

  expect(tablet.select(selectVisits)).toMatchObject([{ flagged: true, isPending: false }]);
  expect(tablet.select(selectSyncStatus).attentionCount).toBe(0);
});

describe('a rejected write', () => {
  async function rejectFirstWrite() {
    const setup = await queueAdmissions(['FIRST', 'SECOND']);
    const stopFailing = failAdmission(setup.server, 'FIRST', errorResponse(422, 'invalidInput'));
    await setup.reconnect();
    return { ...setup, stopFailing };
  }

  it('blocks neither the other writes nor the download', async () => {
    const { server, tablet } = await rejectFirstWrite();
    server.data.partners = [buildPartner({ name: 'Aurora Airlines' })];

    await tablet.dispatch(syncNow());

    expect(listStoredNumbers(server)).toEqual(['SECOND']);
    expect(tablet.select(selectPartners)).toMatchObject([{ name: 'Aurora Airlines' }]);
  });

  it('still needs attention after a restart', async () => {
    const { tablet } = await rejectFirstWrite();

    await tablet.restart();

    expect(tablet.select(selectRejectedWrites)).toMatchObject([
      { rejection: { code: 'invalidInput' } },
    ]);
  });

  it('is sent again on request', async () => {
    const { server, tablet, stopFailing } = await rejectFirstWrite();
    stopFailing();

    await tablet.dispatch(confirmWrite(tablet.select(selectRejectedWrites)[0]!.id));

    expect(listStoredNumbers(server)).toEqual(['SECOND', 'FIRST']);
  });
});

describe('a write that is answered with 500', () => {
  it('is set aside after five attempts while the server is healthy', async () => {
    const { server, tablet, reconnect } = await queueAdmissions(['FIRST', 'SECOND']);
    failAdmission(server, 'FIRST', errorResponse(500, 'internalError'));

    await reconnect(10 * RETRY_WAIT_MS);

    expect(listSentNumbers(server)).toEqual([...Array(5).fill('FIRST'), 'SECOND']);
    expect(tablet.select(selectRejectedWrites)).toHaveLength(1);
  });

  it('stays pending while the health check fails too', async () => {
    const { server, tablet, reconnect } = await queueAdmissions(['FIRST']);
    failAdmission(server, 'FIRST', errorResponse(500, 'internalError'));
    server.on('GET /health', errorResponse(503, 'databaseUnavailable'));

    await reconnect(10 * RETRY_WAIT_MS);

    expect(tablet.select(selectSyncStatus)).toMatchObject({ pendingCount: 1, attentionCount: 0 });
  });
});

describe('authorization', () => {
  it('holds the queue after a 403', async () => {
    const { server, tablet, reconnect } = await queueAdmissions(['FIRST', 'SECOND']);
    failAdmission(server, 'FIRST', errorResponse(403, 'loungeNotConfigured'));

    await reconnect(10 * RETRY_WAIT_MS);

    expect(tablet.select(selectSyncStatus)).toMatchObject({ pendingCount: 2, attentionCount: 0 });
    expect(tablet.select(selectQueueDelay)).toBe('unauthorized');
  });

  it('lets a colleague upload the queue, with the original agent on each write', async () => {
    const { server, tablet, reconnect } = await queueAdmissions(['FIRST']);
    await tablet.dispatch(signOut());
    await reconnect();
    server.data.user = buildUser({ id: 'colleague' });

    await tablet.dispatch(signIn(CREDENTIALS));
    await advanceTime();

    expect(server.data.visits).toMatchObject([{ agentId: USER_ID }]);
  });

  it('does not send the writes of a lounge that the user is not assigned to', async () => {
    const { server, tablet, reconnect } = await queueAdmissions(['FIRST']);
    await tablet.dispatch(signOut());
    await reconnect();
    server.data.user = buildUser({ id: 'colleague', loungeIds: [] });

    await tablet.dispatch(signIn(CREDENTIALS));
    await advanceTime(RETRY_WAIT_MS);

    expect(listSentNumbers(server)).toEqual([]);
    expect(tablet.select(selectSyncStatus).pendingCount).toBe(1);
  });
});
