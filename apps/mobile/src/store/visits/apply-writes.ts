import type { Visit } from '@/shared/api';

import type { QueuedWrite } from '../queue/queued-write';

export type DeskVisit = Visit & {
  /** Whether the visit has a write that has not reached the server. */
  isPending: boolean;
};

export function getLastEventTimeMs({ checkOutAt, lastEntryAt }: Visit): number {
  return Date.parse(checkOutAt ?? lastEntryAt);
}

/**
 * The server may already have stored `write` without the tablet having seen the response, so
 * applying it to its own result must change nothing.
 */
function applyWrite(visit: Visit, write: QueuedWrite): Visit {
  const expectedVisit = write.visit;
  switch (write.kind) {
    case 'createVisit':
      return visit;
    case 'checkOut':
    case 'reopen': {
      if (getLastEventTimeMs(visit) > Date.parse(write.body.occurredAt)) return visit;
      const { state, checkOutAt, lastEntryAt } = expectedVisit;
      return { ...visit, state, checkOutAt, lastEntryAt };
    }
    case 'addGuests':
      return {
        ...visit,
        guestsFree: Math.max(visit.guestsFree, expectedVisit.guestsFree),
        guestsPaid: Math.max(visit.guestsPaid, expectedVisit.guestsPaid),
        guestFeeType: visit.guestFeeType ?? expectedVisit.guestFeeType,
      };
  }
}

/** Keeps the identity of unchanged visits, so that their rows do not render again. */
const deskVisitCache = new WeakMap<Visit, DeskVisit>();

function toDeskVisit(visit: Visit): DeskVisit {
  const deskVisit = deskVisitCache.get(visit) ?? { ...visit, isPending: false };
  deskVisitCache.set(visit, deskVisit);
  return deskVisit;
}

/** The server's visits as they will be once `writes` have been stored, by id. */
export function applyWrites(visits: Visit[], writes: QueuedWrite[]): Map<string, DeskVisit> {
  const visitsById = new Map(visits.map((visit) => [visit.id, toDeskVisit(visit)]));
  for (const write of writes) {
    const visit = visitsById.get(write.visit.id);
    const updatedVisit = visit ? applyWrite(visit, write) : write.visit;
    visitsById.set(updatedVisit.id, { ...updatedVisit, isPending: true });
  }
  return visitsById;
}
