import data from '../../../../test-data/occupancy-cases.json';
import { countOccupancy, getAutoCheckOutAt, getOccupancyLevel } from './occupancy';

test.each(data.cases)('$title', ({ stay: overrides, expected }) => {
  const stay = Object.assign({}, data.base, overrides);
  const checkOutDueAt = new Date(getAutoCheckOutAt(stay, stay.flight));

  expect(checkOutDueAt).toEqual(new Date(expected.autoCheckOutAt));
  expect(countOccupancy([{ ...stay, checkOutDueAt }], Date.parse(data.now))).toBe(
    expected.occupancy,
  );
});

test.each([
  [39, 'normal'],
  [40, 'busy'],
  [49, 'busy'],
  [50, 'full'],
  [52, 'full'],
])('classifies an occupancy of %d in 50 as %s', (occupancy, expected) => {
  expect(getOccupancyLevel(occupancy, 50)).toBe(expected);
});
