import type { Page } from '@playwright/test';

import { createVisit, describeScreen, type TestServer } from '../support';

const LONG_NAME = 'Maximiliana Alexandrovna Featherstonehaugh-Cholmondeley';

const arrangeOneVisit = ({ server }: { server: TestServer }) =>
  createVisit(server, { document: { customerName: LONG_NAME }, guestsFree: 1 });

const openVisitDialog = ({ page }: { page: Page }) =>
  page.getByRole('button', { name: /^Maximiliana/ }).click();

describeScreen('in-lounge', {
  url: '/in-lounge',
  getContent: (page) => page.getByRole('button', { name: /^Check out all departed/ }),
  states: {
    empty: { scenario: 'basic', getContent: (page) => page.getByText('The lounge is empty') },
    loading: {
      arrange: ({ page }) => page.route('**/lounges/*/visits', () => undefined),
      getContent: (page) => page.getByRole('heading', { name: 'In Lounge' }),
    },
    error: {
      arrange: ({ server }) => server.setFaults({ pathPrefix: '/sync', refusalStatus: 500 }),
      scenario: 'basic',
      getContent: (page) => page.getByRole('button', { name: 'Retry' }),
    },
    offline: {
      act: async ({ page, tablet }) => {
        await page.getByRole('button', { name: /^Check out all departed/ }).waitFor();
        await tablet.goOffline();
      },
    },
    'no-matches': {
      act: ({ page }) => page.getByLabel('Name or flight').fill('Zacharias'),
      getContent: (page) => page.getByText('No one matches'),
    },
    details: {
      scenario: 'basic',
      arrange: arrangeOneVisit,
      act: openVisitDialog,
      getContent: (page) => page.getByRole('dialog'),
    },
    'checked-out': {
      scenario: 'basic',
      arrange: arrangeOneVisit,
      act: ({ page }) => page.getByRole('button', { name: /^Check out Maximiliana/ }).click(),
      getContent: (page) => page.getByRole('button', { name: 'Undo' }),
    },
    'add-guest': {
      scenario: 'basic',
      arrange: arrangeOneVisit,
      act: async (context) => {
        await openVisitDialog(context);
        await context.page.getByRole('button', { name: 'Add a guest', exact: true }).click();
      },
      getContent: (page) => page.getByText('Paid guests'),
    },
  },
});
