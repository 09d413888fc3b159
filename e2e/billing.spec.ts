import type { Page } from '@playwright/test';

import { createVisit, expect, test } from './support';
import type { TestServer } from './support/test-server';

const JUNE_TIME = '2027-06-02T09:00:00Z';

/** Three Aurora Air visits in May at 40.00, one of them with a paid guest at 25.00. */
async function createMayVisits(server: TestServer) {
  await createVisit(server, { document: { docNumber: 'AAA111', customerName: 'LUND/HENRIK MR' } });
  await createVisit(server, { document: { docNumber: 'BBB222', customerName: 'OKAFOR/CHIDI MR' } });
  return createVisit(server, { guestsPaid: 1 });
}

async function openMayStatement(page: Page) {
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: /Aurora Air/ }).click();
}

async function closeMonth(page: Page) {
  await page.getByRole('button', { name: 'Close month' }).click();
  await page.getByRole('button', { name: 'Close and bill' }).click();
}

let visitId: string;

test.beforeEach(async ({ page, tablet, server }) => {
  visitId = (await createMayVisits(server)).id;
  await server.setTime(JUNE_TIME);
  await tablet.signIn('admin');
  await tablet.navigateTo('/billing');
  await openMayStatement(page);
});

test('acceptance 9: three visits at 40 and one paid guest at 25 are billed 145', async ({
  page,
  server,
}) => {
  await expect(page.getByTestId('statement-amount')).toContainText('£145.00');

  await page.getByRole('button', { name: 'Close month' }).click();
  await expect(page.getByRole('dialog')).toContainText('Aurora Air is billed £145.00');
  await page.getByRole('button', { name: 'Close and bill' }).click();

  await expect(page.getByText('May 2027 · ST-202705-0001')).toBeVisible();
  expect(await server.queryRows('SELECT state, amount FROM billing_periods')).toEqual([
    { state: 'closed', amount: '145.0000' },
  ]);
});

test('acceptance 10: a visit in a closed month cannot be edited', async ({ page, server }) => {
  await closeMonth(page);
  await expect(page.getByText(/ST-202705-0001/)).toBeVisible();

  await page.getByText('Isabel Ferreira').filter({ visible: true }).click();

  await expect(page.getByText('Locked: May 2027 is closed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Correct visit', disabled: false })).toHaveCount(0);
  const supervisor = await server.signIn('supervisor');
  const response = await supervisor.sendRequest('POST', `/visits/${visitId}/correct`, {
    reason: 'No guest after all',
    customerName: 'FERREIRA/ISABEL MRS',
    guestsFree: 0,
    guestsPaid: 0,
    guestFeeType: null,
    contractId: null,
  });
  expect(response.status).toBe(423);
});

test('a visit voided during the confirmation keeps the month open', async ({ page, server }) => {
  await page.getByRole('button', { name: 'Close month' }).click();
  const admin = await server.signIn('admin');
  await admin.post(`/visits/${visitId}/void`, { reason: 'Test scan' });

  await page.getByRole('button', { name: 'Close and bill' }).click();

  await expect(page.getByText(/The amount changed/)).toBeVisible();
  await expect(page.getByTestId('statement-amount')).toContainText('£80.00');
});

test('a credit for a closed visit goes on the next month', async ({ page }) => {
  await closeMonth(page);

  await page.getByRole('button', { name: 'Add a credit or debit for Isabel Ferreira' }).click();
  await page.getByLabel('Amount (GBP)').fill('25');
  await page.getByLabel('Reason').fill('The guest paid at the desk');
  await page.getByRole('button', { name: 'Add credit' }).click();
  await page.getByRole('button', { name: 'Add to statement' }).click();
  await page.getByRole('button', { name: 'Next month' }).click();

  await expect(page.getByTestId('statement-amount')).toContainText('-£25.00');
});

test('"Export PDF" shares the statement', async ({ page, tablet }) => {
  await page.getByRole('button', { name: 'Export PDF' }).click();

  await expect
    .poll(() => tablet.listSharedFiles(), { timeout: 30_000 })
    .toMatchObject([{ name: 'A7-2027-05-GBP-draft.pdf', mimeType: 'application/pdf' }]);
});
