import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccessDocument } from '@/domain/types';
import type { Visit } from '@/shared/api';
import { Banner } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

import { useAdmission } from '../lib/use-admission';
import { useVerdictFeedback } from '../lib/use-feedback';
import { useVerdict } from '../lib/use-verdict';
import { DeskSheet } from './desk-sheet';
import { DocumentCard } from './document-card';
import { OverrideDialog } from './override-dialog';
import { ResultActions } from './result-actions';
import { AdmissionTerms, ReasonList } from './result-details';
import { VerdictBand } from './verdict-band';

type ResultSheetProps = {
  document: AccessDocument;
  source: Visit['source'];
  /** Says what became of a scan that arrived while this result was open. */
  scanNotice?: string;
  onDecided: () => void;
  onDismiss: () => void;
  onUseCardOrVoucher: (pass: AccessDocument) => void;
};

/** The Validation Result of one document. Mount it with a new `key` for each customer. */
export function ResultSheet({
  document,
  source,
  scanNotice,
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
      {scanNotice ? <Banner tone="accent" icon={ScanLine} message={scanNotice} /> : null}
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
