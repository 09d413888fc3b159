import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import {
  buildFlight,
  buildVisit,
  createFakeServer,
  errorResponse,
  getInstantFromNow,
} from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import { FlightsScreen } from './flights-screen';

const SET_FLIGHT_ROUTE = 'PUT /lounges/:loungeId/flights';
const FLIGHT = buildFlight();
const OTHER_FLIGHT = buildFlight({ flightNo: 'S9204', toAirport: 'MAD', gate: 'A1' });

async function renderFlights(data: Parameters<typeof createFakeServer>[0] = {}) {
  const server = createFakeServer({
    flights: [FLIGHT, OTHER_FLIGHT],
    visits: [buildVisit({ guestsFree: 1 })],
    ...data,
  });
  server.on(SET_FLIGHT_ROUTE, ({ body }) => buildFlight(body));
  await renderScreen(<FlightsScreen />, { server });
  return server;
}

async function changeGate(gate: string) {
  await pressControl(/A7 412/);
  await pressControl('Edit flight');
  fireEvent.changeText(await screen.findByLabelText('Gate'), gate);
  await pressControl('Save');
}

test('lists only the flights of customers in the lounge', async () => {
  await renderFlights();

  expect(await screen.findByText('A7 412 · JFK')).toBeOnTheScreen();
  expect(screen.queryByText('S9 204 · MAD')).toBeNull();
});

test('shows a delay as its length', async () => {
  const estimated = new Date(Date.parse(FLIGHT.sched) + 45 * 60_000).toISOString();
  await renderFlights({ flights: [{ ...FLIGHT, status: 'delayed', estimated }] });

  expect(await screen.findByText('+45 min')).toBeOnTheScreen();
});

test('shows "Status unknown" for a flight that the server does not know', async () => {
  await renderFlights({ flights: [] });

  expect(await screen.findByText('Status unknown')).toBeOnTheScreen();
});

test('shows "Status unknown" once the statuses could not be refreshed for 15 minutes', async () => {
  const server = createFakeServer({
    flights: [FLIGHT],
    visits: [buildVisit()],
    clockOffsetMs: 16 * 60_000,
  });
  server.on('GET /flights', () => errorResponse(500, 'internalError'));
  await renderScreen(<FlightsScreen />, { server });

  expect(await screen.findByText('Status unknown')).toBeOnTheScreen();
  expect(screen.getByText(/^Times and gates were last updated/)).toBeOnTheScreen();
});

test('widens a search without a match to all departures', async () => {
  await renderFlights();
  fireEvent.changeText(screen.getByLabelText('Flight or destination'), 'MAD');

  await pressControl('Search all departures');

  expect(await screen.findByText('S9 204 · MAD')).toBeOnTheScreen();
});

test('leads from an empty board to all departures', async () => {
  await renderFlights({ visits: [] });

  await pressControl('See all departures');

  expect(await screen.findByText('S9 204 · MAD')).toBeOnTheScreen();
});

test('highlights successive changes that arrive live', async () => {
  const server = await renderFlights();
  await screen.findByText('Gate B32');
  const moved = { ...FLIGHT, gate: 'C7', fetchedAt: getInstantFromNow(0) };

  await act(async () => {
    server.pushLiveMessage({ type: 'flights', flights: [moved] });
    server.pushLiveMessage({ type: 'flights', flights: [{ ...moved, status: 'boarding' }] });
  });

  expect(await screen.findByText('New gate · New status')).toBeOnTheScreen();
});

test('lists a flight’s customers for a boarding call', async () => {
  await renderFlights();

  await pressControl(/A7 412/);

  expect(await screen.findByText('Isabel Ferreira')).toBeOnTheScreen();
  expect(screen.getByText('Seat 4A · +1 guest')).toBeOnTheScreen();
});

test('offers an agent no way to change flights', async () => {
  await renderFlights();

  await pressControl(/A7 412/);

  await screen.findByText('Isabel Ferreira');
  expect(screen.queryByText('Edit flight')).toBeNull();
  expect(screen.queryByLabelText('Add flight', { includeHiddenElements: true })).toBeNull();
});

test('shows a supervisor’s edit on the board', async () => {
  await renderFlights({ role: 'supervisor' });

  await changeGate('c7');

  expect(await screen.findByText('Gate C7')).toBeOnTheScreen();
});

test('keeps the form when the edit fails', async () => {
  const server = await renderFlights({ role: 'supervisor' });
  server.on(SET_FLIGHT_ROUTE, () => errorResponse(500, 'internalError'));

  await changeGate('C7');

  await waitFor(() => expect(server.getRequests(SET_FLIGHT_ROUTE)).toHaveLength(1));
  await screen.findByText(/try again/i);
  expect(screen.getByLabelText('Gate')).toHaveDisplayValue('C7');
});

test('refuses an invalid flight number', async () => {
  await renderFlights({ role: 'supervisor' });

  await pressControl('Add flight');
  fireEvent.changeText(await screen.findByLabelText('Flight number'), 'LONDON');
  await pressControl('Save');

  expect(await screen.findByText(/^Enter the airline code and number/)).toBeOnTheScreen();
});

test('opens the schedule import', async () => {
  await renderFlights({ role: 'supervisor' });

  await pressControl('Import schedule');

  expect(screen).toHavePathname('/flights/import');
});
