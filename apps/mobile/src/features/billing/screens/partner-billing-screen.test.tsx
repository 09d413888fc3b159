import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { errorResponse } from '@/store/testing';
import { createDeferred } from '@/store/testing/store-harness';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import {
  buildClosedMonth,
  buildLine,
  buildPartnerMonth,
  buildStatement,
  createBillingServer,
} from '../testing/builders';
import { PartnerBillingScreen } from './partner-billing-screen';

const CLOSE_ROUTE = 'POST /billing/:partnerId/:month/close';
const LINES_ROUTE = 'GET /billing/:partnerId/:month/:currency/lines';
const TWO_CURRENCIES = buildPartnerMonth({
  statements: [buildStatement(), buildStatement({ currency: 'KWD', amount: '37.050' })],
});

function renderMonth(server = createBillingServer()) {
  return renderScreen(<PartnerBillingScreen />, {
    server,
    route: 'billing/[partnerId]',
    url: '/billing/aurora?month=2025-05',
  });
}

describe('the statement', () => {
  test('shows the amount and its subtotals', async () => {
    await renderMonth();

    expect(await screen.findByTestId('statement-amount')).toHaveTextContent(/£145\.00/);
    expect(screen.getByText('3 visits × £40.00 + 1 guest × £25.00')).toBeOnTheScreen();
  });

  test('shows one currency at a time', async () => {
    await renderMonth(createBillingServer(TWO_CURRENCIES));

    await userEvent.press(await screen.findByRole('radio', { name: 'KWD' }));

    await waitFor(() =>
      expect(screen.getByTestId('statement-amount')).toHaveTextContent(/37\.050/),
    );
  });

  test('says when there is nothing to bill', async () => {
    await renderMonth(createBillingServer(buildPartnerMonth({ statements: [] })));

    expect(await screen.findByText('Nothing to bill for May 2025')).toBeOnTheScreen();
  });
});

describe('a line item', () => {
  test('shows the time of its own lounge', async () => {
    await renderMonth(createBillingServer(undefined, [buildLine({ timezone: 'Asia/Kolkata' })]));

    expect(await screen.findByText(/12 May 19:03/)).toBeOnTheScreen();
  });

  test('is marked when it is late', async () => {
    await renderMonth(createBillingServer(undefined, [buildLine({ isLate: true })]));

    expect(await screen.findByText('Late')).toBeOnTheScreen();
  });

  test('opens its visit', async () => {
    await renderMonth();

    await userEvent.press(await screen.findByText('Isabel Ferreira'));

    expect(screen).toHavePathname('/visits/visit-1');
  });

  test('on a closed statement offers a credit or debit', async () => {
    await renderMonth(createBillingServer(buildClosedMonth()));

    await pressControl('Add a credit or debit for Isabel Ferreira');

    expect(screen).toHaveSearchParams(expect.objectContaining({ visitId: 'visit-1' }));
  });

  test('on the next page loads at the end of the list', async () => {
    const server = createBillingServer();
    const nextLine = buildLine({ visitId: 'visit-2', customerName: 'LUND/HENRIK MR' });
    server.on(LINES_ROUTE, ({ query }) =>
      query.cursor
        ? { items: [nextLine], nextCursor: null }
        : { items: [buildLine()], nextCursor: 'page-2' },
    );

    await renderMonth(server);

    expect(await screen.findByText('Henrik Lund')).toBeOnTheScreen();
  });

  test('on a further page does not load while another screen covers the list', async () => {
    const server = createBillingServer();
    const secondPage = createDeferred<object>();
    server.on(LINES_ROUTE, ({ query }) =>
      query.cursor ? secondPage.promise : { items: [buildLine()], nextCursor: 'page-2' },
    );
    await renderMonth(server);
    await waitFor(() => expect(server.getRequests(LINES_ROUTE)).toHaveLength(2));

    await userEvent.press(await screen.findByText('Isabel Ferreira'));
    const nextLine = buildLine({ visitId: 'visit-2', customerName: 'LUND/HENRIK MR' });
    secondPage.resolve({ items: [nextLine], nextCursor: 'page-3' });

    await screen.findByText('Henrik Lund', { includeHiddenElements: true });
    expect(server.getRequests(LINES_ROUTE)).toHaveLength(2);
  });

  test('that failed to load appears after Retry', async () => {
    const server = createBillingServer();
    server.on(LINES_ROUTE, () => errorResponse(500, 'internalError'));
    await renderMonth(server);
    await screen.findByRole('button', { name: 'Retry' });
    server.on(LINES_ROUTE, { items: [buildLine()], nextCursor: null });

    await pressControl('Retry');

    expect(await screen.findByText('Isabel Ferreira')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  test('asks for confirmation with the amount in each currency', async () => {
    const { server } = await renderMonth(createBillingServer(TWO_CURRENCIES));

    await pressControl('Close month');

    expect(await screen.findByText(/is billed £145\.00 and KWD\s37\.050/)).toBeOnTheScreen();
    expect(server.getRequests(CLOSE_ROUTE)).toEqual([]);
  });

  test('sends the confirmed amounts and shows the statement number', async () => {
    const { server } = await renderMonth();
    server.on(CLOSE_ROUTE, buildClosedMonth());
    await pressControl('Close month');
    server.on('GET /billing/:partnerId/:month', buildClosedMonth());

    await pressControl('Close and bill');

    expect(await screen.findByText(/ST-202505-0001/)).toBeOnTheScreen();
    expect(server.getRequests(CLOSE_ROUTE)[0]?.body).toEqual({
      totals: [{ currency: 'GBP', amount: '145.00' }],
    });
  });

  test('shows the new amount when it changed in the meantime', async () => {
    const { server } = await renderMonth();
    server.on(CLOSE_ROUTE, () => errorResponse(409, 'totalsChanged'));
    await pressControl('Close month');
    const statements = [buildStatement({ amount: '185.00' })];
    server.on('GET /billing/:partnerId/:month', buildPartnerMonth({ statements }));

    await pressControl('Close and bill');

    expect(await screen.findByText(/The amount changed/)).toBeOnTheScreen();
    expect(await screen.findByText('£185.00')).toBeOnTheScreen();
  });

  test('is disabled, with the reason, before the month has ended', async () => {
    await renderMonth(createBillingServer(buildPartnerMonth({ hasEnded: false })));

    expect(await screen.findByRole('button', { name: 'Close month' })).toBeDisabled();
    expect(screen.getByText(/once it has ended in every lounge/)).toBeOnTheScreen();
  });

  test('is disabled, with the reason, while visits await review', async () => {
    const flaggedLounges = [{ loungeId: 'harbour', loungeName: 'Harbour Lounge', flaggedCount: 2 }];
    await renderMonth(createBillingServer(buildPartnerMonth({ flaggedLounges })));

    expect(await screen.findByRole('button', { name: 'Close month' })).toBeDisabled();
    expect(screen.getByText('2 visits await review')).toBeOnTheScreen();
  });
});

describe('the review banner', () => {
  test('leads to Users when the admin is not assigned to the lounge', async () => {
    const flaggedLounges = [{ loungeId: 'harbour', loungeName: 'Harbour Lounge', flaggedCount: 2 }];
    await renderMonth(createBillingServer(buildPartnerMonth({ flaggedLounges })));

    await pressControl('Open Users');

    expect(screen).toHavePathname('/users');
  });
});

describe('exporting', () => {
  const bytes = Uint8Array.of(1, 2, 3);

  async function renderWithFiles() {
    const server = createBillingServer(buildClosedMonth());
    server.on('GET /billing/aurora/2025-05/GBP/statement.(pdf|csv)', () => bytes);
    return renderMonth(server);
  }

  async function chooseMenuItem(name: string) {
    await pressControl('More ways to export');
    await userEvent.press(await screen.findByText(name));
  }

  test('shares the PDF', async () => {
    const { device } = await renderWithFiles();

    await pressControl('Export PDF');

    const name = 'A7-2025-05-GBP-ST-202505-0001.pdf';
    await waitFor(() =>
      expect(device.sharedFiles).toEqual([{ name, mimeType: 'application/pdf', bytes }]),
    );
  });

  test('names the currency of the PDF when a closed month has several', async () => {
    const { statements } = TWO_CURRENCIES;
    await renderMonth(createBillingServer({ ...buildClosedMonth(), statements }));

    expect(await screen.findByRole('button', { name: 'Export PDF (GBP)' })).toBeOnTheScreen();
  });

  test('prints the PDF', async () => {
    const { device } = await renderWithFiles();

    await chooseMenuItem('Print');

    await waitFor(() => expect(device.printedFiles).toMatchObject([{ bytes }]));
  });

  test('shares the CSV', async () => {
    const { device } = await renderWithFiles();

    await chooseMenuItem('Export CSV');

    await waitFor(() => expect(device.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]));
  });

  test('says that it needs a connection', async () => {
    const { server } = await renderWithFiles();
    await screen.findByText('Isabel Ferreira');
    server.setOffline(true);

    await pressControl('Export PDF');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });
});
