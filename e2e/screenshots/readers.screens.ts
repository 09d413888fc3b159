import type { Page } from '@playwright/test';

import { buildBoardingPass, describeScreen, type Tablet } from '../support';
import { pairReader } from '../support/reader-actions';

async function pairAndScan(tablet: Tablet, text: string) {
  await pairReader(tablet);
  await tablet.scanWithReader(text);
}

async function pairAndDisconnect({ tablet }: { tablet: Tablet }) {
  await pairReader(tablet);
  await tablet.setReaderPower(false);
}

const startSearch = ({ page }: { page: Page }) =>
  page.getByRole('button', { name: 'Search for readers' }).click();

describeScreen('devices', {
  scenario: 'basic',
  url: '/devices',
  getContent: (page) => page.getByText('Readers paired at other desks appear here.'),
  requestPath: '/lounges/',
  states: {
    search: { act: startSearch, getContent: (page) => page.getByText('GateScan 2D') },
    'test-read': {
      arrange: async ({ server }) => {
        const loungeId = await server.findId('lounges', 'Skyline Lounge');
        const client = await server.signIn('agent');
        await client.put(`/lounges/${loungeId}/devices`, { name: 'East desk', bleId: 'east' });
      },
      act: ({ tablet }) => pairAndScan(tablet, buildBoardingPass()),
      getContent: (page) => page.getByText('Isabel Ferreira'),
    },
    'payment-card': {
      act: ({ tablet }) => pairAndScan(tablet, ';4111111111111111=2905101?'),
      getContent: (page) => page.getByText('Payment card', { exact: true }),
    },
    disconnected: {
      act: pairAndDisconnect,
      getContent: (page) => page.getByRole('button', { name: 'Reconnect' }),
    },
    'radio-off': {
      beforeOpen: ({ tablet }) => tablet.setBluetoothRadio('off'),
      getContent: (page) => page.getByText('Bluetooth is off'),
    },
    'permission-denied': {
      beforeOpen: ({ tablet }) => tablet.setBluetoothPermission('blocked'),
      getContent: (page) => page.getByText('Bluetooth access is off'),
    },
  },
});

describeScreen('desk-bluetooth', {
  url: '/desk',
  beforeOpen: ({ tablet }) => pairReader(tablet),
  getContent: (page) => page.getByRole('button', { name: 'Reader ready' }),
  states: {
    disconnected: {
      beforeOpen: pairAndDisconnect,
      getContent: (page) => page.getByText('GateScan 2D is disconnected'),
    },
  },
});
