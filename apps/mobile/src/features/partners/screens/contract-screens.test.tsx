import { screen, waitFor } from '@testing-library/react-native';

import { CONTRACT_ID, errorResponse, LOUNGE_ID, PARTNER_ID } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import {
  buildStoredContract,
  createAdminServer,
  fillField,
  getDayFromToday,
} from '../testing/fixtures';
import { EditContractScreen, NewContractScreen } from './contract-screens';

const REPRICING_PREVIEW = {
  visitCount: 3,
  closedVisitCount: 1,
  differences: [
    { currency: 'GBP', currentAmount: '120.00', newAmount: '135.00', difference: '15.00' },
  ],
};

function createServer(contract = buildStoredContract()) {
  const server = createAdminServer();
  server.on('GET /contracts/:id', contract);
  server.on('POST /contracts', contract);
  server.on('PUT /contracts/:id', contract);
  server.on('POST /contracts/:id/price-change', contract);
  server.on('POST /contracts/:id/repricing-preview', REPRICING_PREVIEW);
  return server;
}

async function renderNew(search = '', server = createServer()) {
  const url = `/contracts/new${search}`;
  await renderScreen(<NewContractScreen />, { server, route: 'contracts/new', url });
  return server;
}

async function renderEdit(server = createServer()) {
  const url = `/contracts/${CONTRACT_ID}`;
  await renderScreen(<EditContractScreen />, { server, route: 'contracts/[contractId]', url });
  return server;
}

async function waitForBody(server: ReturnType<typeof createServer>, route: string, index = 0) {
  await waitFor(() => expect(server.getRequests(route)[index]).toBeDefined());
  return server.getRequests(route)[index]?.body;
}

test('the sentence follows the form', async () => {
  await renderNew();

  await pressControl('Business', 'checkbox');
  await fillField('Tiers', 'Gold');
  await fillField('Rate per visit', '40');

  const sentence = 'Business cabin or Gold: 1 free guest, 3 hours, £40.00 a visit';
  expect(screen.getByText(sentence)).toBeOnTheScreen();
});

test('removing a cabin preset keeps the other letters', async () => {
  await renderNew();
  await fillField('Letters on the pass', 'jcdiz y');

  await pressControl('Business', 'checkbox');

  expect(screen.getByLabelText('Letters on the pass')).toHaveDisplayValue('Y');
});

test('creates a contract from amounts with a decimal comma', async () => {
  const server = await renderNew();
  await fillField('Contract name', 'Business 2027');
  await pressControl('First', 'checkbox');
  await fillField('Rate per visit', '40,50');
  await fillField('Paid guest fee', '25');
  await fillField('Maximum stay in hours', '2,5');

  await pressControl('Save');

  expect(await waitForBody(server, 'POST /contracts')).toMatchObject({
    partnerId: PARTNER_ID,
    loungeIds: [LOUNGE_ID],
    cabins: ['F', 'A', 'P'],
    visitRate: '40.50',
    maxStayH: 2.5,
    nextDayCutoffTime: null,
  });
});

test('saving reports every invalid field at once', async () => {
  const server = await renderNew();

  await pressControl('Save');

  expect(await screen.findByText('Check the 4 marked fields.')).toBeOnTheScreen();
  expect(screen.getByText('Boarding passes need a cabin or a tier')).toBeOnTheScreen();
  expect(server.getRequests('POST /contracts')).toEqual([]);
});

test('a renewal copies the terms to the next year', async () => {
  const renewed = buildStoredContract({ validTo: '2098-05-31', guestAllowance: 2 });
  const server = await renderNew(`?renewedId=${CONTRACT_ID}`, createServer(renewed));

  await pressControl('Save');

  expect(await waitForBody(server, 'POST /contracts')).toMatchObject({
    validFrom: '2098-06-01',
    validTo: '2099-05-31',
    guestAllowance: 2,
  });
});

test('an edit that keeps the price saves without a preview', async () => {
  const server = await renderEdit();
  await fillField('Rate per visit', '40');

  await pressControl('Save');

  expect(await waitForBody(server, 'PUT /contracts/:id')).toMatchObject({ expectedVersion: 7 });
  expect(server.getRequests('POST /contracts/:id/repricing-preview')).toEqual([]);
});

test('a corrected rate shows the difference before anything is saved', async () => {
  const server = await renderEdit();
  await fillField('Rate per visit', '45');

  await pressControl('Save');

  expect(await screen.findByText('+£15.00')).toBeOnTheScreen();
  expect(server.getRequests('PUT /contracts/:id')).toEqual([]);
});

test('a confirmed repricing saves the rate', async () => {
  const server = await renderEdit();
  await fillField('Rate per visit', '45');
  await pressControl('Save');

  await pressControl('Reprice and save');

  expect(await waitForBody(server, 'PUT /contracts/:id')).toMatchObject({ visitRate: '45' });
});

test('after a conflict, saving again keeps the edits of both admins', async () => {
  const server = await renderEdit();
  await fillField('Contract name', 'Business plus');
  server.on('GET /contracts/:id', buildStoredContract({ guestAllowance: 3, version: 8 }));
  server.on('PUT /contracts/:id', () => errorResponse(409, 'contractChanged'));
  await pressControl('Save');
  await screen.findByText(/Someone else changed this contract/);

  await pressControl('Save');

  expect(await waitForBody(server, 'PUT /contracts/:id', 1)).toMatchObject({
    name: 'Business plus',
    guestAllowance: 3,
    expectedVersion: 8,
  });
});

test('a price change starts tomorrow by default', async () => {
  const server = await renderEdit();
  await pressControl('More actions');
  await pressControl('Change price', 'menuitem');
  await fillField('New rate per visit (GBP)', '44');

  await pressControl('Schedule price');

  expect(await waitForBody(server, 'POST /contracts/:id/price-change')).toEqual({
    visitRate: '44',
    guestFee: '25.00',
    currency: 'GBP',
    effectiveFrom: getDayFromToday(1),
    expectedVersion: 7,
  });
});
