import type { Page } from '@playwright/test';

import { createVisit, describeScreen, type TestServer } from '../support';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first();
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });
const getFirstRow = (page: Page) => getButton(page, /\d+ May$/);

/** Returns the URL of the newest Skyline visit that meets the SQL `condition`. */
function findVisitUrl(condition: string) {
  return async (server: TestServer) => {
    const [visit] = await server.queryRows<{ id: string }>(
      `SELECT id FROM visits WHERE lounge_id = $1 AND ${condition} ORDER BY check_in_at DESC LIMIT 1`,
      [await server.findId('lounges', 'Skyline Lounge')],
    );
    return `/visits/${visit?.id}`;
  };
}

describeScreen('search', {
  url: '/search',
  requestPath: '/search',
  getContent: getFirstRow,
  states: {
    empty: { scenario: 'basic', getContent: (page) => page.getByText('No visits yet') },
    'no-matches': {
      act: ({ page }) => page.getByRole('textbox').fill('zzzzzz'),
      getContent: (page) => page.getByText('No visits found'),
    },
    filters: {
      act: ({ page }) => getButton(page, 'Filters').click(),
      getContent: (page) => page.getByRole('dialog'),
    },
    selected: {
      act: async ({ page }) => {
        await getButton(page, 'Filters').click();
        await page.getByRole('radio', { name: 'Last 7 days' }).click();
        await page.getByRole('radio', { name: 'Override' }).click();
        await getButton(page, 'Apply').click();
        await getButton(page, /Override.*May$/).click();
      },
      getContent: (page) => getHeading(page, 'Audit trail'),
    },
  },
});

describeScreen('visit', {
  url: findVisitUrl("state = 'closed' AND guests_paid > 0 AND doc_type = 'boardingPass'"),
  requestPath: '/visits',
  getContent: (page) => getHeading(page, 'Audit trail'),
  states: {
    refused: { url: findVisitUrl("verdict = 'refused'") },
    flagged: { url: findVisitUrl('flagged') },
    locked: { url: findVisitUrl("billing_month = '2027-03'") },
    'not-assigned': {
      scenario: 'basic',
      lounge: 'Harbour Lounge',
      async arrange({ server }) {
        await createVisit(server);
        await server.queryRows('DELETE FROM lounge_assignments WHERE lounge_id = $1', [
          await server.findId('lounges', 'Skyline Lounge'),
        ]);
      },
      url: findVisitUrl('true'),
      getContent: (page) => page.getByText('No access'),
    },
    correction: {
      act: ({ page }) => getButton(page, 'Correct visit').click(),
      getContent: (page) => page.getByText(/allowed$/),
    },
  },
});

describeScreen('traffic', {
  url: '/traffic',
  requestPath: '/traffic',
  getContent: (page) => getHeading(page, 'By hour'),
  states: {
    empty: { scenario: 'basic', getContent: (page) => page.getByText('No visits yet today') },
    'past-day': { act: ({ page }) => getButton(page, 'Previous day').click() },
    'day-picker': {
      act: ({ page }) => getButton(page, /choose a day$/).click(),
      getContent: (page) => page.getByRole('dialog'),
    },
    breakdowns: {
      act: ({ page }) =>
        page
          .getByRole('group', { name: /Overrides/ })
          .last()
          .scrollIntoViewIfNeeded(),
    },
  },
});

describeScreen('audit', {
  // The `demo` log would begin with the sign-ins of every test that has reused its database.
  scenario: 'basic',
  async arrange({ server }) {
    await createVisit(server, { guestsPaid: 1 });
    await createVisit(server, {
      document: { customerName: 'LUND/HENRIK MR', docNumber: 'H3NR1K', cabin: 'Y' },
      verdict: 'refused',
      reasons: ['cabinOrTierNotEligible'],
    });
  },
  url: '/audit',
  requestPath: '/audit-entries',
  getContent: getFirstRow,
  states: {
    selected: {
      act: ({ page }) => getButton(page, /^(Admitted|Checked out)/).click(),
      getContent: (page) => getButton(page, 'Void entry'),
    },
    empty: {
      act: async ({ page }) => {
        await getButton(page, 'Filters').click();
        await getButton(page, /^Record type/).click();
        await page.getByRole('radio', { name: 'Search export' }).click();
        await getButton(page, 'Apply').click();
      },
      getContent: (page) => page.getByText('No entries match these filters'),
    },
  },
});
