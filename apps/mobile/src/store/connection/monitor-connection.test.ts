import { recordVisit } from '../queue/desk-writes';
import { syncNow } from '../sync/sync-request';
import { NO_RESPONSE } from '../testing';
import {
  advanceTime,
  installStoreHarness,
  RETRY_WAIT_MS,
  setUpTablet,
} from '../testing/store-harness';
import { buildDraft } from '../testing/visit-draft';
import { selectIsOnline } from './connection-slice';

installStoreHarness();

it('goes offline when the server stops answering', async () => {
  const { server, tablet } = await setUpTablet();
  server.setOffline(true);

  await tablet.dispatch(syncNow());
  await advanceTime();

  expect(tablet.select(selectIsOnline)).toBe(false);
});

it('goes online again by itself', async () => {
  const { server, tablet } = await setUpTablet();
  server.setOffline(true);
  await advanceTime(10 * RETRY_WAIT_MS);

  server.setOffline(false);
  await advanceTime(RETRY_WAIT_MS);

  expect(tablet.select(selectIsOnline)).toBe(true);
});

it('stays online when only one route is unanswered', async () => {
  const { server, tablet } = await setUpTablet();
  server.on('GET /sync', NO_RESPONSE);

  await tablet.dispatch(syncNow());
  await advanceTime();

  expect(tablet.select(selectIsOnline)).toBe(true);
});

it('backs off from a write that is never answered while other requests are', async () => {
  const { server, tablet } = await setUpTablet();
  server.on('POST /visits', NO_RESPONSE);

  await tablet.dispatch(recordVisit(buildDraft()));
  await advanceTime(60_000);

  expect(server.getRequests('POST /visits').length).toBeLessThan(10);
});
