import { screen, waitFor } from 'expo-router/testing-library';

import { buildPartner, buildVisit, buildVoucher } from '@/store/testing';
import { createFakeDevice } from '@/testing/fake-device';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import {
  BUSINESS_PASS,
  createDeskServer,
  ECONOMY_PASS,
  findVerdict,
  interruptPolicyReset,
  scanWithCamera,
  scanWithWedge,
  TODAY,
} from '../testing/desk-harness';
import { DeskScreen } from './desk-screen';

function renderDesk(options: Parameters<typeof renderScreen>[1] = {}) {
  return renderScreen(<DeskScreen />, { server: createDeskServer(), ...options });
}

test('admits a scanned pass, then shows it in the gauge and the last admissions', async () => {
  const { server, device } = await renderDesk();

  await scanWithCamera(device, BUSINESS_PASS);
  await pressControl('Admit customer');

  expect(await screen.findByLabelText('Occupancy 1 of 50')).toBeOnTheScreen();
  expect(screen.getByText('A7 412 · Business')).toBeOnTheScreen();
  expect(server.getRequests('POST /visits')).toMatchObject([
    { body: { verdict: 'admitted', source: 'camera', document: { docNumber: 'K7Q2ZP' } } },
  ]);
});

test('lists only the last 10 admissions, latest first', async () => {
  const names = [...'ABCDEFGHIJK'].map((initial) => `Customer ${initial}`);
  const visits = names.map((customerName, index) =>
    buildVisit({ customerName, checkInAt: `${TODAY}T13:${10 + index}:00Z` }),
  );
  await renderDesk({ server: createDeskServer({ visits }) });

  const rows = await screen.findAllByText(/^Customer [A-K]$/);

  expect(rows.map((row) => row.props.children)).toEqual(names.slice(1).reverse());
});

test('ignores the camera’s repeated reads of a pass that is still in view', async () => {
  const { device } = await renderDesk();
  // The preset's `now` is already a mock, which `mockRestore` would leave returning undefined.
  const { now } = performance;
  performance.now = () => 0;
  await scanWithCamera(device, BUSINESS_PASS);
  await pressControl('Close without a decision');

  await scanWithCamera(device, BUSINESS_PASS);
  performance.now = now;

  expect(screen.queryByText('Isabel Ferreira')).toBeNull();
});

test('dismisses the previous customer’s notice when a result opens', async () => {
  await renderDesk();
  await scanWithWedge(ECONOMY_PASS);
  await pressControl('Refuse');
  await screen.findByText(/^Refusal recorded/);

  await scanWithWedge(BUSINESS_PASS);

  expect(screen.queryByText(/^Refusal recorded/)).toBeNull();
});

test('keeps the screen awake', async () => {
  const { device } = await renderDesk();

  await waitFor(() => expect(device.systemState.isScreenKeptAwake).toBe(true));
});

test('gives no verdict before the first sync', async () => {
  const server = createDeskServer();
  server.setOffline(true);
  await renderDesk({ server, hasSynced: false });
  expect(await screen.findByText('This device has not synced yet')).toBeOnTheScreen();

  await scanWithWedge(BUSINESS_PASS);

  expect(screen.queryByText('Isabel Ferreira')).toBeNull();
});

test('shows no occupancy before the first sync', async () => {
  const server = createDeskServer();
  server.setOffline(true);

  await renderDesk({ server, hasSynced: false });

  expect(await screen.findByText('Shown after the first sync')).toBeOnTheScreen();
  expect(screen.queryByText(/seats free/)).toBeNull();
});

test('shows no verdict while the policy is downloaded again', async () => {
  const { server } = await renderDesk();
  await scanWithWedge(BUSINESS_PASS);

  await interruptPolicyReset(server);

  expect(screen.queryByRole('heading', { name: 'Refuse' })).toBeNull();
});

test('stops the camera in reader mode', async () => {
  const { device } = await renderDesk();

  await pressControl('Reader', 'radio');

  expect(device.presentScan(BUSINESS_PASS)).toBe(false);
});

test('accepts a reader’s scan while camera permission is denied', async () => {
  const device = createFakeDevice();
  device.setCameraPermission('blocked');
  await renderDesk({ device });
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();

  await scanWithWedge(BUSINESS_PASS);

  expect(await findVerdict('Admit')).toBeOnTheScreen();
});

test('opens Manual Entry, prefilled, for a scanned voucher', async () => {
  await renderDesk({ server: createDeskServer({ vouchers: [buildVoucher({ code: 'HALO42' })] }) });

  await scanWithWedge('halo-42');

  expect(screen).toHavePathname('/manual-entry');
  expect(screen).toHaveSearchParams(
    expect.objectContaining({ docType: 'voucher', docNumber: 'HALO42' }),
  );
});

test('carries a card scanned during a refusal into "Use card or voucher"', async () => {
  const partners = [buildPartner({ cardPrefixes: ['6041'] })];
  await renderDesk({ server: createDeskServer({ partners }) });
  await scanWithWedge(ECONOMY_PASS);
  await scanWithWedge('60410007');

  await pressControl('Use card or voucher');

  expect(screen).toHaveSearchParams(
    expect.objectContaining({ docNumber: '60410007', customerName: 'WEBER/JONAS MR' }),
  );
});

describe('keyboard wedge', () => {
  test.each([
    ['an AIM prefix', `]L2${BUSINESS_PASS}`],
    ['inverted case', BUSINESS_PASS.toLowerCase()],
  ])('reads a pass with %s', async (_, text) => {
    const { server } = await renderDesk();

    await scanWithWedge(text);
    await pressControl('Admit customer');

    expect(server.getRequests('POST /visits')).toMatchObject([
      { body: { source: 'wedge', document: { customerName: 'FERREIRA/ISABEL MRS' } } },
    ]);
  });

  test('takes no action on a lone Enter while a result is open', async () => {
    const { server } = await renderDesk();
    await scanWithWedge(BUSINESS_PASS);

    await scanWithWedge('');

    expect(await findVerdict('Admit')).toBeOnTheScreen();
    expect(server.getRequests('POST /visits')).toEqual([]);
  });

  test('holds a second scan until the first customer is decided', async () => {
    await renderDesk();
    await scanWithWedge(BUSINESS_PASS);

    await scanWithWedge(BUSINESS_PASS + ECONOMY_PASS);

    expect(screen.getByText(/Another scan is waiting/)).toBeOnTheScreen();
    expect(screen.queryByText('Jonas Weber')).toBeNull();
    await pressControl('Admit customer');
    expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
  });

  test('holds the second of two passes that arrive as one read', async () => {
    await renderDesk();

    await scanWithWedge(BUSINESS_PASS + ECONOMY_PASS);

    expect(screen.getByText(/Another scan is waiting/)).toBeOnTheScreen();
  });

  test.each([
    ['the same pass', BUSINESS_PASS],
    ['unrecognised text', 'https://example.com'],
  ])('keeps the open result and queues nothing for %s', async (_, text) => {
    await renderDesk();
    await scanWithWedge(BUSINESS_PASS);

    await scanWithWedge(text);

    expect(await findVerdict('Admit')).toBeOnTheScreen();
    expect(screen.queryByText(/waiting/)).toBeNull();
  });

  test('shows a valid scan that follows an invalid one', async () => {
    await renderDesk();
    await scanWithWedge('https://example.com');
    expect(await findVerdict('Unrecognised document')).toBeOnTheScreen();

    await scanWithWedge(BUSINESS_PASS);

    expect(await findVerdict('Admit')).toBeOnTheScreen();
  });

  test('discards a swiped payment card', async () => {
    await renderDesk();

    await scanWithWedge(';4000001234567899=2912101000000?');

    expect(await screen.findByText(/not read by swiping/)).toBeOnTheScreen();
  });
});
