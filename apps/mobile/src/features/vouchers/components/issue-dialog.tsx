import { useTranslation } from 'react-i18next';

import type { Partner, VoucherBatch } from '@/shared/api';
import { DateField, FieldRow, OnlineFormDialog, TextField } from '@/shared/components/form';
import { useConfirm } from '@/shared/components/ui';

import { useIssueForm } from '../lib/use-issue-form';
import { useVoucherActions } from '../lib/use-voucher-actions';

export function IssueDialog({ partner, onClose }: { partner: Partner; onClose: () => void }) {
  const { t } = useTranslation('vouchers');
  const confirm = useConfirm();
  const { printVouchers } = useVoucherActions(partner);
  const { form, submitForm } = useIssueForm(partner.id, offerPrinting);
  const { control, formState } = form;

  async function offerPrinting({ vouchers }: VoucherBatch) {
    onClose();
    const shouldPrint = await confirm({
      title: t('issue.done', { count: vouchers.length }),
      message: t('issue.printHint'),
      confirmLabel: t('print.action'),
      cancelLabel: t('issue.later'),
    });
    if (shouldPrint) await printVouchers(vouchers);
  }

  return (
    <OnlineFormDialog
      title={t('issue.title')}
      submitLabel={t('issue.submit')}
      onSubmit={submitForm}
      onClose={onClose}
      formState={formState}
    >
      <FieldRow>
        <TextField
          control={control}
          name="voucherCount"
          label={t('issue.voucherCount')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <TextField
          control={control}
          name="useCount"
          label={t('issue.useCount')}
          inputMode="numeric"
          selectTextOnFocus
        />
      </FieldRow>
      <FieldRow>
        <DateField control={control} name="validFrom" label={t('issue.validFrom')} />
        <DateField control={control} name="validTo" label={t('issue.validTo')} />
      </FieldRow>
    </OnlineFormDialog>
  );
}
