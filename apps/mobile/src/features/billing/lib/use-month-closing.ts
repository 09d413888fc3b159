import { useTranslation } from 'react-i18next';

import { type PartnerMonth, toApiError, useCloseBillingMonthMutation } from '@/shared/api';
import { useConfirm, useSnackbar } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useErrorMessage } from '@/shared/lib/use-error-message';

const CLOSING_ERROR_CODES = [
  'totalsChanged',
  'visitsFlagged',
  'monthNotEnded',
  'monthAlreadyClosed',
  'nothingToBill',
] as const;

export function useMonthClosing(partnerMonth: PartnerMonth) {
  const { t } = useTranslation('billing');
  const { formatList, formatMoney, formatMonth } = useFormatters();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [closeBillingMonth, { error, isLoading }] = useCloseBillingMonthMutation();
  const { partner, month, statements, hasEnded, flaggedLounges } = partnerMonth;

  async function requestClosing() {
    // The request carries the amounts of the dialog, and the server closes at no others.
    const totals = statements.map(({ currency, amount }) => ({ currency, amount }));
    const amounts = formatList(totals.map(({ amount, currency }) => formatMoney(amount, currency)));
    const names = { partner: partner.name, month: formatMonth(month) };
    const isConfirmed = await confirm({
      title: t('closing.title', names),
      message: t('closing.message', { ...names, amounts }),
      confirmLabel: t('closing.confirm'),
    });
    if (!isConfirmed) return;
    const result = await closeBillingMonth({
      partnerId: partner.id,
      month,
      monthClosing: { totals },
    });
    if (result.data) showSnackbar({ message: t('closing.done', names) });
  }

  function describeError(): string {
    const code = CLOSING_ERROR_CODES.find((knownCode) => knownCode === toApiError(error).code);
    return code ? t(`closing.errors.${code}`) : getErrorMessage(error);
  }

  return {
    canClose: hasEnded && flaggedLounges.length === 0,
    isClosing: isLoading,
    errorMessage: error ? describeError() : null,
    requestClosing,
  };
}
