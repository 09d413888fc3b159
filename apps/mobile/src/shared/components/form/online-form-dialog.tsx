import type { ComponentProps } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';

import { FormDialog } from '@/shared/components/ui';

import { OfflineFormBanner } from './offline-form-banner';

type OnlineFormDialogProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormDialog>,
  'isVisible' | 'isBusy' | 'isDirty' | 'error'
> & { formState: FormState<Values> };

/** A dialog for a react-hook-form form that can only be saved online. */
export function OnlineFormDialog<Values extends FieldValues>({
  formState: { isSubmitting, isDirty, errors },
  children,
  ...dialogProps
}: OnlineFormDialogProps<Values>) {
  return (
    <FormDialog
      {...dialogProps}
      isVisible
      isBusy={isSubmitting}
      isDirty={isDirty}
      error={errors.root?.message}
    >
      <OfflineFormBanner />
      {children}
    </FormDialog>
  );
}
