import { findIssuer, findPartner } from '@/domain/documents';
import { evaluateAdmission } from '@/domain/evaluation';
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

/** Evaluates `document` against the cache, and again whenever the cache or the time changes. */
export function useAssessment(document: AccessDocument, party: Party) {
  const now = useNow();
  const lounge = useLounge();
  const partners = useAppSelector(selectPartners);
  const contracts = useAppSelector(selectContracts);
  const priorVisits = useAppSelector(selectVisits);
  const occupancy = useAppSelector((state) => selectOccupancy(state, now));
  const flights = useAppSelector((state) => selectCurrentFlights(state, now));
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
