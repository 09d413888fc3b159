import { useTranslation } from 'react-i18next';

import { useToday } from '@/features/lounges/lib/use-today';
import {
  type Partner,
  useLazyGetVoucherBatchQuery,
  useVoidVoucherMutation,
  type Voucher,
} from '@/shared/api';
import { useConfirm, useSnackbar } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useErrorMessage } from '@/shared/lib/use-error-message';
import { usePlatform } from '@/shared/platform';

import { formatVoucherCode, isUsable } from './voucher-display';
import { buildVoucherSheetHtml, type PrintedVoucher } from './voucher-sheet';

/** Each action reports its own outcome and never throws. */
export function useVoucherActions(partner: Partner) {
  const { t } = useTranslation('vouchers');
  const { formatDay } = useFormatters();
  const { documents } = usePlatform();
  const today = useToday();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [fetchBatch] = useLazyGetVoucherBatchQuery();
  const [requestVoid] = useVoidVoucherMutation();

  function toPrintedVoucher(voucher: Voucher): PrintedVoucher {
    return {
      code: voucher.code,
      displayCode: formatVoucherCode(voucher),
      details: [
        t('print.uses', { count: voucher.usesLeft }),
        `${formatDay(voucher.validFrom)} – ${formatDay(voucher.validTo)}`,
        t('print.instruction'),
      ],
    };
  }

  async function printVouchers(vouchers: readonly Voucher[]) {
    const sheet = { partner, title: t('print.title'), vouchers: vouchers.map(toPrintedVoucher) };
    try {
      await documents.printHtml(buildVoucherSheetHtml(sheet));
    } catch {
      showSnackbar({ message: t('print.failed') });
    }
  }

  async function printBatch(batchId: string) {
    const { data, error } = await fetchBatch({ partnerId: partner.id, batchId });
    if (error || !data) showSnackbar({ message: getErrorMessage(error) });
    else await printVouchers(data.vouchers.filter((voucher) => isUsable(voucher, today)));
  }

  async function voidVoucher(voucher: Voucher) {
    const code = formatVoucherCode(voucher);
    const isConfirmed = await confirm({
      title: t('void.question', { code }),
      message: t('void.effect'),
      confirmLabel: t('void.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await requestVoid({ voucherId: voucher.id });
    showSnackbar({ message: error ? getErrorMessage(error) : t('void.done', { code }) });
  }

  return { printVouchers, printBatch, voidVoucher };
}

export type VoucherActions = ReturnType<typeof useVoucherActions>;
