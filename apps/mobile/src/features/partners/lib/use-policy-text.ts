import { useTranslation } from 'react-i18next';

import { CABIN_PRESETS } from '@/domain/cabins';
import type { Contract } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';

import { usesCabins, usesTiers } from './doc-types';

export type CabinPreset = keyof typeof CABIN_PRESETS;
export const CABIN_PRESET_NAMES: CabinPreset[] = ['first', 'business', 'premiumEconomy'];

type Eligibility = Pick<Contract, 'docTypes' | 'cabins' | 'tiers'>;
type Allowances = Pick<Contract, 'guestAllowance' | 'maxStayH'>;
type Price = Pick<Contract, 'visitRate' | 'currency'>;

export function hasCabinPreset(cabins: readonly string[], preset: CabinPreset): boolean {
  return CABIN_PRESETS[preset].every((letter) => cabins.includes(letter));
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns functions that format a contract's policy as localized text. */
export function usePolicyText() {
  const { t } = useTranslation(['partners', 'desk']);
  const { formatList, formatMoney, formatNumber } = useFormatters();

  function listCabinPhrases(cabins: readonly string[]): string[] {
    const presets = CABIN_PRESET_NAMES.filter((preset) => hasCabinPreset(cabins, preset));
    const presetLetters = presets.flatMap((preset) => CABIN_PRESETS[preset]);
    const letters = cabins.filter((letter) => !presetLetters.includes(letter));
    const presetNames = presets.map((preset) => t(`desk:cabins.${preset}`));
    return [
      presets.length > 0 ? t('policy.cabins', { cabins: formatList(presetNames, 'or') }) : '',
      letters.length > 0 ? t('policy.classes', { letters: letters.join('/') }) : '',
    ].filter(Boolean);
  }

  function describeEligibility({ docTypes, cabins, tiers }: Eligibility): string {
    const phrases = [
      ...(usesCabins(docTypes) ? listCabinPhrases(cabins) : []),
      ...(usesTiers(docTypes) ? tiers : []),
    ];
    // A card needs a listed tier only when the contract lists any.
    for (const docType of ['loyaltyCard', 'membership'] as const) {
      if (docTypes.includes(docType) && tiers.length === 0) phrases.push(t(`policy.${docType}`));
    }
    if (docTypes.includes('voucher')) phrases.push(t('policy.voucher'));
    return capitalizeText(formatList(phrases, 'or')) || t('policy.nobody');
  }

  function describeAllowances({ guestAllowance, maxStayH }: Allowances): string {
    const guests =
      guestAllowance > 0 ? t('policy.guests', { count: guestAllowance }) : t('policy.noGuests');
    if (!(maxStayH > 0)) return guests;
    return `${guests}, ${t('policy.hours', { count: maxStayH, hours: formatNumber(maxStayH) })}`;
  }

  /** "Business cabin or Gold: 1 free guest, 3 hours, £40.00 a visit" */
  function describePolicy(terms: Eligibility & Allowances, price?: Price): string {
    const sentence = `${describeEligibility(terms)}: ${describeAllowances(terms)}`;
    if (!price) return sentence;
    const rate = formatMoney(price.visitRate, price.currency);
    return `${sentence}, ${t('policy.rate', { rate })}`;
  }

  return {
    describeEligibility,
    describeAllowances: (terms: Allowances) => capitalizeText(describeAllowances(terms)),
    describePolicy,
  };
}
