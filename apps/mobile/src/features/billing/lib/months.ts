import { monthsInYear } from 'date-fns/constants';

/** `month` and the result are `YYYY-MM`. */
export function addMonths(month: string, count: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + count);
  return date.toISOString().slice(0, 7);
}

export function getYear(month: string): number {
  return Number(month.slice(0, 4));
}

export function listMonths(year: number): string[] {
  return Array.from({ length: monthsInYear }, (_, index) => addMonths(`${year}-01`, index));
}

export function isMonth(value: unknown): value is string {
  return typeof value === 'string' && /^\d{4}-(0[1-9]|1[0-2])$/.test(value);
}
