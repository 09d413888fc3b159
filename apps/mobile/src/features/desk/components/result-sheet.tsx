import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCabinClass } from '@/domain/cabins';
import { hasListedTier } from '@/domain/contract-rules';
import type { AccessDocument } from '@/domain/types';
import type { Visit } from '@/shared/api';
import { Banner } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';
import { useLayout } from '@/shared/lib/use-layout';

import { describeReason } from '../lib/describe-reason';
import { type Admission, useAdmission } from '../lib/use-admission';
import { useVerdictFeedback } from '../lib/use-feedback';
import { DeskSheet } from './desk-sheet';
import { DocumentCard } from './document-card';
import { OverrideDialog } from './override-dialog';
import { ResultActions } from './result-actions';
import { AdmissionTerms, ReasonList } from './result-details';
import { VerdictBand } from './verdict-band';

type ResultSheetProps = {
  document: AccessDocument;
  source: Visit['source'];
  waitingCount?: number;
  onDecided: () => void;
  onDismiss: () => void;
  onUseCardOrVoucher: (pass: AccessDocument) => void;
};

function useVerdict({ assessment, outcome, reasons, rejection }: Admission) {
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

/** The Validation Result of one document. Mount it with a new `key` for each customer. */
export function ResultSheet({
  document,
  source,
  waitingCount = 0,
  onDecided,
  onDismiss,
  onUseCardOrVoucher,
}: ResultSheetProps) {
  const { t } = useTranslation('desk');
  const { isTablet } = useLayout();
  const [isOverrideOpen, setIsOverrideOpen] = useState(false);
  const admission = useAdmission(document, source, onDecided);
  const verdict = useVerdict(admission);
  const isLocked = admission.pendingAction !== null;
  const reasonTitles = admission.reasons.map((reason) => t(`reasons.${reason}.title`));

  useVerdictFeedback(
    verdict.kind,
    t('result.announcement', {
      verdict: verdict.title,
      name: admission.customerName,
      details: admission.outcome === 'refuse' ? reasonTitles.join(', ') : verdict.subtitle,
    }),
  );

  const reasonList = admission.outcome === 'refuse' && <ReasonList admission={admission} />;
  const footer = (
    <View className="gap-3">
      {admission.failure ? (
        <Banner tone="danger" title={t('failures.notAdmitted')} message={admission.failure} />
      ) : null}
      {waitingCount > 0 && (
        <Banner
          tone="accent"
          icon={ScanLine}
          message={t('result.waiting', { count: waitingCount })}
        />
      )}
      <ResultActions
        admission={admission}
        onOverride={() => setIsOverrideOpen(true)}
        onUseCardOrVoucher={() => onUseCardOrVoucher(document)}
      />
    </View>
  );

  return (
    <>
      <DeskSheet
        label={t('result.label')}
        header={<VerdictBand {...verdict} isLocked={isLocked} onClose={onDismiss} />}
        footer={footer}
        isLocked={isLocked}
        onClose={onDismiss}
      >
        {isTablet ? (
          <View className="flex-row items-start gap-8">
            <View className="flex-1">
              <DocumentCard assessment={admission.assessment} />
            </View>
            <View className="flex-1">
              {reasonList}
              <AdmissionTerms admission={admission} />
            </View>
          </View>
        ) : (
          <View>
            {reasonList && <View className="-mt-3 mb-4">{reasonList}</View>}
            <DocumentCard assessment={admission.assessment} />
            <AdmissionTerms admission={admission} />
          </View>
        )}
      </DeskSheet>
      {isOverrideOpen && (
        <OverrideDialog admission={admission} onClose={() => setIsOverrideOpen(false)} />
      )}
    </>
  );
}
