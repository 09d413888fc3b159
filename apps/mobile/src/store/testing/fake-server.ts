import type {
  CurrentUser,
  Flight,
  LiveMessage,
  Lounge,
  PolicyContract,
  PolicyPartner,
  PolicyVoucher,
  Role,
  SessionTokens,
  SyncPage,
  Visit,
} from '@/shared/api';

import type { Socket, SocketHandlers } from '../dependencies';
import { buildContract, buildLounge, buildPartner, buildUser } from './builders';
import { createDeskRoutes } from './fake-desk-routes';
import { createFakeTransport } from './fake-transport';
import type { RouteHandler } from './fake-transport';

const ABNORMAL_CLOSE_CODE = 1006;

export interface FakeServerData {
  user: CurrentUser;
  lounges: Lounge[];
  partners: PolicyPartner[];
  contracts: PolicyContract[];
  vouchers: PolicyVoucher[];
  flights: Flight[];
  visits: Visit[];
  reviewCount: number;
  /** Server time minus `Date.now()`. */
  clockOffsetMs: number;
}

export function buildSyncPage(overrides: Partial<SyncPage> = {}): SyncPage {
  return {
    partners: [],
    contracts: [],
    removedContractIds: [],
    vouchers: [],
    cursor: 'cursor',
    hasMore: false,
    isReset: false,
    ...overrides,
  };
}

function createDefaultRoutes(data: FakeServerData): Record<string, RouteHandler> {
  let sessionCount = 0;

  function createSession(): SessionTokens {
    sessionCount += 1;
    return {
      accessToken: `access-${sessionCount}`,
      refreshToken: `refresh-${sessionCount}`,
      deviceToken: `device-${sessionCount}`,
      user: data.user,
    };
  }

  return {
    'GET /health': () => ({ status: 'ok' }),
    'POST /auth/login': createSession,
    'POST /auth/refresh': createSession,
    'POST /auth/logout': () => null,
    'GET /auth/me': () => data.user,
    'GET /lounges': () => data.lounges,
    'GET /sync': () =>
      buildSyncPage({
        partners: data.partners,
        contracts: data.contracts,
        vouchers: data.vouchers,
      }),
    'GET /flights': () => ({ flights: data.flights }),
    'GET /lounges/:loungeId/visits': ({ params }) => ({
      visits: data.visits.filter(({ loungeId }) => loungeId === params.loungeId),
    }),
    'GET /lounges/:loungeId/review/count': () => ({ count: data.reviewCount }),
  };
}

/** An in-memory stand-in for the API's HTTP routes and its WebSocket. */
export function createFakeServer({
  role = 'agent',
  ...overrides
}: Partial<FakeServerData> & { role?: Role } = {}) {
  const lounges = overrides.lounges ?? [buildLounge()];
  const data: FakeServerData = {
    user: buildUser({ role, loungeIds: lounges.map(({ id }) => id) }),
    lounges,
    partners: [buildPartner()],
    contracts: [buildContract()],
    vouchers: [],
    flights: [],
    visits: [],
    reviewCount: 0,
    clockOffsetMs: 0,
    ...overrides,
  };
  const transport = createFakeTransport(() => Date.now() + data.clockOffsetMs);
  const visitIdsByWriteId = new Map<string, string>();
  const defaultRoutes = {
    ...createDefaultRoutes(data),
    ...createDeskRoutes(data, visitIdsByWriteId),
  };
  Object.entries(defaultRoutes).forEach(([route, handler]) => transport.on(route, handler));

  const subscribedSockets = new Set<SocketHandlers>();
  const subscriptions: { url: string; token: string; loungeId: string }[] = [];

  function createSocket(url: string, handlers: SocketHandlers): Socket {
    void Promise.resolve().then(() =>
      transport.isOffline() ? handlers.onClose(ABNORMAL_CLOSE_CODE) : handlers.onOpen(),
    );
    return {
      send: (text) => {
        subscriptions.push({ url, ...JSON.parse(text) });
        subscribedSockets.add(handlers);
        handlers.onMessage(JSON.stringify({ type: 'ready' }));
      },
      close: () => subscribedSockets.delete(handlers),
    };
  }

  function closeSockets(code = ABNORMAL_CLOSE_CODE): void {
    [...subscribedSockets].forEach((handlers) => handlers.onClose(code));
  }

  return {
    ...transport,
    data,
    defaultRoutes,
    visitIdsByWriteId,
    subscriptions,
    createSocket,
    closeSockets,
    pushLiveMessage(message: LiveMessage): void {
      subscribedSockets.forEach((handlers) => handlers.onMessage(JSON.stringify(message)));
    },
    setOffline(isOffline: boolean): void {
      transport.setOffline(isOffline);
      if (isOffline) closeSockets();
    },
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
