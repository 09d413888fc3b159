import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipsField, PasswordField, TextField } from '@/shared/components/form';
import { Banner, FormDialog, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { selectIsOnline, useAppSelector } from '@/store';

import type { Admission } from '../lib/use-admission';
import {
  MAX_OVERRIDE_REASON_LENGTH,
  OTHER_REASON,
  OVERRIDE_PRESETS,
  useOverrideForm,
} from '../lib/use-override-form';
import { GuestControls } from './guest-controls';

type OverrideDialogProps = { admission: Admission; onClose: () => void };

export function OverrideDialog({ admission, onClose }: OverrideDialogProps) {
  const { t } = useTranslation('desk');
  const { formatList } = useFormatters();
  const isOnline = useAppSelector(selectIsOnline);
  const { form, needsApproval, submit } = useOverrideForm(admission.override);
  const { control, formState } = form;
  const [preset, ownReason] = useWatch({ control, name: ['preset', 'ownReason'] });
  const { reasons, assessment } = admission;
  const isApprovalUnavailable = needsApproval && !isOnline;
  // The label is the value, because the visit stores the reason as text.
  const presets = OVERRIDE_PRESETS.map((key) => t(`override.presets.${key}`));

  return (
    <FormDialog
      isVisible
      title={t(needsApproval ? 'result.askSupervisor' : 'result.override')}
      submitLabel={t(needsApproval ? 'override.approve' : 'override.submit')}
      isBusy={formState.isSubmitting}
      isDirty={ownReason !== ''}
      isSubmitDisabled={isApprovalUnavailable || admission.isOverAllowance || reasons.length === 0}
      error={formState.errors.root?.message ?? admission.failure}
      onSubmit={submit}
      onClose={onClose}
    >
      {isApprovalUnavailable && <Banner tone="warning" message={t('override.offline')} />}
      <Text color="muted">
        {reasons.length > 0
          ? t('override.summary', {
              name: admission.customerName,
              reasons: formatList(reasons.map((reason) => t(`reasons.${reason}.title`))),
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
      <ChipsField
        control={control}
        name="preset"
        label={t('override.reason')}
        options={[
          ...presets.map((label) => ({ value: label, label })),
          { value: OTHER_REASON, label: t('override.otherReason') },
        ]}
      />
      {preset === OTHER_REASON && (
        <TextField
          control={control}
          name="ownReason"
          label={t('override.ownReason')}
          maxLength={MAX_OVERRIDE_REASON_LENGTH}
          autoFocus
        />
      )}
      {admission.outcome === 'refuse' && <GuestControls admission={admission} />}
      {needsApproval && (
        <>
          <TextField
            control={control}
            name="email"
            label={t('override.email')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
          <PasswordField
            control={control}
            name="password"
            label={t('override.password')}
            autoComplete="off"
          />
        </>
      )}
    </FormDialog>
  );
}
