import { useState } from 'react';

import { getLocalDate } from '@/domain/local-time';
import { useToday } from '@/features/lounges/lib/use-today';
import { useNow } from '@/store';

import { isMonth } from './months';

/** No lounge starts a month before this zone does. */
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';

export type MonthSelection = ReturnType<typeof useMonthSelection>;

/** Starts at `initialMonth` if it is valid, else at the current month. */
export function useMonthSelection(initialMonth?: string) {
  const today = useToday();
  const latestDay = getLocalDate(useNow().getTime(), EARLIEST_TIME_ZONE);
  const [month, selectMonth] = useState(isMonth(initialMonth) ? initialMonth : today.slice(0, 7));
  // Kept here because rotating a phone moves the switcher into the header, which remounts it.
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return { month, selectMonth, isPickerOpen, setIsPickerOpen, latestMonth: latestDay.slice(0, 7) };
}
