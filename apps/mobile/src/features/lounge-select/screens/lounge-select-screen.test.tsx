import { act, screen } from '@testing-library/react-native';

import { buildLounge, buildUser, createFakeServer, errorResponse } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import { LoungeSelectScreen } from './lounge-select-screen';

const skyline = buildLounge();
const summit = buildLounge({ id: 'summit', name: 'Summit Lounge', lat: null, lng: null });

function renderLoungeSelect(server = createFakeServer({ lounges: [skyline, summit] })) {
  return renderScreen(<LoungeSelectScreen />, { server, hasLounge: false });
}

test('a lounge with a location opens the desk', async () => {
  await renderLoungeSelect();

  await pressControl(/Skyline Lounge/);

  expect(screen).toHavePathname('/desk');
});

test('a lounge without a location loads no data for an agent', async () => {
  const { server } = await renderLoungeSelect();

  await pressControl(/Summit Lounge/);

  expect(screen.getByText('Lounge not configured – contact administrator')).toBeOnTheScreen();
  expect(server.getRequests('GET /sync')).toEqual([]);
});

test('a lounge without a location leads an admin to Set location', async () => {
  await renderLoungeSelect(createFakeServer({ role: 'admin', lounges: [summit] }));

  await pressControl(/Summit Lounge/);
  await pressControl('Set location');

  expect(screen).toHavePathname('/set-location/summit');
});

test('lists only the assigned lounges', async () => {
  const user = buildUser({ role: 'admin', loungeIds: [skyline.id] });
  await renderLoungeSelect(createFakeServer({ user, lounges: [skyline, summit] }));

  await screen.findByText('Skyline Lounge');

  expect(screen.queryByText('Summit Lounge')).toBeNull();
});

test('an admin reaches the administration screens', async () => {
  await renderLoungeSelect(createFakeServer({ role: 'admin' }));

  await pressControl('Administration');

  expect(screen).toHavePathname('/lounges');
});

test('an agent without a lounge is told to ask an administrator', async () => {
  await renderLoungeSelect(createFakeServer({ lounges: [] }));

  expect(await screen.findByText(/Ask an administrator to assign you/)).toBeOnTheScreen();
});

test('Retry loads the lounges after a failure', async () => {
  const server = createFakeServer();
  server.on('GET /lounges', () => errorResponse(500, 'internalError'));
  await renderLoungeSelect(server);
  await screen.findByText('Something went wrong');
  server.on('GET /lounges', [skyline]);

  await pressControl('Retry');

  expect(await screen.findByText('Skyline Lounge')).toBeOnTheScreen();
});

test('keeps the lounges on screen while offline', async () => {
  const { device } = await renderLoungeSelect();
  await screen.findByText('Skyline Lounge');

  act(() => device.setOnline(false));

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByText('Skyline Lounge')).toBeOnTheScreen();
});
