import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { countOccupancy, getAutoCheckOutAt, isOccupying, isOpen } from '@/domain/occupancy';
import type { Flight, Visit } from '@/shared/api';

import { findFlight, selectFlightsByKey } from '../flights/flight-selectors';
import { memoizePerObject } from '../lib/memoize-per-object';
import { selectLounge } from '../lounges/lounge-selectors';
import { selectEffectiveWrites } from '../queue/queue-selectors';
import type { RootState } from '../types';
import { applyWrites, extendVisit } from './apply-writes';
import type { DeskVisit } from './apply-writes';

export type OpenVisit = DeskVisit & { checkOutDueAt: Date; flight: Flight | null };

const selectVisitsById = createSelector(
  [(state: RootState) => state.visits.visitsById, selectEffectiveWrites, selectLounge],
  (serverVisits, writes, lounge) =>
    applyWrites(
      serverVisits,
      writes.filter(({ visit }) => visit.loungeId === lounge?.id),
    ),
  { memoize: lruMemoize },
);

export function selectVisitById(state: RootState, visitId: string): DeskVisit | undefined {
  return selectVisitsById(state).get(visitId);
}

const getCheckInMs = memoizePerObject((visit: Visit) => Date.parse(visit.checkInAt));

/** The lounge's visits with queued writes applied, latest check-in first. */
export const selectVisits = createSelector([selectVisitsById], (visitsById) =>
  [...visitsById.values()]
    .map((visit) => ({ visit, checkInMs: getCheckInMs(visit) }))
    .sort((first, second) => second.checkInMs - first.checkInMs)
    .map(({ visit }) => visit),
);

const toOpenVisit = memoizePerObject((visit: DeskVisit, flight: Flight | null): OpenVisit =>
  extendVisit(visit, { flight, checkOutDueAt: new Date(getAutoCheckOutAt(visit, flight)) }),
);

/** Visits that nobody has checked out, including those past their automatic check-out. */
export const selectUnclosedVisits = createSelector(
  [selectVisits, selectFlightsByKey],
  (visits, flightsByKey): OpenVisit[] =>
    visits.filter(isOpen).map((visit) => toOpenVisit(visit, findFlight(flightsByKey, visit))),
);

/** The visits that occupy a seat at `now`. */
export const selectOpenVisits = createSelector(
  [selectUnclosedVisits, (_state: RootState, now: Date) => now],
  (visits, now) => visits.filter((visit) => isOccupying(visit, now.getTime())),
);

export const selectOccupancy = createSelector(
  [selectUnclosedVisits, (_state: RootState, now: Date) => now],
  (visits, now) => countOccupancy(visits, now.getTime()),
);
