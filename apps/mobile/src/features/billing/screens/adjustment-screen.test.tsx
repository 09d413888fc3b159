import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { VisitCharge } from '@/shared/api';
import { createFakeServer, errorResponse, NO_RESPONSE } from '@/store/testing';
import { renderScreen } from '@/testing/render-screen';

import { AURORA } from '../testing/builders';
import { AdjustmentScreen } from './adjustment-screen';

const ADJUSTMENT_ROUTE = 'POST /visits/:visitId/adjustments';
const CHARGE: VisitCharge = {
  partner: AURORA,
  customerName: 'FERREIRA/ISABEL MRS',
  visitDay: '2025-05-12',
  statementNumber: 'ST-202505-0001',
  currency: 'GBP',
  billedAmount: '40.00',
  netAmount: '40.00',
  adjustmentMonth: '2025-06',
};

function renderAdjustment(chargeResponse: object = CHARGE) {
  const server = createFakeServer({ role: 'admin' });
  server.on('GET /visits/:visitId/charge', () => chargeResponse);
  server.on(ADJUSTMENT_ROUTE, CHARGE);
  return renderScreen(<AdjustmentScreen />, {
    server,
    route: 'billing/adjustment',
    url: '/billing/adjustment?visitId=visit-1',
  });
}

async function submitForm(amount: string, reason = 'Staff ticket') {
  await userEvent.paste(await screen.findByLabelText('Amount (GBP)'), amount);
  await userEvent.paste(screen.getByLabelText('Reason'), reason);
  await userEvent.press(screen.getByRole('button', { name: /^Add (credit|debit)$/ }));
}

async function submitAndConfirm(amount: string) {
  await submitForm(amount);
  await userEvent.press(await screen.findByRole('button', { name: 'Add to statement' }));
}

test('the confirmation states the amount and the month', async () => {
  await renderAdjustment();

  await submitForm('15.5');

  expect(await screen.findByText('Credit £15.50?')).toBeOnTheScreen();
  expect(screen.getByText(/June 2025 statement of Aurora Air/)).toBeOnTheScreen();
});

test('the full amount is what remains after earlier credits', async () => {
  await renderAdjustment({ ...CHARGE, netAmount: '25.00' });

  await userEvent.press(await screen.findByRole('button', { name: 'Full amount' }));

  expect(screen.getByLabelText('Amount (GBP)')).toHaveDisplayValue('25.00');
});

test('a debit typed with a decimal comma is sent as a decimal string', async () => {
  const { server } = await renderAdjustment();
  await userEvent.press(await screen.findByText('Debit'));

  await submitAndConfirm('15,50');

  await screen.findByText('Added to the June 2025 statement');
  expect(server.getRequests(ADJUSTMENT_ROUTE)).toMatchObject([
    { body: { kind: 'debit', amount: '15.50', reason: 'Staff ticket' } },
  ]);
});

test.each(['', '0.00', '-5', '1.005'])('the amount "%s" is rejected', async (amount) => {
  await renderAdjustment();

  await submitForm(amount);

  expect(await screen.findByText(/Enter an amount above zero/)).toBeOnTheScreen();
});

test('a reason is required', async () => {
  await renderAdjustment();

  await submitForm('10', ' ');

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

test('a credit above the charge shows the error of the server', async () => {
  const { server } = await renderAdjustment();
  const fieldErrors = [{ field: 'amount', code: 'creditExceedsCharge', message: '' }];
  server.on(ADJUSTMENT_ROUTE, () => errorResponse(422, 'invalidInput', { fieldErrors }));

  await submitAndConfirm('50');

  expect(await screen.findByText(/A credit can’t be more than/)).toBeOnTheScreen();
});

test('a retry after a lost response has the same id', async () => {
  const { server } = await renderAdjustment();
  server.on(ADJUSTMENT_ROUTE, () => NO_RESPONSE);
  await submitAndConfirm('10');
  await screen.findByText(/This needs a connection/);

  await submitAndConfirm('10');

  await waitFor(() => expect(server.getRequests(ADJUSTMENT_ROUTE)).toHaveLength(2));
  const [first, second] = server.getRequests(ADJUSTMENT_ROUTE);
  expect(second?.body.id).toBe(first?.body.id);
});

test('a visit in an open month leads to its detail instead', async () => {
  await renderAdjustment(errorResponse(409, 'visitNotOnClosedStatement'));

  await userEvent.press(await screen.findByRole('button', { name: 'Open the visit' }));

  expect(screen).toHavePathname('/visits/visit-1');
});
