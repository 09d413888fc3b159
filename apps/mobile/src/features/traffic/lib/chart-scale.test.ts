import { buildHours } from '../testing/builders';
import { createChartScale, listTicks, trimEmptyHours } from './chart-scale';

test.each([
  [1, [0, 1]],
  [50, [0, 20, 40]],
  [120, [0, 40, 80, 120]],
  [5000, [0, 2000, 4000]],
])('the ticks up to %i are %j', (maxValue, expectedTicks) => {
  expect(listTicks(maxValue)).toEqual(expectedTicks);
});

test('a quiet day keeps its daytime hours', () => {
  const hours = buildHours({ 12: { admissionCount: 1 } });

  expect(trimEmptyHours(hours)).toEqual(hours.slice(6, 22));
});

test('night hours with occupants are kept', () => {
  const hours = buildHours({ 0: { peakOccupancy: 2 }, 23: { refusalCount: 1 } });

  expect(trimEmptyHours(hours)).toEqual(hours);
});

test('a peak above the capacity stays inside the plot', () => {
  const hours = buildHours({ 8: { peakOccupancy: 60 } });

  expect(createChartScale(hours, 50, { width: 240, height: 120 }).getY(60)).toBe(0);
});
