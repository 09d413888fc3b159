import { buildFlight, createFakeServer, errorResponse, getInstantFromNow } from '../testing';
import { advanceTime, installStoreHarness, setUpTablet } from '../testing/store-harness';
import { selectCurrentFlights, selectFlights } from './flight-selectors';
import { refreshFlights } from './refresh-flights';

installStoreHarness();

const MINUTE_MS = 60_000;

async function setUpRefreshedTablet() {
  const setup = await setUpTablet(createFakeServer({ flights: [buildFlight()] }), {
    hasSynced: false,
  });
  await setup.tablet.dispatch(refreshFlights());
  return setup;
}

it.each([
  [5 * MINUTE_MS - 1, 1],
  [5 * MINUTE_MS, 2],
])('a second refresh after %i ms makes %i request(s) in total', async (delayMs, requestCount) => {
  const { server, tablet } = await setUpRefreshedTablet();

  await advanceTime(delayMs);
  await tablet.dispatch(refreshFlights());

  expect(server.getRequests('GET /flights')).toHaveLength(requestCount);
});

it('counts a request that the server refused toward the limit', async () => {
  const { server, tablet } = await setUpTablet();
  server.on('GET /flights', errorResponse(503, 'databaseUnavailable'));

  await tablet.dispatch(refreshFlights());
  await tablet.dispatch(refreshFlights());

  expect(server.getRequests('GET /flights')).toHaveLength(1);
});

it('does not count a request that never reached the server', async () => {
  const { server, tablet } = await setUpTablet();
  server.setOffline(true);
  await tablet.dispatch(refreshFlights());

  server.setOffline(false);
  await tablet.dispatch(refreshFlights());

  expect(server.getRequests('GET /flights')).toHaveLength(1);
});

it('treats statuses as unknown after 15 minutes without a refresh', async () => {
  const { tablet } = await setUpRefreshedTablet();
  const listFlightsAfter = (minutes: number) =>
    tablet.select((state) => selectCurrentFlights(state, new Date(getInstantFromNow(minutes))));

  expect(listFlightsAfter(14)).toHaveLength(1);
  expect(listFlightsAfter(15)).toEqual([]);
});

it('keeps a live change that is newer than the downloaded status', async () => {
  const { server, tablet } = await setUpTablet(createFakeServer({ flights: [buildFlight()] }));
  server.pushLiveMessage({
    type: 'flights',
    flights: [buildFlight({ gate: 'C7', fetchedAt: getInstantFromNow(1) })],
  });

  await tablet.dispatch(refreshFlights());

  expect(tablet.select(selectFlights)).toMatchObject([{ gate: 'C7' }]);
});
