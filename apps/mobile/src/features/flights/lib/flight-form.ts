import { millisecondsInHour } from 'date-fns/constants';
import { fromZonedTime } from 'date-fns-tz';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { addDays, getLocalDate, getLocalTime } from '@/domain/local-time';
import { formatFlightNumber, normalizeFlightNumber } from '@/domain/normalization';
import type { Flight, FlightEdit } from '@/shared/api';

import type { BoardEntry } from './board';

export const FLIGHT_STATUSES = [
  'scheduled',
  'delayed',
  'boarding',
  'departed',
  'cancelled',
] as const satisfies Flight['status'][];

/** An expected time is read as the first with that clock time from this long before schedule. */
const MAX_EARLY_DEPARTURE_MS = 2 * millisecondsInHour;

export function createFlightSchema(t: TFunction<['flights', 'common']>) {
  return z.object({
    flightNo: z
      .string()
      .transform((text) => normalizeFlightNumber(text) ?? '')
      .pipe(z.string().min(1, t('form.flightNoInvalid'))),
    date: z.string().min(1, t('common:validation.required')),
    toAirport: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^([A-Z]{3})?$/, t('form.toAirportInvalid')),
    sched: z.string().min(1, t('common:validation.required')),
    estimated: z.string(),
    gate: z.string().trim().toUpperCase(),
    status: z.enum(FLIGHT_STATUSES),
  });
}

export type FlightFormValues = z.output<ReturnType<typeof createFlightSchema>>;

function toClockTime(instant: string | null | undefined, timezone: string): string {
  return instant ? getLocalTime(Date.parse(instant), timezone) : '';
}

export function toFormValues(
  entry: BoardEntry | null,
  today: string,
  timezone: string,
): FlightFormValues {
  const flight = entry?.flight;
  return {
    flightNo: entry ? formatFlightNumber(entry.flightNo) : '',
    date: entry?.date ?? today,
    toAirport: entry?.toAirport ?? '',
    sched: toClockTime(flight?.sched, timezone),
    estimated: toClockTime(flight?.estimated, timezone),
    gate: flight?.gate ?? '',
    status: flight?.status ?? 'scheduled',
  };
}

function toInstant(date: string, time: string, timezone: string): string {
  return fromZonedTime(`${date}T${time}:00`, timezone).toISOString();
}

function resolveEstimate(time: string, sched: string, timezone: string): string {
  const earliestTime = Date.parse(sched) - MAX_EARLY_DEPARTURE_MS;
  const date = getLocalDate(earliestTime, timezone);
  const instant = toInstant(date, time, timezone);
  return Date.parse(instant) >= earliestTime
    ? instant
    : toInstant(addDays(date, 1), time, timezone);
}

/** Times are the lounge's. One left unchanged keeps its instant, which may be on another day. */
export function toFlightEdit(
  values: FlightFormValues,
  original: Flight | null,
  timezone: string,
): FlightEdit {
  const getIfUnchanged = (field: 'sched' | 'estimated') =>
    values[field] === toClockTime(original?.[field], timezone) ? original?.[field] : undefined;
  const sched = getIfUnchanged('sched') ?? toInstant(values.date, values.sched, timezone);
  const estimated = values.estimated
    ? (getIfUnchanged('estimated') ?? resolveEstimate(values.estimated, sched, timezone))
    : null;

  return {
    ...values,
    toAirport: values.toAirport || null,
    gate: values.gate || null,
    sched,
    estimated,
  };
}
