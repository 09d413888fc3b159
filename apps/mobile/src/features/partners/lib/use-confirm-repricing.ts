import { useTranslation } from 'react-i18next';

import {
  type PriceInput,
  type RepricingDifference,
  usePreviewContractRepricingMutation,
} from '@/shared/api';
import { useConfirm } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

/** Returns a function that shows what a corrected price changes and resolves to the answer. */
export function useConfirmRepricing() {
  const { t } = useTranslation('partners');
  const { formatMoney, formatNumber } = useFormatters();
  const confirm = useConfirm();
  const [previewRepricing] = usePreviewContractRepricingMutation();

  function describeDifference({ currency, ...amounts }: RepricingDifference): string {
    const sign = Number(amounts.difference) > 0 ? '+' : '';
    return t('repricing.difference', {
      currentAmount: formatMoney(amounts.currentAmount, currency),
      newAmount: formatMoney(amounts.newAmount, currency),
      difference: sign + formatMoney(amounts.difference, currency),
    });
  }

  return async (contractId: string, { visitRate, guestFee, currency }: PriceInput) => {
    const { visitCount, closedVisitCount, differences } = await previewRepricing({
      contractId,
      priceInput: { visitRate, guestFee, currency },
    }).unwrap();
    if (visitCount === 0) return true;

    const closedTotal = formatNumber(closedVisitCount);
    const paragraphs = [
      differences.map(describeDifference).join('\n'),
      closedVisitCount > 0 &&
        t('repricing.closed', { count: closedVisitCount, total: closedTotal }),
      t('repricing.alternative'),
    ];
    return confirm({
      title: t('repricing.question', { count: visitCount, total: formatNumber(visitCount) }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('repricing.confirm'),
    });
  };
}
