import type { Page } from '@playwright/test';

import { createVisit, describeScreen, setFlight, type TestServer } from '../support';

const getFirstFlight = (page: Page) => page.getByRole('button', { name: /in the lounge/ }).first();

async function arrangeCustomers({ server }: { server: TestServer }) {
  await createVisit(server, { guestsFree: 1 });
  await createVisit(server, { document: { docNumber: 'P4X8LD', flightNo: 'M488' } });
  await createVisit(server, { document: { docNumber: 'R2T9WB', flightNo: 'A7215' } });
}

describeScreen('flights', {
  url: '/flights',
  getContent: getFirstFlight,
  states: {
    empty: { scenario: 'basic', getContent: (page) => page.getByText('No flights to watch') },
    loading: {
      arrange: ({ page }) => page.route('**/lounges/*/visits', () => undefined),
      getContent: (page) => page.getByRole('heading', { name: 'Flights' }),
    },
    error: {
      scenario: 'basic',
      arrange: ({ server }) => server.setFaults({ pathPrefix: '/sync', refusalStatus: 500 }),
      getContent: (page) => page.getByRole('button', { name: 'Retry' }),
    },
    offline: {
      act: async ({ page, tablet }) => {
        await getFirstFlight(page).waitFor();
        await tablet.goOffline();
      },
    },
    all: { act: ({ page }) => page.getByRole('radio', { name: 'All departures' }).click() },
    changed: {
      scenario: 'basic',
      arrange: arrangeCustomers,
      act: async ({ page, server }) => {
        await page.getByText('B32', { exact: true }).waitFor();
        await setFlight(server, { flightNo: 'A7412', sched: '2027-05-12T15:45:00Z', gate: 'C7' });
      },
      getContent: (page) => page.getByText('New gate'),
    },
    customers: {
      act: ({ page }) => getFirstFlight(page).click(),
      getContent: (page) => page.getByRole('dialog'),
    },
    add: {
      act: ({ page }) => page.getByRole('button', { name: 'Add flight' }).click(),
      getContent: (page) => page.getByRole('dialog'),
    },
  },
});
