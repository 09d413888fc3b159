import { screen } from 'expo-router/testing-library';

import { errorResponse, PARTNER_ID } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import {
  buildOverview,
  buildStoredContract,
  createAdminServer,
  fillField,
  getDayFromToday,
} from '../testing/fixtures';
import { PartnersScreen } from './partners-screen';

function renderGrid(partners = [buildOverview()]) {
  return renderScreen(<PartnersScreen />, { server: createAdminServer(partners) });
}

test('a card shows the documents and rates of active contracts only', async () => {
  const draft = buildStoredContract({ id: 'draft', status: 'draft', docTypes: ['voucher'] });
  await renderGrid([buildOverview({ contracts: [buildStoredContract(), draft] })]);

  expect(await screen.findByText('Boarding pass')).toBeOnTheScreen();
  expect(screen.getAllByText('£40.00')).toHaveLength(1);
  expect(screen.queryByText('Voucher')).toBeNull();
});

test('warns about a contract that ends soon', async () => {
  const contracts = [buildStoredContract({ validTo: getDayFromToday(19) })];
  await renderGrid([buildOverview({ contracts })]);

  expect(await screen.findByText('Ends in 19 days')).toBeOnTheScreen();
});

test('search matches a carrier alias', async () => {
  const solaris = buildOverview({ id: 'solaris', name: 'Solaris', carrierAliases: ['SLR'] });
  await renderGrid([buildOverview(), solaris]);

  await fillField('Search partners', 'slr');

  expect(await screen.findByText('Solaris')).toBeOnTheScreen();
  expect(screen.queryByText('Aurora Air')).toBeNull();
});

test('a card opens its partner', async () => {
  await renderGrid();

  await pressControl(/Aurora Air/);

  expect(screen).toHavePathname(`/partners/${PARTNER_ID}`);
});

test('the empty state leads to the partner form', async () => {
  await renderGrid([]);

  await pressControl('Add your first partner');

  expect(screen).toHavePathname('/partners/new');
});

test('Retry reloads after a failure', async () => {
  const server = createAdminServer();
  server.on('GET /partners', () => errorResponse(500, 'internalError'));
  await renderScreen(<PartnersScreen />, { server });
  await screen.findByRole('button', { name: 'Retry' });
  server.on('GET /partners', [buildOverview()]);

  await pressControl('Retry');

  expect(await screen.findByText('Aurora Air')).toBeOnTheScreen();
});
