import type { Page } from '@playwright/test';

import { describeScreen, getButton, pressButton, type TestServer } from '../support';

const findText = (text: string | RegExp) => (page: Page) =>
  page.getByText(text).filter({ visible: true }).first();

async function getPartnerUrl(server: TestServer, name: string) {
  return `/partners/${await server.findId('partners', name)}`;
}

describeScreen('partners', {
  url: '/partners',
  getContent: findText('Aurora Air'),
  requestPath: '/partners',
  states: { empty: { scenario: 'empty', lounge: null, getContent: findText('No partners yet') } },
});

describeScreen('accepted-partners', {
  role: 'agent',
  url: '/accepted-partners',
  getContent: findText('Any valid voucher'),
  states: {
    offline: { act: ({ tablet }) => tablet.goOffline(), getContent: findText(/Last updated/) },
  },
});

describeScreen('partner', {
  url: (server) => getPartnerUrl(server, 'Aurora Air'),
  getContent: findText('First and Gold'),
  requestPath: '/partners',
  states: {
    inactive: {
      scenario: 'basic',
      async arrange({ server }) {
        const admin = await server.signIn('admin');
        await admin.post(`${await getPartnerUrl(server, 'Aurora Air')}/deactivate`, {});
      },
      getContent: findText('Reactivate'),
    },
  },
});

describeScreen('partner-form', {
  url: async (server) => `${await getPartnerUrl(server, 'Voyager Club')}/edit`,
  getContent: findText('Voyager Club'),
  requestPath: '/partners',
  states: {
    invalid: {
      url: '/partners/new',
      act: ({ page }) => pressButton(page, 'Save'),
      getContent: findText('Enter the partner’s name'),
    },
  },
});

describeScreen('contract-editor', {
  url: async (server) => `/contracts/${await server.findId('contracts', 'First and Gold')}`,
  getContent: findText(/a visit$/),
  requestPath: '/contracts',
  states: {
    invalid: {
      url: '/contracts/new',
      act: ({ page }) => pressButton(page, 'Save'),
      getContent: findText(/marked fields/),
    },
    repricing: {
      async act({ page }) {
        await page.getByLabel('Rate per visit').fill('52,50');
        await pressButton(page, 'Save');
      },
      getContent: findText('Reprice and save'),
    },
    'price-change': {
      act: ({ page }) => pressButton(page, 'Change price'),
      getContent: findText('Schedule price'),
    },
  },
});

describeScreen('vouchers', {
  url: async (server) => `${await getPartnerUrl(server, 'Halo Vouchers')}/vouchers`,
  getContent: findText(/^[\d,]+ vouchers$/),
  requestPath: '/partners',
  states: {
    empty: {
      url: async (server) => `${await getPartnerUrl(server, 'Solaris')}/vouchers`,
      getContent: findText('No vouchers yet'),
    },
    issue: {
      act: ({ page }) => getButton(page, 'Issue vouchers').first().click(),
      getContent: findText('Visits per voucher'),
    },
  },
});

function chooseFile(text: string, expectedText: string | RegExp) {
  return {
    async act({ page, tablet }) {
      await tablet.setPickedFile({ name: 'Summer 2027.csv', text });
      await pressButton(page, 'Choose file');
    },
    getContent: findText(expectedText),
  } satisfies NonNullable<Parameters<typeof describeScreen>[1]['states']>[string];
}

describeScreen('voucher-import', {
  url: async (server) => `${await getPartnerUrl(server, 'Halo Vouchers')}/vouchers/import`,
  getContent: findText('Column headings'),
  states: {
    ready: chooseFile(
      'Code;Expiry;Uses;Campaign\nSUM-0001;31/08/2027;2;A\nSUM-0002;31/08/2027;1;A',
      'First rows',
    ),
    problems: chooseFile(
      'code,valid to\nSUM-1,03/04/2028\nHALOMULTI,2027-12-31\n4.1E+15,46402\nSUM-2,',
      /problems found/,
    ),
  },
});

describeScreen('flight-import', {
  role: 'supervisor',
  url: '/flights/import',
  getContent: findText('Column headings'),
  states: {
    ready: chooseFile(
      'Flight,Date,STD,ETD,Gate,To\nA7 412,13 May 2027,16:45,,B32,JFK\nM4 88,13 May 2027,17:10,17:55,A4,DXB',
      'First rows',
    ),
  },
});
