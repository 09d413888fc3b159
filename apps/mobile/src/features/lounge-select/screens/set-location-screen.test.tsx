import { act, screen, userEvent } from '@testing-library/react-native';

import { buildLounge, createFakeServer } from '@/store/testing';
import { createFakeDevice } from '@/testing/fake-device';
import { renderScreen } from '@/testing/render-screen';

import { SetLocationScreen } from './set-location-screen';

const SAVE_ROUTE = 'POST /lounges/:loungeId/location';
const lounge = buildLounge({ lat: null, lng: null });
const fix = { latitude: 39.8561, longitude: -104.6737, accuracy: 100 };

function renderSetLocation(device = createFakeDevice()) {
  const server = createFakeServer({ role: 'admin', lounges: [lounge] });
  server.on(SAVE_ROUTE, buildLounge());
  return renderScreen(<SetLocationScreen />, {
    server,
    device,
    hasLounge: false,
    route: 'set-location/[loungeId]',
    url: `/set-location/${lounge.id}`,
  });
}

function findSaveButton() {
  return screen.findByRole('button', { name: 'Save location' });
}

test('saves a fix with an accuracy of exactly 100 m', async () => {
  const { server, device } = await renderSetLocation();
  act(() => device.setLocationFix(fix));

  await userEvent.press(await findSaveButton());

  await screen.findByText('Location of Skyline Lounge saved');
  expect(server.getRequests(SAVE_ROUTE)).toMatchObject([
    { body: { lat: 39.8561, lng: -104.6737, accuracyM: 100 } },
  ]);
});

test.each([100.1, null])('a fix with accuracy %p cannot be saved', async (accuracy) => {
  const { device } = await renderSetLocation();

  act(() => device.setLocationFix({ ...fix, accuracy }));

  expect(await findSaveButton()).toBeDisabled();
});

test('requests an undetermined permission on opening', async () => {
  const device = createFakeDevice();
  device.setLocationPermission('undetermined');

  await renderSetLocation(device);

  expect(await findSaveButton()).toBeEnabled();
});

test('a blocked permission offers the system settings', async () => {
  const device = createFakeDevice();
  device.setLocationPermission('blocked');
  await renderSetLocation(device);

  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(device.systemState.openSettingsCount).toBe(1);
});

test('explains that location services are off', async () => {
  const device = createFakeDevice();
  device.setLocationFix('unavailable');

  await renderSetLocation(device);

  expect(await screen.findByText('Position unavailable')).toBeOnTheScreen();
});

test('a save without a connection shows the offline error', async () => {
  const { server } = await renderSetLocation();
  const saveButton = await findSaveButton();
  server.setOffline(true);

  await userEvent.press(saveButton);

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});
