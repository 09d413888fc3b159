import type { Page } from '@playwright/test';

import { describeScreen, getButton, pressButton, type TestServer } from '../support';

const VOUCHER_CSV = 'Code;Expiry;Uses;Campaign\nSUM-0001;31/08/2027;2;A\nSUM-0002;31/08/2027;1;A';

function createTextLocator(text: string | RegExp) {
  return (page: Page) => page.getByText(text);
}

async function getPartnerUrl(server: TestServer, name: string) {
  return `/partners/${await server.findId('partners', name)}`;
}

describeScreen('partners', {
  url: '/partners',
  getContent: createTextLocator('Aurora Air'),
  requestPath: '/partners',
  states: {
    empty: { scenario: 'empty', lounge: null, getContent: createTextLocator('No partners yet') },
    'no-matches': {
      act: ({ page }) => page.getByPlaceholder('Search partners').fill('zzzzzz'),
      getContent: createTextLocator('No partner matches'),
    },
  },
});

describeScreen('accepted-partners', {
  role: 'agent',
  url: '/accepted-partners',
  getContent: createTextLocator('Any valid voucher'),
  states: {
    loading: {
      arrange: ({ page }) => page.route('**/lounges/*/visits', () => undefined),
      getContent: (page) => page.getByRole('heading', { name: 'Who we accept' }),
    },
    error: {
      arrange: ({ server }) => server.setFaults({ pathPrefix: '/sync', refusalStatus: 500 }),
      getContent: (page) => page.getByRole('button', { name: 'Retry' }),
    },
    offline: {
      act: ({ tablet }) => tablet.goOffline(),
      getContent: createTextLocator(/Last updated/),
    },
    empty: {
      scenario: 'basic',
      arrange: ({ server }) => server.queryRows("UPDATE contracts SET status = 'draft'"),
      getContent: createTextLocator('No contract applies today'),
    },
  },
});

describeScreen('partner', {
  url: (server) => getPartnerUrl(server, 'Aurora Air'),
  getContent: createTextLocator('First and Gold'),
  requestPath: '/partners',
  states: {
    empty: {
      scenario: 'basic',
      async url(server) {
        const admin = await server.signIn('admin');
        const partner = { name: 'Borealis', code: 'B5', kind: 'airline', colour: '#1e3a8a' };
        await admin.post('/partners', { ...partner, carrierAliases: [], cardPrefixes: [] });
        return getPartnerUrl(server, partner.name);
      },
      getContent: createTextLocator('No contracts yet'),
    },
    inactive: {
      scenario: 'basic',
      async arrange({ server }) {
        const admin = await server.signIn('admin');
        await admin.post(`${await getPartnerUrl(server, 'Aurora Air')}/deactivate`, {});
      },
      getContent: createTextLocator('Reactivate'),
    },
  },
});

describeScreen('partner-form', {
  url: async (server) => `${await getPartnerUrl(server, 'Voyager Club')}/edit`,
  getContent: createTextLocator('Voyager Club'),
  requestPath: '/partners',
  states: {
    conflict: {
      scenario: 'basic',
      async act({ page, server }) {
        await page.getByLabel('Name', { exact: true }).fill('Voyager Rewards');
        const admin = await server.signIn('admin');
        await admin.post(`${await getPartnerUrl(server, 'Voyager Club')}/deactivate`, {});
        await pressButton(page, 'Save');
      },
      getContent: createTextLocator(/Someone else changed/),
    },
    invalid: {
      url: '/partners/new',
      act: ({ page }) => pressButton(page, 'Save'),
      getContent: createTextLocator('Enter the partner’s name'),
    },
  },
});

describeScreen('contract-editor', {
  url: async (server) => `/contracts/${await server.findId('contracts', 'First and Gold')}`,
  getContent: createTextLocator(/a visit$/),
  requestPath: '/contracts',
  states: {
    invalid: {
      url: '/contracts/new',
      act: ({ page }) => pressButton(page, 'Save'),
      getContent: createTextLocator(/marked fields/),
    },
    repricing: {
      async act({ page }) {
        await page.getByLabel('Rate per visit').fill('52,50');
        await pressButton(page, 'Save');
      },
      getContent: createTextLocator('Reprice and save'),
    },
    'price-change': {
      act: ({ page }) => pressButton(page, 'Change price'),
      getContent: createTextLocator('Schedule price'),
    },
  },
});

describeScreen('vouchers', {
  url: async (server) => `${await getPartnerUrl(server, 'Halo Vouchers')}/vouchers`,
  getContent: createTextLocator(/^[\d,]+ vouchers$/),
  requestPath: '/partners',
  states: {
    empty: {
      url: async (server) => `${await getPartnerUrl(server, 'Solaris')}/vouchers`,
      getContent: createTextLocator('No vouchers to use'),
    },
    issue: {
      act: ({ page }) => getButton(page, 'Issue vouchers').first().click(),
      getContent: createTextLocator('Visits per voucher'),
    },
  },
});

function buildChosenFileState(text: string, expectedText: string | RegExp) {
  return {
    async act({ page, tablet }) {
      await tablet.setPickedFile({ name: 'Summer 2027.csv', text });
      await pressButton(page, 'Choose file');
    },
    getContent: createTextLocator(expectedText),
  } satisfies NonNullable<Parameters<typeof describeScreen>[1]['states']>[string];
}

describeScreen('voucher-import', {
  url: async (server) => `${await getPartnerUrl(server, 'Halo Vouchers')}/vouchers/import`,
  getContent: createTextLocator('Column headings'),
  states: {
    ready: buildChosenFileState(VOUCHER_CSV, 'First rows'),
    loading: {
      ...buildChosenFileState(VOUCHER_CSV, /Checking/),
      beforeOpen: ({ server }) =>
        server.setFaults({ pathPrefix: '/partners', method: 'POST', delayMs: 120_000 }),
    },
    error: {
      ...buildChosenFileState(VOUCHER_CSV, 'Retry'),
      beforeOpen: ({ server }) =>
        server.setFaults({ pathPrefix: '/partners', method: 'POST', refusalStatus: 500 }),
    },
    offline: {
      act: ({ tablet }) => tablet.goOffline(),
      getContent: createTextLocator(/Reconnect/),
    },
    problems: buildChosenFileState(
      'code,valid to\nSUM-1,03/04/2028\nHALOMULTI,2027-12-31\n4.1E+15,46402\nSUM-2,',
      /problems found/,
    ),
  },
});

const FLIGHT_CSV =
  'Flight,Date,STD,ETD,Gate,To\nA7 412,13 May 2027,16:45,,B32,JFK\nM4 88,13 May 2027,17:10,17:55,A4,DXB';

describeScreen('flight-import', {
  role: 'supervisor',
  url: '/flights/import',
  getContent: createTextLocator('Column headings'),
  states: {
    offline: {
      act: ({ tablet }) => tablet.goOffline(),
      getContent: createTextLocator(/Reconnect/),
    },
    loading: {
      ...buildChosenFileState(FLIGHT_CSV, /Checking/),
      beforeOpen: ({ server }) =>
        server.setFaults({ pathPrefix: '/lounges', method: 'POST', delayMs: 120_000 }),
    },
    error: {
      ...buildChosenFileState(FLIGHT_CSV, 'Retry'),
      beforeOpen: ({ server }) =>
        server.setFaults({ pathPrefix: '/lounges', method: 'POST', refusalStatus: 500 }),
    },
    problems: buildChosenFileState('Flight,Date\nA7 412,13 May 2027', /problems? found/),
    ready: buildChosenFileState(FLIGHT_CSV, 'First rows'),
  },
});
