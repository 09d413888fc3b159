import type { Page } from '@playwright/test';

import { createVisit, expect, getButton, test } from './support';
import type { TestServer } from './support/test-server';

function createIneligibleVisit(server: TestServer, customerName: string) {
  const document = { customerName, docNumber: customerName.slice(0, 6), cabin: 'Y' };
  return createVisit(server, { capturedOffline: true, document });
}

async function submitReason(page: Page, submitLabel: string) {
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Reason').fill('Confirmed by the airline');
  await dialog.getByRole('button', { name: submitLabel }).click();
}

async function getBilledAmount(server: TestServer) {
  const admin = await server.signIn('admin');
  const partnerId = await server.findId('partners', 'Aurora Air');
  const bill = await admin.get<{ statements: { amount: string }[] }>(
    `/billing/${partnerId}/2027-05`,
  );
  return bill.statements[0]?.amount;
}

test('a visit flagged elsewhere appears live, and accepting it bills it', async ({
  page,
  tablet,
  server,
}) => {
  await tablet.signIn('supervisor');
  await tablet.navigateTo('/review');
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await createIneligibleVisit(server, 'TANAKA/MEI');

  await getButton(page, 'Accept Mei Tanaka').click();
  await submitReason(page, 'Accept visit');

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await getBilledAmount(server)).toBe('40.00');
});

test('visits are accepted together, without the duplicate', async ({ page, tablet, server }) => {
  await createIneligibleVisit(server, 'TANAKA/MEI');
  await createIneligibleVisit(server, 'HADDAD/OMAR');
  await createVisit(server);
  await createVisit(server, { capturedOffline: true });
  await tablet.signIn('supervisor');
  await tablet.navigateTo('/review');

  await getButton(page, 'Select all').click();
  await getButton(page, 'Accept 2 visits').click();
  await submitReason(page, 'Accept 2 visits');

  await expect(page.getByText('1 visit is not billed yet')).toBeVisible();
  expect(await getBilledAmount(server)).toBe('120.00');
});

test('an admin voids a duplicate, which stays on record unbilled', async ({
  page,
  tablet,
  server,
}) => {
  await createVisit(server);
  await createVisit(server, { capturedOffline: true });
  await tablet.signIn('admin');
  await tablet.navigateTo('/review');

  await getButton(page, 'Void Isabel Ferreira').click();
  await submitReason(page, 'Void visit');

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await server.queryRows('SELECT id FROM visits WHERE voided_at IS NOT NULL')).toHaveLength(
    1,
  );
  expect(await getBilledAmount(server)).toBe('40.00');
});

for (const lounge of ['Harbour Lounge', null]) {
  test(`a statement opens Review in the flagged visit's lounge from ${lounge ?? 'no lounge'}`, async ({
    page,
    tablet,
    server,
  }) => {
    await createIneligibleVisit(server, 'TANAKA/MEI');
    await tablet.signIn('admin', lounge);
    await tablet.navigateTo(`/billing/${await server.findId('partners', 'Aurora Air')}`);

    await getButton(page, 'Switch lounge').click();

    await expect(getButton(page, 'Accept Mei Tanaka')).toBeVisible();
  });
}
