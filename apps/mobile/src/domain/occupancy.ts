import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { getDepartureTime } from './flight-rules';
import { getPartySize } from './party-rules';
import type { FlightFacts, Stay } from './types';

const DEFAULT_STAY_HOURS = 3;
export const DEPARTURE_GRACE_MS = 15 * millisecondsInMinute;
const BUSY_PERCENT = 80;

/** A stay with the result of `getAutoCheckOutAt`. */
type TimedStay = Stay & { checkOutDueAt: Date };

export type OccupancyLevel = 'normal' | 'busy' | 'full';

/** Returns the end of the stay. `maxStayH` is null for a visit without a contract. */
export function getStayUntil(checkInAt: number, maxStayH: number | null): number {
  return checkInAt + (maxStayH ?? DEFAULT_STAY_HOURS) * millisecondsInHour;
}

/**
 * Returns the earlier of `stayUntil` and the end of the grace after the flight departed.
 * A departure before `lastEntryAt` is ignored: the customer was not on that flight.
 */
export function getAutoCheckOutAt(
  stay: Pick<Stay, 'stayUntil' | 'lastEntryAt'>,
  flight: FlightFacts | null,
): number {
  const stayUntil = Date.parse(stay.stayUntil);
  if (flight?.status !== 'departed') return stayUntil;
  const departureTime = getDepartureTime(flight);
  if (departureTime <= Date.parse(stay.lastEntryAt)) return stayUntil;
  return Math.min(stayUntil, departureTime + DEPARTURE_GRACE_MS);
}

export function isOpen(stay: Pick<Stay, 'state' | 'voidedAt'>): boolean {
  return stay.state === 'open' && stay.voidedAt === null;
}

export function isOccupying(stay: TimedStay, now: number): boolean {
  return isOpen(stay) && now < stay.checkOutDueAt.getTime();
}

export function countOccupancy(stays: readonly TimedStay[], now: number): number {
  return stays
    .filter((stay) => isOccupying(stay, now))
    .reduce((total, stay) => total + getPartySize(stay), 0);
}

export function getOccupancyLevel(occupancy: number, capacity: number): OccupancyLevel {
  if (occupancy >= capacity) return 'full';
  return occupancy * 100 >= capacity * BUSY_PERCENT ? 'busy' : 'normal';
}
