import { screen } from '@testing-library/react-native';

import { buildContract, buildPartner, createFakeServer, errorResponse } from '@/store/testing';
import { renderScreen } from '@/testing/render-screen';

import { AcceptedPartnersScreen } from './accepted-partners-screen';

function renderPolicy(contract = buildContract(), partner = buildPartner()) {
  const server = createFakeServer({ partners: [partner], contracts: [contract] });
  return renderScreen(<AcceptedPartnersScreen />, { server });
}

test.each([
  [{ cabins: [...'JCDIZ'], tiers: ['Gold'] }, 'Business cabin or Gold'],
  [{ cabins: [...'FAPJCDIZ'] }, 'First or Business cabin'],
  [{ cabins: [...'JC'] }, 'Class J/C'],
  [{ docTypes: ['membership' as const], cabins: [] }, 'Any membership'],
  [{ docTypes: ['voucher' as const], tiers: ['Gold'] }, 'Any valid voucher'],
])('states %j as "%s"', async (terms, expected) => {
  await renderPolicy(buildContract(terms));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('shows the allowances without any rate', async () => {
  await renderPolicy();

  expect(await screen.findByText('1 free guest, 3 hours')).toBeOnTheScreen();
  expect(screen.queryByText(/£/)).toBeNull();
});

test.each([
  ['an inactive partner', buildContract(), buildPartner({ active: false })],
  ['an ended contract', buildContract({ validTo: '2001-01-01' }), buildPartner()],
  ['a draft', buildContract({ status: 'draft' }), buildPartner()],
])('leaves out %s', async (_, contract, partner) => {
  await renderPolicy(contract, partner);

  expect(await screen.findByText('No contract applies today')).toBeOnTheScreen();
});

test('offers Retry when the first download fails', async () => {
  const server = createFakeServer();
  server.on('GET /sync', () => errorResponse(500, 'internalError'));

  await renderScreen(<AcceptedPartnersScreen />, { server, hasSynced: false });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
