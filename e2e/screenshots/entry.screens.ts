import { describeScreen } from '../support';

describeScreen('sign-in', {
  scenario: 'basic',
  role: null,
  url: '/sign-in',
  getContent: (page) => page.getByText('Welcome back'),
  states: {
    error: {
      act: async ({ page }) => {
        await page.getByRole('textbox', { name: 'E-mail' }).fill('agent@loungeway.example');
        await page.getByRole('textbox', { name: 'Password' }).fill('incorrect password');
        await page.getByRole('button', { name: 'Sign in' }).click();
      },
      getContent: (page) => page.getByText('Wrong credentials'),
    },
  },
});

describeScreen('select-lounge', {
  scenario: 'basic',
  lounge: null,
  url: '/select-lounge',
  getContent: (page) => page.getByText('Skyline Lounge'),
  states: {
    empty: { scenario: 'empty', getContent: (page) => page.getByText('No lounge yet') },
    offline: {
      act: async ({ page, tablet }) => {
        await page.getByText('Skyline Lounge').waitFor();
        await tablet.goOffline();
      },
      getContent: (page) => page.getByText(/^Offline/),
    },
    'location-prompt': {
      act: ({ page }) => page.getByRole('button', { name: 'Summit Lounge' }).click(),
      getContent: (page) => page.getByRole('button', { name: 'Set location' }),
    },
    'not-configured': {
      role: 'agent',
      act: ({ page }) => page.getByRole('button', { name: 'Summit Lounge' }).click(),
      getContent: (page) => page.getByText('Lounge not configured'),
    },
  },
});

describeScreen('set-location', {
  scenario: 'basic',
  lounge: null,
  url: async (server) => `/set-location/${await server.findId('lounges', 'Summit Lounge')}`,
  getContent: (page) => page.getByText('Accurate enough', { exact: true }),
  states: {
    loading: {
      beforeOpen: ({ tablet }) => tablet.setLocationFix(null),
      getContent: (page) => page.getByText('Finding your position'),
    },
    coarse: {
      beforeOpen: ({ tablet }) =>
        tablet.setLocationFix({ latitude: 39.8561, longitude: -104.6737, accuracy: 1400 }),
      getContent: (page) => page.getByText('Not accurate enough'),
    },
    denied: {
      beforeOpen: ({ tablet }) => tablet.setLocationPermission('blocked'),
      getContent: (page) => page.getByText('Location access is off'),
    },
  },
});

describeScreen('more', {
  scenario: 'basic',
  url: '/more',
  getContent: (page) => page.getByText('This device'),
});

describeScreen('settings', {
  scenario: 'basic',
  url: '/settings',
  getContent: (page) => page.getByText('Verdict sound'),
  states: {
    spanish: {
      act: ({ page }) => page.getByRole('radio', { name: 'Español' }).click(),
      getContent: (page) => page.getByText('Sonido del resultado'),
    },
    offline: {
      act: async ({ page, tablet }) => {
        await tablet.goOffline();
        await page.getByRole('button', { name: 'Sign out' }).click();
      },
      getContent: (page) => page.getByText('Sign out while offline?'),
    },
  },
});

describeScreen('not-found', {
  scenario: 'basic',
  url: '/no-such-screen',
  getContent: (page) => page.getByText('This screen does not exist'),
});
