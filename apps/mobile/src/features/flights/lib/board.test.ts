import { buildFlight, buildVisit } from '@/store/testing';

import { buildBoard, filterBoard } from './board';

const NOW = new Date('2027-05-12T13:00:00Z');
const DATE = '2027-05-12';

const createFlight = (flightNo: string, time: string, fields = {}) =>
  buildFlight({ flightNo, date: DATE, sched: `${DATE}T${time}:00Z`, ...fields });
const createVisit = (fields = {}) => buildVisit({ flightDate: DATE, ...fields });
const createBoard = (sources: object) =>
  buildBoard({ flights: [], visits: [], changesByKey: {}, now: NOW, ...sources });
const listFlightNumbers = (entries) => entries.map(({ flightNo }) => flightNo);

test('orders by expected time, with unknown flights last', () => {
  const board = createBoard({
    flights: [
      createFlight('M488', '14:00', { estimated: `${DATE}T16:00:00Z` }),
      createFlight('S9204', '15:00'),
    ],
    visits: [createVisit({ flightNo: 'A71' })],
  });

  expect(listFlightNumbers(board)).toEqual(['S9204', 'M488', 'A71']);
});

test('counts customers and their guests', () => {
  const [entry] = createBoard({
    visits: [createVisit({ guestsFree: 1, guestsPaid: 2 }), createVisit()],
  });

  expect(entry.headCount).toBe(5);
});

test('omits customers without a flight', () => {
  expect(createBoard({ visits: [createVisit({ flightNo: null })] })).toEqual([]);
});

test.each([
  ['12:50:01', true],
  ['12:50:00', false],
])('at 13:00, a gate change at %s is highlighted: %s', (time, isHighlighted) => {
  const [entry] = createBoard({
    flights: [createFlight('A7412', '15:00')],
    changesByKey: { [`A7412/${DATE}`]: { gateChangedAt: `${DATE}T${time}Z` } },
  });

  expect(entry.highlights.isGateChanged).toBe(isHighlighted);
});

describe('all departures', () => {
  const board = createBoard({
    flights: [createFlight('M488', '11:59', { toAirport: 'MAD' }), createFlight('A7412', '12:00')],
  });

  test('omits flights due more than an hour ago', () => {
    expect(listFlightNumbers(filterBoard(board, 'all', '', NOW))).toEqual(['A7412']);
  });

  test.each(['m4 88', 'M40088', 'mad'])('finds an earlier flight by "%s"', (filter) => {
    expect(listFlightNumbers(filterBoard(board, 'all', filter, NOW))).toEqual(['M488']);
  });
});
