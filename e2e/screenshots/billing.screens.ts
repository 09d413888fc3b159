import type { Page } from '@playwright/test';

import { createVisit, describeScreen } from '../support';
import type { TestServer } from '../support/test-server';

function getMonthUrl(month: string) {
  return async (server: TestServer) =>
    `/billing/${await server.findId('partners', 'Aurora Air')}?month=${month}`;
}

function getFirstLine(page: Page) {
  return page.getByRole('button', { name: /\d\d:\d\d · A7/ }).first();
}

describeScreen('billing', {
  url: '/billing',
  getContent: (page) => page.getByText('Total in GBP'),
  requestPath: '/billing',
  states: {
    empty: {
      scenario: 'empty',
      lounge: null,
      getContent: (page) => page.getByText('No partners to bill'),
    },
    'nothing-to-bill': {
      scenario: 'basic',
      getContent: (page) => page.getByText('Nothing to bill').first(),
    },
    'month-picker': {
      act: ({ page }) => page.getByRole('button', { name: /Choose a month/ }).click(),
      getContent: (page) => page.getByRole('radio', { name: 'January 2027' }),
    },
  },
});

describeScreen('statement', {
  url: getMonthUrl('2027-04'),
  getContent: getFirstLine,
  requestPath: '/billing',
  states: {
    closed: { url: getMonthUrl('2027-03'), getContent: getFirstLine },
    empty: {
      url: getMonthUrl('2026-01'),
      getContent: (page) => page.getByText('Nothing to bill for January 2026'),
    },
    'awaiting-review': {
      url: async (server) => `/billing/${await server.findId('partners', 'Meridian Airways')}`,
      getContent: (page) => page.getByText(/awaits? review/),
    },
    closing: {
      act: ({ page }) => page.getByRole('button', { name: 'Close month' }).click(),
      getContent: (page) => page.getByText('Close April 2027?'),
    },
  },
});

describeScreen('adjustment', {
  url: async (server) => {
    const [visit] = await server.queryRows<{ id: string }>(
      `SELECT id FROM visits
       WHERE billing_month = '2027-03' AND currency = 'GBP' AND voided_at IS NULL
       ORDER BY check_in_at LIMIT 1`,
    );
    return `/billing/adjustment?visitId=${visit?.id}`;
  },
  getContent: (page) => page.getByLabel('Amount (GBP)'),
  requestPath: '/visits',
  states: {
    empty: {
      scenario: 'basic',
      url: async (server) => `/billing/adjustment?visitId=${(await createVisit(server)).id}`,
      getContent: (page) => page.getByText('Not on a closed statement'),
    },
    invalid: {
      act: ({ page }) => page.getByRole('button', { name: 'Add credit' }).click(),
      getContent: (page) => page.getByText(/Enter an amount above zero/),
    },
  },
});
