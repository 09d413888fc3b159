import { useCalendars } from 'expo-localization';

import { getLocalDate } from '@/domain/local-time';
import { selectLounge, useAppSelector, useNow } from '@/store';

const TICK_INTERVAL_MS = 60_000;

/** The selected lounge's time zone, or the device's while none is selected. */
export function useTimeZone(): string {
  const [calendar] = useCalendars();
  return useAppSelector(selectLounge)?.timezone ?? calendar.timeZone ?? 'UTC';
}

/** Today as `YYYY-MM-DD`, in the zone of `useTimeZone`. */
export function useToday(): string {
  return getLocalDate(useNow(TICK_INTERVAL_MS).getTime(), useTimeZone());
}
