import { screen, waitFor } from '@testing-library/react-native';

import {
  buildOverview,
  buildStoredContract,
  createAdminServer,
  fillField,
} from '@/features/partners/testing/fixtures';
import type { Voucher } from '@/shared/api';
import { NO_RESPONSE, PARTNER_ID } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import { VouchersScreen } from './vouchers-screen';

const LIST_ROUTE = 'GET /partners/:id/vouchers';
const ISSUE_ROUTE = 'POST /partners/:id/voucher-batches';
const VOUCHER: Voucher = {
  id: 'voucher-1',
  partnerId: PARTNER_ID,
  code: 'K7Q2ZP4M',
  validFrom: '2000-01-01',
  validTo: '2099-12-31',
  usesLeft: 2,
  status: 'issued',
  batchId: 'batch-1',
  createdAt: '2027-05-12T09:00:00Z',
};

function renderVouchers(
  items = [VOUCHER],
  contract = buildStoredContract({ docTypes: ['voucher'] }),
) {
  const server = createAdminServer([buildOverview({ contracts: [contract] })]);
  server.on(LIST_ROUTE, { items, nextCursor: null, totalCount: items.length });
  server.on(ISSUE_ROUTE, { id: 'batch-1', vouchers: [VOUCHER] });
  const url = `/partners/${PARTNER_ID}/vouchers`;
  return renderScreen(<VouchersScreen />, { server, route: 'partners/[partnerId]/vouchers', url });
}

async function chooseRowAction(name: string) {
  await pressControl('Actions for K7Q2-ZP4M');
  await pressControl(name, 'menuitem');
}

test.each([
  [{}, '2 uses left'],
  [{ validTo: '2001-01-01' }, 'Expired'],
  [{ validFrom: '2099-01-01' }, 'Not valid yet'],
])('labels a voucher with %j as "%s"', async (overrides, expected) => {
  await renderVouchers([{ ...VOUCHER, ...overrides }]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('warns when no contract accepts vouchers', async () => {
  await renderVouchers([], buildStoredContract());

  expect(await screen.findByText(/Desks refuse these vouchers/)).toBeOnTheScreen();
});

test('searches on the server', async () => {
  const { server } = await renderVouchers();

  await fillField('Search by code', 'k7q2');

  await waitFor(() => expect(server.getRequests(LIST_ROUTE).at(-1)?.query.query).toBe('k7q2'));
});

test('lists the issued vouchers by default', async () => {
  const { server } = await renderVouchers();

  await screen.findByText('K7Q2-ZP4M');

  expect(server.getRequests(LIST_ROUTE)[0]?.query.status).toBe('issued');
});

test('a search covers every status until one is chosen', async () => {
  await renderVouchers();

  await fillField('Search by code', 'k7q2');

  expect(await screen.findByRole('radio', { name: 'All', checked: true })).toBeOnTheScreen();
});

test('voids a voucher after confirmation', async () => {
  const { server } = await renderVouchers();
  server.on('POST /vouchers/:id/void', { ...VOUCHER, status: 'void' });

  await chooseRowAction('Void');
  await pressControl('Void');

  expect(await screen.findByText('K7Q2-ZP4M is void')).toBeOnTheScreen();
});

test('offers to print an issued batch', async () => {
  const { device } = await renderVouchers();
  const printHtml = jest.spyOn(device.adapters.documents, 'printHtml');
  await pressControl('Issue vouchers');
  await pressControl('Issue');

  await pressControl('Print');

  await waitFor(() => expect(printHtml).toHaveBeenCalledWith(expect.stringContaining('K7Q2-ZP4M')));
});

test('a retried issue reuses its batch id', async () => {
  const { server } = await renderVouchers();
  server.on(ISSUE_ROUTE, () => NO_RESPONSE);
  await pressControl('Issue vouchers');
  await pressControl('Issue');
  await screen.findByText(/needs a connection/);

  await pressControl('Issue');

  await waitFor(() => expect(server.getRequests(ISSUE_ROUTE)).toHaveLength(2));
  const [first, second] = server.getRequests(ISSUE_ROUTE);
  expect(second?.body).toEqual(first?.body);
});

test('a reprinted batch leaves out void vouchers', async () => {
  const { server, device } = await renderVouchers();
  const printHtml = jest.spyOn(device.adapters.documents, 'printHtml');
  const vouchers = [VOUCHER, { ...VOUCHER, code: 'GONE', status: 'void' }];
  server.on('GET /partners/:id/voucher-batches/:batchId', { id: 'batch-1', vouchers });

  await chooseRowAction('Print whole batch');

  await waitFor(() => expect(printHtml).toHaveBeenCalledWith(expect.not.stringContaining('GONE')));
});
