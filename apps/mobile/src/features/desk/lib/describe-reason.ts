import { millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import { getCabinClass } from '@/domain/cabins';
import { findContractsInForce } from '@/domain/contract-rules';
import { getDepartureTime, MIN_MINUTES_TO_DEPARTURE } from '@/domain/flight-rules';
import { getLocalDate } from '@/domain/local-time';
import { getPartySize } from '@/domain/party-rules';
import type { Reason } from '@/domain/types';
import type { Formatters } from '@/shared/i18n';

import type { Rejection } from './rejection';
import type { Assessment } from './use-assessment';

type Wording = { t: TFunction<['desk', 'common']>; format: Formatters };

/** Returns a sentence that names the values behind `reason`. */
export function describeReason(
  reason: Reason,
  assessment: Assessment,
  rejection: Rejection,
  wording: Wording,
): string {
  const { t, format } = wording;
  if (assessment.evaluation.reasons.includes(reason)) {
    return describeLocalReason(reason, assessment, wording) ?? '';
  }
  if (reason === 'duplicate' && rejection.duplicateOf) {
    const { loungeName, checkInAt } = rejection.duplicateOf;
    return t('reasons.duplicate.elsewhere', {
      lounge: loungeName,
      time: format.formatTime(checkInAt),
    });
  }
  if (reason === 'voucherUsedUp') return t('reasons.voucherUsedUp.detail');
  return t(reason === 'loungeFull' ? 'reasons.loungeFull.taken' : 'reasonFromServer');
}

function describeLocalReason(reason: Reason, assessment: Assessment, wording: Wording) {
  const { t, format } = wording;
  const { document, evaluation, contract, flight, voucher, lounge } = assessment;
  const partner = assessment.billedPartner?.name;
  switch (reason) {
    case 'noContract':
      return partner
        ? t('reasons.noContract.detail', { partner })
        : t('reasons.noContract.unknownPartner');
    case 'docTypeNotAccepted': {
      const names = (contract?.docTypes ?? []).map((type) => t(`common:docTypes.${type}`));
      return t('reasons.docTypeNotAccepted.detail', {
        partner,
        docTypes: format.formatList(names).toLowerCase(),
      });
    }
    case 'cabinOrTierNotEligible': {
      const accepted = format.formatList([
        ...listAcceptedCabins(assessment, wording),
        ...evaluation.tierOptions,
      ]);
      return accepted
        ? t('reasons.cabinOrTierNotEligible.detail', { partner, accepted })
        : t('reasons.cabinOrTierNotEligible.noneAccepted', { partner });
    }
    case 'wrongAirport':
      return t('reasons.wrongAirport.detail', {
        fromAirport: document.fromAirport,
        airport: lounge.airportIata,
      });
    case 'flightNotToday':
      return t('reasons.flightNotToday.detail', {
        day: format.formatDay(document.flightDate, 'weekday'),
      });
    case 'flightDeparted':
      return (
        flight &&
        t('reasons.flightDeparted.detail', { time: format.formatTime(getDepartureTime(flight)) })
      );
    case 'departsTooSoon':
      return flight && describeDeparture(getDepartureTime(flight), assessment.now, wording);
    case 'duplicate':
      return (
        evaluation.duplicate &&
        t(evaluation.canReenter ? 'reasons.duplicate.withinStay' : 'reasons.duplicate.detail', {
          time: format.formatTime(evaluation.duplicate.checkInAt),
          stayUntil: format.formatTime(evaluation.duplicate.stayUntil),
        })
      );
    case 'voucherUnknown':
      return t('reasons.voucherUnknown.detail', { code: document.docNumber });
    case 'voucherVoid':
      return t('reasons.voucherVoid.detail', { partner });
    case 'voucherNotYetValid':
      return (
        voucher &&
        t('reasons.voucherNotYetValid.detail', { day: format.formatDay(voucher.validFrom) })
      );
    case 'voucherExpired':
      return (
        voucher && t('reasons.voucherExpired.detail', { day: format.formatDay(voucher.validTo) })
      );
    case 'voucherUsedUp':
      return t('reasons.voucherUsedUp.detail');
    case 'loungeFull':
      return t('reasons.loungeFull.detail', {
        occupied: assessment.occupancy,
        capacity: lounge.capacity,
        partySize: getPartySize(assessment.party),
      });
    case 'guestAllowanceExceeded':
      return null;
  }
}

function describeDeparture(departureTime: number, now: Date, { t, format }: Wording): string {
  const minutes = Math.floor((departureTime - now.getTime()) / millisecondsInMinute);
  return minutes > 0
    ? t('reasons.departsTooSoon.detail', { minutes, limit: MIN_MINUTES_TO_DEPARTURE })
    : t('reasons.departsTooSoon.overdue', { time: format.formatTime(departureTime) });
}

/** Names a cabin by its letter if its class name would also describe the refused pass. */
function listAcceptedCabins(assessment: Assessment, { t }: Wording): string[] {
  const { document, issuer, lounge, now } = assessment;
  if (document.docType !== 'boardingPass') return [];
  const refusedClass = document.cabin && getCabinClass(document.cabin);
  const today = getLocalDate(now.getTime(), lounge.timezone);
  const names = findContractsInForce(issuer, assessment, today)
    .filter((contract) => contract.docTypes.includes('boardingPass'))
    .flatMap((contract) => contract.cabins)
    .map((letter) =>
      getCabinClass(letter) === refusedClass
        ? t('reasons.cabinOrTierNotEligible.bookingClass', { letter })
        : t(`cabins.${getCabinClass(letter)}`),
    );
  return [...new Set(names)];
}
