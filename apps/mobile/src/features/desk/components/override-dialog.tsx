import { useTranslation } from 'react-i18next';

import { Banner, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

import type { Admission } from '../lib/use-admission';
import { GuestControls } from './guest-controls';
import { OverrideFormDialog } from './override-form-dialog';

type OverrideDialogProps = { admission: Admission; onClose: () => void };

export function OverrideDialog({ admission, onClose }: OverrideDialogProps) {
  const { t } = useTranslation('desk');
  const { formatList } = useFormatters();
  const { reasons, assessment } = admission;

  return (
    <OverrideFormDialog
      failure={admission.failure}
      isSubmitDisabled={admission.isOverAllowance || reasons.length === 0}
      onOverride={admission.override}
      onClose={onClose}
    >
      <Text color="muted">
        {reasons.length > 0
          ? t('override.summary', {
              name: admission.customerName,
              reasons: formatList(
                reasons.map((reason) => t(`reasons.${reason}.title`)),
              ).toLowerCase(),
            })
          : t('override.notNeeded')}
      </Text>
      {reasons.includes('duplicate') && assessment.contract && (
        <Banner
          tone="warning"
          message={t('override.billedAgain', { partner: assessment.billedPartner?.name })}
        />
      )}
      {!assessment.contract && <Banner tone="warning" message={t('override.withoutContract')} />}
      {admission.outcome === 'refuse' && <GuestControls {...admission.guestControls} />}
    </OverrideFormDialog>
  );
}
