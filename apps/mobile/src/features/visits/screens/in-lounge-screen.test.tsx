import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
  buildFlight,
  buildLounge,
  buildVisit,
  createFakeServer,
  errorResponse,
  getInstantFromNow,
} from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import { InLoungeScreen } from './in-lounge-screen';

const ISABEL = buildVisit();
const TOMAS = buildVisit({
  customerName: 'Tomás Vega',
  flightNo: 'S9204',
  checkInAt: getInstantFromNow(-60),
});

function renderInLounge(data: Parameters<typeof createFakeServer>[0] = {}) {
  const server = createFakeServer({ visits: [ISABEL, TOMAS], ...data });
  return renderScreen(<InLoungeScreen />, { server });
}

async function chooseAction(customerName: string, action: string) {
  fireEvent.press(await screen.findByText(customerName));
  await pressControl(action);
}

test('lists open visits with their guests, and the occupancy', async () => {
  const closedVisit = buildVisit({ customerName: 'Mei Tanaka', state: 'closed' });
  await renderInLounge({ visits: [{ ...ISABEL, guestsFree: 1 }, closedVisit] });

  expect(await screen.findByText('+1')).toBeOnTheScreen();
  expect(screen.getByText('2 of 50')).toBeOnTheScreen();
  expect(screen.queryByText('Mei Tanaka')).toBeNull();
});

test('shows the empty state without open visits', async () => {
  await renderInLounge({ visits: [] });

  expect(await screen.findByText('The lounge is empty')).toBeOnTheScreen();
});

test.each(['tomas', 'vega tom', 's9 0204'])(
  'finds a customer with the filter "%s"',
  async (filter) => {
    await renderInLounge();

    fireEvent.changeText(await screen.findByLabelText('Name or flight'), filter);

    expect(screen.getByText('Tomás Vega')).toBeOnTheScreen();
    expect(screen.queryByText('Isabel Ferreira')).toBeNull();
  },
);

describe('checking out', () => {
  test('works by swiping the row', async () => {
    const { server } = await renderInLounge({ visits: [ISABEL] });
    await screen.findByText('Isabel Ferreira');

    fireEvent(screen.UNSAFE_getByType(ReanimatedSwipeable), 'swipeableOpen');

    await waitFor(() => expect(server.data.visits).toMatchObject([{ state: 'closed' }]));
  });

  test('clears a filter that matched only that customer', async () => {
    await renderInLounge();
    fireEvent.changeText(await screen.findByLabelText('Name or flight'), 'vega');

    await chooseAction('Tomás Vega', 'Check out');

    await screen.findByText('Tomás Vega checked out');
    expect(screen.getByText('Isabel Ferreira')).toBeOnTheScreen();
  });

  test('is reversed by Undo', async () => {
    const { server } = await renderInLounge({ visits: [ISABEL] });
    await chooseAction('Isabel Ferreira', 'Check out');
    await screen.findByText('The lounge is empty');

    await pressControl('Undo');

    expect(await screen.findByText('Isabel Ferreira')).toBeOnTheScreen();
    expect(server.data.visits).toMatchObject([{ state: 'open', revision: 3 }]);
  });

  test('explains an Undo that the server rejects', async () => {
    const { server } = await renderInLounge();
    server.on(
      'POST /visits/:id/reopen',
      errorResponse(409, 'admissionRejected', { reasons: ['loungeFull'] }),
    );
    await chooseAction('Isabel Ferreira', 'Check out');

    await pressControl('Undo');

    expect(await screen.findByText(/The lounge is full now/)).toBeOnTheScreen();
  });

  test('"Check out all departed" explains that a flight within its 15 minutes is excluded', async () => {
    const flights = [buildFlight({ status: 'departed', sched: getInstantFromNow(-5) })];
    await renderInLounge({ flights });

    await pressControl('Check out all departed (0)');

    expect(await screen.findByText(/left over 15 minutes ago/)).toBeOnTheScreen();
  });

  test('"Check out all departed" closes only visits whose flight left over 15 minutes ago', async () => {
    const flights = [
      buildFlight({ status: 'departed', sched: getInstantFromNow(-5) }),
      buildFlight({ flightNo: 'S9204', status: 'departed', sched: getInstantFromNow(-20) }),
    ];
    const { server } = await renderInLounge({ flights });

    await pressControl('Check out all departed (1)');

    await waitFor(() =>
      expect(server.data.visits).toMatchObject([{ state: 'open' }, { state: 'closed' }]),
    );
  });
});

describe('adding a guest', () => {
  test('adds a free guest while the allowance lasts', async () => {
    const { server } = await renderInLounge();
    await chooseAction('Isabel Ferreira', 'Add a guest');

    await pressControl('Add 1 guest');

    expect(await screen.findByText('+1')).toBeOnTheScreen();
    expect(server.data.visits[0]).toMatchObject({ guestsFree: 1, guestsPaid: 0 });
  });

  test('adds a paid guest once the allowance is used', async () => {
    const { server } = await renderInLounge({ visits: [{ ...ISABEL, guestsFree: 1 }] });
    await chooseAction('Isabel Ferreira', 'Add a guest');

    await pressControl('Add 1 guest');

    await screen.findByText('+2');
    expect(server.data.visits[0]).toMatchObject({ guestsPaid: 1, guestFeeType: 'billedToPartner' });
  });

  test('is disabled above the allowance', async () => {
    await renderInLounge();
    await chooseAction('Isabel Ferreira', 'Add a guest');

    await pressControl('Increase Free guests');

    expect(screen.getByRole('button', { name: 'Add 2 guests' })).toBeDisabled();
  });

  test('shows as pending while offline', async () => {
    const { device } = await renderInLounge();
    act(() => device.setOnline(false));
    await chooseAction('Isabel Ferreira', 'Add a guest');

    await pressControl('Add 1 guest');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test('needs a supervisor in a full lounge', async () => {
    await renderInLounge({ lounges: [buildLounge({ capacity: 2 })] });

    await chooseAction('Isabel Ferreira', 'Add a guest');

    expect(screen.getByText('Lounge full')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ask a supervisor' })).toBeOnTheScreen();
  });

  test("sends a supervisor's reason for exceeding the capacity", async () => {
    const { server } = await renderInLounge({
      role: 'supervisor',
      lounges: [buildLounge({ capacity: 2 })],
    });
    await chooseAction('Isabel Ferreira', 'Add a guest');
    await pressControl('Override');

    fireEvent.press(await screen.findByText('Goodwill'));
    await pressControl('Override and admit');

    await screen.findByText('+1');
    expect(server.getRequests('POST /visits/:id/guests')[0]?.body.overrideReason).toBe('Goodwill');
  });
});
