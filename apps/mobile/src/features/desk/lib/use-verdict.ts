import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { getCabinClass } from '@/domain/cabins';
import { hasListedTier } from '@/domain/contract-rules';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';

import { describeReason } from './describe-reason';
import type { Admission } from './use-admission';

/** Returns what the verdict band shows for the admission's outcome. */
export function useVerdict({ assessment, outcome, reasons, rejection }: Admission) {
  const { t } = useTranslation(['desk', 'common']);
  const format = useFormatters();
  if (outcome === 'refuse') {
    const subtitle = assessment.evaluation.canReenter
      ? t('result.unlessReturning')
      : t('result.reasonCount', { count: reasons.length });
    return { kind: 'error', icon: CircleX, title: t('result.refuse'), subtitle } as const;
  }
  if (outcome === 'loungeFull') {
    const subtitle = describeReason('loungeFull', assessment, rejection, { t, format });
    return {
      kind: 'warning',
      icon: Users,
      title: t('reasons.loungeFull.title'),
      subtitle,
    } as const;
  }
  const { document, contract, evaluation } = assessment;
  const count = evaluation.guestAllowance;
  const tierBasis =
    contract && hasListedTier(document, contract) && t('result.tierBasis', { tier: document.tier });
  const cabinBasis =
    document.cabin &&
    t('result.cabinBasis', { cabin: t(`cabins.${getCabinClass(document.cabin)}`) });
  const subtitle = joinDetails(
    tierBasis || cabinBasis || t(`common:docTypes.${document.docType}`),
    count > 0 ? t('result.allowance', { count }) : t('result.noAllowance'),
  );
  return { kind: 'success', icon: CircleCheck, title: t('result.admit'), subtitle } as const;
}
