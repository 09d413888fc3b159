import { getFlightCarrier, normalizeCode, normalizeFlightNumber } from './normalization';
import type { AccessDocument, DocType, PartnerFacts, VoucherFacts } from './types';

export const PAYMENT_CARD_DIGITS_KEPT = 4;

const NON_CARRIER_KINDS = ['card', 'voucherIssuer'];

export function findPartner<Partner extends PartnerFacts>(
  partners: readonly Partner[],
  partnerId: string | null,
): Partner | null {
  return partners.find((partner) => partner.id === partnerId) ?? null;
}

/** Returns the partner with this code or alias. An active partner and a code come first. */
export function findCarrier<Partner extends PartnerFacts>(
  partners: readonly Partner[],
  carrier: string | null,
): Partner | null {
  if (carrier === null) return null;
  const matches = partners.filter(
    (partner) =>
      !NON_CARRIER_KINDS.includes(partner.kind) &&
      (partner.code === carrier || partner.carrierAliases.includes(carrier)),
  );
  matches.sort(
    (first, second) =>
      Number(second.active) - Number(first.active) ||
      Number(second.code === carrier) - Number(first.code === carrier),
  );
  return matches[0] ?? null;
}

/** Returns the operating carrier of a pass, or the partner of a card or voucher. */
export function findIssuer<Partner extends PartnerFacts>(
  document: AccessDocument,
  partners: readonly Partner[],
  voucher: VoucherFacts | null,
): Partner | null {
  if (document.docType === 'voucher' && voucher) {
    return findPartner(partners, voucher.partnerId);
  }
  if (document.docType === 'boardingPass' && document.carrier) {
    return findCarrier(partners, document.carrier);
  }
  return findPartner(partners, document.partnerId);
}

export function isPaymentCard(docType: DocType, issuer: PartnerFacts | null): boolean {
  return isCard(docType) && issuer?.kind === 'card';
}

export function isCard(docType: DocType): boolean {
  return docType === 'loyaltyCard' || docType === 'membership';
}

/** Returns the form of `document` that is evaluated and stored. Idempotent. */
export function normalizeDocument(
  document: AccessDocument,
  partners: readonly PartnerFacts[],
  today: string,
): AccessDocument {
  const code = normalizeCode(document.docNumber);
  const isMasked = isPaymentCard(document.docType, findPartner(partners, document.partnerId));
  const flightNo =
    document.flightNo &&
    replaceIcaoCarrier(normalizeFlightNumber(document.flightNo) ?? document.flightNo, partners);
  return {
    ...document,
    docNumber: isMasked ? code.slice(-PAYMENT_CARD_DIGITS_KEPT) : code,
    flightNo,
    flightDate: flightNo ? document.flightDate : today,
  };
}

/** Returns "U28724" for "EZY8724", so that both spellings identify one flight. */
function replaceIcaoCarrier(flightNo: string, partners: readonly PartnerFacts[]): string {
  const carrier = getFlightCarrier(flightNo);
  if (carrier?.length !== 3) return flightNo;
  const partner = findCarrier(partners, carrier);
  if (partner?.code.length !== 2) return flightNo;
  return partner.code + flightNo.slice(carrier.length);
}
