import { findIssuer, findPartner, normalizeDocument } from '@/domain/documents';
import { evaluateAdmission } from '@/domain/evaluation';
import { getLocalDate } from '@/domain/local-time';
import { hashVoucherCode } from '@/domain/normalization';
import type { AccessDocument, Party } from '@/domain/types';
import {
  selectContracts,
  selectCurrentFlights,
  selectOccupancy,
  selectPartners,
  selectVisits,
  selectVoucherByHash,
  useAppSelector,
  useLounge,
  useNow,
} from '@/store';

/** The evaluation of a document, with the records that explain it to the agent. */
export type Assessment = ReturnType<typeof useAssessment>;

/** Evaluates a document against the cache, and again whenever the cache or the time changes. */
export function useAssessment(presentedDocument: AccessDocument, party: Party) {
  const now = useNow();
  const lounge = useLounge();
  const partners = useAppSelector(selectPartners);
  const contracts = useAppSelector(selectContracts);
  const priorVisits = useAppSelector(selectVisits);
  const occupancy = useAppSelector((state) => selectOccupancy(state, now));
  const flights = useAppSelector((state) => selectCurrentFlights(state, now));
  // A document without a flight is dated today, which changes if it is on screen at midnight.
  const today = getLocalDate(now.getTime(), lounge.timezone);
  const document = normalizeDocument(presentedDocument, partners, today);
  const codeHash = document.docType === 'voucher' ? hashVoucherCode(document.docNumber) : null;
  const voucher = useAppSelector(
    (state) => (codeHash ? selectVoucherByHash(state, codeHash) : null) ?? null,
  );
  const flight =
    flights.find(
      ({ flightNo, date, fromAirport }) =>
        flightNo === document.flightNo &&
        date === document.flightDate &&
        fromAirport === (document.fromAirport ?? lounge.airportIata),
    ) ?? null;

  const context = { lounge, partners, contracts, voucher, flight, priorVisits, occupancy };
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
