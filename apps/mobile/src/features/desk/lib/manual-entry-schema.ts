import type { TFunction } from 'i18next';
import { z } from 'zod';

import { findPartner, isCard, isPaymentCard } from '@/domain/documents';
import { normalizeCode, normalizeFlightNumber } from '@/domain/normalization';
import type { PartnerFacts } from '@/domain/types';

import type { ManualEntryValues } from './manual-entry-values';

export const MAX_DOC_NUMBER_LENGTH = 64;
export const MAX_NAME_LENGTH = 100;

type Translate = TFunction<['desk', 'common']>;
type FieldErrors = Partial<Record<keyof ManualEntryValues, string>>;

/** Which fields are required depends on the document type and on whether there is a flight. */
export function createManualEntrySchema(t: Translate, partners: readonly PartnerFacts[]) {
  return z.custom<ManualEntryValues>().superRefine((values, context) => {
    const errors = { ...checkDocument(values, partners, t), ...checkFlight(values, t) };
    for (const [name, message] of Object.entries(errors)) {
      context.addIssue({ code: 'custom', path: [name], message });
    }
  });
}

function checkDocument(values: ManualEntryValues, partners: readonly PartnerFacts[], t: Translate) {
  const errors: FieldErrors = {};
  const code = normalizeCode(values.docNumber);
  if (isCard(values.docType) && !values.partnerId) {
    errors.partnerId = t('manualEntry.errors.partner');
  }
  if (isPaymentCard(values.docType, findPartner(partners, values.partnerId))) {
    if (!/^\d{4,}$/.test(code)) errors.docNumber = t('manualEntry.errors.lastDigits');
  } else if (code === '') {
    errors.docNumber = t('common:validation.required');
  } else if (!/^[A-Z0-9]+$/.test(code)) {
    errors.docNumber = t('manualEntry.errors.docNumber');
  }
  if (values.customerName.trim() === '') {
    errors.customerName = t('common:validation.required');
  } else if (/\d{4}/.test(values.customerName)) {
    // A reader typed a barcode or a card track into the field.
    errors.customerName = t('manualEntry.errors.name');
  }
  const needsCabin = values.cabin !== '' || values.tier === '';
  if (values.docType === 'boardingPass' && needsCabin && !/^[A-Z]$/i.test(values.cabin)) {
    errors.cabin = t('manualEntry.errors.cabin');
  }
  return errors;
}

function checkFlight(values: ManualEntryValues, t: Translate) {
  const errors: FieldErrors = {};
  if (values.docType !== 'boardingPass' && values.flightNo.trim() === '') return errors;
  if (!normalizeFlightNumber(values.flightNo)) errors.flightNo = t('manualEntry.errors.flightNo');
  if (!z.iso.date().safeParse(values.flightDate).success) {
    errors.flightDate = t('common:validation.required');
  }
  if (!/^[A-Z]{3}$/i.test(values.fromAirport.trim())) {
    errors.fromAirport = t('manualEntry.errors.airport');
  }
  return errors;
}
