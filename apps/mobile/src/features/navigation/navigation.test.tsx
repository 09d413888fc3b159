import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createFakeServer } from '@/store/testing';
import { renderApp } from '@/testing/render-app';
import { renderRoutes } from '@/testing/render-routes';

import { CrashScreen } from './screens/crash-screen';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TABLET = { width: 1194, height: 834, scale: 2, fontScale: 1 };

function getTabLabels() {
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
}

beforeEach(() => Dimensions.set({ window: PHONE }));

describe('guards', () => {
  test('a signed-out user is sent to Sign-in', async () => {
    await renderApp({ url: '/desk', isSignedIn: false });

    await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  });

  test('a desk screen without a lounge is redirected to Lounge Select', async () => {
    await renderApp({ url: '/manual-entry', hasLounge: false });

    await waitFor(() => expect(screen).toHavePathname('/select-lounge'));
  });

  test.each([
    ['agent', '/traffic'],
    ['agent', '/flights/import'],
    ['supervisor', '/billing'],
    ['supervisor', '/partners/new'],
    ['supervisor', '/set-location/any-lounge'],
  ] as const)('the %s role is redirected from %s to the desk', async (role, url) => {
    await renderApp({ url, server: createFakeServer({ role }) });

    await waitFor(() => expect(screen).toHavePathname('/desk'));
  });

  test('an unknown URL shows the not-found screen', async () => {
    await renderApp({ url: '/no-such-screen' });

    expect(await screen.findByText('This screen does not exist')).toBeOnTheScreen();
  });
});

describe('rail', () => {
  beforeEach(() => Dimensions.set({ window: TABLET }));

  test.each([
    ['agent', ['We accept', 'Devices', 'Sync']],
    ['supervisor', ['Traffic', 'Review', 'We accept', 'Devices', 'Sync']],
    ['admin', ['Traffic', 'Review', 'Partners', 'Billing', 'More']],
  ] as const)('lists the destinations of the %s role', async (role, labels) => {
    await renderApp({ url: '/more', server: createFakeServer({ role }) });

    expect(getTabLabels()).toEqual(['Desk', 'In Lounge', 'Flights', 'Search', ...labels]);
  });

  test('lists the set-up screens for an admin without a lounge', async () => {
    await renderApp({
      url: '/more',
      server: createFakeServer({ role: 'admin' }),
      hasLounge: false,
    });

    expect(getTabLabels()).toEqual([
      'Desk',
      'Partners',
      'Billing',
      'Lounges',
      'Users',
      'Audit log',
    ]);
  });

  test('shows the number of flagged visits on Review', async () => {
    await renderApp({ url: '/more', server: createFakeServer({ role: 'admin', reviewCount: 3 }) });

    expect(await screen.findByRole('tab', { name: 'Review, 3 flagged' })).toBeOnTheScreen();
  });

  test('opens a tab from a pushed screen', async () => {
    await renderApp({ url: '/manual-entry' });

    await userEvent.press(screen.getByRole('tab', { name: 'Sync' }));

    expect(screen).toHavePathname('/sync');
  });

  test('replaces an empty More screen with Settings', async () => {
    await renderApp({ url: '/more' });

    await waitFor(() => expect(screen).toHavePathname('/settings'));
  });

  test('stays usable when a tab fails to render', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const server = createFakeServer();
    server.on('GET /lounges/:loungeId/devices', { isArray: false });
    await renderApp({ url: '/devices', server });
    await screen.findByText('This screen stopped working');

    await userEvent.press(screen.getByRole('tab', { name: 'Sync' }));

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});

describe('tab bar', () => {
  test('shows the number of flagged visits on More', async () => {
    await renderApp({ url: '/more', server: createFakeServer({ role: 'admin', reviewCount: 3 }) });

    await screen.findByRole('tab', { name: 'More, 3 flagged' });

    expect(getTabLabels()).toEqual(['Desk', 'In Lounge', 'Flights', 'Search', 'More, 3 flagged']);
  });

  test('a screen opened from More goes back to More', async () => {
    await renderApp({ url: '/more' });
    await userEvent.press(screen.getByRole('button', { name: /^Settings/ }));

    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen).toHavePathname('/more');
  });
});

test('a render error shows the crash screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  function BrokenScreen(): never {
    throw new Error('Render failed.');
  }

  await renderRoutes({ index: { default: BrokenScreen, ErrorBoundary: CrashScreen } }, {});

  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  consoleError.mockRestore();
});
