import type { PropsWithChildren } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipsField, EmailField, PasswordField, TextField } from '@/shared/components/form';
import { Banner, FormDialog } from '@/shared/components/ui';
import { selectIsOnline, useAppSelector } from '@/store';

import type { Override } from '../lib/use-admission';
import {
  MAX_OVERRIDE_REASON_LENGTH,
  OTHER_REASON,
  OVERRIDE_PRESETS,
  useOverrideForm,
} from '../lib/use-override-form';

type OverrideFormDialogProps = PropsWithChildren<{
  failure: string | null;
  isSubmitDisabled?: boolean;
  onOverride: (override: Override) => Promise<void>;
  onClose: () => void;
}>;

/** Asks for an override's reason and approval. `children` describe what is overridden. */
export function OverrideFormDialog({
  failure,
  isSubmitDisabled,
  onOverride,
  onClose,
  children,
}: OverrideFormDialogProps) {
  const { t } = useTranslation('desk');
  const isOnline = useAppSelector(selectIsOnline);
  const { form, needsApproval, submit } = useOverrideForm(onOverride);
  const { control, formState } = form;
  const [preset, ownReason] = useWatch({ control, name: ['preset', 'ownReason'] });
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
      isSubmitDisabled={isApprovalUnavailable || isSubmitDisabled}
      error={formState.errors.root?.message ?? failure}
      onSubmit={submit}
      onClose={onClose}
    >
      {isApprovalUnavailable && <Banner tone="warning" message={t('override.offline')} />}
      {children}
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
      {needsApproval && (
        <>
          <EmailField
            control={control}
            name="email"
            label={t('override.email')}
            autoComplete="off"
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
