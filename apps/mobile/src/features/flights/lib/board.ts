import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { getDepartureTime } from '@/domain/flight-rules';
import { normalizeCode, normalizeFlightNumber } from '@/domain/normalization';
import { getPartySize } from '@/domain/party-rules';
import type { Flight } from '@/shared/api';
import { type FlightChanges, getFlightKey, type OpenVisit } from '@/store';

const HIGHLIGHT_DURATION_MS = 10 * millisecondsInMinute;
const PAST_DEPARTURES_WINDOW_MS = millisecondsInHour;

export type BoardScope = 'inLounge' | 'all';

export type Highlights = {
  isTimeChanged: boolean;
  isStatusChanged: boolean;
  isGateChanged: boolean;
  previousGate: string | null;
};

export type BoardEntry = {
  key: string;
  flightNo: string;
  date: string;
  toAirport: string | null;
  /** Null for a customer's flight that the server does not know. */
  flight: Flight | null;
  visits: OpenVisit[];
  /** Customers and their guests. */
  headCount: number;
  highlights: Highlights;
};

type BoardSources = {
  flights: Flight[];
  visits: OpenVisit[];
  changesByKey: Record<string, FlightChanges>;
  now: Date;
};

function getHighlights(changes: FlightChanges, now: Date): Highlights {
  const isRecent = (changedAt?: string) =>
    changedAt !== undefined && now.getTime() - Date.parse(changedAt) < HIGHLIGHT_DURATION_MS;
  const isGateChanged = isRecent(changes.gateChangedAt);
  return {
    isTimeChanged: isRecent(changes.timeChangedAt),
    isStatusChanged: isRecent(changes.statusChangedAt),
    isGateChanged,
    previousGate: isGateChanged ? (changes.previousGate ?? null) : null,
  };
}

export function hasHighlight({ highlights }: BoardEntry): boolean {
  return highlights.isTimeChanged || highlights.isStatusChanged || highlights.isGateChanged;
}

function getSortTime({ flight }: BoardEntry): number {
  return flight ? getDepartureTime(flight) : Number.MAX_SAFE_INTEGER;
}

/** One entry per flight of `flights` or `visits`, by departure time, with unknown flights last. */
export function buildBoard({ flights, visits, changesByKey, now }: BoardSources): BoardEntry[] {
  const entries = new Map<string, BoardEntry>();

  function addEntry(flightNo: string, date: string, flight: Flight | null): BoardEntry {
    const key = getFlightKey({ flightNo, date });
    const highlights = getHighlights(changesByKey[key] ?? {}, now);
    const toAirport = flight?.toAirport ?? null;
    const entry = { key, flightNo, date, toAirport, flight, visits: [], headCount: 0, highlights };
    entries.set(key, entry);
    return entry;
  }

  for (const flight of flights) addEntry(flight.flightNo, flight.date, flight);
  for (const visit of visits) {
    const { flightNo, flightDate: date } = visit;
    if (flightNo === null) continue;
    const entry = entries.get(getFlightKey({ flightNo, date })) ?? addEntry(flightNo, date, null);
    entry.visits.push(visit);
    entry.headCount += getPartySize(visit);
    entry.toAirport ??= visit.toAirport;
  }

  return [...entries.values()].sort(
    (first, second) =>
      getSortTime(first) - getSortTime(second) || first.key.localeCompare(second.key),
  );
}

function matchesFilter({ flightNo, toAirport }: BoardEntry, filter: string): boolean {
  const code = normalizeCode(filter);
  return (
    flightNo.includes(code) ||
    flightNo === normalizeFlightNumber(filter) ||
    (toAirport?.startsWith(code) ?? false)
  );
}

/** Without a `filter`, "all" omits the flights that were due more than an hour ago. */
export function filterBoard(entries: BoardEntry[], scope: BoardScope, filter: string, now: Date) {
  const earliestTime = filter ? 0 : now.getTime() - PAST_DEPARTURES_WINDOW_MS;
  return entries
    .filter(
      (entry) => entry.headCount > 0 || (scope === 'all' && getSortTime(entry) >= earliestTime),
    )
    .filter((entry) => matchesFilter(entry, filter));
}
