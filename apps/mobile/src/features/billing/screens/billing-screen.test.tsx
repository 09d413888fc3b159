import { screen, userEvent } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { BillingOverview, BillingOverviewItem } from '@/shared/api';
import { errorResponse } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';
import { setWindowWidth, WINDOW_WIDTHS } from '@/testing/set-window-width';

import { addMonths } from '../lib/months';
import { AURORA, createBillingServer } from '../testing/builders';
import { BillingScreen } from './billing-screen';

const POUNDS = { currency: 'GBP', amount: '145.00', visitCount: 3 };
const YEN = { currency: 'JPY', amount: '7000', visitCount: 1 };
const ITEM: BillingOverviewItem = {
  partner: AURORA,
  state: 'open',
  flaggedCount: 0,
  totals: [POUNDS],
};

function renderOverview(overrides: Partial<BillingOverview> = {}) {
  const server = createBillingServer();
  server.on('GET /billing', ({ query }) => ({
    month: query.month,
    totals: [],
    items: [ITEM],
    earlierOpenMonth: null,
    ...overrides,
  }));
  return renderScreen(<BillingScreen />, { server, hasLounge: false });
}

beforeEach(() => setWindowWidth(WINDOW_WIDTHS.phone));

test('a partner shows its visits, its state and an amount for each currency', async () => {
  await renderOverview({ items: [{ ...ITEM, state: 'closed', totals: [POUNDS, YEN] }] });

  expect(await screen.findByRole('button', { name: /Aurora Air/ })).toHaveTextContent(
    /4 visits.*Closed.*£145\.00.*¥7,000/,
  );
});

test('a partner with flagged visits shows their count', async () => {
  await renderOverview({ items: [{ ...ITEM, flaggedCount: 2 }] });

  expect(await screen.findByText('2 to review')).toBeOnTheScreen();
});

test('"Previous month" loads the month before', async () => {
  const { server } = await renderOverview();
  await screen.findByText('Aurora Air');

  await userEvent.press(screen.getByRole('button', { name: 'Previous month' }));

  await screen.findByText('Aurora Air');
  const [first, second] = server.getRequests('GET /billing');
  expect(second?.query.month).toBe(addMonths(first?.query.month, -1));
});

test('the picker opens the chosen month', async () => {
  const { server } = await renderOverview();
  await screen.findByText('Aurora Air');
  const month = addMonths(server.getRequests('GET /billing')[0]?.query.month, -12);

  await userEvent.press(screen.getByRole('button', { name: /Choose a month/ }));
  await pressControl('Previous year');
  await pressControl(format(parseISO(month), 'MMMM yyyy'), 'radio');

  await screen.findByText('Aurora Air');
  expect(server.getRequests('GET /billing').at(-1)?.query.month).toBe(month);
});

test('the picker does not go past the current year', async () => {
  await renderOverview();

  await pressControl(/Choose a month/);

  expect(screen.getByRole('button', { name: 'Next year' })).toBeDisabled();
});

test('the banner about an unclosed month opens that month', async () => {
  await renderOverview({ earlierOpenMonth: '2025-04' });

  await userEvent.press(await screen.findByRole('button', { name: 'Show' }));

  expect(await screen.findByRole('button', { name: /now April 2025/ })).toBeOnTheScreen();
});

test('on a phone, a partner opens as a screen for the same month', async () => {
  const { server } = await renderOverview();

  await userEvent.press(await screen.findByText('Aurora Air'));

  const month = server.getRequests('GET /billing')[0]?.query.month;
  expect(screen).toHavePathname('/billing/aurora');
  expect(screen).toHaveSearchParams(expect.objectContaining({ month }));
});

test('on a landscape tablet, the first partner is open beside the list', async () => {
  setWindowWidth(WINDOW_WIDTHS.landscape);

  await renderOverview();

  expect(await screen.findByText('Isabel Ferreira')).toBeOnTheScreen();
});

test('without partners, the next action is to add one', async () => {
  await renderOverview({ items: [] });

  await userEvent.press(await screen.findByRole('button', { name: 'Add partner' }));

  expect(screen).toHavePathname('/partners/new');
});

test('a failed request offers Retry', async () => {
  const server = createBillingServer();
  server.on('GET /billing', () => errorResponse(500, 'internalError'));

  await renderScreen(<BillingScreen />, { server });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
