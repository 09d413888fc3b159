import { useTranslation } from 'react-i18next';

import { Banner } from './banner';
import { Button } from './button';
import { useConfirmDiscard } from './confirm';
import { Dialog, type DialogProps } from './dialog';

type FormDialogProps = Omit<DialogProps, 'footer'> & {
  onSubmit: () => void;
  submitLabel?: string;
  isBusy?: boolean;
  isSubmitDisabled?: boolean;
  /** Closing asks for confirmation while this is true. */
  isDirty?: boolean;
  isDestructive?: boolean;
  error?: string | null;
};

export function FormDialog({
  onSubmit,
  onClose,
  submitLabel,
  isBusy,
  isSubmitDisabled,
  isDirty,
  isDestructive,
  error,
  children,
  ...dialogProps
}: FormDialogProps) {
  const { t } = useTranslation('common');
  const confirmDiscard = useConfirmDiscard();

  async function requestClose() {
    if (isBusy) return;
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog
      {...dialogProps}
      hasCloseButton={false}
      onClose={requestClose}
      footer={
        <>
          {error ? <Banner tone="danger" message={error} className="mb-2 w-full" /> : null}
          <Button variant="neutral" label={t('actions.cancel')} onPress={requestClose} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={submitLabel ?? t('actions.save')}
            isBusy={isBusy}
            isDisabled={isSubmitDisabled}
            onPress={onSubmit}
            className="min-w-28"
          />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
