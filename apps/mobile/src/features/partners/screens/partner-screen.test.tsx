import { screen } from '@testing-library/react-native';

import { errorResponse, PARTNER_ID } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import { buildOverview, createAdminServer } from '../testing/fixtures';
import { PartnerScreen } from './partner-screen';

function renderPartner(partner = buildOverview()) {
  return renderScreen(<PartnerScreen />, {
    server: createAdminServer([partner]),
    route: 'partners/[partnerId]',
    url: `/partners/${PARTNER_ID}`,
  });
}

async function openDeactivation() {
  await pressControl('More actions');
  await pressControl('Deactivate', 'menuitem');
}

test('states the policy of each contract', async () => {
  await renderPartner();

  expect(await screen.findByText('Class J/C: 1 free guest, 3 hours')).toBeOnTheScreen();
});

test("shows a contract's rate and guest fee", async () => {
  await renderPartner();

  expect(await screen.findByText('£40.00')).toBeOnTheScreen();
  expect(screen.getByText('£25.00')).toBeOnTheScreen();
});

test('a confirmed deactivation shows the partner as inactive', async () => {
  const partner = buildOverview();
  const { server } = await renderPartner(partner);
  server.on('POST /partners/:id/deactivate', () => {
    server.on('GET /partners/:id', { ...partner, active: false });
    return partner;
  });

  await openDeactivation();
  await pressControl('Deactivate');

  expect(await screen.findByRole('button', { name: 'Reactivate' })).toBeOnTheScreen();
});

test('a cancelled deactivation sends nothing', async () => {
  const { server } = await renderPartner();

  await openDeactivation();
  await pressControl('Cancel');

  expect(server.getRequests('POST /partners/:id/deactivate')).toEqual([]);
});

test('a failed reactivation is shown', async () => {
  const { server } = await renderPartner(buildOverview({ active: false }));
  server.on('POST /partners/:id/reactivate', () => errorResponse(500, 'internalError'));

  await pressControl('Reactivate');

  expect(await screen.findByText(/could not be completed/)).toBeOnTheScreen();
});
