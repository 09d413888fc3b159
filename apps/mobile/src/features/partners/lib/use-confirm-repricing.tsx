import { useTranslation } from 'react-i18next';

import { type PriceInput, usePreviewContractRepricingMutation } from '@/shared/api';
import { useConfirm } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

import { RepricingTable } from '../components/repricing-table';

/** Returns a function that shows what a corrected price changes and resolves to the answer. */
export function useConfirmRepricing() {
  const { t } = useTranslation('partners');
  const { formatNumber } = useFormatters();
  const confirm = useConfirm();
  const [previewRepricing] = usePreviewContractRepricingMutation();

  return async (contractId: string, { visitRate, guestFee, currency }: PriceInput) => {
    const priceInput = { visitRate, guestFee, currency };
    const preview = await previewRepricing({ contractId, priceInput }).unwrap();
    const { visitCount } = preview;
    if (visitCount === 0) return true;

    return confirm({
      title: t('repricing.question', { count: visitCount, total: formatNumber(visitCount) }),
      message: t('repricing.effect'),
      details: <RepricingTable preview={preview} />,
      confirmLabel: t('repricing.confirm'),
    });
  };
}
