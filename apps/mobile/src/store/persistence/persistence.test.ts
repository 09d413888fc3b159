import { selectFlights } from '../flights/flight-selectors';
import { selectLounge } from '../lounges/lounge-selectors';
import { loungeSelected } from '../lounges/lounges-slice';
import { selectContracts, selectVoucherByHash } from '../policy/policy-selectors';
import { recordVisit } from '../queue/desk-writes';
import { discardUnreadableWrites } from '../queue/resolve-writes';
import { selectUser } from '../session/session-slice';
import { signOut } from '../session/session-thunks';
import { selectSettings, settingsChanged } from '../settings/settings-slice';
import { selectHasSynced, selectSyncStatus } from '../sync/sync-selectors';
import {
  buildFlight,
  buildLounge,
  buildVisit,
  buildVoucher,
  createFakeServer,
  LOUNGE_ID,
} from '../testing';
import { advanceTime, installStoreHarness, setUpTablet } from '../testing/store-harness';
import { buildDraft } from '../testing/visit-draft';
import { selectVisits } from '../visits/visit-selectors';
import { serializeEnvelope } from './envelope';
import { getCacheKeys, STATE_VERSION } from './state-entries';

installStoreHarness();

const VOUCHER = buildVoucher();
const KEYS = getCacheKeys(LOUNGE_ID);
const VOUCHER_CHUNK_KEY = KEYS.voucherChunkPrefix + VOUCHER.codeHash.slice(0, 2);

/** A tablet that downloaded everything itself, then went offline and admitted one customer. */
async function setUpOfflineTablet() {
  const visits = [buildVisit({ customerName: 'LUND/HENRIK' })];
  const server = createFakeServer({ vouchers: [VOUCHER], visits });
  const setup = await setUpTablet(server, { hasSynced: false });
  server.pushLiveMessage({ type: 'flights', flights: [buildFlight()] });
  setup.tablet.setNetwork(false);
  server.setOffline(true);
  await setup.tablet.dispatch(recordVisit(buildDraft()));
  await advanceTime();

  async function reconnect() {
    server.setOffline(false);
    setup.tablet.setNetwork(true);
    await advanceTime(1_000);
  }

  return { ...setup, reconnect };
}

it('opens the desk from the cache on a cold start without a network', async () => {
  const { tablet } = await setUpOfflineTablet();

  await tablet.restart();
  await advanceTime();

  expect(tablet.select(selectUser)?.name).toBe('Elena Rossi');
  expect(tablet.select(selectLounge)?.name).toBe('Skyline Lounge');
  expect(tablet.select(selectHasSynced)).toBe(true);
  expect(tablet.select(selectContracts)).toHaveLength(1);
  expect(tablet.select((state) => selectVoucherByHash(state, VOUCHER.codeHash))).toEqual(VOUCHER);
  expect(tablet.select(selectFlights)).toHaveLength(1);
  expect(tablet.select(selectVisits)).toMatchObject([{ isPending: true }, { isPending: false }]);
});

it('keeps the settings across a restart', async () => {
  const { tablet } = await setUpTablet();
  tablet.dispatch(settingsChanged({ theme: 'dark' }));
  await advanceTime();

  await tablet.restart();

  expect(tablet.select(selectSettings).theme).toBe('dark');
});

describe.each<[string, (values: Map<string, string>) => void]>([
  ['truncated JSON', (values) => values.set(KEYS.contracts, '{"version":1,"da')],
  [
    'a wrong shape',
    (values) => values.set(VOUCHER_CHUNK_KEY, serializeEnvelope(STATE_VERSION, { key: 1 })),
  ],
  [
    'another version',
    (values) => values.set(KEYS.partners, serializeEnvelope(STATE_VERSION + 1, {})),
  ],
  ['a missing voucher chunk', (values) => values.delete(VOUCHER_CHUNK_KEY)],
])('a policy cache with %s', (_name, damageCache) => {
  async function restartWithDamage() {
    const setup = await setUpOfflineTablet();
    damageCache(setup.storage.values);
    await setup.tablet.restart();
    await advanceTime();
    return setup;
  }

  it('counts as never synced, and leaves the queue intact', async () => {
    const { tablet } = await restartWithDamage();

    expect(tablet.select(selectSyncStatus)).toMatchObject({ lastSyncedAt: null, pendingCount: 1 });
  });

  it('is downloaded again from the start', async () => {
    const { server, tablet, reconnect } = await restartWithDamage();
    const earlierRequestCount = server.getRequests('GET /sync').length;

    await reconnect();

    expect(server.getRequests('GET /sync')[earlierRequestCount]?.query.since).toBeUndefined();
    expect(tablet.select(selectHasSynced)).toBe(true);
  });
});

it('reports an unreadable queued write and leaves it in storage', async () => {
  const { tablet, storage, listQueueKeys } = await setUpOfflineTablet();
  storage.values.set(listQueueKeys()[0]!, '{"version":1,"da');

  await tablet.restart();
  await advanceTime();

  expect(tablet.select(selectSyncStatus).attentionCount).toBe(1);
  expect(listQueueKeys()).toHaveLength(1);
});

it('discards an unreadable queued write on request', async () => {
  const { tablet, storage, listQueueKeys } = await setUpOfflineTablet();
  storage.values.set(listQueueKeys()[0]!, '{"version":1,"da');
  await tablet.restart();

  await tablet.dispatch(discardUnreadableWrites());

  expect(tablet.select(selectSyncStatus).attentionCount).toBe(0);
  expect(listQueueKeys()).toEqual([]);
});

it('does not discard a valid queued write after a read of the storage failed', async () => {
  const { tablet, storage, listQueueKeys } = await setUpOfflineTablet();
  jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('Database locked'));
  await tablet.restart();

  await tablet.dispatch(discardUnreadableWrites());

  expect(tablet.select(selectSyncStatus).attentionCount).toBe(1);
  expect(listQueueKeys()).toHaveLength(1);
});

it('writes an entry that failed to be saved with the next change', async () => {
  const { tablet, storage } = await setUpTablet();
  jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
  tablet.dispatch(settingsChanged({ theme: 'dark' }));
  await advanceTime();
  expect(tablet.select(selectSyncStatus).hasStorageFailure).toBe(true);

  tablet.setNetwork(false);
  await advanceTime();
  await tablet.restart();

  expect(tablet.select(selectSettings).theme).toBe('dark');
});

it("writes the same amount for a voucher's admission whatever the size of the cache", async () => {
  async function measureWrittenLength(voucherCount: number) {
    const vouchers = Array.from({ length: voucherCount }, (_, index) =>
      buildVoucher({ code: `HALO${index}` }),
    );
    const { tablet, storage } = await setUpTablet(createFakeServer({ vouchers }));
    // The batched actions of the start are persisted with the next frame.
    await advanceTime(100);
    const multiSet = jest.spyOn(storage, 'multiSet');
    await tablet.dispatch(recordVisit(buildDraft({ docType: 'voucher', docNumber: 'HALO0' })));
    await advanceTime();
    return JSON.stringify(multiSet.mock.calls).length;
  }

  expect(await measureWrittenLength(1_000)).toBe(await measureWrittenLength(1));
});

it('clears cached visits from storage at sign-out, but not the queue', async () => {
  const { tablet, storage, listQueueKeys } = await setUpOfflineTablet();

  await tablet.dispatch(signOut());
  await advanceTime();

  expect([...storage.values.values()].join()).not.toContain('LUND/HENRIK');
  expect(listQueueKeys()).toHaveLength(1);
});

it("shows nothing of one lounge's cache or queue in another lounge", async () => {
  const harbourLounge = buildLounge({ id: 'harbour', name: 'Harbour Lounge' });
  const server = createFakeServer({
    lounges: [buildLounge(), harbourLounge],
    visits: [buildVisit()],
  });
  const { tablet, storage } = await setUpTablet(server);
  tablet.setNetwork(false);
  await tablet.dispatch(recordVisit(buildDraft()));

  tablet.dispatch(loungeSelected(harbourLounge));
  await advanceTime();

  expect(tablet.select(selectVisits)).toEqual([]);
  expect(tablet.select(selectContracts)).toEqual([]);
  expect([...storage.values.keys()].join()).not.toContain(LOUNGE_ID);
});
