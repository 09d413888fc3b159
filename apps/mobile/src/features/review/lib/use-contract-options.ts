import { useTranslation } from 'react-i18next';

import { useListContractOptionsQuery } from '@/shared/api';
import type { Option } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';

/** The option value that bills no contract. */
export const COMPLIMENTARY = 'complimentary';

export function toContractId(optionValue: string): string | null {
  return optionValue === COMPLIMENTARY ? null : optionValue;
}

/** What a supervisor can bill the visit to: the contracts of its lounge and day, or no one. */
export function useContractOptions(visitId: string) {
  const { t } = useTranslation('review');
  const { formatMoney } = useFormatters();
  const query = useListContractOptionsQuery({ visitId });
  const contracts = query.currentData?.contracts ?? [];
  const options: Option[] = [
    ...contracts.map(({ id, partnerName, name, visitRate, guestFee, currency }) => ({
      value: id,
      label: joinDetails(partnerName, name),
      description: t('contractRates', {
        visitRate: formatMoney(visitRate, currency),
        guestFee: formatMoney(guestFee, currency),
      }),
    })),
    {
      value: COMPLIMENTARY,
      label: t('complimentary.label'),
      description: t('complimentary.description'),
    },
  ];
  return { contracts, options, query };
}
