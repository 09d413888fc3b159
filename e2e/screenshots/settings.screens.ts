import type { Page } from '@playwright/test';

import { describeScreen, PASSWORD, pressButton } from '../support';

const openPasswordDialog = ({ page }: { page: Page }) => pressButton(page, 'Change password');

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

describeScreen('change-password', {
  scenario: 'basic',
  url: '/settings',
  act: openPasswordDialog,
  getContent: (page) => page.getByLabel('Current password'),
  states: {
    invalid: {
      act: async ({ page }) => {
        await openPasswordDialog({ page });
        await pressButton(page, 'Save');
      },
      getContent: (page) => page.getByRole('alert'),
    },
    offline: {
      act: async ({ page, tablet }) => {
        await openPasswordDialog({ page });
        await page.getByRole('textbox', { name: 'Current password' }).fill(PASSWORD);
        await page.getByRole('textbox', { name: 'New password' }).fill('a longer passphrase');
        await tablet.goOffline();
        await pressButton(page, 'Save');
      },
      getContent: (page) => page.getByText('This needs a connection'),
    },
  },
});
