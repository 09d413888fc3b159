import { selectLounge } from '../lounges/lounge-selectors';
import { selectContracts, selectVoucherByHash } from '../policy/policy-selectors';
import { signOut } from '../session/session-thunks';
import {
  buildLounge,
  buildSyncPage,
  buildUser,
  buildVisit,
  buildVoucher,
  CONTRACT_ID,
  createFakeServer,
  errorResponse,
  LOUNGE_ID,
} from '../testing';
import {
  advanceTime,
  createDeferred,
  installStoreHarness,
  RETRY_WAIT_MS,
  setUpTablet,
} from '../testing/store-harness';
import { selectVisits } from '../visits/visit-selectors';
import { syncNow } from './sync-request';
import { selectHasSynced, selectReviewCount, selectSyncStatus } from './sync-selectors';

installStoreHarness();

describe('the policy download', () => {
  const voucher = buildVoucher();

  /** The second of two pages fails until `stopFailing` is called. */
  async function setUpInterruptedDownload() {
    const server = createFakeServer();
    let isFailing = true;
    server.on('GET /sync', ({ query }) => {
      if (!query.since)
        return buildSyncPage({ vouchers: [voucher], cursor: 'page-1', hasMore: true });
      return isFailing
        ? errorResponse(503, 'databaseUnavailable')
        : buildSyncPage({ cursor: 'page-2' });
    });
    return {
      ...(await setUpTablet(server, { hasSynced: false })),
      stopFailing: () => (isFailing = false),
    };
  }

  it('is not complete before its last page', async () => {
    const { tablet } = await setUpInterruptedDownload();

    expect(tablet.select(selectHasSynced)).toBe(false);
  });

  it('resumes after the pages that it already has', async () => {
    const { server, tablet, stopFailing } = await setUpInterruptedDownload();

    stopFailing();
    await advanceTime(RETRY_WAIT_MS);

    expect(server.getRequests('GET /sync').filter(({ query }) => !query.since)).toHaveLength(1);
    expect(tablet.select(selectHasSynced)).toBe(true);
    expect(tablet.select((state) => selectVoucherByHash(state, voucher.codeHash))).toEqual(voucher);
  });

  it("is retried after a Wi-Fi portal's page", async () => {
    const server = createFakeServer();
    const removePortal = server.on('.*', () => '<html>Airport Wi-Fi</html>');
    const { tablet } = await setUpTablet(server, { hasSynced: false });

    removePortal();
    await advanceTime(RETRY_WAIT_MS);

    expect(tablet.select(selectHasSynced)).toBe(true);
  });

  it('removes a contract that left the lounge, on a live hint', async () => {
    const { server, tablet } = await setUpTablet();
    server.on('GET /sync', buildSyncPage({ removedContractIds: [CONTRACT_ID] }));

    server.pushLiveMessage({ type: 'policyChanged' });
    await advanceTime();

    expect(tablet.select(selectContracts)).toEqual([]);
  });

  it('discards cached rows that a restored database no longer has', async () => {
    const { server, tablet } = await setUpTablet();
    server.on('GET /sync', buildSyncPage({ isReset: true, vouchers: [voucher] }));

    server.pushLiveMessage({ type: 'policyChanged' });
    await advanceTime();

    expect(tablet.select(selectContracts)).toEqual([]);
    expect(tablet.select((state) => selectVoucherByHash(state, voucher.codeHash))).toEqual(voucher);
  });

  it('runs again for a change that was committed while it was in flight', async () => {
    const { server, tablet } = await setUpTablet();
    const stalePage = createDeferred<object>();
    const removeRoute = server.on('GET /sync', () => stalePage.promise);
    server.pushLiveMessage({ type: 'policyChanged' });
    await advanceTime();
    removeRoute();

    server.data.vouchers = [voucher];
    server.pushLiveMessage({ type: 'policyChanged' });
    stalePage.resolve(buildSyncPage());
    await advanceTime();

    expect(tablet.select((state) => selectVoucherByHash(state, voucher.codeHash))).toEqual(voucher);
  });
});

describe('the visits download', () => {
  async function setUpSlowDownload() {
    const setup = await setUpTablet();
    const response = createDeferred<object>();
    setup.server.on('GET /lounges/:loungeId/visits', () => response.promise);
    void setup.tablet.dispatch(syncNow());
    await advanceTime();
    return { ...setup, response };
  }

  it('drops the visits that the server no longer lists', async () => {
    const { server, tablet } = await setUpTablet(createFakeServer({ visits: [buildVisit()] }));
    server.data.visits = [];

    await tablet.dispatch(syncNow());

    expect(tablet.select(selectVisits)).toEqual([]);
  });

  it('takes the lower revision of a visit from a restored database', async () => {
    const visit = buildVisit({ state: 'closed', revision: 2 });
    const { server, tablet } = await setUpTablet(createFakeServer({ visits: [visit] }));
    server.data.visits = [{ ...visit, state: 'open', revision: 1 }];

    await tablet.dispatch(syncNow());

    expect(tablet.select(selectVisits)).toMatchObject([{ state: 'open' }]);
  });

  it('keeps a visit that arrived while it was in flight', async () => {
    const { server, tablet, response } = await setUpSlowDownload();

    server.pushLiveMessage({ type: 'visit', visit: buildVisit() });
    response.resolve({ visits: [] });
    await advanceTime();

    expect(tablet.select(selectVisits)).toHaveLength(1);
  });

  it('is ignored when it completes after the sign-out', async () => {
    const { tablet, response } = await setUpSlowDownload();

    await tablet.dispatch(signOut());
    response.resolve({ visits: [buildVisit()] });
    await advanceTime();

    expect(tablet.select(selectVisits)).toEqual([]);
  });
});

describe('live updates', () => {
  it('subscribe with the token in the first message, not in the URL', async () => {
    const { server } = await setUpTablet();

    expect(server.subscriptions).toEqual([
      {
        url: 'wss://api.example.com/live',
        type: 'subscribe',
        token: 'access-1',
        loungeId: LOUNGE_ID,
      },
    ]);
  });

  it('keep the higher revision of a visit', async () => {
    const { server, tablet } = await setUpTablet();
    const visit = buildVisit();

    server.pushLiveMessage({ type: 'visit', visit: { ...visit, state: 'closed', revision: 2 } });
    server.pushLiveMessage({ type: 'visit', visit });

    expect(tablet.select(selectVisits)).toMatchObject([{ state: 'closed' }]);
  });

  it('reconnect and catch up on what they missed', async () => {
    const { server, tablet } = await setUpTablet();
    server.closeSockets();
    server.data.visits = [buildVisit()];

    await advanceTime(1_000);

    expect(tablet.select(selectSyncStatus).isLive).toBe(true);
    expect(tablet.select(selectVisits)).toHaveLength(1);
  });

  it('reconnect with a new token after the old one expires', async () => {
    const { server } = await setUpTablet();

    server.closeSockets(4401);
    await advanceTime(1_000);

    expect(server.subscriptions.map(({ token }) => token)).toEqual(['access-1', 'access-2']);
  });

  it('replace a socket that has been silent for a minute', async () => {
    const { server } = await setUpTablet();

    await advanceTime(61_000);

    expect(server.subscriptions).toHaveLength(2);
  });

  it('need no polling while heartbeats arrive', async () => {
    const { server } = await setUpTablet();
    const requestCount = server.getRequests('GET /.*').length;

    for (let index = 0; index < 15; index += 1) {
      await advanceTime(20_000);
      server.pushLiveMessage({ type: 'heartbeat' });
    }

    expect(server.getRequests('GET /.*')).toHaveLength(requestCount);
  });

  it('are replaced by polling when the socket never opens', async () => {
    const server = {
      ...createFakeServer(),
      createSocket: () => ({ send: jest.fn(), close: jest.fn() }),
    };
    const { tablet } = await setUpTablet(server);
    server.data.visits = [buildVisit()];

    await advanceTime(30_000);

    expect(tablet.select(selectVisits)).toHaveLength(1);
  });

  it("apply a change of the lounge's capacity", async () => {
    const { server, tablet } = await setUpTablet();
    server.data.lounges = [buildLounge({ capacity: 80 })];

    server.pushLiveMessage({ type: 'accessChanged' });
    await advanceTime();

    expect(tablet.select(selectLounge)?.capacity).toBe(80);
  });

  it('leave the lounge and stop when access to it ends', async () => {
    const { server, tablet } = await setUpTablet();
    server.data.user = buildUser({ loungeIds: [] });

    server.closeSockets(4403);
    await advanceTime(RETRY_WAIT_MS);

    expect(tablet.select(selectLounge)).toBeNull();
    expect(server.subscriptions).toHaveLength(1);
  });

  it("update a supervisor's review count when a visit is flagged", async () => {
    const { server, tablet } = await setUpTablet(createFakeServer({ role: 'supervisor' }));
    server.data.reviewCount = 1;

    server.pushLiveMessage({ type: 'visit', visit: buildVisit({ flagged: true }) });
    await advanceTime();

    expect(tablet.select(selectReviewCount)).toBe(1);
  });
});
