import type { TFunction } from 'i18next';
import { z } from 'zod';

import { normalizeCode } from '@/domain/normalization';
import type { Partner, PartnerKind } from '@/shared/api';
import { partnerColors } from '@/shared/theme';

import { joinList, splitList } from './text-lists';

export const PARTNER_KINDS = [
  'airline',
  'loyalty',
  'card',
  'voucherIssuer',
  'other',
] as const satisfies PartnerKind[];

export const COLOUR_PATTERN = /^#[0-9a-f]{6}$/i;
const CODE_PATTERN = /^[A-Z0-9]{2,3}$/;
const CARD_PREFIX_PATTERN = /^[A-Z0-9]{2,12}$/;
const MAX_LIST_LENGTH = 20;

function createCodeListSchema(pattern: RegExp, message: string) {
  return z
    .string()
    .transform((text) => splitList(text).map(normalizeCode))
    .refine(
      (codes) => codes.length <= MAX_LIST_LENGTH && codes.every((code) => pattern.test(code)),
      message,
    );
}

export function createPartnerSchema(t: TFunction<'partners'>) {
  return z.object({
    name: z.string().trim().min(1, t('form.errors.name')),
    code: z.string().trim().toUpperCase().regex(CODE_PATTERN, t('form.errors.code')),
    kind: z.enum(PARTNER_KINDS),
    colour: z.string().trim().toLowerCase().regex(COLOUR_PATTERN, t('form.errors.colour')),
    carrierAliases: createCodeListSchema(CODE_PATTERN, t('form.errors.carrierAliases')),
    cardPrefixes: createCodeListSchema(CARD_PREFIX_PATTERN, t('form.errors.cardPrefixes')),
  });
}

export type PartnerFormValues = z.input<ReturnType<typeof createPartnerSchema>>;

export function toPartnerFormValues(partner: Partner | undefined): PartnerFormValues {
  return {
    name: partner?.name ?? '',
    code: partner?.code ?? '',
    kind: partner?.kind ?? 'airline',
    colour: partner?.colour ?? partnerColors.teal,
    carrierAliases: joinList(partner?.carrierAliases ?? []),
    cardPrefixes: joinList(partner?.cardPrefixes ?? []),
  };
}
