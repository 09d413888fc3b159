import { hashVoucherCode } from '@/domain/normalization';
import type { AccessDocument } from '@/domain/types';

import {
  findFlight,
  selectAreFlightsCurrent,
  selectFlightsByKey,
} from './flights/flight-selectors';
import { selectContracts, selectPartners, selectVoucherByHash } from './policy/policy-selectors';
import type { RootState } from './types';
import { selectOccupancy, selectVisits } from './visits/visit-selectors';

/** The `AdmissionContext` of `document`, apart from the lounge. Compare results shallowly. */
export function selectAdmissionFacts(state: RootState, document: AccessDocument, now: Date) {
  const isVoucher = document.docType === 'voucher';
  const voucher = isVoucher
    ? selectVoucherByHash(state, hashVoucherCode(document.docNumber))
    : null;
  return {
    partners: selectPartners(state),
    contracts: selectContracts(state),
    voucher: voucher ?? null,
    flight: selectAreFlightsCurrent(state, now)
      ? findFlight(selectFlightsByKey(state), document)
      : null,
    priorVisits: selectVisits(state),
    occupancy: selectOccupancy(state, now),
  };
}
