import type { Page } from '@playwright/test';

import { describeScreen } from '../support';

const getFirstButton = (page: Page, name: RegExp) => page.getByRole('button', { name }).first();
const getReasonField = (page: Page) => page.getByLabel('Reason');

describeScreen('review', {
  url: '/review',
  getContent: (page) => getFirstButton(page, /^Accept /),
  requestPath: '/lounges/',
  states: {
    empty: { scenario: 'basic', getContent: (page) => page.getByText('Nothing to review') },
    selected: { act: ({ page }) => getFirstButton(page, /^Select all/).click() },
    accept: {
      act: ({ page }) => getFirstButton(page, /^Accept /).click(),
      getContent: (page) => page.getByText('Bill to'),
    },
    'accept-selected': {
      act: async ({ page }) => {
        await getFirstButton(page, /^Select all/).click();
        await getFirstButton(page, /^Accept \d+ visits/).click();
      },
      getContent: getReasonField,
    },
    void: { act: ({ page }) => getFirstButton(page, /^Void /).click(), getContent: getReasonField },
  },
});
