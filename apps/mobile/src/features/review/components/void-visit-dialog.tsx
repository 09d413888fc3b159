import { useTranslation } from 'react-i18next';

import { formatCustomerName } from '@/domain/names';
import { useVoidVisitMutation, type Visit } from '@/shared/api';
import { ReasonDialog } from '@/shared/components/form';
import { Text, useSnackbar } from '@/shared/components/ui';

type VoidVisitDialogProps = { visit: Visit; onClose: () => void };

export function VoidVisitDialog({ visit, onClose }: VoidVisitDialogProps) {
  const { t } = useTranslation('review');
  const showSnackbar = useSnackbar();
  const [voidVisit] = useVoidVisitMutation();

  async function submitVoid(reason: string) {
    await voidVisit({ visitId: visit.id, visitVoid: { reason } }).unwrap();
    showSnackbar({ message: t('void.done') });
  }

  return (
    <ReasonDialog
      isDestructive
      title={t('void.title', { name: formatCustomerName(visit.customerName) })}
      message={t('void.message')}
      submitLabel={t('void.submit')}
      messages={t('errors', { returnObjects: true })}
      onSubmit={submitVoid}
      onClose={onClose}
    >
      {visit.docType === 'voucher' && <Text color="muted">{t('void.voucherMessage')}</Text>}
    </ReasonDialog>
  );
}
