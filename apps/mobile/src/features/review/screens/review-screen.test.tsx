import { userEvent, waitFor } from '@testing-library/react-native';
import { act, screen } from 'expo-router/testing-library';

import type { ReviewItem, Visit } from '@/shared/api';
import { buildVisit, createFakeServer, errorResponse } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import { ReviewScreen } from './review-screen';

const CONTRACT = {
  id: 'contract-1',
  name: 'Business',
  partnerId: 'partner-1',
  partnerName: 'Aurora Air',
  guestAllowance: 1,
  visitRate: '40.00',
  guestFee: '25.00',
  currency: 'GBP',
};

function buildItem(customerName: string, overrides: Partial<Visit> = {}): ReviewItem {
  const visit = buildVisit({
    id: customerName.toLowerCase(),
    customerName,
    contractId: CONTRACT.id,
    flagged: true,
    flagReasons: ['voucherUsedUp'],
    ...overrides,
  });
  return { visit, agentName: 'Elena Rossi', partnerName: 'Aurora Air', duplicateOf: null };
}

const MEI = buildItem('Mei');
const OMAR = buildItem('Omar');
const DUPLICATE = buildItem('Rui', { flagReasons: ['duplicate'] });
const WITHOUT_CONTRACT = buildItem('Ana', { contractId: null, flagReasons: ['noContract'] });

async function renderReview(items: ReviewItem[], role: 'supervisor' | 'admin' = 'supervisor') {
  const server = createFakeServer({ role });
  server.on('GET /lounges/:loungeId/review', () => ({ items, totalCount: items.length }));
  server.on('GET /visits/:visitId/contract-options', { contracts: [CONTRACT] });
  server.on('POST /visits/:visitId/accept', MEI.visit);
  server.on('POST /visits/:visitId/void', MEI.visit);
  server.on('POST /lounges/:loungeId/review/accept', { visits: [] });
  return renderScreen(<ReviewScreen />, { server });
}

async function chooseBilling(name: string) {
  await userEvent.press(await screen.findByRole('button', { name: /^Bill to/ }));
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function submitReason(submitLabel: string) {
  await userEvent.paste(screen.getByLabelText('Reason'), 'Airline confirmed');
  await pressControl(submitLabel);
}

describe('the list', () => {
  test('shows the cause of a flag', async () => {
    await renderReview([MEI]);

    expect(await screen.findByText('Voucher used up')).toBeOnTheScreen();
    expect(screen.getByText('Its last use had already been spent.')).toBeOnTheScreen();
  });

  test('says where a duplicate was also admitted', async () => {
    const { id, loungeId, checkInAt } = MEI.visit;
    const duplicateOf = { visitId: id, loungeId, loungeName: 'Garden Lounge', checkInAt };

    await renderReview([{ ...DUPLICATE, duplicateOf }]);

    expect(await screen.findByText(/^Also admitted to Garden Lounge/)).toBeOnTheScreen();
  });

  test('says when there is nothing to review', async () => {
    await renderReview([]);

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });

  test('adds a visit that another desk has just flagged', async () => {
    const items = [MEI];
    const { server } = await renderReview(items);
    await screen.findByText('Mei');
    items.push(OMAR);

    act(() => server.pushLiveMessage({ type: 'visit', visit: OMAR.visit }));

    expect(await screen.findByText('Omar')).toBeOnTheScreen();
  });

  test('shows its age once the tablet is offline', async () => {
    const { device } = await renderReview([MEI]);
    await screen.findByText('Mei');

    act(() => device.setOnline(false));

    expect(await screen.findByText(/^Offline\. Last updated/)).toBeOnTheScreen();
  });

  test('opens the visit', async () => {
    await renderReview([MEI]);

    await userEvent.press(await screen.findByText('Mei'));

    expect(screen).toHavePathname('/visits/mei');
  });
});

describe('accepting one visit', () => {
  test('bills its own contract by default', async () => {
    const { server } = await renderReview([MEI]);
    await pressControl('Accept Mei');
    await screen.findByText('Aurora Air · Business');

    await submitReason('Accept visit');

    await screen.findByText('Visit accepted');
    expect(server.getRequests('POST /visits/:visitId/accept')).toMatchObject([
      {
        params: { visitId: 'mei' },
        body: { reason: 'Airline confirmed', contractId: CONTRACT.id },
      },
    ]);
  });

  test('as complimentary sends no contract', async () => {
    const { server } = await renderReview([MEI]);
    await pressControl('Accept Mei');
    await chooseBilling('Complimentary');

    await submitReason('Accept visit');

    await screen.findByText('Visit accepted');
    expect(server.getRequests('POST /visits/:visitId/accept')).toMatchObject([
      { body: { contractId: null } },
    ]);
  });

  test('needs a reason', async () => {
    const { server } = await renderReview([MEI]);
    await pressControl('Accept Mei');
    await screen.findByText('Aurora Air · Business');

    await pressControl('Accept visit');

    expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
    expect(server.getRequests('POST /visits/:visitId/accept')).toEqual([]);
  });

  test('needs a billing choice for a duplicate', async () => {
    await renderReview([DUPLICATE]);

    await pressControl('Accept Rui');

    await screen.findByRole('button', { name: /^Bill to/ });
    expect(screen.getByRole('button', { name: 'Accept visit' })).toBeDisabled();
  });

  test('warns that a duplicate is billed again', async () => {
    await renderReview([DUPLICATE]);
    await pressControl('Accept Rui');

    await chooseBilling('Aurora Air · Business');

    expect(screen.getByText(/^Aurora Air will be billed a second time/)).toBeOnTheScreen();
  });

  test('offline says so and keeps the reason', async () => {
    const { server } = await renderReview([MEI]);
    await pressControl('Accept Mei');
    await screen.findByText('Aurora Air · Business');
    server.setOffline(true);

    await submitReason('Accept visit');

    expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Airline confirmed');
  });
});

describe('accepting several visits', () => {
  test.each(['duplicate', 'guestFeeTypeMismatch'] as const)(
    'Select all excludes a visit flagged %s',
    async (reason) => {
      const { server } = await renderReview([
        MEI,
        buildItem('Rui', { flagReasons: [reason] }),
        OMAR,
      ]);
      await pressControl('Select all');
      await pressControl('Accept 2 visits');

      await submitReason('Accept 2 visits');

      await screen.findByText('2 visits accepted');
      expect(server.getRequests('POST /lounges/:loungeId/review/accept')).toMatchObject([
        { body: { visitIds: ['mei', 'omar'], isComplimentary: false } },
      ]);
    },
  );

  test('bills none while one has no contract', async () => {
    await renderReview([MEI, WITHOUT_CONTRACT]);
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Select Ana' }));

    await pressControl('Accept 1 visit');

    expect(screen.getByText(/^1 of these visits has no contract/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Accept 1 visit', disabled: true }),
    ).toBeOnTheScreen();
  });
});

describe('voiding', () => {
  test('is not offered to a supervisor', async () => {
    await renderReview([MEI]);

    await screen.findByText('Mei');

    expect(screen.queryByRole('button', { name: 'Void Mei' })).not.toBeOnTheScreen();
  });

  test("sends the admin's reason", async () => {
    const { server } = await renderReview([MEI], 'admin');
    await pressControl('Void Mei');

    await submitReason('Void visit');

    await waitFor(() =>
      expect(server.getRequests('POST /visits/:visitId/void')).toMatchObject([
        { params: { visitId: 'mei' }, body: { reason: 'Airline confirmed' } },
      ]),
    );
  });

  test('shows the error when the visit is already void', async () => {
    const { server } = await renderReview([MEI], 'admin');
    server.on('POST /visits/:visitId/void', () => errorResponse(409, 'visitVoid'));
    await pressControl('Void Mei');

    await submitReason('Void visit');

    expect(await screen.findByText('Someone else has just voided this visit.')).toBeOnTheScreen();
  });
});
