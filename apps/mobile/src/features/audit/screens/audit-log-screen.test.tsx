import { userEvent, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import type { AuditEntry } from '@/shared/api';
import { buildLounge, createFakeServer, errorResponse } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';
import { setWindowWidth, WINDOW_WIDTHS } from '@/testing/set-window-width';

import { buildAuditEntry } from '../testing/builders';
import { AuditLogScreen } from './audit-log-screen';

const VOID = { at: '2027-05-13T08:00:00Z', userName: 'Nadia Karim', reason: 'Training' };

beforeEach(() => setWindowWidth(WINDOW_WIDTHS.phone));

async function renderLog(items: AuditEntry[] = [buildAuditEntry()], hasLounge = true) {
  const lounges = [buildLounge({ timezone: 'Asia/Kolkata' })];
  const server = createFakeServer({ role: 'admin', lounges });
  server.on('GET /audit-entries', { items, nextCursor: null });
  server.on('GET /users', []);
  server.on('POST /audit-entries/:entryId/void', buildAuditEntry({ void: VOID }));
  await renderScreen(<AuditLogScreen />, { server, hasLounge });
  return server;
}

async function voidFirstEntry() {
  await pressControl(/Visit corrected/);
  await pressControl('Void entry');
  await userEvent.paste(screen.getByLabelText('Reason'), 'Training');
  await pressControl('Void entry');
}

test('lists entries without a selected lounge', async () => {
  await renderLog(undefined, false);

  expect(await screen.findByText('Isabel Ferreira · by Marcus Bell')).toBeOnTheScreen();
});

test('an entry shows its changes', async () => {
  await renderLog();

  await pressControl(/Visit corrected/);

  expect(screen.getByText('0 → 1')).toBeOnTheScreen();
});

test("a visit's entry opens the visit", async () => {
  await renderLog();

  await pressControl(/Visit corrected/);
  await pressControl('Open visit');

  expect(screen).toHavePathname('/visits/visit-1');
});

test("a day filter starts and ends at the lounge's midnight", async () => {
  const server = await renderLog();
  const atMidnight = expect.stringMatching(/T18:30:00/);

  await pressControl('Filters');
  await pressControl('Today', 'radio');
  await pressControl('Apply');

  await waitFor(() =>
    expect(server.getRequests('GET /audit-entries').at(-1)?.query).toMatchObject({
      since: atMidnight,
      until: atMidnight,
    }),
  );
});

test('a filter without matches closes the selected entry on a wide screen', async () => {
  setWindowWidth(WINDOW_WIDTHS.landscape);
  const server = await renderLog();
  await pressControl(/Visit corrected/);
  server.on('GET /audit-entries', { items: [], nextCursor: null });

  await pressControl('Filters');
  await pressControl('Today', 'radio');
  await pressControl('Apply');

  await screen.findByText('No entries match these filters');
  expect(screen.queryByText('0 → 1')).toBeNull();
});

test('a voided entry shows who voided it and why', async () => {
  await renderLog();

  await voidFirstEntry();

  expect(await screen.findByText(/Voided by Nadia Karim .*: Training/)).toBeOnTheScreen();
});

test('says so when someone else has voided the entry', async () => {
  const server = await renderLog();
  server.on('POST /audit-entries/:entryId/void', () => errorResponse(409, 'entryAlreadyVoid'));

  await voidFirstEntry();

  expect(await screen.findByText('Someone has already voided this entry.')).toBeOnTheScreen();
});

test('a void entry cannot be voided again', async () => {
  await renderLog([buildAuditEntry({ void: VOID })]);

  await pressControl(/Visit corrected/);

  expect(screen.queryByRole('button', { name: 'Void entry' })).toBeNull();
});
