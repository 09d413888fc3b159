import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useToday } from '@/features/lounges/lib/use-today';
import { useGetTrafficQuery } from '@/shared/api';
import { usePullToRefresh, useRefetchOnReturn } from '@/shared/lib/use-refresh';
import { useLounge } from '@/store';

const POLLING_INTERVAL_MS = 60_000;

export function useTraffic() {
  const lounge = useLounge();
  const today = useToday();
  // Null follows the current day across midnight.
  const [pastDay, setPastDay] = useState<string | null>(null);
  const day = pastDay ?? today;
  const isFocused = useIsFocused();
  const query = useGetTrafficQuery(
    { loungeId: lounge.id, day },
    { pollingInterval: isFocused && day === today ? POLLING_INTERVAL_MS : 0 },
  );
  useRefetchOnReturn(query.refetch);

  return {
    lounge,
    day,
    today,
    query,
    refreshProps: usePullToRefresh(query.refetch),
    selectDay: (nextDay: string) => setPastDay(nextDay < today ? nextDay : null),
  };
}
