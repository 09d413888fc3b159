import type { TrafficHour } from '@/shared/api';

const MAX_TICK_INTERVALS = 4;
const TICK_STEP_FACTORS = [1, 2, 4, 5, 10];
/** Indexes of the hours that are drawn even when empty, so that a quiet day keeps its shape. */
const FIRST_CORE_HOUR = 6;
const LAST_CORE_HOUR = 21;

/** Returns round whole numbers from 0 up to at most `maxValue`. */
export function listTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_TICK_INTERVALS);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (TICK_STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 1);
  return Array.from({ length: Math.floor(maxValue / step) + 1 }, (_, index) => index * step);
}

export function hasTraffic(hour: TrafficHour): boolean {
  return hour.admissionCount + hour.refusalCount + (hour.peakOccupancy ?? 0) > 0;
}

/** Removes the empty night hours at both ends of the day. */
export function trimEmptyHours(hours: TrafficHour[]): TrafficHour[] {
  const activeIndexes = hours.flatMap((hour, index) => (hasTraffic(hour) ? index : []));
  return hours.slice(
    Math.min(FIRST_CORE_HOUR, ...activeIndexes),
    Math.max(LAST_CORE_HOUR, ...activeIndexes) + 1,
  );
}

export function findPeakIndex(hours: TrafficHour[]): number {
  const peaks = hours.map((hour) => hour.peakOccupancy ?? 0);
  return peaks.indexOf(Math.max(...peaks));
}

/** Maps hours and counts to points in a plot of `width` by `height`, with y growing downwards. */
export function createChartScale(
  hours: TrafficHour[],
  capacity: number,
  { width, height }: { width: number; height: number },
) {
  const counts = hours.flatMap((hour) => [hour.admissionCount, hour.peakOccupancy ?? 0]);
  const maxValue = Math.max(capacity, ...counts);
  const columnWidth = width / hours.length;
  return {
    width,
    height,
    columnWidth,
    ticks: listTicks(maxValue),
    getX: (hourIndex: number) => (hourIndex + 0.5) * columnWidth,
    getY: (count: number) => height * (1 - count / maxValue),
  };
}

export type ChartScale = ReturnType<typeof createChartScale>;
