import { useMemo, useState } from 'react';

import {
  selectCurrentFlights,
  selectFlightChanges,
  selectFlights,
  selectOpenVisits,
  useAppSelector,
  useFlightRefresh,
  useNow,
} from '@/store';

import { type BoardScope, buildBoard, filterBoard } from './board';

export function useFlightBoard() {
  const now = useNow();
  const flights = useAppSelector(selectFlights);
  const changesByKey = useAppSelector(selectFlightChanges);
  const visits = useAppSelector((state) => selectOpenVisits(state, now));
  const hasCurrentFlights = useAppSelector((state) => selectCurrentFlights(state, now).length > 0);
  const [scope, setScope] = useState<BoardScope>('inLounge');
  const [filter, setFilter] = useState('');
  useFlightRefresh();

  const entries = useMemo(
    () => buildBoard({ flights, visits, changesByKey, now }),
    [changesByKey, flights, now, visits],
  );

  return {
    entries,
    visibleEntries: filterBoard(entries, scope, filter.trim(), now),
    /** The cached statuses are too old to rely on, here as in a verdict. */
    isStale: flights.length > 0 && !hasCurrentFlights,
    now,
    scope,
    setScope,
    filter,
    setFilter,
  };
}

export type FlightBoard = ReturnType<typeof useFlightBoard>;
