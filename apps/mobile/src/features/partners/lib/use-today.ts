import { lightFormat } from 'date-fns/lightFormat';

import { getLocalDate } from '@/domain/local-time';
import { selectLounge, useAppSelector, useNow } from '@/store';

const TICK_INTERVAL_MS = 60_000;

/** Today as `YYYY-MM-DD` in the selected lounge, or on the device while none is selected. */
export function useToday(): string {
  const now = useNow(TICK_INTERVAL_MS);
  const lounge = useAppSelector(selectLounge);
  return lounge ? getLocalDate(now.getTime(), lounge.timezone) : lightFormat(now, 'yyyy-MM-dd');
}
