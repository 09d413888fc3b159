import {
  admitCustomers,
  buildBoardingPass,
  createVisit,
  expect,
  getButton,
  PASSWORD,
  pressButton,
  test,
} from './support';
import {
  confirmAdmission,
  expectOccupancy,
  expectVerdict,
  getResultSheet,
} from './support/desk-actions';
import type { TestServer } from './support/test-server';

const SECOND_TRAVELLER = { customerName: 'FERREIRA/RUI MR', seat: '4B', sequenceNumber: '26' };

function listVisits(server: TestServer) {
  return server.queryRows('SELECT * FROM visits ORDER BY check_in_at');
}

test('acceptance 3: a business-cabin pass is admitted and appears in In Lounge', async ({
  page,
  tablet,
  server,
}) => {
  await tablet.signIn('agent');
  await expectOccupancy(page, 0);

  await tablet.presentScan(buildBoardingPass());
  await expectVerdict(page, 'Admit');
  await confirmAdmission(page);

  await expectOccupancy(page, 1);
  await pressButton(page, 'See all');
  await expect(page).toHaveURL(/in-lounge/);
  await expect(page.getByText('Isabel Ferreira').last()).toBeVisible();
  await expect.poll(() => listVisits(server)).toMatchObject([{ verdict: 'admitted' }]);
  expect(await server.queryRows("SELECT 1 FROM audit_entries WHERE action = 'admit'")).toHaveLength(
    1,
  );
});

test('acceptance 4: a pass that was admitted is refused as a duplicate', async ({
  page,
  tablet,
}) => {
  await tablet.signIn('agent');
  await tablet.presentScan(buildBoardingPass());
  await confirmAdmission(page);
  await page.clock.fastForward('00:05');

  await tablet.presentScan(buildBoardingPass());

  await expectVerdict(page, 'Refuse');
  await expect(getResultSheet(page).getByText('Duplicate')).toBeVisible();
});

test('acceptance 5: a typed voucher with no use left is refused', async ({
  page,
  tablet,
  server,
}) => {
  await tablet.signIn('agent');
  await pressButton(page, 'Enter manually');
  await page.getByRole('radio', { name: 'Voucher' }).click();
  await page.getByRole('textbox', { name: 'Voucher code' }).fill('halo-used');
  await page.getByRole('textbox', { name: 'Customer name' }).fill('Mei Tanaka');

  await pressButton(page, 'Check access');

  await expectVerdict(page, 'Refuse');
  await expect(page.getByText('Voucher used up')).toBeVisible();
  await pressButton(page, 'Refuse');
  await expect(page).toHaveURL(/desk/);
  await expect
    .poll(() => listVisits(server))
    .toMatchObject([{ verdict: 'refused', source: 'manual', reasons: ['voucherUsedUp'] }]);
});

test('acceptance 6: two free guests on an allowance of one disable Admit', async ({
  page,
  tablet,
}) => {
  await tablet.signIn('agent');
  await tablet.presentScan(buildBoardingPass());

  await pressButton(page, 'Increase Free guests');
  await pressButton(page, 'Increase Free guests');

  await expect(page.getByText('Only 1 free guest is allowed.')).toBeVisible();
  await expect(getButton(page, 'Admit customer + 2 guests')).toBeDisabled();
});

test('acceptance 7: a party above capacity needs a supervisor’s override', async ({
  page,
  tablet,
  server,
}) => {
  await admitCustomers(server, 49);
  await tablet.signIn('agent');
  await expectOccupancy(page, 49);
  await tablet.presentScan(buildBoardingPass());

  await pressButton(page, 'Increase Free guests');
  await expectVerdict(page, 'Lounge full');
  await pressButton(page, 'Ask a supervisor');
  await page.getByRole('radio', { name: 'Flight disruption' }).click();
  await page.getByLabel('Supervisor e-mail').fill('supervisor@loungeway.example');
  await page.getByLabel('Supervisor password').fill(PASSWORD);
  await pressButton(page, 'Approve and admit');

  await expectOccupancy(page, 51);
  await expect
    .poll(async () => (await listVisits(server)).at(-1))
    .toMatchObject({
      verdict: 'overridden',
      override_reason: 'Flight disruption',
      reasons: ['loungeFull'],
      agent_id: await server.findId('users', 'Elena Rossi'),
      approver_id: await server.findId('users', 'Marcus Bell'),
    });
});

test('two travellers on one booking are both admitted', async ({ page, tablet, server }) => {
  await tablet.signIn('agent');

  await tablet.presentScan(buildBoardingPass());
  await confirmAdmission(page);
  await tablet.presentScan(buildBoardingPass(SECOND_TRAVELLER));
  await confirmAdmission(page);

  await expect
    .poll(() => listVisits(server))
    .toMatchObject([
      { seat: '4A', flagged: false },
      { seat: '4B', flagged: false },
    ]);
});

test('a connecting pass is judged on its leg from this airport', async ({
  page,
  tablet,
  server,
}) => {
  const inboundLeg = { fromAirport: 'LIS', toAirport: 'LHR', flightNo: 'M4301', cabin: 'Y' };
  await tablet.signIn('agent');

  await tablet.presentScan(buildBoardingPass(inboundLeg, {}));
  await confirmAdmission(page);

  await expect.poll(() => listVisits(server)).toMatchObject([{ flight_no: 'A7412', cabin: 'J' }]);
});

test('a customer who checked out is let back in on the same visit', async ({
  page,
  tablet,
  server,
}) => {
  const { id, agentId } = await createVisit(server);
  const client = await server.signIn('agent');
  const checkOut = { id: crypto.randomUUID(), agentId, occurredAt: await server.getTime() };
  await client.post(`/visits/${id}/checkout`, { ...checkOut, capturedOffline: false });
  await tablet.signIn('agent');
  await tablet.presentScan(buildBoardingPass());

  await pressButton(page, 'Let back in');

  await expectOccupancy(page, 1);
  await expect.poll(() => listVisits(server)).toMatchObject([{ id, state: 'open' }]);
});

test('a wedge scan presses no button while a result is open, and opens after it', async ({
  page,
  tablet,
  server,
}) => {
  await tablet.signIn('supervisor');
  await expect(page.getByText('Scan a boarding pass, card or voucher')).toBeVisible();
  await page.keyboard.type(`${buildBoardingPass({ cabin: 'Y' })}\n`);
  await pressButton(page, 'Override');
  await pressButton(page, 'Cancel');
  await expect(page.getByTestId('wedge-input')).toBeFocused();

  await page.keyboard.type(`${buildBoardingPass(SECOND_TRAVELLER)}\n`);

  await expect(page.getByText('Another scan is waiting.')).toBeVisible();
  expect(await listVisits(server)).toEqual([]);
  await pressButton(page, 'Refuse');
  await expect(getResultSheet(page).getByText('Rui Ferreira')).toBeVisible();
});

test('a wedge delivers two scans that follow each other at once', async ({ page, tablet }) => {
  await tablet.signIn('agent');
  await expect(page.getByText('Scan a boarding pass, card or voucher')).toBeVisible();

  await page.keyboard.type(`${buildBoardingPass()}\n${buildBoardingPass(SECOND_TRAVELLER)}\n`);

  await expect(getResultSheet(page).getByText('Isabel Ferreira')).toBeVisible();
  await pressButton(page, 'Admit customer');
  await expect(getResultSheet(page).getByText('Rui Ferreira')).toBeVisible();
});

test('Manual Entry asks before the rail discards typed values', async ({ page, tablet }) => {
  await tablet.signIn('agent');
  await pressButton(page, 'Enter manually');
  await page.getByRole('textbox', { name: 'Customer name' }).fill('Mei Tanaka');

  await page.getByText('Desk', { exact: true }).click();
  await pressButton(page, 'Discard');

  await expect(page).toHaveURL(/desk/);
});

test.describe('on a tablet of 1024×768', () => {
  test.use({ viewport: { width: 1024, height: 768 } });

  test('Front Desk shows the gauge, ten admissions and the rail without scrolling', async ({
    page,
    tablet,
    server,
  }) => {
    await admitCustomers(server, 10);

    await tablet.signIn('admin');

    await expect(page.getByRole('button', { name: /^Henrik Lund/ }).nth(9)).toBeInViewport({
      ratio: 1,
    });
    await expect(page.getByRole('img', { name: 'Occupancy 10 of' })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('tab', { name: 'More' })).toBeInViewport({ ratio: 1 });
  });
});
