import { buildFlight } from '@/store/testing';

import { toFlightEdit } from './flight-form';

const TIME_ZONE = 'Asia/Singapore';
const VALUES = {
  flightNo: 'A7412',
  date: '2027-05-12',
  toAirport: '',
  sched: '23:30',
  estimated: '',
  gate: '',
  status: 'scheduled',
} as const;

test('reads the scheduled time in the lounge’s time zone', () => {
  expect(toFlightEdit(VALUES, null, TIME_ZONE).sched).toBe('2027-05-12T15:30:00.000Z');
});

test('sends empty fields as null', () => {
  expect(toFlightEdit(VALUES, null, TIME_ZONE)).toMatchObject({
    toAirport: null,
    estimated: null,
    gate: null,
  });
});

test.each([
  ['a delay past midnight', '23:30', '00:45', '2027-05-12T16:45:00.000Z'],
  ['an early departure', '23:30', '23:20', '2027-05-12T15:20:00.000Z'],
  ['a time over 2 hours early as the next day', '23:30', '21:00', '2027-05-13T13:00:00.000Z'],
  ['an early departure before midnight', '00:05', '23:55', '2027-05-11T15:55:00.000Z'],
])('dates %s', (_description, sched, estimated, expectedInstant) => {
  const edit = toFlightEdit({ ...VALUES, sched, estimated }, null, TIME_ZONE);

  expect(edit.estimated).toBe(expectedInstant);
});

test('keeps an unchanged delay of more than a day', () => {
  const original = buildFlight({
    sched: '2027-05-12T15:30:00Z',
    estimated: '2027-05-13T17:00:00Z',
  });

  const edit = toFlightEdit({ ...VALUES, estimated: '01:00' }, original, TIME_ZONE);

  expect(edit.estimated).toBe('2027-05-13T17:00:00Z');
});
