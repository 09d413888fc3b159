import { useTranslation } from 'react-i18next';

import { type AuditEntry, useVoidAuditEntryMutation } from '@/shared/api';
import { ReasonDialog } from '@/shared/components/form';
import { useSnackbar } from '@/shared/components/ui';

type VoidEntryDialogProps = {
  entry: AuditEntry;
  onVoided: (entry: AuditEntry) => void;
  onClose: () => void;
};

export function VoidEntryDialog({ entry, onVoided, onClose }: VoidEntryDialogProps) {
  const { t } = useTranslation('audit');
  const showSnackbar = useSnackbar();
  const [voidAuditEntry] = useVoidAuditEntryMutation();

  async function voidEntry(reason: string) {
    onVoided(await voidAuditEntry({ entryId: entry.id, auditVoidInput: { reason } }).unwrap());
    showSnackbar({ message: t('void.done') });
  }

  return (
    <ReasonDialog
      title={t('void.title')}
      message={t('void.message')}
      submitLabel={t('void.action')}
      isDestructive
      messages={{ entryAlreadyVoid: t('void.alreadyVoid') }}
      onSubmit={voidEntry}
      onClose={onClose}
    />
  );
}
