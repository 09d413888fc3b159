import { shallowEqual } from 'react-redux';

import { findIssuer, findPartner, normalizeDocument } from '@/domain/documents';
import { evaluateAdmission } from '@/domain/evaluation';
import { getLocalDate } from '@/domain/local-time';
import type { AccessDocument, Party } from '@/domain/types';
import { selectAdmissionFacts, selectPartners, useAppSelector, useLounge, useNow } from '@/store';

/** The evaluation of a document, with the records that explain it to the agent. */
export type Assessment = ReturnType<typeof useAssessment>;

/** Evaluates a document against the cache, and again whenever the cache or the time changes. */
export function useAssessment(presentedDocument: AccessDocument, party: Party) {
  const now = useNow();
  const lounge = useLounge();
  const partners = useAppSelector(selectPartners);
  // A document without a flight is dated today, which changes if it is on screen at midnight.
  const today = getLocalDate(now.getTime(), lounge.timezone);
  const document = normalizeDocument(presentedDocument, partners, today);
  const facts = useAppSelector((state) => selectAdmissionFacts(state, document, now), shallowEqual);
  const { contracts, priorVisits, voucher } = facts;

  const context = { ...facts, lounge };
  const evaluation = evaluateAdmission(document, party, context, now.getTime());
  return {
    ...context,
    document,
    party,
    now,
    evaluation,
    issuer: findIssuer(document, partners, voucher),
    earlierVisit: priorVisits.find(({ id }) => id === evaluation.duplicate?.id) ?? null,
    billedPartner: findPartner(partners, evaluation.partnerId),
    contract: contracts.find(({ id }) => id === evaluation.contract?.id) ?? null,
  };
}
