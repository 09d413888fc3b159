import { act, screen, waitFor } from '@testing-library/react-native';

import { BUSINESS_PASS, scanWithWedge } from '@/features/desk/testing/desk-harness';
import { createFakeServer, getInstantFromNow } from '@/store/testing';
import { createFakeDevice } from '@/testing/fake-device';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import { READER, sendText } from '../testing/fake-reader';
import { DevicesScreen } from './devices-screen';

const DEVICES_PATH = '/lounges/:loungeId/devices';
const DELETE_ROUTE = `DELETE ${DEVICES_PATH}/:deviceId`;

async function renderDevices({ device = createFakeDevice(), registrations = [] } = {}) {
  const server = createFakeServer();
  server.on(`GET ${DEVICES_PATH}`, () => [...registrations]);
  server.on(`PUT ${DEVICES_PATH}`, ({ body }) => {
    registrations.push({ ...body, id: 'device-1', lastSeen: getInstantFromNow(0) });
    return registrations.at(-1);
  });
  server.on(DELETE_ROUTE, () => null);
  device.bluetooth.addDevice(READER);
  device.bluetooth.addDevice({ ...READER, bleId: 'other', name: 'Speaker', isLikelyReader: false });
  await renderScreen(<DevicesScreen />, { server, device });
  await screen.findByText('Test read');
  return { server, device, bluetooth: device.bluetooth };
}

async function pairReader() {
  await pressControl('Search for readers');
  await pressControl('Pair GateScan 2D');
  await screen.findByText('Connected');
}

test('registers a paired reader with the server', async () => {
  const { server } = await renderDevices();

  await pairReader();

  await waitFor(() =>
    expect(server.getRequests(`PUT ${DEVICES_PATH}`).map(({ body }) => body)).toEqual([
      { bleId: 'reader-1', name: 'GateScan 2D' },
    ]),
  );
});

test('pairs a reader while the server is unreachable', async () => {
  const { server, bluetooth } = await renderDevices();
  server.setOffline(true);

  await pairReader();

  expect(bluetooth.isConnected(READER.bleId)).toBe(true);
});

test('does not pair a device that is not a reader', async () => {
  await renderDevices();

  await pressControl('Search for readers');
  await pressControl('Pair Speaker');

  expect(await screen.findByText(/^Speaker does not send scans/)).toBeOnTheScreen();
  expect(screen.queryByText('Forget reader')).toBeNull();
});

test('shows the empty state when a search finds no device', async () => {
  const { bluetooth } = await renderDevices();
  [READER.bleId, 'other'].forEach(bluetooth.removeDevice);

  await pressControl('Search for readers');
  await pressControl('Stop');

  expect(await screen.findByText('No readers found')).toBeOnTheScreen();
});

test('opens the system settings when the permission is blocked', async () => {
  const device = createFakeDevice();
  device.setBluetoothPermission('blocked');
  await renderDevices({ device });

  await pressControl('Open Settings');

  expect(device.systemState.openSettingsCount).toBe(1);
});

test('offers the search once the radio is turned on', async () => {
  const device = createFakeDevice();
  device.bluetooth.setRadioState('off');
  await renderDevices({ device });
  await screen.findByText('Bluetooth is off');

  await act(async () => device.bluetooth.setRadioState('on'));

  expect(screen.getByText('Search for readers')).toBeOnTheScreen();
});

test('reconnects on request', async () => {
  const { bluetooth } = await renderDevices();
  await pairReader();
  await act(async () => bluetooth.removeDevice(READER.bleId));
  bluetooth.addDevice(READER);

  await pressControl('Reconnect');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('disconnects and unregisters a forgotten reader', async () => {
  const { server, bluetooth } = await renderDevices();
  await pairReader();

  await pressControl('Forget reader');
  await pressControl('Forget');

  await waitFor(() => expect(server.getRequests(DELETE_ROUTE)).toHaveLength(1));
  expect(bluetooth.isConnected(READER.bleId)).toBe(false);
});

test('lists the readers of other desks with when they were last seen', async () => {
  const lastSeen = getInstantFromNow(-5.5);
  await renderDevices({ registrations: [{ id: 'd2', bleId: 'b2', name: 'Desk 2', lastSeen }] });

  expect(await screen.findByText('Last seen 5 min ago')).toBeOnTheScreen();
});

test('shows what a Bluetooth reader sent and how it was understood', async () => {
  const { bluetooth } = await renderDevices();
  await pairReader();

  await act(async () => sendText(bluetooth, `${BUSINESS_PASS}\r`));

  expect(screen.getByText(BUSINESS_PASS)).toBeOnTheScreen();
  expect(screen.getByText('Isabel Ferreira')).toBeOnTheScreen();
});

test('hides a payment card swiped through a wedge reader', async () => {
  await renderDevices();

  await scanWithWedge('%B4111111111111111^DOE/JANE^2905101?');

  expect(screen.getByText('Payment card')).toBeOnTheScreen();
  expect(screen.queryByText(/4111|DOE/)).toBeNull();
});

test('opens the device’s settings while Bluetooth is off', async () => {
  const device = createFakeDevice();
  device.bluetooth.setRadioState('off');
  await renderDevices({ device });

  await pressControl('Open Settings');

  expect(device.systemState.openSettingsCount).toBe(1);
});
