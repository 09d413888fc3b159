import { act, screen, waitFor } from '@testing-library/react-native';

import { addDays } from '@/domain/local-time';
import type { TrafficReport } from '@/shared/api';
import { buildLounge, createFakeServer } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';
import { setWindowWidth, WINDOW_WIDTHS } from '@/testing/set-window-width';

import { buildHours, buildTrafficReport } from '../testing/builders';
import { TrafficScreen } from './traffic-screen';

beforeEach(() => setWindowWidth(WINDOW_WIDTHS.phone));

async function renderTraffic(overrides: Partial<TrafficReport> = {}) {
  const lounges = [buildLounge({ timezone: 'UTC' })];
  const server = createFakeServer({ role: 'supervisor', lounges });
  server.on('GET /traffic', buildTrafficReport(overrides));
  await renderScreen(<TrafficScreen />, { server });
  await screen.findByText(/By hour|No visits/);
  return server;
}

test('starts with the figures of the busiest hour', async () => {
  await renderTraffic();

  expect(screen.getByText('08:00 · 30 admitted · peak 33')).toBeOnTheScreen();
});

test('tapping an hour shows its figures', async () => {
  await renderTraffic();

  await pressControl(/^09:00/, 'radio');

  expect(screen.getByText('09:00 · 10 admitted · peak 21')).toBeOnTheScreen();
  expect(screen.getByText('2 refused')).toBeOnTheScreen();
});

test.each([
  [32, '+25% on this time last Tuesday'],
  [50, '−20% on this time last Tuesday'],
])('compares with %i admissions a week earlier', async (previousWeekAdmissionCount, label) => {
  await renderTraffic({ previousWeekAdmissionCount });

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('has no comparison without admissions a week earlier', async () => {
  await renderTraffic({ previousWeekAdmissionCount: 0 });

  expect(screen.queryByText(/last Tuesday/)).toBeNull();
});

test("shows each partner's share of the admissions", async () => {
  await renderTraffic();

  expect(screen.getByText('75%')).toBeOnTheScreen();
  expect(screen.getByText('No partner')).toBeOnTheScreen();
});

test('names the reasons of refusals', async () => {
  await renderTraffic();

  expect(screen.getByText('Wrong airport')).toBeOnTheScreen();
});

test("shows each agent's overrides, manual entries and desk fees", async () => {
  await renderTraffic();

  expect(
    screen.getByLabelText(/Elena Rossi.*Overrides: 2, Manual entries: 5, Paid at desk: £50.00/),
  ).toBeOnTheScreen();
});

test('cannot step past today', async () => {
  await renderTraffic();

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('an empty day offers the day before', async () => {
  const server = await renderTraffic({ hours: buildHours({}) });
  const getLastDay = () => String(server.getRequests('GET /traffic').at(-1)?.query.day);
  const today = getLastDay();

  await pressControl('See the day before');

  await waitFor(() => expect(getLastDay()).toBe(addDays(today, -1)));
});

test('the day picker stays open after a rotation', async () => {
  await renderTraffic();
  await pressControl(/choose a day$/);

  await act(async () => setWindowWidth(WINDOW_WIDTHS.landscape));

  expect(screen.getByText('Choose a date')).toBeOnTheScreen();
});
