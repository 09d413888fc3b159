import { memoizePerObject } from './memoize-per-object';

const describeVisit = memoizePerObject((visit: object, gate: string) => ({ ...visit, gate }));

test('returns the same result for the same key and dependency', () => {
  const visit = { id: 1 };
  const firstResult = describeVisit(visit, 'B32');

  describeVisit({ id: 2 }, 'A12');

  expect(describeVisit(visit, 'B32')).toBe(firstResult);
});

test('computes again when the dependency changes', () => {
  const visit = { id: 1 };
  describeVisit(visit, 'B32');

  expect(describeVisit(visit, 'A12')).toEqual({ id: 1, gate: 'A12' });
});
