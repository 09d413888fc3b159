import { expect, type Page } from '@playwright/test';

import { admitCustomers, buildBoardingPass, createVisit, describeScreen } from '../support';
import { expectSyncStatus } from '../support/desk-actions';
import type { Tablet } from '../support/tablet';

const REFUSED_PASS = buildBoardingPass({
  customerName: 'WEBER/JONAS MR',
  flightNo: 'A7906',
  toAirport: 'MUC',
  cabin: 'Y',
  seat: '23C',
});

const findText = (text: string) => (page: Page) => page.getByText(text).first();

/** Returns an action that scans `text` and then presses each named button. */
function scanAndPress(text: string, ...buttonNames: string[]) {
  return async ({ page, tablet }: { page: Page; tablet: Tablet }) => {
    await tablet.presentScan(text);
    for (const name of buttonNames) {
      // A click during the opening animation makes the browser scroll the sheet out of position.
      await expect(page.getByRole('button', { name: 'Refuse' })).toBeInViewport({ ratio: 1 });
      await page.getByRole('button', { name, exact: true }).click();
    }
  };
}

describeScreen('desk', {
  url: '/desk',
  getContent: findText('See all'),
  states: {
    empty: { scenario: 'basic', getContent: findText('No admissions yet today') },
    offline: { act: ({ tablet }) => tablet.goOffline() },
    reader: { act: ({ page }) => page.getByRole('radio', { name: 'Reader' }).click() },
    'camera-denied': {
      scenario: 'basic',
      arrange: ({ tablet }) => tablet.setCameraPermission('blocked'),
      getContent: findText('Camera access is off'),
    },
    loading: {
      scenario: 'basic',
      arrange: ({ page }) => page.route('**/lounges/*/visits', () => undefined),
      getContent: findText('Getting this lounge ready'),
    },
    error: {
      scenario: 'basic',
      arrange: ({ server }) => server.setFaults({ refusalStatus: 503, pathPrefix: '/sync' }),
      getContent: findText('This device has not synced yet'),
    },
  },
});

describeScreen('result', {
  url: '/desk',
  scenario: 'basic',
  role: 'agent',
  act: scanAndPress(buildBoardingPass(), 'Increase Free guests'),
  getContent: findText('Stay until'),
  states: {
    guests: {
      act: scanAndPress(
        buildBoardingPass(),
        'Increase Free guests',
        'Increase Free guests',
        'Increase Paid guests',
      ),
      getContent: findText('Bill partner'),
    },
    refuse: { act: scanAndPress(REFUSED_PASS), getContent: findText('Departs too soon') },
    duplicate: {
      arrange: async ({ server }) => void (await createVisit(server)),
      act: scanAndPress(buildBoardingPass()),
      getContent: findText('Let back in'),
    },
    full: {
      arrange: ({ server }) => admitCustomers(server, 50),
      act: scanAndPress(buildBoardingPass()),
      getContent: findText('Lounge full'),
    },
    approval: {
      act: scanAndPress(REFUSED_PASS, 'Ask a supervisor'),
      getContent: findText('Approve and admit'),
    },
    error: {
      arrange: ({ server }) =>
        server.setFaults({ method: 'POST', pathPrefix: '/visits', refusalStatus: 422 }),
      act: scanAndPress(buildBoardingPass(), 'Admit customer'),
      getContent: findText('No one was admitted'),
    },
    offline: {
      beforeOpen: async ({ page, tablet }) => {
        await expectSyncStatus(page, 'Synced');
        await tablet.goOffline();
      },
      act: scanAndPress(REFUSED_PASS, 'Ask a supervisor'),
      getContent: findText('Approval needs a connection'),
    },
    waiting: {
      act: async ({ tablet }) => {
        await tablet.presentScan(buildBoardingPass());
        await tablet.presentScan(REFUSED_PASS);
      },
      getContent: findText('Another scan is waiting'),
    },
    voucher: {
      act: async ({ page, tablet }) => {
        await tablet.presentScan('HALOMULTI');
        await page.getByLabel('Customer name').fill('Maria Wiśniewska-Featherstonehaugh');
        await page.getByRole('button', { name: 'Check access' }).click();
      },
      getContent: findText('Uses left'),
    },
    unrecognised: {
      act: scanAndPress('https://example.com/menu'),
      getContent: findText('Unrecognised document'),
    },
  },
});

describeScreen('manual-entry', {
  url: '/manual-entry',
  scenario: 'basic',
  getContent: findText('Booking reference'),
  states: {
    invalid: {
      act: ({ page }) => page.getByRole('button', { name: 'Check access' }).click(),
      getContent: findText('Fill in this field'),
    },
    card: {
      act: ({ page }) => page.getByRole('radio', { name: 'Loyalty card' }).click(),
      getContent: findText('Card number'),
    },
    error: {
      arrange: ({ server }) => server.setFaults({ refusalStatus: 503, pathPrefix: '/sync' }),
      getContent: (page) => page.getByRole('status').getByText('This device has not synced yet'),
    },
    camera: {
      act: ({ page }) => page.getByRole('button', { name: 'Scan pass' }).click(),
      getContent: findText('It fills in the name and the flight'),
    },
  },
});
