import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Text } from '@/shared/components/ui';

import { OnlineFormDialog } from './online-form-dialog';
import { TextField } from './text-fields';
import { useServerErrors } from './use-server-errors';

export const MAX_REASON_LENGTH = 500;

type ReasonDialogProps = PropsWithChildren<{
  title: string;
  message?: string;
  submitLabel: string;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  /** The text to show for each error code that `onSubmit` can reject with. */
  messages?: Record<string, string>;
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}>;

/** Asks why before an audited action. It closes when `onSubmit` resolves. */
export function ReasonDialog({
  message,
  messages,
  onSubmit,
  children,
  ...dialogProps
}: ReasonDialogProps) {
  const { t } = useTranslation('common');
  const schema = z.object({ reason: z.string().trim().min(1, t('reason.required')) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reason: '' } });
  const showServerError = useServerErrors(form);

  const submitReason = form.handleSubmit(async ({ reason }) => {
    try {
      await onSubmit(reason);
      dialogProps.onClose();
    } catch (error) {
      showServerError(error, { messages });
    }
  });

  return (
    <OnlineFormDialog {...dialogProps} formState={form.formState} onSubmit={submitReason}>
      {message ? <Text color="muted">{message}</Text> : null}
      {children}
      <TextField
        control={form.control}
        name="reason"
        label={t('reason.label')}
        hint={t('reason.hint')}
        maxLength={MAX_REASON_LENGTH}
      />
    </OnlineFormDialog>
  );
}
