import { addMonths, isMonth } from './months';

test.each([
  ['2027-01', -1, '2026-12'],
  ['2027-12', 1, '2028-01'],
  ['2027-03', -25, '2025-02'],
])('addMonths(%s, %d) is %s', (month, count, expected) => {
  expect(addMonths(month, count)).toBe(expected);
});

test.each(['2027-13', '2027-5', '2027-05-01', undefined])('isMonth rejects %s', (value) => {
  expect(isMonth(value)).toBe(false);
});
