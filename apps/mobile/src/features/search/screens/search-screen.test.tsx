import { userEvent, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import type { Role, SearchResult } from '@/shared/api';
import { createFakeServer, errorResponse } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';
import { setWindowWidth, WINDOW_WIDTHS } from '@/testing/set-window-width';

import { buildSearchResult, buildVisitDetail, VISIT_ID } from '../testing/builders';
import { SearchScreen } from './search-screen';

beforeEach(() => setWindowWidth(WINDOW_WIDTHS.phone));

function createSearchServer(items: SearchResult[] = [buildSearchResult()], role: Role = 'agent') {
  const server = createFakeServer({ role });
  server.on('GET /search/agents', [{ id: 'agent-1', name: 'Elena Rossi' }]);
  server.on('GET /search', ({ query }) => ({
    items: query.verdict === 'refused' ? [] : items,
    nextCursor: null,
  }));
  return server;
}

function renderSearch(server = createSearchServer()) {
  return renderScreen(<SearchScreen />, { server });
}

async function filterRefusals() {
  await pressControl('Filters');
  await pressControl('Refused', 'radio');
  await pressControl('Apply');
}

test('sends the trimmed text without a submit', async () => {
  const { server } = await renderSearch();

  await userEvent.paste(screen.getByPlaceholderText(/^Name/), ' ba 0117 ');

  await waitFor(() =>
    expect(server.getRequests('GET /search').at(-1)?.query).toMatchObject({ query: 'ba 0117' }),
  );
});

test('a result opens its visit on a narrow screen', async () => {
  await renderSearch();

  await pressControl(/Isabel Ferreira/);

  expect(screen).toHavePathname(`/visits/${VISIT_ID}`);
});

test("a result of another lounge has that lounge's name and time", async () => {
  const lounge = { loungeId: 'harbour', loungeName: 'Harbour Lounge', timezone: 'Asia/Singapore' };
  await renderSearch(createSearchServer([buildSearchResult(lounge)]));

  expect(await screen.findByText('A7 412 · K7Q2ZP · Harbour Lounge')).toBeOnTheScreen();
  expect(screen.getByText('21:33')).toBeOnTheScreen();
});

test.each([
  ['Asia/Singapore', 1],
  ['Europe/London', 0],
])('a result in %s shows %i notes about local times', async (timezone, noteCount) => {
  await renderSearch(createSearchServer([buildSearchResult({ timezone })]));

  await screen.findByText('Isabel Ferreira');

  expect(screen.queryAllByText('Times are local to each lounge')).toHaveLength(noteCount);
});

test.each(['=1+1', '<b>', '50%_'])('the name %s stays text', async (customerName) => {
  await renderSearch(createSearchServer([buildSearchResult({ customerName })]));

  expect(await screen.findByText(customerName)).toBeOnTheScreen();
});

test('appends the next page at the end of the list', async () => {
  const server = createSearchServer();
  const olderResult = buildSearchResult({ id: 'visit-2', customerName: 'LUND/HENRIK MR' });
  server.on('GET /search', ({ query }) =>
    query.cursor === 'page-2'
      ? { items: [olderResult], nextCursor: null }
      : { items: [buildSearchResult()], nextCursor: 'page-2' },
  );

  await renderSearch(server);

  expect(await screen.findByText('Henrik Lund')).toBeOnTheScreen();
  expect(screen.getByText('Isabel Ferreira')).toBeOnTheScreen();
});

test.each(['Remove filter Refused', 'Clear filters'])('"%s" restores the list', async (name) => {
  await renderSearch();
  await filterRefusals();
  await screen.findByText('No visits found');

  await pressControl(name);

  expect(await screen.findByText('Isabel Ferreira')).toBeOnTheScreen();
});

test('closing the filter dialog applies nothing', async () => {
  await renderSearch();

  await pressControl('Filters');
  await pressControl('Refused', 'radio');
  await pressControl('Close');

  expect(screen.queryByRole('button', { name: /Remove filter/ })).toBeNull();
});

test('a failed search does not show the previous result', async () => {
  const { server } = await renderSearch();
  await screen.findByText('Isabel Ferreira');
  server.setOffline(true);

  await userEvent.paste(screen.getByPlaceholderText(/^Name/), 'lund');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('Isabel Ferreira')).toBeNull();
});

test('a failed search closes the visit of the previous one on a wide screen', async () => {
  setWindowWidth(WINDOW_WIDTHS.landscape);
  const server = createSearchServer();
  server.on('GET /visits/:visitId/detail', buildVisitDetail());
  await renderSearch(server);
  await screen.findByText('Audit trail');
  server.setOffline(true);

  await userEvent.paste(screen.getByPlaceholderText(/^Name/), 'lund');

  await screen.findByText('No connection');
  expect(screen.queryByText('Audit trail')).toBeNull();
});

test('an agent cannot export', async () => {
  await renderSearch();

  await screen.findByText('Isabel Ferreira');

  expect(screen.queryByRole('button', { name: 'Export CSV' })).toBeNull();
});

test('an export above the row limit says what to do', async () => {
  const server = createSearchServer(undefined, 'supervisor');
  server.on('GET /search/export', () => errorResponse(422, 'exportTooLarge'));
  await renderSearch(server);
  await screen.findByText('Isabel Ferreira');

  await pressControl('Export CSV');

  expect(await screen.findByText(/Choose a shorter date range/)).toBeOnTheScreen();
});
