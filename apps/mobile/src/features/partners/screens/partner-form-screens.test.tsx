import { act, screen, waitFor } from 'expo-router/testing-library';

import { buildPartner, errorResponse, PARTNER_ID } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import { buildOverview, createAdminServer, fillField } from '../testing/fixtures';
import { EditPartnerScreen, NewPartnerScreen } from './partner-form-screens';

async function renderFilledForm() {
  const server = createAdminServer();
  server.on('POST /partners', buildPartner());
  await renderScreen(<NewPartnerScreen />, { server });
  await fillField('Name', ' Solaris ');
  await fillField('Code', 's9');
  return server;
}

test('sends normalized values and opens the new partner', async () => {
  const server = await renderFilledForm();
  await pressControl('Orange', 'radio');
  await fillField('Card numbers start with', '60 41, 6042,');

  await pressControl('Save');

  await waitFor(() => expect(screen).toHavePathname(`/partners/${PARTNER_ID}`));
  expect(server.getRequests('POST /partners')[0]?.body).toEqual({
    name: 'Solaris',
    code: 'S9',
    kind: 'airline',
    colour: '#c2410c',
    carrierAliases: [],
    cardPrefixes: ['6041', '6042'],
  });
});

test('an invalid colour is reported without a request', async () => {
  const server = await renderFilledForm();
  await fillField('Exact brand colour', 'red');

  await pressControl('Save');

  expect(await screen.findByText(/Enter # and six characters/)).toBeOnTheScreen();
  expect(server.getRequests('POST /partners')).toEqual([]);
});

test('a code that is taken is reported on its field', async () => {
  const server = await renderFilledForm();
  const fieldErrors = [{ field: 'code', code: 'codeTaken', message: '' }];
  server.on('POST /partners', () => errorResponse(422, 'invalidInput', { fieldErrors }));

  await pressControl('Save');

  expect(await screen.findByText('Another partner uses this code')).toBeOnTheScreen();
});

test('saving offline explains why and keeps the input', async () => {
  const server = await renderFilledForm();
  server.setOffline(true);

  await pressControl('Save');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('s9');
});

test('warns before saving while the device is offline', async () => {
  const { device } = await renderScreen(<NewPartnerScreen />, { server: createAdminServer() });

  await act(async () => device.setOnline(false));

  expect(screen.getByText('Offline. Reconnect to save.')).toBeOnTheScreen();
});

test('after a conflict, saving again keeps the edits of both admins', async () => {
  const server = createAdminServer([buildOverview({ version: 3 })]);
  const route = { route: 'partners/[partnerId]/edit', url: `/partners/${PARTNER_ID}/edit` };
  await renderScreen(<EditPartnerScreen />, { server, ...route });
  await fillField('Name', 'Aurora Airways');
  server.on('GET /partners/:id', buildOverview({ cardPrefixes: ['6041'], version: 4 }));
  server.on('PUT /partners/:id', () => errorResponse(409, 'partnerChanged'));
  await pressControl('Save');
  await screen.findByText(/Someone else changed this partner/);

  await pressControl('Save');

  await waitFor(() =>
    expect(server.getRequests('PUT /partners/:id')).toMatchObject([
      { body: { expectedVersion: 3 } },
      { body: { name: 'Aurora Airways', cardPrefixes: ['6041'], expectedVersion: 4 } },
    ]),
  );
});
