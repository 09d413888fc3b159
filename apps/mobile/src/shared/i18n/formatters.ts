import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import { createMoneyFormatter } from './money-formatter';
import type { Language } from './translations';

/** A `Date`, an ISO 8601 string or milliseconds since the epoch. */
type Instant = Date | string | number;
type DayStyle = 'short' | 'medium' | 'weekday';

const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES' };

const DATE_OPTIONS = {
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayName: { weekday: 'long' },
  monthName: { month: 'short' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_OPTIONS;

function createDateFormatter(locale: string, timeZone: string | undefined) {
  const formats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  return (instant: Instant, style: DateStyle): string => {
    formats[style] ??= new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS[style], timeZone });
    return formats[style].format(new Date(instant));
  };
}

/** Instants are shown in `timeZone`, or in the device's zone when it is undefined. */
export function createFormatters(language: Language, t: TFunction<'common'>, timeZone?: string) {
  const locale = LOCALES[language];
  const numberFormat = new Intl.NumberFormat(locale);
  const decimalSeparator = numberFormat.format(0.5).charAt(1);
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const formatInstant = createDateFormatter(locale, timeZone);
  // `YYYY-MM-DD` parses as midnight UTC, so a calendar day is formatted in UTC.
  const formatCalendarDay = createDateFormatter(locale, 'UTC');

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(Math.round(totalMinutes) / 60);
    const minutes = Math.round(totalMinutes) % 60;
    if (hours === 0) return t('format.minutes', { minutes });
    if (minutes === 0) return t('format.hours', { hours });
    return t('format.hoursAndMinutes', { hours, minutes });
  }

  function formatAge(instant: Instant, now: Instant): string {
    const ageMs = new Date(now).getTime() - new Date(instant).getTime();
    const minutes = Math.floor(ageMs / millisecondsInMinute);
    if (minutes < 1) return t('format.justNow');
    const dayCount = Math.floor(minutes / minutesInDay);
    const duration = dayCount > 0 ? t('format.days', { count: dayCount }) : formatDuration(minutes);
    return t('format.ago', { duration });
  }

  function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
    const head = items.slice(0, -1).join(', ');
    const last = items.at(-1) ?? '';
    return head ? t(`format.${conjunction}`, { head, last }) : last;
  }

  return {
    formatMoney: createMoneyFormatter(locale),
    /** Formats a decimal string for an input: the locale's separator, and no digit grouping. */
    formatDecimal: (decimal: string) => decimal.replace('.', decimalSeparator),
    formatNumber: (value: number) => numberFormat.format(value),
    formatPercent: (ratio: number) => percentFormat.format(ratio),
    formatTime: (instant: Instant) => formatInstant(instant, 'time'),
    formatDate: (instant: Instant, style: DayStyle = 'medium') => formatInstant(instant, style),
    formatDateTime: (instant: Instant) =>
      `${formatInstant(instant, 'medium')}, ${formatInstant(instant, 'time')}`,
    formatDay: (day: string, style: DayStyle = 'medium') => formatCalendarDay(day, style),
    formatWeekday: (day: string) => formatCalendarDay(day, 'weekdayName'),
    formatMonth: (month: string) => formatCalendarDay(`${month}-01`, 'month'),
    formatMonthName: (month: string) => formatCalendarDay(`${month}-01`, 'monthName'),
    formatDuration,
    formatAge,
    formatList,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
