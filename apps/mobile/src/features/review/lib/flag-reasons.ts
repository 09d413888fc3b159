import type { TFunction } from 'i18next';

import { type Reason, REASONS } from '@/domain/types';
import type { Visit } from '@/shared/api';

export type FlagReason = Visit['flagReasons'][number];

function isRuleReason(reason: FlagReason): reason is Reason {
  return REASONS.some((ruleReason) => ruleReason === reason);
}

export function getFlagReasonTitle(t: TFunction<['review', 'desk']>, reason: FlagReason): string {
  return isRuleReason(reason)
    ? t(`desk:reasons.${reason}.title`)
    : t(`flagReasons.${reason}.title`);
}

export function isDuplicate(visit: Visit): boolean {
  return visit.flagReasons.includes('duplicate');
}

/** Duplicates and mixed guest fees each need a billing decision of their own. */
export function canAcceptInBulk(visit: Visit): boolean {
  return !isDuplicate(visit) && !visit.flagReasons.includes('guestFeeTypeMismatch');
}
