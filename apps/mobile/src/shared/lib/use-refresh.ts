import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

type Refetch = () => unknown;

/** Pull-to-refresh props. The spinner shows only after a pull, not for background fetches. */
export function usePullToRefresh(refetch: Refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function onRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh };
}

/** Tabs stay mounted, so their queries would otherwise be stale when the user returns. */
export function useRefetchOnReturn(refetch: Refetch): void {
  const latestRefetch = useRef(refetch);
  const wasFocused = useRef(false);

  useEffect(() => {
    latestRefetch.current = refetch;
  });
  useFocusEffect(
    useCallback(() => {
      if (wasFocused.current) latestRefetch.current();
      wasFocused.current = true;
    }, []),
  );
}
