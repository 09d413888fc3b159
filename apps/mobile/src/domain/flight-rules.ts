/** Rules 4 and 5: departure airport, flight date and time until departure. */
import { millisecondsInMinute } from 'date-fns/constants';

import { countDaysBetween, getLocalDate, getLocalTime } from './local-time';
import type {
  AccessDocument,
  AdmissionContext,
  FlightFacts,
  LoungeFacts,
  LoungeTime,
  Reason,
} from './types';

export const MIN_MINUTES_TO_DEPARTURE = 30;
/** A status that the tablet has not refreshed for this long counts as unknown. */
export const FLIGHT_STATUS_MAX_AGE_MS = 15 * millisecondsInMinute;

export function getDepartureTime(flight: FlightFacts): number {
  return Date.parse(flight.estimated ?? flight.sched);
}

export function checkAirport(document: AccessDocument, lounge: LoungeFacts): Reason | null {
  if (document.flightNo === null || document.fromAirport === null) return null;
  return document.fromAirport === lounge.airportIata ? null : 'wrongAirport';
}

export function checkDeparture(
  document: AccessDocument,
  context: AdmissionContext,
  nextDayCutoffTime: string | null,
  { now, today }: LoungeTime,
): Reason | null {
  if (document.flightNo === null) return null;
  const { flight, lounge } = context;
  const isDatedToday = document.flightDate === today;
  if (flight === null || flight.status === 'cancelled') {
    return isDatedToday ? null : 'flightNotToday';
  }
  const departureTime = getDepartureTime(flight);
  if (
    !isDatedToday &&
    !isWithinAdmissionDay(departureTime, lounge.timezone, nextDayCutoffTime, today)
  ) {
    return 'flightNotToday';
  }
  if (flight.status === 'departed') return 'flightDeparted';
  const minutesToDeparture = (departureTime - now) / millisecondsInMinute;
  return minutesToDeparture < MIN_MINUTES_TO_DEPARTURE ? 'departsTooSoon' : null;
}

function isWithinAdmissionDay(
  departureTime: number,
  timezone: string,
  nextDayCutoffTime: string | null,
  today: string,
): boolean {
  const daysAhead = countDaysBetween(today, getLocalDate(departureTime, timezone));
  if (daysAhead === 1 && nextDayCutoffTime !== null) {
    return getLocalTime(departureTime, timezone) < nextDayCutoffTime.slice(0, 'HH:mm'.length);
  }
  return daysAhead === 0;
}
