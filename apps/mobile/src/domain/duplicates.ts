/** Rule 6: an earlier visit of the same customer on the same document, and re-entry. */
import { isCard, isPaymentCard } from './documents';
import { isSameName } from './names';
import type { AccessDocument, AdmissionContext, PartnerFacts, PriorVisit } from './types';

/** Returns the latest duplicate, preferring one that allows re-entry. */
export function findDuplicate(
  document: AccessDocument,
  issuer: PartnerFacts | null,
  context: AdmissionContext,
  now: number,
): PriorVisit | null {
  const duplicates = context.priorVisits
    .filter(
      (visit) =>
        visit.docNumber === document.docNumber &&
        visit.flightDate === document.flightDate &&
        isAdmission(visit) &&
        isSameCustomer(document, issuer, visit),
    )
    .sort((first, second) => Date.parse(second.checkInAt) - Date.parse(first.checkInAt));
  return (
    duplicates.find((visit) => canReenter(visit, context.lounge.id, now)) ?? duplicates[0] ?? null
  );
}

export function canReenter(visit: PriorVisit, loungeId: string, now: number): boolean {
  return isAdmission(visit) && visit.loungeId === loungeId && now < Date.parse(visit.stayUntil);
}

export function isAdmission(visit: Pick<PriorVisit, 'state' | 'voidedAt'>): boolean {
  return visit.state !== 'refused' && visit.voidedAt === null;
}

function isSameCustomer(
  document: AccessDocument,
  issuer: PartnerFacts | null,
  visit: PriorVisit,
): boolean {
  if (isCard(document.docType)) {
    return isCard(visit.docType) && isSameCardholder(document, issuer, visit);
  }
  if (document.docType !== visit.docType) return false;
  if (document.docType === 'boardingPass') return isSamePassenger(document, visit);
  return isSameName(document.customerName, visit.customerName);
}

function isSameCardholder(
  document: AccessDocument,
  issuer: PartnerFacts | null,
  visit: PriorVisit,
): boolean {
  if (visit.partnerId !== (issuer?.id ?? null)) return false;
  // The last four digits of a payment card are not unique; a full card number is.
  if (isPaymentCard(document.docType, issuer)) {
    return isSameName(document.customerName, visit.customerName);
  }
  return true;
}

function isSamePassenger(document: AccessDocument, visit: PriorVisit): boolean {
  if (document.flightNo !== visit.flightNo) return false;
  const documentSequence = document.sequenceNumber?.replace(/^0+/, '');
  const visitSequence = visit.sequenceNumber?.replace(/^0+/, '');
  if (documentSequence && visitSequence) return documentSequence === visitSequence;
  return isSameName(document.customerName, visit.customerName);
}
