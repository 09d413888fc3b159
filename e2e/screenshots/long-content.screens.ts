/** The screens that show names and amounts, with values near their limits. */
import type { Page } from '@playwright/test';

import { buildBoardingPass, createVisit, describeScreen, type TestServer } from '../support';

const PARTNER_NAME = 'Aurora Intercontinental Airways and Regional Affiliates';
const CONTRACT_NAME = 'Business and premium leisure, northern winter season 2027 to 2028';
const LOUNGE_NAME = 'Harbour Panoramic First and Business Lounge, East Concourse';
const AGENT_NAME = 'María de los Ángeles Fernández-Villaverde Etxeberria';
const CUSTOMER_NAME = 'FEATHERSTONEHAUGH-CHOLMONDELEY/MAXIMILIANA ALEXANDRA MRS';

async function arrangeLongContent({ server }: { server: TestServer }) {
  await server.queryRows("UPDATE partners SET name = $1 WHERE code = 'A7'", [PARTNER_NAME]);
  await server.queryRows("UPDATE lounges SET name = $1 WHERE name = 'Harbour Lounge'", [
    LOUNGE_NAME,
  ]);
  await server.queryRows("UPDATE users SET name = $1 WHERE name = 'Elena Rossi'", [AGENT_NAME]);
  await server.queryRows(
    `UPDATE contracts SET name = $1, currency = 'VND', visit_rate = 98765000, guest_fee = 87654000
     WHERE name = 'Business 2027'`,
    [CONTRACT_NAME],
  );
  const document = { customerName: CUSTOMER_NAME };
  await createVisit(server, { document, guestsFree: 1, guestsPaid: 9 });
  await createVisit(server, {
    document: { docNumber: 'Z9Y8X7' },
    guestsPaid: 9,
    guestFeeType: 'paidAtDesk',
  });
}

function describeLongContent(
  screenName: string,
  url: string | ((server: TestServer) => Promise<string>),
  expectedText: RegExp,
) {
  describeScreen(`${screenName}-long-content`, {
    scenario: 'basic',
    arrange: arrangeLongContent,
    url,
    getContent: (page: Page) => page.getByText(expectedText),
  });
}

function getPartnerUrl(pathPrefix: string) {
  return async (server: TestServer) =>
    `${pathPrefix}/${await server.findId('partners', PARTNER_NAME)}`;
}

async function getContractUrl(server: TestServer) {
  return `/contracts/${await server.findId('contracts', CONTRACT_NAME)}`;
}

async function getVisitUrl(server: TestServer) {
  const sql = 'SELECT id FROM visits WHERE customer_name = $1';
  const [visit] = await server.queryRows<{ id: string }>(sql, [CUSTOMER_NAME]);
  return `/visits/${visit?.id}`;
}

describeLongContent('billing', '/billing', /Total in VND/);
describeLongContent('statement', getPartnerUrl('/billing'), /Maximiliana/);
describeLongContent('partner', getPartnerUrl('/partners'), /northern winter/);
describeLongContent('visit', getVisitUrl, /Audit trail/);
describeLongContent('traffic', '/traffic', /By agent/);
describeLongContent('search', '/search', /Maximiliana/);
describeLongContent('audit', '/audit', /Maximiliana/);
describeLongContent('partners', '/partners', /northern winter/);
describeLongContent('contract-editor', getContractUrl, /a visit$/);
describeLongContent('users', '/users', /Etxeberria/);
describeLongContent('lounges', '/lounges', /Panoramic/);

describeScreen('desk-long-content', {
  scenario: 'basic',
  role: 'agent',
  arrange: async ({ server }) => {
    await arrangeLongContent({ server });
    await server.queryRows("UPDATE lounges SET name = $1 WHERE name = 'Skyline Lounge'", [
      'Skyline Lounge and Observation Terrace, Satellite Concourse B',
    ]);
  },
  getContent: (page) => page.getByText(/Maximiliana/),
  states: {
    result: {
      act: ({ tablet }) =>
        tablet.presentScan(buildBoardingPass({ customerName: CUSTOMER_NAME, docNumber: 'W3N8RT' })),
      getContent: (page) => page.getByText(/northern winter/),
    },
    'select-lounge': { lounge: null, getContent: (page) => page.getByText(/Observation Terrace/) },
    settings: { url: '/settings', getContent: (page) => page.getByText('Verdict sound') },
  },
});
