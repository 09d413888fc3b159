import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import {
  buildContract,
  buildFlight,
  buildLounge,
  buildVisit,
  errorResponse,
} from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import { DeskScreen } from '../screens/desk-screen';
import {
  BUSINESS_PASS,
  createDeskServer,
  ECONOMY_PASS,
  findVerdict,
  scanWithWedge,
  TODAY,
  typeText,
} from '../testing/desk-harness';

const EARLIER_VISIT = { flightDate: TODAY, checkInAt: `${TODAY}T13:00:00Z` };

async function openResult(pass: string, options?: Parameters<typeof createDeskServer>[0]) {
  const { server, device } = await renderScreen(<DeskScreen />, {
    server: createDeskServer(options),
  });
  await scanWithWedge(pass);
  const listVisitBodies = () => server.getRequests('POST /visits').map(({ body }) => body);
  return { server, device, listVisitBodies };
}

test('signals the verdict by haptic, sound and announcement', async () => {
  const { device } = await openResult(ECONOMY_PASS);

  expect([device.vibrations, device.sounds]).toEqual([['error'], ['error']]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Refuse. Jonas Weber. Cabin or tier not eligible',
  );
});

test('shows the parsed pass, its contract and the guest allowance', async () => {
  await openResult(BUSINESS_PASS, { contracts: [buildContract({ name: 'Premium 2027' })] });

  const texts = ['Isabel Ferreira', 'A7 412', 'J · Business', '4A', 'Aurora Air', 'Premium 2027'];
  for (const text of [...texts, '1 allowed']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('shows "Status unknown" for a flight without a status, and admits on its date', async () => {
  await openResult(BUSINESS_PASS, { flights: [] });

  expect(await findVerdict('Admit')).toBeOnTheScreen();
  expect(screen.getByText('Status unknown')).toBeOnTheScreen();
});

test('names the values behind a reason', async () => {
  const flights = [buildFlight({ date: TODAY, sched: `${TODAY}T13:55:59Z` })];
  await openResult(BUSINESS_PASS, { flights });

  expect(await screen.findByText(/leaves in 2\d min. The limit is 30 min/)).toBeOnTheScreen();
});

test('changes the verdict when a tier is selected', async () => {
  const contracts = [buildContract({ tiers: ['Gold'] })];
  const { listVisitBodies } = await openResult(ECONOMY_PASS, { contracts });
  expect(screen.getByText('Aurora Air accepts Business and Gold.')).toBeOnTheScreen();

  await pressControl('Gold', 'radio');
  await pressControl('Admit customer');

  expect(listVisitBodies()).toMatchObject([{ verdict: 'admitted', document: { tier: 'Gold' } }]);
});

test('disables Admit while free guests exceed the allowance', async () => {
  await openResult(BUSINESS_PASS);

  await pressControl('Increase Free guests');
  await pressControl('Increase Free guests');

  expect(screen.getByText(/Only 1 free guest is allowed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Admit .* 2 guests/ })).toBeDisabled();
});

test('records the fee type of paid guests', async () => {
  const { listVisitBodies } = await openResult(BUSINESS_PASS);

  await pressControl('Increase Paid guests');
  await pressControl('Paid at desk', 'radio');
  await pressControl('Admit + 1 guest');

  expect(listVisitBodies()).toMatchObject([{ guestsPaid: 1, guestFeeType: 'paidAtDesk' }]);
});

test('records a refusal with its reasons', async () => {
  const { listVisitBodies } = await openResult(ECONOMY_PASS);

  await pressControl('Refuse');

  await waitFor(() =>
    expect(listVisitBodies()).toMatchObject([
      { verdict: 'refused', reasons: ['cabinOrTierNotEligible'] },
    ]),
  );
});

test('shows "Lounge full" when a guest exceeds the capacity', async () => {
  await openResult(BUSINESS_PASS, { lounges: [buildLounge({ capacity: 1 })] });

  await pressControl('Increase Free guests');

  expect(await findVerdict('Lounge full')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Admit/ })).toBeNull();
});

test('shows the server’s rejection and admits no one', async () => {
  const { server } = await openResult(BUSINESS_PASS);
  const duplicateOf = { loungeName: 'Garden Lounge', checkInAt: `${TODAY}T13:10:00Z` };
  server.on('POST /visits', () =>
    errorResponse(409, 'admissionRejected', { reasons: ['duplicate'], duplicateOf }),
  );

  await pressControl('Admit customer');

  expect(await screen.findByText('Already admitted to Garden Lounge at 14:10.')).toBeOnTheScreen();
  expect(screen.getByText('No one was admitted')).toBeOnTheScreen();
});

describe('re-entry', () => {
  test('reopens the earlier visit and creates none', async () => {
    const visits = [buildVisit({ ...EARLIER_VISIT, state: 'closed' })];
    const { listVisitBodies } = await openResult(BUSINESS_PASS, { visits });

    await pressControl('Let back in');

    expect(await screen.findByLabelText('Occupancy 1 of 50')).toBeOnTheScreen();
    expect(listVisitBodies()).toEqual([]);
  });

  test('is refused while the lounge is full', async () => {
    const visits = [
      buildVisit({ ...EARLIER_VISIT, state: 'closed' }),
      buildVisit({ ...EARLIER_VISIT, docNumber: 'ZR5T1B' }),
    ];
    await openResult(BUSINESS_PASS, { visits, lounges: [buildLounge({ capacity: 1 })] });

    await pressControl('Let back in');

    expect(screen.getByText(/Let them back in when seats are free/)).toBeOnTheScreen();
  });
});

describe('override', () => {
  async function askSupervisor() {
    await pressControl('Ask a supervisor');
    await pressControl('Goodwill', 'radio');
    typeText('Supervisor e-mail', 'marcus.bell@example.com');
    typeText('Supervisor password', 'correct horse');
    await pressControl('Approve and admit');
  }

  test('requires a reason', async () => {
    await openResult(ECONOMY_PASS, { role: 'supervisor' });

    await pressControl('Override');
    await pressControl('Override and admit');

    expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
  });

  test('records a supervisor’s own reason', async () => {
    const { listVisitBodies } = await openResult(ECONOMY_PASS, { role: 'supervisor' });

    await pressControl('Override');
    await pressControl('Other', 'radio');
    typeText('Your reason', 'Upgraded at the gate');
    await pressControl('Override and admit');

    expect(listVisitBodies()).toMatchObject([
      { verdict: 'overridden', overrideReason: 'Upgraded at the gate' },
    ]);
  });

  test('warns that a duplicate is billed again', async () => {
    await openResult(BUSINESS_PASS, { role: 'supervisor', visits: [buildVisit(EARLIER_VISIT)] });

    await pressControl('Override');

    expect(screen.getByText(/Aurora Air will be billed again/)).toBeOnTheScreen();
  });

  test('sends an approval with the visit id that it was signed for', async () => {
    const { server, listVisitBodies } = await openResult(ECONOMY_PASS);
    server.on('POST /lounges/:loungeId/approvals', ({ body }) => ({
      approval: (body as { writeId: string }).writeId,
    }));

    await askSupervisor();

    const [visit] = listVisitBodies() as { id: string }[];
    expect(visit).toMatchObject({ verdict: 'overridden', approval: visit?.id });
  });

  test('records nothing if the approval is denied', async () => {
    const { server, listVisitBodies } = await openResult(ECONOMY_PASS);
    server.on('POST /lounges/:loungeId/approvals', () => errorResponse(403, 'approvalDenied'));

    await askSupervisor();

    expect(await screen.findByText(/not the credentials of a supervisor/)).toBeOnTheScreen();
    expect(listVisitBodies()).toEqual([]);
  });
});

test('records one visit for two presses before the next render', async () => {
  const { listVisitBodies } = await openResult(BUSINESS_PASS);
  const admitButton = await screen.findByRole('button', { name: 'Admit customer' });

  await act(async () => {
    fireEvent.press(admitButton);
    fireEvent.press(admitButton);
  });

  expect(listVisitBodies()).toHaveLength(1);
});

test('offers Admit again when a seat is freed after the server found the lounge full', async () => {
  const { server } = await openResult(BUSINESS_PASS, { lounges: [buildLounge({ capacity: 1 })] });
  const visit = buildVisit({ ...EARLIER_VISIT, docNumber: 'W3N8RT' });
  server.on('POST /visits', errorResponse(409, 'admissionRejected', { reasons: ['loungeFull'] }));
  await pressControl('Admit customer');
  await findVerdict('Lounge full');
  await act(async () => server.pushLiveMessage({ type: 'visit', visit }));
  await screen.findByLabelText('Occupancy 1 of 1', { includeHiddenElements: true });

  const closedVisit = { ...visit, state: 'closed', revision: 2 } as const;
  await act(async () => server.pushLiveMessage({ type: 'visit', visit: closedVisit }));

  expect(await findVerdict('Admit')).toBeOnTheScreen();
});
