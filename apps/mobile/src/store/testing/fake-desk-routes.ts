import type { DeskWrite, GuestAddition, Visit, VisitCreate } from '@/shared/api';

import { buildVisit } from './builders';
import { errorResponse } from './fake-transport';
import type { FakeRequest, RouteHandler } from './fake-transport';

/** Desk writes that are idempotent by id. They apply no admission rules. */
export function createDeskRoutes(
  data: { visits: Visit[] },
  visitIdsByWriteId: Map<string, string>,
): Record<string, RouteHandler> {
  function getVisit(visitId: string | undefined, errorCode = 'visitNotFound'): Visit {
    const visit = data.visits.find(({ id }) => id === visitId);
    if (!visit) throw errorResponse(404, errorCode);
    return visit;
  }

  function createVisit({ document, occurredAt, ...body }: VisitCreate): Visit {
    if (!visitIdsByWriteId.has(body.id)) {
      visitIdsByWriteId.set(body.id, body.id);
      const { partnerId, ...documentFields } = document;
      const state = body.verdict === 'refused' ? 'refused' : 'open';
      const partner = partnerId ? { partnerId } : {};
      data.visits.push(
        buildVisit({ ...documentFields, ...partner, ...body, state, checkInAt: occurredAt }),
      );
    }
    return getVisit(body.id);
  }

  function createUpdateHandler<Body extends DeskWrite>(
    getChanges: (body: Body, visit: Visit) => Partial<Visit>,
  ): RouteHandler {
    return ({ body, params }: FakeRequest) => {
      const visit = getVisit(params.visitId);
      if (visitIdsByWriteId.has(body.id)) return visit;
      visitIdsByWriteId.set(body.id, visit.id);
      const updatedVisit = { ...visit, ...getChanges(body, visit), revision: visit.revision + 1 };
      data.visits = data.visits.map((other) => (other === visit ? updatedVisit : other));
      return updatedVisit;
    };
  }

  return {
    'POST /visits': ({ body }) => createVisit(body),
    'POST /visits/:visitId/checkout': createUpdateHandler(({ occurredAt }) => ({
      state: 'closed',
      checkOutAt: occurredAt,
    })),
    'POST /visits/:visitId/reopen': createUpdateHandler(({ occurredAt }) => ({
      state: 'open',
      checkOutAt: null,
      lastEntryAt: occurredAt,
    })),
    'POST /visits/:visitId/guests': createUpdateHandler<GuestAddition>((body, visit) => ({
      guestsFree: visit.guestsFree + (body.guestsFree ?? 0),
      guestsPaid: visit.guestsPaid + (body.guestsPaid ?? 0),
      guestFeeType: body.guestFeeType ?? visit.guestFeeType,
    })),
    'GET /visits/:visitId': ({ params }) => getVisit(params.visitId),
    'GET /desk-writes/:writeId': ({ params }) =>
      getVisit(visitIdsByWriteId.get(params.writeId ?? ''), 'writeNotFound'),
  };
}
