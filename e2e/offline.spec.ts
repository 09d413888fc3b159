import { buildBoardingPass, expect, type Tablet, test, type TestServer } from './support';
import {
  admitPass,
  confirmAdmission,
  expectOccupancy,
  expectSyncStatus,
  interruptAdmission,
} from './support/desk-actions';

const SECOND_PASS = buildBoardingPass({ customerName: 'LUND/HENRIK MR', docNumber: 'H4L8ND' });
const HOUR_MS = 3_600_000;

async function openDesk(tablet: Tablet) {
  await tablet.signIn('agent');
  await expectSyncStatus(tablet.page, 'Synced');
}

async function reconnect(tablet: Tablet) {
  await tablet.goOnline();
  await expectSyncStatus(tablet.page, 'Synced');
}

async function enterVoucher({ page }: Tablet, code: string, customerName: string) {
  await page.getByRole('button', { name: 'Enter manually' }).click();
  await page.getByRole('radio', { name: 'Voucher' }).click();
  await page.getByRole('textbox', { name: 'Voucher code' }).fill(code);
  await page.getByRole('textbox', { name: 'Customer name' }).fill(customerName);
  await page.getByRole('button', { name: 'Check access' }).click();
}

function listVisits(server: TestServer) {
  return server.queryRows(`
    SELECT *, billing_period_id IS NOT NULL AND NOT flagged AS is_billed,
      (SELECT count(*)::int FROM audit_entries
       WHERE entity_id = visits.id::text AND action = 'admit') AS audit_entry_count
    FROM visits ORDER BY received_at`);
}

async function getServerTimeAfter(server: TestServer, durationMs: number) {
  return new Date(Date.parse(await server.getTime()) + durationMs).toISOString();
}

test('acceptance 8: an offline admission shows pending, then syncs with its audit entry', async ({
  page,
  tablet,
  server,
}) => {
  await openDesk(tablet);
  await tablet.goOffline();

  await admitPass(tablet);
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  expect(await listVisits(server)).toEqual([]);

  await reconnect(tablet);
  await expect(page.getByText('Pending', { exact: true })).toBeHidden();
  expect(await listVisits(server)).toMatchObject([
    { captured_offline: true, flagged: false, audit_entry_count: 1 },
  ]);
});

test('the app restarts offline with writes queued, and each arrives once', async ({
  page,
  tablet,
  server,
}) => {
  await openDesk(tablet);
  await tablet.goOffline();
  await admitPass(tablet);

  await tablet.restartApp();
  await admitPass(tablet, SECOND_PASS);
  await expectOccupancy(page, 2);
  await reconnect(tablet);

  expect(await listVisits(server)).toMatchObject([
    { doc_number: 'K7Q2ZP', audit_entry_count: 1 },
    { doc_number: 'H4L8ND', audit_entry_count: 1 },
  ]);
});

test('a queued admission makes its pass a duplicate', async ({ page, tablet }) => {
  await openDesk(tablet);
  await tablet.goOffline();
  await admitPass(tablet);
  await page.clock.fastForward('00:05');

  await tablet.presentScan(buildBoardingPass());

  await expect(page.getByRole('dialog').getByText('Duplicate', { exact: true })).toBeVisible();
});

test('a response lost after the commit leaves one visit', async ({ page, tablet, server }) => {
  await openDesk(tablet);
  await server.setFaults({ dropResponse: true, method: 'POST', pathPrefix: '/visits' });
  await admitPass(tablet);

  await server.setFaults();
  await expectSyncStatus(page, 'Synced');

  expect(await listVisits(server)).toMatchObject([{ flagged: false, audit_entry_count: 1 }]);
});

test('the access token expires while offline, and the queue is still sent', async ({
  tablet,
  server,
}) => {
  await openDesk(tablet);
  await tablet.goOffline();
  await admitPass(tablet);
  await server.setTime(await getServerTimeAfter(server, HOUR_MS));

  await reconnect(tablet);

  expect(await listVisits(server)).toMatchObject([{ flagged: false }]);
});

test("a tablet whose clock is an hour off records the server's time", async ({
  tablet,
  server,
}) => {
  await tablet.setTime(await getServerTimeAfter(server, HOUR_MS));
  await openDesk(tablet);
  await tablet.goOffline();

  await admitPass(tablet);
  await reconnect(tablet);

  const [visit] = await listVisits(server);
  expect(visit?.flagged).toBe(false);
  expect(Math.abs(visit?.check_in_at - visit?.received_at)).toBeLessThan(HOUR_MS / 4);
});

test("two offline tablets spend a voucher's last use: the second is stored flagged", async ({
  tablet,
  createTablet,
  server,
}) => {
  const secondTablet = await createTablet();
  for (const [desk, customerName] of [
    [tablet, 'Mei Tanaka'],
    [secondTablet, 'Omar Haddad'],
  ] as const) {
    await openDesk(desk);
    await desk.goOffline();
    await enterVoucher(desk, 'HALOSINGLE', customerName);
    await confirmAdmission(desk.page);
  }

  await reconnect(tablet);
  await reconnect(secondTablet);

  expect(await listVisits(server)).toMatchObject([
    { customer_name: 'Mei Tanaka', flagged: false },
    { customer_name: 'Omar Haddad', flagged: true, consumed_voucher_id: null },
  ]);
});

test('a pass admitted offline at one desk and later online at another is billed once', async ({
  tablet,
  createTablet,
  server,
}) => {
  const onlineTablet = await createTablet();
  await openDesk(tablet);
  await openDesk(onlineTablet);
  await tablet.goOffline();
  await admitPass(tablet);
  await admitPass(onlineTablet);
  await expectSyncStatus(onlineTablet.page, 'Synced');

  await reconnect(tablet);

  expect(await listVisits(server)).toMatchObject([{ is_billed: true }, { is_billed: false }]);
});

test('a rejected write needs attention, and Retry sends it', async ({ page, tablet, server }) => {
  await openDesk(tablet);
  await tablet.goOffline();
  await admitPass(tablet);
  await server.setFaults({ refusalStatus: 422, method: 'POST', pathPrefix: '/visits' });
  await tablet.goOnline();
  await page.getByRole('button', { name: 'Sync: 1 needs attention' }).click();
  await server.setFaults();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Nothing waiting')).toBeVisible();
  await expect.poll(() => listVisits(server)).toHaveLength(1);
});

test('an admission interrupted by a restart is recorded only after the agent confirms it', async ({
  page,
  tablet,
  server,
}) => {
  await openDesk(tablet);
  await interruptAdmission(tablet);
  await expect(page.getByText('Did Isabel Ferreira go into the lounge?')).toBeVisible();
  expect(await listVisits(server)).toEqual([]);

  await page.getByRole('button', { name: 'Yes, record it' }).click();

  await expect.poll(() => listVisits(server)).toMatchObject([{ captured_offline: true }]);
});

test("an admission moves another desk's gauge through a different worker, without polling", async ({
  tablet,
  createTablet,
  server,
}) => {
  const otherTablet = await createTablet(await server.startWorker());
  await openDesk(tablet);
  await openDesk(otherTablet);
  // With the list of visits unreachable, only the WebSocket can deliver the admission.
  await otherTablet.page.route('**/lounges/*/visits', (route) =>
    route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await otherTablet.navigateTo('/sync');
  await expect(otherTablet.page.getByText('On', { exact: true })).toBeVisible();
  await otherTablet.navigateTo('/desk');

  await admitPass(tablet);

  await expectOccupancy(otherTablet.page, 1);
});
