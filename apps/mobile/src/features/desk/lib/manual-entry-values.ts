/** Conversions between a document and the Manual Entry form, whose values are all strings. */
import { normalizeDocument } from '@/domain/documents';
import { getFlightCarrier } from '@/domain/normalization';
import {
  type AccessDocument,
  DOC_TYPES,
  type DocumentDraft,
  type PartnerFacts,
} from '@/domain/types';

type TextFieldName = Exclude<keyof AccessDocument, 'docType' | 'carrier'>;
export type ManualEntryValues = Record<TextFieldName, string> & Pick<AccessDocument, 'docType'>;

/** Fields that only a boarding pass has. The form shows `cabin`; a scan fills in the others. */
export const BLANK_PASS_VALUES = {
  cabin: '',
  seat: '',
  sequenceNumber: '',
  frequentFlyerCarrier: '',
  frequentFlyerNumber: '',
};

/** Returns the values that `draft` sets. They are also the route parameters of the form. */
export function toFormValues(draft: DocumentDraft): Partial<ManualEntryValues> {
  return Object.fromEntries(Object.entries(draft).filter(([, value]) => value !== null));
}

export function getInitialValues(
  params: Record<string, unknown>,
  defaults: Pick<ManualEntryValues, 'flightDate' | 'fromAirport'>,
): ManualEntryValues {
  return {
    ...BLANK_PASS_VALUES,
    partnerId: '',
    docNumber: '',
    customerName: '',
    flightNo: '',
    toAirport: '',
    tier: '',
    ...defaults,
    ...Object.fromEntries(Object.entries(params).filter(([, value]) => typeof value === 'string')),
    docType: DOC_TYPES.find((docType) => docType === params.docType) ?? 'boardingPass',
  };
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
  formValues: ManualEntryValues,
  partners: readonly PartnerFacts[],
  today: string,
): AccessDocument {
  const isPass = formValues.docType === 'boardingPass';
  const values = isPass ? formValues : { ...formValues, ...BLANK_PASS_VALUES };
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
      toAirport: (flightNo && values.toAirport) || null,
      cabin: values.cabin.toUpperCase() || null,
      seat: values.seat || null,
      tier: values.tier || null,
      sequenceNumber: values.sequenceNumber || null,
      frequentFlyerCarrier: values.frequentFlyerCarrier || null,
      frequentFlyerNumber: values.frequentFlyerNumber || null,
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
