/** Conversions between a document and the Manual Entry form, whose values are all strings. */
import { normalizeDocument } from '@/domain/documents';
import { isSameName } from '@/domain/names';
import { getFlightCarrier } from '@/domain/normalization';
import {
  type AccessDocument,
  DOC_TYPES,
  type DocumentDraft,
  type PartnerFacts,
} from '@/domain/types';

export const BLANK_VALUES = {
  partnerId: '',
  docNumber: '',
  customerName: '',
  flightNo: '',
  flightDate: '',
  fromAirport: '',
  cabin: '',
  tier: '',
};

export type ManualEntryValues = typeof BLANK_VALUES & Pick<AccessDocument, 'docType'>;

/** Returns the fields that `draft` sets, as the route parameters of Manual Entry. */
export function toRouteParams(draft: DocumentDraft): Record<string, string> {
  return Object.fromEntries(
    Object.entries(draft).filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string',
    ),
  );
}

export function parseRouteParams(params: Record<string, unknown>): DocumentDraft {
  return {
    ...Object.fromEntries(Object.entries(params).filter(([, value]) => typeof value === 'string')),
    docType: DOC_TYPES.find((docType) => docType === params.docType),
  };
}

/** Returns the form fields that `draft` sets. */
export function toFormValues(draft: DocumentDraft): Partial<ManualEntryValues> {
  return Object.fromEntries(
    Object.entries(toRouteParams(draft)).filter(
      ([name]) => name === 'docType' || name in BLANK_VALUES,
    ),
  );
}

/** The customer and flight of a pass, without the booking. */
export function getTravellerDraft(pass: DocumentDraft): DocumentDraft {
  const { customerName, flightNo, flightDate, fromAirport, toAirport } = pass;
  return { customerName, flightNo, flightDate, fromAirport, toAirport };
}

export function getCardDraft(pass: AccessDocument): DocumentDraft {
  return { ...getTravellerDraft(pass), docType: 'loyaltyCard', partnerId: '', docNumber: '' };
}

export function toDocument(
  values: ManualEntryValues,
  partners: readonly PartnerFacts[],
  today: string,
): AccessDocument {
  const isPass = values.docType === 'boardingPass';
  const flightNo = values.flightNo.trim() || null;
  const document = normalizeDocument(
    {
      docType: values.docType,
      docNumber: values.docNumber,
      customerName: values.customerName.trim(),
      flightDate: values.flightDate,
      partnerId: values.partnerId || null,
      carrier: null,
      flightNo,
      fromAirport: flightNo && values.fromAirport.trim().toUpperCase(),
      toAirport: null,
      cabin: (isPass && values.cabin.toUpperCase()) || null,
      seat: null,
      tier: values.tier || null,
      sequenceNumber: null,
      frequentFlyerCarrier: null,
      frequentFlyerNumber: null,
    },
    partners,
    today,
  );
  // A chosen partner takes precedence, because a codeshare has another airline's flight number.
  const isCarrierFromFlight = isPass && !document.partnerId;
  return isCarrierFromFlight && document.flightNo
    ? { ...document, carrier: getFlightCarrier(document.flightNo) }
    : document;
}

/**
 * Adds the fields of `pass` that the form does not show, if `document` still describes that pass.
 * Another passenger's `sequenceNumber` would make the customer a duplicate.
 */
export function addPassDetails(document: AccessDocument, pass: DocumentDraft): AccessDocument {
  // Filling in a field that the pass left blank is not a change.
  const isUnchanged = (name: keyof AccessDocument) => !pass[name] || pass[name] === document[name];
  const isSameFlight = isUnchanged('flightNo') && isUnchanged('fromAirport');
  if (!isSameFlight) return document;

  const isSamePass =
    document.docType === 'boardingPass' &&
    isUnchanged('docNumber') &&
    isUnchanged('flightDate') &&
    isSameName(document.customerName, pass.customerName ?? '');
  const {
    toAirport = null,
    seat = null,
    sequenceNumber = null,
    frequentFlyerCarrier = null,
    frequentFlyerNumber = null,
  } = pass;
  return isSamePass
    ? { ...document, toAirport, seat, sequenceNumber, frequentFlyerCarrier, frequentFlyerNumber }
    : { ...document, toAirport };
}
