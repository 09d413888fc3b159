import { getDepartureTime } from '@/domain/flight-rules';
import { formatCustomerName } from '@/domain/names';
import { normalizeCode, normalizeFlightNumber } from '@/domain/normalization';
import { DEPARTURE_GRACE_MS } from '@/domain/occupancy';
import type { Flight } from '@/shared/api';
import { matchesSearch } from '@/shared/lib/matches-search';
import type { OpenVisit } from '@/store';

/** Customers who should be leaving come first. */
const STATUS_RANKS: Partial<Record<Flight['status'], number>> = { departed: 0, boarding: 1 };
const DEFAULT_STATUS_RANK = 2;

function getStatusRank({ flight }: OpenVisit): number {
  return (flight && STATUS_RANKS[flight.status]) ?? DEFAULT_STATUS_RANK;
}

/** The visits whose stay has not ended, in the order in which they are expected to leave. */
export function listVisitsInLounge(visits: OpenVisit[], now: Date): OpenVisit[] {
  return visits
    .filter(({ stayUntil }) => Date.parse(stayUntil) > now.getTime())
    .sort(
      (first, second) =>
        getStatusRank(first) - getStatusRank(second) ||
        first.checkOutDueAt.getTime() - second.checkOutDueAt.getTime(),
    );
}

/** Whether the visit's flight departed more than 15 minutes before `now`. */
export function hasDeparted({ flight }: OpenVisit, now: Date): boolean {
  return (
    flight?.status === 'departed' && now.getTime() - getDepartureTime(flight) > DEPARTURE_GRACE_MS
  );
}

/** Matches every word of `filter` against the name, or the whole of it against the flight. */
export function matchesFilter({ customerName, flightNo }: OpenVisit, filter: string): boolean {
  const matchesName = matchesSearch(formatCustomerName(customerName), filter);
  if (matchesName || flightNo === null) return matchesName;
  return flightNo.includes(normalizeCode(filter)) || flightNo === normalizeFlightNumber(filter);
}
