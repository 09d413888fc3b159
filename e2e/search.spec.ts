import type { Page } from '@playwright/test';

import { admitCustomers, createVisit, expect, test } from './support';

const getRow = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(name) });
const getSearchField = (page: Page) => page.getByRole('textbox', { name: /^Name, document/ });
const getTrailEvents = (page: Page) => page.getByRole('listitem');

const LUND = { customerName: 'LUND/HENRIK MR', docNumber: 'H3NR1K' };
const TANAKA = { customerName: 'TANAKA/MEI MS', docNumber: 'M31TAN', flightNo: 'M488' };

test('acceptance 12: a search for a flight number lists its visits, each with its audit trail', async ({
  page,
  tablet,
  server,
}) => {
  await createVisit(server);
  await createVisit(server, {
    document: { ...LUND, cabin: 'Y' },
    verdict: 'refused',
    reasons: ['cabinOrTierNotEligible'],
  });
  await createVisit(server, { document: TANAKA });
  await tablet.signIn('agent');
  await tablet.navigateTo('/search');
  await expect(getRow(page, 'Mei Tanaka.*M31TAN')).toBeVisible();

  await getSearchField(page).fill('a7 0412');

  await expect(getRow(page, 'Mei Tanaka')).toBeHidden();
  await getRow(page, 'Isabel Ferreira').click();
  await expect(getTrailEvents(page)).toHaveText([/^AdmittedElena Rossi · 12 May 2027, 14:3\d$/]);
  await getRow(page, 'Henrik Lund').click();
  await expect(getTrailEvents(page)).toHaveText([/^RefusedElena Rossi/]);
});

test('a correction appears in the audit trail and changes the amount', async ({
  page,
  tablet,
  server,
}) => {
  const visit = await createVisit(server);
  await tablet.signIn('supervisor');
  await tablet.navigateTo(`/visits/${visit.id}`);

  await page.getByRole('button', { name: 'Correct visit' }).click();
  await page.getByRole('button', { name: 'Increase Paid guests' }).click();
  await page.getByLabel('Reason').fill('The guest was missed');
  await page.getByRole('button', { name: 'Save correction' }).click();

  await expect(getTrailEvents(page).last()).toContainText('Paid guests 0 → 1');
  await expect(page.getByText('£65.00')).toBeVisible();
});

test('voiding a visit updates the result list', async ({ page, tablet, server }) => {
  await createVisit(server);
  await tablet.signIn('admin');
  await tablet.navigateTo('/search');

  await getRow(page, 'Isabel Ferreira.*K7Q2ZP').click();
  await page.getByRole('button', { name: 'Void visit' }).click();
  await page.getByLabel('Reason').fill('Entered twice');
  await page.getByRole('dialog').getByRole('button', { name: /^Void/ }).click();

  await expect(getRow(page, 'Isabel Ferreira')).toContainText('Void');
});

test('scrolling loads visits beyond the first page', async ({ page, tablet, server }) => {
  await createVisit(server);
  await admitCustomers(server, 49);
  await createVisit(server, { document: TANAKA, capturedOffline: true });
  await tablet.signIn('agent');
  await tablet.navigateTo('/search');
  await getRow(page, 'Mei Tanaka.*M31TAN').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getRow(page, 'Isabel Ferreira')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('a visit stored meanwhile is listed on returning to Search', async ({
  page,
  tablet,
  server,
}) => {
  await tablet.signIn('agent');
  await tablet.navigateTo('/search');
  await expect(page.getByText('No visits yet')).toBeVisible();
  await tablet.navigateTo('/flights');
  await createVisit(server);

  await tablet.navigateTo('/search');

  await expect(getRow(page, 'Isabel Ferreira.*K7Q2ZP')).toBeVisible();
});

test('a supervisor shares the result as CSV', async ({ page, tablet, server }) => {
  await createVisit(server);
  await tablet.signIn('supervisor');
  await tablet.navigateTo('/search');

  await page.getByRole('button', { name: 'Export CSV' }).click();

  await expect
    .poll(() => tablet.listSharedFiles())
    .toMatchObject([{ name: 'visits-2027-05-12.csv', mimeType: 'text/csv' }]);
});
