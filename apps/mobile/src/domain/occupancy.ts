import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { getDepartureTime } from './flight-rules';
import { getPartySize } from './party-rules';
import type { FlightFacts, Stay } from './types';

export const DEFAULT_STAY_HOURS = 3;
export const DEPARTURE_GRACE_MS = 15 * millisecondsInMinute;
const BUSY_PERCENT = 80;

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

export function isOccupying(stay: Stay, flight: FlightFacts | null, now: number): boolean {
  return stay.state === 'open' && stay.voidedAt === null && now < getAutoCheckOutAt(stay, flight);
}

export function countOccupancy<Visit extends Stay>(
  stays: readonly Visit[],
  getFlight: (stay: Visit) => FlightFacts | null,
  now: number,
): number {
  return stays
    .filter((stay) => stay.state === 'open' && isOccupying(stay, getFlight(stay), now))
    .reduce((total, stay) => total + getPartySize(stay), 0);
}

export function getOccupancyLevel(occupancy: number, capacity: number): OccupancyLevel {
  if (occupancy >= capacity) return 'full';
  return occupancy * 100 >= capacity * BUSY_PERCENT ? 'busy' : 'normal';
}
