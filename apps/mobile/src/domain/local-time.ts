import { millisecondsInDay } from 'date-fns/constants';
import { formatInTimeZone } from 'date-fns-tz';

/** Day 366 exists within this many years of any date. */
const LEAP_YEAR_DISTANCE = 4;

export function getLocalDate(instant: number, timezone: string): string {
  return formatInTimeZone(instant, timezone, 'yyyy-MM-dd');
}

export function getLocalTime(instant: number, timezone: string): string {
  return formatInTimeZone(instant, timezone, 'HH:mm');
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns the signed number of days from `fromDate` to `toDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}

/** Returns the date nearest to `today` whose day of the year is `julianDay` (1 to 366). */
export function resolveJulianDay(julianDay: number, today: string): string {
  const todayStart = new Date(today);
  const currentYear = todayStart.getUTCFullYear();
  const getDistance = (date: Date) => Math.abs(date.getTime() - todayStart.getTime());
  const dates: Date[] = [];
  for (let offset = -LEAP_YEAR_DISTANCE; offset <= LEAP_YEAR_DISTANCE; offset += 1) {
    const date = new Date(Date.UTC(currentYear + offset, 0, julianDay));
    if (date.getUTCFullYear() === currentYear + offset) dates.push(date);
  }
  const nearest = dates.reduce((best, date) =>
    getDistance(date) < getDistance(best) ? date : best,
  );
  return nearest.toISOString().slice(0, 10);
}
