import type { Evaluation } from '@/domain/types';
import type { Visit, VisitCreate } from '@/shared/api';

type VisitEvaluation = Pick<Evaluation, 'contract' | 'partnerId' | 'guestAllowance' | 'stayUntil'>;

type VisitBody = Omit<VisitCreate, 'capturedOffline'>;

export type VisitDraft = Omit<VisitBody, 'id' | 'loungeId' | 'agentId' | 'occurredAt'> & {
  /** The visit id that a supervisor's approval was signed for. */
  id?: string;
  /** The tablet's verdict, which describes the visit until the server has made its own. */
  evaluation: VisitEvaluation;
};

const BLANK_DOCUMENT_FIELDS = {
  carrier: null,
  flightNo: null,
  fromAirport: null,
  toAirport: null,
  cabin: null,
  seat: null,
  tier: null,
  sequenceNumber: null,
  frequentFlyerCarrier: null,
  frequentFlyerNumber: null,
};

/** The visit that the server is expected to store for `body`. */
export function buildExpectedVisit(body: VisitBody, evaluation: VisitEvaluation): Visit {
  return {
    id: body.id,
    loungeId: body.loungeId,
    ...BLANK_DOCUMENT_FIELDS,
    ...body.document,
    partnerId: evaluation.partnerId,
    contractId: evaluation.contract?.id ?? null,
    guestAllowance: evaluation.guestAllowance,
    guestsFree: body.guestsFree ?? 0,
    guestsPaid: body.guestsPaid ?? 0,
    guestFeeType: body.guestFeeType ?? null,
    verdict: body.verdict,
    reasons: body.reasons ?? [],
    overrideReason: body.overrideReason ?? null,
    agentId: body.agentId,
    approverId: null,
    source: body.source,
    state: body.verdict === 'refused' ? 'refused' : 'open',
    checkInAt: body.occurredAt,
    receivedAt: body.occurredAt,
    lastEntryAt: body.occurredAt,
    stayUntil: new Date(evaluation.stayUntil).toISOString(),
    checkOutAt: null,
    capturedOffline: true,
    flagged: false,
    flagReasons: [],
    voidedAt: null,
    voidReason: null,
    revision: 0,
  };
}
