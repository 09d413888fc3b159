import { api } from '@/shared/api';

import { downloadFile } from '../download-file';
import { selectLounge } from '../lounges/lounge-selectors';
import { createFakeServer, errorResponse, NO_RESPONSE, proxyErrorResponse } from '../testing';
import type { FakeServer } from '../testing';
import {
  advanceTime,
  createDeferred,
  installStoreHarness,
  setUpTablet,
} from '../testing/store-harness';
import type { TestTablet } from '../testing/test-tablet';
import { selectSessionEndReason, selectUser } from './session-slice';
import { signIn, signOut } from './session-thunks';
import { REFRESH_TOKEN_KEY } from './token-store';

installStoreHarness();

const CREDENTIALS = { email: 'elena.rossi@example.com', password: 'test-password' };

function expireAccessToken(server: FakeServer) {
  server.on('GET /file', ({ accessToken }) =>
    accessToken === 'access-1' ? errorResponse(401, 'unauthenticated') : new Uint8Array([1, 2]),
  );
}

const requestFile = (tablet: TestTablet) => tablet.dispatch(downloadFile({ url: '/file' }));

it('persists tokens only in secure storage', async () => {
  const { tablet, storage, secureStorage } = await setUpTablet(undefined, { isSignedIn: false });

  await tablet.dispatch(signIn(CREDENTIALS));
  await advanceTime();

  expect(secureStorage.values.get(REFRESH_TOKEN_KEY)).toBe('refresh-1');
  expect([...storage.values.values()].join()).not.toMatch(/refresh-|access-|device-/);
});

describe('the device token', () => {
  async function signInAgain(email: string) {
    const { server, tablet } = await setUpTablet(undefined, { isSignedIn: false });
    await tablet.dispatch(signIn(CREDENTIALS));
    await tablet.dispatch(signOut());
    await tablet.restart();
    await tablet.dispatch(signIn({ ...CREDENTIALS, email }));
    return server.getRequests('POST /auth/login').at(-1)?.body.deviceToken;
  }

  it("is sent with the account's next sign-in, whatever the case of its address", async () => {
    expect(await signInAgain(CREDENTIALS.email.toUpperCase())).toBe('device-1');
  });

  it('is not sent for another account', async () => {
    expect(await signInAgain('marcus.bell@example.com')).toBeNull();
  });
});

it('rejects a failed sign-in with the error of the API', async () => {
  const { server, tablet } = await setUpTablet(undefined, { isSignedIn: false });
  server.on('POST /auth/login', errorResponse(401, 'wrongCredentials'));

  await expect(tablet.dispatch(signIn(CREDENTIALS))).rejects.toMatchObject({
    status: 401,
    code: 'wrongCredentials',
  });
});

it('runs one refresh for concurrent requests with an expired token', async () => {
  const { server, tablet } = await setUpTablet();
  expireAccessToken(server);

  const files = await Promise.all([requestFile(tablet), requestFile(tablet)]);

  expect(files.map((bytes) => [...bytes])).toEqual([
    [1, 2],
    [1, 2],
  ]);
  const sentTokens = server.getRequests('POST /auth/refresh').map(({ body }) => body.refreshToken);
  expect(sentTokens).toEqual(['refresh-0', 'refresh-1']);
});

it.each([
  ['no response', NO_RESPONSE],
  ['a 503', errorResponse(503, 'databaseUnavailable')],
  ["a proxy's 403", proxyErrorResponse(403)],
])('keeps the session when a refresh gets %s', async (_name, failure) => {
  const { server, tablet } = await setUpTablet();
  expireAccessToken(server);
  server.on('POST /auth/refresh', failure);

  await expect(requestFile(tablet)).rejects.toThrow();

  expect(tablet.select(selectUser)).not.toBeNull();
});

it('ends the session when the refresh token is rejected', async () => {
  const { server, tablet, secureStorage } = await setUpTablet();
  expireAccessToken(server);
  server.on('POST /auth/refresh', errorResponse(401, 'unauthenticated'));

  await expect(requestFile(tablet)).rejects.toMatchObject({ status: 401 });

  expect(tablet.select(selectSessionEndReason)).toBe('expired');
  expect(secureStorage.values.has(REFRESH_TOKEN_KEY)).toBe(false);
});

it('ends the session of a disabled user on the next request', async () => {
  const { server, tablet } = await setUpTablet();
  server.on('GET /file', errorResponse(403, 'accountDisabled'));
  server.on('POST /auth/refresh', errorResponse(403, 'accountDisabled'));

  await expect(requestFile(tablet)).rejects.toThrow();
  await advanceTime();

  expect(tablet.select(selectSessionEndReason)).toBe('accountDisabled');
});

it('stays signed out when a refresh completes after the sign-out', async () => {
  const server = createFakeServer();
  const refreshResponse = createDeferred<object>();
  server.on('POST /auth/refresh', () => refreshResponse.promise);
  const { tablet, secureStorage } = await setUpTablet(server);
  await tablet.dispatch(signOut());

  refreshResponse.resolve({ accessToken: 'late', refreshToken: 'late', user: server.data.user });
  await advanceTime();

  expect(tablet.select(selectUser)).toBeNull();
  expect(secureStorage.values.size).toBe(0);
});

it('revokes the refresh token at sign-out', async () => {
  const { server, tablet } = await setUpTablet();

  await tablet.dispatch(signOut());
  await advanceTime();

  expect(server.getRequests('POST /auth/logout')).toMatchObject([
    { body: { refreshToken: 'refresh-1' } },
  ]);
});

it("reloads the user's assignments after a lounge is created", async () => {
  const { server, tablet } = await setUpTablet(createFakeServer({ role: 'admin' }));
  const lounge = { ...tablet.select(selectLounge)!, id: 'harbour' };
  server.on('POST /lounges', lounge);
  server.data.user.loungeIds.push(lounge.id);

  await tablet.dispatch(api.endpoints.createLounge.initiate({ loungeInput: lounge }));
  await advanceTime();

  expect(tablet.select(selectUser)?.loungeIds).toContain('harbour');
});
