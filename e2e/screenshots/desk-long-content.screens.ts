/** The desk's screens, with names and amounts near their limits. */
import type { Page } from '@playwright/test';

import { buildBoardingPass, createVisit, describeScreen, type TestServer } from '../support';

const LOUNGE_NAME = 'Skyline Lounge and Observation Terrace, Satellite Concourse B';
const PARTNER_NAME = 'Aurora Intercontinental Airways and Regional Affiliates';
const CONTRACT_NAME = 'Business and premium leisure, northern winter season 2027 to 2028';
const AGENT_NAME = 'María de los Ángeles Fernández-Villaverde Etxeberria';
const CUSTOMER_NAME = 'FEATHERSTONEHAUGH-CHOLMONDELEY/MAXIMILIANA ALEXANDRA MRS';

async function arrangeLongContent({ server }: { server: TestServer }) {
  await createVisit(server, { document: { customerName: CUSTOMER_NAME }, guestsPaid: 9 });
  await server.queryRows("UPDATE partners SET name = $1 WHERE code = 'A7'", [PARTNER_NAME]);
  await server.queryRows("UPDATE users SET name = $1 WHERE name = 'Elena Rossi'", [AGENT_NAME]);
  await server.queryRows(
    `UPDATE contracts SET name = $1, currency = 'VND', guest_fee = 87654000
     WHERE name = 'Business 2027'`,
    [CONTRACT_NAME],
  );
  await server.queryRows("UPDATE lounges SET name = $1 WHERE name = 'Skyline Lounge'", [
    LOUNGE_NAME,
  ]);
}

const findText = (text: RegExp) => (page: Page) => page.getByText(text);

describeScreen('desk-long-content', {
  scenario: 'basic',
  role: 'agent',
  arrange: arrangeLongContent,
  getContent: findText(/Maximiliana/),
  states: {
    result: {
      act: ({ tablet }) =>
        tablet.presentScan(buildBoardingPass({ customerName: CUSTOMER_NAME, docNumber: 'Z9Y8X7' })),
      getContent: findText(/northern winter/),
    },
    'select-lounge': { lounge: null, getContent: findText(/Observation Terrace/) },
    settings: { url: '/settings', getContent: findText(/Verdict sound/) },
  },
});
