import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildContract, buildPartner, buildVoucher, PARTNER_ID } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import {
  BUSINESS_PASS,
  createDeskServer,
  ECONOMY_PASS,
  findVerdict,
  interruptPolicyReset,
  scanWithCamera,
  scanWithWedge,
  TODAY,
  typeText,
} from '../testing/desk-harness';
import { ManualEntryScreen } from './manual-entry-screen';

const VOUCHER_QUERY = '?docType=voucher&docNumber=HALO42';
const VOUCHER_POLICY = {
  contracts: [buildContract({ docTypes: ['voucher'] })],
  vouchers: [buildVoucher({ code: 'HALO42' })],
};

function renderManualEntry(query = '', options?: Parameters<typeof createDeskServer>[0]) {
  return renderScreen(<ManualEntryScreen />, {
    server: createDeskServer(options),
    route: 'manual-entry',
    url: `/manual-entry${query}`,
  });
}

async function typePass() {
  typeText('Booking reference', 'k7q-2zp');
  typeText('Customer name', 'Isabel Ferreira');
  typeText('Flight number', 'a7 0412');
  await pressControl('Cabin');
  await pressControl('Business', 'radio');
  await pressControl('Check access');
}

test('admits a typed pass with normalized values and returns to Front Desk', async () => {
  const { server } = await renderManualEntry();

  await typePass();
  await pressControl('Admit customer');

  const document = { docNumber: 'K7Q2ZP', carrier: 'A7', flightNo: 'A7412', flightDate: TODAY };
  expect(server.getRequests('POST /visits')).toMatchObject([
    { body: { source: 'manual', document } },
  ]);
  expect(screen).toHavePathname('/desk');
});

test('shows an error beside each missing field', async () => {
  await renderManualEntry();

  await pressControl('Check access');

  expect(await screen.findAllByText('Fill in this field')).toHaveLength(2);
  expect(screen.getByText(/^Choose a cabin/)).toBeOnTheScreen();
  expect(screen.getByText(/Enter the airline code and number/)).toBeOnTheScreen();
});

test('explains that a name takes no numbers', async () => {
  await renderManualEntry();
  typeText('Customer name', 'Mei Q36481');

  await pressControl('Check access');

  expect(await screen.findByText('Enter the name without numbers')).toBeOnTheScreen();
});

test('keeps the typed values when the result is closed without a decision', async () => {
  await renderManualEntry();
  await typePass();

  await pressControl('Close without a decision');

  expect(screen.getByLabelText('Booking reference')).toHaveDisplayValue('k7q-2zp');
});

test('says that a scan is not used while the result is open', async () => {
  await renderManualEntry();
  await typePass();

  await scanWithWedge(ECONOMY_PASS);

  expect(screen.getByText(/^That scan was not used/)).toBeOnTheScreen();
});

test('admits a prefilled voucher without a flight', async () => {
  await renderManualEntry(VOUCHER_QUERY, VOUCHER_POLICY);

  typeText('Customer name', 'Mei Tanaka');
  await pressControl('Check access');

  expect(await findVerdict('Admit')).toBeOnTheScreen();
});

test('checks a voucher when the name is submitted from the keyboard', async () => {
  await renderManualEntry(VOUCHER_QUERY, VOUCHER_POLICY);
  typeText('Customer name', 'Mei Tanaka');

  await act(async () => fireEvent(screen.getByLabelText('Customer name'), 'submitEditing'));

  expect(await findVerdict('Admit')).toBeOnTheScreen();
});

test('checks a voucher when its code is submitted after the name', async () => {
  await renderManualEntry('?docType=voucher&customerName=Mei', VOUCHER_POLICY);
  typeText('Voucher code', 'HALO42');

  await act(async () => fireEvent(screen.getByLabelText('Voucher code'), 'submitEditing'));

  expect(await findVerdict('Admit')).toBeOnTheScreen();
});

test('asks for the tier of a card that is refused without one', async () => {
  const contracts = [buildContract({ docTypes: ['loyaltyCard'], tiers: ['Gold'] })];
  const query = `?docType=loyaltyCard&partnerId=${PARTNER_ID}&docNumber=60410007&customerName=Mei`;
  await renderManualEntry(query, { contracts });

  await pressControl('Check access');

  expect(await screen.findByText('Which tier does the card show?')).toBeOnTheScreen();
});

test('completes a voucher with the name and flight of a pass from a reader', async () => {
  await renderManualEntry(VOUCHER_QUERY, VOUCHER_POLICY);

  await scanWithWedge(BUSINESS_PASS);

  expect(screen.getByLabelText('Voucher code')).toHaveDisplayValue('HALO42');
  expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('FERREIRA/ISABEL MRS');
  expect(screen.getByLabelText('Flight (optional)')).toHaveDisplayValue('A7412');
});

test('fills in a pass from the camera', async () => {
  const { device } = await renderManualEntry();

  await pressControl('Scan pass');
  await scanWithCamera(device, BUSINESS_PASS);

  expect(screen.getByLabelText('Booking reference')).toHaveDisplayValue('K7Q2ZP');
});

test('keeps only the last four digits of a typed payment card', async () => {
  const partners = [buildPartner({ kind: 'card' })];
  await renderManualEntry(`?docType=membership&partnerId=${PARTNER_ID}`, { partners });

  typeText('Last four digits', '4000 0012 3456 7899');

  expect(screen.getByLabelText('Last four digits')).toHaveDisplayValue('7899');
});

test('dates a voucher without a flight by the day of the decision', async () => {
  const { server } = await renderManualEntry(VOUCHER_QUERY, VOUCHER_POLICY);
  typeText('Customer name', 'Mei Tanaka');
  await pressControl('Check access');

  server.data.clockOffsetMs += 24 * 3_600_000;
  await act(async () => server.pushLiveMessage({ type: 'policyChanged' }));
  await pressControl('Admit customer');

  expect(server.getRequests('POST /visits')).toMatchObject([
    { body: { document: { flightDate: '2027-05-13' } } },
  ]);
});

test('shows no verdict while the policy is downloaded again', async () => {
  const { server } = await renderManualEntry();
  await typePass();

  await interruptPolicyReset(server);

  expect(screen.queryByRole('heading', { name: 'Refuse' })).toBeNull();
});

describe('a scanned pass', () => {
  async function admitEditedPass(label: string, text: string, pass = BUSINESS_PASS) {
    const { server } = await renderManualEntry();
    await scanWithWedge(pass);
    typeText(label, text);
    await pressControl('Check access');
    await pressControl('Admit customer');
    return server.getRequests('POST /visits')[0]?.body.document;
  }

  test.each([
    ['Customer name', 'Tiago Ferreira'],
    ['Booking reference', 'W3N8RT'],
    ['Flight number', 'A7 990'],
  ])('loses its seat and sequence number when "%s" is changed', async (label, text) => {
    expect(await admitEditedPass(label, text)).toMatchObject({ seat: null, sequenceNumber: null });
  });

  test('loses its destination when the flight is changed', async () => {
    expect(await admitEditedPass('Flight number', 'A7 990')).toMatchObject({ toAirport: null });
  });

  test('keeps its details when a blank booking reference is filled in', async () => {
    const pass = BUSINESS_PASS.replace('K7Q2ZP', '      ');

    const document = await admitEditedPass('Booking reference', 'K7Q2ZP', pass);

    expect(document).toMatchObject({ seat: '4A', sequenceNumber: '25', toAirport: 'JFK' });
  });
});

describe('a swiped payment card', () => {
  test('is not accepted as a voucher code, even without the start of its track', async () => {
    await renderManualEntry(VOUCHER_QUERY, VOUCHER_POLICY);
    typeText('Customer name', 'Omar Haddad');

    typeText('Voucher code', 'HADDAD/OMAR^2912101?;4000001234567899=2912101?');
    await pressControl('Check access');

    expect(screen.queryByRole('heading', { name: 'Refuse' })).toBeNull();
  });

  test('is removed from the name field', async () => {
    await renderManualEntry();

    typeText('Customer name', '%B4000001234567899^HADDAD/OMAR^2912101000000?');
    fireEvent(screen.getByLabelText('Customer name'), 'submitEditing');

    expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('');
  });
});
