import type { StoreDependencies } from '../dependencies';
import { flightsDownloaded } from '../flights/flights-slice';
import { loungeSelected } from '../lounges/lounges-slice';
import { serializeEnvelope } from '../persistence/envelope';
import { getStateEntries, STATE_VERSION } from '../persistence/state-entries';
import { addSyncPage, type PolicyDownload, policyPagesReceived } from '../policy/policy-slice';
import { rootReducer } from '../root-reducer';
import type { RootState } from '../root-reducer';
import { sessionStarted } from '../session/session-slice';
import { REFRESH_TOKEN_KEY } from '../session/token-store';
import { systemClock } from '../system-dependencies';
import { visitsDownloaded } from '../visits/visits-slice';
import { generateTestId } from './builders';
import { buildSyncPage } from './fake-server';
import type { FakeServer, FakeServerData } from './fake-server';
import { createMemorySecureStorage, createMemoryStorage } from './memory-storage';

interface TestDependencyOptions {
  isSignedIn?: boolean;
  /** Selects the server's first lounge. */
  hasLounge?: boolean;
  /** Caches the server's policy, flights and visits for that lounge. */
  hasSynced?: boolean;
}

function buildState(data: FakeServerData, options: TestDependencyOptions): RootState {
  const { hasLounge = true, hasSynced = true } = options;
  const { contracts, flights, lounges, partners, user, visits, vouchers } = data;
  const now = new Date().toISOString();
  let state = rootReducer(undefined, sessionStarted(user));
  if (!hasLounge || !lounges[0]) return state;

  state = rootReducer(state, loungeSelected(lounges[0]));
  if (!hasSynced) return state;

  const download: PolicyDownload = { pages: [], vouchersByHash: {} };
  addSyncPage(download, buildSyncPage({ partners, contracts, vouchers }));
  return [
    policyPagesReceived({ ...download, now }),
    flightsDownloaded({ flights, removedKeys: [], now }),
    visitsDownloaded({ visits, removedIds: [], now }),
  ].reduce(rootReducer, state);
}

/** Store dependencies for a tablet that talks to `server`, with its storage already filled. */
export async function createTestDependencies(
  server: FakeServer,
  options: TestDependencyOptions = {},
) {
  const storage = createMemoryStorage();
  const secureStorage = createMemorySecureStorage();

  if (options.isSignedIn ?? true) {
    await secureStorage.setItem(REFRESH_TOKEN_KEY, 'refresh-0');
    // A copy, because the reducers freeze what they hold and tests go on changing `server.data`.
    const data: FakeServerData = JSON.parse(JSON.stringify(server.data));
    const entries = [...getStateEntries(buildState(data, options))];
    await storage.multiSet(
      entries.map(([key, value]) => [key, serializeEnvelope(STATE_VERSION, value)]),
    );
  }

  return {
    apiUrl: 'https://api.example.com',
    httpAdapter: server.httpAdapter,
    createSocket: server.createSocket,
    storage,
    secureStorage,
    connectivity: { subscribe: () => () => undefined },
    clock: systemClock,
    generateId: generateTestId,
  } satisfies StoreDependencies;
}
