import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { PriceInput } from '@/shared/api';
import { getCurrencyPrecision, parseAmount } from '@/shared/lib/amounts';

import { DOC_TYPES, usesCabins, usesTiers } from './doc-types';
import { splitLetters, splitList } from './text-lists';

export const CONTRACT_STATUSES = ['draft', 'active', 'expired'] as const;
export const MAX_GUEST_ALLOWANCE = 9;
const MIN_STAY_HOURS = 0.5;
const MAX_STAY_HOURS = 24;
const MAX_TIER_COUNT = 20;
const MAX_TIER_LENGTH = 40;

const priceFields = z.object({ visitRate: z.string(), guestFee: z.string(), currency: z.string() });

const contractFields = priceFields.extend({
  partnerId: z.string(),
  name: z.string(),
  loungeIds: z.array(z.string()),
  validFrom: z.string(),
  validTo: z.string(),
  docTypes: z.array(z.enum(DOC_TYPES)),
  cabins: z.string(),
  tiers: z.string(),
  guestAllowance: z.number(),
  maxStayH: z.string(),
  nextDayCutoffTime: z.string(),
  status: z.enum(CONTRACT_STATUSES),
});
export type ContractFormValues = z.input<typeof contractFields>;

/** An amount that can't be read becomes an empty string. */
function toPrice({ visitRate, guestFee, currency }: PriceInput) {
  return {
    visitRate: parseAmount(visitRate, currency) ?? '',
    guestFee: parseAmount(guestFee, currency) ?? '',
    currency,
  };
}

/** Converts the form as it is, valid or not, so that the live sentence can use it too. */
export function toContractTerms(values: ContractFormValues) {
  return {
    ...values,
    ...toPrice(values),
    name: values.name.trim(),
    cabins: usesCabins(values.docTypes) ? splitLetters(values.cabins) : [],
    tiers: usesTiers(values.docTypes) ? splitList(values.tiers) : [],
    maxStayH: Number(values.maxStayH.replace(',', '.')),
    nextDayCutoffTime: values.nextDayCutoffTime || null,
  };
}

export function isSamePrice(first: PriceInput, second: PriceInput): boolean {
  return (
    first.currency === second.currency &&
    Number(first.visitRate) === Number(second.visitRate) &&
    Number(first.guestFee) === Number(second.guestFee)
  );
}

export type ContractTerms = ReturnType<typeof toContractTerms>;
type FieldErrors = Partial<Record<keyof ContractFormValues, string | false>>;

function validatePrice(price: PriceInput, t: TFunction<'partners'>): FieldErrors {
  if (!price.currency) return { currency: t('contract.errors.currency') };
  const precision = getCurrencyPrecision(price.currency);
  const message =
    precision > 0 ? t('contract.errors.amount', { precision }) : t('contract.errors.wholeAmount');
  return { visitRate: !price.visitRate && message, guestFee: !price.guestFee && message };
}

function validateCabins(terms: ContractTerms, t: TFunction<'partners'>): string | false {
  if (terms.cabins.some((letter) => !/[A-Z]/.test(letter))) return t('contract.errors.cabins');
  const admitsNoPass = usesCabins(terms.docTypes) && terms.cabins.length + terms.tiers.length === 0;
  return admitsNoPass && t('contract.errors.cabinOrTier');
}

function validateContract(terms: ContractTerms, t: TFunction<'partners'>): FieldErrors {
  const { tiers, maxStayH } = terms;
  return {
    partnerId: !terms.partnerId && t('contract.errors.partner'),
    name: !terms.name && t('contract.errors.name'),
    loungeIds: terms.loungeIds.length === 0 && t('contract.errors.lounges'),
    validTo: terms.validTo < terms.validFrom && t('contract.errors.endsBeforeStart'),
    docTypes: terms.docTypes.length === 0 && t('contract.errors.docTypes'),
    cabins: validateCabins(terms, t),
    tiers:
      (tiers.length > MAX_TIER_COUNT || tiers.some((tier) => tier.length > MAX_TIER_LENGTH)) &&
      t('contract.errors.tiers'),
    maxStayH:
      !(maxStayH >= MIN_STAY_HOURS && maxStayH <= MAX_STAY_HOURS) && t('contract.errors.maxStay'),
    ...validatePrice(terms, t),
  };
}

function addIssues(context: z.RefinementCtx, errors: FieldErrors): void {
  for (const [field, message] of Object.entries(errors)) {
    if (message) context.addIssue({ code: 'custom', path: [field], message });
  }
}

export function createContractSchema(t: TFunction<'partners'>) {
  return contractFields
    .transform(toContractTerms)
    .superRefine((terms, context) => addIssues(context, validateContract(terms, t)));
}

export function createPriceChangeSchema(t: TFunction<'partners'>) {
  return priceFields
    .extend({ effectiveFrom: z.string() })
    .transform((values) => ({ ...values, ...toPrice(values) }))
    .superRefine((price, context) => addIssues(context, validatePrice(price, t)));
}
