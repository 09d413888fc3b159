import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { Lounge, Role } from '@/shared/api';

import { getNow } from './connection/clock';
import { selectClockOffsetMs, selectIsOnline } from './connection/connection-slice';
import { refreshFlights } from './flights/refresh-flights';
import { selectLounge } from './lounges/lounge-selectors';
import { hasRole } from './session/roles';
import { selectUser } from './session/session-slice';
import type { AppDispatch, AppStore, RootState } from './types';
import { selectOccupancy } from './visits/visit-selectors';

const DEFAULT_TICK_INTERVAL_MS = 15_000;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useHasRole(minimumRole: Role): boolean {
  return useAppSelector((state) => hasRole(selectUser(state), minimumRole));
}

/** The selected lounge, for screens under the lounge guard. */
export function useLounge(): Lounge {
  const selectedLounge = useAppSelector(selectLounge);
  // A screen still renders between a sign-out and its removal by the guard.
  const [lastLounge, setLastLounge] = useState(selectedLounge);
  if (selectedLounge && selectedLounge !== lastLounge) setLastLounge(selectedLounge);

  const lounge = selectedLounge ?? lastLounge;
  if (!lounge) throw new Error('useLounge was called while no lounge is selected.');
  return lounge;
}

/** The server's current time, updated every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_TICK_INTERVAL_MS): Date {
  const dispatch = useAppDispatch();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [tick, setTick] = useState(() => ({ now: dispatch(getNow()), clockOffsetMs }));

  if (tick.clockOffsetMs !== clockOffsetMs) setTick({ now: dispatch(getNow()), clockOffsetMs });

  useEffect(() => {
    const updateTick = () => setTick({ now: dispatch(getNow()), clockOffsetMs });
    const intervalId = setInterval(updateTick, intervalMs);
    return () => clearInterval(intervalId);
  }, [clockOffsetMs, dispatch, intervalMs]);

  return tick.now;
}

export function useOccupancy(): { occupied: number; capacity: number } {
  const now = useNow();
  const { capacity } = useLounge();
  const occupied = useAppSelector((state) => selectOccupancy(state, now));
  return { occupied, capacity };
}

/** Keeps flight statuses current while the calling screen is focused. */
export function useFlightRefresh(): void {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);

  useFocusEffect(
    useCallback(() => {
      if (!isOnline) return undefined;
      const refreshIfDue = () => void dispatch(refreshFlights());
      refreshIfDue();
      const intervalId = setInterval(refreshIfDue, DEFAULT_TICK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [dispatch, isOnline]),
  );
}
