import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildLounge, createFakeServer, errorResponse } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';
import { setWindowWidth, WINDOW_WIDTHS } from '@/testing/set-window-width';

import { SETUP_STEPS } from '../lib/setup-steps';
import { LoungesScreen } from './lounges-screen';

beforeEach(() => setWindowWidth(WINDOW_WIDTHS.phone));

function renderLounges(doneStepCount = SETUP_STEPS.length) {
  const server = createFakeServer({ role: 'admin' });
  const status = SETUP_STEPS.map((step, index) => [step, index < doneStepCount]);
  server.on('GET /setup-status', Object.fromEntries(status));
  server.on('GET /time-zones', ['America/New_York', 'Europe/London']);
  server.on('POST /lounges', ({ body }) => buildLounge(body));
  return renderScreen(<LoungesScreen />, { server, hasLounge: false });
}

async function submitNewLounge(capacity) {
  await userEvent.press(screen.getByRole('button', { name: 'Add lounge' }));
  await userEvent.paste(screen.getByLabelText('Name'), 'Hudson Lounge');
  await userEvent.paste(screen.getByLabelText('Airport'), 'jfk');
  await userEvent.paste(screen.getByLabelText('Capacity'), capacity);
  await userEvent.press(await screen.findByRole('button', { name: /Time zone/ }));
  await userEvent.press(screen.getByRole('radio', { name: 'New York' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('a new lounge is sent with an upper-case airport and a numeric capacity', async () => {
  const { server } = await renderLounges();

  await submitNewLounge('80');

  await waitFor(() =>
    expect(server.getRequests('POST /lounges')).toMatchObject([
      { body: { airportIata: 'JFK', capacity: 80, timezone: 'America/New_York' } },
    ]),
  );
});

test.each(['0', '12.5', '5001'])('capacity %s is rejected inline', async (capacity) => {
  await renderLounges();

  await submitNewLounge(capacity);

  expect(await screen.findByText('Enter a whole number from 1 to 5000')).toBeOnTheScreen();
});

test('the checklist leads to the first step that is not done', async () => {
  await renderLounges(2);

  await userEvent.press(await screen.findByRole('button', { name: 'Add a partner' }));

  expect(screen).toHavePathname('/partners/new');
});

test('the staff step opens the invitation form', async () => {
  await renderLounges(4);

  await userEvent.press(await screen.findByRole('button', { name: 'Invite staff' }));

  expect(screen.getByRole('button', { name: 'Send invitation' })).toBeOnTheScreen();
});

test('the flights step opens Flights while no lounge is selected', async () => {
  await renderLounges(5);

  await pressControl('Add flights');

  expect(screen).toHavePathname('/flights');
});

test('the checklist is hidden once every step is done', async () => {
  await renderLounges();

  await screen.findByText('1 lounge');

  expect(screen.queryByText('Finish setting up')).not.toBeOnTheScreen();
});

test('a form keeps editing its lounge after a rotation', async () => {
  setWindowWidth(WINDOW_WIDTHS.landscape);
  const { server } = await renderLounges();
  server.on('PUT /lounges/:loungeId', ({ body }) => buildLounge(body));
  await userEvent.press(await screen.findByRole('button', { name: 'Edit' }));

  await act(async () => setWindowWidth(WINDOW_WIDTHS.portrait));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(server.getRequests('PUT /lounges/:loungeId')).toHaveLength(1));
});

test('after a conflict, saving again keeps the edits of both admins', async () => {
  setWindowWidth(WINDOW_WIDTHS.landscape);
  const { server } = await renderLounges();
  await pressControl('Edit');
  await userEvent.paste(screen.getByLabelText('Name'), 'Atrium Lounge');
  server.on('GET /lounges', [buildLounge({ capacity: 75 })]);
  server.on('PUT /lounges/:loungeId', () => errorResponse(409, 'loungeChanged'));
  await pressControl('Save');
  await screen.findByText(/Someone else changed this lounge/);

  await pressControl('Save');

  await waitFor(() =>
    expect(server.getRequests('PUT /lounges/:loungeId')[1]?.body).toMatchObject({
      name: 'Atrium Lounge',
      capacity: 75,
      expectedValues: { capacity: 75 },
    }),
  );
});
