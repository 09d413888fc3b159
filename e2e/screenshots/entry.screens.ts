import type { Page } from '@playwright/test';

import { describeScreen, getCredentials, PASSWORD, pressButton } from '../support';

async function submitSignIn(page: Page, password: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(getCredentials('agent').email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await pressButton(page, 'Sign in');
}

describeScreen('sign-in', {
  scenario: 'basic',
  role: null,
  url: '/sign-in',
  getContent: (page) => page.getByText('Welcome back'),
  states: {
    loading: {
      beforeOpen: ({ page }) => page.route('**/auth/login', () => undefined),
      act: ({ page }) => submitSignIn(page, PASSWORD),
      getContent: (page) => page.locator('[aria-busy="true"]'),
    },
    error: {
      act: ({ page }) => submitSignIn(page, 'incorrect password'),
      getContent: (page) => page.getByText('Wrong credentials'),
    },
    offline: {
      beforeOpen: ({ tablet }) => tablet.goOffline(),
      act: ({ page }) => submitSignIn(page, PASSWORD),
      getContent: (page) => page.getByText('Connection needed to sign in'),
    },
  },
});

describeScreen('invitation', {
  scenario: 'basic',
  role: null,
  url: '/invitation',
  getContent: (page) => page.getByText('Choose your password'),
  states: {
    error: {
      act: async ({ page }) => {
        await page.getByRole('textbox', { name: 'E-mail' }).fill(getCredentials('agent').email);
        await page.getByPlaceholder('XXXX-XXXX-XXXX').fill('ABCD-EFGH-JKLM');
        await page.getByRole('textbox', { name: 'New password' }).fill('a longer passphrase');
        await page.keyboard.press('Enter');
      },
      getContent: (page) => page.getByRole('alert'),
    },
  },
});

describeScreen('select-lounge', {
  scenario: 'basic',
  lounge: null,
  url: '/select-lounge',
  getContent: (page) => page.getByText('Skyline Lounge'),
  states: {
    loading: {
      scenario: 'empty',
      arrange: ({ page }) => page.route('**/lounges', () => undefined),
      getContent: (page) => page.getByRole('progressbar'),
    },
    error: {
      scenario: 'empty',
      arrange: ({ server }) => server.setFaults({ pathPrefix: '/lounges', refusalStatus: 500 }),
      getContent: (page) => page.getByRole('button', { name: 'Retry' }),
    },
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
    error: {
      beforeOpen: ({ tablet }) => tablet.setLocationFix('unavailable'),
      getContent: (page) => page.getByText('Position unavailable'),
    },
    offline: {
      act: async ({ page, tablet }) => {
        await page.getByText('Accurate enough', { exact: true }).waitFor();
        await tablet.goOffline();
        await pressButton(page, 'Save location');
      },
      getContent: (page) => page.getByText('This needs a connection'),
    },
    denied: {
      beforeOpen: ({ tablet }) => tablet.setLocationPermission('blocked'),
      getContent: (page) => page.getByText('Location access is off'),
    },
  },
});
