import {
  type Candidate,
  checkCabinOrTier,
  checkDocType,
  chooseCandidate,
  findCandidates,
  getLargestAllowance,
  listTierOptions,
} from './contract-rules';
import { findIssuer } from './documents';
import { canReenter, findDuplicate } from './duplicates';
import { checkAirport, checkDeparture } from './flight-rules';
import { getLocalDate } from './local-time';
import { getStayUntil } from './occupancy';
import { checkCapacity, checkGuestAllowance, getPartySize } from './party-rules';
import type {
  AccessDocument,
  AdmissionContext,
  Evaluation,
  LoungeTime,
  Party,
  Reason,
} from './types';
import { checkVoucher } from './voucher-rules';

/** Returns the verdict for `document`, which `normalizeDocument` has processed. */
export function evaluateAdmission(
  document: AccessDocument,
  party: Party,
  context: AdmissionContext,
  now: number,
): Evaluation {
  const { lounge } = context;
  const today = getLocalDate(now, lounge.timezone);
  const issuer = findIssuer(document, context.partners, context.voucher);
  const candidates = findCandidates(document, issuer, context, today);
  const bestCandidates = findBestCandidates(document, candidates, context, { now, today });
  const candidate = chooseCandidate(bestCandidates, party.guestsFree);
  const contract = candidate?.contract ?? null;
  const guestAllowance = getLargestAllowance(bestCandidates);
  const duplicate = findDuplicate(document, issuer, context, now);

  const results: (Reason | null)[] = [
    ...checkCandidate(document, candidate, context, { now, today }),
    duplicate ? 'duplicate' : null,
    ...checkVoucher(document, context.voucher, today),
    checkGuestAllowance(party.guestsFree, guestAllowance),
    checkCapacity(context.occupancy, getPartySize(party), lounge.capacity),
  ];
  const reasons = results.filter((reason) => reason !== null);
  return {
    verdict: reasons.length > 0 ? 'refuse' : 'admit',
    reasons,
    contract,
    partnerId: contract?.partnerId ?? issuer?.id ?? null,
    guestAllowance,
    tierOptions: listTierOptions(
      document.docType,
      candidates.map((item) => item.contract),
    ),
    duplicate,
    canReenter: duplicate !== null && canReenter(duplicate, lounge.id, now),
    stayUntil: getStayUntil(now, contract?.maxStayH ?? null),
  };
}

/** Returns the failures of rules 1 to 5, whose outcome depends on the contract. */
function checkCandidate(
  document: AccessDocument,
  candidate: Candidate | null,
  context: AdmissionContext,
  time: LoungeTime,
): Reason[] {
  const results: (Reason | null)[] = [
    candidate ? checkDocType(document, candidate.contract) : 'noContract',
    candidate ? checkCabinOrTier(document, candidate) : null,
    checkAirport(document, context.lounge),
    checkDeparture(document, context, candidate?.contract.nextDayCutoffTime ?? null, time),
  ];
  return results.filter((reason) => reason !== null);
}

/** Returns the candidates that admit or, if none does, the one with the fewest reasons. */
function findBestCandidates(
  document: AccessDocument,
  candidates: readonly Candidate[],
  context: AdmissionContext,
  time: LoungeTime,
): Candidate[] {
  const counts = candidates.map((item) => checkCandidate(document, item, context, time).length);
  const fewest = Math.min(...counts);
  const best = candidates.filter((_, index) => counts[index] === fewest);
  return fewest === 0 ? best : best.slice(0, 1);
}
