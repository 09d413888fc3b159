import type { Visit } from '@/shared/api';

import type { ChunkedRecord } from '../lib/chunked-record';
import { memoizePerObject } from '../lib/memoize-per-object';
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

/** Unlike a spread, `Object.assign` gives all copies one shape, which keeps long loops fast. */
export function extendVisit<Base extends Visit, Fields>(
  visit: Base,
  fields: Fields,
): Base & Fields {
  return Object.assign({}, visit, fields);
}

// All three are memoized: a change copies only the visits that it affects, and the others keep their
// identity, so their rows do not render again.
const toStoredVisit = memoizePerObject((visit: Visit) => extendVisit(visit, { isPending: false }));

const listStoredVisits = memoizePerObject((chunk: Record<string, Visit>) =>
  Object.values(chunk).map((visit) => toStoredVisit(visit)),
);

const toPendingVisit = memoizePerObject((write: QueuedWrite, visit: Visit | undefined) =>
  extendVisit(visit ? applyWrite(visit, write) : write.visit, { isPending: true }),
);

/** The server's visits as they will be once `writes` have been stored, by id. */
export function applyWrites(
  visits: ChunkedRecord<Visit>,
  writes: QueuedWrite[],
): Map<string, DeskVisit> {
  const visitsById = new Map<string, DeskVisit>();
  for (const chunk of Object.values(visits)) {
    for (const visit of listStoredVisits(chunk)) visitsById.set(visit.id, visit);
  }
  for (const write of writes) {
    const { id } = write.visit;
    visitsById.set(id, toPendingVisit(write, visitsById.get(id)));
  }
  return visitsById;
}
